import type { SyncRecord } from '@/domain/syncRecord';
import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';

import { readStorage, type StorageContents } from './readStorage';
import {
  type DeviceValueName,
  type DeviceValues,
  encodeValue,
  getDeviceValueKey,
  getShardKey,
  QUARANTINE_KEY_PREFIX,
  RECORDS_KEY_PREFIX,
  type StoredRecord,
} from './storageFormat';

function isSameRecord(first: SyncRecord, second: SyncRecord): boolean {
  return first.id === second.id && first.type === second.type;
}

/**
 * Storage with an in-memory copy of its records, which changes only after a write succeeds.
 * Callers serialise their operations.
 */
export class LocalDatabase {
  private shards = new Map<string, StoredRecord[]>();
  private isLoaded = false;

  constructor(private readonly storage: KeyValueStorage) {}

  async load(now: Date): Promise<StorageContents> {
    const contents = await readStorage(this.storage, now);
    this.shards = contents.shards;
    this.isLoaded = true;
    return contents;
  }

  listRecords(): StoredRecord[] {
    return [...this.shards.values()].flat();
  }

  /** Returns the stored version of `record`. */
  findRecord(record: SyncRecord): StoredRecord | undefined {
    const shard = this.shards.get(getShardKey(record));
    return shard?.find((stored) => isSameRecord(stored, record));
  }

  /** Writes one value per affected shard, in the order of `records`. */
  async writeRecords(records: readonly StoredRecord[]): Promise<void> {
    this.assertLoaded();
    const changedShards = new Map<string, StoredRecord[]>();
    for (const record of records) {
      const key = getShardKey(record);
      const shard = changedShards.get(key) ?? this.shards.get(key) ?? [];
      changedShards.set(key, [...shard.filter((stored) => !isSameRecord(stored, record)), record]);
    }
    for (const [key, shard] of changedShards) {
      await this.storage.setItem(key, encodeValue(shard));
      this.shards.set(key, shard);
    }
  }

  async writeDeviceValue<Name extends DeviceValueName>(
    name: Name,
    value: DeviceValues[Name],
  ): Promise<void> {
    this.assertLoaded();
    await this.storage.setItem(getDeviceValueKey(name), encodeValue(value));
  }

  /** Removes every record and quarantined value. The caller resets the cursor first. */
  async removeRecords(): Promise<void> {
    this.assertLoaded();
    const recordKeys = (await this.storage.getAllKeys()).filter((key) =>
      [RECORDS_KEY_PREFIX, QUARANTINE_KEY_PREFIX].some((prefix) => key.startsWith(prefix)),
    );
    // One key at a time, because a failed multiRemove does not say which keys it removed.
    for (const key of recordKeys) {
      await this.storage.multiRemove([key]);
      this.shards.delete(key);
    }
  }

  async removeDeviceValue(name: DeviceValueName): Promise<void> {
    this.assertLoaded();
    await this.storage.multiRemove([getDeviceValueKey(name)]);
  }

  /** A write before `load` succeeds would overwrite data that was never read. */
  private assertLoaded(): void {
    if (!this.isLoaded) throw new Error('LocalDatabase was written before load() succeeded');
  }
}
