import { type InferType, object, string } from 'yup';

export const MIN_PASSWORD_LENGTH = 8;

export const CREDENTIAL_MESSAGES = {
  emailRequired: 'Enter your email address.',
  invalidEmail: 'Check your email address. It should look like name@example.com.',
  passwordRequired: 'Enter your password.',
  passwordTooShort: `Use at least ${MIN_PASSWORD_LENGTH} characters. A few words together work well.`,
};

const emailSchema = string()
  .trim()
  .lowercase()
  .required(CREDENTIAL_MESSAGES.emailRequired)
  .email(CREDENTIAL_MESSAGES.invalidEmail)
  // yup accepts "name@example", and an address that gets no mail cannot reset its password.
  .matches(/@.+\./, { message: CREDENTIAL_MESSAGES.invalidEmail, excludeEmptyString: true });

/** Any length is accepted, because a password chosen on the reset page may be shorter. */
const currentPasswordSchema = string().required(CREDENTIAL_MESSAGES.passwordRequired);

export const signInSchema = object({ email: emailSchema, password: currentPasswordSchema });
export const signUpSchema = object({
  email: emailSchema,
  password: string().defined().min(MIN_PASSWORD_LENGTH, CREDENTIAL_MESSAGES.passwordTooShort),
});
export const resetPasswordSchema = signInSchema.pick(['email']);
export const deleteAccountSchema = signInSchema.pick(['password']);

export type Credentials = InferType<typeof signInSchema>;
