import { z } from 'zod';

import { focusSessionFieldsSchema } from '@/contracts/records/focusSession';
import { countSchema, instantSchema, localDateSchema, recordIdSchema } from '@/contracts/records/primitives';

const phaseSchema = z.object({
  kind: z.enum(['focus', 'break', 'sleep', 'step']),
  title: z.string(),
  /** Shortened to the elapsed time when the phase is ended early. */
  durationMs: countSchema,
  isSkipped: z.boolean(),
});

const countdownSchema = z.object({
  phases: z.array(phaseSchema).min(1),
  startedAt: instantSchema,
  /** The closed periods in which the countdown ran. The gaps between them are pauses. */
  pastIntervals: z.array(z.object({ start: instantSchema, end: instantSchema })),
  /** The start of the open period; null while paused and after the end. */
  resumedAt: instantSchema.nullable(),
  endedAt: instantSchema.nullable(),
});

const timerBaseSchema = countdownSchema.extend({
  /** The id of the focusSession or routineRun record. */
  id: recordIdSchema,
  isSummaryDismissed: z.boolean(),
});

const focusTimerSchema = timerBaseSchema.extend({
  kind: z.literal('focus'),
  /** Set when a check or delete of its target ended it. `resumedAt` is the value from before that end. */
  interruption: z.object({ at: instantSchema, resumedAt: instantSchema.nullable() }).optional(),
  ...focusSessionFieldsSchema.pick({
    taskId: true,
    timeboxId: true,
    title: true,
    mode: true,
    plannedMin: true,
    blockEnabled: true,
  }).shape,
});

const routineTimerSchema = timerBaseSchema.extend({
  kind: z.literal('routine'),
  routineId: recordIdSchema,
  title: z.string(),
  date: localDateSchema,
  /** The occurrence that the run belongs to, if there is one. */
  scheduledInterval: z.object({ start: instantSchema, end: instantSchema }).nullish(),
});

export const timerSchema = z.discriminatedUnion('kind', [focusTimerSchema, routineTimerSchema]);

export type Phase = z.infer<typeof phaseSchema>;
export type Countdown = z.infer<typeof countdownSchema>;
export type FocusTimer = z.infer<typeof focusTimerSchema>;
export type RoutineTimer = z.infer<typeof routineTimerSchema>;
export type Timer = FocusTimer | RoutineTimer;
