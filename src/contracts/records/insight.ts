import { z } from 'zod';

import { MAX_WEEKLY_TITLE_LENGTH } from '../limits';
import { instantSchema, localDateSchema } from './primitives';

export const MAX_INSIGHT_TEXT_LENGTH = 1000;

/** The record id is `<period>_<periodStart>`. Only the server writes this type. */
export const insightFieldsSchema = z.object({
  period: z.enum(['day', 'week']),
  periodStart: localDateSchema,
  text: z.string().min(1).max(MAX_INSIGHT_TEXT_LENGTH),
  title: z.string().max(MAX_WEEKLY_TITLE_LENGTH).nullish(),
  /** Identifies the figures that `text` describes. The insight is outdated once they differ. */
  figuresKey: z.string().max(200).nullish(),
  createdAt: instantSchema,
});
