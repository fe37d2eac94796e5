import { randomUUID } from 'node:crypto';

import { deleteApp, getApps, initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth } from 'firebase/auth';

import { EMULATOR_PROJECT_ID, getAuthEmulatorUrl, getEmulatorApiUrl } from '@/dev/emulators';
import { createFirebaseAuthService } from '@/services/auth/createFirebaseAuthService';
import { createHttpSyncApi } from '@/services/sync/createHttpSyncApi';

const HOST = '127.0.0.1';

afterAll(() => Promise.all(getApps().map((app) => deleteApp(app))));

/** Tests share the emulators and never clear them, so each needs an address of its own. */
export function createUniqueEmail() {
  return `${randomUUID()}@example.com`;
}

/** Returns one phone's real services, with a Firebase app and a session of their own. */
export function connectToEmulators() {
  const app = initializeApp({ apiKey: 'demo', projectId: EMULATOR_PROJECT_ID }, randomUUID());
  const firebaseAuth = initializeAuth(app);
  connectAuthEmulator(firebaseAuth, getAuthEmulatorUrl(HOST), { disableWarnings: true });
  const auth = createFirebaseAuthService(firebaseAuth);
  return { auth, syncApi: createHttpSyncApi({ baseUrl: getEmulatorApiUrl(HOST), auth }) };
}
