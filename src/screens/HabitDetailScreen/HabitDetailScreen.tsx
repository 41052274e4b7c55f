import { useState, type ReactElement } from 'react';

import { HabitSheet } from '@/components/habits/HabitSheet';
import { OtherVersions } from '@/components/sync/OtherVersions';
import { Button, EmptyState, IconButton, Screen, ScreenScrollView, StackHeader } from '@/components/ui';
import { useShowUndoToast } from '@/context/ToastContext';
import { useRecords } from '@/hooks/store/useRecords';
import { useWriteContext } from '@/hooks/store/useWriteContext';
import type { RootScreenProps } from '@/navigation/routes';
import { archiveHabit, restoreHabit, updateHabit } from '@/repositories/habits';

import { HabitCalendar } from './HabitCalendar';
import { HabitSummaryCard } from './HabitSummaryCard';

export function HabitDetailScreen({ navigation, route }: RootScreenProps<'HabitDetail'>): ReactElement {
  const { habitId, monthStart = null } = route.params;
  const context = useWriteContext();
  const showUndoToast = useShowUndoToast();
  const habit = useRecords((records) => records.getRecord('habit', habitId));
  const [isEditing, setIsEditing] = useState(false);

  if (!habit) {
    return (
      <Screen>
        <StackHeader title="Habit" />
        <EmptyState icon="checkmark" title="This habit is gone" message="It was removed on another device." />
      </Screen>
    );
  }

  return (
    <Screen>
      <StackHeader title="Habit">
        <IconButton
          icon="create-outline"
          accessibilityLabel="Edit habit"
          onPress={() => setIsEditing(true)}
        />
      </StackHeader>
      <ScreenScrollView>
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
      {isEditing && (
        <HabitSheet
          title="Edit habit"
          submitLabel="Save"
          habitId={habit.id}
          defaultValues={{ name: habit.name, color: habit.color }}
          onSubmit={(_details, editedDetails) => {
            // Another device's edit of the other field survives.
            updateHabit(context, habit.id, editedDetails);
            setIsEditing(false);
          }}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Screen>
  );
}
