import { z } from 'zod';

import { MAX_TITLE_LENGTH, MIN_FOCUS_MINUTES } from '../limits';
import { countSchema, instantSchema, localDateSchema, recordIdSchema } from './primitives';

export const POMODORO_LIMITS = {
  work: { min: MIN_FOCUS_MINUTES, max: 90 },
  break: { min: 1, max: 30 },
  cycles: { min: 1, max: 8 },
} as const;

const intervalsSchema = z.array(z.object({ start: instantSchema, end: instantSchema }));

export const focusSessionFieldsSchema = z.object({
  taskId: recordIdSchema.nullish(),
  timeboxId: recordIdSchema.nullish(),
  /** The title when the session started; usual durations are matched on it. */
  title: z.string().max(MAX_TITLE_LENGTH).nullish(),
  plannedMin: countSchema,
  /** Excludes pauses and breaks. */
  actualMin: countSchema,
  mode: z.enum(['single', 'pomodoro', 'sleep']),
  blockEnabled: z.boolean(),
  blockedAttempts: countSchema,
  startedAt: instantSchema,
  /** The planning date of `startedAt`, under the working hours and time zone of that time. Format 1 stored none. */
  date: localDateSchema.nullish(),
  endedAt: instantSchema.nullish(),
  /** When the timer ends without further input. Other devices stop showing it as in progress then. */
  autoEndAt: instantSchema.nullish(),
  /** The finished periods of focus, in order. */
  focusIntervals: intervalsSchema,
  /** The current and upcoming periods of focus of a running session, which `actualMin` excludes. */
  pendingIntervals: intervalsSchema.nullish(),
  state: z.enum(['running', 'paused', 'completed', 'abandoned']),
});
