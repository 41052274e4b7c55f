import { getCountdownPosition } from '@/domain/timers/countdown';
import type { Timer } from '@/domain/timers/timer';
import { timerValue } from '@/repositories/timers';
import { useLocalValue } from '@/hooks/store/useLocalValue';

import { useCountdownValue } from './useCountdownValue';

/** This device's running or paused timer. The reference changes on a transition, never on a tick. */
export function useActiveTimer(): Timer | null {
  const [timer] = useLocalValue(timerValue);
  return timer?.endedAt === null ? timer : null;
}

/** The index of the active timer's current phase, or 0 without a timer. */
export function useActivePhaseIndex(): number {
  const timer = useActiveTimer();
  return useCountdownValue(timer, (now) => (timer ? getCountdownPosition(timer, now).phaseIndex : 0));
}
