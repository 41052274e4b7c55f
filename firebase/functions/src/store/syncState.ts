import type { Transaction } from 'firebase-admin/firestore';
import { INITIAL_ACCOUNT_SYNC_STATE, type AccountSyncState } from '@/contracts/syncServer';

import { getUserDocument } from './references';

export async function readSyncState(uid: string, transaction?: Transaction): Promise<AccountSyncState> {
  const document = getUserDocument(uid);
  const snapshot = await (transaction ? transaction.get(document) : document.get());
  // A document of format 1 has no byteCount.
  return { ...INITIAL_ACCOUNT_SYNC_STATE, ...snapshot.data() };
}
