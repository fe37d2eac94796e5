import { getNextUpdatedAt, type Settings, UNIX_EPOCH } from '@/domain/records';

import type { SliceContext } from '../createSliceContext';
import { replaceExcludedChoice } from '../offers';

export type SettingsChanges = Partial<Omit<Settings, 'updatedAt'>>;

export interface SettingsSlice {
  updateSettings: (changes: SettingsChanges) => Promise<void>;
  setAdventureHidden: (adventureId: string, hidden: boolean) => Promise<void>;
  /** Ends Onboarding. */
  acceptDisclaimer: () => Promise<void>;
}

export function createSettingsSlice(context: SliceContext): SettingsSlice {
  const { database, get, runExclusive, saveDeviceValue, saveRecords } = context;

  return {
    updateSettings: (changes) =>
      runExclusive(async () => {
        const now = get().refreshClock();
        const { deviceSettings, settings } = get();
        // Onboarding's choices stay at 1970, so that a new phone never overwrites the cloud's.
        const isOnboarding =
          !deviceSettings.disclaimerAccepted && settings.updatedAt === UNIX_EPOCH;
        const updatedAt = isOnboarding ? UNIX_EPOCH : getNextUpdatedAt(now, settings.updatedAt);
        await saveRecords([{ type: 'settings', data: { ...settings, ...changes, updatedAt } }]);
        if (changes.seatedOnly || changes.atHomeOnly) await replaceExcludedChoice(context, now);
      }),

    setAdventureHidden: (adventureId, hidden) =>
      runExclusive(async () => {
        const now = get().refreshClock();
        const data = { adventureId, hidden, updatedAt: UNIX_EPOCH };
        const stored = database.findRecord({ type: 'hiddenAdventure', id: adventureId, data });
        const previous = stored?.type === 'hiddenAdventure' ? stored.data : data;
        const updatedAt = getNextUpdatedAt(now, previous.updatedAt);
        await saveRecords([{ type: 'hiddenAdventure', data: { ...data, updatedAt } }]);
        const { dailyPicks, today } = get();
        if (dailyPicks.get(today)?.adventureId === adventureId) {
          await replaceExcludedChoice(context, now);
        }
      }),

    acceptDisclaimer: () =>
      runExclusive(async () => {
        const { deviceSettings, settings } = get();
        if (settings.updatedAt === UNIX_EPOCH)
          await saveRecords([{ type: 'settings', data: settings }]);
        await saveDeviceValue('deviceSettings', { ...deviceSettings, disclaimerAccepted: true });
      }),
  };
}
