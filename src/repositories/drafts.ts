import { z } from 'zod';

import type { RecordType } from '@/contracts/records';
import type { LocalValue, LocalValueStore } from '@/storage/values/LocalValueStore';

import type { WriteContext } from './WriteContext';

/** What an editor edits. */
export interface DraftTarget {
  type: RecordType;
  /** Null for a record that is not created yet. */
  id: string | null;
  /** Set by an editor of one field. */
  field?: string;
}

const valuesSchema = z.record(z.string(), z.unknown());
const draftSchema = z.object({
  target: z.object({ type: z.string(), id: z.string().nullable() }),
  /** The values that the edit started from. */
  baseValues: valuesSchema,
  values: valuesSchema,
});

export type Draft = z.infer<typeof draftSchema>;

/** The input that no record holds yet, by `getDraftKey`. */
export const draftsValue: LocalValue<Record<string, Draft>> = {
  key: 'editorDrafts',
  schema: z.record(z.string(), draftSchema),
  defaultValue: {},
};

export function getDraftKey({ type, id, field }: DraftTarget): string {
  return [type, id, field].join('/');
}

/** The "Add a step" input of a task. */
export function getStepDraftTarget(taskId: string): DraftTarget {
  return { type: 'task', id: taskId, field: 'newStep' };
}

export function saveDraft(
  localValues: LocalValueStore,
  target: DraftTarget,
  content: Omit<Draft, 'target'>,
): void {
  const drafts = localValues.getValue(draftsValue);
  localValues.setValue(draftsValue, { ...drafts, [getDraftKey(target)]: { target, ...content } });
}

export function removeDraft(localValues: LocalValueStore, target: DraftTarget): void {
  const { [getDraftKey(target)]: draft, ...otherDrafts } = localValues.getValue(draftsValue);
  if (draft) localValues.setValue(draftsValue, otherDrafts);
}

/** Removes every draft of `targets`, those of single fields included. */
export function removeRecordDrafts(
  localValues: LocalValueStore,
  targets: readonly { type: string; id: string }[],
): void {
  const drafts = Object.entries(localValues.getValue(draftsValue));
  const keptDrafts = drafts.filter(
    ([, { target }]) => !targets.some(({ type, id }) => type === target.type && id === target.id),
  );
  if (keptDrafts.length < drafts.length) localValues.setValue(draftsValue, Object.fromEntries(keptDrafts));
}

/** A deleted habit cannot be restored, so its draft becomes that of a new habit, unless there is one already. */
export function adoptDeletedHabitDraft({ records, localValues }: WriteContext): void {
  const drafts = localValues.getValue(draftsValue);
  const newTarget: DraftTarget = { type: 'habit', id: null };
  const draft = Object.values(drafts).find(
    ({ target: { type, id } }) => type === 'habit' && id !== null && !records.getRecord('habit', id),
  );
  if (!draft || drafts[getDraftKey(newTarget)]) return;
  saveDraft(localValues, newTarget, { baseValues: { ...draft.baseValues, name: '' }, values: draft.values });
  removeDraft(localValues, { type: 'habit', id: draft.target.id });
}
