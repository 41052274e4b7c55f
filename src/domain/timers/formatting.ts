import { formatDuration } from '@/domain/dates/formatting';

import type { Timer } from './timer';

/** "04:09" or "1:04:09". */
export function formatCountdown(totalSeconds: number): string {
  const hours = Math.floor(totalSeconds / 3600);
  const minutesAndSeconds = [Math.floor(totalSeconds / 60) % 60, totalSeconds % 60]
    .map((value) => String(value).padStart(2, '0'))
    .join(':');
  return hours > 0 ? `${hours}:${minutesAndSeconds}` : minutesAndSeconds;
}

/** "45 min" or "1h 15m". */
export function formatMinutes(minutes: number): string {
  return minutes < 60 ? `${minutes} min` : formatDuration(minutes);
}

export function getSessionTitle({ title, mode }: { title?: string | null; mode: string }): string {
  return title ?? (mode === 'sleep' ? 'Sleep' : 'Focus time');
}

export function getTimerTitle(timer: Timer): string {
  return timer.kind === 'routine' ? timer.title : getSessionTitle(timer);
}
