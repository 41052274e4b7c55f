import { useToday } from '@/context/TimeContext';
import { getHabitStreak } from '@/repositories/habitHistory';
import { useHistoryRecords } from '@/hooks/store/useRecords';

/** Null until the history is loaded, because a part of it would give a shorter streak. */
export function useHabitStreak(habitId: string): number | null {
  const today = useToday();
  return useHistoryRecords((records) => getHabitStreak(records, habitId, today));
}
