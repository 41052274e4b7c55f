import { format } from 'date-fns/format';
import { getTimezoneOffset } from 'date-fns-tz/getTimezoneOffset';
import { getCalendars, getLocales } from 'expo-localization';

import type { Clock } from './Clock';

/** These write the month before the day, with the year first or last. */
const MONTH_FIRST_REGIONS = new Set(['US', 'CA', 'PH', 'PR', 'CN', 'TW', 'JP', 'KR', 'HU', 'LT']);

export const deviceClock: Clock = {
  getNow: () => Date.now(),
  getTimeZone: () => {
    // Hermes caches the zone of Date, so the system's zone is read each time.
    const { timeZone } = getCalendars()[0];
    // Intl on iOS rejects some valid names, such as Asia/Kolkata.
    const isSupported = timeZone !== null && !Number.isNaN(getTimezoneOffset(timeZone));
    return isSupported ? timeZone : format(new Date(), 'xxx');
  },
  is24HourClock: () => getCalendars()[0].uses24hourClock ?? true,
  getDateOrder: () => (MONTH_FIRST_REGIONS.has(getLocales()[0].regionCode ?? '') ? 'monthFirst' : 'dayFirst'),
};
