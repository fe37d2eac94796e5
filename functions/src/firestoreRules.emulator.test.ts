import { readFileSync } from 'node:fs';

import {
  initializeTestEnvironment,
  type RulesTestContext,
  type RulesTestEnvironment,
} from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';

const DENIED = { code: 'permission-denied' };
const OWNER_READABLE_PATHS = [
  'users/owner/records/completion:1',
  'users/owner/records/hiddenAdventure:front-door-safari',
  'entitlements/owner',
];
const SERVER_ONLY_PATHS = ['users/owner', 'deletedAccounts/owner', 'roles/owner'];
const ALL_PATHS = [...OWNER_READABLE_PATHS, ...SERVER_ONLY_PATHS];

type Firestore = ReturnType<RulesTestContext['firestore']>;
type ClientName = 'owner' | 'stranger' | 'signed-out client';

let environment: RulesTestEnvironment;
let clients: Record<ClientName, Firestore>;

beforeAll(async () => {
  // The SDK logs every denial, and these tests expect them.
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: 'demo-daylark-rules',
    firestore: { host: '127.0.0.1', port: 8080, rules: readFileSync('firestore.rules', 'utf8') },
  });
  clients = {
    owner: environment.authenticatedContext('owner').firestore(),
    stranger: environment.authenticatedContext('stranger').firestore(),
    'signed-out client': environment.unauthenticatedContext().firestore(),
  };
});

beforeEach(() => environment.clearFirestore());

afterAll(() => environment.cleanup());

function storeAsServer(path: string) {
  return environment.withSecurityRulesDisabled((context) =>
    context.firestore().doc(path).set({ value: 1 }),
  );
}

describe('the owner', () => {
  test.each(OWNER_READABLE_PATHS)('reads %s', async (path) => {
    await storeAsServer(path);

    expect((await clients.owner.doc(path).get()).data()).toEqual({ value: 1 });
  });

  test('lists their records', async () => {
    await storeAsServer('users/owner/records/completion:1');

    expect((await clients.owner.collection('users/owner/records').get()).size).toBe(1);
  });

  test.each(SERVER_ONLY_PATHS)('cannot read %s', async (path) => {
    await expect(clients.owner.doc(path).get()).rejects.toMatchObject(DENIED);
  });

  test("cannot query every user's records", async () => {
    await expect(clients.owner.collectionGroup('records').get()).rejects.toMatchObject(DENIED);
  });
});

describe.each(['stranger', 'signed-out client'] as const)('a %s', (name) => {
  test.each(ALL_PATHS)('cannot read %s', async (path) => {
    await storeAsServer(path);

    await expect(clients[name].doc(path).get()).rejects.toMatchObject(DENIED);
  });

  test.each(['users', 'users/owner/records', 'entitlements'])('cannot list %s', async (path) => {
    await expect(clients[name].collection(path).get()).rejects.toMatchObject(DENIED);
  });
});

describe.each(['owner', 'stranger', 'signed-out client'] as const)('writes by the %s', (name) => {
  const privileges = { premium: true, role: 'admin' };

  test.each(ALL_PATHS)('cannot create %s', async (path) => {
    await expect(clients[name].doc(path).set(privileges)).rejects.toMatchObject(DENIED);
  });

  test.each(ALL_PATHS)('cannot update or delete %s', async (path) => {
    await storeAsServer(path);

    await expect(clients[name].doc(path).update(privileges)).rejects.toMatchObject(DENIED);
    await expect(clients[name].doc(path).delete()).rejects.toMatchObject(DENIED);
  });
});
