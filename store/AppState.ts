import type { DeviceValues } from './persistence/storageFormat';
import type { RecordState } from './recordState';
import type { AccountSlice } from './slices/accountSlice';
import type { BillingSlice } from './slices/billingSlice';
import type { ClockSlice } from './slices/clockSlice';
import type { CompletionSlice } from './slices/completionSlice';
import type { DataSlice } from './slices/dataSlice';
import type { LifecycleSlice } from './slices/lifecycleSlice';
import type { PickSlice } from './slices/pickSlice';
import type { ReminderSlice } from './slices/reminderSlice';
import type { SettingsSlice } from './slices/settingsSlice';
import type { SyncSlice } from './slices/syncSlice';

/** Unless its comment says otherwise, an action rejects when its storage write fails. */
export type AppState = RecordState &
  DeviceValues &
  LifecycleSlice &
  ClockSlice &
  PickSlice &
  CompletionSlice &
  SettingsSlice &
  ReminderSlice &
  BillingSlice &
  AccountSlice &
  SyncSlice &
  DataSlice;
