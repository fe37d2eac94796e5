import { type Entitlement, FREE_ENTITLEMENT } from '@/domain/entitlement';

import { assertNotDeleted } from './deleteAccount';
import type { UserReferences } from './userReferences';

type EntitlementDocument = Omit<Entitlement, 'lastCheckedAt'>;

export async function readEntitlement(user: UserReferences, now: Date): Promise<Entitlement> {
  const [marker, snapshot] = await user.firestore.getAll(user.deletionMarker, user.entitlement);
  assertNotDeleted(marker);
  const stored = snapshot?.data() as EntitlementDocument | undefined;
  const { premium, expiresAt, inTrial } = { ...FREE_ENTITLEMENT, ...stored };
  return { premium, expiresAt, inTrial, lastCheckedAt: now.toISOString() };
}

/** Grants premium until `expiresAt`, or without an end if it is `null`. */
export async function grantEntitlement(
  user: UserReferences,
  expiresAt: string | null,
): Promise<void> {
  const document: EntitlementDocument = { premium: true, expiresAt, inTrial: false };
  await user.entitlement.set(document);
}

export async function revokeEntitlement(user: UserReferences): Promise<void> {
  await user.entitlement.delete();
}
