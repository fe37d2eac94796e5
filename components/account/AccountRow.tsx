import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/List';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppStore } from '@/hooks/useAppStore';
import { selectAccountStatus } from '@/store/sync/accountSelectors';

import { selectAccountSummary } from './backupText';

export function AccountRow(): ReactElement {
  const navigation = useAppNavigation();
  const summary = useAppStore(selectAccountSummary);
  const isSignedIn = useAppStore(selectAccountStatus) === 'signedIn';
  return (
    <ListRow
      icon={isSignedIn ? 'cloud-done' : 'cloud'}
      title="Account"
      detail={summary}
      onPress={() => navigation.navigate('Account')}
    />
  );
}
