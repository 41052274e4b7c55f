import { MIN_TIMEBOX_MINUTES } from '@/contracts/limits';
import type { Instant } from '@/contracts/records';
import { MINUTE_MS } from '@/domain/dates/wallClock';

export const GRID_MINUTES = 15;

// Every UTC offset is a multiple of 15 minutes, so the epoch's grid is also the wall clock's.
const GRID_MS = GRID_MINUTES * MINUTE_MS;

export function ceilToGrid(instant: Instant): Instant {
  return Math.ceil(instant / GRID_MS) * GRID_MS;
}

export function floorToGrid(instant: Instant): Instant {
  return Math.floor(instant / GRID_MS) * GRID_MS;
}

/** The length of the timebox that holds `durationMinutes` of work. */
export function roundUpDuration(durationMinutes: number): number {
  return Math.max(MIN_TIMEBOX_MINUTES, Math.ceil(durationMinutes / GRID_MINUTES) * GRID_MINUTES);
}
