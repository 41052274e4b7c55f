import { StaleEpochError } from '@/contracts/syncServer';
import type { AuthUser } from '@/services/auth/Auth';
import type { Namespace } from '@/storage/openNamespace';
import type { SyncApi } from '@/sync/createSyncApi';
import { fetchEpoch } from '@/sync/fetchEpoch';

import type { Session } from './createSessionController';
import {
  adoptEpoch,
  closeOnFailure,
  moveGuest,
  openSession,
  registerSession,
  type TransitionContext,
} from './sessionTransitions';

/** Asks the server for its epoch. Resolves to `session`, or to its replacement if the data was deleted. */
export async function confirmEpoch(
  context: TransitionContext,
  session: Session,
  api: SyncApi,
): Promise<Session> {
  try {
    await fetchEpoch({ namespace: session.namespace, api, clock: context.services.clock });
    return session;
  } catch (error) {
    if (error instanceof StaleEpochError) return adoptEpoch(context, session, error.details);
    throw error;
  }
}

interface EnterAccountOptions {
  user: AuthUser;
  /** Null when signed out. */
  guest: Namespace | null;
  api: SyncApi;
}

export async function enterAccount(
  context: TransitionContext,
  { user, guest, api }: EnterAccountOptions,
): Promise<{ session: Session; movedRecordCount: number }> {
  const opened = await openSession(context, user);
  if (!guest) {
    await closeOnFailure(opened.namespace, async () => {
      // A draft or a timer from before the sign-out does not come back.
      opened.namespace.localValues.replaceEntries([]);
      await opened.namespace.records.flush();
      await registerSession(context, opened);
    });
    return { session: opened, movedRecordCount: 0 };
  }

  // Under a stale epoch the guest's records would count as deleted. A new namespace adopts the current one.
  const hasEpoch = opened.namespace.syncState.getState().dataEpoch !== null;
  const session = hasEpoch
    ? await closeOnFailure(opened.namespace, () => confirmEpoch(context, opened, api))
    : opened;
  const movedRecordCount = await closeOnFailure(session.namespace, () => moveGuest(context, guest, session));
  return { session, movedRecordCount };
}

/** Opens the session that the registry names, and finishes a guest's move that a crash interrupted. */
export async function restoreSession(context: TransitionContext): Promise<Session | null> {
  const { session: storedSession, guestTarget } = context.registry.getState();
  if (!storedSession) return null;
  const session = await openSession(context, storedSession.user);
  if (!guestTarget) return session;
  try {
    const account = await openSession(context, guestTarget);
    await closeOnFailure(account.namespace, () => moveGuest(context, session.namespace, account));
    return account;
  } catch {
    // The guest's data is whole, and a full disk must not keep the app from opening.
    return session;
  }
}
