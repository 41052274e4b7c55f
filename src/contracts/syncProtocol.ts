import { z } from 'zod';

import type { Entitlement } from './entitlement';
import { MAX_PUSH_RECORD_COUNT } from './limits';
import { countSchema, instantSchema, type Instant } from './records/primitives';
import type { SyncRecord } from './syncRecord';

/** Records stay `unknown` here: each is validated separately, so that one cannot fail the batch. */
export const pushRequestSchema = z.object({
  dataEpoch: countSchema.nullable(),
  records: z.array(z.unknown()).max(MAX_PUSH_RECORD_COUNT),
});
export const pullRequestSchema = z.object({ dataEpoch: countSchema.nullable(), sinceRevision: countSchema });
export const deleteDataRequestSchema = z.object({ dataEpoch: countSchema });

/** The `details` of the `failed-precondition` error that answers a stale `dataEpoch`. */
export const staleEpochDetailsSchema = z.object({ dataEpoch: countSchema, dataDeletedAt: instantSchema });

export type PushRequest = z.infer<typeof pushRequestSchema>;
export type PullRequest = z.infer<typeof pullRequestSchema>;
export type DeleteDataRequest = z.infer<typeof deleteDataRequestSchema>;
export type StaleEpochDetails = z.infer<typeof staleEpochDetailsSchema>;

export type RejectionReason = 'invalid' | 'tooLarge' | 'readOnlyType' | 'accountFull';

export interface RejectedRecord {
  type: string;
  id: string;
  reason: RejectionReason;
}

export interface PushResponse {
  dataEpoch: number;
  serverTime: Instant;
  rejectedRecords: RejectedRecord[];
}

export interface PullResponse {
  dataEpoch: number;
  serverTime: Instant;
  records: SyncRecord[];
  cursor: number;
  hasMore: boolean;
  entitlement: Entitlement | null;
}

export interface DeleteDataResponse {
  dataEpoch: number;
}
