import { MAX_ESTIMATE_MINUTES } from '@/contracts/limits';
import type { LocalDate, Timebox } from '@/contracts/records';
import { getDurationMinutes, type Interval } from '@/domain/dates/intervals';
import type { ShiftPlan } from '@/domain/scheduling/shiftDay';
import type { RecordChange, Undo } from '@/storage/records/RecordStore';

import { createTasks } from './taskCapture';
import { getCreateTimeboxChange, getMoveTimeboxChanges } from './timeboxes';
import type { WriteContext } from './WriteContext';

function getRemoveChange(id: string): RecordChange {
  return { operation: 'delete', type: 'timebox', id };
}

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
  const estimateMin = Math.min(getDurationMinutes(interval), MAX_ESTIMATE_MINUTES);
  const { addedTasks, undo: undoTask } = createTasks(context, [{ title, estimateMin }], date);
  const timeboxUndos = addedTasks.map(({ id }) => createTimebox(context, { taskId: id }, interval));
  return () => {
    timeboxUndos.forEach((undoTimebox) => undoTimebox());
    undoTask();
  };
}

/** Moves or resizes. */
export function moveTimebox(context: WriteContext, id: string, interval: Interval): Undo {
  return context.records.write(getMoveTimeboxChanges(context, id, interval));
}

export function updateTimebox(
  { records }: WriteContext,
  id: string,
  fields: Partial<Pick<Timebox, 'title' | 'status' | 'isFixed'>>,
): Undo {
  return records.write([{ operation: 'update', type: 'timebox', id, fields }]);
}

export function removeTimebox({ records }: WriteContext, id: string): Undo {
  return records.write([getRemoveChange(id)]);
}

/** A task whose timebox no longer fits becomes unplaced. */
export function applyDayShift(context: WriteContext, { moves, removals }: ShiftPlan): Undo {
  return context.records.write([
    ...moves.flatMap(({ entry, ...interval }) => getMoveTimeboxChanges(context, entry.id, interval)),
    ...removals.map(({ id }) => getRemoveChange(id)),
  ]);
}
