import { type ReactElement, useState } from 'react';

import { DeleteAccountDialog } from '@/components/account/DeleteAccountDialog';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconLabel } from '@/components/ui/IconLabel';
import { Notice } from '@/components/ui/Notice';
import { StackScreen } from '@/components/ui/StackScreen';
import type { ScreenProps } from '@/constants/routes';
import { useAppStore } from '@/hooks/useAppStore';
import { useTheme } from '@/hooks/useTheme';

const DELETED_ITEMS: { icon: IconName; label: string }[] = [
  { icon: 'person', label: 'Your sign-in' },
  { icon: 'cloud', label: 'Your backup' },
  { icon: 'phone-portrait', label: 'Every adventure and note on this phone' },
];

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>): ReactElement {
  const { colors } = useTheme();
  const email = useAppStore((state) => state.accountLink.email ?? '');
  const [isAskingPassword, setIsAskingPassword] = useState(false);

  return (
    <>
      <StackScreen
        title="Delete your account?"
        introduction="These will be removed for good. To keep a copy, first use “Download my data” in Settings."
        footer={
          <Button
            label="Delete my account"
            variant="danger"
            onPress={() => setIsAskingPassword(true)}
          />
        }
      >
        <Card>
          {DELETED_ITEMS.map((item) => (
            <IconLabel key={item.label} {...item} variant="body" iconColor={colors.danger} />
          ))}
        </Card>
        <Notice message="Deleting your account does not cancel a Daylark Plus subscription.">
          <Button
            label="Manage subscription"
            variant="secondary"
            isCompact
            onPress={() => navigation.navigate('Subscription')}
          />
        </Notice>
        <Button
          label="I have forgotten my password"
          variant="quiet"
          onPress={() => navigation.navigate('ResetPassword', { email })}
        />
      </StackScreen>
      {/* Outside the screen, whose scroll view cannot measure a field in a modal. */}
      {isAskingPassword && <DeleteAccountDialog onClose={() => setIsAskingPassword(false)} />}
    </>
  );
}
