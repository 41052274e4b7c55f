import {
  focusManager,
  QueryObserver,
  type QueryClient,
  type QueryObserverOptions,
} from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';

import type { StaleEpochDetails } from '@/contracts/syncProtocol';
import { StaleEpochError } from '@/contracts/syncServer';
import type { AppServices } from '@/services/AppServices';
import { FunctionError } from '@/services/functions/FunctionsClient';
import type { Namespace } from '@/storage/openNamespace';

import { createSyncApi } from './createSyncApi';
import { runSyncPass } from './runSyncPass';
import { getSyncPhase, getSyncSchedule, INITIAL_ENGINE_STATE } from './syncSchedule';
import type { SyncPhase } from './SyncStatus';

interface SyncEngineOptions {
  services: Pick<AppServices, 'clock' | 'connectivity' | 'auth' | 'functions'>;
  queryClient: QueryClient;
  namespace: Namespace;
  uid: string;
  /** Replaces the namespace, which stops this engine. */
  onStaleEpoch: (details: StaleEpochDetails) => Promise<void>;
  onChange: (progress: SyncProgress) => void;
}

export interface SyncProgress {
  phase: SyncPhase;
  pulledRecordCount: number | null;
}

export interface SyncEngine {
  /** Resolves after a pass that started after this call. A failure shows in the phase. */
  syncNow(): Promise<void>;
  /** Discards the response to any request in flight. */
  stop(): void;
}

function isUnauthenticatedError(error: unknown): boolean {
  return error instanceof FunctionError && error.code === 'unauthenticated';
}

/** Runs one pass at a time, as a query. Events update one state, from which the schedule and the phase follow. */
export function startSyncEngine(options: SyncEngineOptions): SyncEngine {
  const { services, queryClient, namespace, uid, onStaleEpoch, onChange } = options;
  const api = createSyncApi(services.functions, uid);
  const queryKey = ['sync', namespace.name];
  const { getState, setState, subscribe } = createStore(() => INITIAL_ENGINE_STATE);
  const observer = new QueryObserver(queryClient, getQueryOptions());
  let unsubscribeFromAuth: (() => void) | undefined;

  function getQueryOptions(): QueryObserverOptions<null> {
    return {
      ...getSyncSchedule(getState()),
      queryKey,
      queryFn: ({ signal }) => runPass(signal),
      networkMode: 'always',
      refetchOnWindowFocus: 'always',
      // The backoff is an interval, because a retry delay would outlive `stop` and delay "Sync now".
      retry: false,
      gcTime: Infinity,
    };
  }

  async function syncOrMigrateEpoch(signal: AbortSignal): Promise<void> {
    const onPullProgress = (pulledRecordCount: number): void =>
      setState({ failureCount: 0, pulledRecordCount });
    try {
      await runSyncPass({ namespace, api, clock: services.clock, signal, onPullProgress });
    } catch (error) {
      if (!(error instanceof StaleEpochError) || signal.aborted) throw error;
      await onStaleEpoch(error.details);
    }
  }

  async function runPass(signal: AbortSignal): Promise<null> {
    try {
      await syncOrMigrateEpoch(signal);
      setState({ failureCount: 0, isSignInRequired: false, pulledRecordCount: null });
      return null;
    } catch (error) {
      setState(({ failureCount, isSignInRequired }) => ({
        failureCount: failureCount + 1,
        retryJitter: Math.random(),
        isSignInRequired: isSignInRequired || isUnauthenticatedError(error),
        pulledRecordCount: null,
      }));
      throw error;
    }
  }

  async function syncNow(): Promise<void> {
    // Joins the pass in flight, which may have read the pending records before the caller's write.
    if (observer.getCurrentResult().isFetching) await observer.refetch({ cancelRefetch: false });
    if (getSyncSchedule(getState()).enabled) await observer.refetch({ cancelRefetch: false });
  }

  function applyState(): void {
    observer.setOptions(getQueryOptions());
    onChange({ phase: getSyncPhase(getState()), pulledRecordCount: getState().pulledRecordCount });
  }

  function updatePendingRecords(): void {
    setState({ hasPendingRecords: namespace.replica.countPendingRecords() > 0 });
  }

  /** It starts the Firebase SDK, so like every pass it waits for the history, and Today does not wait for it. */
  function subscribeToAuth(): void {
    if (unsubscribeFromAuth || !namespace.records.isHistoryLoaded()) return;
    unsubscribeFromAuth = services.auth.subscribe((user) =>
      setState({ isSignInRequired: user?.uid !== uid }),
    );
  }

  const unsubscribers = [
    subscribe(applyState),
    services.connectivity.subscribe((isOnline) => {
      if (isOnline !== getState().isOnline) setState({ isOnline, failureCount: 0 });
    }),
    namespace.records.subscribe(subscribeToAuth),
    namespace.records.subscribe(updatePendingRecords),
    // Android stops timers in the background, so pending records are pushed without the delay.
    focusManager.subscribe((isFocused) => {
      if (!isFocused && getState().hasPendingRecords) void syncNow();
    }),
    // Subscribing starts the first pass.
    observer.subscribe(({ isFetching }) => setState({ isSyncing: isFetching })),
  ];
  updatePendingRecords();
  subscribeToAuth();

  return {
    syncNow,
    stop() {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      unsubscribeFromAuth?.();
      setState({ isStopped: true });
      queryClient.removeQueries({ queryKey });
    },
  };
}
