import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';

import { SkeletonRows } from '@/components/ui';
import { useNow } from '@/context/TimeContext';
import { getDurationMinutes } from '@/domain/dates/intervals';
import { getFreeWindows } from '@/domain/scheduling/freeWindows';
import { getRemainingInterval } from '@/domain/dates/workingHours';
import { getAxisMinute, getMinuteRange, isOnAxis } from '@/domain/timeline/timeAxis';
import type { DaySchedule } from '@/hooks/schedule/useDaySchedule';
import { spacing } from '@/theme';

import { AddTimeboxSheet } from './sheets/AddTimeboxSheet';
import { AllDayEvents } from './AllDayEvents';
import { FreeGap, GAP_BUTTON_DURATION_MINUTES } from './FreeGap';
import { HourGrid } from './HourGrid';
import { NowLine } from './NowLine';
import type { ProposedTimebox } from './boxes/ProposalBox';
import { TimelineEntries } from './TimelineEntries';
import { TimelinePanel } from './TimelinePanel';
import { TimelineViewport } from './TimelineViewport';
import { useResumeTimestamp } from './useResumeTimestamp';

/** The now line's time covers an hour label that is this close. */
const LABEL_MARGIN_MINUTES = 11;

export interface TimelineProposal {
  timeboxes: readonly ProposedTimebox[];
  /** The timeboxes that the proposal moves or removes, which are hidden meanwhile. */
  replacedIds: readonly string[];
}

interface TimelineProps {
  schedule: DaySchedule;
  /** Folds free time into rows, as on Today. The default is the linear grid. */
  isFolded?: boolean;
  /** Stays at the top of the panel, above the scrolling day. */
  header?: ReactNode;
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
  return Math.abs(hourMinute - nowMinute) <= LABEL_MARGIN_MINUTES ? hourMinute : null;
}

/** One day, for Today and the Timebox step. A parent is keyed by date, so that each day opens at its own position. */
export function Timeline({
  schedule,
  header,
  nowViewFraction,
  proposal,
  dock,
  refreshControl,
  onPressTimebox,
}: TimelineProps): ReactElement {
  const { axis, entries, isLoaded, calendarStatus } = schedule;
  const now = useNow();
  const [newTimeboxMinute, setNewTimeboxMinute] = useState<number | null>(null);
  const resumedAt = useResumeTimestamp();

  if (!isLoaded) {
    return (
      <TimelinePanel>
        <View style={styles.skeleton}>
          <SkeletonRows isOnSurface rowCount={5} />
        </View>
      </TimelinePanel>
    );
  }

  const items = [
    ...entries.filter(({ id }) => !proposal?.replacedIds.includes(id)),
    ...(proposal?.timeboxes ?? []),
  ];
  const nowMinute = isOnAxis(axis, now) ? getAxisMinute(axis, now) : null;
  const revealedNow = resumedAt !== undefined && isOnAxis(axis, resumedAt) ? resumedAt : undefined;
  const gaps =
    proposal || calendarStatus !== 'ready'
      ? []
      : getFreeWindows(getRemainingInterval(axis.workingInterval, now), entries);
  const firstStart = entries.find(({ start }) => start >= axis.start)?.start ?? Infinity;
  const initialAnchor =
    nowMinute === null
      ? { instant: Math.min(firstStart, axis.workingInterval.start), viewFraction: 0 }
      : { instant: now, viewFraction: nowViewFraction };

  return (
    <TimelinePanel>
      {header}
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
          .filter((gap) => getDurationMinutes(gap) >= GAP_BUTTON_DURATION_MINUTES)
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
    </TimelinePanel>
  );
}

const styles = StyleSheet.create({ skeleton: { padding: spacing.gutter } });
