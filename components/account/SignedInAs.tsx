import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useAppStore } from '@/hooks/useAppStore';

import { EmailAddress } from './EmailAddress';

export function SignedInAs(): ReactElement {
  const email = useAppStore((state) => state.user?.email ?? '');
  return (
    <View>
      <AppText variant="secondary">Signed in as</AppText>
      <EmailAddress email={email} />
    </View>
  );
}
