import { applyAuthTimeout, AUTH_TIMEOUT_MS, AuthError, type AuthUser } from '@/services/auth/Auth';
import { createSyncApi } from '@/sync/createSyncApi';

import type { AccountManager } from './AccountManager';
import type { AccountRuntime } from './createAccountRuntime';
import { discardProfile, openProfile, registerProfile, signOutProfile } from './profileTransitions';
import { openAccountProfile, toSignInError } from './signInTransitions';

type SignInOperations = Pick<
  AccountManager,
  | 'continueAsGuest'
  | 'signIn'
  | 'signUp'
  | 'sendPasswordReset'
  | 'signOut'
  | 'signOutAndErase'
  | 'eraseKeptCopy'
>;

export function createSignInOperations(runtime: AccountRuntime): SignInOperations {
  const { controller, enqueue, getContext, getProfile, publishProfile, switchProfile } = runtime;
  const { auth, clock, functions } = runtime.services;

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
      const user = await applyAuthTimeout(request()).catch((error: unknown) => {
        if (error instanceof AuthError && error.code === 'timeout') auth.cancelSignIn();
        throw error;
      });
      return {
        movedRecordCount: await enqueue(() => switchToAccount(user, Math.max(deadline - clock.getNow(), 1))),
      };
    } catch (error) {
      throw toSignInError(error);
    }
  }

  async function eraseKeptCopy(ownerKey: string): Promise<void> {
    const { registry } = getContext();
    // A sign-in that was queued earlier can have opened the copy.
    if (registry.listKeptCopies().some((copy) => copy.ownerKey === ownerKey))
      await registry.discardKeptCopy(ownerKey);
    await registry.eraseDiscardedNamespaces();
    runtime.keptCopies.setState(registry.listKeptCopies(), true);
  }

  return {
    eraseKeptCopy: (ownerKey) => enqueue(() => eraseKeptCopy(ownerKey)),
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
  };
}
