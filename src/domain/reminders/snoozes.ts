import type { Instant } from '@/contracts/records';

import type { Snooze } from './NotificationSources';

export function findSnooze(
  snoozes: readonly Snooze[],
  notificationId: string,
  subjectStart: Instant,
): Snooze | undefined {
  return snoozes.find(
    (snooze) => snooze.notificationId === notificationId && snooze.subjectStart === subjectStart,
  );
}
