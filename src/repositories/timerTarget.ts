import type { FocusTimer } from '@/domain/timers/timer';
import { endTimer } from '@/domain/timers/transitions';
import type { LaunchReader } from '@/storage/records/RecordStore';

import { timerValue, updateTimer } from './timers';
import type { WriteContext } from './WriteContext';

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

/** Gives the active timer its target's title, and ends it unless the target is open. Needs the history. */
export function reconcileTimer(context: WriteContext): void {
  const { records, localValues } = context;
  const timer = localValues.getValue(timerValue);
  if (timer?.kind !== 'focus' || timer.endedAt !== null) return;
  const { status, title } = getTimerTarget(records, timer);
  if (title !== timer.title) updateTimer(context, () => ({ ...timer, title }));
  if (status !== 'open') updateTimer(context, endTimer);
  // A session without a minute of focus would lower the usual duration.
  if (status === 'done' && records.getRecord('focusSession', timer.id)?.actualMin) {
    records.write([
      { operation: 'update', type: 'focusSession', id: timer.id, fields: { state: 'completed' } },
    ]);
  }
}
