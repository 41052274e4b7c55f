import { z } from 'zod';

import { MAX_NAME_LENGTH } from '../limits';
import { instantSchema, localDateSchema, recordIdSchema } from './primitives';

export const MAX_ARCHIVED_PERIOD_COUNT = 100;

/** `endDate` is the day of the restore, which is excluded. It is null while the habit is archived. */
const archivedPeriodSchema = z.object({ startDate: localDateSchema, endDate: localDateSchema.nullable() });

/** The fields that the habit form edits. */
export const habitDetailsSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, 'Give your habit a name')
    .max(MAX_NAME_LENGTH, `Use up to ${MAX_NAME_LENGTH} characters`),
  /** A palette key, so that each theme draws its own shade. */
  color: z.string().min(1).max(20),
});

export type HabitDetails = z.infer<typeof habitDetailsSchema>;

export const habitFieldsSchema = habitDetailsSchema.extend({
  archived: z.boolean(),
  /** The days in these periods are not misses. */
  archivedPeriods: z.array(archivedPeriodSchema).max(MAX_ARCHIVED_PERIOD_COUNT).nullish(),
  /** Set from a guest's move into the account until the next sync has looked for a habit of the same name. */
  isFromGuest: z.boolean().nullish(),
  /** The ids of the guests' habits that were merged into this one. */
  mergedFrom: z.record(recordIdSchema, z.literal(true)).optional(),
  createdDate: localDateSchema,
  createdAt: instantSchema,
});

/** The record id is `<habitId>_<date>`, so two devices that tick the same day write one record. */
export const habitCheckFieldsSchema = z.object({
  habitId: recordIdSchema,
  date: localDateSchema,
  checked: z.boolean(),
});
