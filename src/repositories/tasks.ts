import type { LocalDate, RecordFields, Task } from '@/contracts/records';
import { addDaysToDate } from '@/domain/dates/calendarDates';
import { getTimeboxDate } from '@/domain/dates/planningDate';
import { isScheduledOccurrence } from '@/domain/recurrence/occurrences';
import { listFoldedWords } from '@/domain/text/foldText';
import { getNextOrder, ORDER_STEP, sortTasksByOrder } from '@/domain/tasks/order';
import { canHoldPriority } from '@/domain/tasks/priorities';
import type {
  DayReader,
  LaunchReader,
  RecordChange,
  RecordIndex,
  RecordReader,
} from '@/storage/records/RecordStore';

import { isSuperseded, listMissedOccurrences } from './dueOccurrences';
import { isDayClosed } from './reflections';
import { getSettings } from './settings';
import { assignFreePriorities, writeTaskChanges, type TaskUndo } from './taskPriorities';
import { getClosedDateChanges, getDeleteAfterDoneChanges } from './taskSeries';
import {
  getDeleteTaskTimeboxChanges,
  getEstimateTimeboxChanges,
  getMoveTaskTimeboxChanges,
  getTaskStatusTimeboxChanges,
} from './taskTimeboxChanges';
import { listTaskTimeboxes } from './timeboxes';
import { getToday } from './today';
import type { WriteContext } from './WriteContext';

/** Leaves out the occurrences that their series supersedes, so that missed ones do not pile up. */
export const openDatedTasksIndex: RecordIndex<'task'> = {
  type: 'task',
  getKey: (task) =>
    task.status === 'open' && task.date !== null && !isScheduledOccurrence(task) ? 'open' : null,
};

export const openTitlesIndex: RecordIndex<'task'> = {
  type: 'task',
  getKey: (task) => (task.status === 'open' ? getTitleKey(task.title) : null),
};

function getTitleKey(title: string): string {
  return listFoldedWords(title).join(' ');
}

/** Every task of the day, or of Later, whatever its status, in list order. */
export function listDayTasks(records: DayReader, date: LocalDate | null): Task[] {
  return sortTasksByOrder(records.listByDate('task', date));
}

export function listOpenTasks(records: DayReader, date: LocalDate | null): Task[] {
  return listDayTasks(records, date).filter((task) => task.status === 'open');
}

/** The open tasks of the days before `date` that are over, in no defined order. A closed today is over. */
export function listUnfinishedTasks(records: RecordReader, date: LocalDate, today: LocalDate): Task[] {
  const firstOpenDate = isDayClosed(records, today) ? addDaysToDate(today, 1) : today;
  const latestDate = date > today ? date : today;
  return records
    .listByIndex(openDatedTasksIndex, 'open')
    .concat(listMissedOccurrences(records, latestDate))
    .filter(
      (task) =>
        task.date !== null &&
        task.date < date &&
        task.date < firstOpenDate &&
        !isSuperseded(records, task, latestDate),
    );
}

export function findOpenTaskByTitle(records: RecordReader, title: string): Task | undefined {
  return records.listByIndex(openTitlesIndex, getTitleKey(title))[0];
}

export function getTaskChange(id: string, fields: Partial<RecordFields<'task'>>): RecordChange {
  return { operation: 'update', type: 'task', id, fields };
}

function listTasksById(records: LaunchReader, taskIds: readonly string[]): Task[] {
  return taskIds.flatMap((id) => records.getRecord('task', id) ?? []);
}

/** A done task counts on its date. Without one, the days that it was carried from would count only a miss. */
function getDoneInLaterChanges(context: WriteContext, { id, date, carriedFrom }: Task): RecordChange[] {
  if (date !== null || !carriedFrom) return [];
  const today = getToday(context);
  const order = getNextOrder(context.records.listByDate('task', today));
  return [getTaskChange(id, { date: today, doneDate: today, order })];
}

function getStatusChanges(context: WriteContext, task: Task, status: Task['status']): RecordChange[] {
  if (task.status === status) return [];
  const shouldClearPriority = Boolean(task.priority) && !canHoldPriority({ ...task, status });
  // The stored `date` differs from `task.date` while `doneDate` outranks it.
  const fields = { status, date: task.date, doneDate: status === 'done' ? task.date : null };
  return [
    getTaskChange(task.id, shouldClearPriority ? { ...fields, priority: null } : fields),
    ...(status === 'done' ? getDoneInLaterChanges(context, task) : []),
    ...getClosedDateChanges(context, task, status),
    ...getTaskStatusTimeboxChanges(context, task, status),
  ];
}

/** True if `task` leaves a day that is past or closed, or on which its timebox has begun. */
function isCarry(context: WriteContext, { id, date }: Task): boolean {
  if (date === null) return false;
  const { records, clock } = context;
  if (date < getToday(context) || isDayClosed(records, date)) return true;
  const { workingHours } = getSettings(records);
  return listTaskTimeboxes(records, id).some(
    (timebox) =>
      timebox.start <= clock.getNow() && getTimeboxDate(timebox, workingHours, clock.getTimeZone()) === date,
  );
}

/** `isCarried` selects the tasks that their source day still counts as planned. */
function getMoveChanges(
  context: WriteContext,
  tasks: readonly Task[],
  date: LocalDate | null,
  isCarried = (task: Task): boolean => isCarry(context, task),
): RecordChange[] {
  const { records } = context;
  const movedTasks = tasks.filter((task) => task.date !== date);
  const firstOrder = getNextOrder(records.listByDate('task', date));
  const eligibleTasks = movedTasks.filter((task) => canHoldPriority({ ...task, date }));
  const priorityByTaskId = assignFreePriorities(records, eligibleTasks, date);
  return movedTasks.flatMap((task, index) => [
    getTaskChange(task.id, {
      date,
      order: firstOrder + index * ORDER_STEP,
      ...(task.status === 'done' ? { doneDate: date } : {}),
      ...(task.priority ? { priority: priorityByTaskId.get(task.id) ?? null } : {}),
      ...(task.date !== null && isCarried(task) ? { carriedFrom: { [task.date]: true } } : {}),
    }),
    ...getMoveTaskTimeboxChanges(context, task, date),
  ]);
}

export function setTaskStatus(
  context: WriteContext,
  taskIds: readonly string[],
  status: Task['status'],
): TaskUndo {
  const tasks = listTasksById(context.records, taskIds);
  const changes = tasks.flatMap((task) => getStatusChanges(context, task, status));
  return writeTaskChanges(context.records, tasks, changes);
}

/** Appends the tasks to the list of `date`. Unless `isCarry` holds, a task leaves the count of its day. */
export function moveTasks(
  context: WriteContext,
  taskIds: readonly string[],
  date: LocalDate | null,
): TaskUndo {
  const tasks = listTasksById(context.records, taskIds);
  return writeTaskChanges(context.records, tasks, getMoveChanges(context, tasks, date));
}

/** Like `moveTasks`, for unfinished tasks: their day still counts them as planned, even if it is today. */
export function carryOverTasks(
  context: WriteContext,
  taskIds: readonly string[],
  date: LocalDate | null,
): TaskUndo {
  const tasks = listTasksById(context.records, taskIds);
  const changes = getMoveChanges(context, tasks, date, () => true);
  return writeTaskChanges(context.records, tasks, changes);
}

export function setTaskEstimate(context: WriteContext, task: Task, estimateMinutes: number): TaskUndo {
  return writeTaskChanges(
    context.records,
    [task],
    [
      getTaskChange(task.id, { estimateMin: estimateMinutes, isEstimateTyped: true, fixedMinutes: null }),
      ...getEstimateTimeboxChanges(context, task, estimateMinutes),
    ],
  );
}

/** An occurrence is deleted alone, without the following ones. */
export function deleteTasks(context: WriteContext, taskIds: readonly string[]): TaskUndo {
  const tasks = listTasksById(context.records, taskIds);
  return writeTaskChanges(context.records, tasks, [
    ...tasks.flatMap((task) => getDeleteTaskTimeboxChanges(context, task)),
    ...tasks.flatMap((task) => getDeleteAfterDoneChanges(context.records, task)),
    ...taskIds.map((id): RecordChange => ({ operation: 'delete', type: 'task', id })),
  ]);
}

export function deleteTask(context: WriteContext, taskId: string): TaskUndo {
  return deleteTasks(context, [taskId]);
}
