import type { WritableRecordType } from '@/contracts/records';
import type { RecordChange, Undo } from '@/storage/RecordStore';

import type { WriteContext } from './WriteContext';

/** Deletes one record and leaves the records that refer to it, for a record that the server rejects. */
export function deleteRecord({ records }: WriteContext, type: WritableRecordType, id: string): Undo {
  return records.write([{ operation: 'delete', type, id } as RecordChange]);
}
