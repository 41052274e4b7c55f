import { casual, Chrono, GB } from 'chrono-node/en';

import type { LocalDate } from '@/contracts/records';
import { localDateSchema } from '@/contracts/records/primitives';
import {
  addDaysToDate,
  addMonthsToDate,
  DAYS_PER_WEEK,
  getMonthStart,
  getWeekday,
  getWeekStart,
  parseLocalDate,
} from '@/domain/dates/calendarDates';

import type { DateOrder } from '../shorthand';

/** The longest wait for a 29 February. */
const MAX_YEAR_OFFSET = 8;

// The refiners merge and filter the phrases of a sentence, and these parsers get one phrase at a time.
const PARSERS: Record<DateOrder, Chrono> = {
  dayFirst: new Chrono({ parsers: GB.parsers, refiners: [] }),
  monthFirst: new Chrono({ parsers: casual.parsers, refiners: [] }),
};

function toValidDate(year: number, month: number, day: number): LocalDate | undefined {
  const date = `${year}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`;
  return localDateSchema.safeParse(date).data;
}

/** The date that all of `phrase` names, from `today` on. One with no year is its next occurrence. */
export function resolveDate(
  phrase: string,
  today: LocalDate,
  dateOrder: DateOrder = 'monthFirst',
): LocalDate | undefined {
  const components = PARSERS[dateOrder]
    .parse(phrase, parseLocalDate(today))
    .find(({ text }) => text === phrase)?.start;
  if (!components) return undefined;
  const hasYear = components.isCertain('year');
  const firstYear = hasYear ? components.get('year')! : Number(today.slice(0, 4));
  for (let year = firstYear; year <= firstYear + (hasYear ? 0 : MAX_YEAR_OFFSET); year += 1) {
    const date = toValidDate(year, components.get('month')!, components.get('day')!);
    if (date && date >= today) return date;
  }
  return undefined;
}

/** The first date from `fromDate` on whose day of the month is `ordinal`, such as "31st" or "third". */
export function resolveDayOfMonth(ordinal: string, fromDate: LocalDate): LocalDate | undefined {
  const dayText = resolveDate(`${ordinal} january`, fromDate)?.slice(8);
  return [0, 1, 2]
    .map((monthCount) => addMonthsToDate(getMonthStart(fromDate), monthCount).slice(0, 8) + dayText)
    .find((date) => date >= fromDate && localDateSchema.safeParse(date).success);
}

/** The first `weekday` from `fromDate` on. 0 is Sunday. */
export function getWeekdayFrom(fromDate: LocalDate, weekday: number): LocalDate {
  return addDaysToDate(fromDate, (weekday - getWeekday(fromDate) + DAYS_PER_WEEK) % DAYS_PER_WEEK);
}

/** The `weekday` of the week that is `weekCount` weeks after that of `today`. */
export function getWeekdayOfWeek(today: LocalDate, weekCount: number, weekday: number): LocalDate {
  return getWeekdayFrom(addDaysToDate(getWeekStart(today), weekCount * DAYS_PER_WEEK), weekday);
}
