export interface AuthUser {
  id: string;
  email: string;
}

export type AuthErrorCode =
  | 'invalidCredentials'
  | 'emailTaken'
  | 'invalidEmail'
  | 'weakPassword'
  | 'tooManyAttempts'
  | 'network'
  | 'sessionExpired'
  | 'unknown';

export class AuthError extends Error {
  constructor(
    readonly code: AuthErrorCode,
    options?: ErrorOptions,
  ) {
    super(`Authentication failed with code ${code}`, options);
  }
}

/** Every method rejects with an `AuthError`. */
export interface AuthService {
  /** Calls `listener` once the stored session is read, then on each change. */
  subscribe(listener: (user: AuthUser | null) => void): () => void;
  signUp(email: string, password: string): Promise<AuthUser>;
  signIn(email: string, password: string): Promise<AuthUser>;
  signOut(): Promise<void>;
  sendPasswordReset(email: string): Promise<void>;
  reauthenticate(password: string): Promise<void>;
  deleteUser(): Promise<void>;
  /** Waits for the stored session; resolves to `null` when nobody is signed in. */
  getCurrentUser(): Promise<AuthUser | null>;
  /** Rejects with `sessionExpired` unless `userId` is the signed-in user. */
  getIdToken(userId: string, options: { forceRefresh: boolean }): Promise<string>;
}
