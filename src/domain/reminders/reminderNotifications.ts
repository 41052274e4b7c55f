import type { LocalDate } from '@/contracts/records';
import type { Settings } from '@/contracts/records/settings';
import type { TitledTimebox } from '@/domain/timeboxes/timeboxTitle';

import { addDaysToDate } from '../dates/calendarDates';
import { formatDuration, formatInterval } from '../dates/formatting';
import { getDurationMinutes } from '../dates/intervals';
import { getPlanningDate, getPlanningInstant } from '../dates/planningDate';
import { MINUTE_MS } from '../dates/wallClock';
import { getOccurrenceId, type RoutineOccurrence } from '../routines/routineOccurrences';
import { formatCount } from '../text/formatCount';
import type { LocalNotification } from './LocalNotification';

/** It fires during the planning date `date` and opens the plan of the following day. */
export function createPlanReminder(
  date: LocalDate,
  { planReminderTime, workingHours }: Pick<Settings, 'planReminderTime' | 'workingHours'>,
  timeZone: string,
): LocalNotification {
  return {
    id: `plan-${date}`,
    channel: 'reminders',
    fireAt: getPlanningInstant(date, planReminderTime, workingHours, timeZone),
    title: 'Plan tomorrow',
    body: 'A few minutes now, and tomorrow starts with a plan.',
    link: `plan?date=${addDaysToDate(date, 1)}`,
  };
}

export function createTimeboxReminder(
  timebox: TitledTimebox,
  {
    timeboxReminderLeadMin: leadMinutes,
    workingHours,
  }: Pick<Settings, 'timeboxReminderLeadMin' | 'workingHours'>,
  timeZone: string,
  is24HourClock: boolean,
): LocalNotification {
  const leadText = leadMinutes === 0 ? 'Starts now' : `Starts in ${formatCount(leadMinutes, 'minute')}`;
  return {
    id: `timebox-${timebox.id}`,
    channel: 'reminders',
    fireAt: timebox.start - leadMinutes * MINUTE_MS,
    title: timebox.title,
    body: `${leadText} · ${formatInterval(timebox, timeZone, is24HourClock)}`,
    link: `today?date=${getPlanningDate(timebox.start, workingHours, timeZone)}&timeboxId=${timebox.id}`,
  };
}

export function createRoutineReminder(occurrence: RoutineOccurrence): LocalNotification {
  const { routine, date, start } = occurrence;
  const duration = formatDuration(getDurationMinutes(occurrence));
  return {
    id: `routine-${getOccurrenceId(routine.id, date)}`,
    channel: 'reminders',
    fireAt: start,
    title: routine.name,
    body: `Time to start · ${formatCount(routine.steps.length, 'step')}, ${duration}`,
    link: 'routines',
  };
}
