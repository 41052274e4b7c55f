import { useEffect } from 'react';

import { getAutoEndAt, getCountdownPosition } from '@/domain/timers/countdown';
import { useActiveTimer } from '@/hooks/timers/useActiveTimer';
import { useCountdownValue } from '@/hooks/timers/useCountdownValue';
import { useIsHistoryLoaded } from '@/hooks/store/useRecords';
import { useWriteContext } from '@/hooks/store/useWriteContext';
import { recordTimerProgress } from '@/repositories/timers';

/** Records each phase end and the end of the timer, also those that passed while the app was closed. */
export function useTimerEffect(): void {
  const context = useWriteContext();
  const timer = useActiveTimer();
  const phaseIndex = useCountdownValue(timer, (now) =>
    timer ? getCountdownPosition(timer, now).phaseIndex : 0,
  );
  const isDue = useCountdownValue(timer, (now) => timer !== null && now >= getAutoEndAt(timer));
  // After days away, the session and its timebox are outside the records that load first.
  const isHistoryLoaded = useIsHistoryLoaded();

  useEffect(() => {
    if (isHistoryLoaded && (isDue || phaseIndex > 0)) recordTimerProgress(context);
  }, [context, isHistoryLoaded, isDue, phaseIndex]);
}
