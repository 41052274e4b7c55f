import { replaceEqualDeep, type QueryClient } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Entitlement } from '@/contracts/entitlement';
import type { StaleEpochDetails } from '@/contracts/syncProtocol';
import type { AuthUser } from '@/services/auth/Auth';
import type { Namespace } from '@/storage/openNamespace';
import { startSyncEngine, type SyncEngine, type SyncProgress } from '@/sync/startSyncEngine';
import type { SyncStatus } from '@/sync/SyncStatus';

import type { AccountServices, AccountState } from './AccountManager';

/** A null `user` is the guest. */
export interface Session {
  user: AuthUser | null;
  namespace: Namespace;
}

interface SessionControllerOptions {
  services: AccountServices;
  queryClient: QueryClient;
  onStaleEpoch: (session: Session, details: StaleEpochDetails) => Promise<void>;
}

/** Holds the current session, runs its sync, and publishes its state to the screens. */
export interface SessionController {
  state: StoreApi<AccountState>;
  syncStatus: StoreApi<SyncStatus>;
  entitlement: StoreApi<Entitlement | null>;
  getSession(): Session | null;
  /** Null is signed out. */
  setSession(session: Session | null): void;
  /** Restarts the sync if it is running. */
  startSync(): void;
  stopSync(): void;
  syncNow(): Promise<void>;
  /** Drops the session and leaves the published state as it is. */
  releaseSession(): void;
}

const LOCAL_PROGRESS: SyncProgress = { phase: 'localOnly', pulledRecordCount: null };

function getSyncStatus(namespace: Namespace | undefined, progress: SyncProgress): SyncStatus {
  const syncState = namespace?.syncState.getState();
  return {
    ...progress,
    pendingCount: namespace?.replica.countPendingRecords() ?? 0,
    rejectedRecords: namespace?.replica.listRejectedRecords() ?? [],
    lastSyncedAt: syncState?.lastSyncedAt ?? null,
    storageFailure: namespace?.getStorageFailure() ?? null,
    hasDamagedData: syncState?.hasDamagedData ?? false,
  };
}

/** Keeps the references of what is unchanged, so that a write renders only what it affects. */
function setChangedState<State>(store: StoreApi<State>, state: State): void {
  store.setState(replaceEqualDeep(store.getState(), state), true);
}

export function createSessionController({
  services,
  queryClient,
  onStaleEpoch,
}: SessionControllerOptions): SessionController {
  const state = createStore<AccountState>(() => ({ status: 'loading' }));
  const syncStatus = createStore(() => getSyncStatus(undefined, LOCAL_PROGRESS));
  const entitlement = createStore<Entitlement | null>(() => null);
  let session: Session | null = null;
  let engine: SyncEngine | undefined;
  let progress = LOCAL_PROGRESS;
  let unsubscribe: (() => void) | undefined;

  function publishStatus(): void {
    setChangedState(syncStatus, getSyncStatus(session?.namespace, progress));
    setChangedState(entitlement, session?.namespace.syncState.getState().entitlement ?? null);
  }

  function stopSync(): void {
    engine?.stop();
    engine = undefined;
  }

  function startSync(): void {
    stopSync();
    const syncedSession = session;
    if (!syncedSession?.user) return;
    engine = startSyncEngine({
      services,
      queryClient,
      namespace: syncedSession.namespace,
      uid: syncedSession.user.uid,
      onStaleEpoch: (details) => onStaleEpoch(syncedSession, details),
      onChange(nextProgress) {
        progress = nextProgress;
        publishStatus();
      },
    });
  }

  function releaseSession(): void {
    stopSync();
    unsubscribe?.();
    session?.namespace.stopRetrying();
    session = null;
  }

  function setSession(nextSession: Session | null): void {
    releaseSession();
    session = nextSession;
    progress = LOCAL_PROGRESS;
    unsubscribe = session?.namespace.records.subscribe(publishStatus);
    startSync();
    publishStatus();
    if (!session) {
      state.setState({ status: 'signedOut' }, true);
      return;
    }

    const { user, namespace } = session;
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
    getSession: () => session,
    setSession,
    startSync,
    stopSync,
    syncNow,
    releaseSession,
  };
}
