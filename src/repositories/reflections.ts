import { z } from 'zod';

import type { DayPlan, LocalDate } from '@/contracts/records';
import type { LocalValue } from '@/storage/values/LocalValueStore';
import type { DayReader, RecordIndex, RecordReader, Undo } from '@/storage/records/RecordStore';

import type { WriteContext } from './WriteContext';

const ANSWER_NAMES = ['retroWell', 'retroImprove', 'retroNote'] as const;

export type Reflection = Record<(typeof ANSWER_NAMES)[number], string>;

const answersSchema = z
  .object({ retroWell: z.string(), retroImprove: z.string(), retroNote: z.string() })
  .partial();
/** `seenAnswers` holds what the form showed before the first edit of each answer. */
const draftSchema = answersSchema.extend({ seenAnswers: answersSchema.optional() });

type ReflectionDraft = z.infer<typeof draftSchema>;

/** A draft holds only the answers that the user edited, so it never reverts another device's. */
export const reflectionDraftsValue: LocalValue<Record<LocalDate, ReflectionDraft>> = {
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

/** True if `draft` holds text for the answer `name`, or empties the text that the form showed. */
function hasAnswerEdit(draft: ReflectionDraft, name: keyof Reflection): boolean {
  return name in draft && Boolean(draft[name]?.trim() || draft.seenAnswers?.[name]?.trim());
}

/** The dates whose draft holds an edit, in order. */
export function listDraftDates(drafts: Record<LocalDate, ReflectionDraft>): LocalDate[] {
  return Object.entries(drafts)
    .filter(([, draft]) => ANSWER_NAMES.some((name) => hasAnswerEdit(draft, name)))
    .map(([date]) => date)
    .sort();
}

/** An undefined `draft` removes the date's draft. */
function setDraft({ localValues }: WriteContext, date: LocalDate, draft: ReflectionDraft | undefined): void {
  const { [date]: _replacedDraft, ...otherDrafts } = localValues.getValue(reflectionDraftsValue);
  localValues.setValue(reflectionDraftsValue, draft ? { ...otherDrafts, [date]: draft } : otherDrafts);
}

export function discardReflectionDraft(context: WriteContext, date: LocalDate): Undo {
  const draft = context.localValues.getValue(reflectionDraftsValue)[date];
  setDraft(context, date, undefined);
  return () => setDraft(context, date, draft);
}

/** Removes the answers of the draft that change nothing, so that they cannot hide the edit of another device. */
export function pruneReflectionDraft(context: WriteContext, date: LocalDate): void {
  const draft = context.localValues.getValue(reflectionDraftsValue)[date];
  if (!draft) return;
  const plan = context.records.getRecord('dayPlan', date);
  const names = ANSWER_NAMES.filter(
    (name) => hasAnswerEdit(draft, name) && draft[name]?.trim() !== (plan?.[name] ?? ''),
  );
  const pickAnswers = (answers: Partial<Reflection> = {}): Partial<Reflection> =>
    Object.fromEntries(names.filter((name) => name in answers).map((name) => [name, answers[name]]));
  const prunedDraft = { ...pickAnswers(draft), seenAnswers: pickAnswers(draft.seenAnswers) };
  setDraft(context, date, names.length > 0 ? prunedDraft : undefined);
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
export async function closeDay(context: WriteContext, date: LocalDate): Promise<void> {
  const { records, localValues, clock } = context;
  const { seenAnswers, ...draft } = localValues.getValue(reflectionDraftsValue)[date] ?? {};
  const answers = Object.fromEntries(
    Object.entries(draft).map(([name, answer]) => [name, answer.trim() || null]),
  );
  const closedAt = records.getRecord('dayPlan', date)?.closedAt ?? clock.getNow();
  const fields = { date, ...answers, closedAt };
  records.write([{ operation: 'upsert', type: 'dayPlan', id: date, fields, seenFields: seenAnswers }]);
  await records.flush();
  setDraft(context, date, undefined);
}
