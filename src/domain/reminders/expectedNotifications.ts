import type { Instant } from '@/contracts/records';

import { addDaysToDate, listDates } from '../dates/calendarDates';
import { getPlanningDate } from '../dates/planningDate';
import type { Timer } from '../timers/timer';
import { getLastAlertId, listTimerAlerts } from '../timers/timerAlerts';
import { listDayReminders } from './dayReminders';
import type { LocalNotification } from './LocalNotification';
import type { NotificationSources } from './NotificationSources';
import { listRoutineReminders } from './routineReminders';
import { listTimeboxNotifications } from './timeboxNotifications';
import { getTimerStatus, type TimerStatus } from './timerStatus';

/** iOS holds 64 pending notifications, and can lose even the earliest beyond that. */
const MAX_PENDING_NOTIFICATION_COUNT = 60;
/** A repeating trigger cannot skip a day, so each reminder is scheduled by date for this many days. */
export const REMINDER_DAY_COUNT = 14;

interface ExpectedNotifications {
  /** Every timer alert, then the soonest reminders. */
  pending: LocalNotification[];
  /** It is shown at once and is never pending, so the limit does not count it. */
  timerStatus: TimerStatus | null;
}

function listTimerNotifications(timer: Timer, now: Instant): LocalNotification[] {
  return listTimerAlerts(timer, now).map((alert) =>
    alert.id === getLastAlertId(timer)
      ? { ...alert, channel: 'timers', category: 'timerEnd', subject: { kind: 'timer', id: timer.id } }
      : { ...alert, channel: 'timers' },
  );
}

/** The reminders of what is still to do from today on, including those that have already fired. */
export function listOpenReminders(sources: NotificationSources, now: Instant): LocalNotification[] {
  const today = getPlanningDate(now, sources.settings.workingHours, sources.timeZone);
  const dates = listDates(today, REMINDER_DAY_COUNT);
  return [
    ...listTimeboxNotifications(sources, now),
    ...listRoutineReminders(sources, [addDaysToDate(today, -1), ...dates], today, now),
    ...dates.flatMap((date) => listDayReminders(date, sources)),
  ];
}

/** Everything that the app should show outside itself at `now`. */
export function getExpectedNotifications(sources: NotificationSources, now: Instant): ExpectedNotifications {
  const alerts = sources.timer ? listTimerNotifications(sources.timer, now) : [];
  const reminders = listOpenReminders(sources, now)
    .filter(({ fireAt }) => fireAt > now)
    .sort((first, second) => first.fireAt - second.fireAt);
  return {
    pending: [...alerts, ...reminders].slice(0, MAX_PENDING_NOTIFICATION_COUNT),
    timerStatus: getTimerStatus(sources, now),
  };
}
