import { useCallback, useEffect, useMemo } from 'react';

import { useServices } from '@/context/ServicesContext';
import { appearanceValue } from '@/context/ThemeContext';
import { useShowToast } from '@/context/ToastContext';
import { getBlockingIntervals } from '@/domain/timers/blockingIntervals';
import { getTimerTitle } from '@/domain/timers/formatting';
import { useActiveTimer } from '@/hooks/timers/useActiveTimer';
import { useEntitlement } from '@/hooks/pro/useEntitlement';
import { useDeviceValue, useLocalValue } from '@/hooks/store/useLocalValue';
import { useOnForeground } from '@/hooks/device/useOnForeground';
import { useIsHistoryLoaded } from '@/hooks/store/useRecords';
import { useWriteContext } from '@/hooks/store/useWriteContext';
import { blockRulesValue } from '@/repositories/blockList';
import { setBlockedAttempts } from '@/repositories/focusSessions';
import type { BlockingSession } from '@/services/blocker/Blocker';

/** Null without a session that blocks now: none is running, it is paused, or the account has no Pro. */
function useBlockingSession(): BlockingSession | null {
  const timer = useActiveTimer();
  const entitlement = useEntitlement();
  const [rules] = useLocalValue(blockRulesValue);
  const [appearance] = useDeviceValue(appearanceValue);
  return useMemo(() => {
    const intervals = getBlockingIntervals(timer);
    if (timer === null || intervals.length === 0 || !entitlement?.pro) return null;
    return {
      id: timer.id,
      title: getTimerTitle(timer),
      packageNames: rules.map(({ packageName }) => packageName),
      intervals,
      proExpiresAt: entitlement.expiresAt,
      appearance,
      focusUrl: 'tidebox://focus',
    };
  }, [timer, entitlement, rules, appearance]);
}

/** Passes the running session to the blocker, and copies the blocker's attempt count to its record. */
export function useBlockerEffect(): void {
  const { blocker, reportError } = useServices();
  const context = useWriteContext();
  const showToast = useShowToast();
  const session = useBlockingSession();
  const isHistoryLoaded = useIsHistoryLoaded();

  useEffect(() => {
    blocker.setSession(session).catch((error: unknown) => {
      reportError(error, 'setBlockingSession');
      showToast({ message: 'App blocking couldn’t be updated.' });
    });
  }, [blocker, session, reportError, showToast]);

  const copyAttemptCount = useCallback(async () => {
    try {
      const attempts = await blocker.getAttempts();
      if (attempts === null) return;
      if (context.records.getRecord('focusSession', attempts.sessionId)) {
        setBlockedAttempts(context, attempts.sessionId, attempts.count);
      } else if (isHistoryLoaded) {
        // The session was removed by Delete data, or belongs to another account.
        await blocker.clearAttempts();
      }
    } catch (error) {
      reportError(error, 'copyAttemptCount');
    }
  }, [blocker, context, isHistoryLoaded, reportError]);

  useOnForeground(() => void copyAttemptCount());
  // In split screen the app stays in the foreground, so a change of `session` also copies the count.
  useEffect(() => void copyAttemptCount(), [copyAttemptCount, session]);
}

export function useClearBlockerEffect(): void {
  const { blocker, reportError } = useServices();
  useEffect(() => {
    Promise.all([blocker.setSession(null), blocker.clearAttempts()]).catch((error: unknown) =>
      reportError(error, 'clearBlocker'),
    );
  }, [blocker, reportError]);
}
