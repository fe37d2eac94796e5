import * as fc from 'fast-check';

import { adventures } from '@/catalogue';
import { resolveConflict } from '@/domain/resolveConflict';
import type { SyncRecord } from '@/domain/syncRecord';
import { connectToEmulators, createUniqueEmail } from '@/testing/connectToEmulators';
import { createTestDevice, stopTestDevices, type TestDevice } from '@/testing/createTestDevice';
import { DEFAULT_TEST_TIME } from '@/testing/createTestServices';

const SEED = 20270114;
const MINUTE_MS = 60_000;

function chooseNote(phone: TestDevice, choice: number) {
  const notes = phone.listNotes();
  return notes[choice % notes.length];
}

const ACTIONS = {
  add: (phone, choice) => phone.addNote(`Added ${choice}`),
  async edit(phone, choice) {
    const note = chooseNote(phone, choice);
    if (note) await phone.editNote(note, `Edited ${choice}`);
  },
  async delete(phone, choice) {
    const note = chooseNote(phone, choice);
    if (note) await phone.deleteNote(note);
  },
  swap: (phone) => phone.state.swapAdventure(),
  changeSettings: (phone, choice) => phone.state.updateSettings({ reminderHour: choice % 24 }),
  toggleHidden: (phone, choice) =>
    phone.state.setAdventureHidden(adventures[0]!.id, choice % 2 === 0),
  sync: (phone) => phone.syncRecords(),
  loseResponse(phone) {
    phone.network.dropNextResponse();
    return phone.syncRecords();
  },
  restart: (phone) => phone.restart(),
  async crashDuringSync(phone, choice) {
    phone.crashAfterWrites(choice % 3);
    await phone.syncRecords();
    await phone.restart();
  },
} satisfies Record<string, (phone: TestDevice, choice: number) => Promise<unknown>>;

const stepArbitrary = fc.record({
  phoneIndex: fc.nat(2),
  action: fc.constantFrom(...(Object.keys(ACTIONS) as (keyof typeof ACTIONS)[])),
  choice: fc.nat(999),
  clockSkewMinutes: fc.constantFrom(-1500, -60, 0, 0, 60, 1500),
});

async function createThreePhones() {
  const email = createUniqueEmail();
  const phones: TestDevice[] = [];
  for (const seed of [1, 2, 3]) phones.push(await createTestDevice(connectToEmulators(), { seed }));
  await phones[0]!.addNote('Shared');
  await phones[0]!.signUp(email);
  for (const phone of phones.slice(1)) await phone.signIn(email);
  return phones;
}

it('leaves three phones with the winning version of every record after random steps', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 30, maxLength: 30 });
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const phones = await createThreePhones();
    const expectedRecords = new Map<string, SyncRecord>();
    function recordWinners() {
      for (const [key, record] of phones.flatMap((phone) => [...phone.getRecordsByKey()])) {
        expectedRecords.set(key, resolveConflict(expectedRecords.get(key) ?? record, record));
      }
    }

    for (const [index, { phoneIndex, action, choice, clockSkewMinutes }] of steps.entries()) {
      const phone = phones[phoneIndex]!;
      const time = Date.parse(DEFAULT_TEST_TIME) + (index + clockSkewMinutes) * MINUTE_MS;
      phone.services.setNow(new Date(time));
      await ACTIONS[action](phone, choice);
      await phone.waitUntilIdle();
      recordWinners();
    }
    for (const phone of [...phones, ...phones]) {
      await phone.syncRecords();
      recordWinners();
    }

    for (const phone of phones) {
      expect(phone.getRecordsByKey()).toEqual(expectedRecords);
      expect(phone.state.pendingRecordCount).toBe(0);
    }
  });

  await fc.assert(property.afterEach(stopTestDevices), {
    seed: SEED,
    numRuns: 8,
    endOnFailure: true,
  });
});
