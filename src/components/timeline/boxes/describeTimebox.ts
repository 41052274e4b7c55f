import { formatDuration } from '@/domain/dates/formatting';
import { getDurationMinutes } from '@/domain/dates/intervals';
import type { TimeboxEntry } from '@/domain/scheduling/scheduleEntries';
import { getFocusedMinutes } from '@/domain/timeboxes/timeboxSessions';
import { isTimeboxChecked } from '@/domain/timeboxes/timeboxStatus';
import { formatLengthOrEnd, formatMinute, formatMinuteRange } from '@/domain/timeline/formatting';
import type { MinuteRange } from '@/domain/timeline/timeAxis';

interface TimeboxDescription {
  /** The line under the title. */
  detail: string;
  accessibilityLabel: string;
}

function isLatestSessionPaused({ sessions }: TimeboxEntry): boolean {
  const latestStart = Math.max(...sessions.map(({ startedAt }) => startedAt));
  return sessions.some(({ startedAt, state }) => startedAt === latestStart && state === 'paused');
}

function getProgressNote(entry: TimeboxEntry): string | undefined {
  if (entry.status === 'active') return isLatestSessionPaused(entry) ? 'Paused' : 'In focus';
  if (entry.status === 'missed') return 'Missed';
  const focusedMinutes = getFocusedMinutes(entry.sessions);
  if (focusedMinutes > 0) return `${formatDuration(focusedMinutes)} focused`;
  return entry.status === 'done' && !isTimeboxChecked(entry) ? 'Session done' : undefined;
}

interface DescriptionOptions {
  is24HourClock: boolean;
  isOverlapping: boolean;
  isFolded: boolean;
}

function getDetail(
  entry: TimeboxEntry,
  range: MinuteRange,
  { is24HourClock, isFolded }: DescriptionOptions,
): string {
  const note = getProgressNote(entry);
  const durationMinutes = getDurationMinutes(entry);
  if (isFolded && entry.status === 'done') return note ?? formatDuration(durationMinutes);
  if (isFolded) return note ?? formatLengthOrEnd(range, is24HourClock);
  const startTime = formatMinute(range.startMinute, is24HourClock);
  // A one-line box leaves most of its width to the title.
  if (durationMinutes < 30) return note ?? startTime;
  if (note !== undefined) return `${startTime} · ${note}`;
  return durationMinutes < 60
    ? `${startTime} · ${formatDuration(durationMinutes)}`
    : formatMinuteRange(range, is24HourClock);
}

export function describeTimebox(
  entry: TimeboxEntry,
  range: MinuteRange,
  options: DescriptionOptions,
): TimeboxDescription {
  const labelParts = [
    entry.title,
    formatMinuteRange(range, options.is24HourClock),
    entry.status,
    entry.isPriority && 'priority',
    entry.timebox.isFixed && 'fixed time',
    options.isOverlapping && 'overlapping',
  ];
  return {
    detail: getDetail(entry, range, options),
    accessibilityLabel: labelParts.filter(Boolean).join(', '),
  };
}
