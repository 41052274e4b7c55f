import type { LocalDate, RecordFields } from '@/contracts/records';
import type { AddedTask } from '@/domain/capture/captureMessages';
import { getDraftDate, getDraftInterval, type DraftTiming } from '@/domain/capture/draftSchedule';
import type { ParsedTaskDraft } from '@/domain/capture/parseCapture';
import { getDurationMinutes, type Interval } from '@/domain/dates/intervals';
import { getLocalDate } from '@/domain/dates/wallClock';
import { getTaskTemplate } from '@/domain/recurrence/seriesTemplate';
import { getNextOrder, ORDER_STEP } from '@/domain/tasks/order';
import { listFreePriorities } from '@/domain/tasks/priorities';
import type { RecordChange, Undo } from '@/storage/records/RecordStore';

import { getCreateFixedTimeboxChange } from './fixedTimeChanges';
import { getSettings } from './settings';
import { findOpenTaskByTitle } from './tasks';
import { getCreateSeriesChanges } from './taskSeries';
import { listTaskTimeboxes } from './timeboxes';
import { getToday } from './today';
import type { WriteContext } from './WriteContext';

/** The `order` and the free `priority` values for the next task of a list. */
interface ListCursor {
  order: number;
  freePriorities: number[];
}

function getTimeboxChanges(
  context: WriteContext,
  taskId: string,
  date: LocalDate,
  interval: Interval,
  isDone: boolean,
): RecordChange[] {
  const change = getCreateFixedTimeboxChange(context, taskId, date, interval);
  if (!isDone) return [change];
  return [change, { operation: 'update', type: 'timebox', id: change.id, fields: { status: 'done' } }];
}

export function getDraftTiming({ records, clock }: WriteContext): DraftTiming {
  return {
    now: clock.getNow(),
    timeZone: clock.getTimeZone(),
    workingHours: getSettings(records).workingHours,
  };
}

/**
 * Appends `drafts` in order, with their timeboxes and series, in one write. A draft with no day goes to `listDate`. A task
 * or timebox that is already stored under the draft's id in `taskIds` stays as it is.
 */
export function createTasks(
  context: WriteContext,
  drafts: readonly ParsedTaskDraft[],
  listDate: LocalDate | null,
  taskIds: readonly string[] = [],
): { addedTasks: AddedTask[]; undo: Undo } {
  const { records, createId } = context;
  const timing = getDraftTiming(context);
  const createdAt = timing.now;
  const today = getToday(context);
  const cursors = new Map<LocalDate | null, ListCursor>();

  function advanceCursor(date: LocalDate | null): ListCursor {
    const cursor = cursors.get(date);
    if (cursor) {
      cursor.order += ORDER_STEP;
      return cursor;
    }
    const tasks = records.listByDate('task', date);
    const firstCursor = { order: getNextOrder(tasks), freePriorities: listFreePriorities(tasks) };
    cursors.set(date, firstCursor);
    return firstCursor;
  }

  const changes: RecordChange[] = [];
  const addedTasks = drafts.flatMap((draft, index): AddedTask | [] => {
    const {
      title,
      notes,
      isStarred = false,
      isDone = false,
      estimateMin,
      dueDate,
      label,
      steps = [],
    } = draft;
    const id = taskIds[index] ?? createId();
    const date = getDraftDate(draft, listDate, today);
    const interval = getDraftInterval(draft, date ?? today, timing);
    if (interval && listTaskTimeboxes(records, id).length === 0) {
      changes.push(...getTimeboxChanges(context, id, date ?? today, interval, isDone));
    }
    if (records.getRecord('task', id)) return [];

    const { order, freePriorities } = advanceCursor(date);
    const priority = isStarred ? freePriorities.shift() : undefined;
    const status = isDone ? 'done' : 'open';
    const fields: RecordFields<'task'> = { title, date, order, status, createdAt };
    if (notes) fields.notes = notes;
    if (estimateMin) Object.assign(fields, { estimateMin, isEstimateTyped: true });
    if (dueDate) fields.dueDate = dueDate;
    if (label) fields.label = label;
    if (steps.length > 0) {
      fields.steps = steps.map((stepTitle, stepIndex) => ({
        id: createId(),
        title: stepTitle,
        ...(draft.doneStepIndexes?.includes(stepIndex) && { isDone: true }),
      }));
    }
    if (priority) fields.priority = priority;
    changes.push({ operation: 'upsert', type: 'task', id, fields });
    if (draft.recurrence && date) {
      const time = interval && {
        startTime: draft.startTime,
        timeboxMinutes: getDurationMinutes(interval),
        isAfterMidnight: getLocalDate(interval.start, context.clock.getTimeZone()) > date,
      };
      const template = { ...getTaskTemplate(fields), ...time };
      changes.push(...getCreateSeriesChanges(context, id, template, draft.recurrence, date));
    }

    const duplicate = isDone ? undefined : findOpenTaskByTitle(records, title);
    return { id, title, date, isDone, isStarRefused: isStarred && !priority, duplicate };
  });
  return { addedTasks, undo: records.write(changes) };
}
