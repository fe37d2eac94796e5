import { type Auth, FirebaseAuthError } from 'firebase-admin/auth';

import { ApiError } from './ApiError';

const INVALID_TOKEN_CODES = [
  'auth/argument-error',
  'auth/id-token-expired',
  'auth/id-token-revoked',
  'auth/invalid-id-token',
  'auth/user-disabled',
  'auth/user-not-found',
];

/** firebase-admin reports a failed download of Google's public keys as `auth/argument-error`. */
const KEY_DOWNLOAD_FAILURE = /^Error (fetching public keys|while making request)/;

/** Distinguishes a bad token from a failed lookup, which must not ask the user to sign in again. */
function isInvalidTokenError(error: unknown): boolean {
  return (
    error instanceof FirebaseAuthError &&
    INVALID_TOKEN_CODES.includes(error.code) &&
    !KEY_DOWNLOAD_FAILURE.test(error.message)
  );
}

/** Returns the id of the user whose ID token is in `authorizationHeader`. */
export async function authenticate(
  auth: Pick<Auth, 'verifyIdToken'>,
  authorizationHeader: string | undefined,
): Promise<string> {
  const token = authorizationHeader?.match(/^Bearer (\S+)$/i)?.[1];
  if (!token) throw new ApiError('invalidToken', 'Authorization must be "Bearer <ID token>"');
  try {
    // Without checkRevoked, production accepts a deleted user's token for up to an hour.
    const checkRevoked = true;
    return (await auth.verifyIdToken(token, checkRevoked)).uid;
  } catch (error) {
    if (!isInvalidTokenError(error)) throw error;
    throw new ApiError('invalidToken', 'The ID token is invalid, expired or revoked');
  }
}
