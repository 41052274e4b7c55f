import { entitlementSchema, type Entitlement } from '@/contracts/entitlement';

import { getPrivateDocument } from './references';

export async function readEntitlement(uid: string): Promise<Entitlement | null> {
  const snapshot = await getPrivateDocument(uid, 'entitlement').get();
  return snapshot.exists ? entitlementSchema.parse(snapshot.data()) : null;
}

/** For the code that has verified a purchase. No callable function reaches it. */
export async function writeEntitlement(uid: string, entitlement: Entitlement): Promise<void> {
  await getPrivateDocument(uid, 'entitlement').set(entitlement);
}
