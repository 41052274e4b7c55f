import type { ReactElement } from 'react';

import { PeriodSwitcher } from '@/components/ui';
import { useToday } from '@/context/TimeContext';
import type { LocalDate } from '@/contracts/records';
import { addMonthsToDate, getMonthStart } from '@/domain/dates/calendarDates';
import { formatDate } from '@/domain/dates/formatting';

interface MonthSwitcherProps {
  monthStart: LocalDate;
  /** Receives null for the current month, so that the selection follows the date across midnight. */
  onChange: (monthStart: LocalDate | null) => void;
}

export function MonthSwitcher({ monthStart, onChange }: MonthSwitcherProps): ReactElement {
  const currentMonthStart = getMonthStart(useToday());
  const isCurrentYear = monthStart.slice(0, 4) === currentMonthStart.slice(0, 4);
  return (
    <PeriodSwitcher
      title={formatDate(monthStart, isCurrentYear ? 'MMMM' : 'MMMM yyyy')}
      unit="month"
      hasNext={monthStart < currentMonthStart}
      onStep={(direction) => {
        const nextMonthStart = addMonthsToDate(monthStart, direction);
        onChange(nextMonthStart === currentMonthStart ? null : nextMonthStart);
      }}
    />
  );
}
