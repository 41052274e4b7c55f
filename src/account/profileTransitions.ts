import { HISTORY_INDEXES } from '@/repositories/historyIndexes';
import type { AuthUser } from '@/services/auth/Auth';
import { openNamespace, type Namespace, type StorageServices } from '@/storage/openNamespace';
import type { Registry } from '@/storage/openRegistry';

import type { Profile } from './createProfileController';

/** Each transition takes effect with one registry write. If it rejects, the old profile is still usable. */
export interface TransitionContext {
  services: StorageServices;
  registry: Registry;
}

/** Opens the owner's namespace, or an empty one that the registry does not name yet. */
export async function openProfile(
  { services, registry }: TransitionContext,
  user: AuthUser | null,
): Promise<Profile> {
  const name = registry.getNamespaceName(user) ?? registry.createNamespaceName(user);
  return { user, namespace: await openNamespace(services, name, HISTORY_INDEXES) };
}

export async function closeOnFailure<Result>(
  namespace: Namespace,
  operation: () => Promise<Result>,
): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    namespace.close();
    throw error;
  }
}

export function registerProfile(
  { registry }: TransitionContext,
  { user, namespace }: Profile,
): Promise<void> {
  return registry.update({ session: { user }, guestTarget: null, namespaces: [[user, namespace.name]] });
}

async function endProfile(
  { registry }: TransitionContext,
  { user, namespace }: Profile,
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
export async function signOutProfile(context: TransitionContext, profile: Profile): Promise<number> {
  const { namespace } = profile;
  await namespace.loadHistory();
  await namespace.records.flush();
  return namespace.runExclusive(async () => {
    const { replica } = namespace;
    const unsyncedCount = replica.countPendingRecords() + replica.listRejectedRecords().length;
    await endProfile(context, profile, unsyncedCount > 0);
    return unsyncedCount;
  });
}

/** Signs out, and discards the namespace whatever it holds. */
export function discardProfile(context: TransitionContext, profile: Profile): Promise<void> {
  return profile.namespace.runExclusive(() => endProfile(context, profile, false));
}
