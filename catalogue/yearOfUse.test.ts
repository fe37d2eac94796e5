import { EFFORTS } from '@/domain/adventure';
import { countKindsByThursday, type SimulatedOffer, simulateYear } from '@/testing/simulateYear';

import { adventures } from '.';

const BOTH_FILTERS = { seatedOnly: true, atHomeOnly: true };
/** Active on 80% of days, with 0.5 swaps a day. */
const TYPICAL_USE = { adventures, seed: 1, activeProbability: 0.8, swapProbability: 1 / 3 };

/** Returns the share of `offers` that were also offered that day or in the 28 before it. */
function measureRepeatRate(offers: readonly SimulatedOffer[]): number {
  const repeats = offers.filter(({ adventure, dayIndex }, index) =>
    offers
      .slice(0, index)
      .some((earlier) => earlier.adventure === adventure && dayIndex - earlier.dayIndex <= 28),
  );
  return repeats.length / offers.length;
}

describe.each(EFFORTS)('a seeded year at %s effort', (effort) => {
  test('repeats at most 2% of offers within 28 days', () => {
    expect(measureRepeatRate(simulateYear({ ...TYPICAL_USE, effort }))).toBeLessThanOrEqual(0.02);
  });

  describe('with only seated, at-home adventures', () => {
    const options = { ...TYPICAL_USE, effort, filters: BOTH_FILTERS };

    test('repeats at most 3% of offers within 28 days', () => {
      expect(measureRepeatRate(simulateYear(options))).toBeLessThanOrEqual(0.03);
    });

    test('offers nothing unsuitable, packs included', () => {
      const offers = simulateYear({ ...options, isPremium: true });

      expect(offers.filter(({ adventure }) => !adventure.isSeated || !adventure.isAtHome)).toEqual(
        [],
      );
    });

    test('gives all four kinds every week to someone who completes each first pick', () => {
      const offers = simulateYear({ ...options, activeProbability: 1, swapProbability: 0 });

      expect(countKindsByThursday(offers)).toEqual(Array(52).fill(4));
    });
  });
});
