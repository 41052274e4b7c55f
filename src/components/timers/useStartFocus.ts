import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { MINUTE_MS } from '@/domain/dates/wallClock';
import { useIsBlockingEnabled } from '@/hooks/device/useBlocking';
import { useWriteContext } from '@/hooks/store/useWriteContext';
import { getFocusTarget, type FocusTargetIds } from '@/repositories/focusTarget';
import { startFocusSession } from '@/repositories/timers';

import { useStartTimer } from './useStartTimer';

interface StartOptions {
  /** Defaults to the timebox's length, else to the setting. */
  minutes?: number;
  leadingBreakMinutes?: number;
}

interface FocusStarter {
  /** Starts a session and opens its screen. */
  startFocus: (targetIds: FocusTargetIds, options?: StartOptions) => void;
  /** The caller renders it. */
  confirmationSheet: ReactElement | null;
}

/** Starts focus without the set-up screen, with the last blocking choice. */
export function useStartFocus(): FocusStarter {
  const navigation = useNavigation();
  const context = useWriteContext();
  const blockEnabled = useIsBlockingEnabled();
  const { requestStart, confirmationSheet } = useStartTimer();

  function startFocus(
    targetIds: FocusTargetIds,
    { minutes, leadingBreakMinutes = 0 }: StartOptions = {},
  ): void {
    function startSession(): void {
      const focusStart = context.clock.getNow() + leadingBreakMinutes * MINUTE_MS;
      const { task, timebox, title, defaultMinutes } = getFocusTarget(context.records, targetIds, focusStart);
      startFocusSession(context, {
        taskId: task?.id,
        timeboxId: timebox?.id,
        title,
        plan: { mode: 'single', minutes: minutes ?? defaultMinutes, leadingBreakMinutes },
        blockEnabled,
      });
      navigation.navigate('FocusSession');
    }
    requestStart(startSession, { hasAlerts: true });
  }

  return { startFocus, confirmationSheet };
}
