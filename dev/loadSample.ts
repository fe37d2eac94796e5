import type { DateKey } from '@/domain/dates';
import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';
import { KEY_PREFIX } from '@/store/persistence/storageFormat';

import type { SampleName } from './devSettings';
import { createSampleHistory } from './sampleHistory';
import { seedStorage } from './seedStorage';

const DAY_COUNTS = { new: 0, threeWeeks: 21, tenYears: 3650 };
const SAMPLE_SEED = 1;

/** Replaces the app's stored data. Call it before the store loads, which would overwrite it. */
export async function loadSample(
  storage: KeyValueStorage,
  name: SampleName,
  today: DateKey,
): Promise<void> {
  const keys = await storage.getAllKeys();
  await storage.multiRemove(keys.filter((key) => key.startsWith(KEY_PREFIX)));
  if (name === 'freshInstall') return;
  const records = createSampleHistory({ dayCount: DAY_COUNTS[name], today, seed: SAMPLE_SEED });
  await seedStorage(storage, records);
}
