import { MIN_ESTIMATE_MINUTES } from '@/contracts/limits';
import { MINUTES_PER_DAY, toLocalTime } from '@/domain/dates/wallClock';
import { isLongTask } from '@/domain/tasks/taskLength';

import type { ShorthandMatch } from './shorthand';

/** A longer range is more likely a misread one. */
const MAX_RANGE_MINUTES = 480;

const HALF_DAY_MINUTES = MINUTES_PER_DAY / 2;
/** "3:30" usually means the afternoon but may not, so a shorter hour needs "am", "pm" or a leading zero. */
const MIN_UNAMBIGUOUS_HOUR = 6;

const CLOCK_TIME = /^(\d\d?)(?:([:.])([0-5]\d))?(?: ?([ap])\.?m\.?)?$/i;
const AT_PREFIX = /^(?:at |@ ?)/i;
/** A side has at most 10 characters, as in "12:30 p.m."; the bound rejects other text early. */
const RANGE = /^(?:from )?(.{1,10}?)(?: ?[-–—~] ?| to | until )(.{1,10})$/i;

interface ClockTime {
  hourText: string;
  minute: number;
  hasColon: boolean;
  meridiem: string | undefined;
}

function parseClockTime(text: string): ClockTime | null {
  const clockText = text.toLowerCase() === 'noon' ? '12pm' : text;
  const match = CLOCK_TIME.exec(clockText);
  if (!match) return null;
  const [, hourText = '', separator, minute = '0', meridiem] = match;
  return { hourText, minute: Number(minute), hasColon: separator === ':', meridiem: meridiem?.toLowerCase() };
}

/** Null when the hour is out of range or ambiguous. */
function resolveMinuteOfDay({ hourText, minute, meridiem }: ClockTime): number | null {
  const hour = Number(hourText);
  if (meridiem) {
    if (hour < 1 || hour > 12) return null;
    return (hour % 12) * 60 + minute + (meridiem === 'p' ? HALF_DAY_MINUTES : 0);
  }
  const isAmbiguous = hourText.length === 1 && hour < MIN_UNAMBIGUOUS_HOUR;
  return hour > 23 || isAmbiguous ? null : hour * 60 + minute;
}

function getMinuteIgnoringMeridiem({ hourText, minute }: ClockTime): number {
  return Number(hourText) * 60 + minute;
}

function getElapsedMinutes(fromMinute: number, toMinute: number, periodMinutes: number): number {
  return (toMinute - fromMinute + MINUTES_PER_DAY) % periodMinutes;
}

function toTimeMatch(time: ClockTime): ShorthandMatch {
  const minuteOfDay = resolveMinuteOfDay(time);
  return { kind: 'time', fields: minuteOfDay === null ? null : { startTime: toLocalTime(minuteOfDay) } };
}

/** A side without "am" or "pm" takes the reading closest to the other side, as in "11-1pm" or "12:30-1:30". */
function resolveRange(
  start: ClockTime,
  end: ClockTime,
): { startMinute: number; durationMinutes: number } | null {
  const startMinute = resolveMinuteOfDay(start);
  const endMinute = resolveMinuteOfDay(end);
  if (end.meridiem && !start.meridiem && Number(start.hourText) <= 12) {
    if (endMinute === null) return null;
    const durationMinutes = getElapsedMinutes(getMinuteIgnoringMeridiem(start), endMinute, HALF_DAY_MINUTES);
    return { startMinute: getElapsedMinutes(durationMinutes, endMinute, MINUTES_PER_DAY), durationMinutes };
  }
  if (startMinute === null) return null;
  if (!end.meridiem && (end.hourText.length === 1 || (start.meridiem && Number(end.hourText) <= 12))) {
    return {
      startMinute,
      durationMinutes: getElapsedMinutes(startMinute, getMinuteIgnoringMeridiem(end), HALF_DAY_MINUTES),
    };
  }
  if (endMinute === null) return null;
  return { startMinute, durationMinutes: getElapsedMinutes(startMinute, endMinute, MINUTES_PER_DAY) };
}

function isExplicitTime(time: ClockTime): boolean {
  return time.hasColon || time.meridiem !== undefined;
}

function matchRange(phrase: string): ShorthandMatch | null {
  const match = RANGE.exec(phrase);
  if (!match) return null;
  const [, startText = '', endText = ''] = match;
  const start = parseClockTime(startText);
  const end = parseClockTime(endText);
  // In "9:00 - 2 eggs" the number belongs to the title.
  if (!start || !end || !isExplicitTime(end)) return null;
  const range = resolveRange(start, end);
  if (!range || range.durationMinutes < MIN_ESTIMATE_MINUTES || range.durationMinutes > MAX_RANGE_MINUTES)
    return { kind: 'time', fields: null };
  return {
    kind: 'time',
    fields: {
      startTime: toLocalTime(range.startMinute),
      estimateMin: range.durationMinutes,
      ...(isLongTask({ estimateMin: range.durationMinutes }) && { timeboxMinutes: range.durationMinutes }),
    },
  };
}

/** At the end of a line a time needs "at" and a colon, or "am" or "pm": "John 3:16" and "at 5" are text. */
export function matchTrailingTime(phrase: string): ShorthandMatch | null {
  const timeText = phrase.replace(AT_PREFIX, '');
  const time = parseClockTime(timeText);
  if (!time) return null;
  const isMarked =
    timeText === phrase ? time.meridiem !== undefined && /^\d/.test(phrase) : isExplicitTime(time);
  return isMarked ? toTimeMatch(time) : null;
}

export function matchLeadingTime(phrase: string): ShorthandMatch | null {
  if (!/\d/.test(phrase)) return null;
  const time = parseClockTime(phrase.replace(AT_PREFIX, ''));
  return time && isExplicitTime(time) ? toTimeMatch(time) : matchRange(phrase);
}
