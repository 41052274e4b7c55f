import { MIN_TIMEBOX_MIN } from '@/contracts/limits';
import type { Instant } from '@/contracts/records';
import { MINUTE_MS } from '@/domain/dates/wallClock';

export const GRID_MIN = 15;

// Every UTC offset is a multiple of 15 minutes, so the epoch's grid is also the wall clock's.
const GRID_MS = GRID_MIN * MINUTE_MS;

export function ceilToGrid(instant: Instant): Instant {
  return Math.ceil(instant / GRID_MS) * GRID_MS;
}

export function floorToGrid(instant: Instant): Instant {
  return Math.floor(instant / GRID_MS) * GRID_MS;
}

/** The length of the timebox that holds `durationMin` of work. */
export function roundUpDuration(durationMin: number): number {
  return Math.max(MIN_TIMEBOX_MIN, Math.ceil(durationMin / GRID_MIN) * GRID_MIN);
}
