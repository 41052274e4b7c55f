import type { LocalNotification, NotificationResponse } from '@/domain/reminders/LocalNotification';
import type { Notifier } from '@/services/notifier/Notifier';

import { createBrowserPermission } from './createBrowserPermission';
import { createNotificationBanner, showTimerStatusStrip } from './notificationViews';

const BANNER_DURATION_MS = 30_000;

/** Shows each notification as a banner in the page. Pending notifications last until the page reloads. */
export function createBrowserNotifier(): Notifier {
  const pending = new Map<string, { notification: LocalNotification; timeout: number }>();
  const responseListeners = new Set<(response: NotificationResponse) => void>();
  let delivered: { notification: LocalNotification; banner: HTMLElement; timeout: number } | null = null;
  let removeTimerStatus: (() => void) | null = null;

  function emitResponse(response: NotificationResponse): void {
    responseListeners.forEach((listener) => listener(response));
  }

  function removeBanner(): void {
    window.clearTimeout(delivered?.timeout);
    delivered?.banner.remove();
    delivered = null;
  }

  function deliverNotification(notification: LocalNotification): void {
    pending.delete(notification.id);
    removeBanner();
    const banner = createNotificationBanner(notification, (action) => {
      removeBanner();
      emitResponse({ notification, action });
    });
    document.body.append(banner);
    delivered = { notification, banner, timeout: window.setTimeout(removeBanner, BANNER_DURATION_MS) };
  }

  async function cancelNotification(id: string): Promise<void> {
    window.clearTimeout(pending.get(id)?.timeout);
    pending.delete(id);
  }

  return {
    ...createBrowserPermission('notifications'),
    async scheduleNotification(notification) {
      await cancelNotification(notification.id);
      const timeout = window.setTimeout(deliverNotification, notification.fireAt - Date.now(), notification);
      pending.set(notification.id, { notification, timeout });
    },
    cancelNotification,
    listPendingNotifications: async () => [...pending.values()].map(({ notification }) => notification),
    listDeliveredNotifications: async () => (delivered ? [delivered.notification] : []),
    async dismissNotification(id) {
      if (delivered?.notification.id === id) removeBanner();
    },
    dismissDeliveredNotifications: async () => removeBanner(),
    async presentTimerStatus(status) {
      removeTimerStatus?.();
      if (status === null || localStorage.getItem('standIn.notifier.isTimerStatusHidden') === 'true') return;
      removeTimerStatus = showTimerStatusStrip(status, () =>
        emitResponse({ notification: status, action: null }),
      );
    },
    hasExactAlarmSetting: async () =>
      localStorage.getItem('standIn.notifier.hasExactAlarmSetting') === 'true',
    openExactAlarmSettings: async () => window.alert('A phone opens “Alarms & reminders” here.'),
    // A delivery replaces the banner, so it leaves nothing stale.
    subscribeToDeliveries: () => () => {},
    subscribeToResponses(listener) {
      responseListeners.add(listener);
      return () => responseListeners.delete(listener);
    },
  };
}
