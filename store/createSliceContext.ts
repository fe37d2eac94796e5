import { Mutex } from 'async-mutex';
import type { StoreApi } from 'zustand';

import { findInvalidField, toSyncRecord, type TypedData } from '@/domain/syncRecord';
import type { AppServices } from '@/services/AppServices';

import type { AppState } from './AppState';
import { LocalDatabase } from './persistence/LocalDatabase';
import {
  DEFAULT_DEVICE_VALUES,
  type DeviceValueName,
  type DeviceValues,
  type StoredRecord,
} from './persistence/storageFormat';
import { buildRecordState, updateRecordState } from './recordState';

/** What every slice shares. Call the methods that write only inside `runExclusive`. */
export interface SliceContext {
  services: AppServices;
  database: LocalDatabase;
  get: () => AppState;
  set: (state: Partial<AppState>) => void;
  /** Runs whole operations one at a time. It is not re-entrant. */
  runExclusive: <Result>(operation: () => Promise<Result>) => Promise<Result>;
  /** Validates local edits and stores them as pending. */
  saveRecords: (edits: readonly TypedData[]) => Promise<void>;
  /** Stores records with the given pending flags, then publishes them to the state. */
  commitRecords: (records: readonly StoredRecord[]) => Promise<void>;
  /** Resets the cursor, then removes every record. */
  clearRecords: () => Promise<void>;
  saveDeviceValue: <Name extends DeviceValueName>(
    name: Name,
    value: DeviceValues[Name],
  ) => Promise<void>;
  resetDeviceValue: (name: DeviceValueName) => Promise<void>;
}

function toPendingRecord(edit: TypedData): StoredRecord {
  const record = toSyncRecord(edit);
  const invalidField = findInvalidField(record);
  if (invalidField) throw new Error(`${record.type} ${record.id} has an invalid ${invalidField}`);
  return { ...record, isPending: true };
}

export function createSliceContext(
  services: AppServices,
  { getState: get, setState: set }: StoreApi<AppState>,
): SliceContext {
  const database = new LocalDatabase(services.storage);
  const mutex = new Mutex();

  async function commitRecords(records: readonly StoredRecord[]): Promise<void> {
    try {
      await database.writeRecords(records);
    } finally {
      // Shards written before a failure are on disk, so the state must show them too.
      set(updateRecordState(get(), database.listRecords(), records));
    }
  }

  async function resetDeviceValue(name: DeviceValueName): Promise<void> {
    await database.removeDeviceValue(name);
    set({ [name]: DEFAULT_DEVICE_VALUES[name] });
  }

  return {
    services,
    database,
    get,
    set,
    commitRecords,
    resetDeviceValue,
    runExclusive: (operation) => mutex.runExclusive(operation),
    saveRecords: (edits) => commitRecords(edits.map(toPendingRecord)),
    async clearRecords() {
      await resetDeviceValue('syncCursor');
      try {
        await database.removeRecords();
      } finally {
        set(buildRecordState(database.listRecords()));
      }
    },
    async saveDeviceValue(name, value) {
      await database.writeDeviceValue(name, value);
      set({ [name]: value });
    },
  };
}
