import { getFirestore, type CollectionReference, type DocumentReference } from 'firebase-admin/firestore';

/** Holds the AccountSyncState. The user's other documents are in its subcollections. */
export function getUserDocument(uid: string): DocumentReference {
  return getFirestore().collection('users').doc(uid);
}

export function getEpochsCollection(uid: string): CollectionReference {
  return getUserDocument(uid).collection('epochs');
}

export function getRecordsCollection(uid: string, dataEpoch: number): CollectionReference {
  return getEpochsCollection(uid).doc(String(dataEpoch)).collection('records');
}

/** These documents outlive Delete data. */
export function getPrivateDocument(
  uid: string,
  name: 'entitlement' | 'aiUsage' | 'deletionReceipt',
): DocumentReference {
  return getUserDocument(uid).collection('private').doc(name);
}
