import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Grid } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { reportSaveFailure } from '@/components/ui/showToast';
import { formatCount } from '@/domain/formatting';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppStore } from '@/hooks/useAppStore';
import { selectShowsSignInNotice } from '@/store/sync/accountSelectors';

import { selectBackedUpCount } from './backupText';

/** Today's notice while a long restore runs, or when the backup needs a new sign-in. */
export function AccountNotice(): ReactElement | null {
  const navigation = useAppNavigation();
  const showsSignInNotice = useAppStore(selectShowsSignInNotice);
  const dismissSignInNotice = useAppStore((state) => state.dismissSignInNotice);
  const restoredCount = useAppStore((state) =>
    state.syncProgress?.phase === 'restore' ? selectBackedUpCount(state) : 0,
  );

  if (restoredCount > 0) {
    return (
      <Notice
        icon="cloud-download"
        title="Bringing back your adventures"
        message={`${formatCount(restoredCount, 'adventure')} so far`}
      />
    );
  }
  if (!showsSignInNotice) return null;
  return (
    <Notice
      icon="cloud-offline"
      message="Sign in again to keep backing up. Everything is safe on this phone."
    >
      <Grid minColumnWidth={130}>
        <Button
          label="Sign in"
          variant="secondary"
          isCompact
          onPress={() => navigation.navigate('SignIn')}
        />
        <Button
          label="Not now"
          variant="quiet"
          onPress={() => reportSaveFailure(dismissSignInNotice())}
        />
      </Grid>
    </Notice>
  );
}
