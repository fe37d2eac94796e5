import { type ReactElement, useState } from 'react';

import { EmailField } from '@/components/account/CredentialFields';
import { EmailAddress } from '@/components/account/EmailAddress';
import { useAccountForm } from '@/components/account/useAccountForm';
import { PICTURES } from '@/components/illustrations/pictures';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Spotlight } from '@/components/ui/Spotlight';
import { StackScreen } from '@/components/ui/StackScreen';
import type { ScreenProps } from '@/constants/routes';
import { resetPasswordSchema } from '@/domain/credentials';
import { useAnnounceMessage } from '@/hooks/useAnnounce';
import { useServices } from '@/hooks/useAppStore';

const SENT_TITLE = 'Check your email';

export function ResetPasswordScreen({
  navigation,
  route,
}: ScreenProps<'ResetPassword'>): ReactElement {
  const { auth } = useServices();
  const [recipient, setRecipient] = useState<string | null>(null);
  const form = useAccountForm({
    schema: resetPasswordSchema,
    email: route.params.email,
    async onSubmit({ email }) {
      await auth.sendPasswordReset(email);
      setRecipient(email);
    },
  });
  useAnnounceMessage(recipient && SENT_TITLE);

  if (recipient) {
    return (
      <StackScreen isCentered footer={<Button label="Done" onPress={navigation.goBack} />}>
        <Spotlight
          picture={PICTURES.mailbox}
          headingLevel={1}
          title={SENT_TITLE}
          message="If this address has an account, a link to choose a new password is on its way. It may go to your junk folder."
        >
          <EmailAddress email={recipient} isCentered />
        </Spotlight>
      </StackScreen>
    );
  }

  return (
    <StackScreen
      title="Forgotten password"
      introduction="We will email you a link to choose a new one."
      footer={<Button label="Send the link" isBusy={form.isSubmitting} onPress={form.submit} />}
    >
      <EmailField form={form} isLastField />
      {form.formError && <Notice tone="error" message={form.formError} />}
    </StackScreen>
  );
}
