import type { LocalDate } from '@/contracts/records';
import { addMonthsToDate, getMonthStart, getWeekday } from '@/domain/dates/calendarDates';

import type { CaptureOptions } from '../shorthand';
import { toDayValue } from './dayRules';
import { resolveDate, resolveDayOfMonth } from './resolveDates';
import { createRule, type Clarity, type PhraseValue, type Rule } from './rule';
import { DAY_PART_SUFFIX, MONTH, ORDINAL, parseWeekday, WEEKDAY } from './vocabulary';

const DAY = `(?:${ORDINAL}|\\d\\d?)`;
const WEEKDAY_START = `this|next|${WEEKDAY}`;
const ORDINAL_START = `twenty|thirty|${ORDINAL}`;
const WEEKDAY_PREFIX = `(?:(?:this |next )?(${WEEKDAY})\\.?,? )?`;
const WEEKDAY_SUFFIX = `(?:,? (${WEEKDAY}))?`;
const YEAR_SUFFIX = '(?:,? ((?:19|20)\\d\\d))?';
const LAST_DAY = `((?: ?[-–] ?| to )${DAY})?`;
const MONTHS_PER_YEAR = 12;

/** A date whose weekday is not the typed one is only suggested. */
function toDateValue(
  date: LocalDate | undefined,
  clarity: Clarity,
  weekdayName?: string,
  dayPart?: string,
): PhraseValue {
  if (!date || !weekdayName || clarity === 'suggested') return toDayValue(date, clarity, dayPart);
  return toDayValue(date, getWeekday(date) === parseWeekday(weekdayName) ? 'explicit' : 'suggested', dayPart);
}

function resolveWrittenDate(
  day: string,
  month: string,
  year: string | undefined,
  today: LocalDate,
): LocalDate | undefined {
  // The abbreviation also resolves a misspelt month.
  return resolveDate([day, month.slice(0, 3), year].filter(Boolean).join(' '), today);
}

function parseNumericDate(
  [, weekdayName, first = '', separator, second = '', year]: (string | undefined)[],
  { today, dateOrder }: CaptureOptions,
): PhraseValue | null {
  // "3.4" is a number, "3-4" a range and "1.2.10" a version.
  if (separator !== '/' && year?.length !== 4) return null;
  const phrase = [first, second, year].filter(Boolean).join('/');
  const isOrderOpen =
    Number(first) !== Number(second) && Math.max(Number(first), Number(second)) <= MONTHS_PER_YEAR;
  const date = resolveDate(phrase, today, dateOrder ?? 'dayFirst');
  if (phrase === '24/7' || (!date && !year)) return null;
  if (isOrderOpen && !dateOrder) return toDayValue(date, 'suggested');
  const isPadded = first.length === 2 && second.length === 2 && first !== second;
  return toDateValue(date, year || (isPadded && !isOrderOpen) ? 'contextual' : 'ambiguous', weekdayName);
}

/** Days that name a date. They precede `DAY_RULES`, so that "Fri 15 Jan" is one phrase. */
export const DATE_RULES: Rule[] = [
  createRule(
    `${WEEKDAY_START}|the|\\d|${ORDINAL_START}`,
    `${WEEKDAY_PREFIX}(?:the )?(${DAY})(?: (?:st|nd|rd|th))?${LAST_DAY}(?:\\.? | of |-)?(${MONTH})${YEAR_SUFFIX}${WEEKDAY_SUFFIX}${DAY_PART_SUFFIX}`,
    ([, leadingWeekday, day = '', lastDay, month = '', year, weekday, dayPart], { today }) =>
      toDateValue(
        resolveWrittenDate(day, month, year, today),
        lastDay ? 'suggested' : 'contextual',
        leadingWeekday ?? weekday,
        dayPart,
      ),
  ),
  createRule(
    `${WEEKDAY_START}|${MONTH}`,
    `${WEEKDAY_PREFIX}(${MONTH})\\.? ?(?:the )?(${DAY})([-–]${DAY})?${YEAR_SUFFIX}${WEEKDAY_SUFFIX}${DAY_PART_SUFFIX}(?! ?(?:[ap]\\.?m|min(?:ute)?s?|hours?)\\b)`,
    ([, leadingWeekday, month = '', day = '', lastDay, year, weekday, dayPart], { today }) =>
      toDateValue(
        resolveWrittenDate(day, month, year, today),
        lastDay ? 'suggested' : 'contextual',
        leadingWeekday ?? weekday,
        dayPart,
      ),
  ),
  createRule('\\d', '\\d{4}[-/]\\d\\d[-/]\\d\\d', ([phrase = ''], { today }) =>
    toDayValue(resolveDate(phrase, today), 'contextual'),
  ),
  createRule(
    `${WEEKDAY_START}|\\d`,
    `${WEEKDAY_PREFIX}(\\d\\d?)([/.-])(\\d\\d?)(?:\\3(\\d{4}|\\d\\d))?`,
    parseNumericDate,
  ),
  createRule('\\d', '(\\d\\d?)\\.(0[1-9]|1[0-2])\\.(?= )', ([, day, month], { today }) =>
    toDayValue(resolveDate(`${day}/${month}`, today, 'dayFirst'), 'ambiguous'),
  ),
  createRule('next', `next month,? on the (${ORDINAL})`, ([, ordinal = ''], { today }) =>
    toDayValue(resolveDayOfMonth(ordinal, addMonthsToDate(getMonthStart(today), 1)), 'contextual'),
  ),
  createRule(
    `${WEEKDAY_START}|the|\\d`,
    `${WEEKDAY_PREFIX}(?:the |(?=\\d))(${ORDINAL})(?: (?:of )?(this|next|the) month)?`,
    ([, weekdayName, ordinal = '', month], { today }) => {
      const fromDate = month === 'next' ? addMonthsToDate(getMonthStart(today), 1) : today;
      return toDateValue(
        resolveDayOfMonth(ordinal, fromDate),
        month ? 'contextual' : 'ambiguous',
        weekdayName,
      );
    },
  ),
];
