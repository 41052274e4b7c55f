import { useState, type ReactElement } from 'react';

import { ConfirmSheet } from '@/components/ui';
import { useToastStore } from '@/context/ToastContext';
import { getTimerTitle } from '@/domain/timers/formatting';
import { useActiveTimer } from '@/hooks/timers/useActiveTimer';
import { useNotificationPermission } from '@/hooks/device/useNotificationPermission';

interface TimerStarter {
  /** Calls `start` at once, or after the user agrees to end the active timer. */
  requestStart: (start: () => void, options: { hasAlerts: boolean }) => void;
  /** The caller renders it. */
  confirmationSheet: ReactElement | null;
}

export function useStartTimer(): TimerStarter {
  const toastStore = useToastStore();
  const activeTimer = useActiveTimer();
  const { status, requestPermission } = useNotificationPermission();
  const [pendingStart, setPendingStart] = useState<{ start: () => void; activeTitle: string } | null>(null);

  function requestStart(start: () => void, { hasAlerts }: { hasAlerts: boolean }): void {
    function startAndRequestPermission(): void {
      // An Undo of the previous timer's end cannot work once it is replaced.
      toastStore.setState({ toast: null });
      start();
      if (hasAlerts && status === 'undetermined') void requestPermission();
    }
    if (activeTimer)
      setPendingStart({ start: startAndRequestPermission, activeTitle: getTimerTitle(activeTimer) });
    else startAndRequestPermission();
  }

  const confirmationSheet = pendingStart && (
    <ConfirmSheet
      title="One timer at a time"
      message={`“${pendingStart.activeTitle}” is still going. End it and start this one? What you’ve done so far is kept.`}
      confirmLabel="End it and start"
      cancelLabel="Keep it going"
      onConfirm={() => {
        setPendingStart(null);
        pendingStart.start();
      }}
      onCancel={() => setPendingStart(null)}
    />
  );
  return { requestStart, confirmationSheet };
}
