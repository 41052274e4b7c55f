import type { Instant, LocalDate } from '@/contracts/records';

import { addDaysToDate } from '../dates/calendarDates';
import { getInstant } from '../dates/wallClock';
import { NIGHT_END_MINUTE } from '../timeline/timeAxis';

interface ReflectionDateInput {
  /** The planning date. */
  today: LocalDate;
  now: Instant;
  timeZone: string;
  /** True if yesterday has tasks and is not closed. */
  isYesterdayOpen: boolean;
}

/** Before 05:00, the day to look back on is an open yesterday. */
export function getDefaultReflectionDate({
  today,
  now,
  timeZone,
  isYesterdayOpen,
}: ReflectionDateInput): LocalDate {
  const isNight = now < getInstant(today, NIGHT_END_MINUTE, timeZone);
  return isNight && isYesterdayOpen ? addDaysToDate(today, -1) : today;
}
