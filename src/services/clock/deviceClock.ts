import { format } from 'date-fns/format';
import { getTimezoneOffset } from 'date-fns-tz/getTimezoneOffset';
import { getCalendars, getLocales, type Calendar } from 'expo-localization';

import type { Clock } from './Clock';

/** These write the month before the day, with the year first or last. */
const MONTH_FIRST_REGIONS = new Set(['US', 'CA', 'PH', 'PR', 'CN', 'TW', 'JP', 'KR', 'HU', 'LT']);

/** Each miss is an Intl call, which crosses into Java on Android. */
const supportByTimeZone = new Map<string, boolean>();

/** Intl on iOS rejects some valid names, such as Asia/Kolkata. */
function isSupportedTimeZone(timeZone: string): boolean {
  const isSupported = supportByTimeZone.get(timeZone) ?? !Number.isNaN(getTimezoneOffset(timeZone));
  supportByTimeZone.set(timeZone, isSupported);
  return isSupported;
}

let cachedCalendar: Calendar | null = null;

/** One native call serves a whole synchronous run, such as a write that asks for the zone of each of its tasks. */
function getSystemCalendar(): Calendar {
  if (cachedCalendar === null) {
    cachedCalendar = getCalendars()[0];
    void Promise.resolve().then(() => (cachedCalendar = null));
  }
  return cachedCalendar;
}

export const deviceClock: Clock = {
  getNow: () => Date.now(),
  getTimeZone: () => {
    // Hermes caches the zone of Date, so the system's zone is read instead.
    const { timeZone } = getSystemCalendar();
    return timeZone !== null && isSupportedTimeZone(timeZone) ? timeZone : format(new Date(), 'xxx');
  },
  is24HourClock: () => getSystemCalendar().uses24hourClock ?? true,
  getDateOrder: () => (MONTH_FIRST_REGIONS.has(getLocales()[0].regionCode ?? '') ? 'monthFirst' : 'dayFirst'),
};
