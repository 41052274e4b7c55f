import { z } from 'zod';

/** The `details` that tell the daily AI limit from a platform's HTTP 429, which is also `resource-exhausted`. */
export const dailyLimitDetailsSchema = z.object({ reason: z.literal('dailyLimit') });

export const DAILY_LIMIT_DETAILS: z.infer<typeof dailyLimitDetailsSchema> = { reason: 'dailyLimit' };
