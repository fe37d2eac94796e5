import type { ReactElement } from 'react';

import { EmailField, PasswordField } from '@/components/account/CredentialFields';
import { useAccountForm } from '@/components/account/useAccountForm';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { StackScreen } from '@/components/ui/StackScreen';
import type { ScreenProps } from '@/constants/routes';
import { signInSchema } from '@/domain/credentials';
import { useAppStore } from '@/hooks/useAppStore';

import { REMINDER_STEP_INDEX } from '../onboarding/OnboardingScreen';

export function SignInScreen({ navigation, route }: ScreenProps<'SignIn'>): ReactElement {
  const signIn = useAppStore((state) => state.signIn);
  const isOnboarded = useAppStore((state) => state.deviceSettings.disclaimerAccepted);
  const ownerEmail = useAppStore((state) => state.accountLink.email);

  function leaveScreen(): void {
    // The backup brings the settings of Onboarding's earlier steps, but not those of the rest.
    if (isOnboarded) navigation.goBack();
    else navigation.replace('Onboarding', { stepIndex: REMINDER_STEP_INDEX });
  }

  const form = useAccountForm({
    schema: signInSchema,
    email: route.params?.email || ownerEmail || '',
    async onSubmit({ email, password }) {
      await signIn(email, password);
      // The user may have left while the request was in flight.
      if (navigation.isFocused()) leaveScreen();
    },
  });

  return (
    <StackScreen
      title="Welcome back"
      introduction="Sign in to your backup of adventures and notes."
      footer={<Button label="Sign in" isBusy={form.isSubmitting} onPress={form.submit} />}
    >
      <EmailField form={form} />
      <PasswordField form={form} />
      {form.formError && <Notice tone="error" message={form.formError} />}
      <Button
        label="I have forgotten my password"
        variant="quiet"
        onPress={() => navigation.navigate('ResetPassword', { email: form.getValues('email') })}
      />
    </StackScreen>
  );
}
