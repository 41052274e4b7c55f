import { isEditedRecord } from '@/contracts/generatedValues';
import { getRecordKey, isDeleted, type SyncRecord } from '@/contracts/syncRecord';
import type { Namespace } from '@/storage/openNamespace';

/** The id of the task that `record` is or belongs to. */
function getTaskId({ type, id, fields }: SyncRecord): unknown {
  return type === 'task' ? id : fields.taskId;
}

/** The live, dirty records that the user edited, and the generated ones that belong to the same task or series. */
export function listUnsyncedRecords({ replica }: Namespace): SyncRecord[] {
  const dirtyRecords = replica
    .listStoredRecords()
    .flatMap(({ record, isDirty }) => (isDirty && !isDeleted(record) ? record : []));
  const editedKeys = new Set(dirtyRecords.filter(isEditedRecord).map(getRecordKey));
  const hasEditedSeries = ({ fields }: SyncRecord): boolean =>
    editedKeys.has(getRecordKey({ type: 'taskSeries', id: String(fields.seriesId) }));
  const taskIds = new Set(
    dirtyRecords.filter((record) => isEditedRecord(record) || hasEditedSeries(record)).map(getTaskId),
  );
  return dirtyRecords.filter((record) => isEditedRecord(record) || taskIds.has(getTaskId(record)));
}
