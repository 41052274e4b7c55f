import { diffNotifications } from '@/domain/reminders/diffNotifications';
import type { NotificationSources } from '@/domain/reminders/NotificationSources';
import type { LocalNotification } from '@/domain/reminders/LocalNotification';
import { listStaleNotifications } from '@/domain/reminders/staleNotifications';
import type { TimerStatus } from '@/domain/reminders/timerStatus';
import type { Clock } from '@/services/clock/Clock';
import type { Notifier } from '@/services/notifier/Notifier';
import { createSerialQueue, type SerialQueue } from '@/utils/createSerialQueue';

const queues = new WeakMap<Notifier, SerialQueue>();

/** Runs the passes of `notifier` one at a time, so that an older pass cannot undo a newer one. */
function enqueuePass(notifier: Notifier, runPass: () => Promise<void>): Promise<void> {
  const queue = queues.get(notifier) ?? createSerialQueue();
  queues.set(notifier, queue);
  return queue.enqueue(runPass);
}

/** Makes the pending notifications equal to `expected`. By default it touches only those that differ. */
export function reconcileNotifications(
  notifier: Notifier,
  clock: Clock,
  expected: readonly LocalNotification[],
  { shouldRescheduleAll = false } = {},
): Promise<void> {
  return enqueuePass(notifier, async () => {
    const pending = await notifier.listPendingNotifications();
    const { idsToCancel, changed, unchanged } = diffNotifications(pending, expected, clock.getNow());
    const notificationsToSchedule = shouldRescheduleAll ? [...changed, ...unchanged] : changed;
    // Cancelling first keeps the count within iOS's limit.
    await Promise.all(idsToCancel.map((id) => notifier.cancelNotification(id)));
    await Promise.all(
      notificationsToSchedule.map((notification) => notifier.scheduleNotification(notification)),
    );
  });
}

export function dismissStaleNotifications(
  notifier: Notifier,
  clock: Clock,
  sources: NotificationSources,
): Promise<void> {
  return enqueuePass(notifier, async () => {
    const delivered = await notifier.listDeliveredNotifications();
    if (delivered.length === 0) return;
    const stale = listStaleNotifications(delivered, sources, clock.getNow());
    await Promise.all(stale.map(({ id }) => notifier.dismissNotification(id)));
  });
}

export function presentTimerStatus(notifier: Notifier, status: TimerStatus | null): Promise<void> {
  return enqueuePass(notifier, () => notifier.presentTimerStatus(status));
}

/** Also removes the delivered notifications and the timer status, which show the titles of the account's tasks. */
export function clearNotifications(notifier: Notifier): Promise<void> {
  return enqueuePass(notifier, async () => {
    const pending = await notifier.listPendingNotifications();
    await Promise.all(pending.map(({ id }) => notifier.cancelNotification(id)));
    await notifier.dismissDeliveredNotifications();
    await notifier.presentTimerStatus(null);
  });
}
