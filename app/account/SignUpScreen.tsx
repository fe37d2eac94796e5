import type { ReactElement } from 'react';

import { EmailField, PasswordField } from '@/components/account/CredentialFields';
import { useAccountForm } from '@/components/account/useAccountForm';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { StackScreen } from '@/components/ui/StackScreen';
import type { ScreenProps } from '@/constants/routes';
import { signUpSchema } from '@/domain/credentials';
import { useAppStore } from '@/hooks/useAppStore';

export function SignUpScreen({ navigation }: ScreenProps<'SignUp'>): ReactElement {
  const signUp = useAppStore((state) => state.signUp);
  const form = useAccountForm({
    schema: signUpSchema,
    async onSubmit({ email, password }) {
      await signUp(email, password);
      // The user may have left while the request was in flight.
      if (navigation.isFocused()) navigation.goBack();
    },
  });

  return (
    <StackScreen
      title="Create your account"
      introduction="It is free, and it backs up your adventures and notes."
      footer={<Button label="Create account" isBusy={form.isSubmitting} onPress={form.submit} />}
    >
      <EmailField form={form} />
      <PasswordField form={form} isNew />
      {form.formError && <Notice tone="error" message={form.formError} />}
      <Column gap="xs">
        <Button
          label="Sign in instead"
          variant="quiet"
          onPress={() => navigation.replace('SignIn', { email: form.getValues('email') })}
        />
        <Button
          label="How we keep your data"
          variant="quiet"
          onPress={() => navigation.navigate('Document', { documentId: 'privacy' })}
        />
      </Column>
    </StackScreen>
  );
}
