import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';

import { SkeletonRows } from '@/components/ui';
import { useNow } from '@/context/TimeContext';
import { getRemainingInterval } from '@/domain/dates/workingHours';
import { getFreeWindows } from '@/domain/scheduling/freeWindows';
import { getAxisMinute, isOnAxis } from '@/domain/timeline/timeAxis';
import type { DaySchedule } from '@/hooks/schedule/useDaySchedule';
import { spacing } from '@/theme';

import { AllDayEvents } from './AllDayEvents';
import type { ProposedTimebox } from './boxes/ProposalBox';
import { FoldedBackground } from './FoldedBackground';
import { GridBackground } from './GridBackground';
import { NowLine } from './NowLine';
import { AddTimeboxSheet } from './sheets/AddTimeboxSheet';
import { TimelineEntries } from './TimelineEntries';
import { TimelinePanel } from './TimelinePanel';
import { TimelineViewport } from './TimelineViewport';
import { useResumeTimestamp } from './useResumeTimestamp';
import { useTimelineLayout } from './useTimelineLayout';

export interface TimelineProposal {
  timeboxes: readonly ProposedTimebox[];
  /** The timeboxes that the proposal moves or removes, which are hidden meanwhile. */
  replacedIds: readonly string[];
}

export interface TimelineProps {
  schedule: DaySchedule;
  /** Folds free time into rows, as on Today. The default is the linear grid. */
  isFolded?: boolean;
  /** Above a folded day. It leaves with a scroll down and returns with a scroll up. */
  header?: ReactNode;
  /** Where the current time opens: 0 is the top of the visible area and 1 its bottom. */
  nowViewFraction: number;
  proposal?: TimelineProposal | null;
  /** Floats above the tab bar. It can start drags onto the timeline. */
  dock?: ReactNode;
  refreshControl?: ScrollViewProps['refreshControl'];
  onPressTimebox: (timeboxId: string) => void;
}

function LoadedTimeline({
  schedule,
  isFolded = false,
  header,
  nowViewFraction,
  proposal,
  dock,
  refreshControl,
  onPressTimebox,
}: TimelineProps): ReactElement {
  const { axis, entries, scheduleTime, calendarStatus } = schedule;
  const now = useNow();
  const [newTimeboxMinute, setNewTimeboxMinute] = useState<number | null>(null);
  const resumedAt = useResumeTimestamp();
  const revealedNow = resumedAt !== undefined && isOnAxis(axis, resumedAt) ? resumedAt : undefined;
  const items = useMemo(
    () => [
      ...entries.filter(({ id }) => !proposal?.replacedIds.includes(id)),
      ...(proposal?.timeboxes ?? []),
    ],
    [entries, proposal],
  );
  const nowMinute = isOnAxis(axis, now) ? getAxisMinute(axis, now) : null;
  const layout = useTimelineLayout(axis, items, { isFolded, nowMinute });

  const isFreeTimeKnown = !proposal && calendarStatus === 'ready';
  const gaps = useMemo(
    () =>
      isFreeTimeKnown && !isFolded
        ? getFreeWindows(getRemainingInterval(axis.workingInterval, scheduleTime), entries)
        : [],
    [isFreeTimeKnown, isFolded, axis, scheduleTime, entries],
  );
  const firstStart = entries.find(({ start }) => start >= axis.start)?.start ?? Infinity;
  const proposalStart = proposal?.timeboxes[0]?.start;
  const initialAnchor =
    nowMinute === null
      ? { instant: proposalStart ?? Math.min(firstStart, axis.workingInterval.start), viewFraction: 0 }
      : { instant: proposalStart ?? now, viewFraction: nowViewFraction };
  const allDayEvents = <AllDayEvents date={axis.date} />;

  return (
    <>
      {!isFolded && allDayEvents}
      <TimelineViewport
        // Android remounts a ScrollView that gains a refreshControl, so the viewport's state must reset too.
        key={refreshControl ? 'refreshable' : 'static'}
        axis={axis}
        layout={layout}
        nowMinute={nowMinute}
        initialAnchor={initialAnchor}
        // On a folded axis, events move the rows after them.
        isLayoutPending={isFolded && calendarStatus === 'loading'}
        revealedInstant={proposal ? proposalStart : revealedNow}
        header={
          <>
            {header}
            {allDayEvents}
          </>
        }
        dock={dock}
        refreshControl={refreshControl}
      >
        {isFolded ? (
          <FoldedBackground
            axis={axis}
            layout={layout}
            nowMinute={nowMinute}
            freeFromMinute={isFreeTimeKnown ? getAxisMinute(axis, now) : Infinity}
            onAdd={setNewTimeboxMinute}
          />
        ) : (
          <GridBackground axis={axis} gaps={gaps} nowMinute={nowMinute} onAdd={setNewTimeboxMinute} />
        )}
        {nowMinute !== null && <NowLine minute={nowMinute} top={layout.getMinuteY(nowMinute)} />}
        <TimelineEntries schedule={schedule} layout={layout} onPressTimebox={onPressTimebox} />
      </TimelineViewport>
      {newTimeboxMinute !== null && (
        <AddTimeboxSheet
          schedule={schedule}
          initialMinute={newTimeboxMinute}
          onClose={() => setNewTimeboxMinute(null)}
        />
      )}
    </>
  );
}

/** One day, for Today and the Timebox step. A parent is keyed by date, so that each day opens at its own position. */
export function Timeline(props: TimelineProps): ReactElement {
  return (
    <TimelinePanel>
      {props.schedule.isLoaded ? (
        <LoadedTimeline {...props} />
      ) : (
        <View style={styles.skeleton}>
          <SkeletonRows isOnSurface rowCount={5} />
        </View>
      )}
    </TimelinePanel>
  );
}

const styles = StyleSheet.create({ skeleton: { padding: spacing.gutter } });
