import type { StoreApi } from 'zustand';

import type { Entitlement } from '@/contracts/entitlement';
import type { SyncRecord } from '@/contracts/syncRecord';
import type { AppServices } from '@/services/AppServices';
import type { AuthUser, Credentials } from '@/services/auth/Auth';
import type { KeptCopy } from '@/storage/openRegistry';
import type { LocalValueStore } from '@/storage/values/LocalValueStore';
import type { RecordStore } from '@/storage/records/RecordStore';
import type { SyncStatus } from '@/sync/SyncStatus';

import type { HeldChangeOperations } from './createHeldChangeOperations';
import type { DataTransfer } from './transfer/DataTransfer';

export type AccountServices = Pick<
  AppServices,
  'storage' | 'clock' | 'createId' | 'installationId' | 'connectivity' | 'auth' | 'functions' | 'reportError'
>;

type ReadonlyStore<State> = Pick<StoreApi<State>, 'getState' | 'getInitialState' | 'subscribe'>;

/** The data of the guest or of one account. It is replaced by sign-in, sign-out and Delete data. */
export interface Workspace {
  records: RecordStore;
  localValues: LocalValueStore;
}

export type LoadFailureReason = 'readFailed' | 'newerFormat' | 'unexpectedError';

export type AccountState =
  | { status: 'loading' }
  | { status: 'loadFailed'; reason: LoadFailureReason }
  | { status: 'signedOut' }
  /** A null `user` is the guest. */
  | { status: 'ready'; user: AuthUser | null; workspace: Workspace };

export type DeletionErrorCode =
  /** With these three, nothing was deleted. */
  | 'serverUnreachable'
  | 'signInRequired'
  | 'storageFailed'
  /** The request was sent and no response arrived. A later sync finds the outcome. */
  | 'unconfirmed'
  /** The deletion took effect, and the device could not erase its copy. */
  | 'copyNotErased';

export class DeletionError extends Error {
  constructor(
    readonly code: DeletionErrorCode,
    options: ErrorOptions,
  ) {
    super(`The deletion failed with code "${code}"`, options);
  }
}

export type AccountDeletionOutcome = 'deleted' | 'notDeleted';

export interface AccountManager extends DataTransfer, HeldChangeOperations {
  state: ReadonlyStore<AccountState>;
  syncStatus: ReadonlyStore<SyncStatus>;
  /** The last one that the server reported, also offline. Null for the guest. */
  entitlement: ReadonlyStore<Entitlement | null>;
  /** What the device keeps for accounts that are not signed in. */
  keptCopies: ReadonlyStore<KeptCopy[]>;
  /** Values that outlive every account, such as the appearance. Defaults until `launch` resolves. */
  deviceValues: LocalValueStore;
  /** Opens the last workspace without the network. Call it again to retry after `loadFailed`. */
  launch(): Promise<void>;
  /** Stops all timers and sync. */
  dispose(): void;
  continueAsGuest(): Promise<void>;
  /** Rejects with AuthError, after 15 s at the latest. Also renews an expired sign-in. */
  signIn(credentials: Credentials): Promise<{ movedRecordCount: number }>;
  signUp(credentials: Credentials): Promise<{ movedRecordCount: number }>;
  sendPasswordReset(email: string): Promise<void>;
  /** Keeps the block list for the account's next sign-in, and the records too unless they have synced. */
  signOut(): Promise<{ keptChangeCount: number }>;
  /** Signs out and removes the device's copy, with the changes that have not synced. */
  signOutAndErase(): Promise<void>;
  eraseKeptCopy(ownerKey: string): Promise<void>;
  /** Rejects with DeletionError. */
  deleteData(): Promise<void>;
  /** Rejects with DeletionError, or with AuthError if the password was not verified and nothing was deleted. */
  deleteAccount(password: string): Promise<void>;
  /** Reports a deleted account, and the outcome of an `unconfirmed` Delete account, also after a relaunch. */
  subscribeToAccountDeletion(listener: (outcome: AccountDeletionOutcome) => void): () => void;
  /** Resolves after a sync pass. It never rejects: `syncStatus` shows the outcome. */
  syncNow: () => Promise<void>;
  /** The dirty records that the user edited, oldest first, tombstones included and rejected records excluded. */
  listPendingRecords: () => SyncRecord[];
  retryRejectedRecord: (type: string, id: string) => void;
  dismissDamagedDataNotice: () => void;
  /** Stores the result of a purchase ahead of the next pull. Does nothing unless `uid` is signed in. */
  setEntitlement(uid: string, entitlement: Entitlement | null): Promise<void>;
}
