import { useMemo } from 'react';

import { useShowUndoToast } from '@/context/ToastContext';
import type { Task } from '@/contracts/records';
import { getDurationMin, type Interval } from '@/domain/dates/intervals';
import type { TimeboxEntry } from '@/domain/scheduling/scheduleEntries';
import { formatTaskNames, STATUS_VERBS } from '@/domain/tasks/taskMessages';
import { formatLength } from '@/domain/timeline/formatting';
import { useFormatTime } from '@/hooks/useFormatTime';
import { useTaskActions } from '@/hooks/useTaskActions';
import { useWriteContext } from '@/hooks/useWriteContext';
import { createTimebox, moveTimebox, removeTimebox, updateTimebox } from '@/repositories/timeboxEdits';
import type { Undo } from '@/storage/RecordStore';

interface TimeboxEdits {
  placeTask(task: Task, interval: Interval): void;
  /** Adds a fixed timebox with no task. */
  reserveTime(title: string, interval: Interval): void;
  move(entry: TimeboxEntry, interval: Interval): void;
  toggleChecked(entry: TimeboxEntry): void;
  remove(entry: TimeboxEntry): void;
}

/** The timebox writes, each with an Undo toast. */
export function useTimeboxEdits(): TimeboxEdits {
  const context = useWriteContext();
  const taskActions = useTaskActions();
  const showUndoToast = useShowUndoToast();
  const formatTime = useFormatTime();

  return useMemo(() => {
    function create(owner: { taskId: string } | { title: string }, interval: Interval): Undo {
      const placement = { start: interval.start, durationMin: getDurationMin(interval) };
      return createTimebox(context, { ...owner, ...placement, isFixed: 'title' in owner, source: 'manual' });
    }
    return {
      placeTask(task, interval) {
        const note = interval.end <= context.clock.getNow() ? ', which has passed' : '';
        const message = `Placed ${formatTaskNames([task])} at ${formatTime(interval.start)}${note}`;
        showUndoToast(message, create({ taskId: task.id }, interval));
      },
      reserveTime(title, interval) {
        const message = `Added ${formatTaskNames([{ title }])} at ${formatTime(interval.start)}`;
        showUndoToast(message, create({ title }, interval));
      },
      move(entry, interval) {
        if (interval.start === entry.start && interval.end === entry.end) return;
        const message =
          interval.start === entry.start
            ? `${formatTaskNames([entry])} now takes ${formatLength(getDurationMin(interval))}`
            : `Moved ${formatTaskNames([entry])} to ${formatTime(interval.start)}`;
        showUndoToast(message, moveTimebox(context, entry.id, interval));
      },
      toggleChecked(entry) {
        if (entry.task) return taskActions.toggleDone(entry.task);
        const isDone = entry.timebox.status === 'done';
        const undo = updateTimebox(context, entry.id, { status: isDone ? 'planned' : 'done' });
        showUndoToast(`${STATUS_VERBS[isDone ? 'open' : 'done']} ${formatTaskNames([entry])}`, undo);
      },
      remove(entry) {
        const message = `Removed ${formatTaskNames([entry])} from the timeline`;
        showUndoToast(message, removeTimebox(context, entry.id));
      },
    };
  }, [context, taskActions, showUndoToast, formatTime]);
}
