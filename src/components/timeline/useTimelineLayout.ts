import { useMemo } from 'react';

import type { ScheduleEntry } from '@/domain/scheduling/scheduleEntries';
import { foldAxis, getFoldedY, type GapRow } from '@/domain/timeline/foldedAxis';
import { layOutItems, type Slot } from '@/domain/timeline/layout';
import { getMinuteRange, type TimeAxis } from '@/domain/timeline/timeAxis';
import { spacing } from '@/theme';

import type { ProposedTimebox } from './boxes/ProposalBox';
import { getGridY } from './slotFrame';
import { useTimelineMetrics } from './useTimelineMetrics';

const FOLDED_PADDING = spacing.xs;

export type TimelineItem = ScheduleEntry | ProposedTimebox;

export interface TimelineLayout {
  isFolded: boolean;
  placedItems: readonly { item: TimelineItem; slot: Slot }[];
  /** Empty on the linear grid. */
  gapRows: readonly GapRow[];
  /** The y of `minute` in the scrolling content. */
  getMinuteY: (minute: number) => number;
}

export function useTimelineLayout(
  axis: TimeAxis,
  items: readonly TimelineItem[],
  { isFolded, nowMinute }: { isFolded: boolean; nowMinute: number | null },
): TimelineLayout {
  const { scale, minuteHeight } = useTimelineMetrics();
  return useMemo(() => {
    const placedItems = layOutItems(axis, items);
    if (!isFolded) {
      return { isFolded, placedItems, gapRows: [], getMinuteY: (minute) => getGridY(minute, minuteHeight) };
    }
    const foldedAxis = foldAxis({
      boxes: placedItems.map(({ slot }) => slot),
      endMinute: axis.endMinute,
      workingRange: getMinuteRange(axis, axis.workingInterval),
      nowMinute,
    });
    const toContentY = (foldedY: number): number => FOLDED_PADDING + foldedY * scale;
    return {
      isFolded,
      placedItems,
      gapRows: foldedAxis.gapRows.map((row) => ({ ...row, top: toContentY(row.top) })),
      getMinuteY: (minute) => toContentY(getFoldedY(foldedAxis, minute)),
    };
  }, [axis, items, isFolded, nowMinute, scale, minuteHeight]);
}
