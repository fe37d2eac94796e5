import { type Entitlement, FREE_ENTITLEMENT } from '@/domain/entitlement';
import { startTestStore, type TestStore } from '@/testing/startTestStore';
import { getAdventure } from '@/testing/testCatalogue';

import { selectIsAdventureLocked } from '../selectors';

jest.mock('@/catalogue', () => jest.requireActual('@/testing/testCatalogue'));

const packAdventure = getAdventure('garden-mental-gentle');

async function startSubscriber() {
  const phone = await startTestStore();
  await phone.state.purchaseSubscription('monthly');
  return phone;
}

async function countPackOffers(phone: TestStore) {
  let packOfferCount = 0;
  for (let swapCount = 0; swapCount < 60; swapCount += 1) {
    await phone.state.swapAdventure();
    if (phone.todayAdventure?.packId) packOfferCount += 1;
  }
  return packOfferCount;
}

describe('a purchase', () => {
  test('unlocks at once, with a 7-day trial', async () => {
    const phone = await startSubscriber();

    expect(phone.state.isPremium).toBe(true);
    expect(phone.state.entitlement).toMatchObject({
      inTrial: true,
      expiresAt: new Date('2027-01-21T09:30:00').toISOString(),
    });
  });

  test('adds packs to the picks', async () => {
    expect(await countPackOffers(await startSubscriber())).toBeGreaterThan(0);
  });

  test('that is cancelled is not an error', async () => {
    const phone = await startTestStore();
    phone.services.billing.outcome = 'cancelled';

    expect(await phone.state.purchaseSubscription('yearly')).toBe('cancelled');
    expect(phone.state.isPremium).toBe(false);
  });

  test('that fails unlocks nothing', async () => {
    const phone = await startTestStore();
    phone.services.billing.outcome = 'error';

    await expect(phone.state.purchaseSubscription('yearly')).rejects.toThrow('billing failure');
    expect(phone.state.isPremium).toBe(false);
  });

  describe('during a slow refresh', () => {
    async function purchaseDuringRefresh(getLateAnswer: () => Promise<Entitlement>) {
      const phone = await startTestStore();
      const { billing } = phone.services;
      const purchase = phone.state.purchaseSubscription('monthly');
      billing.getEntitlement = () => purchase.then(getLateAnswer);
      await phone.state.refreshEntitlement();
      return phone;
    }

    test('is not undone by its answer', async () => {
      const phone = await purchaseDuringRefresh(async () => FREE_ENTITLEMENT);

      expect(phone.state.isPremium).toBe(true);
    });

    test('is not followed by a report of its failure', async () => {
      const phone = await purchaseDuringRefresh(() => Promise.reject(new Error('Timeout')));

      expect(phone.state.hasEntitlementCheckFailed).toBe(false);
    });
  });
});

describe('restoring', () => {
  test('finds a subscription bought on another phone', async () => {
    const phone = await startTestStore();
    await phone.services.billing.purchase('yearly');

    expect(await phone.state.restoreSubscription()).toBe('restored');
  });

  test('reports when there is nothing to restore', async () => {
    const phone = await startTestStore();

    expect(await phone.state.restoreSubscription()).toBe('nothingToRestore');
  });
});

describe('a failed check', () => {
  test('keeps the stored entitlement', async () => {
    const phone = await startSubscriber();
    const { entitlement } = phone.state;
    phone.services.billing.outcome = 'error';

    await phone.restart();

    expect(phone.state).toMatchObject({
      entitlement,
      isPremium: true,
      hasEntitlementCheckFailed: true,
    });
  });

  test('is cleared by a retry', async () => {
    const phone = await startSubscriber();
    phone.services.billing.outcome = 'error';
    await phone.state.refreshEntitlement();

    phone.services.billing.outcome = 'success';
    await phone.state.refreshEntitlement();

    expect(phone.state.hasEntitlementCheckFailed).toBe(false);
  });

  test('is reported when the answer cannot be stored', async () => {
    const phone = await startSubscriber();
    phone.failNextWrite('entitlement');

    await phone.state.refreshEntitlement();

    expect(phone.state.hasEntitlementCheckFailed).toBe(true);
  });

  test('does not stop an expiry while offline', async () => {
    const phone = await startSubscriber();
    phone.services.connectivity.setOnline(false);
    phone.services.billing.outcome = 'error';

    await phone.resumeAt('2027-01-21T09:29:59');
    expect(phone.state.isPremium).toBe(true);

    await phone.resumeAt('2027-01-21T09:30:00');
    expect(phone.state.isPremium).toBe(false);
  });
});

describe('after premium lapses', () => {
  let phone: TestStore;

  beforeEach(async () => {
    phone = await startSubscriber();
    await phone.state.chooseAdventure(packAdventure);
    phone.services.billing.expire();
    await phone.resumeAt('2027-01-14T12:00:00');
  });

  test("only today's pack pick stays readable", () => {
    expect(phone.todayAdventure).toBe(packAdventure);
    expect(selectIsAdventureLocked(phone.state, packAdventure)).toBe(false);
    expect(selectIsAdventureLocked(phone.state, getAdventure('garden-social-gentle'))).toBe(true);
  });

  test("today's pack pick can be completed and stays in the history", async () => {
    await phone.complete();
    await phone.resumeAt('2027-01-15T09:00:00');

    expect(phone.state.history.completions).toMatchObject([{ adventureId: packAdventure.id }]);
  });

  test('swaps give core adventures', async () => {
    expect(await countPackOffers(phone)).toBe(0);
  });

  test('a swap away from the pack pick cannot be undone', async () => {
    await phone.state.swapAdventure();

    expect(await phone.state.undoSwap()).toBe('unchanged');
  });
});
