import { DEFAULT_ESTIMATE_MINUTES } from '@/contracts/limits';
import { formatDuration } from '@/domain/dates/formatting';
import { GRID_MINUTES } from '@/domain/scheduling/grid';

import { formatMinute } from './formatting';
import type { MinuteRange } from './timeAxis';

interface GapContext {
  /** The elapsed length, which differs from the wall-clock minutes when the clocks change. */
  durationMinutes: number;
  workingRange: MinuteRange;
  isFree: boolean;
  is24HourClock: boolean;
}

interface GapDescription {
  label: string;
  /** The start that a tap on the gap proposes. */
  addMinute: number;
  isOffHours: boolean;
}

export function describeGap(
  { startMinute, endMinute }: MinuteRange,
  { durationMinutes, workingRange, isFree, is24HourClock }: GapContext,
): GapDescription {
  const addMinute = Math.ceil(startMinute / GRID_MINUTES) * GRID_MINUTES;
  if (endMinute === workingRange.startMinute) {
    return {
      label: `Day starts at ${formatMinute(endMinute, is24HourClock)}`,
      addMinute: Math.max(addMinute, endMinute - DEFAULT_ESTIMATE_MINUTES),
      isOffHours: true,
    };
  }
  if (startMinute === workingRange.endMinute) return { label: 'Day ends', addMinute, isOffHours: true };
  const length = formatDuration(durationMinutes);
  const isOffHours = endMinute < workingRange.startMinute || startMinute > workingRange.endMinute;
  return { label: isFree && !isOffHours ? `${length} free` : length, addMinute, isOffHours };
}
