import type { Task } from '@/contracts/records';

import { writeTaskChanges, type TaskUndo } from './taskPriorities';
import { getTaskChange } from './tasks';
import type { WriteContext } from './WriteContext';

/** A null `label` removes the tasks' labels. */
export function setTaskLabels(
  { records }: WriteContext,
  tasks: readonly Task[],
  label: string | null,
): TaskUndo {
  return writeTaskChanges(
    records,
    tasks,
    tasks.map(({ id }) => getTaskChange(id, { label })),
  );
}
