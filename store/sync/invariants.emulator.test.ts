import { seedStorage } from '@/dev/seedStorage';
import { listDates } from '@/domain/dates';
import type { TypedData } from '@/domain/syncRecord';
import { adminFirestore } from '@/functions/testing/emulatorUsers';
import { connectToEmulators, createUniqueEmail } from '@/testing/connectToEmulators';
import { createCompletion } from '@/testing/createCompletion';
import { createTestDevice, type TestDevice } from '@/testing/createTestDevice';

/** Signs up on one phone, backs up `notes`, and returns that phone and a way to add more. */
async function createAccount(notes: string[] = []) {
  const email = createUniqueEmail();
  const phone = await createTestDevice(connectToEmulators());
  for (const note of notes) await phone.addNote(note);
  await phone.signUp(email);
  async function addPhone(options: { now?: string } = {}) {
    const otherPhone = await createTestDevice(connectToEmulators(), options);
    await otherPhone.signIn(email);
    return otherPhone;
  }
  return { email, phone, addPhone, document: adminFirestore.doc(`users/${phone.state.user!.id}`) };
}

async function syncInOrder(phones: TestDevice[]) {
  for (const phone of phones) await phone.syncRecords();
}

describe('invariant 1: a confirmed save survives a restart and a crash between any two writes', () => {
  it.each([0, 1, 2, 3])('with a crash after %i writes of the next sync', async (writeCount) => {
    const { phone, addPhone } = await createAccount();
    const otherPhone = await addPhone();
    await otherPhone.addNote('December', '2026-12-01');
    await otherPhone.syncRecords();
    await phone.addNote('Confirmed');

    phone.crashAfterWrites(writeCount);
    await phone.syncRecords();
    expect(phone.state.syncFailure).toBe('writeFailed');
    await phone.restart();

    expect(phone.listNotes()).toEqual(['Confirmed', 'December']);
    expect(phone.state.pendingRecordCount).toBe(0);
  });
});

describe('invariant 2: phones converge in any order of delivery', () => {
  it.each(['earlier', 'later'])('with the %s edit delivered first', async (firstEdit) => {
    const { phone, addPhone } = await createAccount(['Original']);
    const otherPhone = await addPhone();
    phone.services.setNow('2027-01-14T10:00:00');
    otherPhone.services.setNow('2027-01-14T11:00:00');
    await phone.editNote('Original', 'Earlier');
    await otherPhone.editNote('Original', 'Later');

    const phones = firstEdit === 'earlier' ? [phone, otherPhone] : [otherPhone, phone];
    await syncInOrder([...phones, ...phones]);

    expect(phone.listNotes()).toEqual(['Later']);
    expect(otherPhone.getRecordsByKey()).toEqual(phone.getRecordsByKey());
  });
});

it('invariant 3: repeating a request changes nothing', async () => {
  const { phone, document } = await createAccount();
  await phone.addNote('Sent twice');
  phone.network.dropNextResponse();
  await phone.syncRecords();
  const countersAfterFirstRequest = (await document.get()).data();

  await phone.syncRecords();

  expect(phone.network.requests.at(-1)).toEqual(phone.network.requests.at(-2));
  expect((await document.get()).data()).toEqual(countersAfterFirstRequest);
  expect(phone.listNotes()).toEqual(['Sent twice']);
  expect(phone.state.pendingRecordCount).toBe(0);
});

it('invariant 4: an edit made during a request stays queued', async () => {
  const { phone, addPhone } = await createAccount();
  await phone.addNote('Before');
  const response = phone.network.holdNextResponse();
  phone.network.failNextRequest();
  const sync = phone.syncRecords();
  await response.whenHeld;

  await phone.editNote('Before', 'During');
  response.release();
  await sync;

  expect(phone.listNotes()).toEqual(['During']);
  expect(phone.state.pendingCompletionCount).toBe(1);
  await phone.syncRecords();
  expect((await addPhone()).listNotes()).toEqual(['During']);
});

describe('invariant 5: a timeout, refusal or 401 keeps the queue and all local data', () => {
  it.each(['unreachable', 'recordLimitExceeded', 'invalidToken'] as const)(
    'after %s',
    async (code) => {
      const { phone } = await createAccount(['Backed up']);
      await phone.addNote('Waiting');
      const storedValues = new Map(phone.services.storage.values);

      phone.network.failNextRequest(code);
      await phone.syncRecords();

      expect(phone.state).toMatchObject({ syncFailure: code, pendingCompletionCount: 1 });
      expect(phone.services.storage.values).toEqual(storedValues);
    },
  );
});

it('invariant 6: a copy with an earlier updatedAt never restores a deleted completion', async () => {
  const { phone, addPhone } = await createAccount(['Original']);
  const stalePhone = await addPhone({ now: '2027-01-14T10:00:00' });
  await stalePhone.editNote('Original', 'Edited before the deletion');
  phone.services.setNow('2027-01-14T11:00:00');
  await phone.deleteNote('Original');

  await syncInOrder([phone, stalePhone, phone]);

  expect(phone.listNotes()).toEqual([]);
  expect(stalePhone.listNotes()).toEqual([]);
});

describe('invariant 7: an empty or rolled-back server never erases local history, and is refilled', () => {
  it('with an empty server', async () => {
    const { phone, addPhone, document } = await createAccount(['First', 'Second']);
    await adminFirestore.recursiveDelete(document);

    await phone.syncRecords();

    expect(phone.listNotes()).toEqual(['First', 'Second']);
    expect((await addPhone()).listNotes()).toEqual(['First', 'Second']);
  });

  it('with a server restored from an older backup', async () => {
    const { phone, addPhone, document } = await createAccount(['Older']);
    const backup = [await document.get(), ...(await document.collection('records').get()).docs];
    await phone.editNote('Older', 'Newer');
    await phone.addNote('Added');
    await phone.syncRecords();
    await adminFirestore.recursiveDelete(document);
    await Promise.all(backup.map((snapshot) => snapshot.ref.set(snapshot.data()!)));
    await document.update({ epoch: 'changed-by-the-operator' });

    await phone.syncRecords();

    expect(phone.listNotes()).toEqual(['Added', 'Newer']);
    expect((await addPhone()).listNotes()).toEqual(['Added', 'Newer']);
  });
});

it('invariant 8: rejected records, however many, never block the others', async () => {
  const { phone, addPhone } = await createAccount();
  const invalidRecords = listDates('2020-01-01', 450).map((date): TypedData => ({
    type: 'completion',
    data: createCompletion(date, { minutes: 0 }),
  }));
  const validRecord: TypedData = {
    type: 'completion',
    data: createCompletion('2027-02-01', { note: 'Last in the queue' }),
  };
  await seedStorage(phone.services.storage, [...invalidRecords, validRecord]);

  await phone.restart();

  expect(phone.state).toMatchObject({ syncFailure: 'recordsRejected', pendingRecordCount: 450 });
  expect((await addPhone()).listNotes()).toEqual(['Last in the queue']);
});

describe('invariant 9: a wrong clock neither stalls sync nor loses a later edit', () => {
  it('keeps a note edited on a phone whose clock is an hour behind', async () => {
    const { phone, addPhone } = await createAccount(['Written at 09:30']);
    const slowPhone = await addPhone({ now: '2027-01-14T08:30:00' });
    await slowPhone.editNote('Written at 09:30', 'Edited afterwards');

    await syncInOrder([slowPhone, phone]);

    expect(phone.listNotes()).toEqual(['Edited afterwards']);
  });

  it('exchanges changes with a phone whose clock is years ahead', async () => {
    const { phone, addPhone } = await createAccount(['Original']);
    const fastPhone = await addPhone({ now: '2035-01-14T09:30:00' });
    await fastPhone.editNote('Original', 'Edited in 2035');
    await syncInOrder([fastPhone, phone]);
    await phone.editNote('Edited in 2035', 'Edited afterwards');
    await phone.addNote('Added afterwards');

    await syncInOrder([phone, fastPhone]);

    expect(fastPhone.listNotes()).toEqual(['Added afterwards', 'Edited afterwards']);
  });
});

it("invariant 10: one account's records are never uploaded for another without asking", async () => {
  const { phone } = await createAccount(['Backed up']);
  const otherAccount = await createAccount();
  await phone.state.signOut();
  await phone.addNote('Waiting');
  phone.network.requests.length = 0;

  await phone.signIn(otherAccount.email);
  await phone.restart();
  await phone.syncRecords();

  expect(phone.network.requests).toEqual([]);
  expect((await otherAccount.addPhone()).listNotes()).toEqual([]);
});
