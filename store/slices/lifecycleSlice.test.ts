import { loadStorageFixture } from '@/testing/loadStorageFixture';
import { EMPTY_REFLECTION, launchTestStore, TestStore } from '@/testing/startTestStore';
import { getAdventure } from '@/testing/testCatalogue';

import { createAppStore } from '../createAppStore';
import { startAppStore } from '../startAppStore';

jest.mock('@/catalogue', () => jest.requireActual('@/testing/testCatalogue'));

describe('storage that answers after 500 ms', () => {
  function createSlowServices() {
    const services = loadStorageFixture();
    const delay = () => new Promise<void>((resolve) => setTimeout(resolve, 500));
    services.storage.beforeRead = delay;
    services.storage.beforeWrite = delay;
    return services;
  }

  beforeEach(() => jest.useFakeTimers());

  afterEach(() => jest.useRealTimers());

  test('never shows Onboarding to a returning user', async () => {
    const services = createSlowServices();
    const store = createAppStore(services);
    const screens = new Set<string>();
    store.subscribe(({ loadStatus, deviceSettings }) => {
      if (loadStatus !== 'ready') screens.add(loadStatus);
      else screens.add(deviceSettings.disclaimerAccepted ? 'today' : 'onboarding');
    });

    const stop = startAppStore(store, services);
    await jest.advanceTimersByTimeAsync(10_000);
    stop();

    expect([...screens]).toEqual(['loading', 'today']);
  });

  test('loses no record to saves that overlap the load and each other', async () => {
    const services = createSlowServices();
    const phone = new TestStore(services);

    const saves = ['First', 'Second'].map((note) =>
      phone.state.completeAdventure({
        id: services.generateId(),
        date: '2027-01-14',
        adventure: getAdventure('mental-gentle-3'),
        reflection: { ...EMPTY_REFLECTION, note },
      }),
    );
    await jest.advanceTimersByTimeAsync(10_000);
    await Promise.all(saves);
    const relaunched = new TestStore(services);
    await jest.advanceTimersByTimeAsync(10_000);

    expect(relaunched.state.history.completions).toHaveLength(4);
  });
});

describe.each([1, 2])('when read %i rejects once', (failingReadNumber) => {
  async function launchWithFailedRead() {
    const services = loadStorageFixture();
    const storedValues = new Map(services.storage.values);
    let readCount = 0;
    services.storage.beforeRead = () => {
      readCount += 1;
      if (readCount === failingReadNumber) throw new Error('Simulated read failure');
    };
    return { phone: await launchTestStore(services), storedValues };
  }

  test('nothing is overwritten, even by an action', async () => {
    const { phone, storedValues } = await launchWithFailedRead();

    await phone.resumeAt('2027-01-15T09:00:00');
    await expect(phone.state.acceptDisclaimer()).rejects.toThrow('before load()');

    expect(phone.state.loadStatus).toBe('readFailed');
    expect(phone.services.storage.values).toEqual(storedValues);
  });

  test('a retry loads everything', async () => {
    const { phone } = await launchWithFailedRead();

    await phone.state.load();

    expect(phone.state.loadStatus).toBe('ready');
    expect(phone.state.history.dates).toEqual(['2026-12-31', '2027-01-13']);
  });
});

test('follows the connection', async () => {
  const phone = await launchTestStore();

  phone.services.connectivity.setOnline(false);

  expect(phone.state.isOnline).toBe(false);
});
