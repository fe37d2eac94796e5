import { createSampleHistory } from '@/dev/sampleHistory';
import { DEFAULT_SETTINGS } from '@/domain/records';
import { toSyncRecord } from '@/domain/syncRecord';

import {
  createCompletionRecord,
  createCompletionRecords,
  editRecord,
} from '../testing/createRecords';
import { adminFirestore, createTestUser, type TestUser } from '../testing/emulatorUsers';
import { syncRecords } from './syncRecords';
import { getUserReferences } from './userReferences';

const EARLIER = '2027-01-01T00:00:00.000Z';
const LATER = '2027-02-01T00:00:00.000Z';

let user: TestUser;

beforeEach(async () => {
  user = await createTestUser();
});

afterEach(() => jest.restoreAllMocks());

describe('storing changes', () => {
  test('stores and restores every record type', async () => {
    const records = [
      ...createSampleHistory({ dayCount: 2, today: '2027-01-14', seed: 1 }).map(toSyncRecord),
      toSyncRecord({ type: 'settings', data: DEFAULT_SETTINGS }),
      toSyncRecord({
        type: 'hiddenAdventure',
        data: { adventureId: 'front-door-safari', hidden: true, updatedAt: LATER },
      }),
    ];

    await user.sync(records);

    expect(new Set(records.map(({ type }) => type)).size).toBe(5);
    expect((await user.restore()).body.records).toEqual(records);
  });

  test('acknowledges a change and moves the cursor past it', async () => {
    const record = createCompletionRecord();

    expect((await user.sync([record])).body).toEqual({
      epoch: expect.any(String),
      cursor: 1,
      hasMore: false,
      records: [record],
      rejectedChanges: [],
    });
  });

  test('changes nothing when a request is repeated', async () => {
    const changes = createCompletionRecords(2);
    const first = await user.sync(changes);

    expect((await user.sync(changes)).body).toEqual(first.body);
  });

  test('replaces a record with a later version', async () => {
    const record = createCompletionRecord();
    const edited = editRecord(record, { note: 'Edited', updatedAt: LATER });
    await user.sync([record]);

    await user.sync([edited]);

    expect((await user.restore()).body).toMatchObject({ cursor: 2, records: [edited] });
  });

  test('answers an earlier version with the stored deletion, though it is before the cursor', async () => {
    const record = createCompletionRecord({ updatedAt: EARLIER });
    const deletion = editRecord(record, { deleted: true, updatedAt: LATER });
    const { epoch, cursor } = (await user.sync([deletion])).body;

    const { body } = await user.sync([record], { epoch, cursor });

    expect(body).toMatchObject({ cursor: 1, records: [deletion] });
  });

  test('keeps the latest of several versions in one request', async () => {
    const record = createCompletionRecord({ updatedAt: EARLIER });
    const edited = editRecord(record, { note: 'Edited', updatedAt: LATER });

    const { body } = await user.sync([record, edited, record]);

    expect(body).toMatchObject({ cursor: 1, records: [edited], rejectedChanges: [] });
    expect((await user.restore()).body.records).toEqual([edited]);
  });

  test.each([
    ['a lone surrogate', 'Tea \ud83c'],
    ['NUL', 'a\u0000b'],
    ['markup and a line break', '<b>Tea</b> &\n"Zoë" 🌷'],
    ['280 emoji', '🌷'.repeat(280)],
  ])('stores a note with %s exactly, and only once', async (_description, note) => {
    const record = createCompletionRecord({ note });
    await user.sync([record]);
    await user.sync([record]);

    expect((await user.restore()).body).toMatchObject({ cursor: 1, records: [record] });
  });

  test('numbers the changes of concurrent requests without losing one', async () => {
    await user.restore();
    const records = createCompletionRecords(2);

    await Promise.all(records.map((record) => user.sync([record])));

    const { body } = await user.restore();
    expect(body.cursor).toBe(2);
    expect(body.records).toEqual(expect.arrayContaining(records));
  });
});

describe('reading pages', () => {
  test('returns only the records after the cursor', async () => {
    const [first, second] = createCompletionRecords(2);
    const { epoch } = (await user.sync([first, second])).body;

    expect((await user.sync([], { epoch, cursor: 1 })).body.records).toEqual([second]);
  });

  test("returns another phone's record together with the request's own", async () => {
    const [remote, local] = createCompletionRecords(2);
    await user.sync([remote]);

    expect((await user.sync([local])).body).toMatchObject({ cursor: 2, records: [remote, local] });
  });

  test("does not let the request's own write carry the cursor past an unsent page", async () => {
    const records = createCompletionRecords(1001);
    for (let start = 0; start < records.length; start += 200) {
      await user.sync(records.slice(start, start + 200), { cursor: start });
    }
    const local = createCompletionRecord();

    const first = (await user.sync([local])).body;
    const second = (await user.restore(first.cursor)).body;

    expect(first).toMatchObject({ cursor: 1000, hasMore: true });
    expect(first.records).toEqual([...records.slice(0, 1000), local]);
    expect(second).toMatchObject({ cursor: 1002, hasMore: false, records: [records[1000], local] });
  });

  test('reads two documents and runs no query when nothing is new', async () => {
    const { epoch, cursor } = (await user.sync(createCompletionRecords(3))).body;
    const { Transaction } = jest.requireActual('firebase-admin/firestore');
    const get = jest.spyOn(Transaction.prototype, 'get');
    const getAll = jest.spyOn(Transaction.prototype, 'getAll');

    await syncRecords(getUserReferences(adminFirestore, user.userId), {
      epoch,
      cursor,
      changes: [],
    });

    expect(get).not.toHaveBeenCalled();
    expect(getAll.mock.calls.flat()).toHaveLength(2);
  });

  test('forbids caching a response', async () => {
    expect((await user.restore()).headers.get('Cache-Control')).toBe('no-store');
  });
});

describe('the epoch', () => {
  const EPOCH_MISMATCH = { status: 409, body: { code: 'epochMismatch' } };

  test('from restoring a new account is accepted by the next sync', async () => {
    const { epoch, cursor } = (await user.restore()).body;

    const response = await user.sync([createCompletionRecord()], { epoch, cursor });

    expect(response).toMatchObject({ status: 200, body: { epoch } });
  });

  test('is refused after an operator changes it, and nothing is stored', async () => {
    const { epoch } = (await user.restore()).body;
    await user.accountReference.update({ epoch: 'after-restore' });

    expect(await user.sync([createCompletionRecord()], { epoch })).toMatchObject(EPOCH_MISMATCH);
    expect(await user.countStoredRecords()).toBe(0);
  });

  test('is refused by an emptied database', async () => {
    const { epoch, cursor } = (await user.sync([createCompletionRecord()])).body;
    await adminFirestore.recursiveDelete(user.accountReference);

    expect(await user.sync([], { epoch, cursor })).toMatchObject(EPOCH_MISMATCH);
  });

  test("is refused with a cursor ahead of the server's counter", async () => {
    const { epoch } = (await user.sync([createCompletionRecord()])).body;

    expect(await user.sync([], { epoch, cursor: 2 })).toMatchObject(EPOCH_MISMATCH);
    expect(await user.restore(2)).toMatchObject(EPOCH_MISMATCH);
  });

  test('is refused from a second phone once the first has refilled a rolled-back database', async () => {
    const { epoch } = (await user.sync([createCompletionRecord()])).body;
    await user.sync([], { epoch, cursor: 3 });
    await user.sync(createCompletionRecords(3));

    expect(await user.sync([], { epoch, cursor: 3 })).toMatchObject(EPOCH_MISMATCH);
  });
});

describe('the limit of 100,000 records', () => {
  const record = createCompletionRecord({ updatedAt: EARLIER });

  beforeEach(async () => {
    await user.sync([record]);
    await user.accountReference.update({ recordCount: 99_999 });
  });

  test('admits the last record', async () => {
    expect((await user.sync(createCompletionRecords(1))).status).toBe(200);
  });

  test('refuses a request that would pass it, and stores nothing', async () => {
    const response = await user.sync(createCompletionRecords(2));

    expect(response).toMatchObject({ status: 403, body: { code: 'recordLimitExceeded' } });
    expect(await user.countStoredRecords()).toBe(1);
  });

  test('still allows an edit at the limit', async () => {
    await user.sync(createCompletionRecords(1));

    expect((await user.sync([editRecord(record, { updatedAt: LATER })])).status).toBe(200);
  });
});
