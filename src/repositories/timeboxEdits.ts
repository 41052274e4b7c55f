import type { LocalDate, Timebox } from '@/contracts/records';
import { getDurationMinutes, type Interval } from '@/domain/dates/intervals';
import type { ShiftPlan } from '@/domain/scheduling/shiftDay';
import { isTimeboxDone } from '@/domain/timeboxes/timeboxStatus';
import type { RecordChange, Undo } from '@/storage/records/RecordStore';

import { combineUndos } from './combineUndos';
import { createTasks } from './taskCapture';
import { uncheckTimebox } from './timeboxChecks';
import { findTimeboxDetails } from './timeboxDetails';
import {
  getCreateTimeboxChange,
  getMoveTimeboxChanges,
  getRemoveTimeboxChange,
  getTimeboxChange,
} from './timeboxes';
import type { WriteContext } from './WriteContext';

/** A timebox with no task is fixed. */
export function createTimebox(
  context: WriteContext,
  owner: { taskId: string } | { title: string },
  interval: Interval,
): Undo {
  const placement = {
    start: interval.start,
    durationMinutes: getDurationMinutes(interval),
    isFixed: 'title' in owner,
  };
  return context.records.write([
    getCreateTimeboxChange(context, { ...owner, ...placement, source: 'manual' }),
  ]);
}

export function createTaskWithTimebox(
  context: WriteContext,
  title: string,
  date: LocalDate,
  interval: Interval,
): Undo {
  const estimateMin = getDurationMinutes(interval);
  const { addedTasks, undo: undoTask } = createTasks(context, [{ title, estimateMin }], date);
  const timeboxUndos = addedTasks.map(({ id }) => createTimebox(context, { taskId: id }, interval));
  return combineUndos([undoTask, ...timeboxUndos]);
}

/** Moves or resizes. A done timebox that gets another start is reopened. */
export function moveTimebox(context: WriteContext, id: string, interval: Interval): Undo {
  const details = findTimeboxDetails(context, id);
  const isReopened = details && isTimeboxDone(details) && interval.start !== details.timebox.start;
  return combineUndos([
    context.records.write(getMoveTimeboxChanges(context, id, interval)),
    ...(isReopened ? [uncheckTimebox(context, id)] : []),
  ]);
}

export function updateTimebox(
  { records }: WriteContext,
  id: string,
  fields: Partial<Pick<Timebox, 'title' | 'isFixed'>>,
): Undo {
  return records.write([getTimeboxChange(id, fields)]);
}

export function removeTimebox({ records }: WriteContext, id: string): Undo {
  return records.write([getRemoveTimeboxChange(id)]);
}

export function restoreTimebox({ records }: WriteContext, id: string): void {
  records.write([{ operation: 'restore', type: 'timebox', id, fields: {} }]);
}

/** A moved timebox no longer includes the minutes of its sessions, which stay with the task. */
export function applyDayShift(context: WriteContext, { moves, removals }: ShiftPlan): Undo {
  const sessions = moves.flatMap(({ entry }) => entry.sessions);
  return context.records.write([
    ...moves.flatMap(({ entry, ...interval }) => getMoveTimeboxChanges(context, entry.id, interval)),
    ...sessions.map(({ id }): RecordChange => ({
      operation: 'update',
      type: 'focusSession',
      id,
      fields: { timeboxId: null },
    })),
    ...removals.map(({ id }) => getRemoveTimeboxChange(id)),
  ]);
}
