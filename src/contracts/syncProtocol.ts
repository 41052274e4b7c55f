import { z } from 'zod';

import type { Entitlement } from './entitlement';
import type { TimestampReplacement } from './futureTimestamps';
import { MAX_PUSH_RECORD_COUNT } from './limits';
import { FORMAT_VERSION } from './migrateRecord';
import { countSchema, instantSchema, type Instant } from './records/primitives';
import type { SyncRecord } from './syncRecord';

/** An app with another format is refused. It keeps its changes, and sends them once it is updated. */
const versionedRequestSchema = z.object({ formatVersion: z.literal(FORMAT_VERSION) });

/** Records stay `unknown` here: each is validated separately, so that one cannot fail the batch. */
export const pushRequestSchema = versionedRequestSchema.extend({
  dataEpoch: countSchema.nullable(),
  records: z.array(z.unknown()).max(MAX_PUSH_RECORD_COUNT),
  /**
   * The pull cursor of a device that has not synced since its upgrade. Its `records` can hold timestamps that the
   * server has repaired, and text that does not say what it replaced.
   */
  format1Cursor: countSchema.nullish(),
  /** Asks for the first pull page after the merge, which saves a call to `pullChanges`. */
  sinceRevision: countSchema.optional(),
});
export const pullRequestSchema = versionedRequestSchema.extend({
  dataEpoch: countSchema.nullable(),
  sinceRevision: countSchema,
});
export const deleteDataRequestSchema = versionedRequestSchema.extend({ dataEpoch: countSchema });
export const deletionReceiptRequestSchema = z.object({});
export const accountStatusRequestSchema = z.object({
  /** Becomes a document id, so it must not hold a path. */
  uid: z.string().regex(/^[^/]{1,128}$/),
  receipt: z.string().min(1).max(128),
});

/** The `details` of the `failed-precondition` error that answers a stale `dataEpoch`. */
export const staleEpochDetailsSchema = z.object({ dataEpoch: countSchema, dataDeletedAt: instantSchema });

/** `createSyncApi` adds the version to each request. */
type Unversioned<Schema> = Omit<z.infer<Schema>, 'formatVersion'>;

export type PushRequest = Unversioned<typeof pushRequestSchema>;
export type PullRequest = Unversioned<typeof pullRequestSchema>;
export type DeleteDataRequest = Unversioned<typeof deleteDataRequestSchema>;
export type AccountStatusRequest = z.infer<typeof accountStatusRequestSchema>;
export type StaleEpochDetails = z.infer<typeof staleEpochDetailsSchema>;

export type RejectionReason = 'invalid' | 'tooLarge' | 'readOnlyType' | 'accountFull';

export interface RejectedRecord {
  type: string;
  id: string;
  reason: RejectionReason;
}

/** A record that was not stored. The device replaces these timestamps and pushes it again. */
export interface TimestampCorrection {
  type: string;
  id: string;
  replacements: TimestampReplacement[];
}

export interface PushResponse {
  dataEpoch: number;
  serverTime: Instant;
  rejectedRecords: RejectedRecord[];
  corrections: TimestampCorrection[];
  /** Answers the request's `sinceRevision`. */
  page?: PullResponse;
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

export interface DeletionReceiptResponse {
  /** The secret that `getAccountStatus` takes in place of an ID token. */
  receipt: string;
}

export interface AccountStatusResponse {
  isDeleted: boolean;
}
