import { SOURCE_VERSION_FIELD } from './generatedValues';
import { listTextFields } from './nestedFields';
import { isDeleted, type SyncRecord } from './syncRecord';
import { listSlots } from './textVersions';

/** The stored text fields of `record`, and their slots. */
function listTextFieldsAndSlots(record: SyncRecord): string[] {
  return [...listTextFields(record.type, record.fields), ...listSlots(record)];
}

export function hasDeletedText(record: SyncRecord): boolean {
  return isDeleted(record) && listTextFieldsAndSlots(record).some((field) => record.fields[field]);
}

/**
 * Returns a deleted record without its text, and a live one as it is. The fields are omitted, not null, so that
 * importing the result clears nothing. That includes a cleared field: without its slots it would count as the
 * base slot, and replace an other version.
 */
export function omitDeletedText(record: SyncRecord): SyncRecord {
  if (!hasDeletedText(record)) return record;
  const fields = { ...record.fields };
  const fieldUpdatedAt = { ...record.fieldUpdatedAt };
  // With its source version, the result would replace the generated text of an earlier source with none.
  for (const field of [...listTextFieldsAndSlots(record), SOURCE_VERSION_FIELD]) {
    delete fields[field];
    delete fieldUpdatedAt[field];
  }
  return { ...record, updatedAt: Math.max(...Object.values(fieldUpdatedAt)), fields, fieldUpdatedAt };
}
