import type { FocusSession } from '@/contracts/records';
import { formatDuration } from '@/domain/dates/formatting';
import { MINUTE_MS } from '@/domain/dates/wallClock';
import { formatCount } from '@/domain/text/formatCount';

import { SECOND_MS } from './countdown';
import type { Timer } from './timer';

/** "04:09" or "1:04:09". */
export function formatCountdown(totalSeconds: number): string {
  const hours = Math.floor(totalSeconds / 3600);
  const minutesAndSeconds = [Math.floor(totalSeconds / 60) % 60, totalSeconds % 60]
    .map((value) => String(value).padStart(2, '0'))
    .join(':');
  return hours > 0 ? `${hours}:${minutesAndSeconds}` : minutesAndSeconds;
}

/** "4 minutes 9 seconds left": screen readers would announce "04:09" as a time of day. */
export function formatSpokenCountdown(totalSeconds: number): string {
  return `${formatCount(Math.floor(totalSeconds / 60), 'minute')} ${formatCount(totalSeconds % 60, 'second')} left`;
}

/** Rounded to minutes; "40 sec" below one minute. */
export function formatDurationMs(durationMs: number): string {
  if (durationMs < MINUTE_MS) return `${Math.floor(durationMs / SECOND_MS)} sec`;
  return formatDuration(Math.round(durationMs / MINUTE_MS));
}

export function getSessionTitle({ title, mode }: Pick<FocusSession, 'title' | 'mode'>): string {
  return title ?? (mode === 'sleep' ? 'Sleep' : 'Focus time');
}

export function getTimerTitle(timer: Timer): string {
  return timer.kind === 'routine' ? timer.title : getSessionTitle(timer);
}
