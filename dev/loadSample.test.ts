import { createAppStore } from '@/store/createAppStore';
import { createTestServices } from '@/testing/createTestServices';
import { MemoryStorage } from '@/testing/MemoryStorage';

import { DEV_SETTINGS_KEY } from './devSettings';
import { loadSample } from './loadSample';

const TODAY = '2027-01-14';

it('gives the store a history that ends yesterday, past Onboarding', async () => {
  const services = createTestServices();
  await loadSample(services.storage, 'threeWeeks', TODAY);
  const store = createAppStore(services);

  await store.getState().load();

  expect(store.getState().history.dates.at(-1)).toBe('2027-01-13');
  expect(store.getState().deviceSettings.disclaimerAccepted).toBe(true);
});

it('keeps only the dev settings for a fresh install', async () => {
  const storage = new MemoryStorage();
  await storage.setItem(DEV_SETTINGS_KEY, '{}');
  await loadSample(storage, 'threeWeeks', TODAY);

  await loadSample(storage, 'freshInstall', TODAY);

  expect(await storage.getAllKeys()).toEqual([DEV_SETTINGS_KEY]);
});
