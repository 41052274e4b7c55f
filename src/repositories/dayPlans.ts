import type { LocalDate, RecordFields } from '@/contracts/records';
import { isStepAfter, type PlanStep } from '@/domain/planning/planSteps';
import type { DayReader, RecordChange } from '@/storage/records/RecordStore';

import type { WriteContext } from './WriteContext';

function getDayPlanChange(date: LocalDate, fields: Omit<RecordFields<'dayPlan'>, 'date'>): RecordChange {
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
