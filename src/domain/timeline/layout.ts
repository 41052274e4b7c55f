import { isOverlapping, type Interval } from '@/domain/dates/intervals';
import { GRID_MINUTES } from '@/domain/scheduling/grid';
import type { ScheduleEntry } from '@/domain/scheduling/scheduleEntries';

import { containsMinute, getMinuteRange, type MinuteRange, type TimeAxis } from './timeAxis';

/** Where an item is drawn: clipped to the axis, and at least one grid step tall. */
export interface Slot extends MinuteRange {
  columnIndex: number;
  columnCount: number;
}

export interface PlacedItem<Item> {
  item: Item;
  slot: Slot;
}

function getDrawnRange(axis: TimeAxis, interval: Interval): MinuteRange {
  const range = getMinuteRange(axis, interval);
  const startMinute = Math.max(range.startMinute, 0);
  return {
    startMinute,
    endMinute: Math.max(Math.min(range.endMinute, axis.endMinute), startMinute + GRID_MINUTES),
  };
}

/** Items that overlap, directly or through others, share the width in equal columns. */
export function layOutItems<Item extends Interval>(
  axis: TimeAxis,
  items: readonly Item[],
): PlacedItem<Item>[] {
  const placedItems = items
    .map((item) => ({ item, slot: { ...getDrawnRange(axis, item), columnIndex: 0, columnCount: 1 } }))
    .sort((first, second) => first.slot.startMinute - second.slot.startMinute);
  const clusters: { slots: Slot[]; columnEndMinutes: number[] }[] = [];
  for (const { slot } of placedItems) {
    let cluster = clusters.at(-1);
    if (!cluster?.columnEndMinutes.some((endMinute) => endMinute > slot.startMinute)) {
      cluster = { slots: [], columnEndMinutes: [] };
      clusters.push(cluster);
    }
    const { slots, columnEndMinutes } = cluster;
    const freeIndex = columnEndMinutes.findIndex((endMinute) => endMinute <= slot.startMinute);
    slot.columnIndex = freeIndex === -1 ? columnEndMinutes.length : freeIndex;
    columnEndMinutes[slot.columnIndex] = slot.endMinute;
    slots.push(slot);
  }
  for (const { slots, columnEndMinutes } of clusters) {
    for (const slot of slots) slot.columnCount = columnEndMinutes.length;
  }
  return placedItems;
}

/**
 * The latest start or end of a slot up to `nowMinute`, which lies in the same slots as `nowMinute` but changes less
 * often. Null when `nowMinute` is in no slot.
 */
export function getCurrentEdgeMinute(slots: readonly MinuteRange[], nowMinute: number | null): number | null {
  if (nowMinute === null || !slots.some((slot) => containsMinute(slot, nowMinute))) return null;
  const edgeMinutes = slots.flatMap(({ startMinute, endMinute }) => [startMinute, endMinute]);
  return Math.max(...edgeMinutes.filter((minute) => minute <= nowMinute));
}

/** The parts of `entry` that are striped, merged and in order. Only an overlap with a timebox counts. */
export function listStripedIntervals(entry: ScheduleEntry, entries: readonly ScheduleEntry[]): Interval[] {
  const stripedIntervals: Interval[] = [];
  const otherEntries = entries
    .filter((other) => other !== entry && entry.isBusy && other.isBusy && isOverlapping(entry, other))
    .filter((other) => entry.kind === 'timebox' || other.kind === 'timebox')
    .sort((first, second) => first.start - second.start);
  for (const other of otherEntries) {
    const start = Math.max(entry.start, other.start);
    const end = Math.min(entry.end, other.end);
    const lastInterval = stripedIntervals.at(-1);
    if (lastInterval && lastInterval.end >= start) lastInterval.end = Math.max(lastInterval.end, end);
    else stripedIntervals.push({ start, end });
  }
  return stripedIntervals;
}
