import type { LocalDate } from '@/contracts/records';

import { addDaysToDate } from '../dates/calendarDates';

/** Before this minute of the day, Retrospect defaults to the previous date. */
const DAY_ROLLOVER_MINUTE = 5 * 60;

interface ReflectionDateInput {
  today: LocalDate;
  minuteOfDay: number;
  isYesterdayClosed: boolean;
}

export function getDefaultReflectionDate({
  today,
  minuteOfDay,
  isYesterdayClosed,
}: ReflectionDateInput): LocalDate {
  return minuteOfDay < DAY_ROLLOVER_MINUTE && !isYesterdayClosed ? addDaysToDate(today, -1) : today;
}
