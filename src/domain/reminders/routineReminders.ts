import type { Instant, LocalDate } from '@/contracts/records';

import { formatDuration } from '../dates/formatting';
import { getDurationMinutes } from '../dates/intervals';
import {
  getOccurrenceId,
  isOccurrenceNear,
  listRoutineOccurrences,
  type RoutineOccurrence,
} from '../routines/routineOccurrences';
import { formatCount } from '../text/formatCount';
import type { LocalNotification } from './LocalNotification';
import type { NotificationSources, Snooze } from './NotificationSources';
import { findSnooze } from './snoozes';

function createRoutineReminder(occurrence: RoutineOccurrence, snoozes: readonly Snooze[]): LocalNotification {
  const { routine, date, start } = occurrence;
  const id = `routine-${getOccurrenceId(routine.id, date)}`;
  const duration = formatDuration(getDurationMinutes(occurrence));
  return {
    id,
    channel: 'reminders',
    fireAt: findSnooze(snoozes, id, start)?.fireAt ?? start,
    title: routine.name,
    body: `Time to start · ${formatCount(routine.steps.length, 'step')}, ${duration}`,
    link: 'routines',
    category: 'routine',
    subject: { kind: 'routine', id: routine.id, start, date },
  };
}

/** The reminders of the occurrences on `dates` that have no run. One before `today` must still be near `now`. */
export function listRoutineReminders(
  sources: NotificationSources,
  dates: readonly LocalDate[],
  today: LocalDate,
  now: Instant,
): LocalNotification[] {
  const { timer, runOccurrenceIds, snoozes, timeZone } = sources;
  const routines = sources.routines.filter(({ isReminderOn }) => isReminderOn);
  if (routines.length === 0) return [];
  const runningId = timer?.kind === 'routine' ? getOccurrenceId(timer.routineId, timer.date) : null;
  return dates
    .flatMap((date) => listRoutineOccurrences(routines, date, timeZone))
    .filter((occurrence) => occurrence.date >= today || isOccurrenceNear(occurrence, now))
    .filter(({ routine, date }) => {
      const id = getOccurrenceId(routine.id, date);
      return id !== runningId && !runOccurrenceIds.includes(id);
    })
    .map((occurrence) => createRoutineReminder(occurrence, snoozes));
}
