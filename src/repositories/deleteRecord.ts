import type { WritableRecordType } from '@/contracts/records';
import type { RecordChange, Undo } from '@/storage/records/RecordStore';

import { deleteTask } from './tasks';
import type { WriteContext } from './WriteContext';

/** For a record of any type that the server rejects. */
export function deleteRecord(context: WriteContext, type: WritableRecordType, id: string): Undo {
  if (type === 'task') return deleteTask(context, id);
  return context.records.write([{ operation: 'delete', type, id } as RecordChange]);
}
