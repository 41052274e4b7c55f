import { z } from 'zod';

import { MAX_FOCUS_MINUTES, MIN_FOCUS_MINUTES } from '../limits';
import { POMODORO_LIMITS } from './focusSession';
import { localTimeSchema } from './primitives';

function createRangeSchema({ min, max }: { min: number; max: number }): z.ZodInt {
  return z.int().min(min).max(max);
}

const settingsSchema = z.object({
  planReminderOn: z.boolean(),
  planReminderTime: localTimeSchema,
  timeboxReminderOn: z.boolean(),
  timeboxReminderLeadMin: z.int().min(0).max(60),
  /** Applies only with `timeboxReminderOn`. */
  timeboxNudgeOn: z.boolean(),
  dayStartReminderOn: z.boolean(),
  deadlineReminderOn: z.boolean(),
  defaultFocusMin: z.int().min(MIN_FOCUS_MINUTES).max(MAX_FOCUS_MINUTES),
  pomodoro: z.object({
    work: createRangeSchema(POMODORO_LIMITS.work),
    break: createRangeSchema(POMODORO_LIMITS.break),
    cycles: createRangeSchema(POMODORO_LIMITS.cycles),
  }),
  /** An `end` at or before `start` is on the next day. */
  workingHours: z.object({ start: localTimeSchema, end: localTimeSchema }),
});

export type Settings = z.infer<typeof settingsSchema>;

/** Defaults are never stored, so that a new install cannot overwrite the account's settings. */
export const settingsFieldsSchema = settingsSchema
  .extend({
    pomodoro: settingsSchema.shape.pomodoro.partial(),
    workingHours: settingsSchema.shape.workingHours.partial(),
  })
  .partial();
