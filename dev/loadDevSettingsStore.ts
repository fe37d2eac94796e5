import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';

import { DEV_SETTINGS_KEY, type DevSettings, parseDevSettings } from './devSettings';

export interface DevSettingsStore extends StoreApi<DevSettings> {
  /** Applies `changes` at once, and resolves when they are stored. */
  update(changes: Partial<DevSettings>): Promise<void>;
}

export async function loadDevSettingsStore(storage: KeyValueStorage): Promise<DevSettingsStore> {
  const [entry] = await storage.multiGet([DEV_SETTINGS_KEY]);
  const store = createStore(() => parseDevSettings(entry?.[1] ?? null));
  return {
    ...store,
    update(changes) {
      store.setState(changes);
      return storage.setItem(DEV_SETTINGS_KEY, JSON.stringify(store.getState()));
    },
  };
}
