import { useLayoutEffect, type ReactElement } from 'react';

import { listTimeboxEntries, type ScheduleEntry } from '@/domain/scheduling/scheduleEntries';
import { getDropInterval } from '@/domain/timeline/dropInterval';
import { listStripedIntervals, type PlacedItem, type Slot } from '@/domain/timeline/layout';
import { isInRange, listMountedFlags } from '@/domain/timeline/mountedRange';
import { containsMinute, getMinuteRange, type MinuteRange } from '@/domain/timeline/timeAxis';
import type { DaySchedule } from '@/hooks/schedule/useDaySchedule';
import { useStableCallback } from '@/hooks/useStableCallback';

import { EventBox } from './boxes/EventBox';
import { OverflowBox } from './boxes/OverflowBox';
import type { Stripe } from './boxes/OverlapStripes';
import { ProposalBox } from './boxes/ProposalBox';
import { RoutineBox } from './boxes/RoutineBox';
import { SkeletonBox } from './boxes/SkeletonBox';
import { BOX_GAP, getFlowFrame, getSlotFrame, type Frame, type FlowFrame } from './slotFrame';
import { TimeboxBox } from './boxes/TimeboxBox';
import { useOpenItem } from './sheets/useOpenItem';
import { useOverlapGuard } from './sheets/useOverlapGuard';
import { useDragController, useDraggedId } from './drag/DragContext';
import { isShortDay, useMountedRange } from './useMountedRange';
import type { DrawnItem, TimelineLayout } from './useTimelineLayout';
import { useTimeboxEdits } from './useTimeboxEdits';
import { useTimelineMetrics } from './useTimelineMetrics';

interface TimelineEntriesProps {
  schedule: DaySchedule;
  layout: TimelineLayout;
  onPressTimebox: (timeboxId: string) => void;
}

/** The boxes are in the flow of their parent, so that the layout engine moves them when a row above changes its height. */
export function TimelineEntries({ schedule, layout, onPressTimebox }: TimelineEntriesProps): ReactElement {
  const { axis, busyIntervals } = schedule;
  const { isFolded, placedItems, currentMinute, getMinuteY } = layout;
  const mountedRange = useMountedRange();
  const draggedId = useDraggedId();
  const metrics = useTimelineMetrics();
  const edits = useTimeboxEdits();
  const { requestPlacement, overlapSheet } = useOverlapGuard(busyIntervals);
  const entries = placedItems
    .flatMap(({ item }) => (item.kind === 'overflow' ? item.items : item))
    .filter((item) => item.kind !== 'proposal');
  const { revealInstant, values } = useDragController();
  const { openItem, itemSheets } = useOpenItem(schedule, layout, onPressTimebox);
  const boxes = placedItems.map((placed) => ({
    ...placed,
    frame: getSlotFrame(placed.slot, metrics, getMinuteY),
  }));
  const mountedFlags = listMountedFlags(
    boxes.map(({ frame }) => frame),
    mountedRange,
  );

  useLayoutEffect(() => {
    values.boxTops.set(Object.fromEntries(boxes.map(({ item, frame }) => [item.id, frame.top])));
  }, [values, boxes]);

  const dropTimebox = useStableCallback((timeboxId: string, range: MinuteRange) => {
    const entry = listTimeboxEntries(schedule.entries).find(({ id }) => id === timeboxId);
    if (!entry) return;
    const interval = getDropInterval(axis, range, entry);
    const save = (): void => {
      edits.moveTimebox(entry, interval);
      // The axis folds again, which can take the box out of view.
      if (isFolded && interval.start !== entry.start) revealInstant(interval.start);
    };
    if (entry.isBusy) requestPlacement({ title: entry.title, interval, movedTimebox: entry, save });
    else save();
  });

  function listStripes(entry: ScheduleEntry, slot: Slot, { width }: FlowFrame): Stripe[] {
    const getOffset = (minute: number): number =>
      getMinuteY(minute) - getMinuteY(slot.startMinute) - BOX_GAP / 2;
    return listStripedIntervals(entry, entries).map((interval) => {
      const { startMinute, endMinute } = getMinuteRange(axis, interval);
      return {
        top: getOffset(startMinute),
        width,
        height: Math.max(getOffset(endMinute) - getOffset(startMinute), 0),
      };
    });
  }

  function renderBox(
    { item, slot, frame: absoluteFrame }: PlacedItem<DrawnItem> & { frame: Frame },
    index: number,
  ): ReactElement {
    const frame = getFlowFrame(absoluteFrame, boxes[index - 1]?.frame);
    // The dragged box owns the gesture, so it stays mounted however far the drag scrolls.
    const hasContent = isInRange(absoluteFrame, mountedRange) || item.id === draggedId;
    if (!hasContent && !isShortDay(layout) && !mountedFlags[index])
      return <SkeletonBox key={item.id} frame={frame} />;
    if (item.kind === 'overflow') {
      return (
        <OverflowBox
          key={item.id}
          group={item}
          startMinute={slot.startMinute}
          frame={frame}
          onPress={openItem}
        />
      );
    }
    const position = { range: getMinuteRange(axis, item), frame };
    if (item.kind === 'proposal') return <ProposalBox key={item.id} proposal={item} {...position} />;
    const boxProps = {
      ...position,
      stripes: listStripes(item, slot, frame),
      hasNowLine: containsMinute(slot, currentMinute),
      hasContent,
      isFolded,
      onPress: openItem,
    };
    if (item.kind === 'event') return <EventBox key={item.id} entry={item} {...boxProps} />;
    if (item.kind === 'routine') return <RoutineBox key={item.id} entry={item} {...boxProps} />;
    return (
      <TimeboxBox
        key={item.id}
        entry={item}
        {...boxProps}
        onToggle={edits.toggleChecked}
        onDrop={dropTimebox}
      />
    );
  }

  return (
    <>
      {boxes.map(renderBox)}
      {itemSheets}
      {overlapSheet}
    </>
  );
}
