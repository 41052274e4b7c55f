import { z } from 'zod';

import {
  MAX_ESTIMATE_MINUTES,
  MAX_NOTES_LENGTH,
  MAX_PRIORITY_COUNT,
  MAX_TITLE_LENGTH,
  MIN_ESTIMATE_MINUTES,
} from '../limits';
import { instantSchema, localDateSchema, localTimeSchema } from './primitives';

export const taskFieldsSchema = z.object({
  title: z.string().min(1).max(MAX_TITLE_LENGTH),
  notes: z.string().max(MAX_NOTES_LENGTH).nullish(),
  /** Null is the Later list. */
  date: localDateSchema.nullable(),
  /** The dates that the task was carried from, each of which still counts it as planned. */
  carriedFrom: z.record(localDateSchema, z.literal(true).nullable()).optional(),
  /** The task's fixed time while no timebox holds it, as in Later. */
  fixedTime: localTimeSchema.nullish(),
  priority: z.int().min(1).max(MAX_PRIORITY_COUNT).nullish(),
  order: z.int(),
  estimateMin: z.int().min(MIN_ESTIMATE_MINUTES).max(MAX_ESTIMATE_MINUTES),
  status: z.enum(['open', 'done', 'dropped']),
  createdAt: instantSchema,
});
