import { recurrenceSchema, type Recurrence } from '@/contracts/records/recurrence';

import { createRule, type Clarity, type PhraseValue, type Rule } from './rule';
import {
  COUNT,
  DAY_PART,
  DAY_PART_SUFFIX,
  FULL_WEEKDAY,
  MONTH,
  ORDINAL,
  parseCount,
  parseWeekday,
  toDayPart,
  WEEKDAY,
} from './vocabulary';

const DAILY: Recurrence = { frequency: 'daily', interval: 1 };
const WEEKLY: Recurrence = { frequency: 'weekly', interval: 1 };
const MONTHLY: Recurrence = { frequency: 'monthly', interval: 1 };
const YEARLY: Recurrence = { frequency: 'yearly', interval: 1 };
const WORKDAYS: Recurrence = { ...WEEKLY, weekdays: [1, 2, 3, 4, 5] };

const PERIODS: Record<string, Recurrence> = {
  day: DAILY,
  weekday: WORKDAYS,
  workday: WORKDAYS,
  weekend: { ...WEEKLY, weekdays: [0, 6] },
  week: WEEKLY,
  fortnight: { ...WEEKLY, interval: 2 },
  month: MONTHLY,
  quarter: { ...MONTHLY, interval: 3 },
  year: YEARLY,
};
const ADVERB_PERIODS: Record<string, string> = {
  daily: 'day',
  everyday: 'day',
  nightly: 'day',
  weekdays: 'weekday',
  weekends: 'weekend',
  weekly: 'week',
  biweekly: 'fortnight',
  fortnightly: 'fortnight',
  monthly: 'month',
  quarterly: 'quarter',
  yearly: 'year',
  annually: 'year',
};
const WEEK_ORDINALS: Record<string, 1 | 2 | 3 | 4 | -1> = {
  first: 1,
  '1st': 1,
  second: 2,
  '2nd': 2,
  third: 3,
  '3rd': 3,
  fourth: 4,
  '4th': 4,
  last: -1,
};

/** The weekday abbreviations of a class timetable. */
const TIMETABLE_WEEKDAYS: Record<string, number[]> = { mwf: [1, 3, 5], tth: [2, 4], tuth: [2, 4] };

const EVERY = '(?:every|each)';
const INTERVAL = `(?:(other|second|2nd|alternate|${COUNT}) |single )?`;
const PERIOD = `(${Object.keys(PERIODS).join('|')})`;
const ADVERB = Object.keys(ADVERB_PERIODS).join('|');
const TIMETABLE_CODE = Object.keys(TIMETABLE_WEEKDAYS).join('|');
const WEEK_ORDINAL = Object.keys(WEEK_ORDINALS).join('|');
const NTH_WEEKDAY = `(${WEEK_ORDINAL}) (${WEEKDAY})`;
const RANGE_SEPARATOR = ' ?[-–] ?| (?:to|through|thru) ';
const NEXT_WEEKDAY = `(?:(?:,? (?:and|&) |, ?| ?/ ?|${RANGE_SEPARATOR}| )${WEEKDAY}s?)`;
const WEEKDAY_LIST = `${WEEKDAY}s?${NEXT_WEEKDAY}{0,6}`;
const WEEKDAY_OR_RANGE = new RegExp(`(${WEEKDAY})s?(?:(?:${RANGE_SEPARATOR})(${WEEKDAY}))?`, 'g');

function parseWeekdayList(text: string): number[] {
  const weekdays = [...text.matchAll(WEEKDAY_OR_RANGE)].flatMap(
    ([, firstName = '', lastName = firstName]) => {
      const first = parseWeekday(firstName);
      const dayCount = ((parseWeekday(lastName) - first + 7) % 7) + 1;
      return Array.from({ length: dayCount }, (_, offset) => (first + offset) % 7);
    },
  );
  return [...new Set(weekdays)].sort();
}

function parseInterval(text = '1'): number {
  return ['other', 'second', '2nd', 'alternate'].includes(text) ? 2 : parseCount(text);
}

function toValue(recurrence: Recurrence, clarity: Clarity, dayPart?: string): PhraseValue {
  const fields = recurrenceSchema.safeParse(recurrence).success ? { recurrence } : null;
  return { kind: 'recurrence', fields, clarity, dayPart: toDayPart(dayPart) };
}

function getPeriodRecurrence(period: string, interval: number, weekdayList?: string): Recurrence {
  const recurrence = PERIODS[period]!;
  const hasWeekdays = weekdayList !== undefined && recurrence.frequency === 'weekly';
  return {
    ...recurrence,
    interval: recurrence.interval * interval,
    ...(hasWeekdays && { weekdays: parseWeekdayList(weekdayList) }),
  };
}

function parseNthWeekday([, ordinal = '', name = '']: (string | undefined)[]): PhraseValue {
  const nthWeekday = { ordinal: WEEK_ORDINALS[ordinal]!, weekday: parseWeekday(name) };
  return toValue({ ...MONTHLY, nthWeekday }, 'explicit');
}

function toWeekdaysValue(list: string, interval: number, clarity: Clarity, dayPart?: string): PhraseValue {
  return toValue(getPeriodRecurrence('week', interval, list), clarity, dayPart);
}

/** The date of "5 March every year" and "monthly on the 1st" is a day phrase, which the repeat then follows. */
export const RECURRENCE_RULES: Rule[] = [
  createRule(
    `${EVERY}|the|\\d|${WEEK_ORDINAL}`,
    `(?:${EVERY} |the )?${NTH_WEEKDAY} (?:of |in )?(?:the|${EVERY}) month`,
    parseNthWeekday,
  ),
  createRule(`${EVERY}|monthly`, `(?:${EVERY} month|monthly) on the ${NTH_WEEKDAY}`, parseNthWeekday),
  createRule(
    `${EVERY}|the|last|end`,
    `(?:the )?(?:last day|end) of ${EVERY} month|(?:${EVERY} |the )?last day of the month`,
    () => toValue({ ...MONTHLY, dayOfMonth: 31 }, 'explicit'),
  ),
  createRule(
    EVERY,
    `${EVERY} ${INTERVAL}(${WEEKDAY_LIST})${DAY_PART_SUFFIX}`,
    ([, interval, list = '', dayPart]) => toWeekdaysValue(list, parseInterval(interval), 'explicit', dayPart),
  ),
  createRule(EVERY, `${EVERY} ${NTH_WEEKDAY}`, parseNthWeekday),
  createRule(
    `${EVERY}|day|of|once`,
    `(?:(?:day )?of |once )?${EVERY} ${INTERVAL}${PERIOD}s?(?: on (${WEEKDAY_LIST}))?${DAY_PART_SUFFIX}`,
    ([, interval, period = '', list, dayPart]) =>
      toValue(getPeriodRecurrence(period, parseInterval(interval), list), 'explicit', dayPart),
  ),
  createRule(EVERY, `${EVERY} school ?day`, () => toValue(WORKDAYS, 'explicit')),
  createRule(`${EVERY}|m`, `(?:${EVERY} )?m[-–]f`, () => toValue(WORKDAYS, 'contextual')),
  createRule('annual', 'annual(?= (?:reminder|alarm|alert)\\b)', () => toValue(YEARLY, 'contextual')),
  createRule(EVERY, `${EVERY} (${DAY_PART})`, ([, dayPart]) => toValue(DAILY, 'explicit', dayPart)),
  createRule(EVERY, `${EVERY}(?= (?:${MONTH} (?:the )?\\d|(?:${ORDINAL}|\\d\\d?) (?:of )?${MONTH}\\b))`, () =>
    toValue(YEARLY, 'explicit'),
  ),
  createRule(EVERY, `${EVERY}(?= \\d\\d?(?:st|nd|rd|th)(?:$|[.,]| (?:of the month|at|to) ?))`, () =>
    toValue(MONTHLY, 'explicit'),
  ),
  createRule(
    `${ADVERB}|once`,
    `(?:(${ADVERB})|once (?:a|per) ${PERIOD})(?: on (${WEEKDAY_LIST}))?`,
    ([, adverb = '', period = ADVERB_PERIODS[adverb]!, list]) =>
      toValue(getPeriodRecurrence(period, 1, list), 'contextual'),
  ),
  createRule(
    `all|${FULL_WEEKDAY}s`,
    `(?:all )?(${FULL_WEEKDAY}s${NEXT_WEEKDAY}{0,6})${DAY_PART_SUFFIX}`,
    ([, list = '', dayPart]) => toWeekdaysValue(list, 1, 'contextual', dayPart),
  ),
  createRule(`${WEEKDAY}s?`, `(${WEEKDAY_LIST}) (${DAY_PART})s`, ([, list = '', dayPart]) =>
    toWeekdaysValue(list, 1, 'contextual', dayPart),
  ),
  createRule(`${WEEKDAY}s?`, `(${WEEKDAY_LIST}) (?:of )?(?:${EVERY} week|weekly)`, ([, list = '']) =>
    toWeekdaysValue(list, 1, 'explicit'),
  ),
  createRule(`${EVERY}|${TIMETABLE_CODE}`, `(?:${EVERY} )?(${TIMETABLE_CODE})`, ([, code = '']) =>
    toValue({ ...WEEKLY, weekdays: TIMETABLE_WEEKDAYS[code] }, 'contextual'),
  ),
  // "Monday and Friday" can also mean one week only.
  createRule(WEEKDAY, `${WEEKDAY}${NEXT_WEEKDAY}{1,6}`, ([list = '']) =>
    toWeekdaysValue(list, 1, 'suggested'),
  ),
];
