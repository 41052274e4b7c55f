import type { StaleEpochDetails } from '@/contracts/syncProtocol';
import { getCreationTime } from '@/contracts/syncRecord';
import { StaleEpochError } from '@/contracts/syncServer';
import { openNamespace, type Namespace } from '@/storage/openNamespace';
import type { SyncApi } from '@/sync/createSyncApi';
import { fetchEpoch } from '@/sync/fetchEpoch';

import type { Session } from './createSessionController';
import { listValuesAfterDeletion } from './listValuesAfterDeletion';
import { moveNamespace } from './moveNamespace';
import { closeOnFailure, registerSession, type TransitionContext } from './sessionTransitions';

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

/** Delete data on this device: no record is copied. */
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

/** Delete data on another device: only the unsynced records that were created since are copied. */
export async function migrateToEpoch(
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
    if (error instanceof StaleEpochError) return migrateToEpoch(context, session, error.details);
    throw error;
  }
}
