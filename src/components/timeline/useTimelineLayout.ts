import { useMemo } from 'react';

import type { ScheduleEntry } from '@/domain/scheduling/scheduleEntries';
import { foldAxis, getFoldedY, type GapRow } from '@/domain/timeline/foldedAxis';
import { getCurrentEdgeMinute, layOutItems, type PlacedItem } from '@/domain/timeline/layout';
import { groupOverflow, type OverflowGroup } from '@/domain/timeline/overflow';
import { getMinuteRange, type TimeAxis } from '@/domain/timeline/timeAxis';
import { spacing } from '@/theme';

import type { ProposedTimebox } from './boxes/ProposalBox';
import { getGridY } from './slotFrame';
import { useTimelineMetrics } from './useTimelineMetrics';

const FOLDED_PADDING = spacing.xs;

export type TimelineItem = ScheduleEntry | ProposedTimebox;
export type DrawnItem = TimelineItem | OverflowGroup<TimelineItem>;

export interface TimelineLayout {
  isFolded: boolean;
  placedItems: readonly PlacedItem<DrawnItem>[];
  /** A box that contains this minute is current. Null when none is. */
  currentMinute: number | null;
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
  const placedItems = useMemo(() => groupOverflow(layOutItems(axis, items)), [axis, items]);
  const slots = useMemo(() => placedItems.map(({ slot }) => slot), [placedItems]);
  const currentMinute = getCurrentEdgeMinute(slots, nowMinute);
  // Only a gap folds differently each minute.
  const foldMinute = isFolded ? (currentMinute ?? nowMinute) : null;
  return useMemo(() => {
    const boxes = { isFolded, placedItems, currentMinute };
    if (!isFolded) return { ...boxes, gapRows: [], getMinuteY: (minute) => getGridY(minute, minuteHeight) };
    const foldedAxis = foldAxis({
      boxes: slots,
      endMinute: axis.endMinute,
      workingRange: getMinuteRange(axis, axis.workingInterval),
      nowMinute: foldMinute,
      scale,
    });
    const toContentY = (foldedY: number): number => FOLDED_PADDING + foldedY;
    return {
      ...boxes,
      gapRows: foldedAxis.gapRows.map((row) => ({ ...row, top: toContentY(row.top) })),
      getMinuteY: (minute) => toContentY(getFoldedY(foldedAxis, minute)),
    };
  }, [axis, placedItems, slots, isFolded, currentMinute, foldMinute, scale, minuteHeight]);
}
