import { captureCrashPoints, launchAfterCrash } from '@/testing/crashPoints';
import { createCompletion } from '@/testing/createCompletion';
import { loadStorageFixture } from '@/testing/loadStorageFixture';
import { MemoryStorage } from '@/testing/MemoryStorage';
import { EMPTY_REFLECTION, launchTestStore, startTestStore } from '@/testing/startTestStore';

import { LocalDatabase } from './LocalDatabase';
import type { StoredRecord } from './storageFormat';

jest.mock('@/catalogue', () => jest.requireActual('@/testing/testCatalogue'));

function createRecord(date: string): StoredRecord {
  const data = createCompletion(date);
  return { type: 'completion', id: data.id, data, isPending: true };
}

test('refuses to write before it has loaded', async () => {
  const database = new LocalDatabase(new MemoryStorage());

  await expect(database.writeRecords([createRecord('2027-01-14')])).rejects.toThrow(
    'before load()',
  );
});

test('lists exactly the months that were written when a write fails partway', async () => {
  const storage = new MemoryStorage();
  const database = new LocalDatabase(storage);
  await database.load(new Date());
  const records = [createRecord('2026-12-31'), createRecord('2027-01-01')];
  storage.beforeWrite = (key) => {
    if (key.endsWith('2027-01')) throw new Error('Disk full');
  };

  await expect(database.writeRecords(records)).rejects.toThrow('Disk full');

  expect(database.listRecords()).toEqual([records[0]]);
});

test('a crash during a save leaves the completion and its pick together', async () => {
  const phone = await startTestStore();
  const { snapshots } = await captureCrashPoints(phone.services.storage, () => phone.complete());

  const outcomes = [];
  for (const snapshot of snapshots) {
    const { state, todayPick } = await launchAfterCrash(snapshot);
    outcomes.push([state.pendingCompletionCount, todayPick?.status, state.milestones.size]);
  }

  expect(outcomes).toEqual([
    [0, 'offered', 0],
    [1, 'completed', 0],
    [1, 'completed', 1],
  ]);
});

test('a confirmed save survives a crash between any two later writes', async () => {
  const phone = await launchTestStore(loadStorageFixture());
  const [oldest, yesterday] = phone.state.history.completions;
  await phone.complete({ note: 'Confirmed' });

  const { snapshots } = await captureCrashPoints(phone.services.storage, async () => {
    await phone.state.editCompletion(oldest, EMPTY_REFLECTION);
    await phone.state.deleteCompletion(yesterday);
    await phone.resumeAt('2027-01-15T09:00:00');
    await phone.state.swapAdventure();
    await phone.state.updateSettings({ atHomeOnly: true });
    await phone.complete();
  });

  expect(snapshots.length).toBeGreaterThan(6);
  for (const snapshot of snapshots) {
    const { state } = await launchAfterCrash(snapshot);

    expect(state.history.completionsByDate.get('2027-01-14')).toMatchObject([
      { note: 'Confirmed' },
    ]);
  }
});
