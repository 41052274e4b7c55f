import { isOverlapping, type Interval } from '@/domain/dates/intervals';

/** A calendar event, a routine or a timebox that takes up time. */
export interface BusyInterval extends Interval {
  kind: 'event' | 'routine' | 'timebox';
  id: string;
  title: string;
}

/** `ignoredId` is the timebox that is being moved. */
export function listOverlaps(
  interval: Interval,
  busyIntervals: readonly BusyInterval[],
  ignoredId?: string,
): BusyInterval[] {
  return busyIntervals.filter((busy) => busy.id !== ignoredId && isOverlapping(busy, interval));
}
