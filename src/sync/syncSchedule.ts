import type { SyncPhase } from './SyncStatus';

const WRITE_SYNC_DELAY_MS = 1000;
const IDLE_SYNC_INTERVAL_MS = 60_000;
const FIRST_RETRY_DELAY_MS = 2000;

export interface SyncEngineState {
  isStopped: boolean;
  isOnline: boolean;
  isSyncing: boolean;
  isSignInRequired: boolean;
  hasPendingRecords: boolean;
  /** The passes that have failed in a row. */
  failureCount: number;
  /** From 0 to 1, drawn at each failure. */
  retryJitter: number;
  pulledRecordCount: number | null;
}

/** The options of the sync query that decide when a pass runs. */
interface SyncSchedule {
  enabled: boolean;
  refetchInterval: number;
  refetchIntervalInBackground: boolean;
}

export const INITIAL_ENGINE_STATE: SyncEngineState = {
  isStopped: false,
  isOnline: true,
  isSyncing: false,
  isSignInRequired: false,
  hasPendingRecords: false,
  failureCount: 0,
  retryJitter: 0,
  pulledRecordCount: null,
};

/** Doubles up to the idle interval. `jitter`, from 0 to 1, spreads the devices over the upper half. */
export function getRetryDelayMs(failureCount: number, jitter: number): number {
  const maxDelayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), IDLE_SYNC_INTERVAL_MS);
  return Math.round((maxDelayMs * (1 + jitter)) / 2);
}

export function getSyncSchedule(state: SyncEngineState): SyncSchedule {
  // Enabling the query runs it, which is the sync on reconnect.
  const enabled = state.isOnline && !state.isStopped;
  if (state.failureCount > 0) {
    const retryDelayMs = getRetryDelayMs(state.failureCount, state.retryJitter);
    return { enabled, refetchInterval: retryDelayMs, refetchIntervalInBackground: false };
  }
  if (state.hasPendingRecords) {
    // A write can come after the app has lost focus, while timers still run.
    return { enabled, refetchInterval: WRITE_SYNC_DELAY_MS, refetchIntervalInBackground: true };
  }
  return { enabled, refetchInterval: IDLE_SYNC_INTERVAL_MS, refetchIntervalInBackground: false };
}

export function getSyncPhase(state: SyncEngineState): SyncPhase {
  if (state.isSignInRequired) return 'signInRequired';
  if (!state.isOnline) return 'offline';
  if (state.failureCount > 0) return 'retrying';
  if (state.isSyncing) return 'syncing';
  return state.hasPendingRecords ? 'pending' : 'synced';
}
