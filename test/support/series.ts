import { getLocalTime } from '@/domain/dates/wallClock';
import { createOccurrenceGenerator } from '@/repositories/createOccurrenceGenerator';
import { createTasks } from '@/repositories/taskCapture';
import { listTaskTimeboxes } from '@/repositories/timeboxes';

import { TEST_TODAY } from '../fakes/createFakeClock';

export const DAILY = { frequency: 'daily', interval: 1 };

/** Adds a repeating task whose first task, and so its series, has the id `gym`. Returns the undo. */
export function addSeries(context, draft = {}) {
  return createTasks(context, [{ title: 'Gym', recurrence: DAILY, ...draft }], TEST_TODAY, ['gym']).undo;
}

/** Does what the app's effect does after each write. */
export async function generateOccurrences(...phones) {
  for (const phone of phones) await createOccurrenceGenerator(phone)();
}

export function setDate({ clock }, date) {
  clock.setNow(Date.parse(`${date}T09:00:00Z`));
}

export function getTask({ records }, id) {
  return records.getRecord('task', id);
}

export function listTaskDates({ records }) {
  return records
    .listAll('task')
    .map(({ date }) => date)
    .sort();
}

export function listStartTimes({ records, clock }, taskId) {
  return listTaskTimeboxes(records, taskId).map(({ start }) => getLocalTime(start, clock.getTimeZone()));
}
