import type { Page } from '@playwright/test';

import type { AppState } from '@/store/AppState';
import { type AccountLink, DEFAULT_DEVICE_VALUES } from '@/store/persistence/storageFormat';

import { tapButtons } from '../support/actions';
import { setStoreState, updateDevSettings } from '../support/devControls';
import { createHistory, EMAIL, NOW } from '../support/sampleData';
import type { ScreenState } from './ScreenState';

const seed = { records: createHistory(21) };
const ACCOUNT_LINK: AccountLink = {
  ...DEFAULT_DEVICE_VALUES.accountLink,
  userId: 'user',
  email: EMAIL,
  isSessionExpected: true,
  lastSyncAt: NOW.toISOString(),
};
const SIGNED_IN = { user: { id: 'user', email: EMAIL }, accountLink: ACCOUNT_LINK };
const BACKED_UP = { pendingCompletionCount: 0, pendingRecordCount: 0 };
const RESTORING = { ...BACKED_UP, syncProgress: { phase: 'restore' } } as const;

/** The store is set directly, so that no state depends on a server or its timing. */
function setSession(page: Page, changes: Partial<AppState>): Promise<void> {
  return setStoreState(page, { ...SIGNED_IN, ...changes });
}

async function openAccount(
  page: Page,
  changes: Partial<AppState>,
  ...buttonNames: (string | RegExp)[]
): Promise<void> {
  await setSession(page, changes);
  await tapButtons(page, 'Settings', /^Account/, ...buttonNames);
}

export const ACCOUNT_STATES: ScreenState[] = [
  {
    name: 'Account, guest',
    navigate: (page) => tapButtons(page, 'Settings', /^Account/),
    expectedText: 'An account is free',
  },
  {
    name: 'Account, signed out',
    navigate: (page) =>
      openAccount(page, { user: null, accountLink: { ...ACCOUNT_LINK, isSessionExpected: false } }),
    expectedText: 'You are signed out',
  },
  {
    name: 'Account, loading',
    navigate: (page) => openAccount(page, { user: null, isSessionLoaded: false }),
    expectedText: 'Checking your account',
  },
  {
    name: 'Account, backed up',
    seed,
    navigate: (page) => openAccount(page, BACKED_UP),
    expectedText: 'Nothing waiting',
  },
  {
    name: 'Account, backing up',
    seed,
    navigate: (page) =>
      openAccount(page, { syncProgress: { phase: 'upload', completedFraction: 0.4 } }),
    expectedText: 'No need to wait',
  },
  {
    name: 'Account, restoring',
    seed,
    navigate: (page) => openAccount(page, RESTORING),
    expectedText: 'No need to wait',
  },
  {
    name: 'Account, offline',
    seed,
    navigate: (page) => openAccount(page, { isOnline: false }),
    expectedText: 'You are offline',
  },
  {
    name: 'Account, backup failure',
    seed,
    navigate: (page) => openAccount(page, { syncFailure: 'recordLimitExceeded' }),
    expectedText: 'Your backup is full',
  },
  {
    name: 'Account, session expired',
    navigate: (page) => openAccount(page, { user: null }),
    expectedText: 'Please sign in again',
  },
  {
    name: 'Account, partly deleted',
    navigate: (page) => openAccount(page, { syncFailure: 'accountDeleted' }),
    expectedText: 'Your account is partly deleted',
  },
  {
    name: 'Account, sign-out dialog',
    seed,
    navigate: (page) => openAccount(page, {}, /^Sign out/),
    expectedText: 'Sign out?',
  },
  {
    name: 'Account, sign-out failure',
    async navigate(page) {
      await updateDevSettings(page, { shouldFailWrites: true });
      await openAccount(page, {}, /^Sign out/, 'Yes, sign out');
    },
    expectedText: 'You are still signed in',
  },
  {
    name: 'Account, other owner dialog',
    seed,
    navigate: (page) => setSession(page, { accountLink: { ...ACCOUNT_LINK, userId: 'other' } }),
    expectedText: 'Keep this phone’s adventures?',
  },
  {
    name: 'Delete account',
    navigate: (page) => openAccount(page, {}, /^Delete account/),
    expectedText: 'Delete your account?',
  },
  {
    name: 'Delete account, password dialog',
    navigate: (page) =>
      openAccount(page, {}, /^Delete account/, 'Delete my account', 'Delete for good'),
    expectedText: 'Enter your password.',
  },
  {
    name: 'Today, restoring notice',
    seed,
    navigate: (page) => setSession(page, RESTORING),
    expectedText: 'Bringing back your adventures',
  },
  {
    name: 'Today, sign-in notice',
    navigate: (page) => setSession(page, { user: null }),
    expectedText: 'Sign in again to keep backing up',
  },
];
