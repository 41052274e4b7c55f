import { AuthError, type AuthUser } from '@/services/auth/Auth';
import { FunctionError } from '@/services/functions/FunctionsClient';
import type { Namespace } from '@/storage/openNamespace';
import { StorageError } from '@/storage/wrapStorageErrors';
import type { SyncApi } from '@/sync/createSyncApi';

import { listBlockListEntries } from './blockListEntries';
import type { Profile } from './createProfileController';
import { confirmEpoch } from './epochTransitions';
import { moveGuestData } from './moveGuestData';
import { closeOnFailure, openProfile, registerProfile, type TransitionContext } from './profileTransitions';

interface AccountProfileOptions {
  user: AuthUser;
  /** Null when signed out. */
  guest: Namespace | null;
  api: SyncApi;
}

/** Opens and registers the profile of `user`, and moves the data of `guest` into it. */
export async function openAccountProfile(
  context: TransitionContext,
  { user, guest, api }: AccountProfileOptions,
): Promise<{ profile: Profile; movedRecordCount: number }> {
  const openedProfile = await openProfile(context, user);
  if (!guest) {
    await closeOnFailure(openedProfile.namespace, async () => {
      // A draft or a timer from before the sign-out is discarded.
      const { localValues } = openedProfile.namespace;
      localValues.replaceEntries(listBlockListEntries(localValues));
      await openedProfile.namespace.records.flush();
      await registerProfile(context, openedProfile);
    });
    return { profile: openedProfile, movedRecordCount: 0 };
  }

  // Under a stale epoch the guest's records would count as deleted. A new namespace adopts the current one.
  const hasEpoch = openedProfile.namespace.syncState.getState().dataEpoch !== null;
  const profile = hasEpoch
    ? await closeOnFailure(openedProfile.namespace, () => confirmEpoch(context, openedProfile, api))
    : openedProfile;
  const movedRecordCount = await closeOnFailure(profile.namespace, () =>
    moveGuestData(context, guest, profile),
  );
  return { profile, movedRecordCount };
}

/** Opens the profile that the registry names, and finishes a guest's move that a crash interrupted. */
export async function restoreProfile(context: TransitionContext): Promise<Profile | null> {
  const { session: storedProfile, guestTarget } = context.registry.getState();
  if (!storedProfile) return null;
  const profile = await openProfile(context, storedProfile.user);
  if (!guestTarget) return profile;
  try {
    const account = await openProfile(context, guestTarget);
    await closeOnFailure(account.namespace, () => moveGuestData(context, profile.namespace, account));
    return account;
  } catch (error) {
    context.services.reportError(error, 'moveGuestData');
    // The guest's data is intact, and a full disk must not keep the app from opening.
    return profile;
  }
}

export function toSignInError(error: unknown): AuthError {
  if (error instanceof AuthError) return error;
  if (error instanceof StorageError) return new AuthError('storageFailed', { cause: error });
  return new AuthError(error instanceof FunctionError ? 'network' : 'unknown', { cause: error });
}
