import { listTextFields } from './nestedFields';
import { isDeleted, type SyncRecord } from './syncRecord';
import { listSlots } from './textVersions';

/** The stored fields of `record` that hold text, those of its other versions included. */
function listFilledTextFields(record: SyncRecord): string[] {
  return [...listTextFields(record.type, record.fields), ...listSlots(record)].filter(
    (field) => record.fields[field],
  );
}

export function hasDeletedText(record: SyncRecord): boolean {
  return isDeleted(record) && listFilledTextFields(record).length > 0;
}

/**
 * Returns a deleted record without its text, and a live one as it is. The fields are omitted, not null, so that
 * importing the result clears nothing.
 */
export function omitDeletedText(record: SyncRecord): SyncRecord {
  if (!hasDeletedText(record)) return record;
  const fields = { ...record.fields };
  const fieldUpdatedAt = { ...record.fieldUpdatedAt };
  for (const field of listFilledTextFields(record)) {
    delete fields[field];
    delete fieldUpdatedAt[field];
  }
  return { ...record, updatedAt: Math.max(...Object.values(fieldUpdatedAt)), fields, fieldUpdatedAt };
}
