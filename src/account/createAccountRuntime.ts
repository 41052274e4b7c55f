import type { QueryClient } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { NewerFormatError, openRegistry, type KeptCopy } from '@/storage/openRegistry';
import { createDeviceValueStore } from '@/storage/values/createDeviceValueStore';
import type { LocalValueStore } from '@/storage/values/LocalValueStore';
import { StorageError, wrapStorageErrors } from '@/storage/wrapStorageErrors';
import { createSerialQueue, type SerialQueue } from '@/utils/createSerialQueue';

import type { AccountServices, LoadFailureReason } from './AccountManager';
import { createProfileController, type Profile, type ProfileController } from './createProfileController';
import { migrateToEpoch } from './epochTransitions';
import type { TransitionContext } from './profileTransitions';
import { restoreProfile } from './signInTransitions';

/** The launch, and the state that the account operations share. */
export interface AccountRuntime {
  services: AccountServices;
  controller: ProfileController;
  deviceValues: LocalValueStore;
  keptCopies: StoreApi<KeptCopy[]>;
  /** Operations that replace the profile run one at a time. */
  enqueue: SerialQueue['enqueue'];
  /** Throws until `launch` has succeeded. */
  getContext: () => TransitionContext;
  /** Throws when signed out. */
  getProfile: () => Profile;
  /** Publishes `profile`, and erases the namespaces that the registry no longer names. Null is signed out. */
  switchProfile: (profile: Profile | null) => Promise<void>;
  publishProfile: (profile: Profile | null) => void;
  launch: () => Promise<void>;
  dispose: () => void;
}

function getLoadFailureReason(error: unknown): LoadFailureReason {
  if (error instanceof NewerFormatError) return 'newerFormat';
  return error instanceof StorageError ? 'readFailed' : 'unexpectedError';
}

export function createAccountRuntime(appServices: AccountServices, queryClient: QueryClient): AccountRuntime {
  const services = { ...appServices, storage: wrapStorageErrors(appServices.storage) };
  const { reportError } = services;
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
  const keptCopies = createStore<KeptCopy[]>(() => []);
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
    keptCopies.setState(getContext().registry.listKeptCopies(), true);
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

  return {
    services,
    controller,
    deviceValues: deviceValues.values,
    keptCopies,
    enqueue,
    getContext,
    getProfile,
    switchProfile,
    publishProfile,
    launch() {
      isDisposed = false;
      return enqueue(openLastProfile);
    },
    dispose() {
      isDisposed = true;
      controller.releaseProfile();
      deviceValues.stopRetrying();
    },
  };
}
