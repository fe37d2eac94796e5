import type { CollectionReference, DocumentReference, Firestore } from 'firebase-admin/firestore';

/** Every Firestore location that belongs to one user. */
export interface UserReferences {
  firestore: Firestore;
  account: DocumentReference;
  records: CollectionReference;
  entitlement: DocumentReference;
  /** Outside `account`, so that it outlives a deletion that fails partway. */
  deletionMarker: DocumentReference;
}

export function getUserReferences(firestore: Firestore, userId: string): UserReferences {
  const account = firestore.collection('users').doc(userId);
  return {
    firestore,
    account,
    records: account.collection('records'),
    entitlement: firestore.collection('entitlements').doc(userId),
    deletionMarker: firestore.collection('deletedAccounts').doc(userId),
  };
}
