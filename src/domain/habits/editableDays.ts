import type { LocalDate } from '@/contracts/records';

import { addDaysToDate } from '../dates/calendarDates';

export const EDITABLE_PAST_DAY_COUNT = 7;

function getFirstEditableDate(today: LocalDate): LocalDate {
  return addDaysToDate(today, -EDITABLE_PAST_DAY_COUNT);
}

export function isDateEditable(date: LocalDate, today: LocalDate): boolean {
  return getFirstEditableDate(today) <= date && date <= today;
}
