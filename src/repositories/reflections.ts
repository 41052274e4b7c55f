import { z } from 'zod';

import type { DayPlan, LocalDate } from '@/contracts/records';
import type { LocalValue } from '@/storage/values/LocalValueStore';
import type { DayReader, RecordIndex, RecordReader } from '@/storage/records/RecordStore';

import { getDayPlanChange } from './dayPlans';
import type { WriteContext } from './WriteContext';

const ANSWER_NAMES = ['retroWell', 'retroImprove', 'retroNote'] as const;

export type Reflection = Record<(typeof ANSWER_NAMES)[number], string>;

/** A draft holds only the answers that the user edited, so it never reverts another device's. */
export const reflectionDraftsValue: LocalValue<Record<LocalDate, Partial<Reflection>>> = {
  key: 'reflectionDrafts',
  schema: z.record(z.string(), z.partialRecord(z.enum(ANSWER_NAMES), z.string())),
  defaultValue: {},
};

const closedPlansIndex: RecordIndex<'dayPlan'> = {
  type: 'dayPlan',
  getKey: (plan) => (plan.closedAt ? 'closed' : null),
};

export function listClosedDayPlans(records: RecordReader): readonly DayPlan[] {
  return records.listByIndex(closedPlansIndex, 'closed');
}

export function isDayClosed(records: DayReader, date: LocalDate): boolean {
  return Boolean(records.getRecord('dayPlan', date)?.closedAt);
}

export function hasReflectionDraft({ localValues }: WriteContext): boolean {
  return Object.values(localValues.getValue(reflectionDraftsValue)).some((draft) =>
    Object.values(draft).some(Boolean),
  );
}

/** The saved answers, with any draft applied. */
export function getReflection({ records, localValues }: WriteContext, date: LocalDate): Reflection {
  const plan = records.getRecord('dayPlan', date);
  return {
    retroWell: plan?.retroWell ?? '',
    retroImprove: plan?.retroImprove ?? '',
    retroNote: plan?.retroNote ?? '',
    ...localValues.getValue(reflectionDraftsValue)[date],
  };
}

export function saveReflectionDraft(
  { localValues }: WriteContext,
  date: LocalDate,
  answers: Partial<Reflection>,
): void {
  const drafts = localValues.getValue(reflectionDraftsValue);
  localValues.setValue(reflectionDraftsValue, { ...drafts, [date]: { ...drafts[date], ...answers } });
}

/** Saves the draft into the day's plan, and discards it only once the plan is on the device. */
export async function closeDay(
  { records, localValues, clock }: WriteContext,
  date: LocalDate,
): Promise<void> {
  const draft = localValues.getValue(reflectionDraftsValue)[date] ?? {};
  const answers = Object.fromEntries(
    Object.entries(draft).map(([name, answer]) => [name, answer.trim() || null]),
  );
  const closedAt = records.getRecord('dayPlan', date)?.closedAt ?? clock.getNow();
  records.write([getDayPlanChange(date, { ...answers, closedAt })]);
  await records.flush();
  const { [date]: _savedDraft, ...otherDrafts } = localValues.getValue(reflectionDraftsValue);
  localValues.setValue(reflectionDraftsValue, otherDrafts);
}
