import { useState, type ReactElement } from 'react';

import { HabitSheet } from '@/components/habits/HabitSheet';
import { Screen } from '@/components/ui';
import { useRecords } from '@/hooks/store/useRecords';
import { useWriteContext } from '@/hooks/store/useWriteContext';
import { adoptDeletedHabitDraft } from '@/repositories/drafts';
import { createHabit, listActiveHabits } from '@/repositories/habits';
import { getLeastUsedColor } from '@/theme/habitColors';

import { HabitList } from './HabitList';
import { HabitsHeader } from './HabitsHeader';

export function HabitsScreen(): ReactElement {
  const context = useWriteContext();
  const habits = useRecords(listActiveHabits);
  /** The initial name in the new habit's sheet, or null while the sheet is closed. */
  const [newHabitName, setNewHabitName] = useState<string | null>(null);

  function openNewHabitSheet(name: string): void {
    adoptDeletedHabitDraft(context);
    setNewHabitName(name);
  }

  return (
    <Screen>
      <HabitsHeader habits={habits} onAdd={() => openNewHabitSheet('')} />
      <HabitList activeHabits={habits} onAdd={openNewHabitSheet} />
      {newHabitName !== null && (
        <HabitSheet
          title="New habit"
          submitLabel="Add habit"
          defaultValues={{ name: newHabitName, color: getLeastUsedColor(habits.map(({ color }) => color)) }}
          onSubmit={(details) => {
            createHabit(context, details);
            setNewHabitName(null);
          }}
          onClose={() => setNewHabitName(null)}
        />
      )}
    </Screen>
  );
}
