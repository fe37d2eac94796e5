import { captureCrashPoints, launchAfterCrash } from '@/testing/crashPoints';
import { loadStorageFixture } from '@/testing/loadStorageFixture';
import { launchTestStore, type TestStore } from '@/testing/startTestStore';

import { readStorage } from './readStorage';

jest.mock('@/catalogue', () => jest.requireActual('@/testing/testCatalogue'));

const MONTH_KEY = 'daylark:records:2026-12';
const CORRUPT_TEXT = '{"version":1,"value":[{"type":"compl';

function createCorruptServices(key: string, text = CORRUPT_TEXT) {
  const services = loadStorageFixture();
  services.storage.values.set(key, text);
  return services;
}

function listQuarantinedValues({ services }: TestStore) {
  return [...services.storage.values]
    .filter(([key]) => key.startsWith('daylark:quarantine:'))
    .map(([, text]) => text);
}

describe('a corrupt month', () => {
  test.each([
    CORRUPT_TEXT,
    '',
    'null',
    '[]',
    '{"value":[]}',
    '{"version":1,"value":{}}',
    '{"version":1,"value":[null]}',
  ])('holding %p is quarantined and reported, and the rest loads', async (text) => {
    const phone = await launchTestStore(createCorruptServices(MONTH_KEY, text));

    expect(listQuarantinedValues(phone)).toEqual([text]);
    expect(phone.state).toMatchObject({
      loadStatus: 'ready',
      hasCorruptValues: true,
      history: { dates: ['2027-01-13'] },
      syncCursor: { epoch: null, cursor: 0 },
    });
  });

  test('is reported only once', async () => {
    const phone = await launchTestStore(createCorruptServices(MONTH_KEY));

    await phone.restart();

    expect(phone.state.hasCorruptValues).toBe(false);
  });

  test('is copied, then the cursor is reset, then it is cleared', async () => {
    const { storage } = createCorruptServices(MONTH_KEY);

    const { writtenKeys } = await captureCrashPoints(storage, () =>
      readStorage(storage, new Date(5)),
    );

    expect(writtenKeys).toEqual([
      'daylark:quarantine:5:daylark:records:2026-12',
      'daylark:syncCursor',
      'daylark:records:2026-12',
    ]);
  });

  test('keeps its copy and a reset cursor after a crash between any two writes', async () => {
    const { storage } = createCorruptServices(MONTH_KEY);
    const { snapshots } = await captureCrashPoints(storage, () =>
      readStorage(storage, new Date(5)),
    );

    for (const snapshot of snapshots) {
      const phone = await launchAfterCrash(snapshot);

      expect(listQuarantinedValues(phone)).toContain(CORRUPT_TEXT);
      expect(phone.state.syncCursor.cursor).toBe(0);
    }
  });

  test('is not cleared if the copy cannot be written', async () => {
    const services = createCorruptServices(MONTH_KEY);
    services.storage.beforeWrite = (key) => {
      if (key.includes('quarantine')) throw new Error('Disk full');
    };

    const { state } = await launchTestStore(services);

    expect(state.loadStatus).toBe('readFailed');
    expect(services.storage.values.get(MONTH_KEY)).toBe(CORRUPT_TEXT);
  });
});

test('a corrupt account link means an unknown owner, after a crash at any point', async () => {
  const { storage } = createCorruptServices('daylark:accountLink');
  const { snapshots } = await captureCrashPoints(storage, () => readStorage(storage, new Date(5)));

  for (const snapshot of snapshots) {
    const { state } = await launchAfterCrash(snapshot);

    expect(state.accountLink).toMatchObject({ userId: null, isOwnerUnknown: true });
  }
});

test("leaves another library's keys alone", async () => {
  const { state } = await launchTestStore(createCorruptServices('firebase:authUser'));

  expect(state.hasCorruptValues).toBe(false);
});
