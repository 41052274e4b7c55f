import { DELETED_TEXT_RETENTION_MS } from '@/contracts/limits';
import { nestFields } from '@/contracts/nestedFields';
import { RECORD_RULES } from '@/contracts/recordRules';
import type { Instant } from '@/contracts/records';
import type { SyncRecord } from '@/contracts/syncRecord';
import { listOtherVersions } from '@/contracts/textVersions';
import type { AppearanceSource } from '@/domain/tasks/taskAppearance';
import type { RecordChange, RecordReader, Undo } from '@/storage/records/RecordStore';

import { combineUndos } from './combineUndos';
import { removeRecordDrafts } from './drafts';
import { getTitleCopyChanges } from './erasedTitles';
import { getFixedTimeChanges } from './fixedTimeChanges';
import { resolveRestoredPriority } from './taskPriorities';
import { getResumeSeriesChanges } from './taskSeries';
import { timerValue } from './timers';
import type { WriteContext } from './WriteContext';

export interface DeletedItem extends AppearanceSource {
  type: 'task' | 'routine';
  id: string;
  /** A task's notes, or a routine's steps. */
  preview: string;
  expiresAt: Instant;
}

interface RestoreResult {
  undo: Undo;
  /** The task had a priority, and its list has no free one. */
  isPriorityLost: boolean;
}

/** For an erased record that holds text which another device wrote meanwhile. */
const MISSING_TITLE = 'Untitled';

function toDeletedItem(record: SyncRecord): DeletedItem | null {
  const { type, id } = record;
  if (type !== 'task' && type !== 'routine') return null;
  const getText = (field: string): string | undefined =>
    (record.fields[field] as string | null | undefined) ??
    listOtherVersions(record).find((version) => version.field === field)?.text;
  const steps = nestFields(type, record.fields).steps as { title: string }[] | undefined;
  return {
    type,
    id,
    title: getText(RECORD_RULES[type].titleField) ?? MISSING_TITLE,
    icon: record.fields.icon as string | null | undefined,
    color: record.fields.color as string | null | undefined,
    preview: getText('notes') ?? steps?.map(({ title }) => title).join(' · ') ?? '',
    expiresAt: record.updatedAt + DELETED_TEXT_RETENTION_MS,
  };
}

/** The most recently deleted first. */
export function listDeletedItems(records: RecordReader): DeletedItem[] {
  return records
    .listRestorableRecords()
    .flatMap((record) => toDeletedItem(record) ?? [])
    .sort((first, second) => second.expiresAt - first.expiresAt);
}

/** The title is written only if the record has lost its own. A task gets back its fixed time and its series. */
export function restoreDeletedItem(context: WriteContext, { type, id, title }: DeletedItem): RestoreResult {
  const { records } = context;
  const fields = { [RECORD_RULES[type].titleField]: title };
  const undoRestore = records.write([{ operation: 'restore', type, id, fields }]);
  const task = type === 'task' ? records.getRecord(type, id) : undefined;
  if (!task) return { undo: undoRestore, isPriorityLost: false };
  const isPriorityLost = resolveRestoredPriority(records, task);
  const timeChanges = task.fixedTime ? getFixedTimeChanges(context, task, task.date) : [];
  const undo = combineUndos([
    undoRestore,
    records.write([...timeChanges, ...getResumeSeriesChanges(records, task)]),
  ]);
  return { undo, isPriorityLost };
}

/** An ended timer stays stored, with its title, until the next one starts. */
function clearEndedTimer({ records, localValues }: WriteContext): void {
  const timer = localValues.getValue(timerValue);
  if (!timer?.endedAt) return;
  const isErased =
    timer.kind === 'routine'
      ? records.isErased('routine', timer.routineId)
      : Boolean(timer.taskId && records.isErased('task', timer.taskId));
  if (isErased) localValues.setValue(timerValue, null);
}

function eraseRecords(context: WriteContext, targets: readonly Pick<SyncRecord, 'type' | 'id'>[]): void {
  const { records } = context;
  const taskIds = new Set<unknown>(targets.filter(({ type }) => type === 'task').map(({ id }) => id));
  const deletedChildren = records.listRestorableRecords().filter(({ fields }) => taskIds.has(fields.taskId));
  records.write([
    ...targets.flatMap((target) => getTitleCopyChanges(records, target)),
    ...[...deletedChildren, ...targets].map(
      ({ type, id }) => ({ operation: 'erase', type, id }) as RecordChange,
    ),
  ]);
  clearEndedTimer(context);
  removeRecordDrafts(context.localValues, targets);
}

export function eraseDeletedItems(context: WriteContext, items: readonly DeletedItem[]): void {
  // Another device can restore an item while the user confirms.
  eraseRecords(
    context,
    items.filter(({ type, id }) => !context.records.getRecord(type, id)),
  );
}

/** Clears the text of every record, of any type, that was deleted DELETED_TEXT_RETENTION_MS before `now`. */
export function eraseExpiredText(context: WriteContext, now: Instant): void {
  const expiredRecords = context.records
    .listRestorableRecords()
    .filter(({ updatedAt }) => now - updatedAt >= DELETED_TEXT_RETENTION_MS);
  eraseRecords(context, expiredRecords);
}
