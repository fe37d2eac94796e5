import type { Page } from '@playwright/test';

import { fillCredentials, fillField, tap, tapButtons } from '../support/actions';
import { EMAIL } from '../support/sampleData';
import type { ScreenState } from './ScreenState';

const PASSWORD = 'three short words';

function openSignUp(page: Page): Promise<void> {
  return tapButtons(page, 'Settings', /^Account/, 'Create a free account');
}

function openSignIn(page: Page): Promise<void> {
  return tapButtons(page, 'Settings', /^Account/, 'Sign in');
}

/** Answers every Firebase Authentication request with `errorCode`, or with success. */
async function stubAuthServer(page: Page, errorCode?: string): Promise<void> {
  await page.route('**/identitytoolkit.googleapis.com/**', (route) =>
    route.fulfill(
      errorCode ? { status: 400, json: { error: { message: errorCode } } } : { json: {} },
    ),
  );
}

async function submitSignIn(page: Page): Promise<void> {
  await openSignIn(page);
  await fillCredentials(page, EMAIL, PASSWORD);
  await tap(page, 'Sign in');
}

export const ACCOUNT_FORM_STATES: ScreenState[] = [
  { name: 'Sign up', navigate: openSignUp, expectedText: 'Create your account' },
  {
    name: 'Sign up, malformed email and short password',
    async navigate(page) {
      await openSignUp(page);
      await fillCredentials(page, 'someone', 'short');
      await tapButtons(page, 'Show password', 'Create account');
    },
    expectedText: 'Check your email address',
  },
  {
    name: 'Sign up, email taken',
    async navigate(page) {
      await stubAuthServer(page, 'EMAIL_EXISTS');
      await openSignUp(page);
      await fillCredentials(page, EMAIL, PASSWORD);
      await tap(page, 'Create account');
    },
    expectedText: 'already has an account',
  },
  { name: 'Sign in', navigate: openSignIn, expectedText: 'Sign in to your backup' },
  {
    name: 'Sign in, wrong password',
    async navigate(page) {
      await stubAuthServer(page, 'INVALID_LOGIN_CREDENTIALS');
      await submitSignIn(page);
    },
    expectedText: 'That password does not match',
  },
  {
    name: 'Sign in, too many attempts',
    async navigate(page) {
      await stubAuthServer(page, 'TOO_MANY_ATTEMPTS_TRY_LATER');
      await submitSignIn(page);
    },
    expectedText: 'too many tries',
  },
  {
    name: 'Sign in, offline',
    seed: { devSettings: { isOffline: true } },
    navigate: submitSignIn,
    expectedText: 'could not connect',
  },
  {
    name: 'Sign in, success during Onboarding',
    seed: { isFreshInstall: true },
    async navigate(page) {
      await page.evaluate(() => {
        daylarkDev.services.auth.signIn = async (email) => ({ id: 'user', email });
        daylarkDev.services.syncApi.restore = () => new Promise(() => {});
      });
      await tap(page, 'I already have an account');
      await fillCredentials(page, EMAIL, PASSWORD);
      await tap(page, 'Sign in');
    },
    expectedText: 'You are signed in',
  },
  {
    name: 'Forgotten password',
    async navigate(page) {
      await openSignIn(page);
      await tap(page, 'I have forgotten my password');
    },
    expectedText: 'Send the link',
  },
  {
    name: 'Forgotten password, sent',
    async navigate(page) {
      await stubAuthServer(page);
      await openSignIn(page);
      await fillField(page, 'Email address', EMAIL);
      await tapButtons(page, 'I have forgotten my password', 'Send the link');
    },
    expectedText: 'Check your email',
  },
];
