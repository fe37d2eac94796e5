import { addDays } from 'date-fns/addDays';

import type { AppServices } from '@/services/AppServices';
import { AuthError } from '@/services/auth/AuthService';
import type { ConnectivityService } from '@/services/connectivity/ConnectivityService';
import { SyncError } from '@/services/sync/SyncApi';

import { createDevBilling, type DevBilling } from './createDevBilling';
import { createSeededRandom } from './createSeededRandom';
import type { DevSettingsStore } from './loadDevSettingsStore';

export interface DevServices extends AppServices {
  billing: DevBilling;
}

type FailureSetting = 'isOffline' | 'shouldFailReads' | 'shouldFailWrites' | 'shouldFailSharing';
type Guard = <Arguments extends unknown[], Result>(
  method: (...values: Arguments) => Promise<Result>,
) => (...values: Arguments) => Promise<Result>;

function createDevConnectivity(
  connectivity: ConnectivityService,
  settings: DevSettingsStore,
): ConnectivityService {
  return {
    subscribe(listener) {
      let isDeviceOnline = true;
      const notifyListener = (): void => listener(isDeviceOnline && !settings.getState().isOffline);
      const unsubscribers = [
        connectivity.subscribe((isOnline) => {
          isDeviceOnline = isOnline;
          notifyListener();
        }),
        settings.subscribe((current, previous) => {
          if (current.isOffline !== previous.isOffline) notifyListener();
        }),
      ];
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
  };
}

/** Wraps `services` so that each call obeys the current `settings`. */
export function createDevServices(services: AppServices, settings: DevSettingsStore): DevServices {
  const { auth, billing, connectivity, reminders, sharing, storage, syncApi } = services;
  const { randomSeed } = settings.getState();
  const getNow = (): Date => addDays(services.getNow(), settings.getState().dayOffset);

  /** Returns a wrapper that makes a method reject with `error` while `setting` is on. */
  function createGuard(
    setting: FailureSetting,
    error = new Error(`Simulated failure: dev setting ${setting} is true`),
  ): Guard {
    return (method) =>
      (...values) =>
        settings.getState()[setting] ? Promise.reject(error) : method(...values);
  }
  const guardRead = createGuard('shouldFailReads');
  const guardWrite = createGuard('shouldFailWrites');
  const guardSharing = createGuard('shouldFailSharing');
  const guardAuth = createGuard('isOffline', new AuthError('network'));
  const guardApi = createGuard('isOffline', new SyncError('unreachable'));

  return {
    ...services,
    getNow,
    random: randomSeed === null ? services.random : createSeededRandom(randomSeed),
    billing: createDevBilling(billing, settings, getNow),
    connectivity: createDevConnectivity(connectivity, settings),
    reminders: {
      ...reminders,
      permission: async (options) =>
        settings.getState().notificationPermission === 'denied'
          ? 'denied'
          : reminders.permission(options),
    },
    storage: {
      getAllKeys: guardRead(storage.getAllKeys.bind(storage)),
      multiGet: guardRead(storage.multiGet.bind(storage)),
      setItem: guardWrite(storage.setItem.bind(storage)),
      multiRemove: guardWrite(storage.multiRemove.bind(storage)),
    },
    sharing: {
      ...sharing,
      shareText: guardSharing(sharing.shareText),
      shareViewAsImage: guardSharing(sharing.shareViewAsImage),
      shareHtmlAsPdf: guardSharing(sharing.shareHtmlAsPdf),
      shareJson: guardSharing(sharing.shareJson),
      printHtml: guardSharing(sharing.printHtml),
    },
    auth: {
      ...auth,
      signUp: guardAuth(auth.signUp),
      signIn: guardAuth(auth.signIn),
      sendPasswordReset: guardAuth(auth.sendPasswordReset),
      reauthenticate: guardAuth(auth.reauthenticate),
      deleteUser: guardAuth(auth.deleteUser),
    },
    syncApi: {
      sync: guardApi(syncApi.sync),
      restore: guardApi(syncApi.restore),
      getEntitlement: guardApi(syncApi.getEntitlement),
      deleteAccount: guardApi(syncApi.deleteAccount),
    },
  };
}
