import type { AppState } from '../AppState';

export type AccountStatus =
  /** The stored session of a signed-in user is still being read. */
  | 'loading'
  | 'signedOut'
  | 'signedIn'
  /** The session ended, or the server refuses it, although the user did not sign out. */
  | 'sessionExpired'
  /** This phone's records may be another account's, so nothing is sent until the user decides. */
  | 'ownerConflict'
  /** The backup was deleted, but its sign-in still exists. */
  | 'deletionIncomplete';

export function selectAccountStatus(state: AppState): AccountStatus {
  const { accountLink, isSessionLoaded, syncFailure, user } = state;
  if (!user) {
    if (!accountLink.isSessionExpected) return 'signedOut';
    return isSessionLoaded ? 'sessionExpired' : 'loading';
  }
  const hasOtherOwner = accountLink.userId !== null && accountLink.userId !== user.id;
  if (hasOtherOwner || accountLink.isOwnerUnknown) return 'ownerConflict';
  if (syncFailure === 'invalidToken') return 'sessionExpired';
  return syncFailure === 'accountDeleted' ? 'deletionIncomplete' : 'signedIn';
}

export function selectShowsSignInNotice(state: AppState): boolean {
  return (
    selectAccountStatus(state) === 'sessionExpired' && !state.accountLink.isSignInNoticeDismissed
  );
}
