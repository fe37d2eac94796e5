import type { ReactElement } from 'react';

import { PICTURES } from '@/components/illustrations/pictures';
import { describeSubscription } from '@/components/paywall/describeSubscription';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Spotlight } from '@/components/ui/Spotlight';
import { StackScreen } from '@/components/ui/StackScreen';
import type { ScreenProps } from '@/constants/routes';
import { useAppStore, useServices } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';

export function SubscriptionScreen({ navigation }: ScreenProps<'Subscription'>): ReactElement {
  const { browser } = useServices();
  const isPremium = useAppStore((state) => state.isPremium);
  const status = useAppStore((state) => describeSubscription(state.entitlement, state.isPremium));
  const hasCheckFailed = useAppStore((state) => state.hasEntitlementCheckFailed);
  const refreshEntitlement = useAppStore((state) => state.refreshEntitlement);
  const refresh = useAsyncAction();
  const opening = useAsyncAction();

  return (
    <StackScreen title="Daylark Plus">
      <Spotlight
        picture={isPremium ? PICTURES.glowingStar : PICTURES.seedling}
        title={status}
        message={
          isPremium
            ? 'The themed packs, insights, filters and your whole history are open to you.'
            : 'Your daily adventure is always free. Plus adds themed packs, insights and your whole history.'
        }
      >
        <Column gap="xs">
          {!isPremium && (
            <Button label="See Daylark Plus" onPress={() => navigation.navigate('Paywall')} />
          )}
          <Button
            label="Manage in the app store"
            variant={isPremium ? 'secondary' : 'quiet'}
            onPress={() => opening.run(() => browser.openSubscriptionManagement())}
          />
        </Column>
      </Spotlight>
      {opening.hasFailed && (
        <Notice
          tone="error"
          message="The app store could not be opened. Open it from your home screen and look for Subscriptions."
        />
      )}
      {hasCheckFailed && (
        <Notice
          tone="warning"
          message="Your subscription could not be checked just now. Nothing has changed."
        >
          <Button
            label="Try again"
            variant="secondary"
            isCompact
            isBusy={refresh.isPending}
            onPress={() => refresh.run(refreshEntitlement)}
          />
        </Notice>
      )}
    </StackScreen>
  );
}
