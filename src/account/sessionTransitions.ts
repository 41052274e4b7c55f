import type { AuthUser } from '@/services/auth/Auth';
import { openNamespace, type Namespace, type StorageServices } from '@/storage/openNamespace';
import type { Registry } from '@/storage/openRegistry';

import type { Session } from './createSessionController';

/** Each transition takes effect with one registry write. If it rejects, the old session is still usable. */
export interface TransitionContext {
  services: StorageServices;
  registry: Registry;
}

/** Opens the owner's namespace, or an empty one that the registry does not name yet. */
export async function openSession(
  { services, registry }: TransitionContext,
  user: AuthUser | null,
): Promise<Session> {
  const name = registry.getNamespaceName(user) ?? registry.createNamespaceName(user);
  return { user, namespace: await openNamespace(services, name) };
}

export async function closeOnFailure<Result>(
  namespace: Namespace,
  task: () => Promise<Result>,
): Promise<Result> {
  try {
    return await task();
  } catch (error) {
    namespace.close();
    throw error;
  }
}

export function registerSession(
  { registry }: TransitionContext,
  { user, namespace }: Session,
): Promise<void> {
  return registry.update({ session: { user }, guestTarget: null, namespaces: [[user, namespace.name]] });
}

async function endSession(
  { registry }: TransitionContext,
  { user, namespace }: Session,
  keepsNamespace: boolean,
): Promise<void> {
  await registry.update({
    session: null,
    guestTarget: null,
    namespaces: keepsNamespace ? [] : [[user, null]],
  });
  namespace.close();
}

/** Signs out, and discards the namespace unless it holds unsynced records. Resolves to their number. */
export async function signOutSession(context: TransitionContext, session: Session): Promise<number> {
  const { namespace } = session;
  await namespace.loadHistory();
  await namespace.records.flush();
  return namespace.runExclusive(async () => {
    const { replica } = namespace;
    const unsyncedCount = replica.countPendingRecords() + replica.listRejectedRecords().length;
    await endSession(context, session, unsyncedCount > 0);
    return unsyncedCount;
  });
}

/** Signs out, and discards the namespace whatever it holds. */
export function discardSession(context: TransitionContext, session: Session): Promise<void> {
  return session.namespace.runExclusive(() => endSession(context, session, false));
}
