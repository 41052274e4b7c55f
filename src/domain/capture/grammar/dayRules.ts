import type { LocalDate } from '@/contracts/records';
import { addDaysToDate, addMonthsToDate, getMonthStart } from '@/domain/dates/calendarDates';

import { getWeekdayFrom, getWeekdayOfWeek, resolveDate } from './resolveDates';
import { createRule, type Clarity, type PhraseValue, type Rule } from './rule';
import {
  COUNT,
  DAY_PART,
  DAY_PART_SUFFIX,
  FULL_WEEKDAY,
  MONTH,
  parseCount,
  parseWeekday,
  toDayPart,
  TOMORROW,
  WEEKDAY,
} from './vocabulary';

const [SUNDAY, MONDAY, FRIDAY, SATURDAY] = [0, 1, 5, 6];
const OFFSET = `(?:${COUNT}|an?|a couple of) (?:day|week|fortnight|month|year)s?`;
/** "Rome in a day" and "Around the world in 80 days" say how long, not when. */
const SPAN_OFFSET = /^(?:(?:a|one) day|(?:[7-9]\d|\d{3}) days)$/;

export function toDayValue(date: LocalDate | undefined, clarity: Clarity, dayPart?: string): PhraseValue {
  return { kind: 'day', fields: date ? { date } : null, clarity, dayPart: toDayPart(dayPart) };
}

function getNextWeekday(today: LocalDate, weekday: number): LocalDate {
  return getWeekdayFrom(addDaysToDate(today, 1), weekday);
}

/** `name` is a weekday, tomorrow, "today" or "now". */
function resolveDayName(name: string, today: LocalDate): LocalDate {
  if (name === 'now' || name === 'today') return today;
  const weekday = parseWeekday(name);
  return weekday === -1 ? addDaysToDate(today, 1) : getNextWeekday(today, weekday);
}

function addOffset(date: LocalDate, offset: string): LocalDate | undefined {
  return resolveDate(`in ${offset.replace('a fortnight', '2 weeks')}`, date);
}

/** "Next Friday" is in next week, and the Friday of this week is its alternative. */
function toNextWeekValue(today: LocalDate, weekday: number, clarity: Clarity, dayPart?: string): PhraseValue {
  const date = getWeekdayOfWeek(today, 1, weekday);
  const nearerDate = getNextWeekday(today, weekday);
  return {
    ...toDayValue(date, clarity, dayPart),
    alternative: nearerDate < date ? { date: nearerDate } : undefined,
  };
}

function toNamedWeekValue(
  today: LocalDate,
  week: string,
  weekdayName: string,
  dayPart?: string,
): PhraseValue {
  const date = getWeekdayOfWeek(
    today,
    week === 'this' ? 0 : week === 'next' ? 1 : parseCount(week),
    parseWeekday(weekdayName),
  );
  return toDayValue(date < today ? undefined : date, 'explicit', dayPart);
}

/** Days that are relative to today. */
export const DAY_RULES: Rule[] = [
  createRule(
    `later|today|the|day|${TOMORROW}`,
    `(?:(?:later )?today|((?:the )?day after )?(${TOMORROW}))${DAY_PART_SUFFIX}`,
    ([, dayAfter, tomorrow, dayPart], { today }) =>
      toDayValue(addDaysToDate(today, dayAfter ? 2 : tomorrow ? 1 : 0), 'explicit', dayPart),
  ),
  createRule(
    'later|tonight|tonite|this',
    `(?:later )?(?:toni(?:ght|te)|this (${DAY_PART}))`,
    ([, dayPart = 'night'], { today }) => toDayValue(today, 'explicit', dayPart),
  ),
  createRule(
    `(?:today|tonight|${TOMORROW})s?|${FULL_WEEKDAY}`,
    `(today|tonight|${TOMORROW})['’]?s|(${FULL_WEEKDAY})['’]s`,
    ([, relativeName, name = relativeName ?? ''], { today }) => ({
      ...(name === 'tonight'
        ? toDayValue(today, 'contextual', 'night')
        : toDayValue(resolveDayName(name, today), 'contextual')),
      isPossessive: true,
    }),
  ),
  createRule('some|someday', 'some ?day', () => ({
    kind: 'day',
    fields: { date: null },
    clarity: 'contextual',
  })),

  createRule(
    WEEKDAY,
    `(${WEEKDAY})${DAY_PART_SUFFIX},? (?:(?:of )?(this|next) week|in (${COUNT}) weeks)`,
    ([, name = '', dayPart, week, weekCount = ''], { today }) =>
      toNamedWeekValue(today, week ?? weekCount, name, dayPart),
  ),
  createRule(
    'this|next|in',
    `(?:(this|next) week|in (${COUNT}) weeks),? (?:on )?(${WEEKDAY})${DAY_PART_SUFFIX}`,
    ([, week, weekCount = '', name = '', dayPart], { today }) =>
      toNamedWeekValue(today, week ?? weekCount, name, dayPart),
  ),
  createRule(`the|${WEEKDAY}`, `(?:the )?(${WEEKDAY}) after next`, ([, name = ''], { today }) =>
    toDayValue(getWeekdayOfWeek(today, 2, parseWeekday(name)), 'suggested'),
  ),
  createRule(
    `this|the|next|upcoming|${WEEKDAY}`,
    `(?:(this|(?:the )?next|(?:this|the) (?:up)?coming|upcoming) )?(${WEEKDAY})${DAY_PART_SUFFIX}`,
    ([, modifier, name = '', dayPart], { today }) => {
      const weekday = parseWeekday(name);
      const isFullName = name.endsWith('day');
      if (!modifier) {
        return toDayValue(
          getNextWeekday(today, weekday),
          isFullName || dayPart ? 'contextual' : 'ambiguous',
          dayPart,
        );
      }
      const clarity = isFullName ? 'explicit' : 'contextual';
      if (modifier.endsWith('next')) return toNextWeekValue(today, weekday, clarity, dayPart);
      const date = modifier === 'this' ? getWeekdayFrom(today, weekday) : getNextWeekday(today, weekday);
      return toDayValue(date, clarity, dayPart);
    },
  ),

  createRule(
    `in|an?|${COUNT}`,
    `(?:in )?(${OFFSET}) (?:from|on) (now|today|${TOMORROW}|${WEEKDAY})`,
    ([, offset = '', origin = ''], { today }) =>
      toDayValue(addOffset(resolveDayName(origin, today), offset), 'explicit'),
  ),
  createRule('in|after', `(?:in|after) (${OFFSET})(?:['’]?s? time)?`, ([, offset = ''], { today }) =>
    toDayValue(addOffset(today, offset), SPAN_OFFSET.test(offset) ? 'suggested' : 'contextual'),
  ),

  createRule('next', 'next (week|weekend|month)', ([, period], { today }) => {
    if (period === 'weekend') return toNextWeekValue(today, SATURDAY, 'contextual');
    const date =
      period === 'week' ? getWeekdayOfWeek(today, 1, MONDAY) : addMonthsToDate(getMonthStart(today), 1);
    return toDayValue(date, 'contextual');
  }),
  createRule('this|at|on|over', '(?:this(?: coming)?|(?:at|on|over) the) weekend', (_, { today }) =>
    toDayValue(
      getWeekdayFrom(today, SUNDAY) === today ? today : getWeekdayFrom(today, SATURDAY),
      'contextual',
    ),
  ),
  createRule(
    'the|end|eod',
    '(?:the )?end of (?:the |this |(next ))?(day|week|month)|eod',
    ([, next, period = 'day'], { today }) => {
      if (period === 'day') return toDayValue(today, 'ambiguous');
      if (period === 'week') {
        return toDayValue(
          next ? getWeekdayOfWeek(today, 1, FRIDAY) : getWeekdayFrom(today, FRIDAY),
          'ambiguous',
        );
      }
      return toDayValue(addDaysToDate(addMonthsToDate(getMonthStart(today), next ? 2 : 1), -1), 'ambiguous');
    },
  ),

  // No day to plan on, but a time in the same line is not today's.
  createRule(
    'yesterday|last|in',
    `yesterday|last (?:${FULL_WEEKDAY}|night)|in ${MONTH}(?! (?:the )?\\d)`,
    () => toDayValue(undefined, 'contextual'),
  ),
];
