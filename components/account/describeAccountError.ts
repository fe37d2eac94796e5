import { CREDENTIAL_MESSAGES, type Credentials } from '@/domain/credentials';
import { AuthError, type AuthErrorCode } from '@/services/auth/AuthService';
import { SyncError } from '@/services/sync/SyncApi';

export interface AccountErrorDescription {
  /** `null` if the error belongs to the whole form. */
  field: keyof Credentials | null;
  message: string;
}

const DESCRIPTIONS: Record<AuthErrorCode, AccountErrorDescription> = {
  invalidCredentials: {
    field: 'password',
    message: 'That password does not match this email address. Check it and try again.',
  },
  emailTaken: {
    field: 'email',
    message: 'This email address already has an account. Sign in instead.',
  },
  invalidEmail: { field: 'email', message: CREDENTIAL_MESSAGES.invalidEmail },
  weakPassword: {
    field: 'password',
    message: 'That password is too easy to guess. Try a longer one, with a number and a capital.',
  },
  tooManyAttempts: {
    field: null,
    message:
      'There have been too many tries. Nothing was lost. Wait a few minutes, then try again.',
  },
  network: {
    field: null,
    message:
      'Daylark could not connect. Nothing on this phone was lost. Check your internet, then try again.',
  },
  sessionExpired: {
    field: null,
    message:
      'This account is signed out or switched off. Nothing on this phone was lost. Try signing in again.',
  },
  unknown: { field: null, message: 'That did not finish. Please try again in a moment.' },
};

function getErrorCode(error: unknown): AuthErrorCode {
  if (error instanceof AuthError) return error.code;
  if (error instanceof SyncError && error.code === 'unreachable') return 'network';
  if (error instanceof SyncError && error.code === 'invalidToken') return 'sessionExpired';
  return 'unknown';
}

export function describeAccountError(error: unknown): AccountErrorDescription {
  return DESCRIPTIONS[getErrorCode(error)];
}
