import { getDurationMinutes, type Interval } from '@/domain/dates/intervals';

import {
  getAxisInstant,
  getMinuteRange,
  getTimeboxInterval,
  type MinuteRange,
  type TimeAxis,
} from './timeAxis';

/**
 * The interval of a timebox that was dragged to `range`. A move keeps its elapsed length, and a resize keeps
 * its start, also where a clock change makes a wall-clock time ambiguous.
 */
export function getDropInterval(axis: TimeAxis, range: MinuteRange, timebox: Interval): Interval {
  const { startMinute, endMinute } = getMinuteRange(axis, timebox);
  if (range.startMinute !== startMinute) {
    return getTimeboxInterval(getAxisInstant(axis, range.startMinute), getDurationMinutes(timebox));
  }
  const end = range.endMinute === endMinute ? timebox.end : getAxisInstant(axis, range.endMinute);
  return getTimeboxInterval(timebox.start, getDurationMinutes({ start: timebox.start, end }));
}
