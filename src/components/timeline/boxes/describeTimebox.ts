import { formatDuration } from '@/domain/dates/formatting';
import { getDurationMinutes } from '@/domain/dates/intervals';
import type { TimeboxEntry } from '@/domain/scheduling/scheduleEntries';
import { getFocusedMinutes } from '@/domain/timeboxes/timeboxSessions';
import { isTimeboxChecked } from '@/domain/timeboxes/timeboxStatus';
import { formatMinute, formatMinuteRange } from '@/domain/timeline/formatting';
import type { MinuteRange } from '@/domain/timeline/timeAxis';

interface TimeboxDescription {
  /** The line under the title. */
  detail: string;
  accessibilityLabel: string;
}

function getProgressNote(entry: TimeboxEntry): string | undefined {
  if (entry.status === 'active') return 'In focus';
  if (entry.status === 'missed') return 'Missed';
  const focusedMinutes = getFocusedMinutes(entry.sessions);
  if (focusedMinutes > 0) return `${formatDuration(focusedMinutes)} focused`;
  return entry.status === 'done' && !isTimeboxChecked(entry) ? 'Session done' : undefined;
}

export function describeTimebox(
  entry: TimeboxEntry,
  range: MinuteRange,
  { is24HourClock, isOverlapping }: { is24HourClock: boolean; isOverlapping: boolean },
): TimeboxDescription {
  const note = getProgressNote(entry);
  const durationMinutes = getDurationMinutes(entry);
  const times = formatMinuteRange(range, is24HourClock);
  const startTime = formatMinute(range.startMinute, is24HourClock);
  const plainDetail = durationMinutes < 60 ? `${startTime} · ${formatDuration(durationMinutes)}` : times;
  const labelParts = [
    entry.title,
    times,
    entry.status,
    entry.isPriority && 'priority',
    entry.timebox.isFixed && 'fixed time',
    isOverlapping && 'overlapping',
  ];
  const fullDetail = note === undefined ? plainDetail : `${startTime} · ${note}`;
  return {
    // A one-line box leaves most of its width to the title.
    detail: durationMinutes < 30 ? (note ?? startTime) : fullDetail,
    accessibilityLabel: labelParts.filter(Boolean).join(', '),
  };
}
