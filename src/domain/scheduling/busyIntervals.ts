import type { LocalDate, Routine, Task } from '@/contracts/records';
import { isOverlapping, type Interval } from '@/domain/dates/intervals';

/** A calendar event, a routine or a timebox that takes up time. */
export interface BusyInterval extends Interval {
  kind: 'event' | 'routine' | 'timebox';
  id: string;
  title: string;
  task?: Task;
  routine?: Routine;
}

export interface Overlap extends BusyInterval {
  /** Set if what is being placed repeats, so that the time alone does not tell the day. */
  shownDate?: LocalDate;
}

/**
 * The overlaps that the user has to confirm. `movedTimebox` is the timebox at its current time: it does not
 * overlap itself, and the overlaps that it already has are not confirmed again.
 */
export function listOverlaps(
  interval: Interval,
  busyIntervals: readonly BusyInterval[],
  movedTimebox?: Interval,
): BusyInterval[] {
  return busyIntervals.filter(
    (busy) => isOverlapping(busy, interval) && !(movedTimebox && isOverlapping(busy, movedTimebox)),
  );
}
