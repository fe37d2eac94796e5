import { randomUUID } from 'node:crypto';

import { createSeededRandom } from '@/dev/createSeededRandom';
import { createFakeBilling } from '@/dev/fakeBilling';
import { createFakeReminders } from '@/dev/fakeReminders';
import type { AppServices } from '@/services/AppServices';
import type { AuthService } from '@/services/auth/AuthService';
import type { SpeechService } from '@/services/speech/SpeechService';
import type { SyncApi } from '@/services/sync/SyncApi';

import { MemoryStorage } from './MemoryStorage';

/** A Thursday morning, in local time. */
export const DEFAULT_TEST_TIME = '2027-01-14T09:30:00';

function createTestConnectivity() {
  const listeners = new Set<(isOnline: boolean) => void>();
  let currentIsOnline = true;
  return {
    setOnline(isOnline: boolean) {
      currentIsOnline = isOnline;
      listeners.forEach((listener) => listener(isOnline));
    },
    subscribe(listener: (isOnline: boolean) => void) {
      listeners.add(listener);
      listener(currentIsOnline);
      return () => void listeners.delete(listener);
    },
  };
}

function createGuestAuth(): AuthService {
  return {
    subscribe(listener) {
      listener(null);
      return () => {};
    },
    signUp: jest.fn(),
    signIn: jest.fn(),
    signOut: jest.fn(async () => {}),
    sendPasswordReset: jest.fn(),
    reauthenticate: jest.fn(),
    deleteUser: jest.fn(),
    getCurrentUser: jest.fn(async () => null),
    getIdToken: jest.fn(),
  };
}

function createResolvedMock() {
  return jest.fn(async (..._parameters: unknown[]) => {});
}

/** One phone's outside world. Passing it to a second store simulates a restart. */
export function createTestServices({ now = DEFAULT_TEST_TIME, seed = 1 } = {}) {
  let currentTime = new Date(now);
  const getNow = () => currentTime;
  const syncApi: SyncApi = {
    sync: jest.fn(),
    restore: jest.fn(),
    getEntitlement: jest.fn(),
    deleteAccount: jest.fn(),
  };
  const services = {
    storage: new MemoryStorage(),
    getNow,
    random: createSeededRandom(seed),
    generateId: (): string => randomUUID(),
    setNativeAppearance: jest.fn(),
    connectivity: createTestConnectivity(),
    auth: createGuestAuth(),
    syncApi,
    billing: createFakeBilling(getNow),
    reminders: createFakeReminders(),
    speech: {
      // Playback never ends by itself; a test that needs it to replaces this implementation.
      speak: jest.fn(
        (..._parameters: Parameters<SpeechService['speak']>) => new Promise<void>(() => {}),
      ),
      stop: jest.fn(),
    },
    browser: { openUrl: createResolvedMock(), openSubscriptionManagement: createResolvedMock() },
    sharing: {
      shareText: createResolvedMock(),
      shareViewAsImage: createResolvedMock(),
      shareHtmlAsPdf: createResolvedMock(),
      shareJson: createResolvedMock(),
      printHtml: createResolvedMock(),
      removeTemporaryFiles: createResolvedMock(),
    },
  } satisfies AppServices;

  return {
    ...services,
    setNow(time: string | Date) {
      currentTime = new Date(time);
    },
  };
}

export type TestServices = ReturnType<typeof createTestServices>;
