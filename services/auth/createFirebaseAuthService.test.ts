import { FirebaseError } from 'firebase/app';
import { type Auth, signInWithEmailAndPassword } from 'firebase/auth';

import { createFirebaseAuthService } from './createFirebaseAuthService';

jest.mock('firebase/auth', () => ({ signInWithEmailAndPassword: jest.fn() }));

// The emulator gives none of these codes with its default settings.
it.each([
  ['auth/invalid-credential', 'invalidCredentials'],
  ['auth/too-many-requests', 'tooManyAttempts'],
  ['auth/network-request-failed', 'network'],
  ['auth/internal-error', 'unknown'],
])('translates %s to %s', async (firebaseCode, code) => {
  jest.mocked(signInWithEmailAndPassword).mockRejectedValue(new FirebaseError(firebaseCode, ''));

  const result = createFirebaseAuthService({} as Auth).signIn('ada@example.com', 'password');

  await expect(result).rejects.toMatchObject({ code });
});
