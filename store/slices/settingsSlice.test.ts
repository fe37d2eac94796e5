import { launchTestStore, startTestStore, waitUntilIdle } from '@/testing/startTestStore';
import { getAdventure } from '@/testing/testCatalogue';

jest.mock('@/catalogue', () => jest.requireActual('@/testing/testCatalogue'));

const notSeated = getAdventure('physical-gentle-0');
const notAtHome = getAdventure('physical-gentle-1');

describe('settings', () => {
  test('chosen in Onboarding are stamped 1970, so they lose to a backup', async () => {
    const phone = await launchTestStore();

    await phone.state.updateSettings({ textSize: 'xlarge' });
    await phone.state.acceptDisclaimer();
    await phone.restart();

    expect(phone.state.settings).toMatchObject({
      textSize: 'xlarge',
      updatedAt: '1970-01-01T00:00:00.000Z',
    });
  });

  test('changed later are stamped with the time', async () => {
    const phone = await startTestStore();

    await phone.state.updateSettings({ highContrast: true });

    expect(phone.state.settings.updatedAt).toBe(new Date('2027-01-14T09:30:00').toISOString());
  });

  test('changed at the same moment are both kept', async () => {
    const phone = await startTestStore();

    await Promise.all([
      phone.state.updateSettings({ appearance: 'dark' }),
      phone.state.updateSettings({ speechRate: 0.75 }),
    ]);

    expect(phone.state.settings).toMatchObject({ appearance: 'dark', speechRate: 0.75 });
  });

  test('apply a new default effort from tomorrow', async () => {
    const phone = await startTestStore();

    await phone.state.updateSettings({ defaultEffort: 'challenge' });
    await waitUntilIdle();
    expect(phone.todayAdventure?.effort).toBe('gentle');

    await phone.resumeAt('2027-01-15T09:00:00');
    expect(phone.todayAdventure?.effort).toBe('challenge');
  });
});

describe('turning on a filter', () => {
  test.each([
    ['seatedOnly', notSeated, { isSeated: true }],
    ['atHomeOnly', notAtHome, { isAtHome: true }],
  ])("%s replaces today's unsuitable pick at once", async (filter, adventure, expected) => {
    const phone = await startTestStore();
    await phone.state.chooseAdventure(adventure);

    await phone.state.updateSettings({ [filter]: true });

    expect(phone.todayAdventure).toMatchObject(expected);
  });

  test('keeps a suitable pick', async () => {
    const phone = await startTestStore();
    await phone.state.chooseAdventure(notAtHome);

    await phone.state.updateSettings({ seatedOnly: true });
    await waitUntilIdle();

    expect(phone.todayAdventure).toBe(notAtHome);
  });

  test('keeps a completed pick', async () => {
    const phone = await startTestStore();
    await phone.complete({ adventure: notSeated });

    await phone.state.updateSettings({ seatedOnly: true });
    await waitUntilIdle();

    expect(phone.todayPick?.adventureId).toBe(notSeated.id);
  });
});

describe('hiding an adventure', () => {
  test('replaces it on the card without counting a swap', async () => {
    const phone = await startTestStore();
    const adventureId = phone.todayAdventure!.id;

    await phone.state.setAdventureHidden(adventureId, true);
    await waitUntilIdle();

    expect(phone.todayPick?.adventureId).not.toBe(adventureId);
    expect(phone.todayPick?.swapCount).toBe(0);
  });

  test('replaces it even if the user chose it', async () => {
    const phone = await startTestStore();
    await phone.state.chooseAdventure(notSeated);

    await phone.state.setAdventureHidden(notSeated.id, true);

    expect(phone.todayPick?.adventureId).not.toBe(notSeated.id);
  });

  test('lasts across a restart', async () => {
    const phone = await startTestStore();
    await phone.state.setAdventureHidden('mental-steady-2', true);

    await phone.restart();

    expect([...phone.state.hiddenAdventureIds]).toEqual(['mental-steady-2']);
  });

  test('is undone by a later record, even within the same millisecond', async () => {
    const phone = await startTestStore();
    await phone.state.setAdventureHidden('mental-steady-2', true);

    await phone.state.setAdventureHidden('mental-steady-2', false);

    expect(phone.state.listAllRecords().find(({ id }) => id === 'mental-steady-2')?.data).toEqual({
      adventureId: 'mental-steady-2',
      hidden: false,
      updatedAt: new Date('2027-01-14T09:30:00.001').toISOString(),
    });
  });
});
