import { createCompletion } from '@/testing/createCompletion';

import type { Kind } from './adventure';
import { shiftDate } from './dates';
import { buildHistory } from './history';
import { calculateMovement, calculateRunway, rankKindsByMood } from './insights';
import type { Mood } from './records';

const TODAY = '2027-01-14';

describe('movement', () => {
  test.each([
    [[], 0, 0],
    [[60, 30], 90, 60],
    [[149], 149, 99],
    [[200], 200, 100],
  ])('of %j is %i minutes and %i%%', (durations, minutes, percentage) => {
    const completions = durations.map((duration) => createCompletion(TODAY, { minutes: duration }));

    expect(calculateMovement(completions)).toEqual({ minutes, percentage });
  });

  test('counts physical completions only', () => {
    expect(calculateMovement([createCompletion(TODAY, { kind: 'mental' })]).minutes).toBe(0);
  });
});

describe('the runway', () => {
  const listIndexes = (length: number) => Array.from({ length }, (_, index) => index);
  const createHistory = (daysAgoList: number[]) =>
    buildHistory(daysAgoList.map((daysAgo) => createCompletion(shiftDate(TODAY, -daysAgo))));

  test.each([
    [21, 10, 75],
    [17, 32, 56],
    [1, 1, 1820],
    [28, 66, 0],
    [28, 100, 0],
  ])('with %i of 28 days and a streak of %i is %i days', (activeDayCount, streak, expected) => {
    const history = createHistory([...listIndexes(activeDayCount), 100]);

    expect(calculateRunway(history, streak, TODAY)).toEqual({
      activeDayCount,
      remainingDayCount: expected,
    });
  });

  test('counts 27 days ago and not 28', () => {
    expect(calculateRunway(createHistory([27, 28]), 0, TODAY).activeDayCount).toBe(1);
  });

  test('counts a day with an extra once', () => {
    expect(calculateRunway(createHistory([0, 0]), 1, TODAY).activeDayCount).toBe(1);
  });

  test("measures a new user's rate from the first completion", () => {
    expect(calculateRunway(createHistory([0, 1, 3]), 3, TODAY).remainingDayCount).toBe(84);
  });

  test('has no projection without an active day', () => {
    expect(calculateRunway(createHistory([40]), 0, TODAY)).toEqual({
      activeDayCount: 0,
      remainingDayCount: null,
    });
  });
});

describe('ranking kinds by mood', () => {
  const createRated = (kind: Kind, moods: (Mood | null)[]) =>
    moods.map((mood) => createCompletion(TODAY, { kind, mood }));

  test('puts the highest share of great and good first', () => {
    const completions = [
      ...createRated('physical', ['great', 'good', 'tired', 'hard']),
      ...createRated('social', ['great', 'good', 'okay', null]),
    ];

    expect(rankKindsByMood(completions)).toEqual([
      { kind: 'social', positiveCount: 2, moodCount: 3 },
      { kind: 'physical', positiveCount: 2, moodCount: 4 },
    ]);
  });

  test('is empty until two kinds have three moods each', () => {
    const completions = [
      ...createRated('physical', ['good', 'good', 'good']),
      ...createRated('social', ['good', 'good', null]),
    ];

    expect(rankKindsByMood(completions)).toEqual([]);
  });
});
