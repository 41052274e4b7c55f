import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { SyncBanner } from '@/components/sync/SyncBanner';
import { CalendarErrorBanner } from '@/components/timeline/CalendarErrorBanner';
import { Timeline, type TimelineProposal } from '@/components/timeline/Timeline';
import { useUnplacedTasks } from '@/components/timeline/useUnplacedTasks';
import { Button } from '@/components/ui';
import { useNow, useToday } from '@/context/TimeContext';
import type { LocalDate } from '@/contracts/records';
import { listTimeboxEntries } from '@/domain/scheduling/scheduleEntries';
import type { ShiftPlan } from '@/domain/scheduling/shiftDay';
import { getDayPrompt } from '@/domain/timeline/dayPrompt';
import { NO_PROGRESS } from '@/domain/tasks/progress';
import { useDaySchedule } from '@/hooks/schedule/useDaySchedule';
import { useIsShortWindow } from '@/hooks/layout/useIsShortWindow';
import { useDayRecords, usePartialRecords } from '@/hooks/store/useRecords';
import { getDayCounts } from '@/repositories/taskCounts';
import { isDayClosed } from '@/repositories/reflections';
import { listUnfinishedTasks } from '@/repositories/tasks';
import { spacing } from '@/theme';

import { BackupOffer } from './BackupOffer';
import { DayProgress } from './DayProgress';
import { DayPromptRow } from './DayPromptRow';
import { DaySwitcher } from './DaySwitcher';
import { DayTasksSheet } from './DayTasksSheet';
import { EmptyDay } from './EmptyDay';
import { NowCard } from './NowCard';
import { ShiftBar } from './ShiftBar';
import { TodayHeader } from './TodayHeader';
import { useDayShift } from './useDayShift';
import { useSyncRefreshControl } from './useSyncRefreshControl';

const NOW_VIEW_FRACTION = 0.38;
/** With large text the summary scrolls, so that the timeline keeps its share of the screen. */
const SUMMARY_HEIGHT_FRACTION = 0.38;

interface DayViewProps {
  date: LocalDate;
  onSelectDate: (date: LocalDate) => void;
}

function getShiftProposal({ moves, removals }: ShiftPlan): TimelineProposal {
  return {
    timeboxes: moves.map(({ entry: { id, title, isPriority }, start, end }) => ({
      kind: 'proposal',
      id,
      title,
      isPriority,
      start,
      end,
    })),
    replacedIds: [...moves.map(({ entry }) => entry.id), ...removals.map(({ id }) => id)],
  };
}

export function DayView({ date, onSelectDate }: DayViewProps): ReactElement {
  const navigation = useNavigation();
  const now = useNow();
  const today = useToday();
  const isShortWindow = useIsShortWindow();
  const windowHeight = useWindowDimensions().height;
  const schedule = useDaySchedule(date);
  const unplacedTasks = useUnplacedTasks(date);
  const counts = useDayRecords([date], (records) => getDayCounts(records, date)) ?? NO_PROGRESS;
  const isClosed = useDayRecords([date], (records) => isDayClosed(records, date)) ?? false;
  const unfinishedCount = usePartialRecords((records) => listUnfinishedTasks(records, date, today).length);
  const shiftPlan = useDayShift(schedule, unplacedTasks);
  const summaryRefreshControl = useSyncRefreshControl();
  const timelineRefreshControl = useSyncRefreshControl();
  const [isShifting, setIsShifting] = useState(false);
  const [isTaskListOpen, setIsTaskListOpen] = useState(false);

  const timeboxEntries = listTimeboxEntries(schedule.entries);
  const isEmpty =
    schedule.isLoaded &&
    schedule.entries.length === 0 &&
    counts.plannedCount + counts.droppedCount === 0 &&
    !isShifting;
  const needsPlan = date >= today && timeboxEntries.length === 0 && !isClosed;
  const prompt = getDayPrompt({
    ...counts,
    axis: schedule.axis,
    now,
    isClosed,
    canShift: shiftPlan.moves.length > 0,
    hasPendingTimeboxes: timeboxEntries.some(({ status, end }) => status !== 'done' && end > now),
    unplacedCount: unplacedTasks.length,
    unfinishedCount,
  });
  const dayActions = { onShift: () => setIsShifting(true), onShowTasks: () => setIsTaskListOpen(true) };
  const openPlan = (): void => navigation.navigate('Tabs', { screen: 'Plan', params: { date } });
  const planButton = needsPlan && <Button label="Plan your day" icon="create-outline" onPress={openPlan} />;

  return (
    <>
      <TodayHeader date={date} onSelectDate={onSelectDate} onShift={dayActions.onShift} />
      {!(isShifting && isShortWindow) && (
        <ScrollView
          testID="day-summary"
          refreshControl={summaryRefreshControl}
          showsVerticalScrollIndicator={false}
          style={[styles.summary, { maxHeight: windowHeight * SUMMARY_HEIGHT_FRACTION }]}
          contentContainerStyle={styles.summaryContent}
        >
          {date === today ? (
            <NowCard entries={schedule.entries} />
          ) : (
            <DaySwitcher date={date} onSelect={onSelectDate} />
          )}
          {prompt && !isShifting && (
            <DayPromptRow
              prompt={prompt}
              date={date}
              unplacedCount={unplacedTasks.length}
              unfinishedCount={unfinishedCount}
              {...dayActions}
            />
          )}
          {schedule.calendarStatus === 'failed' && !isShifting && <CalendarErrorBanner />}
          <SyncBanner />
          {!isShifting && <BackupOffer />}
          <DayProgress date={date} {...counts} onPress={dayActions.onShowTasks} />
        </ScrollView>
      )}
      {isEmpty ? (
        <EmptyDay date={date} onPlan={openPlan} />
      ) : (
        <Timeline
          schedule={schedule}
          nowViewFraction={NOW_VIEW_FRACTION}
          proposal={isShifting ? getShiftProposal(shiftPlan) : null}
          dock={
            isShifting ? (
              <ShiftBar
                plan={shiftPlan}
                calendarStatus={schedule.calendarStatus}
                onClose={() => setIsShifting(false)}
              />
            ) : (
              planButton
            )
          }
          refreshControl={timelineRefreshControl}
          onPressTimebox={(timeboxId) => navigation.navigate('FocusSetup', { timeboxId })}
        />
      )}
      {isTaskListOpen && (
        <DayTasksSheet
          schedule={schedule}
          unplacedTasks={unplacedTasks}
          onClose={() => setIsTaskListOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 0, flexShrink: 0 },
  summaryContent: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm + 2 },
});
