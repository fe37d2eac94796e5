import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Notice } from '@/components/ui/Notice';
import { formatCount } from '@/domain/formatting';
import { useAppStore } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';

export function SignOutDialog({ onClose }: { onClose: () => void }): ReactElement {
  const signOut = useAppStore((state) => state.signOut);
  const pendingCount = useAppStore((state) => state.pendingCompletionCount);
  const { hasFailed, isPending, run } = useAsyncAction();

  return (
    <Dialog
      title="Sign out?"
      message="Your adventures stay on this phone. New ones are not backed up until you sign in again."
      cancelLabel="Cancel"
      onCancel={onClose}
    >
      {pendingCount > 0 && (
        <Notice
          tone="warning"
          message={`Not backed up yet: ${formatCount(pendingCount, 'adventure')}.`}
        />
      )}
      {hasFailed && (
        <Notice
          tone="error"
          message="You are still signed in. Nothing was lost. Please try again."
        />
      )}
      <Button
        label="Yes, sign out"
        isBusy={isPending}
        onPress={() => run(() => signOut().then(onClose))}
      />
    </Dialog>
  );
}
