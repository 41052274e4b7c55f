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

/** Ignores the draft of a deleted record, which is kept only for a restore. */
export function hasEditorDraft({ records, localValues }: WriteContext): boolean {
  return Object.values(localValues.getValue(draftsValue)).some(
    ({ target: { type, id } }) => id === null || records.getRecord(type as RecordType, id) !== undefined,
  );
}
