import type { Instant, LocalDate, LocalTime } from '@/contracts/records';
import type { TitledTimebox } from '@/domain/timeboxes/timeboxTitle';

import { addDaysToDate } from '../dates/calendarDates';
import { formatDuration, formatLocalTime } from '../dates/formatting';
import { getDurationMinutes } from '../dates/intervals';
import { getInstant, getLocalDate, getLocalTime, MINUTE_MS, toMinuteOfDay } from '../dates/wallClock';
import type { RoutineOccurrence } from '../routines/routineOccurrences';
import { formatCount } from '../text/formatCount';
import type { LocalNotification } from './LocalNotification';

/** It fires on `date` and opens the plan of the following day. */
export function createPlanReminder(date: LocalDate, time: LocalTime, timeZone: string): LocalNotification {
  return {
    id: `plan-${date}`,
    channel: 'reminders',
    fireAt: getInstant(date, toMinuteOfDay(time), timeZone),
    title: 'Plan tomorrow',
    body: 'A few minutes now, and tomorrow starts with a plan.',
    link: `plan?date=${addDaysToDate(date, 1)}`,
  };
}

export function createTimeboxReminder(
  timebox: TitledTimebox,
  leadMinutes: number,
  timeZone: string,
  is24HourClock: boolean,
): LocalNotification {
  const formatTime = (instant: Instant): string =>
    formatLocalTime(getLocalTime(instant, timeZone), is24HourClock);
  const leadText = leadMinutes === 0 ? 'Starts now' : `Starts in ${formatCount(leadMinutes, 'minute')}`;
  return {
    id: `timebox-${timebox.id}`,
    channel: 'reminders',
    fireAt: timebox.start - leadMinutes * MINUTE_MS,
    title: timebox.title,
    body: `${leadText} · ${formatTime(timebox.start)} – ${formatTime(timebox.end)}`,
    link: `today?date=${getLocalDate(timebox.start, timeZone)}&timeboxId=${timebox.id}`,
  };
}

export function createRoutineReminder(occurrence: RoutineOccurrence): LocalNotification {
  const { routine, date, start } = occurrence;
  const duration = formatDuration(getDurationMinutes(occurrence));
  return {
    id: `routine-${routine.id}-${date}`,
    channel: 'reminders',
    fireAt: start,
    title: routine.name,
    body: `Time to start · ${formatCount(routine.steps.length, 'step')}, ${duration}`,
    link: 'routines',
  };
}
