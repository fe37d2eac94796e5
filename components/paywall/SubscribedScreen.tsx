import type { ReactElement } from 'react';

import { PICTURES } from '@/components/illustrations/pictures';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Spotlight } from '@/components/ui/Spotlight';
import { useAnnounceMessage } from '@/hooks/useAnnounce';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppStore } from '@/hooks/useAppStore';

import { describeSubscription } from './describeSubscription';

/** `isNew` is true when the user has just bought or restored the subscription. */
export function SubscribedScreen({ isNew }: { isNew: boolean }): ReactElement {
  const navigation = useAppNavigation();
  const entitlement = useAppStore((state) => state.entitlement);
  const title = isNew ? 'Welcome to Daylark Plus' : 'You already have Daylark Plus';
  useAnnounceMessage(title);

  return (
    <Screen
      isCentered
      footer={<Button label="Continue" icon="arrow-forward" onPress={navigation.goBack} />}
    >
      <Spotlight
        picture={isNew ? PICTURES.partyPopper : PICTURES.glowingStar}
        headingLevel={1}
        title={title}
        message={`Everything is unlocked.\n${describeSubscription(entitlement, true)}.`}
      />
    </Screen>
  );
}
