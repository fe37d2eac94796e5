import { listDates } from '@/domain/dates';
import { DEFAULT_SETTINGS } from '@/domain/records';
import { type SyncRecord, toSyncRecord } from '@/domain/syncRecord';
import { createCompletion } from '@/testing/createCompletion';
import { createFakeBackend } from '@/testing/createFakeBackend';
import { createTestDevice, TEST_PASSWORD, type TestDevice } from '@/testing/createTestDevice';

const EMAIL = 'ada@example.com';
const CLOUD_SETTINGS = toSyncRecord({
  type: 'settings',
  data: { ...DEFAULT_SETTINGS, textSize: 'xlarge', updatedAt: '2026-06-01T08:00:00.000Z' },
});

function createNoteRecord(note: string, date = '2026-12-01') {
  return toSyncRecord({ type: 'completion', data: createCompletion(date, { note }) });
}

/** Returns a guest's phone, and a backup that it restores two records at a time. */
async function createPhone(cloudRecords: SyncRecord[] = []) {
  const backend = createFakeBackend({ pageSize: 2 });
  backend.addAccount(EMAIL, TEST_PASSWORD, cloudRecords);
  return { backend, phone: await createTestDevice(backend.connect()) };
}

async function createSignedInPhone(cloudRecords: SyncRecord[] = []) {
  const { backend, phone } = await createPhone(cloudRecords);
  await phone.signIn(EMAIL);
  phone.network.requests.length = 0;
  return { backend, phone };
}

function listRoutes(phone: TestDevice) {
  return phone.network.requests.map(({ route }) => route);
}

function recordWrittenKeys(phone: TestDevice) {
  const keys: string[] = [];
  phone.services.storage.beforeWrite = (key) => void keys.push(key.replace('daylark:', ''));
  return keys;
}

describe('when a sync runs', () => {
  it("makes no request from a guest's phone", async () => {
    const { phone } = await createPhone();

    await phone.addNote('Private');
    await phone.state.resume();
    phone.services.connectivity.setOnline(false);
    phone.services.connectivity.setOnline(true);
    await jest.runAllTimersAsync();

    expect(listRoutes(phone)).toEqual([]);
  });

  it.each<[string, (phone: TestDevice) => unknown]>([
    ['launch', (phone) => phone.restart()],
    ['return to the foreground', (phone) => phone.state.resume()],
    ['reconnect', (phone) => [false, true].forEach(phone.services.connectivity.setOnline)],
  ])('makes one request on %s with nothing new', async (_name, trigger) => {
    const { phone } = await createSignedInPhone();

    await trigger(phone);
    await jest.runAllTimersAsync();

    expect(listRoutes(phone)).toEqual(['sync']);
  });

  it('sends changes made close together in one request, two seconds after the last', async () => {
    const { backend, phone } = await createSignedInPhone();
    await phone.addNote('First');
    await jest.advanceTimersByTimeAsync(1_500);
    await phone.editNote('First', 'Second');

    await jest.advanceTimersByTimeAsync(1_999);
    expect(listRoutes(phone)).toEqual([]);
    await jest.runAllTimersAsync();

    expect(listRoutes(phone)).toEqual(['sync']);
    expect(backend.listNotes(EMAIL)).toEqual(['Second']);
  });

  it('runs one sync at a time, and one more for every call made meanwhile', async () => {
    const { phone } = await createSignedInPhone();
    const response = phone.network.holdNextResponse();
    void phone.syncRecords();
    await response.whenHeld;

    const laterSyncs = [phone.syncRecords(), phone.syncRecords()];
    await jest.runAllTimersAsync();
    expect(listRoutes(phone)).toEqual(['sync']);
    response.release();
    await Promise.all(laterSyncs);

    expect(listRoutes(phone)).toEqual(['sync', 'sync']);
  });

  it('leaves no timer once the store is stopped', async () => {
    const { phone } = await createSignedInPhone();
    await phone.addNote('Waiting');

    phone.stop();

    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('the first sync', () => {
  it('stores the owner before the first request', async () => {
    const { phone } = await createPhone();
    phone.network.failNextRequest();

    await phone.signIn(EMAIL);

    expect(phone.state.accountLink).toMatchObject({ userId: phone.state.user?.id, email: EMAIL });
  });

  it('resumes an interrupted restore after a restart, before any upload', async () => {
    const cloudRecords = ['1', '2', '3'].map((note) => createNoteRecord(note));
    const { phone } = await createPhone([...cloudRecords, CLOUD_SETTINGS]);
    phone.network.passNextRequest();
    phone.network.failNextRequest();
    await phone.signIn(EMAIL);
    phone.network.requests.length = 0;

    await phone.restart();

    expect(phone.network.requests).toMatchObject([
      { route: 'restore', cursor: 2 },
      { route: 'sync' },
    ]);
    expect(phone.listNotes()).toEqual(['1', '2', '3']);
    expect(phone.state.settings.textSize).toBe('xlarge');
  });

  it('starts the restore again if the epoch changes between its pages', async () => {
    const { backend, phone } = await createPhone(
      ['1', '2', '3'].map((note) => createNoteRecord(note)),
    );
    phone.network.passNextRequest();
    phone.network.failNextRequest();
    await phone.signIn(EMAIL);
    Object.assign(backend.accounts.get(EMAIL)!, { epoch: 'new', log: [createNoteRecord('4')] });

    await phone.syncRecords();

    expect(phone.listNotes()).toEqual(['1', '2', '4']);
    expect(backend.listNotes(EMAIL)).toEqual(['1', '2', '4']);
  });

  it.each([
    ["keeps the cloud's settings over Onboarding's", [CLOUD_SETTINGS], 'xlarge'],
    ["uploads Onboarding's settings when the cloud has none", [], 'large'],
  ])('%s', async (_name, cloudRecords, expectedTextSize) => {
    const backend = createFakeBackend();
    backend.addAccount(EMAIL, TEST_PASSWORD, cloudRecords);
    const phone = await createTestDevice(backend.connect(), { records: null });
    await phone.state.updateSettings({ textSize: 'large' });

    await phone.signIn(EMAIL);

    expect(phone.state.settings.textSize).toBe(expectedTextSize);
    expect(phone.state.settings.updatedAt).not.toBe('1970-01-01T00:00:00.000Z');
    expect(backend.listRecords(EMAIL).map(({ data }) => data)).toEqual([phone.state.settings]);
  });

  it('reports progress through the restore and the upload', async () => {
    // With today's pick and the settings, these fill two requests exactly.
    const records = listDates('2025-01-01', 398).map((date) => createNoteRecord('', date));
    const phone = await createTestDevice(createFakeBackend().connect(), { records });
    const reports = new Set();
    phone.store.subscribe(({ syncProgress }) => syncProgress && reports.add(syncProgress));

    await phone.signUp(EMAIL);

    expect([...reports]).toEqual([
      { phase: 'restore' },
      { phase: 'upload', completedFraction: 0 },
      { phase: 'upload', completedFraction: 0.5 },
    ]);
  });
});

describe('receiving records', () => {
  it('ignores invalid records and keeps the rest of their page', async () => {
    const { phone } = await createSignedInPhone([
      createNoteRecord('x'.repeat(281)),
      createNoteRecord('Valid'),
      { type: 'photo', id: '1', data: {} } as unknown as SyncRecord,
    ]);

    expect(phone.listNotes()).toEqual(['Valid']);
    expect(phone.state.syncFailure).toBeNull();
  });

  it("never replaces another phone's choice with a pick that the app made unasked", async () => {
    const { backend, phone } = await createSignedInPhone();
    await phone.state.swapAdventure();
    await phone.syncRecords();
    const laterPhone = await createTestDevice(backend.connect(), { now: '2027-01-14T18:00:00' });

    await laterPhone.signIn(EMAIL);

    expect(laterPhone.state.dailyPicks.get('2027-01-14')?.swapCount).toBe(1);
  });

  it('refills a corrupt month from the backup', async () => {
    const { phone } = await createSignedInPhone([createNoteRecord('December')]);
    phone.services.storage.values.set('daylark:records:2026-12', '{"vers');

    await phone.restart();

    expect(phone.listNotes()).toEqual(['December']);
    expect(phone.state.pendingRecordCount).toBe(0);
  });
});

describe('write order', () => {
  it('writes records before the cursor', async () => {
    const { backend, phone } = await createSignedInPhone();
    backend.accounts.get(EMAIL)!.log.push(createNoteRecord('From another phone'));
    const keys = recordWrittenKeys(phone);

    await phone.syncRecords();

    expect(keys).toEqual(['records:2026-12', 'syncCursor']);
  });

  it.each([0, 1, 2, 3, 4, 5, 6])(
    'refills the server after a 409 and a crash %i writes later',
    async (writeCount) => {
      const { backend, phone } = await createSignedInPhone([createNoteRecord('December')]);
      Object.assign(backend.accounts.get(EMAIL)!, { epoch: 'new', log: [] });

      phone.crashAfterWrites(writeCount);
      await phone.syncRecords();
      await phone.restart();

      expect(backend.listNotes(EMAIL)).toEqual(['December']);
    },
  );

  it('marks every record pending before it clears the cursor on a 409', async () => {
    const { phone } = await createSignedInPhone([createNoteRecord('December')]);
    const keys = recordWrittenKeys(phone);
    phone.network.failNextRequest('epochMismatch');
    phone.network.failNextRequest();

    await phone.syncRecords();

    expect(keys.slice(-2)).toEqual(['accountLink', 'syncCursor']);
    expect(phone.state).toMatchObject({ pendingRecordCount: 3, syncCursor: { epoch: null } });
  });
});

describe('a restore in flight', () => {
  async function holdRestore() {
    const { backend, phone } = await createPhone([createNoteRecord('Private')]);
    const response = phone.network.holdNextResponse();
    await phone.state.signIn(EMAIL, TEST_PASSWORD);
    await response.whenHeld;
    return { backend, phone, response };
  }

  it.each<[string, (phone: TestDevice) => Promise<void>]>([
    ['sign-out', (phone) => phone.state.signOut()],
    ['a change of account', (phone) => phone.signUp('grace@example.com')],
    ['a wipe', (phone) => phone.state.deleteLocalData()],
  ])('is dropped if it arrives after %s', async (_name, interrupt) => {
    const { phone, response } = await holdRestore();

    await interrupt(phone);
    response.release();
    await phone.waitUntilIdle();

    expect(phone.listNotes()).toEqual([]);
    expect(phone.state).toMatchObject({ syncCursor: { epoch: null }, syncFailure: null });
  });

  it('is dropped if sign-out begins while it waits for a slow save', async () => {
    const { phone, response } = await holdRestore();
    const writeDelay = new Promise<void>((resolve) => setTimeout(resolve, 1_000));
    phone.services.storage.beforeWrite = () => writeDelay;
    const save = phone.addNote('Slow save');
    response.release();
    await jest.advanceTimersByTimeAsync(500);

    const signOut = phone.state.signOut();
    await jest.advanceTimersByTimeAsync(500);
    await Promise.all([save, signOut]);

    expect(phone.listNotes()).toEqual(['Slow save']);
  });
});
