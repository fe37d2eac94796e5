import { captureCrashPoints, launchAfterCrash } from '@/testing/crashPoints';
import { createCompletion } from '@/testing/createCompletion';
import { loadStorageFixture } from '@/testing/loadStorageFixture';
import { launchTestStore, startTestStore, waitUntilIdle } from '@/testing/startTestStore';

jest.mock('@/catalogue', () => jest.requireActual('@/testing/testCatalogue'));

test("lists a free user's locked records too, without the pending flag", async () => {
  const data = createCompletion('2020-01-01', { note: '<b>Tea</b> &\n"Zoë" 🌷' });
  const phone = await startTestStore({ completions: [data] });

  expect(phone.state.listAllRecords()).toContainEqual({ type: 'completion', id: data.id, data });
});

describe('"Delete all my data"', () => {
  async function wipePhone() {
    const phone = await launchTestStore(loadStorageFixture());
    phone.services.storage.values.set('daylark:quarantine:1:daylark:records:2026-11', 'A note');
    const crashPoints = await captureCrashPoints(phone.services.storage, () =>
      phone.state.deleteLocalData(),
    );
    await waitUntilIdle();
    return { phone, ...crashPoints };
  }

  test('returns to Onboarding with no records', async () => {
    const { phone } = await wipePhone();

    expect(phone.state.deviceSettings.disclaimerAccepted).toBe(false);
    expect(phone.state.listAllRecords()).toEqual([]);
  });

  test('leaves only the subscription, fetched again, in storage', async () => {
    const { phone } = await wipePhone();

    expect([...phone.services.storage.values.keys()]).toEqual(['daylark:entitlement']);
    expect(phone.state.isPremium).toBe(true);
  });

  test('signs out, cancels reminders, removes shared files and uploads nothing', async () => {
    const { auth, reminders, sharing, syncApi } = (await wipePhone()).phone.services;

    expect(auth.signOut).toHaveBeenCalled();
    expect(reminders.scheduled).toBeNull();
    expect(sharing.removeTemporaryFiles).toHaveBeenCalled();
    expect(syncApi.sync).not.toHaveBeenCalled();
  });

  test('resets the cursor first and removes the account link last', async () => {
    const { writtenKeys } = await wipePhone();
    const wipedKeys = writtenKeys.filter((key) => key !== 'daylark:entitlement');

    expect([wipedKeys[0], wipedKeys.at(-1)]).toEqual(['daylark:syncCursor', 'daylark:accountLink']);
  });

  test("never leaves a record as a guest's, or a gap behind the cursor, after a crash", async () => {
    const { snapshots } = await wipePhone();
    const states = [];
    for (const snapshot of snapshots) states.push((await launchAfterCrash(snapshot)).state);

    const guestStates = states.filter(({ accountLink }) => accountLink.userId === null);
    const syncedStates = states.filter(({ syncCursor }) => syncCursor.cursor > 0);

    expect(guestStates.flatMap((state) => state.listAllRecords())).toEqual([]);
    expect(syncedStates.map((state) => state.listAllRecords().length)).toEqual([7]);
  });

  test('wipes the records although the reminder cannot be cancelled', async () => {
    const phone = await launchTestStore(loadStorageFixture());
    jest.spyOn(phone.services.reminders, 'cancel').mockRejectedValue(new Error('Unavailable'));

    await phone.state.deleteLocalData();

    expect(phone.state.listAllRecords()).toEqual([]);
  });

  test('can be retried after a failed write', async () => {
    const phone = await launchTestStore(loadStorageFixture());
    phone.failNextWrite('records:2027-01');
    await expect(phone.state.deleteLocalData()).rejects.toThrow('Simulated write failure');

    await phone.state.deleteLocalData();
    await phone.restart();

    expect(phone.state.listAllRecords()).toEqual([]);
  });

  test('that fails partway leaves on screen only what is still stored', async () => {
    const phone = await launchTestStore(loadStorageFixture());
    phone.failNextWrite('records:2027-01');
    await expect(phone.state.deleteLocalData()).rejects.toThrow('Simulated write failure');
    const shownDates = phone.state.history.dates;

    await phone.restart();

    expect(shownDates).toEqual(phone.state.history.dates);
  });
});
