import { FirebaseAuthError } from 'firebase-admin/auth';

import { authenticate } from './authenticate';

function createFailingAuth(code: string, message = 'Verification failed') {
  const error = new FirebaseAuthError({ code, message });
  return { error, auth: { verifyIdToken: jest.fn().mockRejectedValue(error) } };
}

test('verifies the token with checkRevoked, which the emulator would not miss', async () => {
  const auth = { verifyIdToken: jest.fn().mockResolvedValue({ uid: 'user-1' }) };

  expect(await authenticate(auth, 'Bearer token-1')).toBe('user-1');
  expect(auth.verifyIdToken).toHaveBeenCalledWith('token-1', true);
});

test.each([
  'argument-error',
  'id-token-expired',
  'id-token-revoked',
  'user-disabled',
  'user-not-found',
])('reports auth/%s as an invalid token', async (code) => {
  const { auth } = createFailingAuth(code);

  await expect(authenticate(auth, 'Bearer a')).rejects.toMatchObject({ code: 'invalidToken' });
});

test.each([
  ['internal-error', 'An internal error has occurred.'],
  ['argument-error', 'Error fetching public keys for Google certs: unavailable'],
  ['argument-error', 'Error while making request: timeout of 25000ms exceeded.'],
])('does not blame the token for auth/%s: %s', async (code, message) => {
  const { auth, error } = createFailingAuth(code, message);

  await expect(authenticate(auth, 'Bearer a')).rejects.toBe(error);
});
