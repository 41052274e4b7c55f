import type { LocalDate, RecordFields, Task } from '@/contracts/records';
import { addDaysToDate } from '@/domain/dates/calendarDates';
import { getLocalDate } from '@/domain/dates/wallClock';
import { listFoldedWords } from '@/domain/text/foldText';
import { getNextOrder, ORDER_STEP, sortTasksByOrder } from '@/domain/tasks/order';
import { listFreePriorities } from '@/domain/tasks/priorities';
import type { TaskEdits } from '@/domain/tasks/taskEdits';
import type {
  DayReader,
  LaunchReader,
  RecordChange,
  RecordIndex,
  RecordReader,
  Undo,
} from '@/storage/records/RecordStore';

import { getFreezeCountsChange, getUndoneTaskChanges } from './dayPlans';
import { isDayClosed } from './reflections';
import {
  getDeleteTaskTimeboxChanges,
  getRemoveFutureTimeboxChanges,
  getTaskStatusTimeboxChanges,
} from './taskTimeboxChanges';
import type { WriteContext } from './WriteContext';

export const openDatedTasksIndex: RecordIndex<'task'> = {
  type: 'task',
  getKey: (task) => (task.status === 'open' && task.date !== null ? 'open' : null),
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
  return records
    .listByIndex(openDatedTasksIndex, 'open')
    .filter((task) => task.date !== null && task.date < date && task.date < firstOpenDate);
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

function getStatusChanges(context: WriteContext, task: Task, status: Task['status']): RecordChange[] {
  if (task.status === status) return [];
  const shouldClearPriority = status === 'dropped' && Boolean(task.priority);
  return [
    getTaskChange(task.id, shouldClearPriority ? { status, priority: null } : { status }),
    ...getTaskStatusTimeboxChanges(context, task, status),
  ];
}

function getDoneCountChanges(
  { records }: WriteContext,
  task: Task,
  status: Task['status'],
  isFrozenBySameWrite = false,
): RecordChange[] {
  const isUndone = task.status === 'done' && status !== 'done';
  return isUndone && task.date ? getUndoneTaskChanges(records, task.date, isFrozenBySameWrite) : [];
}

/** `shouldFreezeDay` selects the source days whose planned count keeps the moved tasks. */
function getMoveChanges(
  context: WriteContext,
  tasks: readonly Task[],
  date: LocalDate | null,
  shouldFreezeDay: (sourceDate: LocalDate) => boolean,
): RecordChange[] {
  const { records } = context;
  const movedTasks = tasks.filter((task) => task.date !== date);
  const targetTasks = records.listByDate('task', date);
  const firstOrder = getNextOrder(targetTasks);
  const freePriorities = listFreePriorities(targetTasks);
  const sourceDates = new Set(movedTasks.flatMap((task) => task.date ?? []));
  return [
    ...[...sourceDates].filter(shouldFreezeDay).map((sourceDate) => {
      const taskCount = movedTasks.filter((task) => task.date === sourceDate).length;
      return getFreezeCountsChange(records, sourceDate, date, taskCount);
    }),
    ...movedTasks.flatMap((task, index) => [
      getTaskChange(task.id, {
        date,
        order: firstOrder + index * ORDER_STEP,
        ...(task.priority ? { priority: freePriorities.shift() ?? null } : {}),
      }),
      ...getRemoveFutureTimeboxChanges(context, task.id),
    ]),
  ];
}

function isPastDay({ clock }: WriteContext, date: LocalDate | null): boolean {
  return date !== null && date < getLocalDate(clock.getNow(), clock.getTimeZone());
}

export function setTaskStatus(
  context: WriteContext,
  taskIds: readonly string[],
  status: Task['status'],
): Undo {
  const tasks = listTasksById(context.records, taskIds);
  return context.records.write(
    tasks.flatMap((task) => [
      ...getStatusChanges(context, task, status),
      ...getDoneCountChanges(context, task, status),
    ]),
  );
}

/** Appends the tasks to the list of `date`. Only a day that is over still counts them as planned. */
export function moveTasks(context: WriteContext, taskIds: readonly string[], date: LocalDate | null): Undo {
  const tasks = listTasksById(context.records, taskIds);
  return context.records.write(
    getMoveChanges(context, tasks, date, (sourceDate) => isPastDay(context, sourceDate)),
  );
}

/** Like `moveTasks`, for unfinished tasks: their day still counts them as planned, even if it is today. */
export function carryOverTasks(
  context: WriteContext,
  taskIds: readonly string[],
  date: LocalDate | null,
): Undo {
  const tasks = listTasksById(context.records, taskIds);
  return context.records.write(getMoveChanges(context, tasks, date, () => true));
}

/** `edits` holds only the changed fields, so that another device's edits of the others survive. */
export function editTask(context: WriteContext, task: Task, edits: Partial<TaskEdits>): Undo {
  const { date = task.date, status = task.status, notes, ...fields } = edits;
  const isLeavingPastDay = date !== task.date && isPastDay(context, task.date);
  return context.records.write([
    getTaskChange(task.id, notes === undefined ? fields : { ...fields, notes: notes || null }),
    ...getMoveChanges(context, [task], date, () => isLeavingPastDay),
    ...getStatusChanges(context, { ...task, date }, status),
    ...getDoneCountChanges(context, task, status, isLeavingPastDay),
  ]);
}

export function deleteTask(context: WriteContext, taskId: string): Undo {
  return context.records.write([
    ...listTasksById(context.records, [taskId]).flatMap((task) => getDeleteTaskTimeboxChanges(context, task)),
    { operation: 'delete', type: 'task', id: taskId },
  ]);
}
