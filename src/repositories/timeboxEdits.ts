import type { Timebox } from '@/contracts/records';
import type { Interval } from '@/domain/dates/intervals';
import type { Undo } from '@/storage/RecordStore';

import { getCreateTimeboxChange, type NewTimebox } from './timeboxes';
import type { WriteContext } from './WriteContext';

export function createTimebox(context: WriteContext, newTimebox: NewTimebox): Undo {
  return context.records.write([getCreateTimeboxChange(context, newTimebox)]);
}

/** Moves or resizes. `start` and `end` are always written together, because they merge as one unit. */
export function moveTimebox({ records }: WriteContext, id: string, { start, end }: Interval): Undo {
  return records.write([{ operation: 'update', type: 'timebox', id, fields: { start, end } }]);
}

export function updateTimebox(
  { records }: WriteContext,
  id: string,
  fields: Partial<Pick<Timebox, 'title' | 'status' | 'isFixed'>>,
): Undo {
  return records.write([{ operation: 'update', type: 'timebox', id, fields }]);
}

export function removeTimebox({ records }: WriteContext, id: string): Undo {
  return records.write([{ operation: 'delete', type: 'timebox', id }]);
}
