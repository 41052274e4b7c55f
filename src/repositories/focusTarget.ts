import type { Instant, Task, Timebox } from '@/contracts/records';
import { getTimeboxFocusMinutes } from '@/domain/focus/focusSessions';
import type { DayReader } from '@/storage/records/RecordStore';

import { findSessionTimebox } from './sessionTimeboxes';
import { getSettings } from './settings';
import { getTimeboxTask, getTimeboxTitle } from './timeboxes';

export interface FocusTargetIds {
  timeboxId?: string;
  taskId?: string;
}

interface FocusTarget {
  task: Task | undefined;
  timebox: Timebox | undefined;
  title: string | undefined;
  /** The session length unless the user chooses another. */
  defaultMinutes: number;
}

/** A task chosen during or just before one of its timeboxes is focused on in that timebox, so that it is not shown as missed. */
export function getFocusTarget(
  records: DayReader,
  { timeboxId, taskId }: FocusTargetIds,
  now: Instant,
): FocusTarget {
  const chosenTimebox = timeboxId === undefined ? undefined : records.getRecord('timebox', timeboxId);
  const timebox = chosenTimebox ?? findSessionTimebox(records, { taskId }, now);
  if (timebox) {
    return {
      timebox,
      task: getTimeboxTask(records, timebox),
      title: getTimeboxTitle(records, timebox),
      defaultMinutes: getTimeboxFocusMinutes(timebox, now),
    };
  }
  const task = taskId === undefined ? undefined : records.getRecord('task', taskId);
  return { timebox, task, title: task?.title, defaultMinutes: getSettings(records).defaultFocusMin };
}
