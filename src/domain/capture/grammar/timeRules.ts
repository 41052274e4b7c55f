import { MIN_ESTIMATE_MINUTES } from '@/contracts/limits';
import { MINUTES_PER_DAY, toLocalTime } from '@/domain/dates/wallClock';
import { GRID_MINUTES } from '@/domain/scheduling/grid';
import { isLongTask } from '@/domain/tasks/taskLength';

import { createRule, type Clarity, type PhraseValue, type Rule } from './rule';
import { DAY_PART, NUMBER_WORD, parseCount, toDayPart, TOMORROW, WEEKDAY } from './vocabulary';

export const HALF_DAY_MINUTES = MINUTES_PER_DAY / 2;
/** A longer range is more likely a misread one. */
const MAX_RANGE_MINUTES = 16 * 60;

const MERIDIEM = '(?: ?[ap]\\.m\\.?| ?[ap] ?m)';
const OCLOCK = " ?o['’ ]?clock";
const MINUTE_WORDS: Record<string, number> = { fifteen: 15, thirty: 30, 'forty five': 45 };
const MINUTE_OFFSETS: Record<string, number> = { 'half past': 30, 'quarter past': 15, 'quarter to': -15 };
/** "3:30p". Other minutes are more likely a verse, as in "John 3:16a". */
const SHORT_MERIDIEM_CLOCK = '\\d\\d?:[0-5][05][ap]\\b';
const CLOCK = `(?:${SHORT_MERIDIEM_CLOCK}|(?:12 ?)?(?:noon|midday|midnight)|(?:(?:half past|(?:a )?quarter (?:past|to)) )?(?:\\d\\d?(?:[:.h][0-5]\\d| ?[0-5]\\d(?=${MERIDIEM}))?|${NUMBER_WORD}(?: (?:fifteen|thirty|forty[ -]five))?)(?:${OCLOCK})?${MERIDIEM}?)`;
const CLOCK_START = `\\d|noon|midday|midnight|half|a|quarter|${NUMBER_WORD}`;
const CLOCK_FIELDS = new RegExp(
  `^(?:a )?(?:(half past|quarter past|quarter to) )?(\\d\\d?|${NUMBER_WORD})([:.h ])?(\\d\\d|fifteen|thirty|forty five)?(${OCLOCK})? ?(?:([ap])(?:[. ]?m\\.?)?)?$`,
);
const DAY_PART_SUFFIX = `(?: (?:in the|at) (${DAY_PART}))?`;

interface ClockTime {
  /** As typed, without the 12 hours of "pm". */
  minuteOfDay: number;
  /** Undefined when the time has two readings. */
  exactMinuteOfDay: number | undefined;
  notation: 'words' | 'colon' | 'dot' | 'letter' | 'bare';
}

const NOTATIONS: Record<string, ClockTime['notation']> = { ':': 'colon', '.': 'dot', h: 'letter' };

/** `text` matches `CLOCK`. Null for "25:00" and "13am". */
function parseClockTime(text: string): ClockTime | null {
  const clockText = text.endsWith('midnight')
    ? '12am'
    : /noon|midday/.test(text)
      ? '12pm'
      : text.replace('-', ' ');
  const [, offset, hourText, separator = '', minuteText = '0', oclock, meridiem] =
    CLOCK_FIELDS.exec(clockText) ?? [];
  if (!hourText) return null;
  const hour = parseCount(hourText);
  if (hour > 23 || (meridiem === 'a' && hour > 12)) return null;
  const minute = (MINUTE_WORDS[minuteText] ?? Number(minuteText)) + (MINUTE_OFFSETS[offset ?? ''] ?? 0);
  const minuteOfDay = hour * 60 + minute;
  if (meridiem) {
    const exactMinute = (hour % 12) * 60 + minute + (meridiem === 'p' ? HALF_DAY_MINUTES : 0);
    return {
      minuteOfDay,
      exactMinuteOfDay: (exactMinute + MINUTES_PER_DAY) % MINUTES_PER_DAY,
      notation: 'words',
    };
  }
  const is24Hour = hour > 12 || hourText.startsWith('0') || separator === 'h';
  const notation = oclock || offset ? 'words' : (NOTATIONS[separator] ?? 'bare');
  return { minuteOfDay, exactMinuteOfDay: is24Hour ? minuteOfDay : undefined, notation };
}

/** An hour before `firstMorningHour` is in the afternoon. */
function getDefaultMinute({ minuteOfDay, exactMinuteOfDay }: ClockTime, firstMorningHour: number): number {
  return exactMinuteOfDay ?? minuteOfDay + (minuteOfDay < firstMorningHour * 60 ? HALF_DAY_MINUTES : 0);
}

function getClarity({ minuteOfDay, exactMinuteOfDay, notation }: ClockTime, hasAt: boolean): Clarity | null {
  const isOnGrid = minuteOfDay % GRID_MINUTES === 0;
  if (notation === 'words' || (hasAt && (notation === 'colon' || notation === 'letter'))) return 'explicit';
  if (notation === 'colon') return isOnGrid ? 'contextual' : 'ambiguous';
  // "1h30" is a length, and "10h30" can be one.
  if (notation === 'letter')
    return minuteOfDay < 7 * 60 ? null : minuteOfDay < 13 * 60 ? 'ambiguous' : 'contextual';
  // "at 15.30" and "at 20" can be prices.
  if (hasAt) return isOnGrid && exactMinuteOfDay === undefined ? 'contextual' : 'ambiguous';
  return notation === 'dot' && isOnGrid ? 'ambiguous' : null;
}

function parseTime([, at, clockText = '', dayPart]: (string | undefined)[]): PhraseValue | null {
  const time = parseClockTime(clockText);
  if (!time) return null;
  const isBareNoun = !at && /^(?:noon|mid)/.test(clockText);
  const clarity = isBareNoun ? 'ambiguous' : dayPart ? 'explicit' : getClarity(time, at !== undefined);
  if (!clarity) return null;
  return {
    kind: 'time',
    fields: { startTime: toLocalTime(getDefaultMinute(time, at ? 7 : 6)) },
    clarity,
    dayPart: clockText.endsWith('midnight') ? 'night' : toDayPart(dayPart),
    isMeridiemOpen: time.exactMinuteOfDay === undefined,
  };
}

function getElapsedMinutes(fromMinute: number, toMinute: number, periodMinutes: number): number {
  return (toMinute - fromMinute + MINUTES_PER_DAY) % periodMinutes;
}

/** A side with two readings takes the one closest to the other side, as in "11-1pm" or "12:30-1:30". */
function parseRange([, prefix, startText = '', separator, endText = '', dayPart]: (
  string | undefined
)[]): PhraseValue | null {
  const start = parseClockTime(startText);
  const end = parseClockTime(endText);
  if (!start || !end || (separator === ' and ') !== (prefix === 'between')) return null;
  // In "9:00 - 2 eggs" the number belongs to the title.
  if (end.notation === 'bare' && start.notation !== 'bare' && separator?.includes(' ') && !prefix)
    return null;
  const isExact = start.exactMinuteOfDay !== undefined && end.exactMinuteOfDay !== undefined;
  const estimateMin = getElapsedMinutes(
    start.exactMinuteOfDay ?? start.minuteOfDay,
    end.exactMinuteOfDay ?? end.minuteOfDay,
    isExact ? MINUTES_PER_DAY : HALF_DAY_MINUTES,
  );
  const startMinute =
    end.exactMinuteOfDay === undefined
      ? getDefaultMinute(start, 6)
      : getElapsedMinutes(estimateMin, end.exactMinuteOfDay, MINUTES_PER_DAY);
  const isMarked =
    dayPart !== undefined || [start, end].some(({ notation }) => notation !== 'bare' && notation !== 'dot');
  if (estimateMin < MIN_ESTIMATE_MINUTES || estimateMin > MAX_RANGE_MINUTES) {
    return { kind: 'time', fields: null, clarity: 'suggested' };
  }
  // The timebox of an estimate is rounded up to the grid, and is one sitting of a long task.
  const needsOwnLength = estimateMin % GRID_MINUTES !== 0 || isLongTask({ estimateMin });
  return {
    kind: 'time',
    fields: {
      startTime: toLocalTime(startMinute),
      estimateMin,
      ...(needsOwnLength && { timeboxMinutes: estimateMin }),
    },
    clarity: isMarked ? 'explicit' : prefix ? 'ambiguous' : 'suggested',
    dayPart: toDayPart(dayPart),
    isMeridiemOpen: start.exactMinuteOfDay === undefined && end.exactMinuteOfDay === undefined,
  };
}

export const RANGE_RULE: Rule = createRule(
  `from|between|at|${CLOCK_START}`,
  `(?:(from|between|at) )?(${CLOCK})( ?[-–—~] ?| (?:to|until|till?|and) )(${CLOCK})${DAY_PART_SUFFIX}(?! (?:min(?:ute)?s?|hours?|hrs?)\\b)`,
  parseRange,
);

export const TIME_RULES: Rule[] = [
  createRule('at', 'at ([01]\\d|2[0-3])([0-5]\\d) ?(?:hrs|hours)', ([, hour, minute]) =>
    parseTime(['', 'at', `${hour}h${minute}`]),
  ),
  createRule('at', 'at ([01]?\\d|2[0-3])h', ([, hour]) => parseTime(['', 'at', `${hour}h00`])),
  createRule(
    `at|around|@|${CLOCK_START}`,
    `((?:at (?:about |around )?|around |@ ?))?(${CLOCK})${DAY_PART_SUFFIX}(?: sharp|-?ish)?`,
    parseTime,
  ),
  // The number of "for 7 tomorrow morning" can also be a count of people.
  createRule(
    `\\d|${NUMBER_WORD}`,
    `(?:[1-9]|1[0-2]|${NUMBER_WORD})(?= (?:on )?(?:this|${TOMORROW}|${WEEKDAY}) ${DAY_PART})`,
    ([hour]) => ({ ...parseTime(['', 'at', hour])!, clarity: 'suggested' }),
  ),
];
