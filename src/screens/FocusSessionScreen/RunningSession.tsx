import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { CountdownRing } from '@/components/timers/CountdownRing';
import { EndTimerSheet } from '@/components/timers/EndTimerSheet';
import { PhaseSegments } from '@/components/timers/PhaseSegments';
import { TimerControl } from '@/components/timers/TimerControl';
import { TimerLayout } from '@/components/timers/TimerLayout';
import { usePauseAction } from '@/components/timers/usePauseAction';
import { PHASE_TONES } from '@/components/timers/usePhaseColor';
import { IconButton } from '@/components/ui';
import { getAutoEndAt, getPhaseEndAt } from '@/domain/timers/countdown';
import { getTimerTitle } from '@/domain/timers/formatting';
import type { FocusTimer, Phase } from '@/domain/timers/timer';
import { endPhase, extendPhase } from '@/domain/timers/transitions';
import { useCurrentPhase } from '@/hooks/timers/useCountdownValue';
import { useFormatTime } from '@/hooks/schedule/useFormatTime';
import { useWriteContext } from '@/hooks/store/useWriteContext';
import { updateTimer } from '@/repositories/timers';

import { BlockingStatus } from './BlockingStatus';

const EXTENSION_MINUTES = 5;
const REST_TITLES: Partial<Record<Phase['kind'], string>> = { break: 'Take a breather', sleep: 'Rest well' };

export function RunningSession({ timer }: { timer: FocusTimer }): ReactElement {
  const navigation = useNavigation();
  const context = useWriteContext();
  const formatTime = useFormatTime();
  const pauseAction = usePauseAction(timer);
  const [isEndSheetOpen, setIsEndSheetOpen] = useState(false);
  const { phase, phaseIndex } = useCurrentPhase(timer);
  const isSleep = phase.kind === 'sleep';

  function getSubtitle(): string {
    const phaseEndAt = getPhaseEndAt(timer, phaseIndex);
    if (phaseEndAt === null) return `Resume by ${formatTime(getAutoEndAt(timer))} to keep this session`;
    if (isSleep) return `Ends silently at ${formatTime(phaseEndAt)}`;
    if (phase.kind === 'break') return `Back to focus at ${formatTime(phaseEndAt)}`;
    const isLastPhase = phaseIndex === timer.phases.length - 1;
    return `${isLastPhase ? 'Ends' : 'Break'} at ${formatTime(phaseEndAt)}`;
  }

  const endControl = (
    <TimerControl
      icon="stop"
      label="End"
      tone={isSleep ? 'routine' : undefined}
      onPress={() => setIsEndSheetOpen(true)}
    />
  );
  const controls = (
    <>
      {endControl}
      <TimerControl {...pauseAction} tone={PHASE_TONES[phase.kind]} />
      {phase.kind === 'break' ? (
        <TimerControl
          icon="play-skip-forward"
          label="Skip break"
          onPress={() =>
            updateTimer(context, (current, now) => endPhase(current, now, { phaseIndex, isSkipped: true }))
          }
        />
      ) : (
        <TimerControl
          icon="add"
          isRepeatable
          label={`${EXTENSION_MINUTES} min`}
          accessibilityLabel={`Add ${EXTENSION_MINUTES} minutes`}
          onPress={() => updateTimer(context, (current, now) => extendPhase(current, now, EXTENSION_MINUTES))}
        />
      )}
    </>
  );

  return (
    <TimerLayout
      headerTitle={phase.title}
      headerAction={
        <IconButton
          icon="create-outline"
          accessibilityLabel="Capture a thought"
          onPress={() => navigation.navigate('Capture')}
        />
      }
      title={REST_TITLES[phase.kind] ?? getTimerTitle(timer)}
      subtitle={getSubtitle()}
      controls={isSleep ? endControl : controls}
    >
      <CountdownRing countdown={timer} phase={phase} />
      {timer.phases.length > 1 && <PhaseSegments countdown={timer} kind="focus" />}
      {timer.blockEnabled && <BlockingStatus />}
      {isEndSheetOpen && (
        <EndTimerSheet
          noun="session"
          message={
            isSleep
              ? 'You can start another whenever you like.'
              : 'The minutes you’ve focused so far still count.'
          }
          onClose={() => setIsEndSheetOpen(false)}
        />
      )}
    </TimerLayout>
  );
}
