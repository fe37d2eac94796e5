import { createCompletion } from '@/testing/createCompletion';

import { buildHistory } from './history';
import { listEarnedMilestones, measureMilestoneProgress } from './milestones';

const createHistory = (completionCount: number) =>
  buildHistory(Array.from({ length: completionCount }, () => createCompletion('2027-01-14')));

test.each([
  [0, 0, []],
  [1, 1, ['firstDone']],
  [6, 6, ['firstDone']],
  [7, 7, ['firstDone', 'streak7']],
  [29, 29, ['firstDone', 'streak7']],
  [30, 30, ['firstDone', 'streak7', 'streak30']],
  [49, 1, ['firstDone']],
  [50, 1, ['firstDone', 'total50']],
])('%i completions and a streak of %i earn %j', (completionCount, streak, expectedTypes) => {
  expect(listEarnedMilestones(createHistory(completionCount), streak)).toEqual(expectedTypes);
});

test('allKinds is over the whole history, not one week', () => {
  const history = buildHistory([
    createCompletion('2024-01-01', { kind: 'physical' }),
    createCompletion('2025-01-01', { kind: 'mental' }),
    createCompletion('2026-01-01', { kind: 'social' }),
    createCompletion('2027-01-01', { kind: 'creative' }),
  ]);

  expect(listEarnedMilestones(history, 1)).toEqual(['firstDone', 'allKinds']);
});

test('measures the progress towards each milestone', () => {
  expect(measureMilestoneProgress(createHistory(3), 2)).toEqual({
    firstDone: 3,
    allKinds: 1,
    streak7: 2,
    streak30: 2,
    total50: 3,
  });
});
