import { MINUTE_MS } from '@/domain/dates/wallClock';
import type { FocusTimer } from '@/domain/timers/timer';
import { interruptTimer, revertInterruption } from '@/domain/timers/transitions';
import type { LaunchReader } from '@/storage/records/RecordStore';

import { restoreTimer, timerValue, updateTimer } from './timers';
import type { WriteContext } from './WriteContext';

/** A target that is open again within this time had its check or delete undone. */
const UNDO_WINDOW_MS = MINUTE_MS;

/** The current state of what a focus timer runs on: its task, its timebox, or neither. */
interface TimerTarget {
  /** `gone` when it was deleted or dropped. */
  status: 'open' | 'done' | 'gone';
  title: FocusTimer['title'];
}

export function getTimerTarget(records: LaunchReader, { taskId, timeboxId, title }: FocusTimer): TimerTarget {
  const task = taskId ? records.getRecord('task', taskId) : undefined;
  const timebox = timeboxId ? records.getRecord('timebox', timeboxId) : undefined;
  const target = taskId ? task : timebox;
  if (!taskId && !timeboxId) return { status: 'open', title };
  if (!target || target.status === 'dropped') return { status: 'gone', title };
  const isDone = task?.status === 'done' || timebox?.status === 'done';
  return { status: isDone ? 'done' : 'open', title: target.title };
}

function continueIfUndone(context: WriteContext, timer: FocusTimer): void {
  const { interruption } = timer;
  if (!interruption || context.clock.getNow() - interruption.at > UNDO_WINDOW_MS) return;
  if (getTimerTarget(context.records, timer).status === 'open')
    restoreTimer(context, revertInterruption(timer));
}

/**
 * Gives the active timer its target's title, and ends it unless the target is open. An undo of what closed the
 * target continues the timer. Needs the history.
 */
export function reconcileTimer(context: WriteContext): void {
  const { records, localValues } = context;
  const timer = localValues.getValue(timerValue);
  if (timer?.kind !== 'focus') return;
  if (timer.endedAt !== null) return continueIfUndone(context, timer);
  const { status, title } = getTimerTarget(records, timer);
  const renamedTimer = { ...timer, title };
  if (status !== 'open') updateTimer(context, (_timer, now) => interruptTimer(renamedTimer, now));
  else if (title !== timer.title) updateTimer(context, () => renamedTimer);
  // A session without a minute of focus would lower the usual duration.
  if (status === 'done' && records.getRecord('focusSession', timer.id)?.actualMin) {
    records.write([
      { operation: 'update', type: 'focusSession', id: timer.id, fields: { state: 'completed' } },
    ]);
  }
}
