import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui';
import { useNow } from '@/context/TimeContext';
import type { Task } from '@/contracts/records';
import { addDaysToDate } from '@/domain/dates/calendarDates';
import { listTimeboxEntries } from '@/domain/scheduling/scheduleEntries';
import type { Progress } from '@/domain/tasks/progress';
import { formatCount } from '@/domain/text/formatCount';
import { getCurrentOrNextTimebox } from '@/domain/timeboxes/currentTimebox';
import { getDayPrompt } from '@/domain/timeline/dayPrompt';
import { getNextEntryLabel } from '@/domain/timeline/nextEntryLabel';
import type { DaySchedule } from '@/hooks/schedule/useDaySchedule';
import { useFormatTime } from '@/hooks/schedule/useFormatTime';
import { useDayRecords, usePartialRecords } from '@/hooks/store/useRecords';
import { useIsFirstSyncPending } from '@/hooks/store/useSyncStatus';
import { useWriteContext } from '@/hooks/store/useWriteContext';
import { isPassedAppointment } from '@/repositories/passedAppointments';
import { isDayClosed } from '@/repositories/reflections';

import { useDayShift } from '../useDayShift';
import { ActiveTimerCard } from './ActiveTimerCard';
import { CardLayout } from './CardLayout';
import { StartCard } from './StartCard';

interface TopCardProps {
  schedule: DaySchedule;
  progress: Progress;
  focusedMinutes: number;
  anytimeTasks: readonly Task[];
  unplacedTasks: readonly Task[];
  onShift: () => void;
}

/** The timer, else the next thing to do today. */
export function TopCard(props: TopCardProps): ReactElement {
  const { schedule, progress, focusedMinutes, anytimeTasks, unplacedTasks, onShift } = props;
  const { axis, entries } = schedule;
  const { date } = axis;
  const navigation = useNavigation();
  const now = useNow();
  const formatTime = useFormatTime();
  const isFirstSyncPending = useIsFirstSyncPending();
  const isClosed = useDayRecords([date], (records) => isDayClosed(records, date)) ?? false;
  const dayTasks = useDayRecords([date], (records) => records.listByDate('task', date)) ?? [];
  const context = useWriteContext();
  const topTask = usePartialRecords(() =>
    anytimeTasks.find((task) => !isPassedAppointment(context, task, now)),
  );
  const shiftPlan = useDayShift(schedule, unplacedTasks);

  const overdueCount = shiftPlan.moves.filter((move) => move.entry.end <= now).length;
  const timeboxEntries = listTimeboxEntries(entries);
  const timebox = getCurrentOrNextTimebox(
    timeboxEntries.filter(({ status }) => status !== 'done').map((entry) => entry.timebox),
    now,
  );
  const entry = timeboxEntries.find(({ id }) => id === timebox?.id);
  const activeEntry = timeboxEntries.find(({ status }) => status === 'active');
  const nextLabel = getNextEntryLabel(entries, undefined, now, formatTime);
  const prompt = getDayPrompt({
    ...progress,
    axis,
    now,
    isClosed,
    isBehind: overdueCount > 0,
    timeboxStart: entry?.start ?? null,
    hasAnytimeTask: topTask !== undefined,
    focusedMinutes,
    firstTaskCreatedAt: dayTasks.reduce((first, task) => Math.min(first, task.createdAt), Infinity),
  });

  function renderPrompt(): ReactElement {
    switch (prompt) {
      case 'timebox':
        return (
          <StartCard
            entry={entry}
            task={entry?.task}
            nextLabel={getNextEntryLabel(entries, entry, now, formatTime)}
          />
        );
      case 'task':
        return <StartCard task={topTask} nextLabel={nextLabel} />;
      case 'shift':
        return (
          <CardLayout
            tone="accent"
            icon="play-forward"
            status={`${formatCount(overdueCount, 'task')} slipped`}
            title="Shift my day"
            detail={nextLabel ?? 'There’s still room today'}
            onPress={onShift}
          />
        );
      case 'closeDay': {
        const openCount = dayTasks.filter(({ status }) => status === 'open').length;
        return (
          <CardLayout
            tone="routine"
            icon="moon"
            status={progress.doneCount > 0 && openCount === 0 ? 'Today’s list is clear' : 'Time to look back'}
            title="Close the day"
            detail={openCount > 0 ? `${openCount} from today still open` : 'See how it went'}
            onPress={() => navigation.navigate('Retrospect', { date })}
          />
        );
      }
      case 'planTomorrow':
        return (
          <CardLayout
            tone="accent"
            icon="partly-sunny"
            status="Today is wrapped up"
            title="Plan tomorrow"
            onPress={() =>
              navigation.navigate('Tabs', { screen: 'Plan', params: { date: addDaysToDate(date, 1) } })
            }
          />
        );
      case 'focus':
        return (
          <CardLayout
            tone="accent"
            icon="timer"
            status={isFirstSyncPending ? 'No timebox here yet' : 'No timebox ahead'}
            title="Start focus"
            detail={nextLabel}
            onPress={() => navigation.navigate('FocusSetup')}
          />
        );
    }
  }

  // A current timebox keeps the card, so the shift is offered under it.
  const hasShiftButton = overdueCount > 0 && prompt === 'timebox' && !isClosed;
  return (
    <>
      <ActiveTimerCard
        nextLabel={getNextEntryLabel(entries, activeEntry, now, formatTime)}
        fallback={renderPrompt()}
      />
      {hasShiftButton && (
        <Button label="Shift my day" icon="play-forward" variant="surface" size="small" onPress={onShift} />
      )}
    </>
  );
}
