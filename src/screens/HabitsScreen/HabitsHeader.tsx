import type { ReactElement } from 'react';

import { IconButton, TabHeader } from '@/components/ui';
import { useToday } from '@/context/TimeContext';
import type { Habit } from '@/contracts/records';
import { useDayRecords } from '@/hooks/store/useRecords';
import { isHabitChecked } from '@/repositories/habits';

interface HabitsHeaderProps {
  habits: readonly Habit[];
  onAdd: () => void;
}

function formatProgress(checkedCount: number, habitCount: number): string {
  if (habitCount === 0) return 'One tick a day';
  return checkedCount === habitCount ? 'All done today' : `${checkedCount} of ${habitCount} today`;
}

/** It reads the count itself, so that a check does not re-render the screen. */
export function HabitsHeader({ habits, onAdd }: HabitsHeaderProps): ReactElement {
  const today = useToday();
  const checkedCount =
    useDayRecords(
      [today],
      (records) => habits.filter(({ id }) => isHabitChecked(records, id, today)).length,
    ) ?? 0;
  return (
    <TabHeader title="Habits" subtitle={formatProgress(checkedCount, habits.length)}>
      <IconButton icon="add" accessibilityLabel="New habit" onPress={onAdd} />
    </TabHeader>
  );
}
