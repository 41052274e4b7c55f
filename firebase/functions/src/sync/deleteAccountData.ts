import { getFirestore } from 'firebase-admin/firestore';
import { deleteDataRequestSchema, type DeleteDataResponse } from '@/contracts/syncProtocol';
import { assertCurrentEpoch, startNextEpoch } from '@/contracts/syncServer';

import { createCallable } from '../createCallable';
import { getEpochsCollection, getUserDocument } from '../store/references';
import { readSyncState } from '../store/syncState';

/** Hides the account's records at once, and returns the new epoch. */
function advanceEpoch(uid: string, dataEpoch: number): Promise<number> {
  return getFirestore().runTransaction(async (transaction) => {
    const state = await readSyncState(uid, transaction);
    assertCurrentEpoch(state, dataEpoch);
    const nextState = startNextEpoch(state, Date.now());
    transaction.set(getUserDocument(uid), nextState);
    return nextState.dataEpoch;
  });
}

/** Also erases the epochs that an interrupted call did not erase. */
async function eraseEpochsBefore(uid: string, dataEpoch: number): Promise<void> {
  for (const epochDocument of await getEpochsCollection(uid).listDocuments()) {
    if (Number(epochDocument.id) < dataEpoch) await getFirestore().recursiveDelete(epochDocument);
  }
}

export const deleteAccountData = createCallable(
  deleteDataRequestSchema,
  async (uid, request): Promise<DeleteDataResponse> => {
    const dataEpoch = await advanceEpoch(uid, request.dataEpoch);
    await eraseEpochsBefore(uid, dataEpoch);
    return { dataEpoch };
  },
  // A full account takes longer than the default of 60 s.
  { timeoutSeconds: 1800 },
);
