import { type DocumentSnapshot, FieldValue } from 'firebase-admin/firestore';

import { ApiError } from './ApiError';
import type { UserReferences } from './userReferences';

export function assertNotDeleted(deletionMarker: DocumentSnapshot | undefined): void {
  if (deletionMarker?.exists) throw new ApiError('accountDeleted', 'The account is being deleted');
}

/** Removes the user's data. The marker goes first, so that no other phone can upload it again. */
export async function deleteAccount(user: UserReferences): Promise<void> {
  await user.deletionMarker.set({ deletedAt: FieldValue.serverTimestamp() });
  // The default limit of 500 deletions a second would outlast the app's timeout after seven years.
  await user.firestore.recursiveDelete(
    user.account,
    user.firestore.bulkWriter({ throttling: false }),
  );
  await user.entitlement.delete();
}
