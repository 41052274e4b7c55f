import type { Instant, LocalDate, Routine } from '@/contracts/records';
import type { Settings } from '@/contracts/records/settings';
import type { TitledTimebox } from '@/domain/timeboxes/timeboxTitle';

import { addDaysToDate, listDates } from '../dates/calendarDates';
import { getLocalDate } from '../dates/wallClock';
import { listRoutineOccurrences } from '../routines/routineOccurrences';
import { isTimerOfRoutine } from '../routines/routineTimer';
import type { Timer } from '../timers/timer';
import { listTimerAlerts } from '../timers/timerAlerts';
import type { LocalNotification } from './LocalNotification';
import { createPlanReminder, createRoutineReminder, createTimeboxReminder } from './reminderNotifications';

/** iOS holds 64 pending notifications, and can lose even the earliest beyond that. */
const MAX_PENDING_NOTIFICATION_COUNT = 60;
/** A repeating trigger cannot skip a day, so each reminder is scheduled by date for this many days. */
export const REMINDER_DAY_COUNT = 14;

export interface NotificationSources {
  settings: Pick<
    Settings,
    'planReminderOn' | 'planReminderTime' | 'timeboxReminderOn' | 'timeboxReminderLeadMin'
  >;
  /** The running or paused timer. */
  timer: Timer | null;
  /** The last timer, from its end until the next one starts. */
  endedTimer: Timer | null;
  /** The timeboxes that are neither done nor dropped. */
  openTimeboxes: readonly TitledTimebox[];
  routines: readonly Routine[];
  /** The routines that have already run today. */
  doneRoutineIds: readonly string[];
  plannedDates: readonly LocalDate[];
  timeZone: string;
  is24HourClock: boolean;
}

function listPlanReminders(sources: NotificationSources, dates: LocalDate[]): LocalNotification[] {
  const { settings, plannedDates, timeZone } = sources;
  if (!settings.planReminderOn) return [];
  return dates
    .filter((date) => !plannedDates.includes(addDaysToDate(date, 1)))
    .map((date) => createPlanReminder(date, settings.planReminderTime, timeZone));
}

function listTimeboxReminders(sources: NotificationSources, now: Instant): LocalNotification[] {
  const { settings, timer, openTimeboxes, timeZone, is24HourClock } = sources;
  if (!settings.timeboxReminderOn) return [];
  const runningTimeboxId = timer?.kind === 'focus' ? timer.timeboxId : null;
  return openTimeboxes
    .filter(({ id, end }) => end > now && id !== runningTimeboxId)
    .map((timebox) =>
      createTimeboxReminder(timebox, settings.timeboxReminderLeadMin, timeZone, is24HourClock),
    );
}

function listRoutineReminders(sources: NotificationSources, dates: LocalDate[]): LocalNotification[] {
  const { timer, doneRoutineIds, timeZone } = sources;
  const routines = sources.routines.filter(({ isReminderOn }) => isReminderOn);
  if (routines.length === 0) return [];
  const todayRoutines = routines.filter(
    ({ id }) => !isTimerOfRoutine(timer, id) && !doneRoutineIds.includes(id),
  );
  return dates
    .flatMap((date, index) => listRoutineOccurrences(index === 0 ? todayRoutines : routines, date, timeZone))
    .map(createRoutineReminder);
}

/** The reminders of what is still to do from today on, including those that have already fired. */
export function listOpenReminders(sources: NotificationSources, now: Instant): LocalNotification[] {
  const dates = listDates(getLocalDate(now, sources.timeZone), REMINDER_DAY_COUNT);
  return [
    ...listTimeboxReminders(sources, now),
    ...listRoutineReminders(sources, dates),
    ...listPlanReminders(sources, dates),
  ];
}

/** The notifications that should be pending at `now`: every timer alert, then the soonest reminders. */
export function listExpectedNotifications(sources: NotificationSources, now: Instant): LocalNotification[] {
  const alerts = listTimerAlerts(sources.timer, now).map((alert): LocalNotification => ({
    ...alert,
    channel: 'timers',
  }));
  const reminders = listOpenReminders(sources, now)
    .filter(({ fireAt }) => fireAt > now)
    .sort((first, second) => first.fireAt - second.fireAt);
  return [...alerts, ...reminders].slice(0, MAX_PENDING_NOTIFICATION_COUNT);
}
