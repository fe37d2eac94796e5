import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { BrowserService } from '@/services/browser/BrowserService';
import type { ConnectivityService } from '@/services/connectivity/ConnectivityService';
import type { DeviceServices } from '@/services/createPhoneServices';

import { createFakeReminders } from '../fakeReminders';
import { createPreviewSharing } from './createPreviewSharing';
import { createPreviewSpeech } from './createPreviewSpeech';

const connectivity: ConnectivityService = {
  subscribe(listener) {
    const controller = new AbortController();
    const { signal } = controller;
    window.addEventListener('online', () => listener(true), { signal });
    window.addEventListener('offline', () => listener(false), { signal });
    // `navigator.onLine` is false on a machine with no network, where the emulators still answer.
    listener(true);
    return () => controller.abort();
  },
};

const browser: BrowserService = {
  async openUrl(url) {
    window.open(url, '_blank', 'noopener');
  },
  async openSubscriptionManagement() {
    window.alert('On a phone, this opens the store’s subscription page.');
  },
};

/** Creates the browser's stand-ins for the services that a phone provides. */
export function createPreviewServices(): DeviceServices {
  return {
    storage: AsyncStorage,
    getNow: () => new Date(),
    random: Math.random,
    generateId: randomUUID,
    setNativeAppearance(appearance) {
      document.documentElement.style.colorScheme =
        appearance === 'system' ? 'light dark' : appearance;
    },
    connectivity,
    reminders: createFakeReminders(),
    speech: createPreviewSpeech(),
    browser,
    sharing: createPreviewSharing(),
  };
}
