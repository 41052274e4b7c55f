import { getAuth } from 'firebase-admin/auth';
import { onCall } from 'firebase-functions/https';
import { accountStatusRequestSchema, type AccountStatusResponse } from '@/contracts/syncProtocol';

import { parseRequest } from '../createCallable';
import { getPrivateDocument } from '../store/references';

/**
 * A deleted user has no ID token, so the caller proves ownership with the account's deletion receipt. That is erased
 * with the account, so a wrong `receipt` gets the answer for a deleted account, whether or not `uid` exists.
 */
export const getAccountStatus = onCall({ maxInstances: 2 }, async (call): Promise<AccountStatusResponse> => {
  const { uid, receipt } = parseRequest(accountStatusRequestSchema, call);
  const snapshot = await getPrivateDocument(uid, 'deletionReceipt').get();
  if (snapshot.get('receipt') !== receipt) return { isDeleted: true };
  // The documents outlive the user until eraseDeletedUser has run.
  const { users } = await getAuth().getUsers([{ uid }]);
  return { isDeleted: users.length === 0 };
});
