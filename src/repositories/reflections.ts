import { z } from 'zod';

import type { DayPlan, LocalDate } from '@/contracts/records';
import type { LocalValue } from '@/storage/values/LocalValueStore';
import type { DayReader, RecordIndex, RecordReader } from '@/storage/records/RecordStore';

import type { WriteContext } from './WriteContext';

const ANSWER_NAMES = ['retroWell', 'retroImprove', 'retroNote'] as const;

export type Reflection = Record<(typeof ANSWER_NAMES)[number], string>;

const answersSchema = z
  .object({ retroWell: z.string(), retroImprove: z.string(), retroNote: z.string() })
  .partial();
/** `seenAnswers` holds what the form showed before the first edit of each answer. */
const draftSchema = answersSchema.extend({ seenAnswers: answersSchema.optional() });

/** A draft holds only the answers that the user edited, so it never reverts another device's. */
export const reflectionDraftsValue: LocalValue<Record<LocalDate, z.infer<typeof draftSchema>>> = {
  key: 'reflectionDrafts',
  schema: z.record(z.string(), draftSchema),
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
    ANSWER_NAMES.some((name) => draft[name]),
  );
}

/** The saved answers, with any draft applied. */
export function getReflection({ records, localValues }: WriteContext, date: LocalDate): Reflection {
  const plan = records.getRecord('dayPlan', date);
  const { seenAnswers: _seenAnswers, ...draftAnswers } =
    localValues.getValue(reflectionDraftsValue)[date] ?? {};
  return {
    retroWell: plan?.retroWell ?? '',
    retroImprove: plan?.retroImprove ?? '',
    retroNote: plan?.retroNote ?? '',
    ...draftAnswers,
  };
}

export function saveReflectionDraft(
  { localValues }: WriteContext,
  date: LocalDate,
  answers: Partial<Reflection>,
  replacedAnswers: Partial<Reflection> = {},
): void {
  const drafts = localValues.getValue(reflectionDraftsValue);
  const seenAnswers = { ...replacedAnswers, ...drafts[date]?.seenAnswers };
  localValues.setValue(reflectionDraftsValue, {
    ...drafts,
    [date]: { ...drafts[date], ...answers, seenAnswers },
  });
}

/** Saves the draft into the day's plan, and discards it only once the plan is on the device. */
export async function closeDay(
  { records, localValues, clock }: WriteContext,
  date: LocalDate,
): Promise<void> {
  const { seenAnswers, ...draft } = localValues.getValue(reflectionDraftsValue)[date] ?? {};
  const answers = Object.fromEntries(
    Object.entries(draft).map(([name, answer]) => [name, answer.trim() || null]),
  );
  const closedAt = records.getRecord('dayPlan', date)?.closedAt ?? clock.getNow();
  const fields = { date, ...answers, closedAt };
  records.write([{ operation: 'upsert', type: 'dayPlan', id: date, fields, seenFields: seenAnswers }]);
  await records.flush();
  const { [date]: _savedDraft, ...otherDrafts } = localValues.getValue(reflectionDraftsValue);
  localValues.setValue(reflectionDraftsValue, otherDrafts);
}
