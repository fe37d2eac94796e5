import { seedStorage } from '@/dev/seedStorage';
import { createOfferedPick } from '@/domain/dailyPick';
import { createAdventure } from '@/testing/createAdventure';
import { createCompletion } from '@/testing/createCompletion';
import { createTestServices } from '@/testing/createTestServices';
import {
  launchTestStore,
  startTestStore,
  type TestStore,
  waitUntilIdle,
} from '@/testing/startTestStore';
import { adventures, getAdventure } from '@/testing/testCatalogue';

jest.mock('@/catalogue', () => jest.requireActual('@/testing/testCatalogue'));

async function hideAllExcept(phone: TestStore, keptId?: string) {
  for (const { id } of adventures)
    if (id !== keptId) await phone.state.setAdventureHidden(id, true);
  await waitUntilIdle();
}

describe("the day's pick", () => {
  test('is made only once the disclaimer is accepted', async () => {
    const phone = await launchTestStore();
    expect(phone.todayPick).toBeUndefined();

    await phone.state.acceptDisclaimer();
    await waitUntilIdle();

    expect(phone.todayPick).toMatchObject({ effort: 'gentle', swapCount: 0, status: 'offered' });
  });

  test('is of the kind that the week lacks', async () => {
    const phone = await startTestStore({
      completions: [
        createCompletion('2027-01-11', { kind: 'physical' }),
        createCompletion('2027-01-12', { kind: 'mental' }),
        createCompletion('2027-01-13', { kind: 'creative' }),
      ],
    });

    expect(phone.todayAdventure?.kind).toBe('social');
  });

  test("is stamped with the start of its date, so it loses to another phone's choice", async () => {
    const phone = await startTestStore();

    expect(phone.todayPick?.updatedAt).toBe(new Date('2027-01-14T00:00:00').toISOString());
  });

  test('survives a restart', async () => {
    const phone = await startTestStore();
    const pick = phone.todayPick;

    await phone.restart();

    expect(phone.todayPick).toEqual(pick);
  });

  test('is renewed when the clock passes midnight in the foreground', async () => {
    const phone = await startTestStore();

    phone.services.setNow('2027-01-15T00:00:00');
    phone.state.refreshClock();
    await waitUntilIdle();

    expect(phone.todayPick?.date).toBe('2027-01-15');
  });

  test('is reused when its date comes round again', async () => {
    const phone = await startTestStore();
    const pick = phone.todayPick;
    await phone.resumeAt('2027-01-15T00:30:00');

    await phone.resumeAt('2027-01-14T19:00:00');

    expect(phone.todayPick).toEqual(pick);
  });

  test('is made again, at its effort, if the catalogue lacks its adventure', async () => {
    const services = createTestServices();
    const adventure = createAdventure('from-a-later-version', { effort: 'steady' });
    const change = { date: '2027-01-14', previous: undefined, adventure, now: services.getNow() };
    await seedStorage(services.storage, [{ type: 'dailyPick', data: createOfferedPick(change) }]);

    const phone = await launchTestStore(services);

    expect(phone.todayAdventure?.effort).toBe('steady');
  });

  test('reports a failed write, and recovers on a retry', async () => {
    const phone = await startTestStore();
    phone.services.storage.beforeWrite = () => Promise.reject(new Error('Disk full'));
    await phone.resumeAt('2027-01-15T09:00:00');
    expect(phone.state.pickFailure).toBe('writeFailed');

    phone.services.storage.beforeWrite = () => {};
    await phone.state.ensureTodayPick();

    expect(phone.state.pickFailure).toBeNull();
    expect(phone.todayAdventure).not.toBeNull();
  });

  test('reports that nothing is eligible, and recovers when something is', async () => {
    const phone = await startTestStore();
    await hideAllExcept(phone);
    expect(phone.state.pickFailure).toBe('noneEligible');

    await phone.state.setAdventureHidden('social-gentle-3', false);
    await waitUntilIdle();

    expect(phone.state.pickFailure).toBeNull();
    expect(phone.todayAdventure?.id).toBe('social-gentle-3');
  });
});

describe('swapping', () => {
  test('shows every eligible adventure before repeating one', async () => {
    const phone = await startTestStore();
    const offeredIds = new Set([phone.todayAdventure?.id]);

    for (let swapCount = 0; swapCount < 29; swapCount += 1) {
      await phone.state.swapAdventure();
      offeredIds.add(phone.todayAdventure?.id);
    }

    expect(offeredIds.size).toBe(30);
    expect(phone.todayPick?.swapCount).toBe(29);
  });

  test('keeps the card when nothing else is eligible', async () => {
    const phone = await startTestStore();
    const adventure = phone.todayAdventure;
    await hideAllExcept(phone, adventure?.id);

    expect(await phone.state.swapAdventure()).toBe('noneEligible');
    expect(phone.todayAdventure).toBe(adventure);
  });

  test('keeps the card when the write fails', async () => {
    const phone = await startTestStore();
    const adventure = phone.todayAdventure;
    phone.failNextWrite();

    await expect(phone.state.swapAdventure()).rejects.toThrow('Simulated write failure');
    expect(phone.todayAdventure).toBe(adventure);
  });

  test('can be undone once', async () => {
    const phone = await startTestStore();
    const adventure = phone.todayAdventure;
    await phone.state.swapAdventure();

    expect(await phone.state.undoSwap()).toBe('changed');
    expect(await phone.state.undoSwap()).toBe('unchanged');
    expect(phone.todayAdventure).toBe(adventure);
  });

  test('cannot be undone on the next day', async () => {
    const phone = await startTestStore();
    await phone.state.swapAdventure();
    await phone.resumeAt('2027-01-15T09:00:00');

    expect(await phone.state.undoSwap()).toBe('unchanged');
  });

  test('cannot be undone to an adventure that is now hidden', async () => {
    const phone = await startTestStore();
    const adventureId = phone.todayAdventure!.id;
    await phone.state.swapAdventure();
    await phone.state.setAdventureHidden(adventureId, true);

    expect(await phone.state.undoSwap()).toBe('unchanged');
  });

  test('can be undone to an adventure that the user chose against a filter', async () => {
    const phone = await startTestStore();
    await phone.state.updateSettings({ seatedOnly: true });
    await phone.state.chooseAdventure(getAdventure('physical-gentle-0'));
    await phone.state.swapAdventure();

    await phone.state.undoSwap();
    await waitUntilIdle();

    expect(phone.todayAdventure?.id).toBe('physical-gentle-0');
  });
});

describe('an effort chip', () => {
  test('picks at that effort and is not a swap', async () => {
    const phone = await startTestStore();

    await phone.state.changeEffort('challenge');

    expect(phone.todayAdventure?.effort).toBe('challenge');
    expect(phone.todayPick?.swapCount).toBe(0);
  });

  test('does nothing when it is already selected', async () => {
    const phone = await startTestStore();

    expect(await phone.state.changeEffort('gentle')).toBe('unchanged');
  });

  test("holds for today's swaps and not for tomorrow", async () => {
    const phone = await startTestStore();
    await phone.state.changeEffort('steady');

    await phone.state.swapAdventure();
    expect(phone.todayAdventure?.effort).toBe('steady');

    await phone.resumeAt('2027-01-15T09:00:00');
    expect(phone.todayAdventure?.effort).toBe('gentle');
  });
});

describe('"Do this today"', () => {
  test('replaces the pick and its effort, whatever the filters say', async () => {
    const phone = await startTestStore();
    await phone.state.updateSettings({ seatedOnly: true });

    await phone.state.chooseAdventure(getAdventure('mental-challenge-0'));
    await phone.restart();

    expect(phone.todayPick).toMatchObject({
      adventureId: 'mental-challenge-0',
      effort: 'challenge',
    });
  });

  test('refuses a pack adventure for a free user', async () => {
    const phone = await startTestStore();

    const result = await phone.state.chooseAdventure(getAdventure('garden-mental-gentle'));

    expect(result).toBe('unchanged');
  });
});

test("nothing changes the pick after today's completion", async () => {
  const phone = await startTestStore();
  await phone.state.swapAdventure();
  await phone.complete();

  const results = [
    await phone.state.swapAdventure(),
    await phone.state.undoSwap(),
    await phone.state.changeEffort('steady'),
    await phone.state.chooseAdventure(getAdventure('mental-steady-2')),
  ];

  expect(results).toEqual(['unchanged', 'unchanged', 'unchanged', 'unchanged']);
});
