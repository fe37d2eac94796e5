import type { Page } from '@playwright/test';

import { DEV_SETTINGS_KEY, type DevSettings } from '@/dev/devSettings';
import { seedStorage } from '@/dev/seedStorage';
import type { TypedData } from '@/domain/syncRecord';
import { MemoryStorage } from '@/testing/MemoryStorage';

import { NOW } from './sampleData';
import { waitForStableLayout } from './waitForStableLayout';

/** What the phone holds at launch. The default is a guest who has just finished Onboarding. */
export interface Seed {
  isFreshInstall?: boolean;
  records?: TypedData[];
  /** Raw text by storage key, written over `records`. */
  storedValues?: Record<string, string>;
  devSettings?: Partial<DevSettings>;
}

async function buildStoredValues(seed: Seed): Promise<Record<string, string>> {
  const storage = new MemoryStorage();
  if (!seed.isFreshInstall) await seedStorage(storage, seed.records ?? []);
  return {
    ...Object.fromEntries(storage.values),
    ...seed.storedValues,
    [DEV_SETTINGS_KEY]: JSON.stringify({ randomSeed: 1, ...seed.devSettings }),
  };
}

/** Launches the app at `NOW`, with Reduce Motion on, and waits for its first screen. */
export async function openApp(page: Page, seed: Seed = {}): Promise<void> {
  await page.clock.install({ time: NOW });
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.addInitScript(
    (storedValues) => {
      // The script runs again after a reload, which must keep what the app has stored since.
      if (localStorage.length === 0) Object.assign(localStorage, storedValues);
    },
    await buildStoredValues(seed),
  );
  await page.goto('/');
  await page.waitForFunction(() => {
    const state = globalThis.daylarkDev?.store.getState();
    return state?.isSessionLoaded && state.loadStatus !== 'loading';
  });
  // Nothing is rendered until the fonts have loaded.
  await page.getByRole('heading', { level: 1 }).waitFor();
  await waitForStableLayout(page);
}
