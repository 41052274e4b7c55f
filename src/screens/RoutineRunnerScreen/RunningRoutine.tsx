import { useIsFocused } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { useState, type ReactElement } from 'react';

import { TimerAlertsOffBanner } from '@/components/reminders/TimerAlertsOffBanner';
import { TimerControl } from '@/components/timers/TimerControl';
import { TimerHeader, TimerHeaderText } from '@/components/timers/TimerHeader';
import { TimerLayout } from '@/components/timers/TimerLayout';
import { usePauseAction } from '@/components/timers/usePauseAction';
import { getTaskAppearance } from '@/domain/tasks/taskAppearance';
import { getAutoEndAt, isPaused } from '@/domain/timers/countdown';
import type { RoutineTimer } from '@/domain/timers/timer';
import { endPhase, extendPhase } from '@/domain/timers/transitions';
import { useCurrentPhase } from '@/hooks/timers/useCountdownValue';
import { useFormatTime } from '@/hooks/schedule/useFormatTime';
import { useWriteContext } from '@/hooks/store/useWriteContext';
import { updateTimer } from '@/repositories/timers';

import { EndRoutineSheet } from './EndRoutineSheet';
import { NextStepCard } from './NextStepCard';

/** Prevents the screen from locking while it is mounted. */
function KeepAwake(): null {
  // Releasing the lock rejects when Android has already destroyed the activity.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

export function RunningRoutine({ timer }: { timer: RoutineTimer }): ReactElement {
  const context = useWriteContext();
  const isFocused = useIsFocused();
  const formatTime = useFormatTime();
  const pauseAction = usePauseAction(timer);
  const [isEndSheetOpen, setIsEndSheetOpen] = useState(false);
  const { phase, phaseIndex } = useCurrentPhase(timer);
  const { icon, color } = getTaskAppearance(phase);
  const stepLabel = `Step ${phaseIndex + 1}`;
  const endLabel = `${isPaused(timer) ? 'Paused, resume by' : 'Finish at'} ${formatTime(getAutoEndAt(timer))}`;

  function endStep({ isSkipped }: { isSkipped: boolean }): void {
    updateTimer(context, (current, now) => endPhase(current, now, { phaseIndex, isSkipped }));
  }

  const controls = (
    <>
      <TimerControl {...pauseAction} />
      <TimerControl
        icon="add"
        isRepeatable
        label="1 min"
        accessibilityLabel="Add a minute"
        onPress={() => updateTimer(context, (current, now) => extendPhase(current, now, 1))}
      />
      <TimerControl
        icon="play-skip-forward"
        label="Skip"
        accessibilityLabel="Skip step"
        accessibilityHint={stepLabel}
        onPress={() => endStep({ isSkipped: true })}
      />
      <TimerControl
        icon="checkmark"
        label="Done"
        accessibilityLabel="Step done"
        accessibilityHint={stepLabel}
        primaryColor={color}
        onPress={() => endStep({ isSkipped: false })}
      />
    </>
  );

  return (
    <TimerLayout
      timer={timer}
      icon={icon}
      color={color}
      header={
        <TimerHeader
          action={{ icon: 'stop', accessibilityLabel: 'End', onPress: () => setIsEndSheetOpen(true) }}
        >
          <TimerHeaderText>{timer.title}</TimerHeaderText>
        </TimerHeader>
      }
      title={phase.title}
      subtitle={`${stepLabel} of ${timer.phases.length} · ${endLabel}`}
      controls={controls}
    >
      {isFocused && !isPaused(timer) && <KeepAwake />}
      <TimerAlertsOffBanner />
      <NextStepCard nextPhase={timer.phases[phaseIndex + 1]} tideColor={color} />
      {isEndSheetOpen && <EndRoutineSheet onClose={() => setIsEndSheetOpen(false)} />}
    </TimerLayout>
  );
}
