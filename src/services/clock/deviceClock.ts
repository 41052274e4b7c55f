import { format } from 'date-fns/format';
import { getTimezoneOffset } from 'date-fns-tz/getTimezoneOffset';
import { getCalendars, getLocales, type Calendar } from 'expo-localization';
import { AppState, type NativeEventSubscription } from 'react-native';

import { MINUTE_MS } from '@/domain/dates/wallClock';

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

let cache: { minute: number; calendar: Calendar } | null = null;
let appStateSubscription: NativeEventSubscription | undefined;

/** Every write asks for the zone, so the native call is repeated only in a new minute or a new app state. */
function getSystemCalendar(): Calendar {
  appStateSubscription ??= AppState.addEventListener('change', () => (cache = null));
  const minute = Math.floor(Date.now() / MINUTE_MS);
  if (cache?.minute !== minute) cache = { minute, calendar: getCalendars()[0] };
  return cache.calendar;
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
