import { useCallback } from 'react';

import { useScreenSnapshot } from '@/context/ScreenActivityContext';
import { useServices } from '@/context/ServicesContext';
import type { Instant } from '@/contracts/records';
import { MINUTE_MS } from '@/domain/dates/wallClock';
import { getCountdownPosition, getTickDelayMs } from '@/domain/timers/countdown';
import type { Countdown, Phase } from '@/domain/timers/timer';
import { subscribeToForeground } from '@/hooks/device/useOnForeground';
import type { Clock } from '@/services/clock/Clock';

function subscribeToTicks(countdown: Countdown, clock: Clock, listener: () => void): () => void {
  let timeout: ReturnType<typeof setTimeout>;
  function scheduleTick(): void {
    timeout = setTimeout(emitTick, getTickDelayMs(countdown, clock.getNow()));
  }
  function emitTick(): void {
    clearTimeout(timeout);
    scheduleTick();
    listener();
  }
  scheduleTick();
  // Timeouts do not run in the background.
  const unsubscribe = subscribeToForeground(emitTick);
  return () => {
    clearTimeout(timeout);
    unsubscribe();
  };
}

/** Evaluates `select` on each tick of `countdown`, and re-renders only when its result changes. */
export function useCountdownValue<Value extends number | boolean>(
  countdown: Countdown | null,
  select: (now: Instant) => Value,
): Value {
  const { clock } = useServices();
  const subscribe = useCallback(
    (listener: () => void) => (countdown ? subscribeToTicks(countdown, clock, listener) : () => {}),
    [countdown, clock],
  );
  return useScreenSnapshot(subscribe, () => select(clock.getNow()));
}

/** Re-renders when the phase changes. */
export function useCurrentPhase(countdown: Countdown): { phase: Phase; phaseIndex: number } {
  const phaseIndex = useCountdownValue(countdown, (now) => getCountdownPosition(countdown, now).phaseIndex);
  const phase = countdown.phases[phaseIndex];
  if (!phase) throw new RangeError(`phaseIndex ${phaseIndex} is outside the countdown's phases`);
  return { phase, phaseIndex };
}

/** The minutes left in the current phase, rounded up. Re-renders once a minute. */
export function useRemainingMinutes(countdown: Countdown): number {
  return useCountdownValue(countdown, (now) =>
    Math.ceil(getCountdownPosition(countdown, now).remainingMs / MINUTE_MS),
  );
}
