import { addHours } from 'date-fns/addHours';

import { createSeededRandom } from '@/dev/createSeededRandom';
import { EFFORTS } from '@/domain/adventure';
import { shiftDate } from '@/domain/dates';
import { isDateLocked } from '@/domain/entitlement';
import type { Completion } from '@/domain/records';
import { findInvalidField } from '@/domain/syncRecord';
import { createTestServices } from '@/testing/createTestServices';
import { setTimeZone } from '@/testing/setTimeZone';
import {
  EMPTY_REFLECTION,
  startTestStore,
  type TestStore,
  waitUntilIdle,
} from '@/testing/startTestStore';
import { adventures, findAdventure } from '@/testing/testCatalogue';

import { selectIsAdventureLocked, selectIsTodayDone } from './selectors';

jest.mock('@/catalogue', () => jest.requireActual('@/testing/testCatalogue'));

const ACTION_COUNT = 1200;
const STORAGE_FAILURE_PROBABILITY = 0.08;
/** The failures that the test causes. Any other rejection is a crash. */
const SIMULATED_FAILURE = /^Simulated (storage|billing) failure/;

/** The note that each confirmed save holds, by completion id; `null` after a deletion. */
type ConfirmedNotes = Map<string, string | null>;

function createActions(phone: TestStore, random: () => number, confirmedNotes: ConfirmedNotes) {
  const { billing, reminders } = phone.services;
  const choose = <Item>(items: readonly Item[]) => items[Math.floor(random() * items.length)];
  const chooseBoolean = () => random() < 0.5;
  const createNote = () => `Note ${random()}`;
  const moveClock = (hourCount: number) => addHours(phone.services.getNow(), hourCount);

  async function complete(date: string) {
    const [id, note] = [phone.services.generateId(), createNote()];
    const unlocked = adventures.filter((item) => !selectIsAdventureLocked(phone.state, item));
    const adventure = (chooseBoolean() && phone.todayAdventure) || choose(unlocked);
    await phone.complete({ id, date, adventure, note, enjoyed: chooseBoolean() });
    confirmedNotes.set(id, note);
  }

  /** Runs `change` on a completion that the Calendar would let the user open. */
  async function changeCompletion(change: (completion: Completion) => Promise<string | null>) {
    const { history, isPremium, today } = phone.state;
    const completion = choose(
      history.completions.filter(({ date }) => !isDateLocked(date, today, isPremium)),
    );
    if (completion) confirmedNotes.set(completion.id, await change(completion));
  }

  return [
    () => complete(phone.state.today),
    () => complete(choose([phone.state.today, shiftDate(phone.state.today, -1)])),
    () =>
      changeCompletion(async (completion) => {
        const note = createNote();
        await phone.state.editCompletion(completion, { ...EMPTY_REFLECTION, note });
        return note;
      }),
    () =>
      changeCompletion((completion) => phone.state.deleteCompletion(completion).then(() => null)),
    () => phone.state.swapAdventure(),
    () => phone.state.swapAdventure().then(phone.state.undoSwap),
    () => phone.state.changeEffort(choose(EFFORTS)),
    () => phone.state.chooseAdventure(choose(adventures)),
    () => phone.state.setAdventureHidden(phone.todayAdventure?.id ?? 'unknown', true),
    () => phone.state.setAdventureHidden(choose(adventures).id, false),
    () => phone.state.updateSettings({ seatedOnly: chooseBoolean(), atHomeOnly: chooseBoolean() }),
    () =>
      phone.state.updateSettings({ defaultEffort: choose(EFFORTS), reminderHour: choose([7, 9]) }),
    () => {
      reminders.permissionOutcome = choose(['granted', 'granted', 'denied'] as const);
      return phone.state.setReminderOn(chooseBoolean());
    },
    () => {
      billing.outcome = choose(['success', 'cancelled', 'error'] as const);
      return phone.state.purchaseSubscription('monthly');
    },
    () => {
      billing.expire();
      return phone.state.restoreSubscription();
    },
    () => phone.resumeAt(moveClock(choose([5, 15, 24, 72]))),
    () => phone.resumeAt(moveClock(choose([-10, 10, 24]))),
    async () => {
      await phone.restart();
      while (phone.state.loadStatus !== 'ready') await phone.state.load();
    },
  ];
}

function expectConfirmedNotes({ state }: TestStore, confirmedNotes: ConfirmedNotes) {
  const notes = new Map(state.history.completions.map(({ id, note }) => [id, note]));

  expect([...confirmedNotes].filter(([id, note]) => (notes.get(id) ?? null) !== note)).toEqual([]);
}

function expectNoUnpaidFeature(phone: TestStore, previous: TestStore['state']) {
  const { entitlement, isPremium, today } = phone.state;
  const hasPaid = entitlement.premium && new Date(entitlement.expiresAt!) > phone.services.getNow();
  const pickedId = phone.todayPick?.adventureId ?? '';
  const isNewPick = pickedId !== previous.dailyPicks.get(today)?.adventureId;
  // A launch picks with the stored entitlement, before the refresh that may revoke it.
  const canPickPack = hasPaid || previous.isPremium;

  expect(isPremium).toBe(hasPaid);
  expect(isNewPick && Boolean(findAdventure(pickedId)?.packId) && !canPickPack).toBe(false);
}

function expectUsableToday({ state, todayAdventure }: TestStore) {
  expect(selectIsTodayDone(state) || todayAdventure !== null || state.pickFailure !== null).toBe(
    true,
  );
}

test.each([
  [1, 'America/Santiago'],
  [2, 'Europe/London'],
  [3, 'Australia/Lord_Howe'],
])('random use with seed %i in %s loses no save and unlocks nothing', async (seed, timeZone) => {
  setTimeZone(timeZone);
  const random = createSeededRandom(seed);
  const phone = await startTestStore({ services: createTestServices({ seed }) });
  const confirmedNotes: ConfirmedNotes = new Map();
  const actions = createActions(phone, random, confirmedNotes);
  const { storage } = phone.services;
  storage.beforeRead = storage.beforeWrite = () => {
    if (random() < STORAGE_FAILURE_PROBABILITY) throw new Error('Simulated storage failure');
  };

  for (let actionIndex = 0; actionIndex < ACTION_COUNT; actionIndex += 1) {
    const previous = phone.state;
    await actions[Math.floor(random() * actions.length)]().catch((error: Error) => {
      if (!SIMULATED_FAILURE.test(error.message)) throw error;
    });
    await waitUntilIdle();

    expectConfirmedNotes(phone, confirmedNotes);
    expectNoUnpaidFeature(phone, previous);
    expectUsableToday(phone);
  }

  expect(confirmedNotes.size).toBeGreaterThan(80);
  expect(phone.state.listAllRecords().filter(findInvalidField)).toEqual([]);
});
