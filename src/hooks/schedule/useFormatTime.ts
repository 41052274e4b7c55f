import { useCallback } from 'react';

import { useIs24HourClock, useTimeZone } from '@/context/TimeContext';
import type { Instant, LocalTime } from '@/contracts/records';
import { formatInterval, formatLocalTime } from '@/domain/dates/formatting';
import type { Interval } from '@/domain/dates/intervals';
import { getLocalTime } from '@/domain/dates/wallClock';

/** Returns a formatter that follows the phone's time zone and its 12 or 24-hour setting. */
export function useFormatTime(): (time: Instant | LocalTime) => string {
  const timeZone = useTimeZone();
  const is24HourClock = useIs24HourClock();
  return useCallback(
    (time) => formatLocalTime(typeof time === 'number' ? getLocalTime(time, timeZone) : time, is24HourClock),
    [timeZone, is24HourClock],
  );
}

/** Like `useFormatTime`, for a start and an end. */
export function useFormatInterval(): (interval: Interval) => string {
  const timeZone = useTimeZone();
  const is24HourClock = useIs24HourClock();
  return (interval) => formatInterval(interval, timeZone, is24HourClock);
}
