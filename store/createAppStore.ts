import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppServices } from '@/services/AppServices';

import type { AppState } from './AppState';
import { createSliceContext } from './createSliceContext';
import { DEFAULT_DEVICE_VALUES } from './persistence/storageFormat';
import { buildRecordState } from './recordState';
import { createAccountSlice } from './slices/accountSlice';
import { createBillingSlice } from './slices/billingSlice';
import { createClockSlice } from './slices/clockSlice';
import { createCompletionSlice } from './slices/completionSlice';
import { createDataSlice } from './slices/dataSlice';
import { createLifecycleSlice } from './slices/lifecycleSlice';
import { createPickSlice } from './slices/pickSlice';
import { createReminderSlice } from './slices/reminderSlice';
import { createSettingsSlice } from './slices/settingsSlice';
import { createSyncSlice } from './slices/syncSlice';

export type AppStore = StoreApi<AppState>;

/** Creates an idle store. `startAppStore` loads it and connects it to the outside. */
export function createAppStore(services: AppServices): AppStore {
  return createStore<AppState>((_set, _get, api) => {
    const context = createSliceContext(services, api);
    return {
      ...buildRecordState([]),
      ...DEFAULT_DEVICE_VALUES,
      ...createLifecycleSlice(context),
      ...createClockSlice(context),
      ...createPickSlice(context),
      ...createCompletionSlice(context),
      ...createSettingsSlice(context),
      ...createReminderSlice(context),
      ...createBillingSlice(context),
      ...createAccountSlice(context),
      ...createSyncSlice(context),
      ...createDataSlice(context),
    };
  });
}
