import { useCallback, useEffect, useRef } from 'react';

import { useWorkspace } from '@/context/AccountContext';
import { useServices } from '@/context/ServicesContext';
import { useToday } from '@/context/TimeContext';
import { useShowToast } from '@/context/ToastContext';
import { getExpectedNotifications } from '@/domain/reminders/expectedNotifications';
import type { NotificationSources } from '@/domain/reminders/NotificationSources';
import { listEarlyReminderKeys } from '@/domain/reminders/timeboxNotifications';
import { useNotificationPermission } from '@/hooks/device/useNotificationPermission';
import { useOnForeground } from '@/hooks/device/useOnForeground';
import { useActivePhaseIndex } from '@/hooks/timers/useActiveTimer';
import { earlyReminderKeysValue } from '@/repositories/reminderSources';

import {
  clearNotifications,
  dismissStaleNotifications,
  presentTimerStatus,
  reconcileNotifications,
} from './reconcileNotifications';
import { useNotificationSources } from './useNotificationSources';

function useFailureHandler(): (error: unknown) => void {
  const { reportError } = useServices();
  const showToast = useShowToast();
  return useCallback(
    (error) => {
      reportError(error, 'updateNotifications');
      showToast({ message: 'Your reminders couldn’t be updated' });
    },
    [reportError, showToast],
  );
}

function useDismissStaleNotifications(sources: NotificationSources | null): void {
  const { notifier, clock, reportError } = useServices();
  const dismissStale = useCallback(() => {
    if (sources === null) return;
    dismissStaleNotifications(notifier, clock, sources).catch((error: unknown) =>
      reportError(error, 'dismissStaleNotifications'),
    );
  }, [notifier, clock, sources, reportError]);

  useEffect(dismissStale, [dismissStale]);
  useOnForeground(dismissStale);
  useEffect(() => notifier.subscribeToDeliveries(dismissStale), [notifier, dismissStale]);
}

/** Delivered notifications show task titles, which must not outlive Delete data. */
function useDismissOnWorkspaceChange(): void {
  const { notifier } = useServices();
  const handleFailure = useFailureHandler();
  const workspace = useWorkspace();
  const firstWorkspaceRef = useRef(workspace);
  useEffect(() => {
    if (workspace === firstWorkspaceRef.current) return;
    notifier.dismissDeliveredNotifications().catch(handleFailure);
  }, [notifier, workspace, handleFailure]);
}

/** Keeps the pending notifications and the timer on the lock screen equal to the stored state. */
export function useNotificationsEffect(): void {
  const { notifier, clock, reportError } = useServices();
  const { status: permissionStatus } = useNotificationPermission();
  const sources = useNotificationSources();
  const today = useToday();
  const phaseIndex = useActivePhaseIndex();
  const handleFailure = useFailureHandler();
  const { localValues } = useWorkspace();
  const isFirstPassRef = useRef(true);
  const presentedStatusRef = useRef<string>(undefined);

  const updateNotifications = useCallback(() => {
    if (sources === null) return;
    const now = clock.getNow();
    const { pending, timerStatus } = getExpectedNotifications(sources, now);

    // On Android, presenting it on each write would bring back a status that the user swiped away.
    if (JSON.stringify(timerStatus) !== presentedStatusRef.current) {
      presentedStatusRef.current = JSON.stringify(timerStatus);
      presentTimerStatus(notifier, timerStatus).catch((error: unknown) =>
        reportError(error, 'presentTimerStatus'),
      );
    }

    if (permissionStatus === undefined) return;
    const expected = permissionStatus === 'granted' ? pending : [];
    const earlyReminderKeys = listEarlyReminderKeys(sources, expected, now);
    if (earlyReminderKeys.join() !== sources.earlyReminderKeys.join()) {
      localValues.setValue(earlyReminderKeysValue, earlyReminderKeys);
    }
    // A force stop on Android removes the alarms, although expo-notifications still lists them as pending.
    const options = { shouldRescheduleAll: isFirstPassRef.current };
    isFirstPassRef.current = false;
    reconcileNotifications(notifier, clock, expected, options).catch(handleFailure);
  }, [notifier, clock, reportError, localValues, sources, permissionStatus, handleFailure]);

  useDismissOnWorkspaceChange();
  // Android shows no status before the permission, and a change of workspace dismisses it.
  useEffect(() => {
    presentedStatusRef.current = undefined;
  }, [permissionStatus, localValues]);
  // A new day and a resume extend the schedule, and retry a failed pass.
  useEffect(updateNotifications, [updateNotifications, today, phaseIndex]);
  useOnForeground(() => {
    presentedStatusRef.current = undefined;
    updateNotifications();
  });
  useDismissStaleNotifications(sources);
}

export function useClearNotificationsEffect(): void {
  const { notifier } = useServices();
  const handleFailure = useFailureHandler();
  useEffect(() => {
    clearNotifications(notifier).catch(handleFailure);
  }, [notifier, handleFailure]);
}
