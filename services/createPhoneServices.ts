import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Appearance } from 'react-native';

import type { AppServices } from './AppServices';
import { createBrowserService } from './browser/createBrowserService';
import { createConnectivityService } from './connectivity/createConnectivityService';
import type { AccountServices } from './createAccountServices';
import { createReminderService } from './reminders/createReminderService';
import { createSharingService } from './sharing/createSharingService';
import { createSpeechService } from './speech/createSpeechService';

export type DeviceServices = Omit<AppServices, keyof AccountServices>;

/** Creates the services that the phone itself provides. Call it once per launch. */
export function createPhoneServices(): DeviceServices {
  const getNow = (): Date => new Date();
  return {
    storage: AsyncStorage,
    getNow,
    random: Math.random,
    generateId: randomUUID,
    setNativeAppearance: (appearance) =>
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
    connectivity: createConnectivityService(),
    reminders: createReminderService(getNow),
    speech: createSpeechService(),
    browser: createBrowserService(),
    sharing: createSharingService(),
  };
}
