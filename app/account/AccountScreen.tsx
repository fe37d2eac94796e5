import { type ReactElement, useState } from 'react';

import { SignedInView } from '@/components/account/SignedInView';
import { SignedOutView } from '@/components/account/SignedOutView';
import { SignOutDialog } from '@/components/account/SignOutDialog';
import { PICTURES } from '@/components/illustrations/pictures';
import { Button } from '@/components/ui/Button';
import { LoadingIndicator } from '@/components/ui/LoadingIndicator';
import { Spotlight } from '@/components/ui/Spotlight';
import { StackScreen } from '@/components/ui/StackScreen';
import type { ScreenProps } from '@/constants/routes';
import { useAppStore } from '@/hooks/useAppStore';
import { selectAccountStatus } from '@/store/sync/accountSelectors';

/** The states in which the backup has stopped until the user acts. */
const INTERRUPTIONS = {
  sessionExpired: {
    picture: PICTURES.padlock,
    title: 'Please sign in again',
    message: 'Your backup is paused until you do. Everything is safe on this phone.',
    actionLabel: 'Sign in',
    route: 'SignIn',
  },
  deletionIncomplete: {
    picture: PICTURES.toolbox,
    title: 'Your account is partly deleted',
    message:
      'Backing up has stopped. Finish deleting, or sign out to keep this phone’s adventures.',
    actionLabel: 'Finish deleting',
    route: 'DeleteAccount',
  },
} as const;

export function AccountScreen({ navigation }: ScreenProps<'Account'>): ReactElement {
  const status = useAppStore(selectAccountStatus);
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);
  const confirmSignOut = (): void => setIsConfirmingSignOut(true);

  function renderView(): ReactElement {
    switch (status) {
      case 'signedIn':
        return <SignedInView onSignOut={confirmSignOut} />;
      case 'signedOut':
      case 'ownerConflict':
        return <SignedOutView />;
      case 'loading':
        return (
          <StackScreen title="Account">
            <LoadingIndicator message="Checking your account" />
          </StackScreen>
        );
      case 'sessionExpired':
      case 'deletionIncomplete': {
        const { actionLabel, route, ...spotlight } = INTERRUPTIONS[status];
        const footer = (
          <>
            <Button label={actionLabel} onPress={() => navigation.navigate(route)} />
            <Button label="Sign out" variant="secondary" onPress={confirmSignOut} />
          </>
        );
        return (
          <StackScreen isCentered footer={footer}>
            <Spotlight {...spotlight} headingLevel={1} />
          </StackScreen>
        );
      }
    }
  }

  return (
    <>
      {renderView()}
      {isConfirmingSignOut && <SignOutDialog onClose={() => setIsConfirmingSignOut(false)} />}
    </>
  );
}
