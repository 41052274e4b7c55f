import type { FocusSession } from '@/contracts/records';
import { getEstimateMinutes, isLongTask } from '@/domain/tasks/taskLength';
import type { FocusTimer } from '@/domain/timers/timer';
import type { LaunchReader, RecordChange, Undo } from '@/storage/records/RecordStore';

import { combineUndos } from './combineUndos';
import { getTaskFocusedMinutes } from './taskProgress';
import { setTaskStatus } from './tasks';
import { getTimeboxChange } from './timeboxes';
import { endFocusSession } from './timers';
import type { WriteContext } from './WriteContext';

/** True while the session's task, or its timebox if it has no task, can still be marked done. */
export function hasOpenWork(records: LaunchReader, { taskId, timeboxId }: FocusSession): boolean {
  if (taskId) return records.getRecord('task', taskId)?.status === 'open';
  return timeboxId ? records.getRecord('timebox', timeboxId)?.status === 'planned' : false;
}

/** Marks the session's timebox done, and completes a session that was ended early. */
function completeSitting({ records }: WriteContext, { id, timeboxId, actualMin }: FocusSession): Undo {
  const sessionChange: RecordChange = {
    operation: 'update',
    type: 'focusSession',
    id,
    fields: { state: 'completed' },
  };
  return records.write([
    // A session without a minute of focus would lower the usual duration.
    ...(actualMin > 0 ? [sessionChange] : []),
    ...(timeboxId ? [getTimeboxChange(timeboxId, { status: 'done' })] : []),
  ]);
}

/** Marks the session's task and timebox done. */
export function completeSessionWork(context: WriteContext, session: FocusSession): Undo {
  return combineUndos([
    completeSitting(context, session),
    setTaskStatus(context, session.taskId ? [session.taskId] : [], 'done'),
  ]);
}

/** Ends `timer`, the active one, and marks its work done. A long task stays open until its estimate is reached. */
export function finishFocusSession(
  context: WriteContext,
  timer: FocusTimer,
): { isWorkDone: boolean; undo: Undo } {
  const { records } = context;
  const undoEnd = endFocusSession(context, timer);
  const session = records.getRecord('focusSession', timer.id);
  if (!session) throw new Error(`focusSession ${timer.id} is missing after its timer ended`);
  const task = timer.taskId ? records.getRecord('task', timer.taskId) : undefined;
  const isWorkDone = task
    ? !isLongTask(task) || getTaskFocusedMinutes(records, task.id) >= getEstimateMinutes(task)
    : Boolean(timer.timeboxId);
  const undoCompletion = isWorkDone
    ? completeSessionWork(context, session)
    : completeSitting(context, session);
  return { isWorkDone, undo: combineUndos([undoEnd, undoCompletion]) };
}
