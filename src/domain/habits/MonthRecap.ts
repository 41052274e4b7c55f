import type { LocalDate } from '@/contracts/records';

import type { DayState } from './monthBoard';

export interface RecapHabit {
  name: string;
  color: string;
  /** One for each day of the month. */
  dayStates: readonly DayState[];
}

export interface MonthRecap {
  monthStart: LocalDate;
  habits: readonly RecapHabit[];
  dayCount: number;
  /** Less than `dayCount` in the current month. */
  elapsedDayCount: number;
}
