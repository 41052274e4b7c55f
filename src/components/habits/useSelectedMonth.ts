import { useMemo, useState } from 'react';

import { useToday } from '@/context/TimeContext';
import type { LocalDate } from '@/contracts/records';
import { getMonthStart } from '@/domain/dates/calendarDates';
import { listMonthDates } from '@/domain/habits/monthBoard';

interface SelectedMonth {
  monthStart: LocalDate;
  dates: LocalDate[];
  /** Null selects the current month, which follows the date across midnight. */
  selectMonth: (monthStart: LocalDate | null) => void;
}

/** The state of a MonthSwitcher. */
export function useSelectedMonth(initialMonthStart: LocalDate | null = null): SelectedMonth {
  const today = useToday();
  const [selectedMonthStart, selectMonth] = useState(initialMonthStart);
  const monthStart = selectedMonthStart ?? getMonthStart(today);
  const dates = useMemo(() => listMonthDates(monthStart), [monthStart]);
  return { monthStart, dates, selectMonth };
}
