import { getFirestore } from 'firebase-admin/firestore';
import { onDocumentCreated } from 'firebase-functions/firestore';

import { MAX_TRIGGER_INSTANCES } from '../instanceLimits';
import { getEpochsCollection } from '../store/references';

/**
 * Erases the records of an epoch that deleteAccountData ended, and of any earlier one. An epoch's document exists
 * only once it has ended. After a failure or a timeout, the retry continues with the documents that remain.
 */
export const eraseEndedEpoch = onDocumentCreated(
  {
    document: 'users/{uid}/epochs/{dataEpoch}',
    retry: true,
    timeoutSeconds: 540,
    maxInstances: MAX_TRIGGER_INSTANCES,
  },
  async ({ params: { uid, dataEpoch } }) => {
    for (const epochDocument of await getEpochsCollection(uid).listDocuments()) {
      if (Number(epochDocument.id) <= Number(dataEpoch)) await getFirestore().recursiveDelete(epochDocument);
    }
  },
);
