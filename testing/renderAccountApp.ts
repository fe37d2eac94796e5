import { toSyncRecord } from '@/domain/syncRecord';

import { createCompletion } from './createCompletion';
import { createFakeBackend } from './createFakeBackend';
import { createTestNetwork } from './createTestNetwork';
import { createTestServices } from './createTestServices';
import { enterText, press, renderApp } from './renderApp';

export const ADA = 'ada@example.com';
export const PASSWORD = 'morning lark 27';

/** Renders a guest's app with one note, "Local". Ada's backup holds two more, one to a page. */
export async function renderAccountApp({ isOnboarded = true } = {}) {
  const backend = createFakeBackend({ pageSize: 1 });
  const cloudRecords = ['Cloud 1', 'Cloud 2'].map((note) =>
    toSyncRecord({ type: 'completion', data: createCompletion('2027-01-11', { note }) }),
  );
  backend.addAccount(ADA, PASSWORD, cloudRecords);
  const { auth, syncApi } = backend.connect();
  const network = createTestNetwork(syncApi);
  const app = await renderApp({
    services: { ...createTestServices(), auth, syncApi: network.syncApi },
    records: [{ type: 'completion', data: createCompletion('2027-01-12', { note: 'Local' }) }],
    isOnboarded,
  });
  return { ...app, backend, network };
}

/** Opens the Account screen from a tab. */
export async function openAccount() {
  await press('Settings');
  await press(/^Account/);
}

export async function submitCredentials(buttonName: string, email: string, password = PASSWORD) {
  await enterText('Email address', email);
  await enterText('Password', password);
  await press(buttonName);
}

/** Signs in from the signed-out Account screen. */
export async function signIn(email = ADA) {
  await press('Sign in');
  await submitCredentials('Sign in', email);
}
