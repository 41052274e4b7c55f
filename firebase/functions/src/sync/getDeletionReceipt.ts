import { randomUUID } from 'node:crypto';
import { getFirestore } from 'firebase-admin/firestore';
import { deletionReceiptRequestSchema, type DeletionReceiptResponse } from '@/contracts/syncProtocol';

import { createCallable } from '../createCallable';
import { getPrivateDocument } from '../store/references';

/** An account has one receipt, because replacing it would make the account look deleted to a device that holds it. */
export const getDeletionReceipt = createCallable(deletionReceiptRequestSchema, (uid) =>
  getFirestore().runTransaction(async (transaction): Promise<DeletionReceiptResponse> => {
    const document = getPrivateDocument(uid, 'deletionReceipt');
    const snapshot = await transaction.get(document);
    if (snapshot.exists) return { receipt: snapshot.get('receipt') };
    const receipt = randomUUID();
    transaction.create(document, { receipt });
    return { receipt };
  }),
);
