import { useCallback, useEffect } from 'react';

import { useWorkspace } from '@/context/AccountContext';
import { useServices } from '@/context/ServicesContext';
import { useIs24HourClock, useTimeZone } from '@/context/TimeContext';
import { getTimerStatus } from '@/domain/reminders/timerStatus';
import { getCountdownPosition } from '@/domain/timers/countdown';
import { useNotificationPermission } from '@/hooks/device/useNotificationPermission';
import { useOnForeground } from '@/hooks/device/useOnForeground';
import { useActiveTimer } from '@/hooks/timers/useActiveTimer';
import { useCountdownValue } from '@/hooks/timers/useCountdownValue';

import { presentTimerStatus } from './reconcileNotifications';

/** Keeps the timer on the lock screen equal to the stored one. */
export function useTimerStatusEffect(): void {
  const { notifier, clock, reportError } = useServices();
  const workspace = useWorkspace();
  const timer = useActiveTimer();
  const phaseIndex = useCountdownValue(timer, (now) =>
    timer ? getCountdownPosition(timer, now).phaseIndex : 0,
  );
  const timeZone = useTimeZone();
  const is24HourClock = useIs24HourClock();
  const { status: permissionStatus } = useNotificationPermission();

  const updateStatus = useCallback(() => {
    const status = getTimerStatus({ timer, timeZone, is24HourClock }, clock.getNow());
    presentTimerStatus(notifier, status).catch((error: unknown) => reportError(error, 'presentTimerStatus'));
  }, [notifier, clock, reportError, timer, timeZone, is24HourClock]);

  // Android shows nothing before the permission, and a change of workspace dismisses every notification.
  useEffect(updateStatus, [updateStatus, phaseIndex, permissionStatus, workspace]);
  useOnForeground(updateStatus);
}
