import type { Task } from '@/contracts/records';

import { getTaskChange } from './tasks';
import type { WriteContext } from './WriteContext';

/** A null `icon` or `color` is computed from the title again. */
export function setTaskAppearance(
  { records }: WriteContext,
  taskId: string,
  fields: Pick<Task, 'icon' | 'color'>,
): void {
  records.write([getTaskChange(taskId, fields)]);
}
