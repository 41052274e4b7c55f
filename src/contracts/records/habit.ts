import { z } from 'zod';

import { MAX_NAME_LENGTH } from '../limits';
import { instantSchema, localDateSchema, recordIdSchema } from './primitives';

export const habitFieldsSchema = z.object({
  name: z.string().min(1).max(MAX_NAME_LENGTH),
  /** A palette key, so that each theme draws its own shade. */
  color: z.string().min(1).max(20),
  archived: z.boolean(),
  createdDate: localDateSchema,
  createdAt: instantSchema,
});

export const habitCheckFieldsSchema = z.object({
  habitId: recordIdSchema,
  date: localDateSchema,
  checked: z.boolean(),
});
