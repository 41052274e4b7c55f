import { useState, type ReactElement } from 'react';

import { HabitSheet } from '@/components/habits/HabitSheet';
import { ListGroup, Screen, ScreenScrollView } from '@/components/ui';
import { useRecords } from '@/hooks/store/useRecords';
import { useWriteContext } from '@/hooks/store/useWriteContext';
import { adoptDeletedHabitDraft } from '@/repositories/drafts';
import { createHabit, listActiveHabits } from '@/repositories/habits';
import { getLeastUsedColor } from '@/theme/habitColors';

import { ArchivedHabits } from './ArchivedHabits';
import { HabitCheckRow } from './HabitCheckRow';
import { HabitsHeader } from './HabitsHeader';
import { MonthBoard } from './MonthBoard';
import { NoHabitsCard } from './NoHabitsCard';

export function HabitsScreen(): ReactElement {
  const context = useWriteContext();
  const habits = useRecords(listActiveHabits);
  const hasAnyHabit = useRecords((records) => records.listUndated('habit').length > 0);
  /** The initial name in the new habit's sheet, or null while the sheet is closed. */
  const [newHabitName, setNewHabitName] = useState<string | null>(null);

  function openNewHabitSheet(name: string): void {
    adoptDeletedHabitDraft(context);
    setNewHabitName(name);
  }

  return (
    <Screen>
      <HabitsHeader habits={habits} onAdd={() => openNewHabitSheet('')} />
      <ScreenScrollView>
        {habits.length === 0 ? (
          <NoHabitsCard onAdd={openNewHabitSheet} />
        ) : (
          <ListGroup>
            {habits.map((habit) => (
              <HabitCheckRow key={habit.id} habit={habit} />
            ))}
          </ListGroup>
        )}
        {hasAnyHabit && <MonthBoard />}
        <ArchivedHabits />
      </ScreenScrollView>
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
