import { createCompletionRecord, createCompletionRecords } from '../testing/createRecords';
import { adminFirestore, createTestUser, type TestUser } from '../testing/emulatorUsers';

const ACCOUNT_DELETED = { status: 410, body: { code: 'accountDeleted' } };
let user: TestUser;

beforeEach(async () => {
  user = await createTestUser();
  await user.sync(createCompletionRecords(3));
});

async function expectNoAccountData() {
  expect(await user.countStoredRecords()).toBe(0);
  expect((await user.accountReference.get()).exists).toBe(false);
}

test('removes the records, the account document and the entitlement', async () => {
  const entitlementReference = adminFirestore.doc(`entitlements/${user.userId}`);
  await entitlementReference.set({ premium: true });

  expect((await user.call('DELETE', '/account')).status).toBe(204);

  await expectNoAccountData();
  expect((await entitlementReference.get()).exists).toBe(false);
});

test('can be repeated', async () => {
  await user.call('DELETE', '/account');

  expect((await user.call('DELETE', '/account')).status).toBe(204);
});

test('finishes a deletion that stopped partway', async () => {
  await adminFirestore.doc(`deletedAccounts/${user.userId}`).set({});
  await user.accountReference.delete();

  await user.call('DELETE', '/account');

  await expectNoAccountData();
});

test('stops a second phone from recreating the data', async () => {
  await user.call('DELETE', '/account');

  expect(await user.sync([createCompletionRecord()])).toMatchObject(ACCOUNT_DELETED);
  await expectNoAccountData();
});

test.each(['/restore', '/entitlement'])('makes %s answer 410 and store nothing', async (path) => {
  await user.call('DELETE', '/account');

  expect(await user.call('GET', path)).toMatchObject(ACCOUNT_DELETED);
  await expectNoAccountData();
});

test('leaves nothing from a sync that runs at the same time', async () => {
  await Promise.all([user.sync(createCompletionRecords(50)), user.call('DELETE', '/account')]);

  await expectNoAccountData();
});
