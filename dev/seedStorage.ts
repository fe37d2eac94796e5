import { toSyncRecord, type TypedData } from '@/domain/syncRecord';
import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';
import { LocalDatabase } from '@/store/persistence/LocalDatabase';

/** Stores `records` as a guest's who has finished Onboarding. */
export async function seedStorage(
  storage: KeyValueStorage,
  records: readonly TypedData[],
): Promise<void> {
  const database = new LocalDatabase(storage);
  const { deviceValues } = await database.load(new Date());
  await database.writeRecords(
    records.map((record) => ({ ...toSyncRecord(record), isPending: true })),
  );
  await database.writeDeviceValue('deviceSettings', {
    ...deviceValues.deviceSettings,
    disclaimerAccepted: true,
  });
}
