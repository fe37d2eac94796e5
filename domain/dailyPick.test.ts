import { createAdventure } from '@/testing/createAdventure';

import {
  createChosenPick,
  createCompletedPick,
  createOfferedPick,
  isChosenByUser,
} from './dailyPick';
import type { DailyPick } from './records';

function describeChange(id: string, previous?: DailyPick) {
  const now = new Date('2027-01-14T09:00:00Z');
  return { date: '2027-01-14', previous, adventure: createAdventure(id), now };
}

function offerInOrder(ids: string[]) {
  let pick: DailyPick | undefined;
  for (const id of ids) pick = createOfferedPick(describeChange(id, pick));
  return pick;
}

test('keeps the offered ids distinct, the latest last', () => {
  expect(offerInOrder(['a', 'b', 'a'])?.offeredAdventureIds).toEqual(['b', 'a']);
});

test('keeps the latest 30 offered ids', () => {
  const ids = Array.from({ length: 31 }, (_, index) => `id-${index}`);

  expect(offerInOrder(ids)?.offeredAdventureIds).toEqual(ids.slice(1));
});

test("marks the user's choice as theirs, even if it was offered earlier", () => {
  const pick = createChosenPick(describeChange('a', offerInOrder(['a', 'b'])));

  expect(isChosenByUser(pick)).toBe(true);
});

test('keeps a completed offer among the offered ids', () => {
  expect(createCompletedPick(describeChange('a', offerInOrder(['a'])))).toMatchObject({
    status: 'completed',
    offeredAdventureIds: ['a'],
  });
});
