import type { LocalNotification } from '@/domain/reminders/LocalNotification';
import type { Notifier } from '@/services/notifier/Notifier';

import { createBrowserPermission } from './createBrowserPermission';

const BANNER_DURATION_MS = 10_000;
const BANNER_STYLE = `position: fixed; top: 8px; left: 8px; right: 8px; z-index: 10000; padding: 12px 16px;
  border: 0; border-radius: 16px; background: #262626; color: white; font: 14px/20px system-ui;
  text-align: left; white-space: pre-line; cursor: pointer;`;

/** Shows each notification as a banner in the page. Pending notifications last until the page reloads. */
export function createBrowserNotifier(): Notifier {
  const pending = new Map<string, { notification: LocalNotification; timeout: number }>();
  const tapListeners = new Set<(link: string) => void>();
  const banner = document.createElement('button');
  banner.style.cssText = BANNER_STYLE;
  let bannerNotification: LocalNotification | undefined;
  let bannerTimeout: number | undefined;

  function deliverNotification(notification: LocalNotification): void {
    const { id, title, body, link } = notification;
    bannerNotification = notification;
    pending.delete(id);
    banner.textContent = `${title}\n${body}`;
    banner.onclick = () => {
      banner.remove();
      tapListeners.forEach((listener) => listener(link));
    };
    document.body.append(banner);
    window.clearTimeout(bannerTimeout);
    bannerTimeout = window.setTimeout(() => banner.remove(), BANNER_DURATION_MS);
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
    listDeliveredNotifications: async () =>
      bannerNotification && banner.isConnected ? [bannerNotification] : [],
    dismissNotification: async () => banner.remove(),
    dismissDeliveredNotifications: async () => banner.remove(),
    hasExactAlarmSetting: async () =>
      localStorage.getItem('standIn.notifier.hasExactAlarmSetting') === 'true',
    openExactAlarmSettings: async () => window.alert('A phone opens “Alarms & reminders” here.'),
    // A delivery replaces the banner, so it leaves nothing stale.
    subscribeToDeliveries: () => () => {},
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
  };
}
