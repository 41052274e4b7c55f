import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { getPhaseEndAt } from '@/domain/timers/countdown';
import { getTimerTitle } from '@/domain/timers/formatting';
import type { Timer } from '@/domain/timers/timer';
import { useCurrentPhase } from '@/hooks/timers/useCountdownValue';
import { useFormatTime } from '@/hooks/schedule/useFormatTime';
import { TIMER_ROUTES } from '@/components/timers/timerRoutes';
import { usePauseAction } from '@/components/timers/usePauseAction';
import { PHASE_TONES } from '@/components/timers/phaseTones';

import { CardLayout } from './CardLayout';
import { CompactCountdownRing } from './CompactCountdownRing';
import { useFocusTone } from './useFocusTone';

export function RunningTimerCard({ timer, nextLabel }: { timer: Timer; nextLabel?: string }): ReactElement {
  const navigation = useNavigation();
  const pauseAction = usePauseAction(timer);
  const focusTone = useFocusTone(timer.kind === 'focus' ? timer.taskId : null);
  const formatTime = useFormatTime();
  const { phase, phaseIndex } = useCurrentPhase(timer);
  const phaseEndAt = getPhaseEndAt(timer, phaseIndex);
  const activity = {
    focus: 'Focusing',
    break: 'On a break',
    sleep: 'Resting',
    step: `Step ${phaseIndex + 1} of ${timer.phases.length}`,
  }[phase.kind];
  const isRoutine = timer.kind === 'routine';
  const tone = phase.kind === 'focus' ? focusTone : PHASE_TONES[phase.kind];
  return (
    <CardLayout
      tone={tone}
      icon="timer"
      leading={<CompactCountdownRing countdown={timer} phase={phase} tone={tone} />}
      status={phaseEndAt === null ? 'Paused' : `${activity} until ${formatTime(phaseEndAt)}`}
      title={isRoutine ? phase.title : getTimerTitle(timer)}
      detail={isRoutine ? timer.title : nextLabel}
      onPress={() => navigation.navigate(TIMER_ROUTES[timer.kind])}
      action={phase.kind === 'sleep' ? undefined : pauseAction}
    />
  );
}
