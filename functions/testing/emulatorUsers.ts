import { randomUUID } from 'node:crypto';

import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { EMULATOR_PROJECT_ID, getAuthEmulatorUrl, getEmulatorApiUrl } from '@/dev/emulators';

const HOST = '127.0.0.1';

// Set here so that the tests can only reach the emulators, however Jest was started.
process.env.FIREBASE_AUTH_EMULATOR_HOST = `${HOST}:9099`;
process.env.FIRESTORE_EMULATOR_HOST = `${HOST}:8080`;
process.env.METADATA_SERVER_DETECTION = 'none';

const adminApp = initializeApp({ projectId: EMULATOR_PROJECT_ID }, 'route-tests');
export const adminAuth = getAuth(adminApp);
export const adminFirestore = getFirestore(adminApp);

afterAll(() => deleteApp(adminApp));

export async function callApi(
  method: string,
  path: string,
  { authorization, body }: { authorization?: string; body?: unknown } = {},
) {
  const response = await fetch(getEmulatorApiUrl(HOST) + path, {
    method,
    headers: {
      ...(authorization !== undefined && { Authorization: authorization }),
      ...(body !== undefined && { 'Content-Type': 'application/json' }),
    },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  return { status: response.status, headers: response.headers, body: text && JSON.parse(text) };
}

/** Signs up a new user, so that tests sharing the emulators never see each other's data. */
export async function createTestUser() {
  const email = `${randomUUID()}@example.com`;
  const signUpUrl = `${getAuthEmulatorUrl(HOST)}/identitytoolkit.googleapis.com/v1/accounts:signUp`;
  const response = await fetch(`${signUpUrl}?key=emulator`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ email, password: 'test-password', returnSecureToken: true }),
  });
  const { idToken, localId: userId } = await response.json();
  const authorization = `Bearer ${idToken}`;
  const call = (method: string, path: string, body?: unknown) =>
    callApi(method, path, { authorization, body });
  const accountReference = adminFirestore.doc(`users/${userId}`);

  return {
    userId: userId as string,
    email,
    authorization,
    accountReference,
    call,
    sync: (changes: unknown[], { epoch = null as string | null, cursor = 0 } = {}) =>
      call('POST', '/sync', { epoch, cursor, changes }),
    restore: (cursor = 0) => call('GET', `/restore?cursor=${cursor}`),
    countStoredRecords: async () =>
      (await accountReference.collection('records').count().get()).data().count,
  };
}

export type TestUser = Awaited<ReturnType<typeof createTestUser>>;
