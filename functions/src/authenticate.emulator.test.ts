import { createCompletionRecord } from '../testing/createRecords';
import { adminAuth, callApi, createTestUser } from '../testing/emulatorUsers';

const INVALID_TOKEN = { status: 401, body: { code: 'invalidToken' } };

describe.each([
  ['POST', '/sync', { epoch: null, cursor: 0, changes: [] }],
  ['GET', '/restore', undefined],
  ['GET', '/entitlement', undefined],
  ['DELETE', '/account', undefined],
])('%s %s', (method, path, body) => {
  test.each([undefined, 'Bearer', 'Bearer not-a-token', 'Basic dXNlcg=='])(
    'answers 401 to the authorization %p',
    async (authorization) => {
      expect(await callApi(method, path, { authorization, body })).toMatchObject(INVALID_TOKEN);
    },
  );

  test('answers 401 to a deleted user', async () => {
    const user = await createTestUser();
    await adminAuth.deleteUser(user.userId);

    expect(await user.call(method, path, body)).toMatchObject(INVALID_TOKEN);
  });

  test('answers 401 to a disabled user', async () => {
    const user = await createTestUser();
    await adminAuth.updateUser(user.userId, { disabled: true });

    expect(await user.call(method, path, body)).toMatchObject(INVALID_TOKEN);
  });
});

describe('another user', () => {
  async function createOwnerAndStranger() {
    const [owner, stranger] = await Promise.all([createTestUser(), createTestUser()]);
    const record = createCompletionRecord({ note: 'Private' });
    const { epoch } = (await owner.sync([record])).body;
    return { owner, stranger, record, epoch };
  }

  test("cannot read the owner's records by naming the owner", async () => {
    const { owner, stranger } = await createOwnerAndStranger();

    const { body } = await stranger.call('GET', `/restore?cursor=0&userId=${owner.userId}`);

    expect(body.records).toEqual([]);
  });

  test("cannot read the owner's records with the owner's epoch", async () => {
    const { stranger, epoch } = await createOwnerAndStranger();

    expect((await stranger.sync([], { epoch })).status).toBe(409);
  });

  test("cannot overwrite the owner's record by reusing its id", async () => {
    const { owner, stranger, record } = await createOwnerAndStranger();
    const data = { ...record.data, note: 'Replaced', updatedAt: '2030-01-01T00:00:00.000Z' };

    await stranger.sync([{ ...record, data }]);

    expect((await owner.restore()).body.records).toEqual([record]);
  });

  test("cannot write to the owner's account by naming the owner in the body", async () => {
    const { owner, stranger } = await createOwnerAndStranger();
    const changes = [createCompletionRecord()];

    const body = { epoch: null, cursor: 0, changes, userId: owner.userId };

    expect((await stranger.call('POST', '/sync', body)).status).toBe(400);
    expect(await owner.countStoredRecords()).toBe(1);
  });

  test("cannot delete the owner's account by naming the owner", async () => {
    const { owner, stranger, record } = await createOwnerAndStranger();

    await stranger.call('DELETE', `/account?userId=${owner.userId}`, { userId: owner.userId });

    expect((await owner.restore()).body.records).toEqual([record]);
  });
});
