import type { Timer } from '@/domain/timers/timer';
import { timerValue } from '@/repositories/timers';
import { useLocalValue } from '@/hooks/store/useLocalValue';

/** This device's running or paused timer. The reference changes on a transition, never on a tick. */
export function useActiveTimer(): Timer | null {
  const [timer] = useLocalValue(timerValue);
  return timer?.endedAt === null ? timer : null;
}
