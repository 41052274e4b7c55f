import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui';
import { getPhaseEndAt } from '@/domain/timers/countdown';
import { getTimerTitle } from '@/domain/timers/formatting';
import type { Timer } from '@/domain/timers/timer';
import { useCurrentPhase } from '@/hooks/timers/useCountdownValue';
import { useFormatTime } from '@/hooks/schedule/useFormatTime';
import { TimerCardLayout } from '@/components/timers/TimerCardLayout';
import { TIMER_ROUTES } from '@/components/timers/timerRoutes';
import { usePauseAction } from '@/components/timers/usePauseAction';
import { PHASE_TONES } from '@/components/timers/usePhaseColor';

import { CompactCountdownRing } from './CompactCountdownRing';

export function RunningTimerCard({ timer, nextLabel }: { timer: Timer; nextLabel?: string }): ReactElement {
  const navigation = useNavigation();
  const { icon, label, onPress } = usePauseAction(timer);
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
  return (
    <TimerCardLayout
      leading={<CompactCountdownRing countdown={timer} phase={phase} />}
      status={phaseEndAt === null ? 'Paused' : `${activity} until ${formatTime(phaseEndAt)}`}
      title={isRoutine ? phase.title : getTimerTitle(timer)}
      detail={isRoutine ? timer.title : nextLabel}
      tone={PHASE_TONES[phase.kind]}
      onPress={() => navigation.navigate(TIMER_ROUTES[timer.kind])}
    >
      {phase.kind !== 'sleep' && (
        <IconButton variant="tinted" icon={icon} accessibilityLabel={label} onPress={onPress} />
      )}
    </TimerCardLayout>
  );
}
