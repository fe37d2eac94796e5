import { setTimeout as sleep } from 'node:timers/promises';

import { adventures } from '@/catalogue';
import { seedStorage } from '@/dev/seedStorage';
import { getRecordKey, type TypedData } from '@/domain/syncRecord';
import type { AppServices } from '@/services/AppServices';
import { createAppStore } from '@/store/createAppStore';
import { startAppStore } from '@/store/startAppStore';

import { createTestNetwork } from './createTestNetwork';
import { createTestServices } from './createTestServices';

export const TEST_PASSWORD = 'morning lark 27';

type Connection = Pick<AppServices, 'auth' | 'syncApi'>;

interface TestDeviceOptions {
  /** The local time that the device's clock shows until `services.setNow`. */
  now?: string;
  seed?: number;
  /** Stored as a guest's history; `null` leaves the device at the start of Onboarding. */
  records?: readonly TypedData[] | null;
}

const runningDevices = new Set<{ stop: () => void }>();

export function stopTestDevices() {
  runningDevices.forEach((device) => device.stop());
  runningDevices.clear();
}

// Freezes only the debounce before a sync, so that each sync in a test is one that it asked for.
beforeEach(() => {
  jest.useFakeTimers({
    doNotFake: ['Date', 'hrtime', 'nextTick', 'performance', 'queueMicrotask', 'setImmediate'],
  });
});

afterEach(() => {
  stopTestDevices();
  jest.useRealTimers();
});

/** Starts the real store of one phone, with its own storage and clock. */
export async function createTestDevice(
  { auth, syncApi }: Connection,
  { records = [], ...options }: TestDeviceOptions = {},
) {
  const network = createTestNetwork(syncApi);
  const services = { ...createTestServices(options), auth, syncApi: network.syncApi };
  if (records) await seedStorage(services.storage, records);
  let store = createAppStore(services);
  let stopStore = startAppStore(store, services);

  function getCompletion(note: string) {
    const completion = device.state.history.completions.find((item) => item.note === note);
    if (!completion) throw new Error(`No completion has the note "${note}"`);
    return completion;
  }

  const device = {
    services,
    network,
    get store() {
      return store;
    },
    get state() {
      return store.getState();
    },
    stop: () => stopStore(),

    /** Resolves once the store has loaded and no sync is running. */
    async waitUntilIdle() {
      do await sleep(1);
      while (device.state.syncProgress !== null);
    },

    async restart() {
      stopStore();
      services.storage.beforeWrite = () => {};
      store = createAppStore(services);
      stopStore = startAppStore(store, services);
      await device.waitUntilIdle();
    },

    /** Lets `writeCount` storage writes succeed, then fails every write until `restart`. */
    crashAfterWrites(writeCount: number) {
      let remainingCount = writeCount;
      services.storage.beforeWrite = () => {
        remainingCount -= 1;
        if (remainingCount < 0) throw new Error(`Simulated crash after ${writeCount} writes`);
      };
    },

    async signUp(email: string) {
      await device.state.signUp(email, TEST_PASSWORD);
      await device.waitUntilIdle();
    },

    async signIn(email: string) {
      await device.state.signIn(email, TEST_PASSWORD);
      await device.waitUntilIdle();
    },

    syncRecords: () => device.state.syncRecords(),

    addNote: (note: string, date?: string) =>
      device.state.completeAdventure({
        id: services.generateId(),
        date: date ?? device.state.today,
        adventure: adventures[0]!,
        reflection: { mood: null, enjoyed: null, minutes: 10, note },
      }),

    editNote(oldNote: string, note: string) {
      const completion = getCompletion(oldNote);
      return device.state.editCompletion(completion, { ...completion, note });
    },

    deleteNote: (note: string) => device.state.deleteCompletion(getCompletion(note)),

    listNotes: () => device.state.history.completions.map(({ note }) => note).sort(),

    getRecordsByKey: () =>
      new Map(device.state.listAllRecords().map((record) => [getRecordKey(record), record])),
  };

  runningDevices.add(device);
  await device.waitUntilIdle();
  return device;
}

export type TestDevice = Awaited<ReturnType<typeof createTestDevice>>;
