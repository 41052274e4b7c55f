import { addYears } from 'date-fns';
import { getAuth } from 'firebase-admin/auth';
import { createSyncRecord, getRecordKey } from '@/contracts/syncRecord';
import type { Credentials } from '@/services/auth/Auth';

import { writeEntitlement } from '../../firebase/functions/src/store/entitlements';
import { mergeIntoAccount } from '../../firebase/functions/src/store/records';
import type { SampleRecord } from './SampleRecord';

interface AccountSeed {
  credentials: Credentials;
  isPro: boolean;
  records: SampleRecord[];
}

async function findOrCreateUid(credentials: Credentials): Promise<string> {
  const { users } = await getAuth().getUsers([{ email: credentials.email }]);
  return (users[0] ?? (await getAuth().createUser(credentials))).uid;
}

/** Requires `initializeEmulatorAdmin`. An existing account keeps the records that `records` lacks. */
export async function seedAccount({ credentials, isPro, records }: AccountSeed): Promise<void> {
  const uid = await findOrCreateUid(credentials);
  const now = Date.now();
  // A later entry replaces an earlier one with the same id.
  const recordsByKey = new Map(records.map((record) => [getRecordKey(record), record]));
  const syncRecords = [...recordsByKey.values()].map(({ type, id, fields }) =>
    createSyncRecord(type, id, fields, now),
  );
  await mergeIntoAccount(uid, null, { records: syncRecords });
  if (isPro) {
    await writeEntitlement(uid, {
      pro: true,
      productId: 'pro_yearly',
      expiresAt: addYears(now, 1).getTime(),
    });
  }
}
