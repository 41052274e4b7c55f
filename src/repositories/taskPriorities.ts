import { MAX_PRIORITY_COUNT } from '@/contracts/limits';
import type { LocalDate, Task } from '@/contracts/records';
import { sortTasksByLatestDay } from '@/domain/tasks/order';
import { getPriorityTaskIds, listFreePriorities, listPriorityTasks } from '@/domain/tasks/priorities';
import type { DayReader, RecordChange, RecordStore, Undo } from '@/storage/records/RecordStore';

/** An `Undo` that returns the tasks whose priority it could not restore, because their list is full. */
export type TaskUndo = Undo<Task[]>;

/** The priority task ids, in rank order, of each list that has a starred task among `tasks`. */
function getPriorityIdsByDate(records: DayReader, tasks: readonly Task[]): Map<LocalDate | null, string[]> {
  const dates = new Set(tasks.filter((task) => task.priority).map((task) => task.date));
  return new Map([...dates].map((date) => [date, getPriorityTaskIds(records.listByDate('task', date))]));
}

/** Rewrites the whole list, which also clears the surplus priorities that a sync left. */
export function getSetPrioritiesChanges(
  records: DayReader,
  date: LocalDate | null,
  priorityTaskIds: readonly string[],
): RecordChange[] {
  return records.listByDate('task', date).flatMap(({ id, priority: storedPriority = null }) => {
    const priority = priorityTaskIds.indexOf(id) + 1 || null;
    return priority === storedPriority ? [] : { operation: 'update', type: 'task', id, fields: { priority } };
  });
}

/** Gives the free priorities of `targetDate` to `movedTasks`, by task id: highest rank first, then latest day. */
export function assignFreePriorities(
  records: DayReader,
  movedTasks: readonly Task[],
  targetDate: LocalDate | null,
): Map<string, number> {
  const priorityIdsByDate = getPriorityIdsByDate(records, movedTasks);
  const getRank = ({ id, date }: Task): number => priorityIdsByDate.get(date)?.indexOf(id) ?? -1;
  const freePriorities = listFreePriorities(records.listByDate('task', targetDate));
  const rankedTasks = sortTasksByLatestDay(movedTasks.filter((task) => getRank(task) >= 0))
    .sort((first, second) => getRank(first) - getRank(second))
    .slice(0, freePriorities.length);
  return new Map(rankedTasks.map(({ id }, index) => [id, freePriorities[index]!]));
}

/**
 * Runs after an undo or a restore. `keptIds` held the priorities of `date` just before it and keep them, so only the free
 * ranks go to the tasks that it starred again. Returns those that do not fit.
 */
function resolvePriorityConflicts(records: RecordStore, date: LocalDate | null, keptIds: string[]): Task[] {
  const dayTasks = records.listByDate('task', date);
  const keptTasks = listPriorityTasks(dayTasks.filter(({ id }) => keptIds.includes(id)));
  const restoredTasks = listPriorityTasks(dayTasks.filter(({ id }) => !keptIds.includes(id)));
  const starredTasks = [...restoredTasks, ...keptTasks];
  const hasConflict = new Set(starredTasks.map((task) => task.priority)).size < starredTasks.length;
  if (restoredTasks.length === 0 || !hasConflict) return [];

  const unrestoredTasks = restoredTasks.slice(MAX_PRIORITY_COUNT - keptTasks.length);
  // The sort is stable, so a restored task precedes the task that took its rank.
  const priorityTaskIds = starredTasks
    .filter((task) => !unrestoredTasks.includes(task))
    .sort((first, second) => (first.priority ?? 0) - (second.priority ?? 0))
    .map(({ id }) => id);
  records.write(getSetPrioritiesChanges(records, date, priorityTaskIds));
  return unrestoredTasks;
}

/** Call it after a restore of `task`. Returns true if it lost its priority, because its list is full. */
export function resolveRestoredPriority(records: RecordStore, task: Task): boolean {
  const otherTasks = records.listByDate('task', task.date).filter(({ id }) => id !== task.id);
  const unrestoredTasks = resolvePriorityConflicts(records, task.date, getPriorityTaskIds(otherTasks));
  return unrestoredTasks.some(({ id }) => id === task.id);
}

/** Writes `changes` to `tasks`. The undo never takes a priority from another task. */
export function writeTaskChanges(
  records: RecordStore,
  tasks: readonly Task[],
  changes: readonly RecordChange[],
): TaskUndo {
  const undo = records.write(changes);
  function undoTaskChanges(): Task[] {
    const priorityIdsByDate = getPriorityIdsByDate(records, tasks);
    undo();
    return [...priorityIdsByDate]
      .flatMap(([date, keptIds]) => resolvePriorityConflicts(records, date, keptIds))
      .filter(({ id }) => tasks.some((task) => task.id === id));
  }
  return Object.assign(undoTaskChanges, { isAvailable: undo.isAvailable });
}
