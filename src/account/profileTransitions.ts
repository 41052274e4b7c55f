import { HISTORY_INDEXES } from '@/repositories/historyIndexes';
import type { AuthUser } from '@/services/auth/Auth';
import { openNamespace, type Namespace, type StorageServices } from '@/storage/openNamespace';
import type { Registry } from '@/storage/openRegistry';

import { listBlockListEntries } from './blockListEntries';
import type { Profile } from './createProfileController';

/** Each transition takes effect with one registry write. If it rejects, the old profile is still usable. */
export interface TransitionContext {
  services: StorageServices;
  registry: Registry;
}

/** Opens the owner's namespace, else the partial copy of an earlier move, else an empty one that is not registered. */
export async function openProfile(
  { services, registry }: TransitionContext,
  user: AuthUser | null,
): Promise<Profile> {
  const { partialCopy } = registry.getState();
  const partialCopyName = user && partialCopy?.uid === user.uid ? partialCopy.name : undefined;
  const name = registry.getNamespaceName(user) ?? partialCopyName ?? registry.createNamespaceName(user);
  return {
    user,
    namespace: await openNamespace(services, name, HISTORY_INDEXES, { isGuest: user === null }),
  };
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
  return registry.update({
    session: { user },
    guestTarget: null,
    partialCopy: null,
    namespaces: [[user, namespace.name]],
  });
}

/** `keptName` is the namespace that the owner's next sign-in opens, or null for none. */
async function endProfile(
  { registry }: TransitionContext,
  { user, namespace }: Profile,
  keptName: string | null,
  changeCount = 0,
): Promise<void> {
  const details = user && keptName !== null ? { email: user.email, changeCount } : undefined;
  await registry.update({
    session: null,
    guestTarget: null,
    partialCopy: null,
    namespaces: [[user, keptName, details]],
  });
  namespace.close();
}

/** Stores the block list in a namespace without records, and resolves to its name. Null if the list is empty. */
async function saveBlockList(
  { services, registry }: TransitionContext,
  { user, namespace }: Profile,
): Promise<string | null> {
  const entries = listBlockListEntries(namespace.localValues);
  if (entries.length === 0) return null;
  const target = await openNamespace(services, registry.createNamespaceName(user), HISTORY_INDEXES);
  target.localValues.replaceEntries(entries);
  await target.records.flush().finally(() => target.close());
  return target.name;
}

/** Signs out. Keeps the namespace if it holds unsynced edits, else only its block list. Resolves to their number. */
export async function signOutProfile(context: TransitionContext, profile: Profile): Promise<number> {
  const { namespace } = profile;
  await namespace.loadHistory();
  await namespace.records.flush();
  return namespace.runExclusive(async () => {
    const { replica, syncState } = namespace;
    const heldRecordCount = syncState.getState().deletionNotice?.heldRecordCount ?? 0;
    const unsyncedCount =
      replica.countPendingEdits() + replica.listRejectedRecords().length + heldRecordCount;
    const keptName = unsyncedCount > 0 ? namespace.name : await saveBlockList(context, profile);
    await endProfile(context, profile, keptName, unsyncedCount);
    return unsyncedCount;
  });
}

/** Signs out, and discards the namespace whatever it holds. */
export function discardProfile(context: TransitionContext, profile: Profile): Promise<void> {
  return profile.namespace.runExclusive(() => endProfile(context, profile, null));
}
