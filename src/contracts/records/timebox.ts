import { z } from 'zod';

import { MAX_TIMEBOX_MINUTES, MAX_TITLE_LENGTH, MIN_TIMEBOX_MINUTES } from '../limits';
import { instantSchema, localDateSchema, localTimeSchema, recordIdSchema } from './primitives';

export const timeboxFieldsSchema = z
  .object({
    taskId: recordIdSchema.nullish(),
    /** Set only without a task: a task's timebox shows the task's current title. */
    title: z.string().min(1).max(MAX_TITLE_LENGTH).nullish(),
    start: instantSchema,
    end: instantSchema,
    /** The planning date that it was made for. Format 1 stored none. */
    date: localDateSchema.nullish(),
    /** The wall-clock time of `start` where it was set. A repeating task's timebox returns to it after travel. */
    startTime: localTimeSchema.nullish(),
    source: z.enum(['manual', 'ai']),
    /** `active` and `missed` are computed, because a synced `missed` would overwrite `done`. */
    status: z.enum(['planned', 'done']),
    isFixed: z.boolean(),
    /** True for history: it stays as it is although its task was checked, dropped or moved to another date. */
    isDetached: z.boolean().nullish(),
  })
  .refine(
    ({ start, end }) =>
      end - start >= MIN_TIMEBOX_MINUTES * 60_000 && end - start <= MAX_TIMEBOX_MINUTES * 60_000,
    {
      path: ['end'],
      error: `end must be ${MIN_TIMEBOX_MINUTES} to ${MAX_TIMEBOX_MINUTES} minutes after start`,
    },
  );
