import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button, ListGroup, ListRow, Sheet } from '@/components/ui';
import { useShowUndoToast } from '@/context/ToastContext';
import type { Habit } from '@/contracts/records';
import { getTaskAppearance } from '@/domain/tasks/taskAppearance';
import { useRecords } from '@/hooks/store/useRecords';
import { useWriteContext } from '@/hooks/store/useWriteContext';
import { listHabits, restoreHabit } from '@/repositories/habits';

/** A row that opens the archived habits. Renders nothing while there are none. */
export function ArchivedHabits(): ReactElement | null {
  const context = useWriteContext();
  const showUndoToast = useShowUndoToast();
  const habits = useRecords((records) => listHabits(records).filter(({ archived }) => archived));
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function restoreArchivedHabit(habit: Habit): void {
    setIsSheetOpen(false);
    showUndoToast('Habit restored', restoreHabit(context, habit));
  }

  if (habits.length === 0) return null;
  return (
    <>
      <ListGroup>
        <ListRow
          icon="archive-outline"
          title="Archived habits"
          value={String(habits.length)}
          onPress={() => setIsSheetOpen(true)}
        />
      </ListGroup>
      {isSheetOpen && (
        <Sheet
          title="Archived habits"
          subtitle="They keep their history."
          onClose={() => setIsSheetOpen(false)}
        >
          <View>
            {habits.map((habit) => (
              <ListRow
                key={habit.id}
                icon={getTaskAppearance({ title: habit.name }).icon}
                tone={getTaskAppearance({ title: habit.name, color: habit.color }).color}
                title={habit.name}
                trailing={
                  <Button
                    label="Restore"
                    accessibilityLabel={`Restore ${habit.name}`}
                    variant="tinted"
                    size="small"
                    onPress={() => restoreArchivedHabit(habit)}
                  />
                }
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
