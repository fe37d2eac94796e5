import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';

import {
  decodeDeviceValue,
  decodeShard,
  DEFAULT_DEVICE_VALUES,
  type DeviceValueName,
  type DeviceValues,
  encodeValue,
  getDeviceValueKey,
  KEY_PREFIX,
  QUARANTINE_KEY_PREFIX,
  RECORDS_KEY_PREFIX,
  type StoredRecord,
} from './storageFormat';

export interface StorageContents {
  shards: Map<string, StoredRecord[]>;
  deviceValues: DeviceValues;
  hasCorruptValues: boolean;
}

const DEVICE_VALUE_NAMES = Object.keys(DEFAULT_DEVICE_VALUES) as DeviceValueName[];

/**
 * Copies each corrupt value aside, resets the cursor so that a backup refills it, then clears it.
 * In this order, a crash between any two writes is repaired by the next launch.
 */
async function quarantineValues(
  storage: KeyValueStorage,
  corruptValues: Map<string, string>,
  now: Date,
): Promise<Partial<DeviceValues>> {
  for (const [key, text] of corruptValues) {
    await storage.setItem(`${QUARANTINE_KEY_PREFIX}${now.getTime()}:${key}`, text);
  }
  await storage.multiRemove([getDeviceValueKey('syncCursor')]);
  const accountLinkKey = getDeviceValueKey('accountLink');
  await storage.multiRemove([...corruptValues.keys()].filter((key) => key !== accountLinkKey));

  const { syncCursor } = DEFAULT_DEVICE_VALUES;
  if (!corruptValues.has(accountLinkKey)) return { syncCursor };
  const accountLink = { ...DEFAULT_DEVICE_VALUES.accountLink, isOwnerUnknown: true };
  await storage.setItem(accountLinkKey, encodeValue(accountLink));
  return { syncCursor, accountLink };
}

/** Reads everything that the app stores. If a read rejects, nothing has been written. */
export async function readStorage(storage: KeyValueStorage, now: Date): Promise<StorageContents> {
  const keys = (await storage.getAllKeys()).filter(
    (key) => key.startsWith(KEY_PREFIX) && !key.startsWith(QUARANTINE_KEY_PREFIX),
  );
  const shards = new Map<string, StoredRecord[]>();
  const deviceValues = { ...DEFAULT_DEVICE_VALUES };
  const corruptValues = new Map<string, string>();

  for (const [key, text] of await storage.multiGet(keys.sort())) {
    if (text === null) continue;
    const name = DEVICE_VALUE_NAMES.find((candidate) => getDeviceValueKey(candidate) === key);
    if (name) {
      const value = decodeDeviceValue(name, text);
      if (value) Object.assign(deviceValues, { [name]: value });
      else corruptValues.set(key, text);
    } else if (key.startsWith(RECORDS_KEY_PREFIX)) {
      const records = decodeShard(text);
      if (records) shards.set(key, records);
      else corruptValues.set(key, text);
    }
  }

  const hasCorruptValues = corruptValues.size > 0;
  if (hasCorruptValues) {
    Object.assign(deviceValues, await quarantineValues(storage, corruptValues, now));
  }
  return { shards, deviceValues, hasCorruptValues };
}
