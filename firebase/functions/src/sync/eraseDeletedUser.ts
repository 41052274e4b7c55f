import { getFirestore } from 'firebase-admin/firestore';
import { runWith } from 'firebase-functions/v1';

import { getUserDocument } from '../store/references';

/** Erases what deleteAccountData keeps, and anything that another device pushed before the user was deleted. */
export const eraseDeletedUser = runWith({ failurePolicy: true, timeoutSeconds: 540 })
  .auth.user()
  .onDelete(({ uid }) => getFirestore().recursiveDelete(getUserDocument(uid)));
