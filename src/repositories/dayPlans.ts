import type { LocalDate, RecordFields } from '@/contracts/records';
import { isStepAfter, type PlanStep } from '@/domain/planning/planSteps';
import { countProgress, type Progress } from '@/domain/tasks/progress';
import type { RecordChange, RecordReader } from '@/storage/RecordStore';

import type { WriteContext } from './WriteContext';

export function getDayPlanChange(
  date: LocalDate,
  fields: Omit<RecordFields<'dayPlan'>, 'date'>,
): RecordChange {
  return { operation: 'upsert', type: 'dayPlan', id: date, fields: { date, ...fields } };
}

export function getStepReached(records: RecordReader, date: LocalDate): PlanStep {
  return records.getRecord('dayPlan', date)?.stepReached ?? 'brainstorm';
}

/** Never moves back, so that revisiting a step leaves the day planned. */
export function recordStepReached({ records }: WriteContext, date: LocalDate, step: PlanStep): void {
  if (isStepAfter(step, getStepReached(records, date))) {
    records.write([getDayPlanChange(date, { stepReached: step })]);
  }
}

/** Tasks that left the day after its counts were frozen still count. */
export function getDayCounts(records: RecordReader, date: LocalDate): Progress {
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
  records: RecordReader,
  date: LocalDate,
  isFrozenBySameWrite: boolean,
): RecordChange[] {
  const counts = isFrozenBySameWrite ? getDayCounts(records, date) : records.getRecord('dayPlan', date);
  const doneCount = counts?.doneCount;
  return doneCount ? [getDayPlanChange(date, { doneCount: doneCount - 1 })] : [];
}

/** Include it in a write that carries tasks over from `date`, or the day would read as fully done. */
export function getFreezeCountsChanges(records: RecordReader, date: LocalDate): RecordChange[] {
  return [getDayPlanChange(date, getDayCounts(records, date))];
}
