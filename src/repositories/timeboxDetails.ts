import type { FocusSession, Task, Timebox } from '@/contracts/records';
import type { Interval } from '@/domain/dates/intervals';
import { getTimeboxDate } from '@/domain/dates/planningDate';
import { isTooEarlyForTimebox } from '@/domain/timeboxes/timeboxSessions';
import { isTimeboxDone, type TimeboxDetails } from '@/domain/timeboxes/timeboxStatus';
import type { TitledTimebox } from '@/domain/timeboxes/timeboxTitle';
import type { DayReader } from '@/storage/records/RecordStore';

import { listTimeboxSessions } from './focusSessions';
import { getSettings } from './settings';
import { isPartialSitting } from './taskProgress';
import { getTimeboxTask, getTimeboxTitle, listTaskTimeboxes, listTimeboxes } from './timeboxes';
import type { WriteContext } from './WriteContext';

function isTimeboxOnTaskDay(
  records: DayReader,
  timebox: Timebox,
  task: Task | undefined,
  timeZone: string,
): boolean {
  return task?.date === getTimeboxDate(timebox, getSettings(records).workingHours, timeZone);
}

/** A timebox that is moved to a later time leaves its sessions with the task. */
export function listOwnSessions(records: DayReader, timebox: Timebox): FocusSession[] {
  return listTimeboxSessions(records, timebox.id).filter(
    ({ startedAt }) => !isTooEarlyForTimebox(startedAt, timebox),
  );
}

export function getTimeboxDetails(records: DayReader, timebox: Timebox, timeZone: string): TimeboxDetails {
  const task = getTimeboxTask(records, timebox);
  const lastTimebox = task && listTaskTimeboxes(records, task.id).at(-1);
  return {
    timebox,
    task,
    isOnTaskDay: isTimeboxOnTaskDay(records, timebox, task, timeZone),
    hasLaterTimebox: lastTimebox !== undefined && lastTimebox.id !== timebox.id,
    isPartialSitting: task !== undefined && isPartialSitting(records, task, timebox),
    sessions: listOwnSessions(records, timebox),
  };
}

export function findTimeboxDetails(
  { records, clock }: WriteContext,
  timeboxId: string,
): TimeboxDetails | undefined {
  const timebox = records.getRecord('timebox', timeboxId);
  return timebox && getTimeboxDetails(records, timebox, clock.getTimeZone());
}

export function listTaskTimeboxDetails({ records, clock }: WriteContext, taskId: string): TimeboxDetails[] {
  return listTaskTimeboxes(records, taskId).map((timebox) =>
    getTimeboxDetails(records, timebox, clock.getTimeZone()),
  );
}

/** Keeps an unchanged timebox identical between reads, so that a selector neither copies nor compares its fields. */
const titledByTimebox = new WeakMap<Timebox, { task: Task | undefined; titled: TitledTimebox }>();

/** Like `listTimeboxes`, with the titles. A dropped task's timebox counts as done, so nothing announces it. */
export function listTitledTimeboxes(
  records: DayReader,
  interval: Interval,
  timeZone: string,
): TitledTimebox[] {
  return listTimeboxes(records, interval).map((timebox) => {
    const task = getTimeboxTask(records, timebox);
    const isOnTaskDay = isTimeboxOnTaskDay(records, timebox, task, timeZone);
    const status =
      isTimeboxDone({ timebox, task, isOnTaskDay }) || task?.status === 'dropped' ? 'done' : 'planned';
    const cached = titledByTimebox.get(timebox);
    if (cached && cached.task === task && cached.titled.status === status) return cached.titled;

    const { icon, color } = task ?? {};
    const titled: TitledTimebox = {
      ...timebox,
      title: getTimeboxTitle(records, timebox),
      icon,
      color,
      status,
    };
    titledByTimebox.set(timebox, { task, titled });
    return titled;
  });
}
