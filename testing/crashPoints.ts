import { createTestServices } from './createTestServices';
import type { MemoryStorage } from './MemoryStorage';
import { launchTestStore } from './startTestStore';

/** Runs `operation`, and returns the storage as it was before each write and after the last. */
export async function captureCrashPoints(
  storage: MemoryStorage,
  operation: () => Promise<unknown>,
) {
  const writtenKeys: string[] = [];
  const snapshots: Map<string, string>[] = [];
  storage.beforeWrite = (key) => {
    writtenKeys.push(key);
    snapshots.push(new Map(storage.values));
  };
  await operation();
  storage.beforeWrite = () => {};
  return { writtenKeys, snapshots: [...snapshots, new Map(storage.values)] };
}

/** Launches a new store on `snapshot`, as after a crash at that point. */
export function launchAfterCrash(snapshot: Map<string, string>) {
  const services = createTestServices();
  snapshot.forEach((value, key) => services.storage.values.set(key, value));
  return launchTestStore(services);
}
