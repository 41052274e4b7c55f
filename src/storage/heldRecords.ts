/** The unsynced records that Delete data on another device set aside, until the user keeps or deletes them. */
import { z } from 'zod';

import { syncRecordSchema, type SyncRecord } from '@/contracts/syncRecord';
import type { KeyValueStorage } from '@/services/keyValueStorage/KeyValueStorage';
import { parseJson } from '@/utils/parseJson';

import { createChunkedValue } from './values/chunkedValue';

const HELD_RECORDS_KEY = 'held-records';

export async function readHeldRecords(storage: KeyValueStorage): Promise<SyncRecord[]> {
  const text = await createChunkedValue(storage, HELD_RECORDS_KEY).read();
  return parseJson(text, z.array(syncRecordSchema)) ?? [];
}

export async function writeHeldRecords(
  storage: KeyValueStorage,
  records: readonly SyncRecord[],
): Promise<void> {
  const storedText = createChunkedValue(storage, HELD_RECORDS_KEY);
  await storedText.read();
  await storedText.write(JSON.stringify(records));
}
