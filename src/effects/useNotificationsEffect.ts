import { useLinkTo } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';

import { useWorkspace } from '@/context/AccountContext';
import { useServices } from '@/context/ServicesContext';
import { useToday } from '@/context/TimeContext';
import { useShowToast } from '@/context/ToastContext';
import { listExpectedNotifications } from '@/domain/reminders/expectedNotifications';
import { useNotificationPermission } from '@/hooks/device/useNotificationPermission';
import { useOnForeground } from '@/hooks/device/useOnForeground';

import { clearNotifications, reconcileNotifications } from './reconcileNotifications';
import { useNotificationSources } from './useNotificationSources';

const FAILURE_TOAST = { message: 'Your reminders couldn’t be updated' };

/** Delivered notifications show task titles, which must not outlive Delete data. */
function useDismissOnWorkspaceChange(): void {
  const { notifier } = useServices();
  const showToast = useShowToast();
  const workspace = useWorkspace();
  const firstWorkspaceRef = useRef(workspace);
  useEffect(() => {
    if (workspace === firstWorkspaceRef.current) return;
    notifier.dismissDeliveredNotifications().catch(() => showToast(FAILURE_TOAST));
  }, [notifier, workspace, showToast]);
}

/** Keeps the pending notifications equal to the stored state, and opens the link of a tapped one. */
export function useNotificationsEffect(): void {
  const { notifier, clock } = useServices();
  const { status } = useNotificationPermission();
  const sources = useNotificationSources();
  const today = useToday();
  const showToast = useShowToast();
  const linkTo = useLinkTo();
  const isFirstPassRef = useRef(true);

  const updateNotifications = useCallback(() => {
    if (sources === null || status === undefined) return;
    const expected = status === 'granted' ? listExpectedNotifications(sources, clock.getNow()) : [];
    // A force stop on Android removes the alarms, although expo-notifications still lists them as pending.
    const options = { shouldRescheduleAll: isFirstPassRef.current };
    isFirstPassRef.current = false;
    reconcileNotifications(notifier, clock, expected, options).catch(() => showToast(FAILURE_TOAST));
  }, [notifier, clock, sources, status, showToast]);

  // A new day and a resume extend the schedule, and retry a failed pass.
  useEffect(updateNotifications, [updateNotifications, today]);
  useOnForeground(updateNotifications);

  useEffect(() => notifier.subscribeToTaps((link) => linkTo(`/${link}`)), [notifier, linkTo]);
  useDismissOnWorkspaceChange();
}

export function useClearNotificationsEffect(): void {
  const { notifier } = useServices();
  const showToast = useShowToast();
  useEffect(() => {
    clearNotifications(notifier).catch(() => showToast(FAILURE_TOAST));
  }, [notifier, showToast]);
}
