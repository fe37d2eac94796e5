import { type ReactElement, useState } from 'react';
import { Controller } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { MIN_PASSWORD_LENGTH } from '@/domain/credentials';

import type { AccountForm } from './useAccountForm';

interface EmailFieldProps {
  form: AccountForm;
  /** The keyboard's action key submits, instead of moving to the password. */
  isLastField?: boolean;
}

export function EmailField({ form, isLastField }: EmailFieldProps): ReactElement {
  return (
    <Controller
      control={form.control}
      name="email"
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          label="Email address"
          value={field.value}
          error={fieldState.error?.message}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete="email"
          // iOS pairs a saved password only with a field of this type.
          textContentType="username"
          enterKeyHint={isLastField ? 'send' : 'next'}
          submitBehavior="submit"
          onSubmitEditing={isLastField ? form.submit : form.focusPassword}
        />
      )}
    />
  );
}

interface PasswordFieldProps {
  form: AccountForm;
  /** Lets a password manager suggest a password instead of filling in a saved one. */
  isNew?: boolean;
  /** Makes the keyboard's action key submit the form. */
  submitsOnEnter?: boolean;
}

export function PasswordField({
  form,
  isNew,
  submitsOnEnter = true,
}: PasswordFieldProps): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  const toggleLabel = isVisible ? 'Hide' : 'Show';

  return (
    <Controller
      control={form.control}
      name="password"
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          label="Password"
          hint={isNew ? `${MIN_PASSWORD_LENGTH} or more characters` : undefined}
          value={field.value}
          error={fieldState.error?.message}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          secureTextEntry={!isVisible}
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete={isNew ? 'new-password' : 'current-password'}
          enterKeyHint={submitsOnEnter ? 'go' : 'done'}
          onSubmitEditing={submitsOnEnter ? form.submit : undefined}
          accessory={
            <Button
              label={toggleLabel}
              accessibilityLabel={`${toggleLabel} password`}
              variant="quiet"
              isRepeatable
              onPress={() => setIsVisible(!isVisible)}
            />
          }
        />
      )}
    />
  );
}
