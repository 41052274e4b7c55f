import type { ReactElement } from 'react';

import type { ScheduleEntry, TimeboxEntry } from '@/domain/scheduling/scheduleEntries';
import { getDropInterval } from '@/domain/timeline/dropInterval';
import { listStripedIntervals, type Slot } from '@/domain/timeline/layout';
import { getMinuteRange, type MinuteRange } from '@/domain/timeline/timeAxis';
import type { DaySchedule } from '@/hooks/schedule/useDaySchedule';

import type { BoxOverlays } from './boxes/BoxSurface';
import { EventBox } from './boxes/EventBox';
import { ProposalBox } from './boxes/ProposalBox';
import { RoutineBox } from './boxes/RoutineBox';
import { BOX_GAP, getSlotFrame } from './slotFrame';
import { TimeboxBox } from './boxes/TimeboxBox';
import { useOverlapGuard } from './sheets/useOverlapGuard';
import { useDragController } from './drag/DragContext';
import { useStableCallback } from './useStableCallback';
import type { TimelineItem, TimelineLayout } from './useTimelineLayout';
import { useTimeboxEdits } from './useTimeboxEdits';
import { useTimelineMetrics } from './useTimelineMetrics';

interface TimelineEntriesProps {
  schedule: DaySchedule;
  layout: TimelineLayout;
  /** Null on any day but today. */
  nowMinute: number | null;
  onPressTimebox: (timeboxId: string) => void;
}

export function TimelineEntries({
  schedule,
  layout: { isFolded, placedItems, getMinuteY },
  nowMinute,
  onPressTimebox,
}: TimelineEntriesProps): ReactElement {
  const { axis, busyIntervals } = schedule;
  const metrics = useTimelineMetrics();
  const edits = useTimeboxEdits();
  const { requestPlacement, overlapSheet } = useOverlapGuard(busyIntervals);
  const entries = placedItems.map(({ item }) => item).filter((item) => item.kind !== 'proposal');
  const { revealInstant } = useDragController();
  const openTimebox = useStableCallback(onPressTimebox);

  const dropTimebox = useStableCallback((entry: TimeboxEntry, range: MinuteRange) => {
    const interval = getDropInterval(axis, range, entry);
    function save(): void {
      edits.moveTimebox(entry, interval);
      // The axis folds again, which can take the box out of view.
      if (isFolded && interval.start !== entry.start) revealInstant(interval.start);
    }
    if (entry.isBusy) requestPlacement({ title: entry.title, interval, movedTimebox: entry, save });
    else save();
  });

  function getOverlays(entry: ScheduleEntry, slot: Slot): BoxOverlays {
    const getOffset = (minute: number): number =>
      getMinuteY(minute) - getMinuteY(slot.startMinute) - BOX_GAP / 2;
    const stripes = listStripedIntervals(entry, entries).map((interval) => {
      const { startMinute, endMinute } = getMinuteRange(axis, interval);
      return {
        top: getOffset(startMinute),
        height: Math.max(getOffset(endMinute) - getOffset(startMinute), 0),
      };
    });
    const isCurrent = nowMinute !== null && nowMinute >= slot.startMinute && nowMinute < slot.endMinute;
    return { stripes, elapsedHeight: isCurrent ? Math.max(getOffset(nowMinute), 0) : null };
  }

  function renderItem({ item, slot }: { item: TimelineItem; slot: Slot }): ReactElement {
    const position = { range: getMinuteRange(axis, item), frame: getSlotFrame(slot, metrics, getMinuteY) };
    if (item.kind === 'proposal') return <ProposalBox key={item.id} proposal={item} {...position} />;
    const boxProps = { ...position, isFolded, overlays: getOverlays(item, slot) };
    if (item.kind === 'event') return <EventBox key={item.id} entry={item} {...boxProps} />;
    if (item.kind === 'routine') return <RoutineBox key={item.id} entry={item} {...boxProps} />;
    return (
      <TimeboxBox
        key={item.id}
        entry={item}
        {...boxProps}
        onPress={openTimebox}
        onToggle={edits.toggleChecked}
        onDrop={dropTimebox}
      />
    );
  }

  return (
    <>
      {placedItems.map(renderItem)}
      {overlapSheet}
    </>
  );
}
