import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';

import type { Instant } from '@/contracts/records';

import { DAY_MS } from './calendarDates';

const WEEK_MS = 7 * DAY_MS;
const QUARTER_HOUR_MS = 900_000;

/** Each miss is an Intl call, which crosses into Java on Android. */
const offsetsByKey = new Map<string, number>();

function readOffsetMs(instant: Instant, timeZone: string): number {
  const key = `${timeZone} ${instant}`;
  let offsetMs = offsetsByKey.get(key);
  if (offsetMs === undefined) {
    offsetMs = Date.parse(formatInTimeZone(instant, timeZone, "yyyy-MM-dd'T'HH:mm:ss'Z'")) - instant;
    offsetsByKey.set(key, offsetMs);
  }
  return offsetMs;
}

/** How far the clocks of `timeZone` are ahead of UTC. No zone changes twice in a week, or off a quarter hour. */
export function getUtcOffsetMs(instant: Instant, timeZone: string): number {
  const weekStart = Math.floor(instant / WEEK_MS) * WEEK_MS;
  const offsetMs = readOffsetMs(weekStart, timeZone);
  return offsetMs === readOffsetMs(weekStart + WEEK_MS, timeZone)
    ? offsetMs
    : readOffsetMs(Math.floor(instant / QUARTER_HOUR_MS) * QUARTER_HOUR_MS, timeZone);
}
