import { formatDuration, formatLocalTime, formatStartAndLength } from '@/domain/dates/formatting';

import { getAxisTime, type MinuteRange } from './timeAxis';

const MERIDIEM_LENGTH = ' AM'.length;

export function formatMinute(minute: number, is24HourClock: boolean): string {
  return formatLocalTime(getAxisTime(minute), is24HourClock);
}

/** "15:30" or "3:30", for the gutter, where the hour labels give AM and PM. */
export function formatShortMinute(minute: number, is24HourClock: boolean): string {
  const time = formatMinute(minute, is24HourClock);
  return is24HourClock ? time : time.slice(0, -MERIDIEM_LENGTH);
}

/** "15:00" or "3 PM". */
export function formatHour(minute: number, is24HourClock: boolean): string {
  const time = formatMinute(minute, is24HourClock);
  return is24HourClock ? time : time.replace(':00', '');
}

/** "45 min" or "Until 10:45", for a box whose start is in the gutter. */
export function formatLengthOrEnd(range: MinuteRange, is24HourClock: boolean): string {
  const durationMinutes = range.setBackDurationMinutes ?? range.endMinute - range.startMinute;
  return durationMinutes < 60 || range.setBackDurationMinutes
    ? formatDuration(durationMinutes)
    : `Until ${formatMinute(range.endMinute, is24HourClock)}`;
}

/** "09:30 – 10:45", "9:30 – 10:45 AM" or "11:30 AM – 12:15 PM". */
export function formatMinuteRange(range: MinuteRange, is24HourClock: boolean): string {
  const { startMinute, endMinute, setBackDurationMinutes } = range;
  const start = formatMinute(startMinute, is24HourClock);
  if (setBackDurationMinutes) return formatStartAndLength(start, setBackDurationMinutes);
  const end = formatMinute(endMinute, is24HourClock);
  const sharesMeridiem = start.slice(-MERIDIEM_LENGTH) === end.slice(-MERIDIEM_LENGTH);
  return `${sharesMeridiem ? formatShortMinute(startMinute, is24HourClock) : start} – ${end}`;
}
