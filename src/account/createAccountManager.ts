import type { QueryClient } from '@tanstack/react-query';

import { isDeleted } from '@/contracts/syncRecord';
import { applyAuthTimeout, AUTH_TIMEOUT_MS, type AuthUser } from '@/services/auth/Auth';
import { FunctionError } from '@/services/functions/FunctionsClient';
import { createDeviceValueStore } from '@/storage/values/createDeviceValueStore';
import { createSerialQueue } from '@/utils/createSerialQueue';
import { NewerFormatError, openRegistry } from '@/storage/openRegistry';
import { saveInSlices } from '@/storage/records/saveInSlices';
import { StorageError, wrapStorageErrors } from '@/storage/wrapStorageErrors';
import { createSyncApi, deleteServerData } from '@/sync/createSyncApi';

import {
  ImportError,
  type AccountManager,
  type AccountServices,
  type LoadFailureReason,
} from './AccountManager';
import { createProfileController, type Profile } from './createProfileController';
import { clearProfile, confirmEpoch, migrateToEpoch } from './epochTransitions';
import { parseExportFile, serializeExportFile } from './exportFile';
import {
  discardProfile,
  openProfile,
  registerProfile,
  signOutProfile,
  type TransitionContext,
} from './profileTransitions';
import { openAccountProfile, restoreProfile, toSignInError } from './signInTransitions';

function getLoadFailureReason(error: unknown): LoadFailureReason {
  if (error instanceof NewerFormatError) return 'newerFormat';
  return error instanceof StorageError ? 'readFailed' : 'unexpectedError';
}

export function createAccountManager(appServices: AccountServices, queryClient: QueryClient): AccountManager {
  const services = { ...appServices, storage: wrapStorageErrors(appServices.storage) };
  const { auth, clock, functions, reportError } = services;
  // Operations that replace the profile run one at a time.
  const { enqueue } = createSerialQueue();
  const deviceValues = createDeviceValueStore(services.storage, reportError);
  const controller = createProfileController({
    services,
    queryClient,
    onStaleEpoch: (profile, details) =>
      enqueue(async () => {
        if (profile !== controller.getProfile()) return;
        await switchProfile(await migrateToEpoch(getContext(), profile, details));
      }),
  });
  let context: TransitionContext | undefined;
  let isDisposed = false;

  function getContext(): TransitionContext {
    if (!context) throw new Error('launch() has not succeeded');
    return context;
  }

  function getProfile(): Profile {
    const profile = controller.getProfile();
    if (!profile) throw new Error('No workspace is open');
    return profile;
  }

  function publishProfile(profile: Profile | null): void {
    if (isDisposed) profile?.namespace.stopRetrying();
    else controller.setProfile(profile);
  }

  /** A namespace that cannot be erased now is already unreachable, and the next launch erases it. */
  async function tryEraseDiscardedNamespaces(): Promise<void> {
    await context?.registry
      .eraseDiscardedNamespaces()
      .catch((error: unknown) => reportError(error, 'eraseDiscardedNamespaces'));
  }

  async function switchProfile(profile: Profile | null): Promise<void> {
    publishProfile(profile);
    await tryEraseDiscardedNamespaces();
  }

  async function openLastProfile(): Promise<void> {
    if (controller.getProfile()) return;
    try {
      await deviceValues.load();
      context = { services, registry: await openRegistry(services) };
      publishProfile(await restoreProfile(context));
      void enqueue(tryEraseDiscardedNamespaces);
    } catch (error) {
      const reason = getLoadFailureReason(error);
      if (reason !== 'newerFormat') reportError(error, 'launch');
      controller.state.setState({ status: 'loadFailed', reason }, true);
    }
  }

  async function signOutCurrentProfile(): Promise<number> {
    const keptChangeCount = await signOutProfile(getContext(), getProfile());
    await switchProfile(null);
    return keptChangeCount;
  }

  async function switchToAccount(user: AuthUser, timeoutMs: number): Promise<number> {
    const currentUser = controller.getProfile()?.user;
    if (currentUser?.uid === user.uid) {
      controller.startSync();
      return 0;
    }
    if (currentUser) await signOutCurrentProfile();
    const { profile, movedRecordCount } = await openAccountProfile(getContext(), {
      user,
      guest: controller.getProfile()?.namespace ?? null,
      api: createSyncApi(functions, user.uid, timeoutMs),
    });
    await switchProfile(profile);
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

  /** Under a stale epoch, imported records would count as deleted at the next sync. */
  async function confirmCurrentEpoch(): Promise<void> {
    const profile = getProfile();
    if (!profile.user) return;
    try {
      const api = createSyncApi(functions, profile.user.uid);
      const confirmedProfile = await confirmEpoch(getContext(), profile, api);
      if (confirmedProfile !== profile) await switchProfile(confirmedProfile);
    } catch (error) {
      if (!(error instanceof FunctionError)) throw error;
      reportError(error, 'confirmEpoch');
      throw new ImportError(error.code === 'unauthenticated' ? 'signInRequired' : 'offline', error.message);
    }
  }

  async function importData(fileText: string): Promise<{ importedRecordCount: number }> {
    const records = parseExportFile(fileText);
    await confirmCurrentEpoch();
    const { namespace } = getProfile();
    await namespace.loadHistory();
    let importedRecordCount = 0;
    await saveInSlices(namespace.records, records, (slice) => {
      const changedRecords = namespace.replica.mergeUnsyncedRecords(slice);
      importedRecordCount += changedRecords.filter((record) => !isDeleted(record)).length;
    });
    return { importedRecordCount };
  }

  async function exportData(): Promise<string> {
    const { namespace } = getProfile();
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
      return enqueue(openLastProfile);
    },
    dispose() {
      isDisposed = true;
      controller.releaseProfile();
      deviceValues.stopRetrying();
    },
    continueAsGuest: () =>
      enqueue(async () => {
        if (controller.getProfile()) return;
        const profile = await openProfile(getContext(), null);
        await registerProfile(getContext(), profile);
        publishProfile(profile);
      }),
    signIn: (credentials) => authenticateUser(() => auth.signIn(credentials)),
    signUp: (credentials) => authenticateUser(() => auth.signUp(credentials)),
    sendPasswordReset: (email) => applyAuthTimeout(auth.sendPasswordReset(email)),
    signOut: () =>
      enqueue(async () => {
        const { user } = getProfile();
        const keptChangeCount = await signOutCurrentProfile();
        if (user) await auth.signOut();
        return { keptChangeCount };
      }),
    signOutAndErase: () =>
      enqueue(async () => {
        await discardProfile(getContext(), getProfile());
        await switchProfile(null);
        await auth.signOut();
      }),
    deleteData: () => enqueue(deleteData),
    deleteAccount: (password) => enqueue(() => deleteAccount(password)),
    exportData: () => enqueue(exportData),
    importData: (fileText) => enqueue(() => importData(fileText)),
    syncNow: controller.syncNow,
    listPendingRecords: () => controller.getProfile()?.namespace.replica.listPendingRecords() ?? [],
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
