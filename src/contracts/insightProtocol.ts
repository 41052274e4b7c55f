import { z } from 'zod';

import { insightFieldsSchema } from './records/insight';
import { countSchema } from './records/primitives';

/** The app's timeout for `generateInsight`. Its reply is prose, and no other action waits for it. */
export const INSIGHT_TIMEOUT_MS = 30_000;

/** Numbers only, so that no text of the user can reach the model. */
const insightFiguresSchema = z.object({
  focusMinutes: countSchema,
  sessionCount: countSchema,
  /** Index 0 is the hour from midnight. */
  focusMinutesByHour: z.array(countSchema).length(24),
  /** One entry for each elapsed day of the period; a week starts on Monday. */
  focusMinutesByDay: z.array(countSchema).min(1).max(7),
  plannedCount: countSchema,
  doneCount: countSchema,
  /** These two cover the done tasks that have a focus session. */
  estimatedMinutes: countSchema,
  actualMin: countSchema,
  blockedAttempts: countSchema,
  /** The same days of the previous period. */
  previousFocusMinutes: countSchema,
});

export const insightRequestSchema = insightFieldsSchema
  .pick({ period: true, periodStart: true })
  .extend({ figures: insightFiguresSchema, is24HourClock: z.boolean() });

export type InsightFigures = z.infer<typeof insightFiguresSchema>;
export type InsightRequest = z.infer<typeof insightRequestSchema>;

export interface InsightResponse {
  text: string;
  /** Weeks only. */
  title?: string;
}
