import { z } from 'zod';

import { MAX_NAME_LENGTH, MAX_ROUTINE_STEP_MINUTES } from '@/contracts/limits';
import { routineFieldsSchema, routineStepSchema } from '@/contracts/records/routine';

const TOO_LONG_MESSAGE = `Keep it to ${MAX_NAME_LENGTH} characters.`;
const MINUTES_MESSAGE = `A step takes 1 to ${MAX_ROUTINE_STEP_MINUTES} minutes.`;

/** The record's fields that the editor sets, with the messages that it shows. */
export const routineFormSchema = routineFieldsSchema
  .pick({ startTime: true, isReminderOn: true, days: true })
  .extend({
    name: z.string().trim().min(1, 'Give the routine a name.').max(MAX_NAME_LENGTH, TOO_LONG_MESSAGE),
    // The editor's Add and Remove limit the count. A routine that a merge took outside it must still save.
    steps: z.array(
      routineStepSchema.extend({
        title: z.string().trim().min(1, 'Name this step.').max(MAX_NAME_LENGTH, TOO_LONG_MESSAGE),
        minutes: z
          .int(MINUTES_MESSAGE)
          .min(1, MINUTES_MESSAGE)
          .max(MAX_ROUTINE_STEP_MINUTES, MINUTES_MESSAGE),
      }),
    ),
  })
  .refine(({ startTime, days }) => !startTime || days.length > 0, {
    path: ['days'],
    error: 'Pick at least one day for the start time.',
  });

export type RoutineForm = z.infer<typeof routineFormSchema>;
export type RoutineStep = RoutineForm['steps'][number];

export const DEFAULT_STEP_MINUTES = 5;
