import { toDateKey } from '@/domain/dates';
import { createTestServices } from '@/testing/createTestServices';
import { MemoryStorage } from '@/testing/MemoryStorage';

import { createDevServices } from './createDevServices';
import { DEV_SETTINGS_KEY, type DevSettings } from './devSettings';
import { loadDevSettingsStore } from './loadDevSettingsStore';

async function launchServices(storage: MemoryStorage) {
  const settings = await loadDevSettingsStore(storage);
  return { settings, services: createDevServices({ ...createTestServices(), storage }, settings) };
}

async function setUpServices(storedSettings: Partial<DevSettings> = {}) {
  const storage = new MemoryStorage();
  await storage.setItem(DEV_SETTINGS_KEY, JSON.stringify(storedSettings));
  return { storage, ...(await launchServices(storage)) };
}

it('moves the date by dayOffset', async () => {
  const { services } = await setUpServices({ dayOffset: 20 });

  expect(toDateKey(services.getNow())).toBe('2027-02-03');
});

it('derives random numbers from randomSeed', async () => {
  const drawNumber = async (randomSeed: number) =>
    (await setUpServices({ randomSeed })).services.random();

  expect(await drawNumber(7)).toBe(await drawNumber(7));
  expect(await drawNumber(7)).not.toBe(await drawNumber(8));
});

it('keeps a purchase after a reload', async () => {
  const { services, storage } = await setUpServices();
  await services.billing.purchase('yearly');

  const reloaded = await launchServices(storage);

  expect(await reloaded.services.billing.getEntitlement()).toMatchObject({ premium: true });
});

it('expires a purchase', async () => {
  const { services } = await setUpServices();
  await services.billing.purchase('yearly');

  await services.billing.expire();

  expect(await services.billing.getEntitlement()).toMatchObject({ premium: false });
});

it('ignores the fake purchase while the server billing service is selected', async () => {
  const { services, settings } = await setUpServices();
  await services.billing.purchase('yearly');

  await settings.update({ billingService: 'server' });

  expect(await services.billing.getEntitlement()).toMatchObject({ premium: false });
});

it('denies the notification permission', async () => {
  const { services } = await setUpServices({ notificationPermission: 'denied' });

  expect(await services.reminders.permission({ shouldPrompt: true })).toBe('denied');
});

it('reports going offline and online again', async () => {
  const { services, settings } = await setUpServices();
  const listener = jest.fn();
  services.connectivity.subscribe(listener);

  await settings.update({ isOffline: true });
  await settings.update({ isOffline: false });

  expect(listener.mock.calls).toEqual([[true], [false], [true]]);
});

it('rejects network calls while offline', async () => {
  const { services } = await setUpServices({ isOffline: true });

  await expect(services.auth.signIn('a@example.com', 'secret')).rejects.toMatchObject({
    code: 'network',
  });
  await expect(services.syncApi.restore('user', 0)).rejects.toMatchObject({ code: 'unreachable' });
});

it('fails reads while shouldFailReads is on', async () => {
  const { services } = await setUpServices({ shouldFailReads: true });

  await expect(services.storage.getAllKeys()).rejects.toThrow('shouldFailReads');
});

it('fails writes until shouldFailWrites is turned off', async () => {
  const { services, settings, storage } = await setUpServices({ shouldFailWrites: true });
  await expect(services.storage.setItem('key', 'first')).rejects.toThrow('shouldFailWrites');

  await settings.update({ shouldFailWrites: false });
  await services.storage.setItem('key', 'second');

  expect(storage.values.get('key')).toBe('second');
});

it('fails sharing while shouldFailSharing is on', async () => {
  const { services } = await setUpServices({ shouldFailSharing: true });

  await expect(services.sharing.shareText('Hello')).rejects.toThrow('shouldFailSharing');
});
