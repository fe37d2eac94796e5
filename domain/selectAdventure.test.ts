import * as fc from 'fast-check';

import { createSeededRandom } from '@/dev/createSeededRandom';
import { createAdventure } from '@/testing/createAdventure';
import { createCompletion } from '@/testing/createCompletion';
import { setTimeZone } from '@/testing/setTimeZone';
import { countKindsByThursday, simulateYear } from '@/testing/simulateYear';
import { adventures as testAdventures } from '@/testing/testCatalogue';
import { TIME_ZONES } from '@/testing/timeZones';

import { type Adventure, EFFORTS, KINDS } from './adventure';
import { shiftDate } from './dates';
import { buildHistory } from './history';
import type { Completion, DailyPick } from './records';
import { selectAdventure, type SelectionInput } from './selectAdventure';

/** A Thursday. */
const TODAY = '2027-01-14';
const [a, b, c, d] = ['a', 'b', 'c', 'd'].map((id) => createAdventure(id));
const mental = createAdventure('mental', { kind: 'mental' });

function createCompleted(daysAgo: number, overrides: Partial<Completion>) {
  return createCompletion(shiftDate(TODAY, -daysAgo), overrides);
}

/** Builds picks from the ids offered on each day, keyed by days ago. The last is on the card. */
function createPicks(offersByDaysAgo: Record<number, string[]>) {
  return new Map(
    Object.entries(offersByDaysAgo).map(([daysAgo, offeredAdventureIds]) => [
      shiftDate(TODAY, -daysAgo),
      { adventureId: offeredAdventureIds.at(-1), offeredAdventureIds } as DailyPick,
    ]),
  );
}

function drawIds(adventures: Adventure[], overrides: Partial<SelectionInput>, drawCount: number) {
  const input: SelectionInput = {
    adventures,
    today: TODAY,
    effort: 'gentle',
    isPremium: false,
    filters: { seatedOnly: false, atHomeOnly: false },
    hiddenAdventureIds: new Set(),
    history: buildHistory([]),
    dailyPicks: new Map(),
    random: createSeededRandom(1),
    ...overrides,
  };
  return Array.from({ length: drawCount }, () => selectAdventure(input)?.id ?? null);
}

function listPossibleIds(adventures: Adventure[], overrides: Partial<SelectionInput> = {}) {
  return [...new Set(drawIds(adventures, overrides, 40))].sort();
}

describe('eligibility is never relaxed', () => {
  test.each<[string, Partial<Adventure>, Partial<SelectionInput>]>([
    ['at another effort', { effort: 'steady' }, {}],
    ['in a pack, for a free user', { packId: 'garden' }, {}],
    ['not seated', { isSeated: false }, { filters: { seatedOnly: true, atHomeOnly: false } }],
    ['not at home', { isAtHome: false }, { filters: { seatedOnly: false, atHomeOnly: true } }],
    ['hidden', {}, { hiddenAdventureIds: new Set(['a']) }],
    ['on the card', {}, { dailyPicks: createPicks({ 0: ['a'] }) }],
  ])('selects nothing when the only adventure is %s', (_description, properties, overrides) => {
    expect(listPossibleIds([{ ...a, ...properties }], overrides)).toEqual([null]);
  });

  test('includes packs for a subscriber', () => {
    expect(listPossibleIds([a, { ...b, packId: 'garden' }], { isPremium: true })).toEqual([
      'a',
      'b',
    ]);
  });
});

describe('recent adventures', () => {
  test.each([
    [14, ['b']],
    [15, ['a', 'b']],
  ])('with a completed %i days ago, selects from %j', (daysAgo, expectedIds) => {
    const history = buildHistory([createCompleted(daysAgo, { adventureId: 'a' })]);

    expect(listPossibleIds([a, b], { history })).toEqual(expectedIds);
  });

  test('repeats a completed adventure when nothing else is left', () => {
    const history = buildHistory([createCompleted(1, { adventureId: 'a' })]);

    expect(listPossibleIds([a], { history })).toEqual(['a']);
  });

  test("repeats one of today's offers before a recently completed adventure", () => {
    const history = buildHistory([createCompleted(1, { adventureId: 'a' })]);
    const dailyPicks = createPicks({ 0: ['b', 'c'] });

    expect(listPossibleIds([a, b, c], { history, dailyPicks })).toEqual(['b']);
  });

  test("drops today's offers before choosing the kind", () => {
    const history = buildHistory([createCompleted(1, {}), createCompleted(2, {})]);
    const dailyPicks = createPicks({ 0: ['mental', 'a'] });

    expect(listPossibleIds([a, b, mental], { history, dailyPicks })).toEqual(['b']);
  });

  test.each([
    [28, ['b']],
    [29, ['a', 'b']],
  ])('with a offered %i days ago, selects from %j', (daysAgo, expectedIds) => {
    const dailyPicks = createPicks({ [daysAgo]: ['a'] });

    expect(listPossibleIds([a, b], { dailyPicks })).toEqual(expectedIds);
  });

  test('keeps the least recently offered half when all were offered', () => {
    const dailyPicks = createPicks({ 9: ['a'], 8: ['d', 'b'], 3: ['c'], 1: ['a'] });

    expect(listPossibleIds([a, b, c, d], { dailyPicks })).toEqual(['b', 'd']);
  });
});

describe('the kind', () => {
  test('is the one with the fewest completions this week', () => {
    const history = buildHistory([createCompleted(3, { kind: 'physical' })]);

    expect(listPossibleIds([a, mental], { history })).toEqual(['mental']);
  });

  test('is random in a tie, and last Sunday does not count', () => {
    const history = buildHistory([createCompleted(4, { kind: 'physical' })]);

    expect(listPossibleIds([a, mental], { history })).toEqual(['a', 'mental']);
  });

  test("counts today's offers, so swapping does not stay in one kind", () => {
    const dailyPicks = createPicks({ 0: ['a'] });

    expect(listPossibleIds([a, b, mental], { dailyPicks })).toEqual(['mental']);
  });

  test('ignores offers at another effort', () => {
    const adventures = [{ ...a, effort: 'steady' as const }, b, mental];
    const dailyPicks = createPicks({ 0: ['a'] });

    expect(listPossibleIds(adventures, { dailyPicks })).toEqual(['b', 'mental']);
  });
});

describe('weighting by enjoyment', () => {
  const adventures = [
    { ...a, tags: ['birds', 'outdoors'] },
    { ...b, tags: ['music'] },
    createAdventure('enjoyed', { effort: 'steady', tags: ['birds', 'outdoors'] }),
  ];

  function measureShareOfA(isPremium: boolean, completions: Completion[]) {
    const ids = drawIds(adventures, { isPremium, history: buildHistory(completions) }, 1000);
    return ids.filter((id) => id === 'a').length / ids.length;
  }

  const createEnjoyed = (laterCount: number) => [
    createCompleted(30, { adventureId: 'enjoyed', enjoyed: true }),
    ...Array.from({ length: laterCount }, () => createCompleted(20, { enjoyed: true })),
  ];

  test('doubles the weight, however many tags are shared, for the third latest', () => {
    expect(measureShareOfA(true, createEnjoyed(2))).toBeCloseTo(2 / 3, 1);
  });

  test('ignores the fourth latest', () => {
    expect(measureShareOfA(true, createEnjoyed(3))).toBeCloseTo(1 / 2, 1);
  });

  test('ignores an adventure that was not enjoyed', () => {
    const completions = [createCompleted(30, { adventureId: 'enjoyed', enjoyed: false })];

    expect(measureShareOfA(true, completions)).toBeCloseTo(1 / 2, 1);
  });

  test('does not apply to a free user', () => {
    expect(measureShareOfA(false, createEnjoyed(0))).toBeCloseTo(1 / 2, 1);
  });
});

describe.each(TIME_ZONES.slice(0, 3))('a seeded year in %s', (timeZone) => {
  const hiddenAdventureIds = new Set(EFFORTS.map((effort) => `social-${effort}-7`));
  const user = fc.record({
    seed: fc.nat(),
    effort: fc.constantFrom(...EFFORTS),
    isPremium: fc.boolean(),
    filters: fc.record({ seatedOnly: fc.boolean(), atHomeOnly: fc.boolean() }),
  });
  const propertyOptions = { seed: TIME_ZONES.indexOf(timeZone), numRuns: 2, endOnFailure: true };

  beforeEach(() => setTimeZone(timeZone));

  test('never breaks a selection rule', () => {
    fc.assert(
      fc.property(user, (options) => {
        const eligible = testAdventures.filter(
          (adventure) =>
            adventure.effort === options.effort &&
            (options.isPremium || adventure.packId === null) &&
            (!options.filters.seatedOnly || adventure.isSeated) &&
            (!options.filters.atHomeOnly || adventure.isAtHome) &&
            !hiddenAdventureIds.has(adventure.id),
        );
        const offers = simulateYear({
          ...options,
          adventures: testAdventures,
          hiddenAdventureIds,
          activeProbability: 0.8,
          swapProbability: 1 / 3,
        });

        offers.forEach(({ adventure, dayIndex }, index) => {
          const earlier = offers.slice(0, index);
          const excluded = earlier.filter(
            (offer) => dayIndex - offer.dayIndex <= (offer.isCompleted ? 14 : 0),
          );
          const candidates = eligible.filter((item) =>
            excluded.every((offer) => offer.adventure !== item),
          );
          const counted = excluded.filter((offer) => offer.dayIndex >= dayIndex - (dayIndex % 7));
          const countKind = (kind: string) =>
            counted.filter((offer) => offer.adventure.kind === kind).length;

          expect(candidates).toContain(adventure);
          expect(countKind(adventure.kind)).toBe(
            Math.min(...candidates.map(({ kind }) => countKind(kind))),
          );
        });
      }),
      propertyOptions,
    );
  });

  test('gives all four kinds by each Thursday to someone who completes every first pick', () => {
    fc.assert(
      fc.property(user, (options) => {
        const offers = simulateYear({ ...options, adventures: testAdventures });

        expect(countKindsByThursday(offers)).toEqual(Array(52).fill(KINDS.length));
      }),
      propertyOptions,
    );
  });
});
