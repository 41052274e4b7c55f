import type { Instant, Timebox } from '@/contracts/records';

import { isTimeboxPending } from './timeboxStatus';

/** The timebox that contains `now`, else the next one. Done timeboxes are skipped. */
export function getCurrentOrNextTimebox<Item extends Timebox>(
  timeboxes: readonly Item[],
  now: Instant,
): Item | undefined {
  return timeboxes.filter((timebox) => isTimeboxPending(timebox, now)).sort(compareTimeboxes)[0];
}

/** The id breaks ties, so that every device has the same order. */
export function compareTimeboxes(first: Timebox, second: Timebox): number {
  return first.start - second.start || first.end - second.end || (first.id < second.id ? -1 : 1);
}
