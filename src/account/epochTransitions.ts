import type { StaleEpochDetails } from '@/contracts/syncProtocol';
import { getCreationTime } from '@/contracts/syncRecord';
import { StaleEpochError } from '@/contracts/syncServer';
import { HISTORY_INDEXES } from '@/repositories/historyIndexes';
import { openNamespace, type Namespace } from '@/storage/openNamespace';
import type { SyncApi } from '@/sync/createSyncApi';
import { fetchEpoch } from '@/sync/fetchEpoch';

import type { Profile } from './createProfileController';
import { listValuesAfterDeletion } from './listValuesAfterDeletion';
import { moveNamespace } from './moveNamespace';
import { closeOnFailure, registerProfile, type TransitionContext } from './profileTransitions';

/** An empty namespace for `dataEpoch` that keeps the entitlement and the clock correction. */
async function openNextEpoch(
  { services, registry }: TransitionContext,
  { user, namespace }: Profile,
  dataEpoch: number | null,
): Promise<Namespace> {
  const nextNamespace = await openNamespace(services, registry.createNamespaceName(user), HISTORY_INDEXES);
  const { entitlement, serverTimeOffsetMs } = namespace.syncState.getState();
  await nextNamespace.syncState.updateState({ dataEpoch, entitlement, serverTimeOffsetMs });
  return nextNamespace;
}

/** Delete data on this device: no record is copied. */
export async function clearProfile(
  context: TransitionContext,
  profile: Profile,
  dataEpoch: number | null,
): Promise<Profile> {
  const nextProfile = { ...profile, namespace: await openNextEpoch(context, profile, dataEpoch) };
  await profile.namespace.runExclusive(async () => {
    await registerProfile(context, nextProfile);
    profile.namespace.close();
  });
  return nextProfile;
}

/** Delete data on another device: only the unsynced records that were created since are copied. */
export async function migrateToEpoch(
  context: TransitionContext,
  profile: Profile,
  { dataEpoch, dataDeletedAt }: StaleEpochDetails,
): Promise<Profile> {
  const { localValues, syncState } = profile.namespace;
  const deviceDeletedAt = dataDeletedAt - syncState.getState().serverTimeOffsetMs;
  const target = await openNextEpoch(context, profile, dataEpoch);
  await closeOnFailure(target, () =>
    moveNamespace({
      source: profile.namespace,
      target,
      // A record that was ever pulled existed before the deletion, even if a fast clock dates it later.
      selectRecord: ({ record, isDirty, lastPulledAt }) =>
        isDirty && lastPulledAt === null && getCreationTime(record) > dataDeletedAt ? record : null,
      listValues: () =>
        listValuesAfterDeletion(localValues, deviceDeletedAt, context.services.clock.getTimeZone()),
      commitSwitch: () => context.registry.update({ namespaces: [[profile.user, target.name]] }),
    }),
  );
  return { ...profile, namespace: target };
}

/** Asks the server for its epoch. Resolves to `profile`, or to its replacement if the data was deleted. */
export async function confirmEpoch(
  context: TransitionContext,
  profile: Profile,
  api: SyncApi,
): Promise<Profile> {
  try {
    await fetchEpoch({ namespace: profile.namespace, api, clock: context.services.clock });
    return profile;
  } catch (error) {
    if (error instanceof StaleEpochError) return migrateToEpoch(context, profile, error.details);
    throw error;
  }
}
