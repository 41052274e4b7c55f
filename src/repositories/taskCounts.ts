import type { LocalDate, Task } from '@/contracts/records';
import { addProgress, countProgress, getFrozenSurplus, type Progress } from '@/domain/tasks/progress';
import type { DayReader, RecordIndex } from '@/storage/records/RecordStore';

export const tasksByCarriedDate: RecordIndex<'task'> = {
  type: 'task',
  getKey: ({ carriedFrom }) => (carriedFrom ? Object.keys(carriedFrom) : null),
};

/** The tasks that were carried from `date` and have not returned to it, whatever their status. */
export function listCarriedTasks(records: DayReader, date: LocalDate): Task[] {
  return records.listByParent(tasksByCarriedDate, date).filter((task) => task.date !== date);
}

function countTasks(records: DayReader, dates: readonly LocalDate[]): Progress {
  const tasks = dates.flatMap((date) => [
    ...records.listByDate('task', date),
    ...listCarriedTasks(records, date),
  ]);
  const tasksById = new Map(tasks.map((task) => [task.id, task]));
  return countProgress([...tasksById.values()], dates);
}

/** Counts the tasks on `date` and those carried from it. */
export function getDayCounts(records: DayReader, date: LocalDate): Progress {
  const progress = countTasks(records, [date]);
  return addProgress(progress, getFrozenSurplus(records.getRecord('dayPlan', date), progress));
}

/** Omits the tasks that format 1 carried within the week, since they count on their target date. */
function getPeriodFrozenSurplus(records: DayReader, date: LocalDate): Progress {
  const plan = records.getRecord('dayPlan', date);
  const surplus = getFrozenSurplus(plan, countTasks(records, [date]));
  const plannedCount = Math.max(surplus.doneCount, surplus.plannedCount - (plan?.carriedInWeekCount ?? 0));
  return { ...surplus, plannedCount };
}

/** Counts each task once, however many of `dates` it was planned for. */
export function getPeriodCounts(records: DayReader, dates: readonly LocalDate[]): Progress {
  if (dates.length === 1) return getDayCounts(records, dates[0]!);
  return dates
    .map((date) => getPeriodFrozenSurplus(records, date))
    .reduce(addProgress, countTasks(records, dates));
}
