import { useMemo } from 'react';

import { useTimeZone } from '@/context/TimeContext';
import { useShowUndoToast } from '@/context/ToastContext';
import type { Instant, LocalDate, Task } from '@/contracts/records';
import { formatDayPrefix, formatDuration } from '@/domain/dates/formatting';
import { getDurationMinutes, type Interval } from '@/domain/dates/intervals';
import { getLocalDate } from '@/domain/dates/wallClock';
import type { TimeboxEntry } from '@/domain/scheduling/scheduleEntries';
import { formatTaskNames, STATUS_VERBS } from '@/domain/tasks/taskMessages';
import { hasLaterWork, isTimeboxChecked } from '@/domain/timeboxes/timeboxStatus';
import { useFormatTime } from '@/hooks/schedule/useFormatTime';
import { useWriteContext } from '@/hooks/store/useWriteContext';
import { combineUndos } from '@/repositories/combineUndos';
import { moveTasks } from '@/repositories/tasks';
import { findTaskTimebox } from '@/repositories/taskTime';
import { checkTimebox, uncheckTimebox } from '@/repositories/timeboxChecks';
import {
  createTaskWithTimebox,
  createTimebox,
  moveTimebox,
  removeTimebox,
} from '@/repositories/timeboxEdits';

interface TimeboxEdits {
  placeTask(task: Task, interval: Interval): void;
  /** Also moves `task` to `date`, if it is on another day. */
  placeTaskOnDate(task: Task, date: LocalDate, interval: Interval): void;
  placeNewTask(title: string, date: LocalDate, interval: Interval): void;
  /** Adds a fixed timebox with no task. */
  reserveTime(title: string, interval: Interval): void;
  moveTimebox(entry: TimeboxEntry, interval: Interval): void;
  toggleChecked(entry: TimeboxEntry): void;
  removeTimebox(entry: TimeboxEntry): void;
}

/** The timebox writes, each with an Undo toast. */
export function useTimeboxEdits(): TimeboxEdits {
  const context = useWriteContext();
  const showUndoToast = useShowUndoToast();
  const formatTime = useFormatTime();
  const timeZone = useTimeZone();

  return useMemo(() => {
    /** Names the day unless `start` is on `obviousDate`. */
    function formatStart(start: Instant, obviousDate: LocalDate | null): string {
      return formatDayPrefix(start, obviousDate ? [obviousDate] : [], timeZone) + formatTime(start);
    }
    function formatPlacement(title: string, { start, end }: Interval, date: LocalDate | null = null): string {
      const note = end <= context.clock.getNow() ? ', which has passed' : '';
      return `Placed ${formatTaskNames([{ title }])} at ${formatStart(start, date)}${note}`;
    }
    return {
      placeTask: ({ id, title, date }, interval) =>
        showUndoToast(
          formatPlacement(title, interval, date),
          createTimebox(context, { taskId: id }, interval),
        ),
      placeTaskOnDate(task, date, interval) {
        const moveUndos = task.date === date ? [] : [moveTasks(context, [task.id], date)];
        // A task with a fixed time gets a timebox from the move itself.
        const timebox = moveUndos.length > 0 ? findTaskTimebox(context, { ...task, date }) : undefined;
        const timeboxUndo = timebox
          ? moveTimebox(context, timebox.id, interval)
          : createTimebox(context, { taskId: task.id }, interval);
        showUndoToast(formatPlacement(task.title, interval, date), combineUndos([...moveUndos, timeboxUndo]));
      },
      placeNewTask: (title, date, interval) =>
        showUndoToast(
          formatPlacement(title, interval, date),
          createTaskWithTimebox(context, title, date, interval),
        ),
      reserveTime: (title, interval) =>
        showUndoToast(formatPlacement(title, interval), createTimebox(context, { title }, interval)),
      moveTimebox(entry, interval) {
        if (interval.start === entry.start && interval.end === entry.end) return;
        const startText = formatStart(interval.start, getLocalDate(entry.start, timeZone));
        const message =
          interval.start === entry.start
            ? `${formatTaskNames([entry])} now takes ${formatDuration(getDurationMinutes(interval))}`
            : `${entry.status === 'done' ? 'Reopened and moved' : 'Moved'} ${formatTaskNames([entry])} to ${startText}`;
        showUndoToast(message, moveTimebox(context, entry.id, interval));
      },
      toggleChecked(entry) {
        const name = `${hasLaterWork(entry) ? 'this timebox of ' : ''}${formatTaskNames([entry])}`;
        if (isTimeboxChecked(entry))
          showUndoToast(`${STATUS_VERBS.open} ${name}`, uncheckTimebox(context, entry.id));
        else showUndoToast(`${STATUS_VERBS.done} ${name}`, checkTimebox(context, entry.id));
      },
      removeTimebox(entry) {
        const message = `Removed ${formatTaskNames([entry])} from the timeline`;
        showUndoToast(message, removeTimebox(context, entry.id));
      },
    };
  }, [context, showUndoToast, formatTime, timeZone]);
}
