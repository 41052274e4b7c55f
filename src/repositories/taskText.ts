import type { Task } from '@/contracts/records';

import { resolveRestoredPriority } from './taskPriorities';
import type { WriteContext } from './WriteContext';

/** Restores a `task` that another device deleted while its sheet was open, even if its text was erased. */
export function restoreOpenedTask({ records }: WriteContext, { id, title, notes }: Task): void {
  if (records.getRecord('task', id)) return;
  records.write([{ operation: 'restore', type: 'task', id, fields: { title, notes } }]);
  const restoredTask = records.getRecord('task', id);
  if (restoredTask) resolveRestoredPriority(records, restoredTask);
}

/** Stored text other than `seenText` that another device wrote is kept as an other version. */
export function saveTaskText(
  { records }: WriteContext,
  id: string,
  field: 'title' | 'notes' | 'label',
  text: string,
  seenText: string,
): void {
  const fields = { [field]: text || null };
  records.write([
    { operation: 'update', type: 'task', id, fields, seenFields: { [field]: seenText || null } },
  ]);
}
