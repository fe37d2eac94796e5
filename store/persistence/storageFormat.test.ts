import { findInvalidField } from '@/domain/syncRecord';
import { loadStorageFixture } from '@/testing/loadStorageFixture';
import { launchTestStore } from '@/testing/startTestStore';

jest.mock('@/catalogue', () => jest.requireActual('@/testing/testCatalogue'));

describe('stored data in format 1', () => {
  test('opens with its history', async () => {
    const { state } = await launchTestStore(loadStorageFixture());

    expect(state.history.completions).toMatchObject([
      { date: '2026-12-31', mood: 'great', note: '<b>Tea</b> & "Zoë" 🌷\nSecond line' },
      { date: '2027-01-13', mood: 'good', note: 'Lovely walk' },
    ]);
    expect([...state.milestones.keys()]).toEqual(['firstDone']);
  });

  test("opens with today's pick and the hidden adventures", async () => {
    const phone = await launchTestStore(loadStorageFixture());

    expect(phone.todayAdventure?.id).toBe('creative-steady-5');
    expect([...phone.state.hiddenAdventureIds]).toEqual(['mental-steady-6']);
  });

  test('opens with its settings, account and queue', async () => {
    const { state } = await launchTestStore(loadStorageFixture());

    expect(state).toMatchObject({
      hasCorruptValues: false,
      settings: { textSize: 'large', appearance: 'dark', seatedOnly: true },
      deviceSettings: { reminderOn: true, disclaimerAccepted: true },
      isPremium: true,
      accountLink: { userId: 'fixture-user' },
      syncCursor: { cursor: 7 },
      pendingRecordCount: 2,
      pendingCompletionCount: 1,
    });
  });

  test('holds only records that the server accepts', async () => {
    const { state } = await launchTestStore(loadStorageFixture());

    expect(state.listAllRecords().map(findInvalidField)).toEqual(Array(7).fill(null));
  });
});

test('data in a later format is reported and left untouched', async () => {
  const services = loadStorageFixture();
  services.storage.values.set('daylark:records:2026-12', 'corrupt');
  services.storage.values.set('daylark:records:2027-01', '{"version":2,"value":{}}');
  const storedValues = new Map(services.storage.values);

  const { state } = await launchTestStore(services);

  expect(state.loadStatus).toBe('unsupportedFormat');
  expect(services.storage.values).toEqual(storedValues);
});
