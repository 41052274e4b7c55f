import { getFirestore } from 'firebase-admin/firestore';
import { runWith } from 'firebase-functions/v1';

import { MAX_TRIGGER_INSTANCES } from '../instanceLimits';
import { getUserDocument } from '../store/references';

/** Delete account only deletes the user, so that it takes effect in one step. This erases all of their documents. */
export const eraseDeletedUser = runWith({
  failurePolicy: true,
  timeoutSeconds: 540,
  maxInstances: MAX_TRIGGER_INSTANCES,
})
  .auth.user()
  .onDelete(({ uid }) => getFirestore().recursiveDelete(getUserDocument(uid)));
