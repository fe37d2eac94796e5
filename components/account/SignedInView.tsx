import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { List, ListBlock, ListRow } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import { StackScreen } from '@/components/ui/StackScreen';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppStore } from '@/hooks/useAppStore';

import { BackupCard } from './BackupCard';
import { selectBackupProblem } from './backupText';
import { SignedInAs } from './SignedInAs';

export function SignedInView({ onSignOut }: { onSignOut: () => void }): ReactElement {
  const navigation = useAppNavigation();
  const problem = useAppStore(selectBackupProblem);
  const isSyncing = useAppStore((state) => state.syncProgress !== null);
  const syncRecords = useAppStore((state) => state.syncRecords);

  return (
    <StackScreen
      title="Account"
      footer={
        <Button label="Back up now" icon="cloud-upload" isBusy={isSyncing} onPress={syncRecords} />
      }
    >
      <BackupCard />
      {problem && <Notice tone="warning" icon="cloud-offline" message={problem} isAlert />}
      <List>
        <ListBlock>
          <SignedInAs />
        </ListBlock>
        <ListRow
          icon="log-out"
          title="Sign out"
          detail="Your adventures stay here"
          onPress={onSignOut}
        />
        <ListRow
          icon="trash"
          title="Delete account"
          detail="Removes your backup too"
          isDestructive
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </List>
    </StackScreen>
  );
}
