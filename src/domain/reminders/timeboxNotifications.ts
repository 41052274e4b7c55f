import type { Instant } from '@/contracts/records';

import { formatInterval } from '../dates/formatting';
import { getPlanningDate } from '../dates/planningDate';
import { MINUTE_MS } from '../dates/wallClock';
import { formatCount } from '../text/formatCount';
import type { TitledTimebox } from '../timeboxes/timeboxTitle';
import { getOpenInterval } from '../timers/countdown';
import { getDeliveryKey, type LocalNotification } from './LocalNotification';
import type { NotificationSources, Snooze } from './NotificationSources';
import { findSnooze } from './snoozes';

export const NUDGE_DELAY_MINUTES = 10;
/** A nudge or a snoozed reminder can fire after its timebox ends, and stays valid for at least this long. */
const MIN_VALIDITY_MS = 10 * MINUTE_MS;

function getReminderId({ id }: TitledTimebox): string {
  return `timebox-${id}`;
}

function findTimeboxSnooze(timebox: TitledTimebox, { snoozes }: NotificationSources): Snooze | undefined {
  return findSnooze(snoozes, getReminderId(timebox), timebox.start);
}

function createNotification(
  timebox: TitledTimebox,
  { settings, timeZone, is24HourClock }: NotificationSources,
  fireAt: Instant,
  message: string,
): LocalNotification {
  const { id, title, start } = timebox;
  return {
    id: getReminderId(timebox),
    channel: 'reminders',
    fireAt,
    title,
    body: `${message} · ${formatInterval(timebox, timeZone, is24HourClock)}`,
    link: `today?date=${getPlanningDate(start, settings.workingHours, timeZone)}&timeboxId=${id}`,
    category: 'timebox',
    subject: { kind: 'timebox', id, start },
  };
}

/** Null without a lead time, and when the lead time had begun before this device could schedule it. */
function createEarlyReminder(
  timebox: TitledTimebox,
  sources: NotificationSources,
  now: Instant,
): LocalNotification | null {
  const leadMinutes = sources.settings.timeboxReminderLeadMin;
  if (leadMinutes === 0) return null;
  const fireAt = timebox.start - leadMinutes * MINUTE_MS;
  const message = `Starts in ${formatCount(leadMinutes, 'minute')}`;
  const reminder = createNotification(timebox, sources, fireAt, message);
  return fireAt > now || sources.earlyReminderKeys.includes(getDeliveryKey(reminder)) ? reminder : null;
}

function createReminder(
  timebox: TitledTimebox,
  sources: NotificationSources,
  now: Instant,
): LocalNotification {
  const snooze = findTimeboxSnooze(timebox, sources);
  if (snooze) return createNotification(timebox, sources, snooze.fireAt, 'Ready now?');
  return (
    createEarlyReminder(timebox, sources, now) ??
    createNotification(timebox, sources, timebox.start, 'Starts now')
  );
}

/** Null for a timebox that was started or snoozed past the nudge, and while another timer is due to run. */
function createNudge(timebox: TitledTimebox, sources: NotificationSources): LocalNotification | null {
  const { settings, startedTimeboxIds, timer } = sources;
  if (!settings.timeboxNudgeOn || startedTimeboxIds.includes(timebox.id)) return null;
  const fireAt = timebox.start + NUDGE_DELAY_MINUTES * MINUTE_MS;
  const snooze = findTimeboxSnooze(timebox, sources);
  const timerInterval = timer && getOpenInterval(timer);
  if ((snooze && snooze.fireAt >= fireAt) || (timerInterval && timerInterval.end > fireAt)) return null;
  return {
    ...createNotification(timebox, sources, fireAt, 'Not started yet, and that’s okay'),
    id: `nudge-${timebox.id}`,
    category: timebox.isFixed || !timebox.taskId ? 'fixedNudge' : 'nudge',
  };
}

/** The reminders and nudges that are valid at `now`, including those that have already fired. */
export function listTimeboxNotifications(sources: NotificationSources, now: Instant): LocalNotification[] {
  const { settings, timer, openTimeboxes } = sources;
  if (!settings.timeboxReminderOn) return [];
  const runningTimeboxId = timer?.kind === 'focus' ? timer.timeboxId : null;
  return openTimeboxes
    .filter(({ id }) => id !== runningTimeboxId)
    .flatMap((timebox) =>
      [createReminder(timebox, sources, now), createNudge(timebox, sources)]
        .filter((notification) => notification !== null)
        .filter(({ fireAt }) => now < Math.max(timebox.end, fireAt + MIN_VALIDITY_MS)),
    );
}

/** The next value of `sources.earlyReminderKeys`, once `expected` is scheduled. */
export function listEarlyReminderKeys(
  sources: NotificationSources,
  expected: readonly LocalNotification[],
  now: Instant,
): string[] {
  const scheduledKeys = new Set([...sources.earlyReminderKeys, ...expected.map(getDeliveryKey)]);
  return sources.openTimeboxes
    .map((timebox) => createEarlyReminder(timebox, sources, now))
    .filter((reminder) => reminder !== null)
    .map(getDeliveryKey)
    .filter((key) => scheduledKeys.has(key));
}
