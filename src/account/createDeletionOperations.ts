import { applyAuthTimeout } from '@/services/auth/Auth';
import { createSyncApi, deleteServerData } from '@/sync/createSyncApi';

import type { AccountManager } from './AccountManager';
import type { AccountRuntime } from './createAccountRuntime';
import { clearProfile } from './epochTransitions';
import { discardProfile } from './profileTransitions';

type DeletionOperations = Pick<AccountManager, 'deleteData' | 'deleteAccount'>;

export function createDeletionOperations(runtime: AccountRuntime): DeletionOperations {
  const { controller, enqueue, getContext, getProfile, publishProfile, switchProfile } = runtime;
  const { auth, functions } = runtime.services;

  async function deleteData(): Promise<void> {
    const profile = getProfile();
    const { dataEpoch } = profile.namespace.syncState.getState();
    const nextEpoch = profile.user
      ? await deleteServerData(createSyncApi(functions, profile.user.uid), dataEpoch)
      : null;
    publishProfile(await clearProfile(getContext(), profile, nextEpoch));
    await getContext().registry.eraseDiscardedNamespaces();
  }

  async function deleteAccount(password: string): Promise<void> {
    const profile = getProfile();
    const { user, namespace } = profile;
    if (!user) throw new Error('deleteAccount() needs a signed-in user');
    await applyAuthTimeout(auth.reauthenticate({ email: user.email, password }));
    // A push between the two deletions would leave records without an owner.
    controller.stopSync();
    try {
      await deleteServerData(createSyncApi(functions, user.uid), namespace.syncState.getState().dataEpoch);
      await applyAuthTimeout(auth.deleteUser());
      await discardProfile(getContext(), profile);
    } catch (error) {
      controller.startSync();
      throw error;
    }
    await switchProfile(null);
  }

  return {
    deleteData: () => enqueue(deleteData),
    deleteAccount: (password) => enqueue(() => deleteAccount(password)),
  };
}
