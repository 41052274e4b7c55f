import { useState, type ReactElement } from 'react';

import { HabitSheet } from '@/components/habits/HabitSheet';
import { OtherVersions } from '@/components/sync/OtherVersions';
import { Button, EmptyState, IconButton, Screen, ScreenScrollView, StackHeader } from '@/components/ui';
import { useShowUndoToast } from '@/context/ToastContext';
import type { Habit } from '@/contracts/records';
import type { HabitDetails } from '@/contracts/records/habit';
import { useWeekRowGutter } from '@/hooks/layout/useWeekRowGutter';
import { useRecords } from '@/hooks/store/useRecords';
import { useWriteContext } from '@/hooks/store/useWriteContext';
import type { RootScreenProps } from '@/navigation/routes';
import { archiveHabit, createHabit, restoreHabit, updateHabit } from '@/repositories/habits';

import { HabitCalendar } from './HabitCalendar';
import { HabitSummaryCard } from './HabitSummaryCard';

export function HabitDetailScreen({ navigation, route }: RootScreenProps<'HabitDetail'>): ReactElement {
  const { habitId, monthStart = null } = route.params;
  const context = useWriteContext();
  const showUndoToast = useShowUndoToast();
  const gutter = useWeekRowGutter();
  const habit = useRecords((records) => records.getRecord('habit', habitId));
  /** The habit as it was when its sheet opened. The sheet stays open if another device deletes it. */
  const [editedHabit, setEditedHabit] = useState<Habit | null>(null);

  function saveHabit(details: HabitDetails, editedDetails: Partial<HabitDetails>): void {
    setEditedHabit(null);
    if (habit) {
      // Another device's edit of the other field survives.
      updateHabit(context, habit.id, editedDetails);
    } else {
      navigation.goBack();
      showUndoToast('Habit added', createHabit(context, details));
    }
  }

  return (
    <Screen>
      <StackHeader title="Habit">
        {habit && (
          <IconButton
            icon="create-outline"
            accessibilityLabel="Edit habit"
            onPress={() => setEditedHabit(habit)}
          />
        )}
      </StackHeader>
      {habit ? (
        <ScreenScrollView contentContainerStyle={{ paddingHorizontal: gutter }}>
          <HabitSummaryCard habit={habit} />
          <OtherVersions type="habit" id={habit.id} field="name" />
          <HabitCalendar habit={habit} initialMonthStart={monthStart} />
          {habit.archived ? (
            <Button
              label="Restore habit"
              onPress={() => showUndoToast('Habit restored', restoreHabit(context, habit))}
            />
          ) : (
            <Button
              label="Archive habit"
              icon="archive-outline"
              variant="text"
              onPress={() => {
                navigation.goBack();
                showUndoToast('Habit archived', archiveHabit(context, habit));
              }}
            />
          )}
        </ScreenScrollView>
      ) : (
        <EmptyState
          icon="trash-outline"
          title="This habit is gone"
          message="It was removed on another device."
        />
      )}
      {editedHabit && (
        <HabitSheet
          title={habit ? 'Edit habit' : 'Removed on another device'}
          submitLabel={habit ? 'Save' : 'Add as a new habit'}
          habitId={habitId}
          defaultValues={{ name: editedHabit.name, color: editedHabit.color }}
          onSubmit={saveHabit}
          onClose={() => setEditedHabit(null)}
        />
      )}
    </Screen>
  );
}
