import type { StoreApi } from 'zustand';

import type { Entitlement } from '@/contracts/entitlement';
import type { SyncRecord } from '@/contracts/syncRecord';
import type { AppServices } from '@/services/AppServices';
import type { AuthUser, Credentials } from '@/services/auth/Auth';
import type { LocalValueStore } from '@/storage/values/LocalValueStore';
import type { RecordStore } from '@/storage/records/RecordStore';
import type { SyncStatus } from '@/sync/SyncStatus';

export type AccountServices = Pick<
  AppServices,
  'storage' | 'clock' | 'createId' | 'connectivity' | 'auth' | 'functions' | 'reportError'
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

export type ImportErrorCode =
  'notTideboxFile' | 'damaged' | 'newerVersion' | 'tooLarge' | 'offline' | 'signInRequired';

export class ImportError extends Error {
  constructor(
    readonly code: ImportErrorCode,
    message: string,
  ) {
    super(message);
  }
}

export interface AccountManager {
  state: ReadonlyStore<AccountState>;
  syncStatus: ReadonlyStore<SyncStatus>;
  /** The last one that the server reported, also offline. Null for the guest. */
  entitlement: ReadonlyStore<Entitlement | null>;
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
  /** Removes the device's copy if it is synced; otherwise keeps it for the account's next sign-in. */
  signOut(): Promise<{ keptChangeCount: number }>;
  /** Signs out and removes the device's copy, with the changes that have not synced. */
  signOutAndErase(): Promise<void>;
  deleteData(): Promise<void>;
  deleteAccount(password: string): Promise<void>;
  /** Returns the text of the export file. */
  exportData(): Promise<string>;
  /**
   * Counts the live records that were added or changed. Rejects with ImportError and changes nothing if
   * `fileText` is not a valid export.
   */
  importData(fileText: string): Promise<{ importedRecordCount: number }>;
  /** Resolves after a sync pass. It never rejects: `syncStatus` shows the outcome. */
  syncNow: () => Promise<void>;
  /** The dirty records, oldest first, tombstones included and rejected records excluded. */
  listPendingRecords: () => SyncRecord[];
  retryRejectedRecord: (type: string, id: string) => void;
  dismissDamagedDataNotice: () => void;
  /** Stores the result of a purchase ahead of the next pull. Does nothing unless `uid` is signed in. */
  setEntitlement(uid: string, entitlement: Entitlement | null): Promise<void>;
}
