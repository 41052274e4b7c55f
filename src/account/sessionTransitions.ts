import type { StaleEpochDetails } from '@/contracts/syncProtocol';
import { getCreationTime, isDeleted, type SyncRecord } from '@/contracts/syncRecord';
import { createSyncRecord } from '@/contracts/syncServer';
import type { AuthUser } from '@/services/auth/Auth';
import { copyDamagedSegments } from '@/storage/damagedSegments';
import { openNamespace, type Namespace, type StorageServices } from '@/storage/openNamespace';
import type { Registry } from '@/storage/openRegistry';
import type { StoredRecord } from '@/storage/StoredRecord';

import type { Session } from './createSessionController';
import { listValuesAfterDeletion } from './listValuesAfterDeletion';
import { moveNamespace } from './moveNamespace';

/** Each transition takes effect with one registry write. If it rejects, the old session is still usable. */
export interface TransitionContext {
  services: StorageServices;
  registry: Registry;
}

/** Older than any real write, so that the account's settings win. */
const GUEST_SETTINGS_TIMESTAMP = 1;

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

/** An empty namespace for `dataEpoch` that keeps the entitlement and the clock correction. */
async function openNextEpoch(
  { services, registry }: TransitionContext,
  { user, namespace }: Session,
  dataEpoch: number | null,
): Promise<Namespace> {
  const nextNamespace = await openNamespace(services, registry.createNamespaceName(user));
  const { entitlement, serverTimeOffsetMs } = namespace.syncState.getState();
  await nextNamespace.syncState.updateState({ dataEpoch, entitlement, serverTimeOffsetMs });
  return nextNamespace;
}

/** Delete data on this device: nothing is carried over. */
export async function clearSession(
  context: TransitionContext,
  session: Session,
  dataEpoch: number | null,
): Promise<Session> {
  const nextSession = { ...session, namespace: await openNextEpoch(context, session, dataEpoch) };
  await session.namespace.runExclusive(async () => {
    await registerSession(context, nextSession);
    session.namespace.close();
  });
  return nextSession;
}

/** Delete data on another device: only the unsynced records that were created since are carried over. */
export async function adoptEpoch(
  context: TransitionContext,
  session: Session,
  { dataEpoch, dataDeletedAt }: StaleEpochDetails,
): Promise<Session> {
  const { localValues, syncState } = session.namespace;
  const deviceDeletedAt = dataDeletedAt - syncState.getState().serverTimeOffsetMs;
  const target = await openNextEpoch(context, session, dataEpoch);
  await closeOnFailure(target, () =>
    moveNamespace({
      source: session.namespace,
      target,
      // A record that was ever pulled existed before the deletion, even if a fast clock dates it later.
      selectRecord: ({ record, isDirty, lastPulledAt }) =>
        isDirty && lastPulledAt === null && getCreationTime(record) > dataDeletedAt ? record : null,
      listValues: () =>
        listValuesAfterDeletion(localValues, deviceDeletedAt, context.services.clock.getTimeZone()),
      commitSwitch: () => context.registry.update({ namespaces: [[session.user, target.name]] }),
    }),
  );
  return { ...session, namespace: target };
}

function selectGuestRecord({ record }: StoredRecord): SyncRecord {
  const { type, id, fields } = record;
  return type === 'settings' ? createSyncRecord(type, id, fields, GUEST_SETTINGS_TIMESTAMP) : record;
}

/** Moves the guest's data into `account` and signs it in. Resolves to the number of live records moved. */
export async function moveGuest(
  { registry }: TransitionContext,
  guest: Namespace,
  { user, namespace: target }: Session,
): Promise<number> {
  // A launch that finds the target runs the move again.
  await registry.update({ guestTarget: user });
  try {
    const movedRecords = await moveNamespace({
      source: guest,
      target,
      selectRecord: selectGuestRecord,
      listValues: guest.localValues.listEntries,
      async commitSwitch() {
        await copyDamagedSegments(guest.storage, target.storage);
        if (guest.syncState.getState().hasDamagedData)
          await target.syncState.updateState({ hasDamagedData: true });
        await registry.update({
          session: { user },
          guestTarget: null,
          namespaces: [
            [user, target.name],
            [null, null],
          ],
        });
      },
    });
    return movedRecords.filter((record) => !isDeleted(record)).length;
  } catch (error) {
    await registry.update({ guestTarget: null });
    throw error;
  }
}

async function endSession(
  { registry }: TransitionContext,
  { user, namespace }: Session,
  isKept: boolean,
): Promise<void> {
  await registry.update({ session: null, guestTarget: null, namespaces: isKept ? [] : [[user, null]] });
  namespace.close();
}

/** Signs out, and discards the namespace unless it holds unsynced records. Resolves to their number. */
export async function leaveSession(context: TransitionContext, session: Session): Promise<number> {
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
