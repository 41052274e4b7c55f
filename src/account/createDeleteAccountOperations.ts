import { applyAuthTimeout, AuthError, type Auth, type Credentials } from '@/services/auth/Auth';
import { FunctionError } from '@/services/functions/FunctionsClient';
import { createSyncApi } from '@/sync/createSyncApi';
import { retryOperation } from '@/utils/retryOperation';

import { DeletionError, type AccountDeletionOutcome, type AccountManager } from './AccountManager';
import type { AccountRuntime } from './createAccountRuntime';
import { discardProfile } from './profileTransitions';

const MAX_RETRY_COUNT = 2;

type DeleteAccountOperations = Pick<AccountManager, 'deleteAccount' | 'subscribeToAccountDeletion'>;

/** `credentials` were accepted a moment ago, so their refusal means that an earlier request deleted the user. */
async function deleteUserIfPresent(auth: Auth, credentials: Credentials): Promise<void> {
  try {
    await applyAuthTimeout(auth.reauthenticate(credentials));
  } catch (error) {
    if (error instanceof AuthError && error.code === 'invalidCredentials') return;
    throw error;
  }
  await applyAuthTimeout(auth.deleteUser());
}

/** Deleting the user is the only request that changes the server, whose trigger then erases the documents. */
export function createDeleteAccountOperations(runtime: AccountRuntime): DeleteAccountOperations {
  const { controller, enqueue, getContext, getProfile, switchProfile } = runtime;
  const { auth, functions, reportError } = runtime.services;
  const listeners = new Set<(outcome: AccountDeletionOutcome) => void>();

  function setDeletionPending(isDeletionPending: boolean): Promise<void> {
    return getContext().registry.update({ session: { user: getProfile().user, isDeletionPending } });
  }

  function getPendingUid(): string | undefined {
    const session = controller.getProfile() && getContext().registry.getState().session;
    return session?.isDeletionPending ? session.user?.uid : undefined;
  }

  async function eraseDeletedAccount(): Promise<void> {
    await discardProfile(getContext(), getProfile());
    await switchProfile(null);
    listeners.forEach((listener) => listener('deleted'));
    await auth.signOut().catch((error: unknown) => reportError(error, 'signOut'));
  }

  async function deleteAccount(password: string): Promise<void> {
    const { user } = getProfile();
    if (!user) throw new Error('deleteAccount() needs a signed-in user');
    const credentials = { email: user.email, password };
    await applyAuthTimeout(auth.reauthenticate(credentials));
    await setDeletionPending(true).catch((cause: unknown) => {
      throw new DeletionError('storageFailed', { cause });
    });

    // A push in flight could store records after the trigger has erased the others.
    controller.stopSync();
    try {
      await applyAuthTimeout(auth.deleteUser()).catch((error: unknown) => {
        reportError(error, 'deleteUser');
        return retryOperation(() => deleteUserIfPresent(auth, credentials), MAX_RETRY_COUNT);
      });
      await eraseDeletedAccount();
    } catch (cause) {
      controller.startSync();
      throw new DeletionError(cause instanceof AuthError ? 'unconfirmed' : 'copyNotErased', { cause });
    }
  }

  /** After a request whose response was lost, a refused sign-in means that the user was deleted. */
  async function resolvePendingDeletion(): Promise<void> {
    const uid = getPendingUid();
    if (uid === undefined) return;
    try {
      await createSyncApi(functions, uid).pushChanges({ dataEpoch: null, records: [] });
    } catch (error) {
      if (error instanceof FunctionError && error.code === 'unauthenticated') return eraseDeletedAccount();
      throw error;
    }
    await setDeletionPending(false);
    listeners.forEach((listener) => listener('notDeleted'));
  }

  controller.syncStatus.subscribe(({ phase }, previousStatus) => {
    const hasServerAnswered = phase === 'synced' || phase === 'signInRequired';
    if (!hasServerAnswered || phase === previousStatus.phase || getPendingUid() === undefined) return;
    enqueue(resolvePendingDeletion).catch((error: unknown) => reportError(error, 'resolvePendingDeletion'));
  });

  return {
    deleteAccount: (password) => enqueue(() => deleteAccount(password)),
    subscribeToAccountDeletion(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
