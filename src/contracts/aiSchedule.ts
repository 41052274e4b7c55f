import { z } from 'zod';

import { MAX_PRIORITY_COUNT, MAX_TITLE_LENGTH, MIN_TIMEBOX_MINUTES } from './limits';
import { instantSchema, recordIdSchema } from './records/primitives';

/** The app's timeout for `aiSchedule`. */
export const SCHEDULE_TIMEOUT_MS = 10_000;
/** A day has at most 100 slots of 15 minutes, so further tasks or windows cannot be used. */
export const MAX_SCHEDULE_ITEM_COUNT = 100;

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

const intervalSchema = z
  .object({ start: instantSchema, end: instantSchema })
  .refine(({ start, end }) => start < end, 'end must be after start');

const scheduleTaskSchema = z.object({
  id: recordIdSchema,
  title: z.string().min(1).max(MAX_TITLE_LENGTH),
  priority: z.int().min(1).max(MAX_PRIORITY_COUNT).nullable(),
  durationMinutes: z.int().min(MIN_TIMEBOX_MINUTES),
  /** From the arranged day to the deadline; negative when overdue. */
  dueInDays: z.int().nullish(),
});

export const scheduleRequestSchema = z.object({
  /** In priority order, then by deadline, then in list order. */
  tasks: z.array(scheduleTaskSchema).min(1).max(MAX_SCHEDULE_ITEM_COUNT),
  freeWindows: z.array(intervalSchema).min(1).max(MAX_SCHEDULE_ITEM_COUNT),
  workingHours: intervalSchema,
  timeZone: z.string().max(64).refine(isTimeZone, 'timeZone must be an IANA time zone'),
});

export const scheduleResponseSchema = z.array(z.object({ taskId: z.string(), start: z.int(), end: z.int() }));

export type ScheduleTask = z.infer<typeof scheduleTaskSchema>;
export type ScheduleRequest = z.infer<typeof scheduleRequestSchema>;
export type ScheduleResponse = z.infer<typeof scheduleResponseSchema>;
