import type { ReactElement } from 'react';

import type { LocalDate } from '@/contracts/records';
import { listDates } from '@/domain/dates/calendarDates';
import { formatDate } from '@/domain/dates/formatting';

import { ChartCard } from './ChartCard';

interface DayChartCardProps {
  weekStart: LocalDate;
  /** Shorter than seven for the week in progress. */
  focusMinutesByDay: readonly number[];
}

export function DayChartCard({ weekStart, focusMinutesByDay }: DayChartCardProps): ReactElement {
  const bars = listDates(weekStart, 7).map((date, index) => ({
    name: formatDate(date, 'EEEE'),
    axisLabel: formatDate(date, 'EEE'),
    minutes: focusMinutesByDay[index] ?? 0,
  }));
  return <ChartCard title="Focus by day" unit="day" bars={bars} />;
}
