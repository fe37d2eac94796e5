import { adventures } from '@/catalogue';
import { createSampleHistory } from '@/dev/sampleHistory';
import type { Adventure } from '@/domain/adventure';
import { createChosenPick } from '@/domain/dailyPick';
import { type DateKey, shiftDate } from '@/domain/dates';
import type { Entitlement } from '@/domain/entitlement';
import { type Completion, MAX_NOTE_LENGTH } from '@/domain/records';
import type { TypedData } from '@/domain/syncRecord';
import { createCompletion } from '@/testing/createCompletion';

/** A Thursday, late enough in its month for the Calendar to show locked days. */
export const TODAY = '2026-01-22';
export const NOW = new Date(`${TODAY}T09:30:00Z`);
export const YESTERDAY = shiftDate(TODAY, -1);

export const EMAIL = 'morning.adventurers@example.com';

export const SUBSCRIPTION: Entitlement = {
  premium: true,
  inTrial: false,
  expiresAt: '2026-09-30T09:00:00.000Z',
  lastCheckedAt: null,
};

export const LONGEST_NOTE =
  'Unexpectedly wonderful. My granddaughter telephoned halfway through, so we finished it together. '
    .repeat(3)
    .slice(0, MAX_NOTE_LENGTH);

export function findLongest<Item>(items: readonly Item[], getText: (item: Item) => string): Item {
  return items.reduce((longest, item) =>
    getText(item).length > getText(longest).length ? item : longest,
  );
}

export function getAdventureWhere(predicate: (adventure: Adventure) => unknown): Adventure {
  const adventure = adventures.find(predicate);
  if (!adventure) throw new Error(`No adventure in the catalogue satisfies ${predicate}`);
  return adventure;
}

export const LONGEST_TITLE_ADVENTURE = findLongest(adventures, ({ title }) => title);
export const LONGEST_STEP = findLongest(
  adventures.flatMap(({ steps }) => steps),
  String,
);
export const LONGEST_STEP_ADVENTURE = getAdventureWhere(({ steps }) =>
  steps.includes(LONGEST_STEP),
);

/** Returns the records of the `dayCount` days before `today`. */
export function createHistory(dayCount: number, today: DateKey = TODAY): TypedData[] {
  return createSampleHistory({ dayCount, today, seed: 1 });
}

export function createPickRecord(adventure: Adventure, date: DateKey = TODAY): TypedData {
  const data = createChosenPick({ date, previous: undefined, adventure, now: NOW });
  return { type: 'dailyPick', data };
}

export function createCompletionRecord(
  { id, kind, minutes }: Adventure,
  date: DateKey,
  overrides: Partial<Completion> = {},
): TypedData {
  const data = createCompletion(date, { adventureId: id, kind, minutes, ...overrides });
  return { type: 'completion', data };
}

export function createHiddenRecord({ id }: Adventure): TypedData {
  const data = { adventureId: id, hidden: true, updatedAt: NOW.toISOString() };
  return { type: 'hiddenAdventure', data };
}

/** Today with the longest title and note, and an extra. */
export const COMPLETED_TODAY = [
  createCompletionRecord(LONGEST_TITLE_ADVENTURE, TODAY, { mood: 'great', note: LONGEST_NOTE }),
  createCompletionRecord(LONGEST_STEP_ADVENTURE, TODAY, { createdAt: `${TODAY}T23:00:00.000Z` }),
];
