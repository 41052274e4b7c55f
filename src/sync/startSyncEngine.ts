import {
  focusManager,
  QueryObserver,
  type QueryClient,
  type QueryObserverOptions,
} from '@tanstack/react-query';

import type { StaleEpochDetails } from '@/contracts/syncProtocol';
import { StaleEpochError } from '@/contracts/syncServer';
import type { AppServices } from '@/services/AppServices';
import { FunctionError } from '@/services/functions/FunctionsClient';
import type { Namespace } from '@/storage/openNamespace';

import { createSyncApi } from './createSyncApi';
import { runSyncPass } from './runSyncPass';
import { getRetryDelayMs, IDLE_SYNC_INTERVAL_MS, WRITE_SYNC_DELAY_MS } from './syncSchedule';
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

/** Runs one pass at a time, as a query. React Query starts it by interval, on foreground and on reconnect. */
export function startSyncEngine(options: SyncEngineOptions): SyncEngine {
  const { services, queryClient, namespace, uid, onStaleEpoch, onChange } = options;
  const api = createSyncApi(services.functions, uid);
  const queryKey = ['sync', namespace.name];
  let isStopped = false;
  let isOnline = true;
  let isSyncing = false;
  let isSignInRequired = false;
  let pulledRecordCount: number | null = null;
  let failureCount = 0;
  let retryDelayMs = 0;

  const hasPendingRecords = (): boolean => namespace.replica.countPendingRecords() > 0;

  function getPhase(): SyncPhase {
    if (isSignInRequired) return 'signInRequired';
    if (!isOnline) return 'offline';
    if (failureCount > 0) return 'retrying';
    if (isSyncing) return 'syncing';
    return hasPendingRecords() ? 'pending' : 'synced';
  }

  function getIntervalMs(): number {
    if (failureCount > 0) return retryDelayMs;
    return hasPendingRecords() ? WRITE_SYNC_DELAY_MS : IDLE_SYNC_INTERVAL_MS;
  }

  function getQueryOptions(): QueryObserverOptions<null> {
    return {
      queryKey,
      queryFn: ({ signal }) => runPass(signal),
      // Enabling the query runs it, which is the sync on reconnect.
      enabled: isOnline,
      networkMode: 'always',
      refetchInterval: getIntervalMs,
      // Pushes a write that comes after the app has lost focus, where timers still run.
      refetchIntervalInBackground: failureCount === 0 && hasPendingRecords(),
      refetchOnWindowFocus: 'always',
      // The backoff is an interval, because a retry delay would outlive `stop` and delay "Sync now".
      retry: false,
      gcTime: Infinity,
    };
  }

  function reportProgress(): void {
    if (!isStopped) onChange({ phase: getPhase(), pulledRecordCount });
  }

  function onPullProgress(recordCount: number): void {
    failureCount = 0;
    pulledRecordCount = recordCount;
    reportProgress();
  }

  async function syncOrMigrateEpoch(signal: AbortSignal): Promise<void> {
    try {
      await runSyncPass({ namespace, api, clock: services.clock, signal, onPullProgress });
    } catch (error) {
      if (!(error instanceof StaleEpochError) || signal.aborted) throw error;
      await onStaleEpoch(error.details);
    }
  }

  async function runPass(signal: AbortSignal): Promise<null> {
    isSyncing = true;
    reportProgress();
    try {
      await syncOrMigrateEpoch(signal);
      failureCount = 0;
      isSignInRequired = false;
      return null;
    } catch (error) {
      failureCount += 1;
      retryDelayMs = getRetryDelayMs(failureCount, Math.random());
      isSignInRequired ||= error instanceof FunctionError && error.code === 'unauthenticated';
      throw error;
    } finally {
      isSyncing = false;
      pulledRecordCount = null;
      updateSchedule();
    }
  }

  function updateSchedule(): void {
    if (!isStopped) observer.setOptions(getQueryOptions());
    reportProgress();
  }

  async function syncNow(): Promise<void> {
    // Joins the pass in flight, which may have read the pending records before the caller's write.
    if (observer.getCurrentResult().isFetching) await observer.refetch({ cancelRefetch: false });
    if (isOnline && !isStopped) await observer.refetch({ cancelRefetch: false });
  }

  const observer = new QueryObserver(queryClient, getQueryOptions());
  const unsubscribers = [
    services.connectivity.subscribe((nextIsOnline) => {
      if (nextIsOnline !== isOnline) failureCount = 0;
      isOnline = nextIsOnline;
      updateSchedule();
    }),
    services.auth.subscribe((user) => {
      isSignInRequired = user?.uid !== uid;
      reportProgress();
    }),
    namespace.records.subscribe(updateSchedule),
    // Android stops timers in the background, so pending records are pushed without the delay.
    focusManager.subscribe((isFocused) => {
      if (!isFocused && hasPendingRecords()) void syncNow();
    }),
    // An observer fetches only while it has a listener.
    observer.subscribe(() => {}),
  ];
  reportProgress();

  return {
    syncNow,
    stop() {
      isStopped = true;
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      queryClient.removeQueries({ queryKey });
    },
  };
}
