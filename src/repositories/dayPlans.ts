import type { LocalDate, RecordFields } from '@/contracts/records';
import { getWeekStart } from '@/domain/dates/calendarDates';
import { isStepAfter, type PlanStep } from '@/domain/planning/planSteps';
import { countProgress, type Progress } from '@/domain/tasks/progress';
import type { DayReader, RecordChange } from '@/storage/records/RecordStore';

import type { WriteContext } from './WriteContext';

export function getDayPlanChange(
  date: LocalDate,
  fields: Omit<RecordFields<'dayPlan'>, 'date'>,
): RecordChange {
  return { operation: 'upsert', type: 'dayPlan', id: date, fields: { date, ...fields } };
}

export function getStepReached(records: DayReader, date: LocalDate): PlanStep {
  return records.getRecord('dayPlan', date)?.stepReached ?? 'brainstorm';
}

/** Never moves back, so that revisiting a step leaves the day planned. */
export function recordStepReached({ records }: WriteContext, date: LocalDate, step: PlanStep): void {
  if (isStepAfter(step, getStepReached(records, date))) {
    records.write([getDayPlanChange(date, { stepReached: step })]);
  }
}

/** Tasks that left the day after its counts were frozen still count. */
export function getDayCounts(records: DayReader, date: LocalDate): Progress {
  const plan = records.getRecord('dayPlan', date);
  const { plannedCount, doneCount } = countProgress(records.listByDate('task', date));
  return {
    plannedCount: Math.max(plannedCount, plan?.plannedCount ?? 0),
    doneCount: Math.max(doneCount, plan?.doneCount ?? 0),
  };
}

/**
 * Include it in a write that reopens or drops a done task of `date`, so that a frozen count follows.
 * `isFrozenBySameWrite` is true when an earlier change of that write freezes the counts.
 */
export function getUndoneTaskChanges(
  records: DayReader,
  date: LocalDate,
  isFrozenBySameWrite: boolean,
): RecordChange[] {
  const counts = isFrozenBySameWrite ? getDayCounts(records, date) : records.getRecord('dayPlan', date);
  const doneCount = counts?.doneCount;
  return doneCount ? [getDayPlanChange(date, { doneCount: doneCount - 1 })] : [];
}

function getCarriedInWeekCount(records: DayReader, date: LocalDate): number {
  return records.getRecord('dayPlan', date)?.carriedInWeekCount ?? 0;
}

/** Include it in a write that carries `taskCount` tasks over, or `sourceDate` would read as fully done. */
export function getFreezeCountsChange(
  records: DayReader,
  sourceDate: LocalDate,
  targetDate: LocalDate | null,
  taskCount: number,
): RecordChange {
  const counts = getDayCounts(records, sourceDate);
  const isInSameWeek = targetDate !== null && getWeekStart(targetDate) === getWeekStart(sourceDate);
  const carriedInWeekCount = getCarriedInWeekCount(records, sourceDate) + taskCount;
  return getDayPlanChange(sourceDate, isInSameWeek ? { ...counts, carriedInWeekCount } : counts);
}

/** A task that was carried over within the week counts once, on the day that it went to. */
export function getWeekCounts(records: DayReader, dates: readonly LocalDate[]): Progress {
  const totals = { plannedCount: 0, doneCount: 0 };
  for (const date of dates) {
    const { plannedCount, doneCount } = getDayCounts(records, date);
    // A task can return to a day that it was carried from, and then counts there.
    const remainingCount = countProgress(records.listByDate('task', date)).plannedCount;
    totals.plannedCount += Math.max(
      plannedCount - getCarriedInWeekCount(records, date),
      remainingCount,
      doneCount,
    );
    totals.doneCount += doneCount;
  }
  return totals;
}
