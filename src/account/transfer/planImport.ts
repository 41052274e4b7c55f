import { backdateFutureTimestamps } from '@/contracts/futureTimestamps';
import { mergeRecords } from '@/contracts/mergeRecords';
import { nestFields } from '@/contracts/nestedFields';
import { getRecordRules } from '@/contracts/recordRules';
import { isDeleted, type SyncRecord } from '@/contracts/syncRecord';
import { isSlot, listOtherVersions } from '@/contracts/textVersions';
import { hasBlockRule, type BlockRule } from '@/domain/blocking/blockList';
import { blockRulesValue } from '@/repositories/blockList';
import type { Namespace } from '@/storage/openNamespace';
import type { RecordChange } from '@/storage/records/RecordStore';
import { forEachSlice } from '@/utils/forEachSlice';

import {
  throwIfAborted,
  type ExportContent,
  type ImportEffect,
  type ImportSummary,
  type ProgressOptions,
} from './DataTransfer';

const MAX_SUMMARY_TITLE_COUNT = 3;

export interface ImportStep {
  record: SyncRecord;
  /** Null if the merge changes nothing that the user sees, as for a tombstone. */
  effect: ImportEffect | null;
  title: string | undefined;
  /** Follows the merge of a `restored` record. */
  restoreChange?: RecordChange;
}

export function createEmptySummary(): ImportSummary {
  return {
    effects: {
      added: { count: 0, titles: [] },
      changed: { count: 0, titles: [] },
      deleted: { count: 0, titles: [] },
      restored: { count: 0, titles: [] },
    },
    addedBlockRuleCount: 0,
  };
}

export function addStepToSummary({ effects }: ImportSummary, { effect, title }: ImportStep): void {
  if (effect === null) return;
  const { titles } = effects[effect];
  effects[effect].count += 1;
  if (title !== undefined && titles.length < MAX_SUMMARY_TITLE_COUNT && !titles.includes(title)) {
    titles.push(title);
  }
}

export function listNewBlockRules({ localValues }: Namespace, { blockRules }: ExportContent): BlockRule[] {
  const storedRules = localValues.getValue(blockRulesValue);
  return blockRules.filter(({ packageName }) => !hasBlockRule(storedRules, packageName));
}

function getTitle({ fields }: SyncRecord): string | undefined {
  const title = fields.title ?? fields.name;
  return typeof title === 'string' ? title : undefined;
}

function hasVisibleChange(current: SyncRecord, merged: SyncRecord): boolean {
  const isFieldChanged = (field: string): boolean =>
    JSON.stringify(merged.fields[field] ?? null) !== JSON.stringify(current.fields[field] ?? null);
  return (
    Object.keys(merged.fields).some((field) => !isSlot(field) && isFieldChanged(field)) ||
    listOtherVersions(merged).length !== listOtherVersions(current).length
  );
}

/** Takes the file's text only if an erase cleared the stored text, so that later edits stand. */
function getRestoreChange(record: SyncRecord, merged: SyncRecord): RecordChange {
  const { type, id } = record;
  const { textFields = [] } = getRecordRules(type);
  const isErased = getTitle(merged) === undefined;
  const textEntries = Object.entries(nestFields(type, record.fields)).filter(
    ([field]) => isErased && textFields.includes(field) && typeof merged.fields[field] !== 'string',
  );
  return { operation: 'restore', type, id, fields: Object.fromEntries(textEntries) } as RecordChange;
}

/** Null if the phone already has `record` or a later version of it. */
function getImportStep(record: SyncRecord, current: SyncRecord | undefined): ImportStep | null {
  if (!current) return { record, effect: isDeleted(record) ? null : 'added', title: getTitle(record) };
  const merged = mergeRecords(current, record);
  const title = getTitle(merged) ?? getTitle(record) ?? getTitle(current);
  if (isDeleted(merged) && !isDeleted(record)) {
    return { record, effect: 'restored', title, restoreChange: getRestoreChange(record, merged) };
  }
  if (merged === current) return null;
  if (isDeleted(merged)) return { record, effect: isDeleted(current) ? null : 'deleted', title };
  if (isDeleted(current)) return { record, effect: 'added', title };
  return { record, effect: hasVisibleChange(current, merged) ? 'changed' : null, title };
}

/**
 * What importing `content` would do to each record. A record of a task, habit or routine is restored only with
 * it: a timebox that was removed by replanning would otherwise come back beside its replacement.
 */
export async function planImport(
  { replica, syncState, estimateServerTime }: Namespace,
  content: ExportContent,
  { onProgress, signal, shouldRestore = false }: ProgressOptions & { shouldRestore?: boolean },
): Promise<ImportStep[]> {
  // A guest has no server, and its own clock may be the wrong one.
  const serverTime = syncState.getState().dataEpoch === null ? Infinity : estimateServerTime();
  const steps: ImportStep[] = [];
  const restoreSteps: ImportStep[] = [];
  await forEachSlice(content.records, (slice, completedFraction) => {
    throwIfAborted(signal);
    for (const record of slice) {
      const current = replica.getStoredRecord(record.type, record.id)?.record;
      const step = getImportStep(current ? backdateFutureTimestamps(record, serverTime) : record, current);
      if (step) (step.restoreChange ? restoreSteps : steps).push(step);
    }
    onProgress?.(completedFraction);
  });

  const restoredIds = new Set<unknown>(restoreSteps.map(({ record }) => record.id));
  for (const step of restoreSteps) {
    const { taskId, habitId, routineId } = step.record.fields;
    const parentId = taskId ?? habitId ?? routineId;
    const isRestored = shouldRestore && (!parentId || restoredIds.has(parentId));
    steps.push(isRestored ? step : { record: step.record, effect: null, title: undefined });
  }
  return steps;
}
