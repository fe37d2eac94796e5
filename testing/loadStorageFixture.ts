import { createTestServices, type TestServices } from './createTestServices';
import storageFormat1 from './fixtures/storageFormat1.json';

/**
 * Returns services whose storage holds every kind of value in format 1. Phones in use hold this
 * format, so a change that cannot open the fixture needs a migration, not an edit to the fixture.
 */
export function loadStorageFixture(): TestServices {
  const services = createTestServices();
  for (const [key, value] of Object.entries(storageFormat1)) {
    services.storage.values.set(key, JSON.stringify(value));
  }
  services.billing.entitlement = storageFormat1['daylark:entitlement'].value;
  return services;
}
