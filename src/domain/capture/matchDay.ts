import type { LocalDate } from '@/contracts/records';
import { getWeekday, listDates } from '@/domain/dates/calendarDates';

/** From Sunday: the name, then its abbreviations. */
const WEEKDAY_NAMES = [
  ['sunday', 'sun'],
  ['monday', 'mon'],
  ['tuesday', 'tue', 'tues'],
  ['wednesday', 'wed', 'weds'],
  ['thursday', 'thu', 'thur', 'thurs'],
  ['friday', 'fri'],
  ['saturday', 'sat'],
] as const;

const MONTH =
  '(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)';
const DAY_REFERENCES = [
  // "sun" is left out: alone, it is usually the star.
  ...WEEKDAY_NAMES.flat().filter((name) => name !== 'sun'),
  'tomorrow',
  '(?:next|every) (?:day|week|month)',
  'the \\d\\d?(?:st|nd|rd|th)',
  '\\d\\d?/\\d\\d?(?:/\\d{2,4})?',
  `\\d\\d?(?:st|nd|rd|th)? (?:of )?${MONTH}`,
  `${MONTH} \\d\\d?(?:st|nd|rd|th)?`,
];
const FINAL_DAY_REFERENCE = new RegExp(`(?:^| )(?:${DAY_REFERENCES.join('|')})s?$`, 'i');

/** Maps each lower-case day phrase to its date. A weekday is its next occurrence after `today`. */
export function createDayPhrases(today: LocalDate): Map<string, LocalDate> {
  const [, ...nextDates] = listDates(today, 8);
  const dayPhrases = new Map([['today', today]]);
  nextDates.forEach((date, index) => {
    if (index === 0) dayPhrases.set('tomorrow', date);
    WEEKDAY_NAMES[getWeekday(date)]?.forEach((name, nameIndex) => {
      if (nameIndex === 0) dayPhrases.set(name, date);
      dayPhrases.set(`on ${name}`, date);
    });
  });
  return dayPhrases;
}

/** True for "Dentist next Friday" and "Dentist 15 Jan", which name a day that the shorthand does not resolve. */
export function endsWithDayReference(title: string): boolean {
  return FINAL_DAY_REFERENCE.test(title);
}
