import type { Session } from './createSessionController';
import { moveGuestData } from './moveGuestData';
import { closeOnFailure, openSession, type TransitionContext } from './sessionTransitions';

/** Opens the session that the registry names, and finishes a guest's move that a crash interrupted. */
export async function restoreSession(context: TransitionContext): Promise<Session | null> {
  const { session: storedSession, guestTarget } = context.registry.getState();
  if (!storedSession) return null;
  const session = await openSession(context, storedSession.user);
  if (!guestTarget) return session;
  try {
    const account = await openSession(context, guestTarget);
    await closeOnFailure(account.namespace, () => moveGuestData(context, session.namespace, account));
    return account;
  } catch (error) {
    context.services.reportError(error, 'moveGuestData');
    // The guest's data is intact, and a full disk must not keep the app from opening.
    return session;
  }
}
