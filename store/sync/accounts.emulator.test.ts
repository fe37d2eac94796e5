import { adventures } from '@/catalogue';
import { createSampleHistory } from '@/dev/sampleHistory';
import { adminAuth, adminFirestore } from '@/functions/testing/emulatorUsers';
import { connectToEmulators, createUniqueEmail } from '@/testing/connectToEmulators';
import { createTestDevice, TEST_PASSWORD } from '@/testing/createTestDevice';

import { selectAccountStatus } from './accountSelectors';

const FIVE_NOTES = ['1', '2', '3', '4', '5'];

async function createTwoPhones(notes: string[] = []) {
  const email = createUniqueEmail();
  const phoneA = await createTestDevice(connectToEmulators());
  const phoneB = await createTestDevice(connectToEmulators(), { seed: 2 });
  for (const [index, note] of notes.entries()) await phoneA.addNote(note, `2027-01-1${index}`);
  await phoneA.signUp(email);
  return { email, phoneA, phoneB, userId: phoneA.state.user!.id };
}

async function countStoredRecords(userId: string) {
  return (await adminFirestore.collection(`users/${userId}/records`).get()).size;
}

it('acceptance 11: five completions on phone A all appear after signing in on phone B', async () => {
  const { email, phoneA, phoneB } = await createTwoPhones(FIVE_NOTES);

  await phoneB.signIn(email);

  expect(phoneB.listNotes()).toEqual(['1', '2', '3', '4', '5']);
  expect(phoneB.state.history.completions).toEqual(phoneA.state.history.completions);
});

it('gives both phones six completions from five in the cloud and one on the phone', async () => {
  const { email, phoneA, phoneB } = await createTwoPhones(FIVE_NOTES);
  await phoneB.addNote('6');

  await phoneB.signIn(email);
  await phoneA.syncRecords();

  expect(phoneA.listNotes()).toEqual(['1', '2', '3', '4', '5', '6']);
  expect(phoneB.listNotes()).toEqual(['1', '2', '3', '4', '5', '6']);
});

it('brings hidden adventures and both filters to a second phone', async () => {
  const { email, phoneA, phoneB } = await createTwoPhones();
  const { id } = adventures[0]!;
  await phoneA.state.updateSettings({ seatedOnly: true, atHomeOnly: true });
  await phoneA.state.setAdventureHidden(id, true);
  await phoneA.syncRecords();

  await phoneB.signIn(email);

  expect(phoneB.state.settings).toMatchObject({ seatedOnly: true, atHomeOnly: true });
  expect([...phoneB.state.hiddenAdventureIds]).toEqual([id]);
});

it('moves a history that needs several requests each way', async () => {
  const email = createUniqueEmail();
  const records = createSampleHistory({ dayCount: 600, today: '2027-01-14', seed: 1 });
  const phoneA = await createTestDevice(connectToEmulators(), { records });
  const phoneB = await createTestDevice(connectToEmulators());

  await phoneA.signUp(email);
  await phoneB.signIn(email);

  expect(phoneB.network.requests.map(({ route }) => route)).toEqual(['restore', 'restore', 'sync']);
  expect(phoneB.state.history.completions).toEqual(phoneA.state.history.completions);
});

it('asks for sign-in and keeps the queue when the user is disabled on the server', async () => {
  const { phoneA, userId } = await createTwoPhones();
  await phoneA.addNote('Waiting');
  await adminAuth.updateUser(userId, { disabled: true });

  await phoneA.syncRecords();

  expect(selectAccountStatus(phoneA.state)).toBe('sessionExpired');
  expect(phoneA.state.pendingCompletionCount).toBe(1);
});

describe('deleting the account', () => {
  it("removes the backup, the sign-in and the phone's data", async () => {
    const { phoneA, userId } = await createTwoPhones(FIVE_NOTES);

    await phoneA.state.deleteAccount(TEST_PASSWORD);

    expect(await countStoredRecords(userId)).toBe(0);
    await expect(adminAuth.getUser(userId)).rejects.toMatchObject({ code: 'auth/user-not-found' });
    expect(phoneA.state.listAllRecords()).toEqual([]);
  });

  it('leaves a second phone unable to recreate the data', async () => {
    const { email, phoneA, phoneB, userId } = await createTwoPhones(['Shared']);
    await phoneB.signIn(email);
    await phoneA.state.deleteAccount(TEST_PASSWORD);
    await phoneB.addNote('Added after the deletion');

    await phoneB.syncRecords();

    expect(await countStoredRecords(userId)).toBe(0);
    expect(selectAccountStatus(phoneB.state)).toBe('sessionExpired');
    expect(phoneB.listNotes()).toEqual(['Added after the deletion', 'Shared']);
  });

  it('lets a second phone finish a deletion that stopped before the sign-in was removed', async () => {
    const { email, phoneA, phoneB, userId } = await createTwoPhones(['Shared']);
    await phoneB.signIn(email);
    phoneA.network.dropNextResponse();
    await expect(phoneA.state.deleteAccount(TEST_PASSWORD)).rejects.toThrow('unreachable');

    await phoneB.syncRecords();
    expect(selectAccountStatus(phoneB.state)).toBe('deletionIncomplete');
    await phoneB.state.deleteAccount(TEST_PASSWORD);

    await expect(adminAuth.getUser(userId)).rejects.toMatchObject({ code: 'auth/user-not-found' });
  });
});
