import * as Notifications from 'expo-notifications';

import type { Notifier } from './Notifier';

const CHANNEL_ID = 'timer-status';

async function dismissOtherStatuses(currentId: string | undefined): Promise<void> {
  const requests = (await Notifications.getPresentedNotificationsAsync()).map(({ request }) => request);
  const outdated = requests.filter(
    ({ identifier, content }) => content.data?.isTimerStatus === true && identifier !== currentId,
  );
  await Promise.all(outdated.map(({ identifier }) => Notifications.dismissNotificationAsync(identifier)));
}

/** Android shows the timer as a silent notification. */
export function createTimerStatusPresenter(): Notifier['presentTimerStatus'] {
  return async (status) => {
    await dismissOtherStatuses(status?.id);
    if (status === null) return;
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Running timer',
      // The lock screen can hide a channel of lower importance.
      importance: Notifications.AndroidImportance.DEFAULT,
      sound: null,
      enableVibrate: false,
      showBadge: false,
    });
    // A trigger without a date presents at once, and leaves the pending alert with this identifier scheduled.
    await Notifications.scheduleNotificationAsync({
      identifier: status.id,
      content: {
        title: status.title,
        body: status.summary,
        data: { isTimerStatus: true, link: status.link },
        sound: false,
        // Without an alert to replace it, the user must be able to swipe it away.
        sticky: status.hasEndAlert,
        autoDismiss: false,
      },
      trigger: { channelId: CHANNEL_ID },
    });
  };
}
