import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { TimerControl } from '@/components/timers/TimerControl';
import { TimerHeader, TimerHeaderText } from '@/components/timers/TimerHeader';
import { TimerLayout } from '@/components/timers/TimerLayout';
import { usePauseAction } from '@/components/timers/usePauseAction';
import { useShowUndoToast } from '@/context/ToastContext';
import { formatTaskNames } from '@/domain/tasks/taskMessages';
import { getAutoEndAt, getPhaseEndAt } from '@/domain/timers/countdown';
import { formatDurationMs, getTimerTitle } from '@/domain/timers/formatting';
import type { FocusTimer, Phase } from '@/domain/timers/timer';
import { endPhase, extendPhase } from '@/domain/timers/transitions';
import { useFormatTime } from '@/hooks/schedule/useFormatTime';
import { useRecords } from '@/hooks/store/useRecords';
import { useWriteContext } from '@/hooks/store/useWriteContext';
import { useCurrentPhase } from '@/hooks/timers/useCountdownValue';
import { finishFocusSession } from '@/repositories/focusCompletion';
import { endFocusSession, updateTimer } from '@/repositories/timers';

import { BlockingBanner, BlockingStatus } from './BlockingStatus';
import { getSessionAppearance } from './getSessionAppearance';
import { TaskStepCard } from './TaskStepCard';

const EXTENSION_MINUTES = 5;
const REST_TITLES: Partial<Record<Phase['kind'], string>> = { break: 'Take a breather', sleep: 'Rest well' };
const BREAK_APPEARANCE = { icon: 'cafe', color: 'blue' } as const;

export function RunningSession({ timer }: { timer: FocusTimer }): ReactElement {
  const navigation = useNavigation();
  const context = useWriteContext();
  const showUndoToast = useShowUndoToast();
  const formatTime = useFormatTime();
  const pauseAction = usePauseAction(timer);
  const task = useRecords((records) => (timer.taskId ? records.getRecord('task', timer.taskId) : undefined));
  const { phase, phaseIndex } = useCurrentPhase(timer);
  const isBreak = phase.kind === 'break';
  const isSleep = phase.kind === 'sleep';
  const { icon, color } = isBreak ? BREAK_APPEARANCE : getSessionAppearance(timer, task);

  function getSubtitle(): string {
    const phaseEndAt = getPhaseEndAt(timer, phaseIndex);
    if (phaseEndAt === null) return `Paused · resume by ${formatTime(getAutoEndAt(timer))}`;
    if (isSleep) return `Ends silently at ${formatTime(phaseEndAt)}`;
    if (isBreak) return `Back to focus at ${formatTime(phaseEndAt)}`;
    const isLastPhase = phaseIndex === timer.phases.length - 1;
    return `of ${formatDurationMs(phase.durationMs)} · ${isLastPhase ? 'ends' : 'break'} at ${formatTime(phaseEndAt)}`;
  }

  function finishSession(): void {
    const { isWorkDone, undo } = finishFocusSession(context, timer);
    const title = getTimerTitle(timer);
    showUndoToast(isWorkDone ? `Completed ${formatTaskNames([{ title }])}` : 'Session finished', undo);
  }

  function skipBreak(): void {
    updateTimer(context, (current, now) => endPhase(current, now, { phaseIndex, isSkipped: true }));
  }

  const endControl = (
    <TimerControl
      icon="stop"
      label="End"
      onPress={() => showUndoToast('Ended early', endFocusSession(context, timer))}
    />
  );
  const controls = (
    <>
      {endControl}
      <TimerControl {...pauseAction} />
      <TimerControl
        icon="add"
        isRepeatable
        label={`${EXTENSION_MINUTES} min`}
        accessibilityLabel={`Add ${EXTENSION_MINUTES} minutes`}
        onPress={() => updateTimer(context, (current, now) => extendPhase(current, now, EXTENSION_MINUTES))}
      />
      {isBreak ? (
        <TimerControl
          icon="play-skip-forward"
          label="Skip"
          accessibilityLabel="Skip break"
          primaryColor={color}
          onPress={skipBreak}
        />
      ) : (
        <TimerControl icon="checkmark" label="Done" primaryColor={color} onPress={finishSession} />
      )}
    </>
  );

  const header = (
    <TimerHeader
      action={{
        icon: 'create-outline',
        accessibilityLabel: 'Capture a thought',
        onPress: () => navigation.navigate('Capture'),
      }}
    >
      <BlockingStatus timer={timer} fallback={<TimerHeaderText>{phase.title}</TimerHeaderText>} />
    </TimerHeader>
  );

  return (
    <TimerLayout
      timer={timer}
      icon={icon}
      color={color}
      header={header}
      title={REST_TITLES[phase.kind] ?? getTimerTitle(timer)}
      subtitle={getSubtitle()}
      controls={isSleep ? endControl : controls}
    >
      {timer.blockEnabled && <BlockingBanner />}
      {task && !isBreak && <TaskStepCard task={task} />}
    </TimerLayout>
  );
}
