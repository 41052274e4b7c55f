import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useIsBlockingEnabled } from '@/hooks/device/useBlocking';
import { useWriteContext } from '@/hooks/store/useWriteContext';
import { getFocusTarget, type FocusTargetIds } from '@/repositories/focusTarget';
import { startFocusSession } from '@/repositories/timers';

import { useStartTimer } from './useStartTimer';

interface FocusStarter {
  /** Starts a session and opens its screen. `minutes` defaults to the timebox's length, else to the setting. */
  startFocus: (targetIds: FocusTargetIds, minutes?: number) => void;
  /** The caller renders it. */
  confirmationSheet: ReactElement | null;
}

/** Starts focus without the set-up screen, with the last blocking choice. */
export function useStartFocus(): FocusStarter {
  const navigation = useNavigation();
  const context = useWriteContext();
  const blockEnabled = useIsBlockingEnabled();
  const { requestStart, confirmationSheet } = useStartTimer();

  function startFocus(targetIds: FocusTargetIds, minutes?: number): void {
    function startSession(): void {
      const now = context.clock.getNow();
      const { task, timebox, title, defaultMinutes } = getFocusTarget(context.records, targetIds, now);
      startFocusSession(context, {
        taskId: task?.id,
        timeboxId: timebox?.id,
        title,
        plan: { mode: 'single', minutes: minutes ?? defaultMinutes },
        blockEnabled,
      });
      navigation.navigate('FocusSession');
    }
    requestStart(startSession, { hasAlerts: true });
  }

  return { startFocus, confirmationSheet };
}
