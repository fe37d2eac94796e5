import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Notice } from '@/components/ui/Notice';
import { formatCount } from '@/domain/formatting';
import { useAppStore } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { selectAccountStatus } from '@/store/sync/accountSelectors';

import { SignedInAs } from './SignedInAs';

function describeReplacement(pendingCount: number): string {
  const consequence =
    pendingCount === 0
      ? 'The rest stay in the other account’s backup, unless it was deleted.'
      : `${formatCount(pendingCount, 'adventure')} not yet backed up would be lost.`;
  return `Replacing leaves only this account’s adventures on this phone. ${consequence}`;
}

/** Derived from stored state and shown over any screen, so that it returns after a restart. */
export function OwnerConflictDialog(): ReactElement | null {
  const hasConflict = useAppStore(selectAccountStatus) === 'ownerConflict';
  const isOwnerUnknown = useAppStore((state) => state.accountLink.isOwnerUnknown);
  const pendingCount = useAppStore((state) => state.pendingCompletionCount);
  const resolveOwnerConflict = useAppStore((state) => state.resolveOwnerConflict);
  const signOut = useAppStore((state) => state.signOut);
  const { hasFailed, isPending, run } = useAsyncAction();

  if (!hasConflict) return null;
  const ownership = isOwnerUnknown ? 'may belong' : 'belong';
  return (
    <Dialog
      title="Keep this phone’s adventures?"
      message={`They ${ownership} to another account.`}
      cancelLabel="Cancel and sign out"
      onCancel={() => run(signOut)}
    >
      <SignedInAs />
      <Notice
        tone={pendingCount > 0 ? 'warning' : 'info'}
        message={describeReplacement(pendingCount)}
      />
      {hasFailed && (
        <Notice
          tone="error"
          message="That did not finish. Check that your phone has free space, then try again."
        />
      )}
      <Button
        label="Add them to this account"
        isDisabled={isPending}
        onPress={() => run(() => resolveOwnerConflict('merge'))}
      />
      <Button
        label="Replace them"
        variant="danger"
        isDisabled={isPending}
        onPress={() => run(() => resolveOwnerConflict('replace'))}
      />
    </Dialog>
  );
}
