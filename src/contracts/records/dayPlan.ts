import { z } from 'zod';

import { MAX_REFLECTION_LENGTH } from '../limits';
import { countSchema, instantSchema, localDateSchema } from './primitives';

const reflectionSchema = z.string().max(MAX_REFLECTION_LENGTH).nullish();

/** The record id is the date. Unset fields are omitted, so that they never overwrite another device's. */
export const dayPlanFieldsSchema = z.object({
  date: localDateSchema,
  stepReached: z.enum(['brainstorm', 'prioritize', 'timebox', 'done']).nullish(),
  retroWell: reflectionSchema,
  retroImprove: reflectionSchema,
  retroNote: reflectionSchema,
  closedAt: instantSchema.nullish(),
  /** Read-only: storage format 1 froze these counts, because its tasks had no `carriedFrom`. */
  plannedCount: countSchema.nullish(),
  doneCount: countSchema.nullish(),
  /** How many of `plannedCount` were carried over to another day of the same week. */
  carriedInWeekCount: countSchema.nullish(),
});
