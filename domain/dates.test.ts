import * as fc from 'fast-check';

import { setTimeZone } from '@/testing/setTimeZone';
import { TIME_ZONES } from '@/testing/timeZones';

import {
  buildMonthGrid,
  countDaysBetween,
  getWeekStart,
  isDateKey,
  listMonthDates,
  listWeekDates,
  parseDateKey,
  shiftDate,
  shiftMonth,
  toDateKey,
} from './dates';

test.each([
  ['America/Chicago', '2027-01-15T01:00:00Z', '2027-01-14'],
  ['Pacific/Kiritimati', '2027-01-14T10:00:00Z', '2027-01-15'],
  ['Europe/London', '2027-06-30T23:00:00Z', '2027-07-01'],
])('in %s, %s is on %s', (timeZone, instant, expectedDate) => {
  setTimeZone(timeZone);

  expect(toDateKey(new Date(instant))).toBe(expectedDate);
});

test.each(['2027-02-29', '2027-13-01', '2027-01', '2027-1-4', '20270104', '2027-01-04T00:00', ''])(
  '%p is not a date key',
  (text) => {
    expect(isDateKey(text)).toBe(false);
  },
);

test('a leap day is a date key', () => {
  expect(isDateKey('2028-02-29')).toBe(true);
});

test('a week runs from Monday to Sunday, across a new year', () => {
  expect(listWeekDates('2027-01-03')).toEqual([
    '2026-12-28',
    '2026-12-29',
    '2026-12-30',
    '2026-12-31',
    '2027-01-01',
    '2027-01-02',
    '2027-01-03',
  ]);
});

test('shifts a month across a new year', () => {
  expect([shiftMonth('2027-01', -1), shiftMonth('2027-12', 1)]).toEqual(['2026-12', '2028-01']);
});

test('lists 29 dates for a leap February', () => {
  expect(listMonthDates('2028-02')).toHaveLength(29);
});

test('pads a month grid to whole weeks', () => {
  const grid = buildMonthGrid('2027-08');

  expect(grid).toHaveLength(6);
  expect(grid[0]).toEqual([null, null, null, null, null, null, '2027-08-01']);
  expect(grid[5]).toEqual(['2027-08-30', '2027-08-31', null, null, null, null, null]);
});

describe.each(TIME_ZONES)('in %s', (timeZone) => {
  const getUtcDate = (dayIndex: number) =>
    new Date(Date.UTC(2027, 0, 4 + dayIndex)).toISOString().slice(0, 10);

  beforeEach(() => setTimeZone(timeZone));

  test('every day of a year has the right key, successor and Monday', () => {
    const dayIndexes = Array.from({ length: 366 }, (_, index) => index);

    const results = dayIndexes
      .map(getUtcDate)
      .map((date) => [toDateKey(parseDateKey(date)), shiftDate(date, 1), getWeekStart(date)]);

    expect(results).toEqual(
      dayIndexes.map((index) => [index, index + 1, index - (index % 7)].map(getUtcDate)),
    );
  });

  test('counting days is the inverse of shifting a date', () => {
    fc.assert(
      fc.property(fc.nat(3653), fc.integer({ min: -800, max: 800 }), (dayIndex, dayCount) => {
        const start = getUtcDate(dayIndex);

        expect(countDaysBetween(start, shiftDate(start, dayCount))).toBe(dayCount);
      }),
      { seed: 1 },
    );
  });
});
