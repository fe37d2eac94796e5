import type { ReactElement } from 'react';

import { AccountNotice } from '@/components/account/AccountNotice';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useAppStore } from '@/hooks/useAppStore';

/** Rare, dismissible messages above the card. */
export function TodayNotices(): ReactElement {
  const hasCorruptValues = useAppStore((state) => state.hasCorruptValues);
  const dismissCorruptionNotice = useAppStore((state) => state.dismissCorruptionNotice);

  return (
    <>
      {hasCorruptValues && (
        <Notice
          tone="warning"
          isAlert
          message="Part of what this phone had saved could not be read, so it has been set aside. The rest is safe. If you have an account, your backup will fill the gap."
        >
          <Button label="OK" variant="secondary" isCompact onPress={dismissCorruptionNotice} />
        </Notice>
      )}
      <AccountNotice />
    </>
  );
}
