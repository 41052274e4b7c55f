import type { QueryClient } from '@tanstack/react-query';

import { isEditedRecord } from '@/contracts/generatedValues';

import type { AccountManager, AccountServices } from './AccountManager';
import { createAccountRuntime } from './createAccountRuntime';
import { createDeleteAccountOperations } from './createDeleteAccountOperations';
import { createHeldChangeOperations } from './createHeldChangeOperations';
import { createSignInOperations } from './createSignInOperations';
import { deleteData } from './deleteData';
import { createTransferOperations } from './transfer/createTransferOperations';

export function createAccountManager(services: AccountServices, queryClient: QueryClient): AccountManager {
  const runtime = createAccountRuntime(services, queryClient);
  const { controller, deviceValues, getProfile, launch, dispose } = runtime;
  const { reportError } = services;

  return {
    state: controller.state,
    syncStatus: controller.syncStatus,
    entitlement: controller.entitlement,
    keptCopies: runtime.keptCopies,
    deviceValues,
    launch,
    dispose,
    ...createSignInOperations(runtime),
    deleteData: () => runtime.enqueue(() => deleteData(runtime)),
    ...createDeleteAccountOperations(runtime),
    ...createTransferOperations(runtime),
    ...createHeldChangeOperations(runtime),
    syncNow: controller.syncNow,
    listPendingRecords: () =>
      controller.getProfile()?.namespace.replica.listPendingRecords().filter(isEditedRecord) ?? [],
    retryRejectedRecord: (type, id) => getProfile().namespace.replica.retryRejectedRecord(type, id),
    dismissDamagedDataNotice() {
      const { syncState } = getProfile().namespace;
      // If the write fails, the notice stays and can be dismissed again.
      syncState
        .updateState({ hasDamagedData: false })
        .catch((error: unknown) => reportError(error, 'dismissDamagedDataNotice'));
    },
    async setEntitlement(uid, entitlement) {
      const profile = controller.getProfile();
      if (profile?.user?.uid === uid) await profile.namespace.syncState.updateState({ entitlement });
    },
  };
}
