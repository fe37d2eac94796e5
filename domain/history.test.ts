import { createCompletion } from '@/testing/createCompletion';
import { setTimeZone } from '@/testing/setTimeZone';

import { buildHistory, countByKind, listKinds, listWeekCompletions } from './history';

test('leaves out deleted completions and their dates', () => {
  const history = buildHistory([
    createCompletion('2027-01-13'),
    createCompletion('2027-01-12', { deleted: true }),
    createCompletion('2027-01-11'),
  ]);

  expect(history.dates).toEqual(['2027-01-11', '2027-01-13']);
});

test("orders a date's completions by createdAt, then by id", () => {
  const history = buildHistory([
    createCompletion('2027-01-11', { id: 'a', createdAt: '2027-01-11T12:00:00.000Z' }),
    createCompletion('2027-01-11', { id: 'c', createdAt: '2027-01-11T09:00:00.000Z' }),
    createCompletion('2027-01-11', { id: 'b', createdAt: '2027-01-11T09:00:00.000Z' }),
  ]);

  expect(history.completionsByDate.get('2027-01-11')?.map(({ id }) => id)).toEqual(['b', 'c', 'a']);
});

test('the dial counts each kind once, extras included', () => {
  const history = buildHistory([
    createCompletion('2027-01-11', { kind: 'social' }),
    createCompletion('2027-01-12', { kind: 'social' }),
    createCompletion('2027-01-12', { kind: 'mental', createdAt: '2027-01-13T00:00:00.000Z' }),
  ]);

  expect(listKinds(listWeekCompletions(history, '2027-01-14'))).toEqual(['mental', 'social']);
});

test("a Sunday completion leaves Monday's dial at 0 in the United States", () => {
  setTimeZone('America/Chicago');
  const history = buildHistory([createCompletion('2027-01-10')]);

  expect(listKinds(listWeekCompletions(history, '2027-01-10'))).toEqual(['physical']);
  expect(listKinds(listWeekCompletions(history, '2027-01-11'))).toEqual([]);
});

test('counts by kind, with 0 for an absent kind', () => {
  expect(countByKind([{ kind: 'social' }, { kind: 'social' }, { kind: 'creative' }])).toEqual({
    physical: 0,
    mental: 0,
    social: 2,
    creative: 1,
  });
});
