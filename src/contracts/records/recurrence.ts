import { z } from 'zod';

import { localDateSchema } from './primitives';

export const MAX_RECURRENCE_INTERVAL = 365;

/** 0 is Sunday. */
const weekdaySchema = z.int().min(0).max(6);

/** A part that is left out follows the series' first date. */
export const recurrenceSchema = z.object({
  frequency: z.enum(['daily', 'weekly', 'monthly', 'yearly']),
  interval: z.int().min(1).max(MAX_RECURRENCE_INTERVAL),
  /** Weekly only. */
  weekdays: z.array(weekdaySchema).min(1).max(7).optional(),
  /** Monthly and yearly. A shorter month uses its last day. */
  dayOfMonth: z.int().min(1).max(31).optional(),
  /** Monthly only, instead of `dayOfMonth`. An `ordinal` of -1 is the month's last such weekday. */
  nthWeekday: z.object({ ordinal: z.literal([1, 2, 3, 4, -1]), weekday: weekdaySchema }).optional(),
  /** Yearly only. 1 is January. */
  month: z.int().min(1).max(12).optional(),
  /** The last date on which it can fall. */
  endDate: localDateSchema.optional(),
  /** The interval counts from the day on which the previous occurrence was done. */
  isAfterDone: z.boolean().optional(),
});

export type Recurrence = z.infer<typeof recurrenceSchema>;
