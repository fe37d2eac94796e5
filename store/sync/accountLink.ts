import { shallow } from 'zustand/vanilla/shallow';

import type { AuthUser } from '@/services/auth/AuthService';

import type { SliceContext } from '../createSliceContext';
import type { AccountLink } from '../persistence/storageFormat';

// Every function here writes, so call it only inside `runExclusive`.

export async function updateAccountLink(
  { get, saveDeviceValue }: SliceContext,
  changes: Partial<AccountLink>,
): Promise<void> {
  const accountLink = { ...get().accountLink, ...changes };
  if (!shallow(accountLink, get().accountLink)) await saveDeviceValue('accountLink', accountLink);
}

/** Stores `user` as the owner of this phone's records. */
export function linkAccount(context: SliceContext, user: AuthUser): Promise<void> {
  return updateAccountLink(context, {
    userId: user.id,
    email: user.email,
    isOwnerUnknown: false,
    isSessionExpected: true,
  });
}

/**
 * Makes the next sync restore everything, then upload whatever the server lacks. The cursor is
 * cleared last, so that after a crash the server reports the same epoch mismatch again.
 */
export async function resetSyncState(context: SliceContext): Promise<void> {
  const uploadedRecords = context.database.listRecords().filter(({ isPending }) => !isPending);
  await context.commitRecords(uploadedRecords.map((record) => ({ ...record, isPending: true })));
  await updateAccountLink(context, { lastSyncAt: null });
  await context.resetDeviceValue('syncCursor');
}
