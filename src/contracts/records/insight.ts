import { z } from 'zod';

import { MAX_WEEKLY_TITLE_LENGTH } from '../limits';
import { instantSchema, localDateSchema } from './primitives';

/** The record id is `<period>_<periodStart>`. Only the server writes this type. */
export const insightFieldsSchema = z.object({
  period: z.enum(['day', 'week']),
  periodStart: localDateSchema,
  text: z.string().min(1).max(1000),
  title: z.string().max(MAX_WEEKLY_TITLE_LENGTH).nullish(),
  createdAt: instantSchema,
});
