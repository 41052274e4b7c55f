import { StaleEpochError } from '@/contracts/syncServer';
import { FunctionError } from '@/services/functions/FunctionsClient';
import { createSyncApi, type SyncApi } from '@/sync/createSyncApi';
import { retryOperation } from '@/utils/retryOperation';

import { DeletionError } from './AccountManager';
import type { AccountRuntime } from './createAccountRuntime';
import { clearProfile } from './epochTransitions';

const REQUEST_TIMEOUT_MS = 15_000;
const MAX_ATTEMPT_COUNT = 3;

/** Safe to repeat: the server refuses a `dataEpoch` that an earlier request ended, and reports the next. */
async function endEpoch(api: SyncApi, dataEpoch: number): Promise<number> {
  try {
    return (await api.deleteAccountData({ dataEpoch })).dataEpoch;
  } catch (error) {
    if (error instanceof StaleEpochError) return error.details.dataEpoch;
    throw error;
  }
}

/** Resolves to the new epoch. The first request changes nothing, so its failure means that nothing was deleted. */
async function deleteServerData(api: SyncApi): Promise<number> {
  const { dataEpoch } = await api.pushChanges({ dataEpoch: null, records: [] }).catch((cause: unknown) => {
    const isRefused = cause instanceof FunctionError && cause.code === 'unauthenticated';
    throw new DeletionError(isRefused ? 'signInRequired' : 'serverUnreachable', { cause });
  });
  return retryOperation(() => endEpoch(api, dataEpoch), MAX_ATTEMPT_COUNT).catch((cause: unknown) => {
    throw new DeletionError('unconfirmed', { cause });
  });
}

export async function deleteData({
  services,
  getContext,
  getProfile,
  publishProfile,
}: AccountRuntime): Promise<void> {
  const profile = getProfile();
  const { user } = profile;
  const nextEpoch =
    user && (await deleteServerData(createSyncApi(services.functions, user.uid, REQUEST_TIMEOUT_MS)));
  const clearedProfile = await clearProfile(getContext(), profile, nextEpoch).catch((cause: unknown) => {
    throw new DeletionError(user ? 'copyNotErased' : 'storageFailed', { cause });
  });
  publishProfile(clearedProfile);
  await getContext()
    .registry.eraseDiscardedNamespaces()
    .catch((cause: unknown) => {
      throw new DeletionError('copyNotErased', { cause });
    });
}
