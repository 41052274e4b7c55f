import { z } from 'zod';

import {
  MAX_ESTIMATE_MINUTES,
  MAX_NOTES_LENGTH,
  MAX_PRIORITY_COUNT,
  MAX_TIMEBOX_MINUTES,
  MAX_TITLE_LENGTH,
  MIN_ESTIMATE_MINUTES,
  MIN_TIMEBOX_MINUTES,
} from '../limits';
import { countSchema, instantSchema, localDateSchema, localTimeSchema, recordIdSchema } from './primitives';

export const MAX_LABEL_LENGTH = 30;

const taskStepSchema = z.object({
  id: recordIdSchema,
  title: z.string().min(1).max(MAX_TITLE_LENGTH),
  isDone: z.boolean().optional(),
});

export type TaskStep = z.infer<typeof taskStepSchema>;

const fixedTimeSchema = z.object({
  startTime: localTimeSchema,
  durationMinutes: z.int().min(MIN_TIMEBOX_MINUTES).max(MAX_TIMEBOX_MINUTES),
});

export type FixedTime = z.infer<typeof fixedTimeSchema>;

export const taskFieldsSchema = z.object({
  title: z.string().min(1).max(MAX_TITLE_LENGTH),
  notes: z.string().max(MAX_NOTES_LENGTH).nullish(),
  /** Null is the Later list. */
  date: localDateSchema.nullable(),
  /** The dates that the task was carried from, each of which still counts it as planned. */
  carriedFrom: z.record(localDateSchema, z.literal(true).nullable()).optional(),
  /** The day that a done task was checked on. It outranks a move or a drop by a device that had not seen the check. */
  doneDate: localDateSchema.nullish(),
  /** The task's fixed time while no timebox holds it, as in Later. */
  fixedTime: localTimeSchema.nullish(),
  /** The length of the timebox that `fixedTime` was taken from. */
  fixedMinutes: fixedTimeSchema.shape.durationMinutes.nullish(),
  /** Of a task with several fixed times, the others that no timebox holds. */
  otherFixedTimes: z.array(fixedTimeSchema).nullish(),
  /** A deadline, apart from the day on which the task is planned. */
  dueDate: localDateSchema.nullish(),
  label: z.string().min(1).max(MAX_LABEL_LENGTH).nullish(),
  /** Stored only when the user picks them. Otherwise both follow from the title. */
  color: z.string().min(1).max(20).nullish(),
  icon: z.string().min(1).max(40).nullish(),
  /** The editor limits the count. A merge of two devices' edits can leave more. */
  steps: z.array(taskStepSchema).optional(),
  /** Set on an occurrence of a repeating task, with the date for which its series made it. */
  seriesId: recordIdSchema.nullish(),
  occurrenceDate: localDateSchema.nullish(),
  /** Only in a series that repeats after it is done: the occurrence's number, and when it was done or dropped. */
  occurrenceIndex: countSchema.nullish(),
  closedDate: localDateSchema.nullish(),
  priority: z.int().min(1).max(MAX_PRIORITY_COUNT).nullish(),
  order: z.int(),
  /** Format 1 also stored the default, so read the user's own through `getTypedEstimateMinutes`. */
  estimateMin: z.int().min(MIN_ESTIMATE_MINUTES).max(MAX_ESTIMATE_MINUTES).nullish(),
  /** Written with every `estimateMin` since format 2. */
  isEstimateTyped: z.boolean().nullish(),
  status: z.enum(['open', 'done', 'dropped']),
  createdAt: instantSchema,
});

export type TaskFields = z.infer<typeof taskFieldsSchema>;

/** Makes a checked task done on its `doneDate`, without the carry-overs that other devices made from that day on. */
export function resolveDoneDate(task: TaskFields): TaskFields {
  const { status, date, doneDate, carriedFrom = {} } = task;
  // A drop that has seen the check clears `doneDate`.
  if (status === 'open' || !doneDate) return task;
  if (doneDate === date) return status === 'done' ? task : { ...task, status: 'done' };
  const earlierEntries = Object.entries(carriedFrom).filter(([carriedDate]) => carriedDate < doneDate);
  return { ...task, status: 'done', date: doneDate, carriedFrom: Object.fromEntries(earlierEntries) };
}
