import * as fc from 'fast-check';

import { createCompletion } from '@/testing/createCompletion';

import type { Completion } from './records';
import { hasSameContent, resolveConflict } from './resolveConflict';
import { toSyncRecord } from './syncRecord';

const EARLIER = '2027-01-14T09:00:00.000Z';
const LATER = '2027-01-14T09:00:00.001Z';
const completion = createCompletion('2027-01-14');

const createVersion = (changes: Partial<Completion>) =>
  toSyncRecord({ type: 'completion', data: { ...completion, ...changes } });

test('the later updatedAt wins', () => {
  const later = createVersion({ note: 'a', updatedAt: LATER });

  expect(resolveConflict(createVersion({ note: 'z', updatedAt: EARLIER }), later)).toBe(later);
});

test('an earlier copy does not restore a deleted completion', () => {
  const deletion = createVersion({ deleted: true, updatedAt: LATER });

  expect(resolveConflict(deletion, createVersion({ updatedAt: EARLIER }))).toBe(deletion);
});

test('the earlier reachedAt wins for a milestone', () => {
  const [earlier, later] = [EARLIER, LATER].map((reachedAt) =>
    toSyncRecord({ type: 'milestone', data: { id: 'total50', type: 'total50', reachedAt } }),
  );

  expect(resolveConflict(later, earlier)).toBe(earlier);
});

test('key order is not content', () => {
  const reversed = Object.fromEntries(Object.entries(completion).reverse()) as Completion;

  expect(
    hasSameContent(createVersion({}), toSyncRecord({ type: 'completion', data: reversed })),
  ).toBe(true);
});

test('any order of delivery, with repeats, gives the same winner', () => {
  const version = fc
    .record({
      note: fc.string(),
      deleted: fc.boolean(),
      updatedAt: fc.constantFrom(EARLIER, LATER),
    })
    .map(createVersion);
  const deliveries = fc
    .array(version, { minLength: 2 })
    .chain((versions) =>
      fc.tuple(
        fc.constant(versions),
        fc.shuffledSubarray([...versions, ...versions], { minLength: versions.length * 2 }),
      ),
    );

  fc.assert(
    fc.property(deliveries, ([versions, shuffled]) => {
      expect(shuffled.reduce(resolveConflict)).toEqual(versions.reduce(resolveConflict));
    }),
    { seed: 1 },
  );
});
