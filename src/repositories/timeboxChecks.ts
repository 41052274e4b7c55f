import { isLastOfOpenTask, type TimeboxDetails } from '@/domain/timeboxes/timeboxStatus';
import type { Undo } from '@/storage/records/RecordStore';

import { combineUndos } from './combineUndos';
import { setTaskStatus } from './tasks';
import { findTimeboxDetails } from './timeboxDetails';
import { getTimeboxChange } from './timeboxes';
import type { WriteContext } from './WriteContext';

/** True when unchecking the timebox also reopens its task. */
function isLastOfDoneTask({ timebox, task, isOnTaskDay, hasLaterTimebox }: TimeboxDetails): boolean {
  return task?.status === 'done' && !hasLaterTimebox && (isOnTaskDay || !timebox.isDetached);
}

/** Completes the task too, unless it has a later timebox or is a long task with work left. */
export function checkTimebox(context: WriteContext, id: string): Undo {
  const details = findTimeboxDetails(context, id);
  if (!details?.task || !isLastOfOpenTask(details)) {
    return context.records.write([getTimeboxChange(id, { status: 'done' })]);
  }
  return combineUndos([
    setTaskStatus(context, [details.task.id], 'done'),
    context.records.write([getTimeboxChange(id, { status: 'done', isDetached: false })]),
  ]);
}

/** Reopens the task too, unless it has a later timebox. */
export function uncheckTimebox(context: WriteContext, id: string): Undo {
  const details = findTimeboxDetails(context, id);
  if (!details?.task) return context.records.write([getTimeboxChange(id, { status: 'planned' })]);
  const shouldReopenTask = isLastOfDoneTask(details);
  const isDetached = !details.isOnTaskDay || !(shouldReopenTask || details.task.status === 'open');
  return combineUndos([
    setTaskStatus(context, shouldReopenTask ? [details.task.id] : [], 'open'),
    context.records.write([getTimeboxChange(id, { status: 'planned', isDetached })]),
  ]);
}
