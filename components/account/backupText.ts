import { countDaysBetween, toDateKey } from '@/domain/dates';
import { formatCount, formatTimestampDate } from '@/domain/formatting';
import type { AppState } from '@/store/AppState';
import type { SyncFailure } from '@/store/slices/syncSlice';
import { selectAccountStatus } from '@/store/sync/accountSelectors';

const FAILURE_MESSAGES: Partial<Record<SyncFailure, string>> = {
  unreachable:
    'Daylark could not reach your backup. Everything is safe on this phone. Check your internet, then try again.',
  recordsRejected:
    'A few entries could not be backed up. They are safe on this phone. Updating Daylark may help.',
  recordLimitExceeded:
    'Your backup is full. Everything is safe on this phone, and “Download my data” in Settings gives you a copy.',
  writeFailed:
    'This phone could not save the backup’s changes. Nothing was lost. Check that it has free space, then try again.',
};

/** The completions that the backup holds too; during a restore, those received so far. */
export function selectBackedUpCount({ history, pendingCompletionCount }: AppState): number {
  return history.completions.length - pendingCompletionCount;
}

export function selectBackupTitle(state: AppState): string {
  const { accountLink, syncProgress, today } = state;
  if (syncProgress?.phase === 'upload') return 'Backing up';
  if (syncProgress) {
    return selectBackedUpCount(state) > 0
      ? 'Bringing back your adventures'
      : 'Checking your backup';
  }
  if (accountLink.lastSyncAt === null) return 'Not backed up yet';
  const daysAgo = countDaysBetween(toDateKey(new Date(accountLink.lastSyncAt)), today);
  if (daysAgo === 0) return 'Backed up today';
  if (daysAgo === 1) return 'Backed up yesterday';
  return `Backed up on ${formatTimestampDate(accountLink.lastSyncAt)}`;
}

export function selectWaitingText({
  pendingCompletionCount,
  pendingRecordCount,
}: AppState): string {
  if (pendingCompletionCount > 0)
    return `${formatCount(pendingCompletionCount, 'adventure')} waiting`;
  return pendingRecordCount > 0
    ? `${formatCount(pendingRecordCount, 'small change')} waiting`
    : 'Nothing waiting';
}

/** Why the backup is behind, if it is. */
export function selectBackupProblem({
  isOnline,
  syncFailure,
  syncProgress,
}: AppState): string | null {
  if (syncProgress) return null;
  if (!isOnline) {
    return 'You are offline. Everything is safe on this phone, and will be backed up when you reconnect.';
  }
  if (!syncFailure) return null;
  return (
    FAILURE_MESSAGES[syncFailure] ??
    'The backup did not finish. Everything is safe on this phone. Please try again later.'
  );
}

/** The detail line of the Account row in Settings. */
export function selectAccountSummary(state: AppState): string {
  switch (selectAccountStatus(state)) {
    case 'signedOut':
    case 'ownerConflict':
      return state.accountLink.userId ? 'Signed out' : 'Back up for free';
    case 'sessionExpired':
      return 'Sign in again to back up';
    case 'deletionIncomplete':
      return 'Finish deleting your account';
    case 'loading':
    case 'signedIn':
      return state.pendingCompletionCount > 0 && !state.syncProgress
        ? selectWaitingText(state)
        : selectBackupTitle(state);
  }
}
