import { create as createHttpClient } from 'axios';

import { toDateKey } from '@/domain/dates';
import { MAX_CHANGES_PER_REQUEST, type SyncCursor, type SyncResponse } from '@/domain/syncProtocol';
import { toSyncRecord } from '@/domain/syncRecord';

import { getAuthEmulatorUrl, getEmulatorApiUrl } from '../emulators';
import { createSampleHistory } from '../sampleHistory';
import { TEST_PASSWORD, type TestLogin } from '../testLogins';

const HOST = '127.0.0.1';
const client = createHttpClient({ proxy: false });

async function signUp(email: string): Promise<string> {
  const { data } = await client.post<{ idToken: string }>(
    `${getAuthEmulatorUrl(HOST)}/identitytoolkit.googleapis.com/v1/accounts:signUp?key=emulator`,
    { email, password: TEST_PASSWORD, returnSecureToken: true },
  );
  return data.idToken;
}

/** Creates the account in the emulators and uploads its history as a phone would. */
export async function seedTestLogin({ email, historyDayCount }: TestLogin): Promise<void> {
  const headers = { Authorization: `Bearer ${await signUp(email)}` };
  const today = toDateKey(new Date());
  const records = createSampleHistory({ dayCount: historyDayCount, today, seed: 1 });

  let syncCursor: SyncCursor = { epoch: null, cursor: 0 };
  for (let start = 0; start < records.length; start += MAX_CHANGES_PER_REQUEST) {
    const changes = records.slice(start, start + MAX_CHANGES_PER_REQUEST).map(toSyncRecord);
    const { data } = await client.post<SyncResponse>(
      `${getEmulatorApiUrl(HOST)}/sync`,
      { ...syncCursor, changes },
      { headers },
    );
    const [rejected] = data.rejectedChanges;
    if (rejected) throw new Error(`Sample ${rejected.type} has an invalid ${rejected.field}`);
    syncCursor = { epoch: data.epoch, cursor: data.cursor };
  }
}
