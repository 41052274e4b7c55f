import { useEffect } from 'react';

import { getAutoEndAt } from '@/domain/timers/countdown';
import { useActivePhaseIndex, useActiveTimer } from '@/hooks/timers/useActiveTimer';
import { useCountdownValue } from '@/hooks/timers/useCountdownValue';
import { useLocalValue } from '@/hooks/store/useLocalValue';
import { useRecords } from '@/hooks/store/useRecords';
import { useWriteContext } from '@/hooks/store/useWriteContext';
import { recordTimerProgress, timerValue } from '@/repositories/timers';
import { getTimerTarget, reconcileTimer } from '@/repositories/timerTarget';

/**
 * Records each phase end and the end of the timer, also those that passed while the app was closed. A focus
 * timer follows a check, delete or rename of its task, from this device or from sync. It needs the history,
 * because after days away the session and its timebox are outside the records that load first.
 */
export function useTimerEffect(): void {
  const context = useWriteContext();
  const timer = useActiveTimer();
  const phaseIndex = useActivePhaseIndex();
  const isDue = useCountdownValue(timer, (now) => timer !== null && now >= getAutoEndAt(timer));
  // An ended timer is followed too, because an undo can continue it.
  const [latestTimer] = useLocalValue(timerValue);
  const target = useRecords((records) =>
    latestTimer?.kind === 'focus' ? getTimerTarget(records, latestTimer) : undefined,
  );

  useEffect(() => {
    if (isDue || phaseIndex > 0) recordTimerProgress(context);
  }, [context, isDue, phaseIndex]);

  useEffect(() => {
    if (target) reconcileTimer(context);
  }, [context, target]);
}
