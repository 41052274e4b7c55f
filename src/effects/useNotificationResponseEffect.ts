import { useLinkTo } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useServices } from '@/context/ServicesContext';
import { useShowToast, useShowUndoToast } from '@/context/ToastContext';
import type { NotificationResponse } from '@/domain/reminders/LocalNotification';
import { useIsBlockingEnabled } from '@/hooks/device/useBlocking';
import { useIsHistoryLoaded } from '@/hooks/store/useRecords';
import { useWriteContext } from '@/hooks/store/useWriteContext';
import { applyNotificationAction } from '@/repositories/notificationActions/applyNotificationAction';

/** Opens the link of a tapped notification, and applies its buttons. */
export function useNotificationResponseEffect(): void {
  const { notifier, reportError } = useServices();
  const context = useWriteContext();
  const linkTo = useLinkTo();
  const showToast = useShowToast();
  const showUndoToast = useShowUndoToast();
  const blockEnabled = useIsBlockingEnabled();
  const isHistoryLoaded = useIsHistoryLoaded();
  const deferredResponsesRef = useRef<NotificationResponse[]>([]);

  const handleResponse = useEffectEvent((response: NotificationResponse) => {
    const { notification, action } = response;
    if (action === null) return linkTo(`/${notification.link}`);
    // On a cold start, a record that has not loaded yet would look deleted.
    if (!isHistoryLoaded) return void deferredResponsesRef.current.push(response);

    // Android keeps a notification after one of its buttons is pressed.
    notifier
      .dismissNotification(notification.id)
      .catch((error: unknown) => reportError(error, 'dismissNotification'));
    const { link, message, undo } = applyNotificationAction(context, notification, action, { blockEnabled });
    if (link) linkTo(`/${link}`);
    if (message && undo) showUndoToast(message, undo);
    else if (message) showToast({ message });
  });

  useEffect(() => notifier.subscribeToResponses((response) => handleResponse(response)), [notifier]);
  useEffect(() => {
    if (isHistoryLoaded)
      deferredResponsesRef.current.splice(0).forEach((response) => handleResponse(response));
  }, [isHistoryLoaded]);
}
