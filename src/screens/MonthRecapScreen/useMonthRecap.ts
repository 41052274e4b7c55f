import { useMemo } from 'react';

import { useToday } from '@/context/TimeContext';
import type { LocalDate } from '@/contracts/records';
import { listMonthDates } from '@/domain/habits/monthBoard';
import type { MonthRecap } from '@/domain/habits/MonthRecap';
import { useAreDaysLoaded } from '@/hooks/store/useAreDaysLoaded';
import { useRecords } from '@/hooks/store/useRecords';
import { listBoardHabits, listDayStates } from '@/repositories/habitHistory';

/** Null until the month is loaded. */
export function useMonthRecap(monthStart: LocalDate): MonthRecap | null {
  const today = useToday();
  const dates = useMemo(() => listMonthDates(monthStart), [monthStart]);
  const isLoaded = useAreDaysLoaded(dates);
  const habits = useRecords((records) => listBoardHabits(records, dates));
  // One flat array, because useRecords compares shallowly.
  const dayStates = useRecords((records) =>
    habits.flatMap((habit) => listDayStates(records, habit, dates, today)),
  );
  return useMemo(() => {
    if (!isLoaded) return null;
    const dayCount = dates.length;
    return {
      monthStart,
      dayCount,
      elapsedDayCount: dates.filter((date) => date <= today).length,
      habits: habits.map(({ name, color }, index) => ({
        name,
        color,
        dayStates: dayStates.slice(index * dayCount, (index + 1) * dayCount),
      })),
    };
  }, [isLoaded, monthStart, dates, today, habits, dayStates]);
}
