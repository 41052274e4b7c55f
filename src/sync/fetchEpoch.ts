import type { Clock } from '@/services/clock/Clock';
import type { Namespace } from '@/storage/openNamespace';

import type { SyncApi } from './createSyncApi';
import { getServerTimeOffsetMs } from './getServerTimeOffsetMs';

export interface SyncContext {
  namespace: Namespace;
  api: SyncApi;
  clock: Clock;
}

/** Stores the server's epoch by an empty push. Rejects with StaleEpochError if another is already stored. */
export async function fetchEpoch({ namespace, api, clock }: SyncContext): Promise<void> {
  const { syncState } = namespace;
  const { dataEpoch: storedEpoch, serverTimeOffsetMs } = syncState.getState();
  const sentAt = clock.getNow();
  const { dataEpoch, serverTime } = await api.pushChanges({ dataEpoch: storedEpoch, records: [] });
  const requestTimes = { sentAt, receivedAt: clock.getNow(), serverTime };
  await syncState.updateState({
    serverTimeOffsetMs: getServerTimeOffsetMs(serverTimeOffsetMs, requestTimes),
  });
  await syncState.initializeEpoch(dataEpoch);
  // A concurrent request stored a different epoch, so the server has to validate that one.
  if (syncState.getState().dataEpoch !== dataEpoch) await fetchEpoch({ namespace, api, clock });
}
