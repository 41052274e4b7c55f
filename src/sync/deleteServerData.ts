import { StaleEpochError } from '@/contracts/syncServer';

import type { SyncApi } from './createSyncApi';

/** Deletes whatever the account holds now, also when `knownEpoch` is stale. Resolves to the new epoch. */
export async function deleteServerData(api: SyncApi, knownEpoch: number | null): Promise<number> {
  const response = await api.deleteAccountData({ dataEpoch: knownEpoch ?? 0 }).catch((error: unknown) => {
    if (!(error instanceof StaleEpochError)) throw error;
    return api.deleteAccountData({ dataEpoch: error.details.dataEpoch });
  });
  return response.dataEpoch;
}
