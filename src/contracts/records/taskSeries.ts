import { z } from 'zod';

import { MAX_TIMEBOX_MINUTES, MIN_TIMEBOX_MINUTES } from '../limits';
import { instantSchema, localDateSchema, localTimeSchema } from './primitives';
import { recurrenceSchema } from './recurrence';
import { taskFieldsSchema } from './task';

/** The template and the schedule of a repeating task. */
export const taskSeriesFieldsSchema = taskFieldsSchema
  .pick({
    notes: true,
    label: true,
    color: true,
    icon: true,
    steps: true,
    estimateMin: true,
    isEstimateTyped: true,
  })
  .extend({
    /** Null once the series is deleted or stopped. */
    title: taskFieldsSchema.shape.title.nullable(),
    /** The wall-clock start and the length of each occurrence's fixed timebox. */
    startTime: localTimeSchema.nullish(),
    timeboxMinutes: z.int().min(MIN_TIMEBOX_MINUTES).max(MAX_TIMEBOX_MINUTES).nullish(),
    /** True if `startTime` is on the calendar date after the occurrence's. Later working hours do not change that. */
    isAfterMidnight: z.boolean().nullish(),
    /** The date of the occurrence on which the time was changed. Only later ones get a generated timebox. */
    timeChangedDate: localDateSchema.nullish(),
    /** For each changed value of the task, the date of the occurrence on which it was changed. Those up to it are committed. */
    valueChangedDates: z.record(z.string(), localDateSchema.nullable()).optional(),
    recurrence: recurrenceSchema,
    /** The date of the task on which `recurrence` was set. Only later occurrences are generated. */
    startDate: localDateSchema,
    /** The date of the occurrence that was deleted with the following ones. */
    deletedFrom: localDateSchema.nullish(),
    createdAt: instantSchema,
  });
