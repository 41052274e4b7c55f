import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SummaryHeading } from '@/components/timers/SummaryHeading';
import { useStartFocus } from '@/components/timers/useStartFocus';
import { Banner, Button, Screen, ScreenFooter, ScreenScrollView, StackHeader } from '@/components/ui';
import { useToday } from '@/context/TimeContext';
import { useShowUndoToast } from '@/context/ToastContext';
import type { FocusSession } from '@/contracts/records';
import { formatDuration } from '@/domain/dates/formatting';
import { formatLengthProgress, isLongTask } from '@/domain/tasks/taskLength';
import { formatTaskNames } from '@/domain/tasks/taskMessages';
import { formatCount } from '@/domain/text/formatCount';
import { sumIntervalsMs } from '@/domain/timers/countdown';
import { formatDurationMs, getTimerTitle } from '@/domain/timers/formatting';
import type { FocusTimer } from '@/domain/timers/timer';
import { usePartialRecords, useRecords } from '@/hooks/store/useRecords';
import { useWriteContext } from '@/hooks/store/useWriteContext';
import { completeSessionWork, hasOpenWork } from '@/repositories/focusCompletion';
import { getTaskFocusedMinutes } from '@/repositories/taskProgress';
import { spacing, TOAST_HEIGHT } from '@/theme';

import { ContinueOptions } from './ContinueOptions';
import { DayProgressCard } from './DayProgressCard';
import { getSessionAppearance } from './getSessionAppearance';
import { useNextTarget } from './useNextTarget';

const BREAK_MINUTES = 5;

interface SessionSummaryProps {
  timer: FocusTimer;
  session: FocusSession;
}

export function SessionSummary({ timer, session }: SessionSummaryProps): ReactElement {
  const navigation = useNavigation();
  const context = useWriteContext();
  const showUndoToast = useShowUndoToast();
  const today = useToday();
  const { startFocus, confirmationSheet } = useStartFocus();
  const task = useRecords((records) => (timer.taskId ? records.getRecord('task', timer.taskId) : undefined));
  const canMarkDone = useRecords((records) => hasOpenWork(records, session));
  const taskProgress = usePartialRecords((records) =>
    task && isLongTask(task) ? formatLengthProgress(task, getTaskFocusedMinutes(records, task.id)) : null,
  );
  const nextTarget = useNextTarget(timer);
  const isSleep = timer.mode === 'sleep';
  const isComplete = session.state === 'completed' || task?.status === 'done';
  const title = getTimerTitle(timer);
  const { icon, color } = getSessionAppearance(timer, task);
  const focusText = `${session.actualMin === 0 ? 'Under a minute' : formatDuration(session.actualMin)} focused`;

  function markWorkDone(): void {
    showUndoToast(`Completed ${formatTaskNames([{ title }])}`, completeSessionWork(context, session));
  }

  return (
    <Screen>
      <StackHeader title={isComplete ? 'Session complete' : 'Session ended'} backButton="close" />
      <ScreenScrollView contentContainerStyle={styles.content}>
        {isSleep ? (
          <SummaryHeading
            icon={icon}
            tone={color}
            title={`${formatDurationMs(sumIntervalsMs(timer.pastIntervals))} of rest`}
            message="Sleep stays out of your focus totals."
          />
        ) : (
          <SummaryHeading
            // The animation plays again when the work is marked done.
            key={String(canMarkDone)}
            icon={isComplete && !canMarkDone ? 'checkmark' : icon}
            tone={color}
            title={title}
            message={[focusText, taskProgress].filter(Boolean).join(' · ')}
          />
        )}
        {canMarkDone && (
          <Button
            label={task ? 'Mark task done' : 'Mark done'}
            icon="checkmark"
            variant="tinted"
            size="small"
            tone={color}
            style={styles.doneButton}
            onPress={markWorkDone}
          />
        )}
        {task?.status === 'open' && (
          <ContinueOptions
            task={task}
            onContinueNow={(minutes) => startFocus({ taskId: task.id }, { minutes })}
          />
        )}
        {!isSleep && <DayProgressCard date={today} />}
        {session.blockedAttempts > 0 && (
          <Banner
            icon="shield-checkmark"
            tone="accent"
            message={`${formatCount(session.blockedAttempts, 'distraction')} blocked`}
          />
        )}
      </ScreenScrollView>
      <ScreenFooter>
        {nextTarget && !isSleep ? (
          <>
            <Button
              label={`Start ${formatTaskNames([nextTarget])}`}
              icon="play"
              onPress={() => startFocus(nextTarget)}
            />
            <Button
              label={`Take ${BREAK_MINUTES} minutes first`}
              icon="cafe-outline"
              variant="tinted"
              onPress={() => startFocus(nextTarget, { leadingBreakMinutes: BREAK_MINUTES })}
            />
          </>
        ) : (
          <Button
            label="Back to Today"
            onPress={() => navigation.navigate('Tabs', { screen: 'Today' }, { pop: true })}
          />
        )}
      </ScreenFooter>
      {confirmationSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The padding leaves room for the Undo toast.
  content: { justifyContent: 'center', paddingBottom: TOAST_HEIGHT + spacing.md },
  doneButton: { alignSelf: 'center' },
});
