import type {
  AccountStatusRequest,
  AccountStatusResponse,
  DeletionReceiptResponse,
} from '@/contracts/syncProtocol';
import { applyAuthTimeout, AUTH_TIMEOUT_MS } from '@/services/auth/Auth';
import { createRetryingOperation } from '@/utils/createRetryingOperation';
import { retryOperation } from '@/utils/retryOperation';

import {
  DeletionError,
  type AccountDeletionOutcome,
  type AccountManager,
  type DeletionErrorCode,
} from './AccountManager';
import type { AccountRuntime } from './createAccountRuntime';
import { discardProfile } from './profileTransitions';

const MAX_RETRY_COUNT = 2;

type DeleteAccountOperations = Pick<AccountManager, 'deleteAccount' | 'subscribeToAccountDeletion'>;

/** Deleting the user is the only request that deletes anything on the server, whose trigger then erases the documents. */
export function createDeleteAccountOperations(runtime: AccountRuntime): DeleteAccountOperations {
  const { controller, enqueue, getContext, getProfile, switchProfile } = runtime;
  const { auth, functions, reportError } = runtime.services;
  const listeners = new Set<(outcome: AccountDeletionOutcome) => void>();

  function storeReceipt(deletionReceipt: string | undefined): Promise<void> {
    return getContext().registry.update({ session: { user: getProfile().user, deletionReceipt } });
  }

  function getPendingDeletion(): AccountStatusRequest | undefined {
    const session = controller.getProfile() && getContext().registry.getState().session;
    if (!session?.user || !session.deletionReceipt) return undefined;
    return { uid: session.user.uid, receipt: session.deletionReceipt };
  }

  async function fetchReceipt(uid: string): Promise<string> {
    const options = { uid, timeoutMs: AUTH_TIMEOUT_MS };
    const response = await functions.callFunction<DeletionReceiptResponse>('getDeletionReceipt', {}, options);
    return response.receipt;
  }

  /** Only the server knows. A refused sign-in can also mean a changed password or a disabled user. */
  async function isUserDeleted(deletion: AccountStatusRequest): Promise<boolean> {
    const options = { uid: null, timeoutMs: AUTH_TIMEOUT_MS };
    const status = await functions.callFunction<AccountStatusResponse>('getAccountStatus', deletion, options);
    return status.isDeleted;
  }

  async function deleteUser(deletion: AccountStatusRequest): Promise<void> {
    await applyAuthTimeout(auth.deleteUser()).catch((error: unknown) => {
      reportError(error, 'deleteUser');
      return retryOperation(async () => {
        if (!(await isUserDeleted(deletion))) await applyAuthTimeout(auth.deleteUser());
      }, MAX_RETRY_COUNT);
    });
  }

  function failDeletion(code: DeletionErrorCode, cause: unknown): never {
    controller.startSync();
    throw new DeletionError(code, { cause });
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
    await applyAuthTimeout(auth.reauthenticate({ email: user.email, password }));
    const receipt = await fetchReceipt(user.uid).catch((cause: unknown) => {
      throw new DeletionError('serverUnreachable', { cause });
    });
    await storeReceipt(receipt).catch((cause: unknown) => {
      throw new DeletionError('storageFailed', { cause });
    });

    // A push in flight could store records after the trigger has erased the others.
    controller.stopSync();
    await deleteUser({ uid: user.uid, receipt }).catch((cause: unknown) =>
      failDeletion('unconfirmed', cause),
    );
    await eraseDeletedAccount().catch((cause: unknown) => failDeletion('copyNotErased', cause));
  }

  async function resolvePendingDeletion(): Promise<void> {
    const deletion = getPendingDeletion();
    if (!deletion) return;
    if (await isUserDeleted(deletion)) return eraseDeletedAccount();
    await storeReceipt(undefined);
    listeners.forEach((listener) => listener('notDeleted'));
  }

  // A refused sign-in is the last change of phase, so a failed attempt needs a retry of its own.
  const resolveOperation = createRetryingOperation(() => enqueue(resolvePendingDeletion), {
    onError: (error) => reportError(error, 'resolvePendingDeletion'),
  });

  controller.syncStatus.subscribe(({ phase }, previousStatus) => {
    const hasServerAnswered = phase === 'synced' || phase === 'signInRequired';
    if (hasServerAnswered && phase !== previousStatus.phase && getPendingDeletion()) {
      resolveOperation.startOperation();
    }
  });

  return {
    deleteAccount: (password) => enqueue(() => deleteAccount(password)),
    subscribeToAccountDeletion(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
