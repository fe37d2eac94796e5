import { DEFAULT_SETTINGS } from '@/domain/records';
import { AuthError, type AuthUser } from '@/services/auth/AuthService';

import type { SliceContext } from '../createSliceContext';
import { linkAccount, resetSyncState, updateAccountLink } from '../sync/accountLink';
import { selectAccountStatus } from '../sync/accountSelectors';

/** An action that reaches the network rejects with an `AuthError` or a `SyncError`. */
export interface AccountSlice {
  user: AuthUser | null;
  isSessionLoaded: boolean;
  /** Receives each change of session from the auth service. */
  setUser: (user: AuthUser | null) => void;
  /** Like `signIn`, it resolves without waiting for the sync that it starts. */
  signUp: (email: string, password: string) => Promise<void>;
  signIn: (email: string, password: string) => Promise<void>;
  /** Keeps the records, the queue and the owner's id. */
  signOut: () => Promise<void>;
  /** Gives this phone to the signed-in account, without or with the records that it holds. */
  resolveOwnerConflict: (resolution: 'replace' | 'merge') => Promise<void>;
  /** Deletes the backup, the sign-in, then this phone's data. Safe to repeat after a failure. */
  deleteAccount: (password: string) => Promise<void>;
  dismissSignInNotice: () => Promise<void>;
}

export function createAccountSlice(context: SliceContext): AccountSlice {
  const { clearRecords, get, runExclusive, saveRecords, set } = context;
  const { auth, syncApi } = context.services;
  // A deleted user cannot reauthenticate, so a retry after a failed wipe must go straight to it.
  let isWipeOutstanding = false;

  function startSession(user: AuthUser): void {
    const isSameUser = get().user?.id === user.id;
    get().setUser(user);
    // The auth service reports no change when a user whose token was refused signs in again.
    if (isSameUser && get().syncFailure !== null) {
      set({ syncFailure: null });
      void get().syncRecords();
    }
  }

  /** Keeps the screen readable: as after Onboarding, any settings in the cloud win over these. */
  async function clearRecordsExceptDisplaySettings(): Promise<void> {
    const { appearance, highContrast, textSize } = get().settings;
    await clearRecords();
    const settings = { ...DEFAULT_SETTINGS, appearance, highContrast, textSize };
    await saveRecords([{ type: 'settings', data: settings }]);
    set({ lastSwap: null });
  }

  async function deleteRemoteAccount(password: string): Promise<void> {
    const { user } = get();
    if (!user) throw new AuthError('sessionExpired');
    // First, because `deleteUser` needs a recent sign-in and a wrong password must delete nothing.
    await auth.reauthenticate(password);
    await get().runWithSyncSuspended(async () => {
      await syncApi.deleteAccount(user.id);
      set({ syncFailure: 'accountDeleted' });
      // If the rest fails, this phone holds the only copy, and must not call it backed up.
      await runExclusive(() => resetSyncState(context));
      await auth.deleteUser();
    });
  }

  return {
    user: null,
    isSessionLoaded: false,

    setUser(user) {
      const previous = get();
      if (previous.user?.id === user?.id) return set({ isSessionLoaded: true });
      if (user) isWipeOutstanding = false;
      previous.abortSync();
      set({ user, isSessionLoaded: true, syncFailure: null });
      void get().syncRecords();
      // At launch `resume` refreshes the entitlement, and that request waits for the session.
      if (previous.isSessionLoaded && previous.loadStatus === 'ready') {
        void get().refreshEntitlement();
      }
    },

    signUp: async (email, password) => startSession(await auth.signUp(email, password)),

    signIn: async (email, password) => startSession(await auth.signIn(email, password)),

    signOut: () =>
      get().runWithSyncSuspended(async () => {
        await runExclusive(() => updateAccountLink(context, { isSessionExpected: false }));
        await auth.signOut();
        get().setUser(null);
      }),

    async resolveOwnerConflict(resolution) {
      await runExclusive(async () => {
        const state = get();
        if (!state.user || selectAccountStatus(state) !== 'ownerConflict') return;
        if (resolution === 'replace') await clearRecordsExceptDisplaySettings();
        await resetSyncState(context);
        // Last, so that after a crash the question is asked again.
        await linkAccount(context, state.user);
      });
      void get().syncRecords();
    },

    async deleteAccount(password) {
      if (!isWipeOutstanding) await deleteRemoteAccount(password);
      isWipeOutstanding = true;
      await get().deleteLocalData();
      isWipeOutstanding = false;
    },

    dismissSignInNotice: () =>
      runExclusive(() => updateAccountLink(context, { isSignInNoticeDismissed: true })),
  };
}
