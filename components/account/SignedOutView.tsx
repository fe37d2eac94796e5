import type { ReactElement } from 'react';

import { PICTURES } from '@/components/illustrations/pictures';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconLabel } from '@/components/ui/IconLabel';
import { Spotlight } from '@/components/ui/Spotlight';
import { StackScreen } from '@/components/ui/StackScreen';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppStore } from '@/hooks/useAppStore';
import { useTheme } from '@/hooks/useTheme';

const BENEFITS: { icon: IconName; label: string }[] = [
  { icon: 'cloud-done', label: 'Backs up automatically' },
  { icon: 'phone-portrait', label: 'Moves to a new phone' },
  { icon: 'lock-closed', label: 'Hidden from other users' },
];

export function SignedOutView(): ReactElement {
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const hasOwner = useAppStore((state) => state.accountLink.userId !== null);

  const signUp = { label: 'Create a free account', onPress: () => navigation.navigate('SignUp') };
  const signIn = { label: 'Sign in', onPress: () => navigation.navigate('SignIn') };
  const footer = (
    <>
      <Button {...(hasOwner ? signIn : signUp)} />
      <Button {...(hasOwner ? signUp : signIn)} variant="secondary" />
    </>
  );

  return (
    <StackScreen footer={footer}>
      <Spotlight
        picture={PICTURES.cloud}
        headingLevel={1}
        title={hasOwner ? 'You are signed out' : 'Keep every note safe'}
        message={
          hasOwner
            ? 'Your adventures are still on this phone. Sign in to back them up.'
            : 'An account is free, and Daylark works without one too.'
        }
      />
      <Card>
        {BENEFITS.map((benefit) => (
          <IconLabel key={benefit.label} {...benefit} variant="body" iconColor={colors.primary} />
        ))}
      </Card>
    </StackScreen>
  );
}
