import { act, screen } from '@testing-library/react-native';

import type { BillingOutcome } from '@/dev/fakeBilling';
import type { TestServices } from '@/testing/createTestServices';
import { resumeAt, advanceClockTo } from '@/testing/phoneSystem';
import { press, renderApp, restartApp } from '@/testing/renderApp';
import {
  doubleTap,
  getMountedText,
  getOfferedAdventure,
  getScreenTitle,
  openTab,
  pressInOrder,
} from '@/testing/screenActions';
import { createCompletionRecord, createPickRecord } from '@/testing/screenRecords';

const TRIAL_BUTTON = 'Start 7-day free trial';
const LATER_TODAY = '2027-01-14T10:00:00';

describe('the Paywall', () => {
  async function openPaywall({ outcome = 'success' as BillingOutcome, delayMs = 0 } = {}) {
    const { services } = await renderApp();
    await openTab('Library');
    Object.assign(services.billing, { outcome, delayMs });
    await press('Garden pack, locked');
    return services;
  }

  it('shows that the prices are loading', async () => {
    await openPaywall({ delayMs: 5000 });

    expect(screen.getByRole('progressbar', { name: 'Finding the prices' })).toBeOnTheScreen();
  });

  it('shows both plans, and the trial and renewal terms of the selected one', async () => {
    await openPaywall();
    expect(screen.getByRole('radio', { name: '$29.99 a year, Yearly' })).toBeChecked();

    await press('$3.99 a month, Monthly', 'radio');

    expect(
      screen.getByText(/^Free until January 21, then \$3.99 a month. Renews until you cancel/),
    ).toBeOnTheScreen();
  });

  it('has no trial wording for someone who has used the trial', async () => {
    const { services } = await renderApp();
    services.billing.expire();
    await openTab('Insights');

    await press('See Daylark Plus');

    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
    expect(screen.queryByText(/trial|Free until/)).not.toBeOnTheScreen();
  });

  it('buys the selected plan once on a double tap, and is busy meanwhile', async () => {
    const { billing } = await openPaywall();
    const purchase = jest.spyOn(billing, 'purchase');
    await press('Monthly', 'radio');
    billing.delayMs = 5000;

    await doubleTap(TRIAL_BUTTON, 'One moment…');

    expect(purchase.mock.calls).toEqual([['monthly']]);
    expect(screen.getByRole('button', { name: 'One moment…' })).toBeBusy();
    expect(screen.getByRole('button', { name: 'Restore' })).toBeDisabled();
  });

  it('confirms a purchase, then opens the tapped pack', async () => {
    await openPaywall();

    await press(TRIAL_BUTTON);
    expect(getScreenTitle()).toBe('Welcome to Daylark Plus');
    await press('Continue');

    expect(getScreenTitle()).toBe('Garden');
    expect(screen.getByText('Showing 8 of 24')).toBeOnTheScreen();
  });

  it('returns to the locked Library on "Not now"', async () => {
    await openPaywall();

    await press('Not now');

    expect(screen.getByLabelText('Garden pack, locked')).toBeOnTheScreen();
  });

  it('does not treat a cancelled purchase as an error', async () => {
    await openPaywall({ outcome: 'cancelled' });

    await press(TRIAL_BUTTON);

    expect(screen.getByText('No problem. You have not been charged.')).toBeOnTheScreen();
    expect(screen.queryByText('Try again')).not.toBeOnTheScreen();
  });

  it('retries a purchase that failed', async () => {
    const { billing } = await openPaywall();
    billing.outcome = 'error';
    await press(TRIAL_BUTTON);
    expect(screen.getByText(/That did not go through/)).toBeOnTheScreen();
    billing.outcome = 'success';

    await press('Try again');

    expect(getScreenTitle()).toBe('Welcome to Daylark Plus');
  });

  it('retries prices that failed to load', async () => {
    const { billing } = await openPaywall({ outcome: 'error' });
    expect(screen.getByText(/The prices could not be loaded/)).toBeOnTheScreen();
    billing.outcome = 'success';

    await press('Try again');

    expect(screen.getByRole('button', { name: TRIAL_BUTTON })).toBeOnTheScreen();
  });

  it('says when nothing is on sale, and still offers Restore', async () => {
    await openPaywall({ outcome: 'noProducts' });

    expect(screen.getByText('Not on sale yet')).toBeOnTheScreen();
    expect(screen.queryByText(/trial|Subscribe/)).not.toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Restore' })).toBeEnabled();
  });

  it('says when there is nothing to restore', async () => {
    await openPaywall();

    await press('Restore');

    expect(screen.getByText(/There is no subscription to restore/)).toBeOnTheScreen();
  });

  it('restores a subscription bought elsewhere', async () => {
    const { billing } = await openPaywall();
    await billing.purchase('yearly');

    await press('Restore');

    expect(getScreenTitle()).toBe('Welcome to Daylark Plus');
  });

  it('sells nothing to someone who turns out to be subscribed', async () => {
    const services = await openPaywall();
    await services.billing.purchase('yearly');

    await resumeAt(services, LATER_TODAY);

    expect(getScreenTitle()).toBe('You already have Daylark Plus');
  });

  it.each([
    ['Terms', 'Terms of use'],
    ['Privacy', 'Privacy'],
  ])('links to %s', async (buttonName, title) => {
    await openPaywall();

    await press(buttonName);

    expect(getScreenTitle()).toBe(title);
  });
});

describe('Insights', () => {
  const records = [
    createCompletionRecord('2027-01-05', { minutes: 200 }),
    createCompletionRecord('2027-01-12', { minutes: 30 }),
  ];

  it('shows a free user a sample, and their own week after a purchase', async () => {
    await renderApp({ records });
    await openTab('Insights');
    expect(screen.getByText('This is a sample')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/Movement this week/)).not.toBeOnTheScreen();

    await pressInOrder('See Daylark Plus', TRIAL_BUTTON, 'Continue');

    expect(screen.getByLabelText('Movement this week: 30 of 150 minutes, 20%')).toBeOnTheScreen();
  });

  it('caps an earlier week’s percentage, not its minutes', async () => {
    await renderApp({ records, isPremium: true });
    await openTab('Insights');

    await press('Previous week');

    expect(screen.getByLabelText('Movement that week: 200 of 150 minutes, 100%')).toBeOnTheScreen();
  });

  it('shows "Keep going" without an active day', async () => {
    await renderApp({ isPremium: true });

    await openTab('Insights');

    expect(screen.getByText('Keep going')).toBeOnTheScreen();
  });

  it('shows "More than a year" for a projection over 365 days', async () => {
    await renderApp({ records: [createCompletionRecord('2026-12-20')], isPremium: true });

    await openTab('Insights');

    expect(screen.getByText('More than a year')).toBeOnTheScreen();
  });
});

describe('a lapse', () => {
  const PACK_PICK = createPickRecord('write-your-name-in-cress');

  function expireSubscription(services: TestServices) {
    services.billing.expire();
    return resumeAt(services, LATER_TODAY);
  }

  it('clears the paid filters and keeps the free ones', async () => {
    const { services } = await renderApp({ isPremium: true });
    await openTab('Library');
    await press('Social', 'checkbox');
    await press('Effort filter, any');
    await press('Steady', 'radio');

    await expireSubscription(services);

    expect(screen.getByLabelText('Effort filter, locked')).toBeOnTheScreen();
    expect(screen.getByText('Showing 8 of 60')).toBeOnTheScreen();
  });

  it('keeps today’s pack pick readable and completable', async () => {
    const { services } = await renderApp({ records: [PACK_PICK], isPremium: true });
    await expireSubscription(services);

    await press('Start');
    expect(screen.getByText(/^Lay three sheets of kitchen paper/)).toBeOnTheScreen();
    await pressInOrder('Mark complete', 'Save');

    expect(screen.getByTestId('done-card')).toHaveTextContent(/Write your name in cress/);
  });

  it('swaps a pack pick for a core adventure, with no way back', async () => {
    const { services } = await renderApp({ records: [PACK_PICK], isPremium: true });
    await expireSubscription(services);

    await press('Swap');

    expect(getOfferedAdventure().packId).toBeNull();
    expect(screen.queryByText('Back to the last one')).not.toBeOnTheScreen();
  });

  it('removes the steps of another pack adventure from every open screen', async () => {
    const records = [createPickRecord('front-door-safari')];
    const { services } = await renderApp({ records, isPremium: true });
    await openTab('Library');
    await pressInOrder('Garden pack', 'Write your name in cress', 'Guide me step by step');
    expect(getMountedText()).toContain('Lay three sheets');

    await expireSubscription(services);

    expect(getScreenTitle()).toBe('Part of Daylark Plus');
    expect(getMountedText()).not.toContain('Lay three sheets');
  });

  it('happens at the expiry time while offline', async () => {
    const { services } = await renderApp({ isPremium: true });
    await openTab('Insights');
    services.billing.outcome = 'error';
    act(() => services.connectivity.setOnline(false));

    await advanceClockTo(services, '2027-01-21T09:30:00');

    expect(screen.getByText('This is a sample')).toBeOnTheScreen();
  });
});

describe('the subscription in Settings', () => {
  it('opens the app store to manage it', async () => {
    const { services } = await renderApp({ isPremium: true });

    await pressInOrder('Settings', 'Daylark Plus', 'Manage in the app store');

    expect(services.browser.openSubscriptionManagement).toHaveBeenCalledTimes(1);
  });

  it('keeps the stored status after a failed check, and offers a retry', async () => {
    const { services } = await renderApp({ isPremium: true });
    services.billing.outcome = 'error';
    await restartApp(services);
    await pressInOrder('Settings', 'Daylark Plus');
    expect(screen.getByText('Free trial until January 21')).toBeOnTheScreen();
    services.billing.outcome = 'success';

    await press('Try again');

    expect(screen.queryByText(/could not be checked/)).not.toBeOnTheScreen();
  });
});
