import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconBadge, IconButton } from '@/components/ui';
import { isCompleted } from '@/domain/timers/countdown';
import { getTimerTitle } from '@/domain/timers/formatting';
import type { Timer } from '@/domain/timers/timer';
import { useWriteContext } from '@/hooks/store/useWriteContext';
import { dismissTimerSummary } from '@/repositories/timers';
import { CARD_RING_SIZE, TimerCardLayout } from '@/components/timers/TimerCardLayout';
import { TIMER_ROUTES } from '@/components/timers/timerRoutes';

/** Leads to the summary of a timer that ended while it was minimised or the app was closed. */
export function EndedTimerCard({ timer }: { timer: Timer }): ReactElement {
  const navigation = useNavigation();
  const context = useWriteContext();
  const isRoutine = timer.kind === 'routine';
  const tone = isRoutine ? 'routine' : 'accent';
  return (
    <TimerCardLayout
      leading={
        <IconBadge name={isCompleted(timer) ? 'checkmark' : 'flag'} tone={tone} size={CARD_RING_SIZE} />
      }
      status={`${isRoutine ? 'Routine' : 'Session'} ${isCompleted(timer) ? 'complete' : 'ended'}`}
      title={getTimerTitle(timer)}
      detail="See how it went"
      tone={tone}
      onPress={() => navigation.navigate(TIMER_ROUTES[timer.kind])}
    >
      <IconButton
        icon="close"
        variant="plain"
        accessibilityLabel="Dismiss"
        onPress={() => dismissTimerSummary(context)}
      />
    </TimerCardLayout>
  );
}
