import type { ReactElement } from 'react';

import type { ScheduleEntry, TimeboxEntry } from '@/domain/scheduling/scheduleEntries';
import { getDropInterval } from '@/domain/timeline/dropInterval';
import { layOutItems, listStripedIntervals, type Slot } from '@/domain/timeline/layout';
import { getMinuteRange, type MinuteRange } from '@/domain/timeline/timeAxis';
import type { DaySchedule } from '@/hooks/schedule/useDaySchedule';

import type { BoxOverlays } from './boxes/BoxSurface';
import { EventBox } from './boxes/EventBox';
import { ProposalBox, type ProposedTimebox } from './boxes/ProposalBox';
import { RoutineBox } from './boxes/RoutineBox';
import { BOX_GAP, getSlotFrame } from './slotFrame';
import { TimeboxBox } from './boxes/TimeboxBox';
import { useOverlapGuard } from './sheets/useOverlapGuard';
import { useTimeboxEdits } from './useTimeboxEdits';
import { useTimelineMetrics } from './useTimelineMetrics';

export type TimelineItem = ScheduleEntry | ProposedTimebox;

interface TimelineEntriesProps {
  schedule: DaySchedule;
  items: readonly TimelineItem[];
  /** Null on any day but today. */
  nowMinute: number | null;
  onPressTimebox: (timeboxId: string) => void;
}

export function TimelineEntries({
  schedule,
  items,
  nowMinute,
  onPressTimebox,
}: TimelineEntriesProps): ReactElement {
  const { axis, busyIntervals } = schedule;
  const metrics = useTimelineMetrics();
  const edits = useTimeboxEdits();
  const { requestPlacement, overlapSheet } = useOverlapGuard(busyIntervals);
  const entries = items.filter((item) => item.kind !== 'proposal');

  function dropTimebox(entry: TimeboxEntry, range: MinuteRange): void {
    const interval = getDropInterval(axis, range, entry);
    const save = (): void => edits.moveTimebox(entry, interval);
    if (entry.isBusy) requestPlacement({ title: entry.title, interval, movedTimebox: entry, save });
    else save();
  }

  function getOverlays(entry: ScheduleEntry, slot: Slot): BoxOverlays {
    const stripes = listStripedIntervals(entry, entries).map((interval) => {
      const { startMinute, endMinute } = getMinuteRange(axis, interval);
      return {
        top: (startMinute - slot.startMinute) * metrics.minuteHeight,
        height: Math.max(endMinute - startMinute, 0) * metrics.minuteHeight,
      };
    });
    const isCurrent = nowMinute !== null && nowMinute >= slot.startMinute && nowMinute < slot.endMinute;
    const elapsedHeight = isCurrent
      ? Math.max((nowMinute - slot.startMinute) * metrics.minuteHeight - BOX_GAP / 2, 0)
      : null;
    return { stripes, elapsedHeight };
  }

  function renderItem({ item, slot }: { item: TimelineItem; slot: Slot }): ReactElement {
    const position = { range: getMinuteRange(axis, item), frame: getSlotFrame(slot, metrics) };
    if (item.kind === 'proposal') return <ProposalBox key={item.id} proposal={item} {...position} />;
    const boxProps = { ...position, overlays: getOverlays(item, slot) };
    if (item.kind === 'event') return <EventBox key={item.id} entry={item} {...boxProps} />;
    if (item.kind === 'routine') return <RoutineBox key={item.id} entry={item} {...boxProps} />;
    return (
      <TimeboxBox
        key={item.id}
        entry={item}
        {...boxProps}
        onPress={() => onPressTimebox(item.id)}
        onToggle={() => edits.toggleChecked(item)}
        onDrop={(range) => dropTimebox(item, range)}
      />
    );
  }

  return (
    <>
      {layOutItems(axis, items).map(renderItem)}
      {overlapSheet}
    </>
  );
}
