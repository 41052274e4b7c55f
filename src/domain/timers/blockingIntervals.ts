import type { Interval } from '@/domain/dates/intervals';

import { getOpenInterval } from './countdown';
import type { Timer } from './timer';

/** Blocking covers the breaks and lasts to the end of the session, but not through a pause. */
export function getBlockingIntervals(timer: Timer | null): Interval[] {
  const interval = timer?.kind === 'focus' && timer.blockEnabled ? getOpenInterval(timer) : null;
  return interval ? [interval] : [];
}
