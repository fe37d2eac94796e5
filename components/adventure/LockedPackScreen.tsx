import type { ReactElement } from 'react';

import { PICTURES } from '@/components/illustrations/pictures';
import { Button } from '@/components/ui/Button';
import { Spotlight } from '@/components/ui/Spotlight';
import { StackScreen } from '@/components/ui/StackScreen';
import { useAppNavigation } from '@/hooks/useAppNavigation';

/** Replaces pack content that was open when the subscription ended. */
export function LockedPackScreen(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <StackScreen isCentered>
      <Spotlight
        picture={PICTURES.padlock}
        headingLevel={1}
        title="Part of Daylark Plus"
        message="Themed packs come with a subscription. Everything you have done is still in your calendar."
      >
        <Button label="See Daylark Plus" onPress={() => navigation.navigate('Paywall')} />
      </Spotlight>
    </StackScreen>
  );
}
