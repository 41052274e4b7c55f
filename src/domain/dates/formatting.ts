import { format } from 'date-fns';

import type { LocalDate, LocalTime } from '@/contracts/records';

import { countDaysBetween, parseLocalDate } from './calendarDates';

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
