import type { Page } from '@playwright/test';

import type { DevSettings } from '@/dev/devSettings';

import { getVisibleText, tap } from '../support/actions';
import { setStoreState, updateDevSettings } from '../support/devControls';
import { SUBSCRIPTION } from '../support/sampleData';
import type { ScreenState } from './ScreenState';

const PURCHASE_LABEL = 'Start 7-day free trial';
/** Long timers are suspended during the layout test, so the billing request never settles. */
const PENDING_BILLING = { billingDelayMs: 60_000 };

async function openPaywall(page: Page, changes: Partial<DevSettings> = {}): Promise<void> {
  await updateDevSettings(page, changes);
  await tap(page, 'Insights', 'tab');
  await tap(page, 'See Daylark Plus');
}

/** Applies `changes` after the prices have loaded, so that they affect only the purchase. */
async function startPurchase(page: Page, changes: Partial<DevSettings> = {}): Promise<void> {
  await openPaywall(page);
  await getVisibleText(page, PURCHASE_LABEL).waitFor();
  await updateDevSettings(page, changes);
  await tap(page, PURCHASE_LABEL);
}

export const PAYWALL_STATES: ScreenState[] = [
  { name: 'Paywall, plans', navigate: (page) => openPaywall(page), expectedText: PURCHASE_LABEL },
  {
    name: 'Paywall, loading',
    navigate: (page) => openPaywall(page, PENDING_BILLING),
    expectedText: 'Finding the prices',
  },
  {
    name: 'Paywall, price failure',
    navigate: (page) => openPaywall(page, { billingOutcome: 'error' }),
    expectedText: 'The prices could not be loaded',
  },
  {
    name: 'Paywall, nothing on sale',
    navigate: (page) => openPaywall(page, { billingOutcome: 'noProducts' }),
    expectedText: 'Not on sale yet',
  },
  {
    name: 'Paywall, purchasing',
    navigate: (page) => startPurchase(page, PENDING_BILLING),
    expectedText: 'One moment',
  },
  {
    name: 'Paywall, success',
    navigate: (page) => startPurchase(page),
    expectedText: 'Welcome to Daylark Plus',
  },
  {
    name: 'Paywall, cancelled',
    navigate: (page) => startPurchase(page, { billingOutcome: 'cancelled' }),
    expectedText: 'You have not been charged',
  },
  {
    name: 'Paywall, purchase failure',
    navigate: (page) => startPurchase(page, { billingOutcome: 'error' }),
    expectedText: 'That did not go through',
  },
  {
    name: 'Paywall, restoring',
    async navigate(page) {
      await openPaywall(page, PENDING_BILLING);
      await tap(page, 'Restore');
    },
    expectedText: 'Looking for your subscription',
  },
  {
    name: 'Paywall, nothing to restore',
    async navigate(page) {
      await openPaywall(page);
      await tap(page, 'Restore');
    },
    expectedText: 'There is no subscription to restore',
  },
  {
    name: 'Paywall, already subscribed',
    async navigate(page) {
      await openPaywall(page);
      await setStoreState(page, { entitlement: SUBSCRIPTION, isPremium: true });
    },
    expectedText: 'You already have Daylark Plus',
  },
];
