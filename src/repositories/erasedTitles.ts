/** Timeboxes, sessions and runs hold a copy of their parent's title. They stay as history once it is erased, without the copy. */
import { DELETED_TEXT_RETENTION_DAYS, DELETED_TEXT_RETENTION_MS } from '@/contracts/limits';
import type { FocusSession, RoutineRun, Timebox } from '@/contracts/records';
import type { SyncRecord } from '@/contracts/syncRecord';
import { listDates } from '@/domain/dates/calendarDates';
import { getLocalDate } from '@/domain/dates/wallClock';
import type { RecordChange, RecordReader, RecordStore } from '@/storage/records/RecordStore';

import { sessionsByTimebox } from './focusSessions';
import { focusSessionsByTask } from './statistics';
import { timeboxesByTask } from './timeboxes';

const ERASED_TASK_TITLE = 'Deleted task';
const ERASED_ROUTINE_NAME = 'Deleted routine';

/** An update replaces only the text that shows, and another device may have written a second one. */
function getDiscardVersionChanges(
  records: RecordReader,
  type: 'timebox' | 'focusSession',
  id: string,
): RecordChange[] {
  return records
    .listOtherVersions(type, id)
    .map((version) => ({ operation: 'discardVersion', type, id, version }));
}

function getTimeboxChanges(records: RecordReader, { id, title }: Timebox): RecordChange[] {
  // A timebox without a title is hidden, and stays so.
  if (!title) return [];
  return [
    ...getDiscardVersionChanges(records, 'timebox', id),
    { operation: 'update', type: 'timebox', id, fields: { title: ERASED_TASK_TITLE } },
  ];
}

/** The title is null instead of neutral, because usual durations are matched on it. */
function getSessionChanges(records: RecordReader, { id }: FocusSession): RecordChange[] {
  return [
    ...getDiscardVersionChanges(records, 'focusSession', id),
    { operation: 'update', type: 'focusSession', id, fields: { title: null } },
  ];
}

function getRunChanges({ id, name }: RoutineRun): RecordChange[] {
  return name ? [{ operation: 'update', type: 'routineRun', id, fields: { name: ERASED_ROUTINE_NAME } }] : [];
}

/** Removes the copies of the title of the record `id`, which is being erased. Needs the history. */
export function getTitleCopyChanges(
  records: RecordReader,
  { type, id }: Pick<SyncRecord, 'type' | 'id'>,
): RecordChange[] {
  switch (type) {
    case 'task':
      return [
        ...records.listByIndex(timeboxesByTask, id).flatMap((timebox) => getTimeboxChanges(records, timebox)),
        ...records
          .listByIndex(focusSessionsByTask, id)
          .flatMap((session) => getSessionChanges(records, session)),
      ];
    case 'timebox':
      return records
        .listByIndex(sessionsByTimebox, id)
        .filter(({ taskId }) => !taskId)
        .flatMap((session) => getSessionChanges(records, session));
    case 'routine':
      return records
        .listAll('routineRun')
        .filter(({ routineId }) => routineId === id)
        .flatMap(getRunChanges);
    default:
      return [];
  }
}

/**
 * Removes the copies that another device made of a title before it pulled the erase. It reads only the
 * last DELETED_TEXT_RETENTION_MS, because it runs after every sync.
 */
export function eraseLateTitleCopies(records: RecordStore): void {
  const end = records.estimateServerTime();
  const interval = { start: end - DELETED_TEXT_RETENTION_MS, end };
  // Format 1 stored no `date`, and erased a task on every delete. That history keeps its titles.
  const hasErasedTask = ({ taskId, date }: Timebox | FocusSession): boolean =>
    Boolean(date && taskId && records.isErased('task', taskId));
  const timeboxes = records.listByStart('timebox', interval).filter(hasErasedTask);
  const sessions = records.listByStart('focusSession', interval).filter(hasErasedTask);
  const runs = listDates(getLocalDate(interval.start, 'UTC'), DELETED_TEXT_RETENTION_DAYS + 2)
    .flatMap((date) => records.listByDate('routineRun', date))
    .filter(({ routineId }) => records.isErased('routine', routineId));
  records.write([
    ...runs.flatMap(getRunChanges),
    ...timeboxes.flatMap((timebox) => getTimeboxChanges(records, timebox)),
    ...sessions.flatMap((session) => getSessionChanges(records, session)),
  ]);
}
