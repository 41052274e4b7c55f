import { z } from 'zod';

/** It has no message, because a message can quote the user's text. */
export const errorLogEntrySchema = z.object({
  occurredAt: z.number(),
  source: z.string().optional(),
  name: z.string(),
  code: z.string().optional(),
  stackFrames: z.array(z.string()),
  /** Repeats of an error share an entry, and `occurredAt` is the latest. */
  occurrenceCount: z.number(),
});

export type ErrorLogEntry = z.infer<typeof errorLogEntrySchema>;

/** Logs `error` unless `isExpectedError` accepts it. `source` is a constant that names the failed operation. */
export type ReportError = (error: unknown, source?: string) => void;

export interface ErrorLog {
  reportError: ReportError;
  /** Resolves to the latest entries, oldest first. */
  readErrorLog: () => Promise<ErrorLogEntry[]>;
}
