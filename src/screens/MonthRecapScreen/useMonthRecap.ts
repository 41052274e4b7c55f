import { useMemo } from 'react';

import { useToday } from '@/context/TimeContext';
import type { LocalDate } from '@/contracts/records';
import { listMonthDates } from '@/domain/habits/monthBoard';
import type { MonthRecap } from '@/domain/habits/MonthRecap';
import { useDeepSelector } from '@/hooks/store/useDeepSelector';
import { useDayRecords } from '@/hooks/store/useRecords';
import { listBoardHabits, listDayStates } from '@/repositories/habitHistory';

/** Null until the month is loaded. */
export function useMonthRecap(monthStart: LocalDate): MonthRecap | null {
  const today = useToday();
  const dates = useMemo(() => listMonthDates(monthStart), [monthStart]);
  return useDayRecords(
    dates,
    useDeepSelector((records) => ({
      monthStart,
      dayCount: dates.length,
      elapsedDayCount: dates.filter((date) => date <= today).length,
      habits: listBoardHabits(records, dates).map((habit) => ({
        name: habit.name,
        color: habit.color,
        dayStates: listDayStates(records, habit, dates, today),
      })),
    })),
  );
}
