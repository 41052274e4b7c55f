import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TaskSheet } from '@/components/tasks/TaskSheet';
import { Timeline } from '@/components/timeline/Timeline';
import { TimelinePanel } from '@/components/timeline/TimelinePanel';
import { useUnplacedTasks } from '@/components/timeline/useUnplacedTasks';
import { Button } from '@/components/ui';
import { useToday } from '@/context/TimeContext';
import type { LocalDate } from '@/contracts/records';
import { formatDuration } from '@/domain/dates/formatting';
import { listTimeboxEntries } from '@/domain/scheduling/scheduleEntries';
import { formatProgress, NO_PROGRESS, type Progress } from '@/domain/tasks/progress';
import { useIsNarrowWindow } from '@/hooks/layout/useIsNarrowWindow';
import { useDaySchedule } from '@/hooks/schedule/useDaySchedule';
import { useFocusMinutes } from '@/hooks/schedule/useFocusMinutes';
import { useDayRecords } from '@/hooks/store/useRecords';
import { isDayClosed } from '@/repositories/reflections';
import { getDayCounts } from '@/repositories/taskCounts';
import { spacing } from '@/theme';

import { Anytime } from './anytime/Anytime';
import { useAnytimeTasks } from './anytime/useAnytimeTasks';
import { DaySummary } from './DaySummary';
import { EmptyDay } from './EmptyDay';
import { OtherDayActions } from './OtherDayActions';
import { ShiftPreview } from './ShiftPreview';
import { TopCard } from './topCard/TopCard';
import { useSyncRefreshControl } from './useSyncRefreshControl';

const NOW_VIEW_FRACTION = 0.3;

interface DayViewProps {
  date: LocalDate;
  isShifting: boolean;
  onShiftingChange: (isShifting: boolean) => void;
  onSelectDate: (date: LocalDate) => void;
}

/** "1 of 7 done · 23 min focused", or the parts that apply. */
function formatSummary(progress: Progress, focusedMinutes: number, isStacked: boolean): string {
  const focusText = focusedMinutes > 0 && `${formatDuration(focusedMinutes)} focused`;
  return [formatProgress(progress), focusText].filter(Boolean).join(isStacked ? '\n' : ' · ');
}

export function DayView({ date, isShifting, onShiftingChange, onSelectDate }: DayViewProps): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const isNarrow = useIsNarrowWindow();
  const schedule = useDaySchedule(date);
  const unplacedTasks = useUnplacedTasks(date);
  const anytimeTasks = useAnytimeTasks(schedule, unplacedTasks);
  const progress = useDayRecords([date], (records) => getDayCounts(records, date)) ?? NO_PROGRESS;
  const isClosed = useDayRecords([date], (records) => isDayClosed(records, date)) ?? false;
  const focusedMinutes = useFocusMinutes(date);
  const refreshControl = useSyncRefreshControl();
  const [isAnytimeExpanded, setIsAnytimeExpanded] = useState(false);
  const [editedTaskId, setEditedTaskId] = useState<string | null>(null);

  const isEmpty =
    schedule.isLoaded && schedule.entries.length + progress.plannedCount + progress.droppedCount === 0;
  const needsPlan =
    date === today && !isClosed && progress.plannedCount + listTimeboxEntries(schedule.entries).length === 0;
  const openPlan = (): void => navigation.navigate('Tabs', { screen: 'Plan', params: { date } });
  const openTimebox = (timeboxId: string): void => navigation.navigate('FocusSetup', { timeboxId });
  const toggleAnytime = (): void => setIsAnytimeExpanded(!isAnytimeExpanded);
  const startShift = (): void => onShiftingChange(true);

  function renderPanel(): ReactElement {
    const timelineProps = {
      isFolded: true,
      schedule,
      nowViewFraction: NOW_VIEW_FRACTION,
      refreshControl,
      onPressTimebox: openTimebox,
    };
    if (isShifting) {
      return (
        <ShiftPreview
          {...timelineProps}
          unplacedTasks={unplacedTasks}
          onClose={() => onShiftingChange(false)}
        />
      );
    }
    const anytime = (
      <Anytime
        schedule={schedule}
        openTasks={anytimeTasks}
        summary={formatSummary(progress, focusedMinutes, isNarrow)}
        isExpanded={isAnytimeExpanded}
        onToggle={toggleAnytime}
        onEditTask={setEditedTaskId}
      />
    );
    if (isAnytimeExpanded) return <TimelinePanel>{anytime}</TimelinePanel>;
    if (isEmpty) return <EmptyDay date={date} header={anytime} onPlan={openPlan} />;
    const header = (
      <>
        {anytime}
        {needsPlan && (
          <Button
            label="Plan your day"
            icon="create-outline"
            variant="tinted"
            size="small"
            onPress={openPlan}
            style={styles.planButton}
          />
        )}
      </>
    );
    return <Timeline {...timelineProps} header={header} />;
  }

  return (
    <>
      {!isShifting && (
        <DaySummary schedule={schedule}>
          {date === today ? (
            <TopCard
              schedule={schedule}
              progress={progress}
              focusedMinutes={focusedMinutes}
              anytimeTasks={anytimeTasks}
              unplacedTasks={unplacedTasks}
              onShift={startShift}
            />
          ) : (
            <OtherDayActions date={date} isEmpty={isEmpty} onPlan={openPlan} onSelectDate={onSelectDate} />
          )}
        </DaySummary>
      )}
      {renderPanel()}
      {editedTaskId !== null && <TaskSheet taskId={editedTaskId} onClose={() => setEditedTaskId(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  planButton: { marginHorizontal: spacing.gutter, marginTop: spacing.lg, marginBottom: spacing.xs },
});
