import { format } from 'date-fns/format';

import type { Instant, LocalDate, LocalTime } from '@/contracts/records';

import { countDaysBetween, parseLocalDate } from './calendarDates';
import { getDurationMinutes, type Interval } from './intervals';
import { getLocalDate, getLocalTime } from './wallClock';

const RELATIVE_DAY_NAMES: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** "15:30" or "3:30 PM". */
export function formatLocalTime(time: LocalTime, is24HourClock: boolean): string {
  if (is24HourClock) return time;
  const hours = Number(time.slice(0, 2));
  return `${hours % 12 || 12}${time.slice(2)} ${hours < 12 ? 'AM' : 'PM'}`;
}

/** "45 min", "2h" or "1h 15m". */
export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours}h` : `${hours}h ${minutes}m`;
}

/** "01:30 for 30 min", for an interval whose end reads no later than its start because the clocks go back. */
export function formatStartAndLength(startText: string, durationMinutes: number): string {
  return `${startText} for ${formatDuration(durationMinutes)}`;
}

/** "14:00 – 14:30" or "2:00 PM – 2:30 PM". */
export function formatInterval(interval: Interval, timeZone: string, is24HourClock: boolean): string {
  const startTime = getLocalTime(interval.start, timeZone);
  const endTime = getLocalTime(interval.end, timeZone);
  const startText = formatLocalTime(startTime, is24HourClock);
  const isSetBack =
    endTime <= startTime && getLocalDate(interval.start, timeZone) === getLocalDate(interval.end, timeZone);
  return isSetBack && interval.end > interval.start
    ? formatStartAndLength(startText, getDurationMinutes(interval))
    : `${startText} – ${formatLocalTime(endTime, is24HourClock)}`;
}

/** "Wed " if `instant` is not on all of `obviousDates`, else "". */
export function formatDayPrefix(
  instant: Instant,
  obviousDates: readonly LocalDate[],
  timeZone: string,
): string {
  const date = getLocalDate(instant, timeZone);
  return obviousDates.every((obviousDate) => obviousDate === date) ? '' : `${formatDate(date, 'EEE')} `;
}

/** `pattern` uses date-fns tokens. */
export function formatDate(date: LocalDate, pattern: string): string {
  return format(parseLocalDate(date), pattern);
}

/** "Tuesday, 12 January". */
export function formatLongDate(date: LocalDate): string {
  return formatDate(date, 'EEEE, d MMMM');
}

/** "Yesterday", "Today", "Tomorrow" or "Fri 15 Jan". */
export function formatRelativeDate(date: LocalDate, today: LocalDate): string {
  return RELATIVE_DAY_NAMES[countDaysBetween(today, date)] ?? formatDate(date, 'EEE d MMM');
}
