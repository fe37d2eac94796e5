import { type Entitlement, FREE_ENTITLEMENT } from '@/domain/entitlement';
import type { ReminderPermission } from '@/services/reminders/ReminderService';

import type { BillingOutcome } from './fakeBilling';

/** The AsyncStorage key of the settings, which in a browser is also the localStorage key. */
export const DEV_SETTINGS_KEY = 'daylark-dev:settings';

/** `freshInstall` opens on Onboarding; the others open on Today. */
export type SampleName = 'freshInstall' | 'new' | 'threeWeeks' | 'tenYears';

export interface DevSettings {
  /** Replaces the app's data at the next launch, and is then reset to `null`. */
  pendingSample: SampleName | null;
  /** Calendar days added to the real clock. */
  dayOffset: number;
  /** Makes picks repeatable. Read at launch; `null` uses `Math.random`. */
  randomSeed: number | null;
  billingService: 'fake' | 'server';
  billingOutcome: BillingOutcome;
  billingDelayMs: number;
  /** What the fake store holds. */
  entitlement: Entitlement;
  /** On a phone, `granted` leaves the decision to the system. */
  notificationPermission: ReminderPermission;
  isOffline: boolean;
  shouldFailReads: boolean;
  shouldFailWrites: boolean;
  shouldFailSharing: boolean;
  /** Replaces the system font scale, unless it is `null`. */
  fontScale: number | null;
}

export const DEFAULT_DEV_SETTINGS: DevSettings = {
  pendingSample: null,
  dayOffset: 0,
  randomSeed: null,
  billingService: 'fake',
  billingOutcome: 'success',
  billingDelayMs: 0,
  entitlement: FREE_ENTITLEMENT,
  notificationPermission: 'granted',
  isOffline: false,
  shouldFailReads: false,
  shouldFailWrites: false,
  shouldFailSharing: false,
  fontScale: null,
};

/** Parses the stored JSON of a `Partial<DevSettings>`; missing fields take their defaults. */
export function parseDevSettings(json: string | null): DevSettings {
  return { ...DEFAULT_DEV_SETTINGS, ...JSON.parse(json ?? '{}') };
}
