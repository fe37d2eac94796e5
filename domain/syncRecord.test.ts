import * as fc from 'fast-check';

import { createCompletion } from '@/testing/createCompletion';

import { DEFAULT_SETTINGS } from './records';
import { findInvalidField, type RecordType, toSyncRecord } from './syncRecord';

const TIMESTAMP = '2027-01-14T09:00:00.000Z';
const COMPLETION_ID = '3f2b8c1e-7d4a-4e6b-9c5d-1a2b3c4d5e6f';
const RECORDS = {
  completion: toSyncRecord({
    type: 'completion',
    data: createCompletion('2027-01-14', { id: COMPLETION_ID }),
  }),
  dailyPick: toSyncRecord({
    type: 'dailyPick',
    data: {
      date: '2027-01-14',
      adventureId: 'walk',
      effort: 'gentle',
      swapCount: 0,
      status: 'offered',
      offeredAdventureIds: ['walk'],
      updatedAt: TIMESTAMP,
    },
  }),
  milestone: toSyncRecord({
    type: 'milestone',
    data: { id: 'streak7', type: 'streak7', reachedAt: TIMESTAMP },
  }),
  settings: toSyncRecord({ type: 'settings', data: DEFAULT_SETTINGS }),
  hiddenAdventure: toSyncRecord({
    type: 'hiddenAdventure',
    data: { adventureId: 'walk', hidden: true, updatedAt: TIMESTAMP },
  }),
};

function replaceField(type: RecordType, field: string, value: unknown) {
  return { ...RECORDS[type], data: { ...RECORDS[type].data, [field]: value } };
}

test.each<[RecordType, string]>([
  ['completion', COMPLETION_ID],
  ['dailyPick', '2027-01-14'],
  ['milestone', 'streak7'],
  ['settings', 'settings'],
  ['hiddenAdventure', 'walk'],
])('a valid %s has the id %s', (type, expectedId) => {
  expect(RECORDS[type].id).toBe(expectedId);
  expect(findInvalidField(RECORDS[type])).toBeNull();
});

test.each<[RecordType, string, unknown]>([
  ['completion', 'date', '2027-02-30'],
  ['completion', 'adventureId', 'a/b'],
  ['completion', 'kind', 'other'],
  ['completion', 'minutes', '30'],
  ['completion', 'minutes', 241],
  ['completion', 'mood', undefined],
  ['completion', 'note', null],
  ['completion', 'note', 7],
  ['completion', 'deleted', 'false'],
  ['completion', 'updatedAt', '2027-01-14T09:00:00Z'],
  ['completion', 'updatedAt', '2027-02-30T09:00:00.000Z'],
  ['completion', 'constructor', 1],
  ['dailyPick', 'swapCount', -1],
  ['dailyPick', 'offeredAdventureIds', Array(31).fill('walk')],
  ['milestone', 'type', 'streak30'],
  ['settings', 'speechRate', 1.6],
  ['settings', 'reminderHour', 24],
  ['settings', 'reminderOn', true],
  ['settings', 'premium', true],
  ['hiddenAdventure', 'hidden', null],
])('a %s with an invalid %s is refused (case %#)', (type, field, value) => {
  expect(findInvalidField(replaceField(type, field, value))).toBe(`data.${field}`);
});

test.each([
  ['record', null],
  ['type', { ...RECORDS.settings, type: 'entitlement' }],
  ['type', { ...RECORDS.settings, type: 'constructor' }],
  ['id', { ...RECORDS.dailyPick, id: '2027-01-15' }],
  ['data', { ...RECORDS.settings, data: undefined }],
  ['isPending', { ...RECORDS.settings, isPending: true }],
])('names an invalid %s (case %#)', (expectedField, value) => {
  expect(findInvalidField(value)).toBe(expectedField);
});

test('does not throw for any JSON value in any field', () => {
  const fields = Object.values(RECORDS).flatMap(({ type, data }) =>
    Object.keys(data).map((field) => ({ type, field })),
  );

  fc.assert(
    fc.property(fc.constantFrom(...fields), fc.jsonValue(), ({ type, field }, value) => {
      expect(() => findInvalidField(replaceField(type, field, value))).not.toThrow();
    }),
    { seed: 1, numRuns: 1000 },
  );
});
