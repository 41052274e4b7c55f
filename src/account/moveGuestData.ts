import { mergeRecords } from '@/contracts/mergeRecords';
import { createSyncRecord, isDeleted, type SyncRecord } from '@/contracts/syncRecord';
import { detachBaseSlots } from '@/contracts/textVersions';
import { copyDamagedSegments } from '@/storage/segments/damagedSegments';
import type { Namespace } from '@/storage/openNamespace';
import type { StoredRecord } from '@/storage/records/StoredRecord';
import { retryOperation } from '@/utils/retryOperation';

import { listBlockListEntries } from './blockListEntries';
import type { Profile } from './createProfileController';
import { MAX_WRITE_ATTEMPT_COUNT, moveNamespace } from './moveNamespace';
import type { TransitionContext } from './profileTransitions';

/** Older than any real write, so that the account's settings win. */
const GUEST_SETTINGS_TIMESTAMP = 1;

function selectGuestRecord({ record }: StoredRecord): SyncRecord {
  const { type, id, fields } = record;
  // The account's habits may not be pulled yet, so `mergeGuestHabits` follows the first sync.
  if (type === 'habit')
    return mergeRecords(record, createSyncRecord(type, id, { isFromGuest: true }, record.updatedAt));
  if (type === 'dayPlan') return detachBaseSlots(record);
  return type === 'settings' ? createSyncRecord(type, id, fields, GUEST_SETTINGS_TIMESTAMP) : record;
}

/** Moves the guest's data into `account` and signs it in. Resolves to the number of live records moved. */
export async function moveGuestData(
  { registry }: TransitionContext,
  guest: Namespace,
  { user, namespace: target }: Profile,
): Promise<number> {
  const isRegistered = registry.getNamespaceName(user) !== undefined;
  const partialCopy = user && !isRegistered ? { uid: user.uid, name: target.name } : null;
  // A launch that finds `guestTarget` resumes the move, as does the next sign-in that finds `partialCopy`.
  await retryOperation(() => registry.update({ guestTarget: user, partialCopy }), MAX_WRITE_ATTEMPT_COUNT);
  try {
    const movedRecords = await moveNamespace({
      source: guest,
      target,
      selectRecord: selectGuestRecord,
      listValues: () => [
        ...guest.localValues.listEntries(),
        ...listBlockListEntries(target.localValues, guest.localValues),
      ],
      async commitSwitch() {
        await copyDamagedSegments(guest.storage, target.storage);
        if (guest.syncState.getState().hasDamagedData)
          await target.syncState.updateState({ hasDamagedData: true });
        await registry.update({
          session: { user },
          guestTarget: null,
          partialCopy: null,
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
