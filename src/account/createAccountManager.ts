import type { QueryClient } from '@tanstack/react-query';

import type { AuthUser } from '@/services/auth/Auth';
import { FunctionError } from '@/services/functions/FunctionsClient';
import { createDeviceValueStore } from '@/storage/values/createDeviceValueStore';
import { createSerialQueue } from '@/utils/createSerialQueue';
import { NewerFormatError, openRegistry } from '@/storage/openRegistry';
import { StorageError, wrapStorageErrors } from '@/storage/wrapStorageErrors';
import { createSyncApi } from '@/sync/createSyncApi';
import { deleteServerData } from '@/sync/deleteServerData';

import {
  ImportError,
  type AccountManager,
  type AccountServices,
  type LoadFailureReason,
} from './AccountManager';
import { AUTH_TIMEOUT_MS, toSignInError, applyAuthTimeout } from './authRequests';
import { createSessionController, type Session } from './createSessionController';
import { clearSession, confirmEpoch, migrateToEpoch } from './epochTransitions';
import { parseExportFile, serializeExportFile } from './exportFile';
import { importRecords } from './importRecords';
import { openAccountSession } from './openAccountSession';
import { restoreSession } from './restoreSession';
import {
  discardSession,
  openSession,
  registerSession,
  signOutSession,
  type TransitionContext,
} from './sessionTransitions';

function getLoadFailureReason(error: unknown): LoadFailureReason {
  if (error instanceof NewerFormatError) return 'newerFormat';
  return error instanceof StorageError ? 'readFailed' : 'unexpectedError';
}

export function createAccountManager(appServices: AccountServices, queryClient: QueryClient): AccountManager {
  const services = { ...appServices, storage: wrapStorageErrors(appServices.storage) };
  const { auth, clock, functions, reportError } = services;
  // Operations that replace the session run one at a time.
  const { enqueue } = createSerialQueue();
  const deviceValues = createDeviceValueStore(services.storage, reportError);
  const controller = createSessionController({
    services,
    queryClient,
    onStaleEpoch: (session, details) =>
      enqueue(async () => {
        if (session !== controller.getSession()) return;
        await switchSession(await migrateToEpoch(getContext(), session, details));
      }),
  });
  let context: TransitionContext | undefined;
  let isDisposed = false;

  function getContext(): TransitionContext {
    if (!context) throw new Error('launch() has not succeeded');
    return context;
  }

  function getSession(): Session {
    const session = controller.getSession();
    if (!session) throw new Error('No workspace is open');
    return session;
  }

  function publishSession(session: Session | null): void {
    if (isDisposed) session?.namespace.stopRetrying();
    else controller.setSession(session);
  }

  /** A namespace that cannot be erased now is already unreachable, and the next launch erases it. */
  async function tryEraseDiscardedNamespaces(): Promise<void> {
    await context?.registry
      .eraseDiscardedNamespaces()
      .catch((error: unknown) => reportError(error, 'eraseDiscardedNamespaces'));
  }

  async function switchSession(session: Session | null): Promise<void> {
    publishSession(session);
    await tryEraseDiscardedNamespaces();
  }

  async function openLastSession(): Promise<void> {
    if (controller.getSession()) return;
    try {
      await deviceValues.load();
      context = { services, registry: await openRegistry(services) };
      publishSession(await restoreSession(context));
      void enqueue(tryEraseDiscardedNamespaces);
    } catch (error) {
      const reason = getLoadFailureReason(error);
      if (reason !== 'newerFormat') reportError(error, 'launch');
      controller.state.setState({ status: 'loadFailed', reason }, true);
    }
  }

  async function signOutCurrentSession(): Promise<number> {
    const keptChangeCount = await signOutSession(getContext(), getSession());
    await switchSession(null);
    return keptChangeCount;
  }

  async function switchToAccount(user: AuthUser, timeoutMs: number): Promise<number> {
    const currentUser = controller.getSession()?.user;
    if (currentUser?.uid === user.uid) {
      controller.startSync();
      return 0;
    }
    if (currentUser) await signOutCurrentSession();
    const { session, movedRecordCount } = await openAccountSession(getContext(), {
      user,
      guest: controller.getSession()?.namespace ?? null,
      api: createSyncApi(functions, user.uid, timeoutMs),
    });
    await switchSession(session);
    return movedRecordCount;
  }

  async function authenticateUser(request: () => Promise<AuthUser>): Promise<{ movedRecordCount: number }> {
    const deadline = clock.getNow() + AUTH_TIMEOUT_MS;
    try {
      const user = await applyAuthTimeout(request());
      return {
        movedRecordCount: await enqueue(() => switchToAccount(user, Math.max(deadline - clock.getNow(), 1))),
      };
    } catch (error) {
      throw toSignInError(error);
    }
  }

  async function deleteData(): Promise<void> {
    const session = getSession();
    const { dataEpoch } = session.namespace.syncState.getState();
    const nextEpoch = session.user
      ? await deleteServerData(createSyncApi(functions, session.user.uid), dataEpoch)
      : null;
    publishSession(await clearSession(getContext(), session, nextEpoch));
    await getContext().registry.eraseDiscardedNamespaces();
  }

  async function deleteAccount(password: string): Promise<void> {
    const session = getSession();
    const { user, namespace } = session;
    if (!user) throw new Error('deleteAccount() needs a signed-in user');
    await applyAuthTimeout(auth.reauthenticate({ email: user.email, password }));
    // A push between the two deletions would leave records without an owner.
    controller.stopSync();
    try {
      await deleteServerData(createSyncApi(functions, user.uid), namespace.syncState.getState().dataEpoch);
      await applyAuthTimeout(auth.deleteUser());
      await discardSession(getContext(), session);
    } catch (error) {
      controller.startSync();
      throw error;
    }
    await switchSession(null);
  }

  /** Under a stale epoch, imported records would count as deleted at the next sync. */
  async function confirmCurrentEpoch(): Promise<void> {
    const session = getSession();
    if (!session.user) return;
    try {
      const api = createSyncApi(functions, session.user.uid);
      const confirmedSession = await confirmEpoch(getContext(), session, api);
      if (confirmedSession !== session) await switchSession(confirmedSession);
    } catch (error) {
      if (!(error instanceof FunctionError)) throw error;
      reportError(error, 'confirmEpoch');
      throw new ImportError(error.code === 'unauthenticated' ? 'signInRequired' : 'offline', error.message);
    }
  }

  async function importData(fileText: string): Promise<{ importedRecordCount: number }> {
    const records = parseExportFile(fileText);
    await confirmCurrentEpoch();
    return { importedRecordCount: await importRecords(getSession().namespace, records) };
  }

  async function exportData(): Promise<string> {
    const { namespace } = getSession();
    await namespace.loadHistory();
    return serializeExportFile(namespace.replica.listStoredRecords(), clock.getNow());
  }

  return {
    state: controller.state,
    syncStatus: controller.syncStatus,
    entitlement: controller.entitlement,
    deviceValues: deviceValues.values,
    launch() {
      isDisposed = false;
      return enqueue(openLastSession);
    },
    dispose() {
      isDisposed = true;
      controller.releaseSession();
      deviceValues.stopRetrying();
    },
    continueAsGuest: () =>
      enqueue(async () => {
        if (controller.getSession()) return;
        const session = await openSession(getContext(), null);
        await registerSession(getContext(), session);
        publishSession(session);
      }),
    signIn: (credentials) => authenticateUser(() => auth.signIn(credentials)),
    signUp: (credentials) => authenticateUser(() => auth.signUp(credentials)),
    sendPasswordReset: (email) => applyAuthTimeout(auth.sendPasswordReset(email)),
    signOut: () =>
      enqueue(async () => {
        const { user } = getSession();
        const keptChangeCount = await signOutCurrentSession();
        if (user) await auth.signOut();
        return { keptChangeCount };
      }),
    signOutAndErase: () =>
      enqueue(async () => {
        await discardSession(getContext(), getSession());
        await switchSession(null);
        await auth.signOut();
      }),
    deleteData: () => enqueue(deleteData),
    deleteAccount: (password) => enqueue(() => deleteAccount(password)),
    exportData: () => enqueue(exportData),
    importData: (fileText) => enqueue(() => importData(fileText)),
    syncNow: controller.syncNow,
    listPendingRecords: () => controller.getSession()?.namespace.replica.listPendingRecords() ?? [],
    retryRejectedRecord: (type, id) => getSession().namespace.replica.retryRejectedRecord(type, id),
    dismissDamagedDataNotice() {
      const { syncState } = getSession().namespace;
      // If the write fails, the notice stays and can be dismissed again.
      syncState
        .updateState({ hasDamagedData: false })
        .catch((error: unknown) => reportError(error, 'dismissDamagedDataNotice'));
    },
    async setEntitlement(uid, entitlement) {
      const session = controller.getSession();
      if (session?.user?.uid === uid) await session.namespace.syncState.updateState({ entitlement });
    },
  };
}
