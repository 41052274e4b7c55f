import { warn } from 'firebase-functions/logger';
import { z } from 'zod';
import { entitlementSchema, type Entitlement } from '@/contracts/entitlement';

import { getPrivateDocument } from './references';

/** An operator can edit this document manually, and an invalid value must not stop the user's sync. */
export async function readEntitlement(uid: string): Promise<Entitlement | null> {
  const snapshot = await getPrivateDocument(uid, 'entitlement').get();
  if (!snapshot.exists) return null;
  const { data, error } = entitlementSchema.safeParse(snapshot.data());
  if (error) warn(`Ignoring the invalid entitlement of user ${uid}: ${z.prettifyError(error)}`);
  return data ?? null;
}

/** For the code that has verified a purchase. No callable function reaches it. */
export async function writeEntitlement(uid: string, entitlement: Entitlement): Promise<void> {
  await getPrivateDocument(uid, 'entitlement').set(entitlement);
}
