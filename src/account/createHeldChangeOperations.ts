import { getRecordKey, type SyncRecord } from '@/contracts/syncRecord';
import { UNSENT_TEXTS } from '@/repositories/unsentText';
import { readHeldRecords, writeHeldRecords } from '@/storage/heldRecords';
import { saveInSlices } from '@/storage/records/saveInSlices';

import type { AccountRuntime } from './createAccountRuntime';

/** After Delete data on another device, the user decides about the work that this device had not synced. */
export interface HeldChangeOperations {
  listHeldRecords(): Promise<SyncRecord[]>;
  /** Deletes the held records and the unsent texts whose key is in `discardedKeys`, and keeps all others. */
  resolveHeldChanges(discardedKeys: readonly string[]): Promise<void>;
}

export function createHeldChangeOperations({ enqueue, getProfile }: AccountRuntime): HeldChangeOperations {
  async function resolveHeldChanges(discardedKeys: ReadonlySet<string>): Promise<void> {
    const { namespace } = getProfile();
    const { localValues, records, replica, storage, syncState } = namespace;
    await namespace.loadHistory();
    const heldRecords = await readHeldRecords(storage);
    const keptRecords = heldRecords.filter((record) => !discardedKeys.has(getRecordKey(record)));
    await saveInSlices(records, keptRecords, replica.mergeUnsyncedRecords);
    for (const { key, clearText } of UNSENT_TEXTS) if (discardedKeys.has(key)) clearText(localValues);
    await records.flush();
    await writeHeldRecords(storage, []);
    await syncState.updateState({ deletionNotice: null });
  }

  return {
    listHeldRecords: () => enqueue(() => readHeldRecords(getProfile().namespace.storage)),
    resolveHeldChanges: (discardedKeys) => enqueue(() => resolveHeldChanges(new Set(discardedKeys))),
  };
}
