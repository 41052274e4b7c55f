import type { Instant } from '@/contracts/records';

import type { LocalNotification } from './LocalNotification';

/** iOS truncates `fireAt` to seconds and rejects a time that is not in the future. */
const MIN_LEAD_MS = 1000;

export interface NotificationChanges {
  idsToCancel: string[];
  /** The expected notifications that are not pending in the same form. */
  changed: LocalNotification[];
  unchanged: LocalNotification[];
}

export function isSameNotification(first: LocalNotification, second: LocalNotification): boolean {
  return (['id', 'fireAt', 'title', 'body', 'link', 'category'] as const).every(
    (key) => first[key] === second[key],
  );
}

/**
 * Leaves the notifications that are due at `now` to the system. A timer ends at the same instant as its last
 * alert, which would otherwise be cancelled just before its delivery.
 */
export function diffNotifications(
  pending: readonly LocalNotification[],
  expected: readonly LocalNotification[],
  now: Instant,
): NotificationChanges {
  const isUpcoming = ({ fireAt }: LocalNotification): boolean => fireAt > now + MIN_LEAD_MS;
  const upcoming = expected.filter(isUpcoming);
  const upcomingIds = new Set(upcoming.map(({ id }) => id));
  const pendingById = new Map(pending.map((notification) => [notification.id, notification]));
  function isPending(notification: LocalNotification): boolean {
    const other = pendingById.get(notification.id);
    return other !== undefined && isSameNotification(notification, other);
  }
  return {
    idsToCancel: pending
      .filter((notification) => isUpcoming(notification) && !upcomingIds.has(notification.id))
      .map(({ id }) => id),
    changed: upcoming.filter((notification) => !isPending(notification)),
    unchanged: upcoming.filter(isPending),
  };
}
