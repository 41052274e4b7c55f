import type { LocalDate } from '@/contracts/records';
import { getWeekday, listDates } from '@/domain/dates/calendarDates';

/** From Sunday: the name, then its abbreviations. */
export const WEEKDAY_NAMES = [
  ['sunday', 'sun'],
  ['monday', 'mon'],
  ['tuesday', 'tue', 'tues'],
  ['wednesday', 'wed', 'weds'],
  ['thursday', 'thu', 'thur', 'thurs'],
  ['friday', 'fri'],
  ['saturday', 'sat'],
] as const;

export const TOMORROW_NAMES = ['tomorrow', 'tmrw', 'tmr'] as const;

/** Maps each lower-case day phrase to its date. A weekday is its next occurrence after `today`. */
export function createDayPhrases(today: LocalDate): Map<string, LocalDate> {
  const [, ...nextDates] = listDates(today, 8);
  const dayPhrases = new Map([['today', today]]);
  nextDates.forEach((date, index) => {
    if (index === 0) TOMORROW_NAMES.forEach((name) => dayPhrases.set(name, date));
    WEEKDAY_NAMES[getWeekday(date)]?.forEach((name, nameIndex) => {
      if (nameIndex === 0) dayPhrases.set(name, date);
      dayPhrases.set(`on ${name}`, date);
    });
  });
  return dayPhrases;
}
