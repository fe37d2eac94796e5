import { findInvalidField, getRecordKey, toSyncRecord } from '@/domain/syncRecord';

import { createSampleHistory } from './sampleHistory';

const today = '2027-01-14';
const records = createSampleHistory({ dayCount: 365, today, seed: 1 }).map(toSyncRecord);
const completedDates = records.flatMap(({ type, data }) =>
  type === 'completion' ? [data.date] : [],
);

it('creates only valid records', () => {
  expect(records.filter((record) => findInvalidField(record) !== null)).toEqual([]);
});

it('gives each record its own key', () => {
  expect(new Set(records.map(getRecordKey)).size).toBe(records.length);
});

it('ends with a completion yesterday', () => {
  expect(completedDates.at(-1)).toBe('2027-01-13');
});

it('includes days off', () => {
  expect(new Set(completedDates).size).toBeLessThan(365);
});

it('includes extras', () => {
  expect(completedDates.length).toBeGreaterThan(new Set(completedDates).size);
});

it('includes only the milestones that the history earns', () => {
  const milestoneIds = createSampleHistory({ dayCount: 1, today, seed: 1 }).flatMap(
    ({ type, data }) => (type === 'milestone' ? [data.id] : []),
  );

  expect(milestoneIds).toEqual(['firstDone']);
});

it('repeats for the same seed', () => {
  expect(createSampleHistory({ dayCount: 365, today, seed: 1 }).map(toSyncRecord)).toEqual(records);
});
