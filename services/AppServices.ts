import type { Appearance } from '@/domain/records';
import type { RandomSource } from '@/domain/selectAdventure';

import type { AuthService } from './auth/AuthService';
import type { BillingService } from './billing/BillingService';
import type { BrowserService } from './browser/BrowserService';
import type { ConnectivityService } from './connectivity/ConnectivityService';
import type { ReminderService } from './reminders/ReminderService';
import type { SharingService } from './sharing/SharingService';
import type { SpeechService } from './speech/SpeechService';
import type { KeyValueStorage } from './storage/KeyValueStorage';
import type { SyncApi } from './sync/SyncApi';

/** Everything outside the app. Each entry point builds one and passes it to the store. */
export interface AppServices {
  storage: KeyValueStorage;
  getNow: () => Date;
  random: RandomSource;
  /** Returns a lower-case UUID. */
  generateId: () => string;
  /** Makes the system's own sheets, dialogs and bars light or dark for this app. */
  setNativeAppearance: (appearance: Appearance) => void;
  connectivity: ConnectivityService;
  auth: AuthService;
  syncApi: SyncApi;
  billing: BillingService;
  reminders: ReminderService;
  speech: SpeechService;
  browser: BrowserService;
  sharing: SharingService;
}
