import { yupResolver } from '@hookform/resolvers/yup';
import { type Control, useForm, type UseFormGetValues } from 'react-hook-form';
import { Keyboard } from 'react-native';
import type { AnyObjectSchema } from 'yup';

import type { Credentials } from '@/domain/credentials';

import { describeAccountError } from './describeAccountError';

interface AccountFormOptions {
  /** Its fields are the ones that the screen shows. */
  schema: AnyObjectSchema;
  email?: string;
  onSubmit: (credentials: Credentials) => Promise<void>;
}

export interface AccountForm {
  control: Control<Credentials>;
  getValues: UseFormGetValues<Credentials>;
  /** An error that belongs to no field. */
  formError: string | undefined;
  isSubmitting: boolean;
  focusPassword: () => void;
  submit: () => Promise<void>;
}

/** Validates a form, and shows a rejection of `onSubmit` beside the field that caused it. */
export function useAccountForm({ schema, email = '', onSubmit }: AccountFormOptions): AccountForm {
  const { control, formState, getValues, handleSubmit, setError, setFocus } = useForm<Credentials>({
    defaultValues: { email, password: '' },
    resolver: yupResolver(schema),
  });

  async function submitCredentials(credentials: Credentials): Promise<void> {
    Keyboard.dismiss();
    try {
      await onSubmit(credentials);
    } catch (error) {
      const { field, message } = describeAccountError(error);
      setError(field && field in schema.fields ? field : 'root', { message });
    }
  }

  return {
    control,
    getValues,
    formError: formState.errors.root?.message,
    isSubmitting: formState.isSubmitting,
    focusPassword: () => setFocus('password'),
    // The keyboard's own submit key stays active while the button is busy.
    submit: async () => (formState.isSubmitting ? undefined : handleSubmit(submitCredentials)()),
  };
}
