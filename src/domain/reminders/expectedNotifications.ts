import type { Instant, LocalDate, Routine } from '@/contracts/records';
import type { Settings } from '@/contracts/records/settings';
import type { TitledTimebox } from '@/domain/timeboxes/timeboxTitle';

import { addDaysToDate, listDates } from '../dates/calendarDates';
import { getPlanningDate } from '../dates/planningDate';
import { getOccurrenceId, isOccurrenceNear, listRoutineOccurrences } from '../routines/routineOccurrences';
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
    'planReminderOn' | 'planReminderTime' | 'timeboxReminderOn' | 'timeboxReminderLeadMin' | 'workingHours'
  >;
  /** The running or paused timer. */
  timer: Timer | null;
  /** The last timer, from its end until the next one starts. */
  endedTimer: Timer | null;
  /** The timeboxes that are neither done nor dropped. */
  openTimeboxes: readonly TitledTimebox[];
  routines: readonly Routine[];
  /** The routine occurrences that already have a run. */
  runOccurrenceIds: readonly string[];
  plannedDates: readonly LocalDate[];
  timeZone: string;
  is24HourClock: boolean;
}

function listPlanReminders(sources: NotificationSources, dates: LocalDate[]): LocalNotification[] {
  const { settings, plannedDates, timeZone } = sources;
  if (!settings.planReminderOn) return [];
  return dates
    .filter((date) => !plannedDates.includes(addDaysToDate(date, 1)))
    .map((date) => createPlanReminder(date, settings, timeZone));
}

function listTimeboxReminders(sources: NotificationSources, now: Instant): LocalNotification[] {
  const { settings, timer, openTimeboxes, timeZone, is24HourClock } = sources;
  if (!settings.timeboxReminderOn) return [];
  const runningTimeboxId = timer?.kind === 'focus' ? timer.timeboxId : null;
  return openTimeboxes
    .filter(({ id, end }) => end > now && id !== runningTimeboxId)
    .map((timebox) => createTimeboxReminder(timebox, settings, timeZone, is24HourClock));
}

function listRoutineReminders(
  sources: NotificationSources,
  today: LocalDate,
  now: Instant,
): LocalNotification[] {
  const { timer, runOccurrenceIds, timeZone } = sources;
  const routines = sources.routines.filter(({ isReminderOn }) => isReminderOn);
  if (routines.length === 0) return [];
  const runningId = timer?.kind === 'routine' ? getOccurrenceId(timer.routineId, timer.date) : null;
  return listDates(addDaysToDate(today, -1), REMINDER_DAY_COUNT + 1)
    .flatMap((date) => listRoutineOccurrences(routines, date, timeZone))
    .filter((occurrence) => occurrence.date >= today || isOccurrenceNear(occurrence, now))
    .filter(({ routine, date }) => {
      const id = getOccurrenceId(routine.id, date);
      return id !== runningId && !runOccurrenceIds.includes(id);
    })
    .map(createRoutineReminder);
}

/** The reminders of what is still to do from today on, including those that have already fired. */
export function listOpenReminders(sources: NotificationSources, now: Instant): LocalNotification[] {
  const today = getPlanningDate(now, sources.settings.workingHours, sources.timeZone);
  return [
    ...listTimeboxReminders(sources, now),
    ...listRoutineReminders(sources, today, now),
    ...listPlanReminders(sources, listDates(today, REMINDER_DAY_COUNT)),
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
