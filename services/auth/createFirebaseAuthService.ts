import { FirebaseError } from 'firebase/app';
import {
  type Auth,
  createUserWithEmailAndPassword,
  deleteUser,
  EmailAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
  type User,
} from 'firebase/auth';

import { AuthError, type AuthErrorCode, type AuthService, type AuthUser } from './AuthService';

const ERROR_CODES: Record<string, AuthErrorCode> = {
  // A project with email enumeration protection gives the first code; others give the next two.
  'auth/invalid-credential': 'invalidCredentials',
  'auth/wrong-password': 'invalidCredentials',
  'auth/user-not-found': 'invalidCredentials',
  'auth/email-already-in-use': 'emailTaken',
  'auth/invalid-email': 'invalidEmail',
  'auth/weak-password': 'weakPassword',
  'auth/password-does-not-meet-requirements': 'weakPassword',
  'auth/too-many-requests': 'tooManyAttempts',
  'auth/network-request-failed': 'network',
  'auth/timeout': 'network',
  'auth/invalid-refresh-token': 'sessionExpired',
  'auth/invalid-user-token': 'sessionExpired',
  'auth/requires-recent-login': 'sessionExpired',
  'auth/user-disabled': 'sessionExpired',
  'auth/user-token-expired': 'sessionExpired',
};

async function translateErrors<Result>(operation: () => Promise<Result>): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    if (error instanceof AuthError) throw error;
    const code = error instanceof FirebaseError ? ERROR_CODES[error.code] : undefined;
    throw new AuthError(code ?? 'unknown', { cause: error });
  }
}

function toAuthUser({ uid, email }: User): AuthUser {
  return { id: uid, email: email ?? '' };
}

export function createFirebaseAuthService(auth: Auth): AuthService {
  async function requireUser(): Promise<User> {
    await auth.authStateReady();
    if (!auth.currentUser) throw new AuthError('sessionExpired');
    return auth.currentUser;
  }

  return {
    subscribe: (listener) => onAuthStateChanged(auth, (user) => listener(user && toAuthUser(user))),

    signUp: (email, password) =>
      translateErrors(async () => {
        const { user } = await createUserWithEmailAndPassword(auth, email, password);
        return toAuthUser(user);
      }),

    signIn: (email, password) =>
      translateErrors(async () => {
        const { user } = await signInWithEmailAndPassword(auth, email, password);
        return toAuthUser(user);
      }),

    signOut: () => translateErrors(() => signOut(auth)),

    async sendPasswordReset(email) {
      try {
        await translateErrors(() => sendPasswordResetEmail(auth, email));
      } catch (error) {
        // An unknown address succeeds, as it does with email enumeration protection.
        if (!(error instanceof AuthError && error.code === 'invalidCredentials')) throw error;
      }
    },

    reauthenticate: (password) =>
      translateErrors(async () => {
        const user = await requireUser();
        const credential = EmailAuthProvider.credential(toAuthUser(user).email, password);
        await reauthenticateWithCredential(user, credential);
      }),

    deleteUser: () => translateErrors(async () => deleteUser(await requireUser())),

    async getCurrentUser() {
      await auth.authStateReady();
      return auth.currentUser && toAuthUser(auth.currentUser);
    },

    getIdToken: (userId, { forceRefresh }) =>
      translateErrors(async () => {
        const user = await requireUser();
        if (user.uid !== userId) throw new AuthError('sessionExpired');
        return user.getIdToken(forceRefresh);
      }),
  };
}
