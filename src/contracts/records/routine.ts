import { z } from 'zod';

import { MAX_NAME_LENGTH, MAX_ROUTINE_STEP_MINUTES } from '../limits';
import { countSchema, instantSchema, localDateSchema, localTimeSchema, recordIdSchema } from './primitives';

export const routineStepSchema = z.object({
  id: recordIdSchema,
  title: z.string().min(1).max(MAX_NAME_LENGTH),
  minutes: z.int().min(1).max(MAX_ROUTINE_STEP_MINUTES),
});

export const routineFieldsSchema = z.object({
  name: z.string().min(1).max(MAX_NAME_LENGTH),
  startTime: localTimeSchema.nullish(),
  isReminderOn: z.boolean(),
  /** 0 is Sunday. */
  days: z.array(z.int().min(0).max(6)).max(7),
  /** The editor limits the count. A merge of two devices' edits can leave more steps, or none. */
  steps: z.array(routineStepSchema),
  /** The date of the latest run, kept here so that the list reads no history. */
  lastRunDate: localDateSchema.nullish(),
  createdAt: instantSchema,
});

export const routineRunFieldsSchema = z.object({
  routineId: recordIdSchema,
  /** The calendar date of its occurrence, else the planning date of its start. */
  date: localDateSchema,
  /** With `start` and `end`, how the timeline draws the run after its routine is edited. Format 1 stored none. */
  name: z.string().max(MAX_NAME_LENGTH).nullish(),
  start: instantSchema.nullish(),
  end: instantSchema.nullish(),
  completedSteps: countSchema,
  totalSteps: countSchema,
  endedAt: instantSchema,
});
