import { isEditedRecord } from '@/contracts/generatedValues';
import { mergeRecords } from '@/contracts/mergeRecords';
import type { StaleEpochDetails } from '@/contracts/syncProtocol';
import { getRecordKey, type SyncRecord } from '@/contracts/syncRecord';
import { StaleEpochError } from '@/contracts/syncServer';
import { HISTORY_INDEXES } from '@/repositories/historyIndexes';
import { listUnsentTextKeys } from '@/repositories/unsentText';
import { readHeldRecords, writeHeldRecords } from '@/storage/heldRecords';
import { openNamespace, type Namespace } from '@/storage/openNamespace';
import type { SyncApi } from '@/sync/createSyncApi';
import { fetchEpoch } from '@/sync/fetchEpoch';

import type { Profile } from './createProfileController';
import { listUnsyncedRecords } from './listUnsyncedRecords';
import { listValuesAfterDeletion } from './listValuesAfterDeletion';
import { closeOnFailure, registerProfile, type TransitionContext } from './profileTransitions';

/** An empty namespace for `dataEpoch` that keeps the entitlement and the clock correction. */
async function openNextEpoch(
  { services, registry }: TransitionContext,
  { user, namespace }: Profile,
  dataEpoch: number | null,
): Promise<Namespace> {
  const nextNamespace = await openNamespace(services, registry.createNamespaceName(user), HISTORY_INDEXES);
  const { entitlement, serverTimeOffsetMs, lastServerTime } = namespace.syncState.getState();
  await nextNamespace.syncState.updateState({ dataEpoch, entitlement, serverTimeOffsetMs, lastServerTime });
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

/** Merges the versions of one record, which a second deletion can hold before the user has decided. */
function mergeDuplicates(records: readonly SyncRecord[]): SyncRecord[] {
  const recordsByKey = new Map<string, SyncRecord>();
  for (const record of records) {
    const key = getRecordKey(record);
    recordsByKey.set(key, mergeRecords(recordsByKey.get(key) ?? record, record));
  }
  return [...recordsByKey.values()];
}

/**
 * Delete data on another device. Only the device's clock could tell whether unsynced work is older than the
 * deletion, so that work is held until the user decides. Until the registry write, `profile` is intact and in use.
 */
export async function migrateToEpoch(
  context: TransitionContext,
  profile: Profile,
  { dataEpoch }: StaleEpochDetails,
): Promise<Profile> {
  const source = profile.namespace;
  const target = await openNextEpoch(context, profile, dataEpoch);

  async function switchNamespace(): Promise<void> {
    const unsyncedRecords = new Set(listUnsyncedRecords(source));
    const heldRecords = mergeDuplicates([...(await readHeldRecords(source.storage)), ...unsyncedRecords]);
    await writeHeldRecords(target.storage, heldRecords);
    target.localValues.replaceEntries(listValuesAfterDeletion(source));
    await target.records.flush();
    const unsentTextKeys = listUnsentTextKeys(target.localValues);
    const heldRecordCount = heldRecords.filter(isEditedRecord).length;
    await target.syncState.updateState({
      deletionNotice: { id: target.name, heldRecordCount, unsentTextKeys },
    });
    await context.registry.update({ namespaces: [[profile.user, target.name]] });

    // The screens kept writing to `source` in memory meanwhile, which was after the deletion.
    target.replica.mergeUnsyncedRecords(
      listUnsyncedRecords(source).filter((record) => !unsyncedRecords.has(record)),
    );
    target.localValues.replaceEntries(listValuesAfterDeletion(source));
    source.close();
  }

  await closeOnFailure(target, async () => {
    await source.loadHistory();
    await target.loadHistory();
    await source.runExclusive(switchNamespace);
  });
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
