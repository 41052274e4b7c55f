import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { isEveryStepDone } from '@/domain/routines/routineTimer';
import { isCompleted } from '@/domain/timers/countdown';
import { getTimerTitle } from '@/domain/timers/formatting';
import type { Timer } from '@/domain/timers/timer';
import { useWriteContext } from '@/hooks/store/useWriteContext';
import { dismissTimerSummary } from '@/repositories/timers';
import { TIMER_ROUTES } from '@/components/timers/timerRoutes';

import { CardLayout } from './CardLayout';
import { useFocusTone } from './useFocusTone';

/** Leads to the summary of a timer that ended while it was minimised or the app was closed. */
export function EndedTimerCard({ timer }: { timer: Timer }): ReactElement {
  const navigation = useNavigation();
  const context = useWriteContext();
  const focusTone = useFocusTone(timer.kind === 'focus' ? timer.taskId : null);
  const isRoutine = timer.kind === 'routine';
  const isComplete = timer.kind === 'routine' ? isEveryStepDone(timer) : isCompleted(timer);
  return (
    <CardLayout
      tone={isRoutine ? 'routine' : focusTone}
      icon={isComplete ? 'checkmark' : 'flag'}
      status={`${isRoutine ? 'Routine' : 'Session'} ${isComplete ? 'complete' : 'ended'}`}
      title={getTimerTitle(timer)}
      detail="See how it went"
      onPress={() => navigation.navigate(TIMER_ROUTES[timer.kind])}
      action={{ icon: 'close', label: 'Dismiss', onPress: () => dismissTimerSummary(context) }}
    />
  );
}
