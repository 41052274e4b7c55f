import { z } from 'zod';

import { instantSchema, recordIdSchema } from './records/primitives';

/** The envelope only. `type` is open, so that the types of newer versions are preserved. */
export const syncRecordSchema = z.object({
  type: z.string().regex(/^[a-zA-Z]{1,40}$/),
  id: recordIdSchema,
  /** The maximum of `fieldUpdatedAt`. */
  updatedAt: instantSchema,
  fields: z.record(z.string(), z.unknown()),
  fieldUpdatedAt: z.record(z.string(), instantSchema),
});

export type SyncRecord = z.infer<typeof syncRecordSchema>;
