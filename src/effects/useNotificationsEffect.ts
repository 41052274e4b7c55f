import { useLinkTo } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';

import { useServices } from '@/context/ServicesContext';
import { useToday } from '@/context/TimeContext';
import { useShowToast } from '@/context/ToastContext';
import { listExpectedNotifications } from '@/domain/reminders/expectedNotifications';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { useOnForeground } from '@/hooks/useOnForeground';

import { clearNotifications, reconcileNotifications } from './reconcileNotifications';
import { useNotificationSources } from './useNotificationSources';

const FAILURE_TOAST = { message: 'Your reminders couldn’t be updated' };

/** Keeps the pending notifications equal to the stored state, and opens the link of a tapped one. */
export function useNotificationsEffect(): void {
  const { notifier, clock } = useServices();
  const { status } = useNotificationPermission();
  const sources = useNotificationSources();
  const today = useToday();
  const showToast = useShowToast();
  const linkTo = useLinkTo();

  const updateNotifications = useCallback(() => {
    if (sources === null || status === undefined) return;
    const expected = status === 'granted' ? listExpectedNotifications(sources, clock.getNow()) : [];
    reconcileNotifications(notifier, clock, expected).catch(() => showToast(FAILURE_TOAST));
  }, [notifier, clock, sources, status, showToast]);

  // A new day and a resume extend the schedule, and retry a failed pass.
  useEffect(updateNotifications, [updateNotifications, today]);
  useOnForeground(updateNotifications);

  useEffect(() => notifier.subscribeToTaps((link) => linkTo(`/${link}`)), [notifier, linkTo]);
}

export function useClearNotificationsEffect(): void {
  const { notifier } = useServices();
  const showToast = useShowToast();
  useEffect(() => {
    clearNotifications(notifier).catch(() => showToast(FAILURE_TOAST));
  }, [notifier, showToast]);
}
