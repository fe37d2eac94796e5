import {
  createCompletionRecord,
  createCompletionRecords,
  editRecord,
} from '../testing/createRecords';
import { createTestUser, type TestUser } from '../testing/emulatorUsers';

const record = createCompletionRecord();
let user: TestUser;

beforeEach(async () => {
  user = await createTestUser();
});

describe('an invalid change', () => {
  test.each([
    ['an id with a slash', { ...record, id: 'a/b' }, 'id'],
    ['an id with a slash in its data too', createCompletionRecord({ id: 'a/b' }), 'data.id'],
    ['an unknown field', { ...record, data: { ...record.data, role: 'admin' } }, 'data.role'],
    ['a sequence number', { ...record, sequenceNumber: 1 }, 'sequenceNumber'],
    ['a note of 281 characters', editRecord(record, { note: 'a'.repeat(281) }), 'data.note'],
    ['an entitlement', { type: 'entitlement', id: 'a', data: { premium: true } }, 'type'],
    ['a role', { type: 'role', id: 'a', data: { admin: true } }, 'type'],
  ])('with %s is named and not stored', async (_description, change, field) => {
    const { status, body } = await user.sync([change]);

    expect(status).toBe(200);
    expect(body.rejectedChanges).toEqual([{ index: 0, type: change.type, id: change.id, field }]);
    expect(await user.countStoredRecords()).toBe(0);
  });

  test('that is not an object is named by its index', async () => {
    expect((await user.sync([null, 7])).body.rejectedChanges).toEqual([
      { index: 0, type: null, id: null, field: 'record' },
      { index: 1, type: null, id: null, field: 'record' },
    ]);
  });

  test('does not block the valid change after it', async () => {
    const { body } = await user.sync([...Array(199).fill({}), record]);

    expect(body.rejectedChanges).toHaveLength(199);
    expect((await user.restore()).body.records).toEqual([record]);
  });

  test("that moves a completion's date leaves the stored version", async () => {
    await user.sync([record]);
    const moved = editRecord(record, { date: '2027-02-01', updatedAt: '2027-02-01T00:00:00.000Z' });

    const { body } = await user.sync([moved]);

    expect(body.rejectedChanges).toMatchObject([{ index: 0, field: 'data.date' }]);
    expect((await user.restore()).body.records).toEqual([record]);
  });
});

describe('an invalid request', () => {
  const changes = [record];

  test.each([
    ['no body', undefined],
    ['an array', changes],
    ['no epoch', { cursor: 0, changes }],
    ['a negative cursor', { epoch: null, cursor: -1, changes }],
    ['a fractional cursor', { epoch: null, cursor: 0.5, changes }],
    ['a cursor as text', { epoch: null, cursor: '0', changes }],
    ['changes that are not an array', { epoch: null, cursor: 0, changes: record }],
    ['an unknown field', { epoch: null, cursor: 0, changes, premium: true }],
  ])('with %s gets 400 and stores nothing', async (_description, body) => {
    const response = await user.call('POST', '/sync', body);

    expect(response).toMatchObject({ status: 400, body: { code: 'malformedRequest' } });
    expect(await user.countStoredRecords()).toBe(0);
  });

  test.each([
    ['201 changes', createCompletionRecords(201)],
    ['a body over 1 MB', [record, createCompletionRecord({ note: 'a'.repeat(1_000_000) })]],
  ])('with %s gets 413 and stores nothing', async (_description, oversizedChanges) => {
    const response = await user.sync(oversizedChanges);

    expect(response).toMatchObject({ status: 413, body: { code: 'payloadTooLarge' } });
    expect(await user.countStoredRecords()).toBe(0);
  });

  test.each(['-1', '1.5', 'abc', '', '1&cursor=2'])(
    'to /restore?cursor=%s gets 400',
    async (cursor) => {
      expect((await user.call('GET', `/restore?cursor=${cursor}`)).status).toBe(400);
    },
  );

  test('to an unknown route gets 404', async () => {
    const response = await user.call('PUT', '/entitlement', { premium: true });

    expect(response).toMatchObject({ status: 404, body: { code: 'notFound' } });
  });
});
