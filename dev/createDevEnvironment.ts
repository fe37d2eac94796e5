import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { initializeApp } from 'firebase/app';
import {
  browserLocalPersistence,
  connectAuthEmulator,
  getReactNativePersistence,
  initializeAuth,
  type Persistence,
} from 'firebase/auth';
import { Platform } from 'react-native';

import { toDateKey } from '@/domain/dates';
import type { AppServices } from '@/services/AppServices';
import { type AccountServices, createAccountServices } from '@/services/createAccountServices';
import { createPhoneServices } from '@/services/createPhoneServices';
import { type AppStore, createAppStore } from '@/store/createAppStore';

import { createPreviewServices } from './browser/createPreviewServices';
import { createDevServices, type DevServices } from './createDevServices';
import { EMULATOR_PROJECT_ID, getAuthEmulatorUrl, getEmulatorApiUrl } from './emulators';
import { type DevSettingsStore, loadDevSettingsStore } from './loadDevSettingsStore';
import { loadSample } from './loadSample';

export interface DevEnvironment {
  store: AppStore;
  services: DevServices;
  settings: DevSettingsStore;
}

const LOOPBACK_HOST = '127.0.0.1';

function connectEmulators(host: string, persistence: Persistence): AccountServices {
  // The Auth emulator accepts any API key.
  const options = { projectId: EMULATOR_PROJECT_ID, apiKey: 'emulator' };
  const firebaseAuth = initializeAuth(initializeApp(options, 'daylark-dev'), { persistence });
  // The warning is a banner drawn over the page.
  connectAuthEmulator(firebaseAuth, getAuthEmulatorUrl(host), { disableWarnings: true });
  return createAccountServices(firebaseAuth, getEmulatorApiUrl(host));
}

function createPlatformServices(): AppServices {
  if (Platform.OS === 'web') {
    return {
      ...createPreviewServices(),
      ...connectEmulators(LOOPBACK_HOST, browserLocalPersistence),
    };
  }
  const devServerHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? LOOPBACK_HOST;
  return {
    ...createPhoneServices(),
    ...connectEmulators(devServerHost, getReactNativePersistence(AsyncStorage)),
  };
}

/** Creates the dev entry's services and store, after loading any sample that is pending. */
export async function createDevEnvironment(): Promise<DevEnvironment> {
  const settings = await loadDevSettingsStore(AsyncStorage);
  const services = createDevServices(createPlatformServices(), settings);

  const { pendingSample } = settings.getState();
  if (pendingSample) {
    // A sample must not be uploaded to whichever account is signed in.
    await services.auth.signOut();
    await loadSample(AsyncStorage, pendingSample, toDateKey(services.getNow()));
    await settings.update({ pendingSample: null });
  }
  return { store: createAppStore(services), services, settings };
}
