import type { ReactElement } from 'react';

import { PICTURES } from '@/components/illustrations/pictures';
import { WelcomeHeader } from '@/components/onboarding/WelcomeHeader';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { LoadingIndicator } from '@/components/ui/LoadingIndicator';
import { Screen } from '@/components/ui/Screen';
import { Spotlight } from '@/components/ui/Spotlight';
import { useAppStore } from '@/hooks/useAppStore';

const FAILURES = {
  readFailed: {
    title: 'Daylark could not open your notes',
    message: 'Nothing was lost or changed. Try again, or restart your phone.',
  },
  unsupportedFormat: {
    title: 'Please update Daylark',
    message:
      'Your notes were saved by a newer version. They are safe, and will open after the update.',
  },
};

/** Shown until storage has loaded. */
export function LoadingScreen(): ReactElement {
  const loadStatus = useAppStore((state) => state.loadStatus);
  const load = useAppStore((state) => state.load);

  return (
    <Screen isCentered>
      {loadStatus === 'readFailed' || loadStatus === 'unsupportedFormat' ? (
        <Spotlight picture={PICTURES.toolbox} headingLevel={1} isAlert {...FAILURES[loadStatus]}>
          <Button label="Try again" onPress={load} />
        </Spotlight>
      ) : (
        <Column>
          <WelcomeHeader />
          <LoadingIndicator message="Opening Daylark" />
        </Column>
      )}
    </Screen>
  );
}
