import { getAuth } from 'firebase-admin/auth';
import { onCall } from 'firebase-functions/https';
import { accountStatusRequestSchema, type AccountStatusResponse } from '@/contracts/syncProtocol';

import { parseRequest } from '../createCallable';

/**
 * Needs no token, because a deleted user has none, and Firebase refuses a revoked sign-in in the same way. It
 * reveals only whether a `uid` exists, and a uid is random and known only to its user's devices.
 */
export const getAccountStatus = onCall({ maxInstances: 2 }, async (call): Promise<AccountStatusResponse> => {
  const { uid } = parseRequest(accountStatusRequestSchema, call);
  const { users } = await getAuth().getUsers([{ uid }]);
  return { isDeleted: users.length === 0 };
});
