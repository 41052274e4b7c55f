import type { AuthUser } from '@/services/auth/Auth';
import type { Namespace } from '@/storage/openNamespace';
import type { SyncApi } from '@/sync/createSyncApi';

import type { Session } from './createSessionController';
import { confirmEpoch } from './epochTransitions';
import { moveGuestData } from './moveGuestData';
import { closeOnFailure, openSession, registerSession, type TransitionContext } from './sessionTransitions';

interface AccountSessionOptions {
  user: AuthUser;
  /** Null when signed out. */
  guest: Namespace | null;
  api: SyncApi;
}

/** Opens and registers the session of `user`, and moves the data of `guest` into it. */
export async function openAccountSession(
  context: TransitionContext,
  { user, guest, api }: AccountSessionOptions,
): Promise<{ session: Session; movedRecordCount: number }> {
  const openedSession = await openSession(context, user);
  if (!guest) {
    await closeOnFailure(openedSession.namespace, async () => {
      // A draft or a timer from before the sign-out is discarded.
      openedSession.namespace.localValues.replaceEntries([]);
      await openedSession.namespace.records.flush();
      await registerSession(context, openedSession);
    });
    return { session: openedSession, movedRecordCount: 0 };
  }

  // Under a stale epoch the guest's records would count as deleted. A new namespace adopts the current one.
  const hasEpoch = openedSession.namespace.syncState.getState().dataEpoch !== null;
  const session = hasEpoch
    ? await closeOnFailure(openedSession.namespace, () => confirmEpoch(context, openedSession, api))
    : openedSession;
  const movedRecordCount = await closeOnFailure(session.namespace, () =>
    moveGuestData(context, guest, session),
  );
  return { session, movedRecordCount };
}
