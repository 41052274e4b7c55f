import type { FocusSession } from '@/contracts/records';
import type { LaunchReader, RecordChange, Undo } from '@/storage/records/RecordStore';

import { combineUndos } from './combineUndos';
import { setTaskStatus } from './tasks';
import { getTimeboxChange } from './timeboxes';
import type { WriteContext } from './WriteContext';

/** True while the session's task, or its timebox if it has no task, can still be marked done. */
export function hasOpenWork(records: LaunchReader, { taskId, timeboxId }: FocusSession): boolean {
  if (taskId) return records.getRecord('task', taskId)?.status === 'open';
  return timeboxId ? records.getRecord('timebox', timeboxId)?.status === 'planned' : false;
}

/** Marks the session's task and timebox done, which also completes a session that was ended early. */
export function completeSessionWork(context: WriteContext, { id, taskId, timeboxId }: FocusSession): Undo {
  const changes: RecordChange[] = [
    { operation: 'update', type: 'focusSession', id, fields: { state: 'completed' } },
    ...(timeboxId ? [getTimeboxChange(timeboxId, { status: 'done' })] : []),
  ];
  return combineUndos([
    context.records.write(changes),
    setTaskStatus(context, taskId ? [taskId] : [], 'done'),
  ]);
}
