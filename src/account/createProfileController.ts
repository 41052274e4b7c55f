import { replaceEqualDeep, type QueryClient } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Entitlement } from '@/contracts/entitlement';
import type { StaleEpochDetails } from '@/contracts/syncProtocol';
import type { AuthUser } from '@/services/auth/Auth';
import type { Namespace } from '@/storage/openNamespace';
import { startSyncEngine, type SyncEngine, type SyncProgress } from '@/sync/startSyncEngine';
import type { SyncStatus } from '@/sync/SyncStatus';

import type { AccountServices, AccountState } from './AccountManager';

/** The guest (a null `user`) or an account, with its open namespace. */
export interface Profile {
  user: AuthUser | null;
  namespace: Namespace;
}

interface ProfileControllerOptions {
  services: AccountServices;
  queryClient: QueryClient;
  onStaleEpoch: (profile: Profile, details: StaleEpochDetails) => Promise<void>;
}

/** Holds the current profile, runs its sync, and publishes its state to the screens. */
export interface ProfileController {
  state: StoreApi<AccountState>;
  syncStatus: StoreApi<SyncStatus>;
  entitlement: StoreApi<Entitlement | null>;
  getProfile(): Profile | null;
  /** Null is signed out. */
  setProfile(profile: Profile | null): void;
  /** Restarts the sync if it is running. */
  startSync(): void;
  stopSync(): void;
  syncNow(): Promise<void>;
  /** Drops the profile and leaves the published state as it is. */
  releaseProfile(): void;
}

const LOCAL_PROGRESS: SyncProgress = { phase: 'localOnly', pulledRecordCount: null };

function getSyncStatus(namespace: Namespace | undefined, progress: SyncProgress): SyncStatus {
  const syncState = namespace?.syncState.getState();
  return {
    ...progress,
    pendingCount: namespace?.replica.countPendingEdits() ?? 0,
    rejectedRecords: namespace?.replica.listRejectedRecords() ?? [],
    lastSyncedAt: syncState?.lastSyncedAt ?? null,
    storageFailure: namespace?.getStorageFailure() ?? null,
    hasDamagedData: syncState?.hasDamagedData ?? false,
    deletionNotice: syncState?.deletionNotice ?? null,
  };
}

/** Keeps the references of what is unchanged, so that a write renders only what it affects. */
function setChangedState<State>(store: StoreApi<State>, state: State): void {
  store.setState(replaceEqualDeep(store.getState(), state), true);
}

export function createProfileController({
  services,
  queryClient,
  onStaleEpoch,
}: ProfileControllerOptions): ProfileController {
  const state = createStore<AccountState>(() => ({ status: 'loading' }));
  const syncStatus = createStore(() => getSyncStatus(undefined, LOCAL_PROGRESS));
  const entitlement = createStore<Entitlement | null>(() => null);
  let profile: Profile | null = null;
  let engine: SyncEngine | undefined;
  let progress = LOCAL_PROGRESS;
  let unsubscribe: (() => void) | undefined;

  function publishStatus(): void {
    setChangedState(syncStatus, getSyncStatus(profile?.namespace, progress));
    setChangedState(entitlement, profile?.namespace.syncState.getState().entitlement ?? null);
  }

  function stopSync(): void {
    engine?.stop();
    engine = undefined;
  }

  function startSync(): void {
    stopSync();
    const syncedProfile = profile;
    if (!syncedProfile?.user) return;
    engine = startSyncEngine({
      services,
      queryClient,
      namespace: syncedProfile.namespace,
      uid: syncedProfile.user.uid,
      onStaleEpoch: (details) => onStaleEpoch(syncedProfile, details),
      onChange(nextProgress) {
        progress = nextProgress;
        publishStatus();
      },
    });
  }

  function releaseProfile(): void {
    stopSync();
    unsubscribe?.();
    profile?.namespace.stopRetrying();
    profile = null;
  }

  function setProfile(nextProfile: Profile | null): void {
    releaseProfile();
    profile = nextProfile;
    progress = LOCAL_PROGRESS;
    unsubscribe = profile?.namespace.records.subscribe(publishStatus);
    startSync();
    publishStatus();
    if (!profile) {
      state.setState({ status: 'signedOut' }, true);
      return;
    }

    const { user, namespace } = profile;
    const workspace = { records: namespace.records, localValues: namespace.localValues };
    namespace.startHistoryLoad();
    state.setState({ status: 'ready', user, workspace }, true);
  }

  async function syncNow(): Promise<void> {
    const startingEngine = engine;
    await startingEngine?.syncNow();
    // A pass that finds a new epoch replaces the engine.
    if (engine !== startingEngine) await syncNow();
  }

  return {
    state,
    syncStatus,
    entitlement,
    getProfile: () => profile,
    setProfile,
    startSync,
    stopSync,
    syncNow,
    releaseProfile,
  };
}
