import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';

import { SkeletonRows } from '@/components/ui';
import { useNow } from '@/context/TimeContext';
import { getDurationMin } from '@/domain/dates/intervals';
import { getFreeWindows } from '@/domain/scheduling/freeWindows';
import { getRemainingInterval } from '@/domain/scheduling/workingHours';
import { getAxisMinute, getMinuteRange, isOnAxis } from '@/domain/timeline/timeAxis';
import type { DaySchedule } from '@/hooks/useDaySchedule';
import { useIsDayLoaded } from '@/hooks/useRecords';
import { spacing } from '@/theme';

import { AddTimeboxSheet } from './AddTimeboxSheet';
import { AllDayEvents } from './AllDayEvents';
import { FreeGap, GAP_BUTTON_DURATION_MIN } from './FreeGap';
import { HourGrid } from './HourGrid';
import { NowLine } from './NowLine';
import type { ProposedTimebox } from './ProposalBox';
import { TimelineEntries } from './TimelineEntries';
import { TimelineSheet } from './TimelineSheet';
import { TimelineViewport } from './TimelineViewport';
import { useReturnTime } from './useReturnTime';

/** The now line's time covers an hour label that is this close. */
const LABEL_CLEARANCE_MIN = 11;

export interface TimelineProposal {
  timeboxes: readonly ProposedTimebox[];
  /** The timeboxes that the proposal moves or removes, which are hidden meanwhile. */
  replacedIds: readonly string[];
}

interface TimelineProps {
  schedule: DaySchedule;
  /** Where the current time opens: 0 is the top of the visible area and 1 its bottom. */
  nowViewFraction: number;
  proposal?: TimelineProposal | null;
  /** Floats above the tab bar. It can start drags onto the timeline. */
  dock?: ReactNode;
  refreshControl?: ScrollViewProps['refreshControl'];
  onPressTimebox: (timeboxId: string) => void;
}

function getCoveredHourMinute(nowMinute: number): number | null {
  const hourMinute = Math.round(nowMinute / 60) * 60;
  return Math.abs(hourMinute - nowMinute) <= LABEL_CLEARANCE_MIN ? hourMinute : null;
}

/** One day, for Today and the Timebox step. A parent is keyed by date, so that each day opens at its own position. */
export function Timeline({
  schedule,
  nowViewFraction,
  proposal,
  dock,
  refreshControl,
  onPressTimebox,
}: TimelineProps): ReactElement {
  const { axis, entries } = schedule;
  const now = useNow();
  const isLoaded = useIsDayLoaded(axis.date);
  const [newTimeboxMinute, setNewTimeboxMinute] = useState<number | null>(null);
  const returnedAt = useReturnTime();

  if (!isLoaded) {
    return (
      <TimelineSheet>
        <View style={styles.skeleton}>
          <SkeletonRows isOnSurface rowCount={5} />
        </View>
      </TimelineSheet>
    );
  }

  const items = [
    ...entries.filter(({ id }) => !proposal?.replacedIds.includes(id)),
    ...(proposal?.timeboxes ?? []),
  ];
  const nowMinute = isOnAxis(axis, now) ? getAxisMinute(axis, now) : null;
  const revealedNow = returnedAt !== undefined && isOnAxis(axis, returnedAt) ? returnedAt : undefined;
  const gaps = proposal ? [] : getFreeWindows(getRemainingInterval(axis.workingInterval, now), entries);
  const firstStart = entries.find(({ start }) => start >= axis.start)?.start ?? Infinity;
  const initialAnchor =
    nowMinute === null
      ? { instant: Math.min(firstStart, axis.workingInterval.start), viewFraction: 0 }
      : { instant: now, viewFraction: nowViewFraction };

  return (
    <TimelineSheet>
      <AllDayEvents date={axis.date} />
      <TimelineViewport
        // Android remounts a ScrollView that gains a refreshControl, so the viewport's state must reset too.
        key={refreshControl ? 'refreshable' : 'static'}
        axis={axis}
        initialAnchor={initialAnchor}
        revealedInstant={proposal ? proposal.timeboxes[0]?.start : revealedNow}
        dock={dock}
        refreshControl={refreshControl}
      >
        <HourGrid
          endMinute={axis.endMinute}
          coveredMinute={nowMinute === null ? null : getCoveredHourMinute(nowMinute)}
          onPressCell={setNewTimeboxMinute}
        />
        {gaps
          .filter((gap) => getDurationMin(gap) >= GAP_BUTTON_DURATION_MIN)
          .map((gap) => getMinuteRange(axis, gap))
          .map((range) => (
            <FreeGap
              key={range.startMinute}
              range={range}
              onPress={() => setNewTimeboxMinute(range.startMinute)}
            />
          ))}
        {nowMinute !== null && <NowLine minute={nowMinute} />}
        <TimelineEntries
          schedule={schedule}
          items={items}
          nowMinute={nowMinute}
          onPressTimebox={onPressTimebox}
        />
      </TimelineViewport>
      {newTimeboxMinute !== null && (
        <AddTimeboxSheet
          schedule={schedule}
          initialMinute={newTimeboxMinute}
          onClose={() => setNewTimeboxMinute(null)}
        />
      )}
    </TimelineSheet>
  );
}

const styles = StyleSheet.create({ skeleton: { padding: spacing.gutter } });
