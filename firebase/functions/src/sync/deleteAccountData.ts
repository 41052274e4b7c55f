import { getFirestore } from 'firebase-admin/firestore';
import { deleteDataRequestSchema, type DeleteDataResponse } from '@/contracts/syncProtocol';
import { assertCurrentEpoch, startNextEpoch } from '@/contracts/syncServer';

import { createCallable } from '../createCallable';
import { getEpochsCollection, getUserDocument } from '../store/references';
import { readSyncState } from '../store/syncState';

/** Advances the epoch, which hides every record. The same transaction triggers eraseEndedEpoch. */
export const deleteAccountData = createCallable(deleteDataRequestSchema, (uid, request) =>
  getFirestore().runTransaction(async (transaction): Promise<DeleteDataResponse> => {
    const state = await readSyncState(uid, transaction);
    assertCurrentEpoch(state, request.dataEpoch);
    const nextState = startNextEpoch(state, Date.now());
    transaction.set(getUserDocument(uid), nextState);
    transaction.create(getEpochsCollection(uid).doc(String(state.dataEpoch)), {
      endedAt: nextState.dataDeletedAt,
    });
    return { dataEpoch: nextState.dataEpoch };
  }),
);
