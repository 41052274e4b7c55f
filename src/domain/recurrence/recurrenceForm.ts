import type { LocalDate } from '@/contracts/records';
import type { Recurrence } from '@/contracts/records/recurrence';
import { addDaysToDate, getDayOfMonth, getWeekday } from '@/domain/dates/calendarDates';

import { addPeriods, getMonth, listNextDates } from './recurrenceDates';

export const LAST_DAY_OF_MONTH = 31;
const PREVIEW_DATE_COUNT = 3;

type RecurrenceDays = Pick<Recurrence, 'weekdays' | 'dayOfMonth' | 'nthWeekday' | 'month'>;

function getDaysOfDate({ frequency, isAfterDone }: Recurrence, date: LocalDate): RecurrenceDays {
  if (isAfterDone || frequency === 'daily') return {};
  if (frequency === 'weekly') return { weekdays: [getWeekday(date)] };
  const dayOfMonth = getDayOfMonth(date);
  return frequency === 'monthly' ? { dayOfMonth } : { dayOfMonth, month: getMonth(date) };
}

export function replaceDays(recurrence: Recurrence, days: RecurrenceDays): Recurrence {
  const { frequency, interval, endDate, isAfterDone } = recurrence;
  return { frequency, interval, ...days, ...(endDate && { endDate }), ...(isAfterDone && { isAfterDone }) };
}

/** Makes `recurrence` fall on the weekday, day of the month or day of the year of `date`. */
export function resetDays(recurrence: Recurrence, date: LocalDate): Recurrence {
  return replaceDays(recurrence, getDaysOfDate(recurrence, date));
}

/** Spells out the days that `recurrence` leaves to its `startDate`. */
export function fillDays(recurrence: Recurrence, startDate: LocalDate): Recurrence {
  return recurrence.nthWeekday ? recurrence : { ...getDaysOfDate(recurrence, startDate), ...recurrence };
}

/** The monthly rules that fit `date`, then the month's first and last day. */
export function listMonthlyChoices(date: LocalDate): RecurrenceDays[] {
  const dayOfMonth = getDayOfMonth(date);
  const weekday = getWeekday(date);
  const isLastWeek = getMonth(addDaysToDate(date, 7)) !== getMonth(date);
  const ordinals = ([1, 2, 3, 4, -1] as const).filter((ordinal) =>
    ordinal === -1 ? isLastWeek : ordinal === Math.ceil(dayOfMonth / 7),
  );
  return [
    { dayOfMonth },
    ...ordinals.map((ordinal) => ({ nthWeekday: { ordinal, weekday } })),
    ...[1, LAST_DAY_OF_MONTH].filter((day) => day !== dayOfMonth).map((day) => ({ dayOfMonth: day })),
  ];
}

/** The next three dates from `fromDate` on. After-done dates assume that each task is done on its day. */
export function listPreviewDates(
  recurrence: Recurrence,
  startDate: LocalDate,
  fromDate: LocalDate,
): LocalDate[] {
  if (!recurrence.isAfterDone) return listNextDates(recurrence, startDate, fromDate, PREVIEW_DATE_COUNT);
  const { frequency, interval, endDate } = recurrence;
  const firstIndex = fromDate > startDate ? 1 : 0;
  return Array.from({ length: PREVIEW_DATE_COUNT }, (_, offset) =>
    addPeriods(startDate, frequency, (firstIndex + offset) * interval),
  ).filter((date) => endDate === undefined || date <= endDate);
}
