import type { Instant } from '@/contracts/records';

import { isCompleted, listEndedPhases, SECOND_MS } from '../timers/countdown';
import { getLastAlertId, getTimerAlertId } from '../timers/timerAlerts';
import { isSameNotification } from './diffNotifications';
import { listOpenReminders } from './expectedNotifications';
import type { LocalNotification } from './LocalNotification';
import type { NotificationSources } from './NotificationSources';

/** The alert that announced the current phase, or the completion of a timer whose summary is still unread. */
function getCurrentAlertId({ timer, endedTimer }: NotificationSources, now: Instant): string | null {
  if (timer) {
    // iOS truncates `fireAt` to seconds, so an alert can arrive just before its phase ends.
    return getTimerAlertId(timer, listEndedPhases(timer, now + SECOND_MS).length - 1);
  }
  if (!endedTimer || !isCompleted(endedTimer) || endedTimer.isSummaryDismissed) return null;
  return getLastAlertId(endedTimer);
}

/** The `delivered` notifications that are no longer true at `now`. */
export function listStaleNotifications(
  delivered: readonly LocalNotification[],
  sources: NotificationSources,
  now: Instant,
): LocalNotification[] {
  const currentAlertId = getCurrentAlertId(sources, now);
  const openReminders = listOpenReminders(sources, now);
  return delivered.filter(
    (notification) =>
      notification.id !== currentAlertId &&
      !openReminders.some((reminder) => isSameNotification(reminder, notification)),
  );
}
