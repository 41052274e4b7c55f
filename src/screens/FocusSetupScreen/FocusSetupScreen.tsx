import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TaskSheet } from '@/components/tasks/TaskSheet';
import { useStartTimer } from '@/components/timers/useStartTimer';
import {
  Button,
  Icon,
  ListGroup,
  ListRow,
  Screen,
  ScreenFooter,
  ScreenScrollView,
  SegmentedControl,
  StackHeader,
  Typography,
} from '@/components/ui';
import { useNow } from '@/context/TimeContext';
import type { FocusPlan } from '@/domain/focus/focusTimer';
import { useActiveTimer } from '@/hooks/timers/useActiveTimer';
import { useIsBlockingEnabled } from '@/hooks/device/useBlocking';
import { usePartialRecords } from '@/hooks/store/useRecords';
import { useSettings } from '@/hooks/store/useSettings';
import { useWriteContext } from '@/hooks/store/useWriteContext';
import type { RootScreenProps } from '@/navigation/routes';
import { getFocusTarget } from '@/repositories/focusTarget';
import { startFocusSession } from '@/repositories/timers';
import { spacing } from '@/theme';

import { TimeboxActions } from './TimeboxActions';
import { BlockingRows } from './BlockingRows';
import { LengthCard } from './LengthCard';
import { PomodoroCard } from './PomodoroCard';
import { SetupNotices } from './SetupNotices';
import { SleepCard } from './SleepCard';
import { TaskCard } from './TaskCard';
import { TimeboxCard } from './TimeboxCard';
import { useWakeTime } from './useWakeTime';

const FOCUS_MODES = [
  { value: 'single', label: 'Timer' },
  { value: 'pomodoro', label: 'Pomodoro' },
] as const;
const ALL_MODES = [...FOCUS_MODES, { value: 'sleep', label: 'Sleep' }] as const;

export function FocusSetupScreen({ navigation, route }: RootScreenProps<'FocusSetup'>): ReactElement {
  const context = useWriteContext();
  const now = useNow();
  const { pomodoro } = useSettings();
  const blockEnabled = useIsBlockingEnabled();
  const activeTimer = useActiveTimer();
  const { requestStart, confirmationSheet } = useStartTimer();
  const [mode, setMode] = useState<FocusPlan['mode']>('single');
  const { taskId: initialTaskId, timeboxId } = route.params ?? {};
  const [taskId, setTaskId] = useState(initialTaskId);
  const [editedTaskId, setEditedTaskId] = useState<string | null>(null);
  const [chosenMinutes, setChosenMinutes] = useState<number | null>(null);
  const [areActionsExpanded, setAreActionsExpanded] = useState(false);
  const { wakeTime, wakeAt, setWakeTime } = useWakeTime();
  const { task, timebox, title, defaultMinutes } = usePartialRecords((records) =>
    getFocusTarget(records, { timeboxId, taskId }, now),
  );

  const openedTimebox = timebox?.id === timeboxId ? timebox : undefined;
  const isTimeboxRunning =
    openedTimebox && activeTimer?.kind === 'focus' && activeTimer.timeboxId === openedTimebox.id;
  const areActionsShown = areActionsExpanded || isTimeboxRunning;
  const minutes = chosenMinutes ?? defaultMinutes;
  const isSleep = mode === 'sleep';

  function getPlan(): FocusPlan | null {
    if (mode === 'sleep') return wakeAt === null ? null : { mode, wakeAt };
    return mode === 'pomodoro' ? { mode, pomodoro } : { mode, minutes };
  }
  const plan = getPlan();

  function editTask(id: string): void {
    // The screen keeps the task as its target if the edit removes the timebox.
    setTaskId(id);
    setEditedTaskId(id);
  }

  function startSession(): void {
    if (!plan) return;
    const target = isSleep ? {} : { taskId: task?.id, timeboxId: timebox?.id, title };
    startFocusSession(context, { ...target, plan, blockEnabled });
    navigation.replace('FocusSession');
  }

  return (
    <Screen>
      <StackHeader title="Focus" backButton="close" />
      <ScreenScrollView>
        {openedTimebox && <TimeboxCard timebox={openedTimebox} title={title ?? ''} />}
        {!isTimeboxRunning && (
          <>
            <SegmentedControl
              options={openedTimebox ? FOCUS_MODES : ALL_MODES}
              value={mode}
              onChange={setMode}
            />
            {mode === 'single' && <LengthCard minutes={minutes} onChange={setChosenMinutes} />}
            {mode === 'pomodoro' && <PomodoroCard pomodoro={pomodoro} />}
            {isSleep && <SleepCard wakeTime={wakeTime} wakeAt={wakeAt} onChange={setWakeTime} />}
            {!openedTimebox && !isSleep && <TaskCard task={task} onChange={setTaskId} />}
            <BlockingRows />
            <SetupNotices hasAlerts={!isSleep} />
          </>
        )}
        {openedTimebox && !areActionsShown && (
          <ListGroup>
            <ListRow
              icon="create"
              title="Edit this timebox"
              subtitle="Move, resize, check or remove"
              trailing={<Icon name="chevron-down" size={18} tone="secondary" />}
              onPress={() => setAreActionsExpanded(true)}
            />
          </ListGroup>
        )}
        {openedTimebox && areActionsShown && (
          <View style={styles.actions}>
            <Typography variant="captionStrong" tone="secondary" role="heading" style={styles.actionsTitle}>
              This timebox
            </Typography>
            <TimeboxActions
              timeboxId={openedTimebox.id}
              onEditTask={editTask}
              onRemoved={navigation.goBack}
            />
          </View>
        )}
      </ScreenScrollView>
      <ScreenFooter>
        {isTimeboxRunning ? (
          <Button
            label="Back to the session"
            icon="timer-outline"
            onPress={() => navigation.replace('FocusSession')}
          />
        ) : (
          <Button
            label="Start"
            icon={isSleep ? 'moon' : 'play'}
            isDisabled={plan === null}
            onPress={() => requestStart(startSession, { hasAlerts: !isSleep })}
          />
        )}
      </ScreenFooter>
      {confirmationSheet}
      {editedTaskId !== null && <TaskSheet taskId={editedTaskId} onClose={() => setEditedTaskId(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
  actionsTitle: { paddingHorizontal: spacing.lg },
});
