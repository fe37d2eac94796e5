import * as fc from 'fast-check';

import { setTimeZone } from '@/testing/setTimeZone';
import { TIME_ZONES } from '@/testing/timeZones';

import { listDates, toDateKey } from './dates';
import { calculateStreak } from './streak';

const [MON, TUE, WED, THU, FRI, SAT] = listDates('2027-01-11', 6);

test.each([
  ['nothing completed', [], MON, 0],
  ['Mon completed, on Wed', [MON], WED, 1],
  ['Mon completed, on Thu', [MON], THU, 0],
  ['Mon and Wed completed, on Wed', [MON, WED], WED, 2],
  ['Mon and Wed completed, on Thu', [MON, WED], THU, 2],
  ['Mon and Wed completed, on Fri', [MON, WED], FRI, 2],
  ['Mon and Wed completed, on Sat', [MON, WED], SAT, 0],
  ['Mon, Wed and Fri completed, on Fri', [MON, WED, FRI], FRI, 3],
  ['Mon and Thu completed, on Thu', [MON, THU], THU, 1],
])('with %s, the streak follows the table', (_description, dates, today, expectedLength) => {
  expect(calculateStreak(dates, today).current).toBe(expectedLength);
});

test('counts a date one day ahead', () => {
  expect(calculateStreak([MON, TUE], MON).current).toBe(2);
});

test('does not yet count a date two days ahead', () => {
  expect(calculateStreak([MON, WED], MON)).toEqual({ current: 1, longest: 1 });
});

test('keeps the longest run after a reset', () => {
  expect(calculateStreak([MON, TUE, WED, SAT], SAT)).toEqual({ current: 1, longest: 3 });
});

describe('when the clocks change in Europe/London', () => {
  beforeEach(() => setTimeZone('Europe/London'));

  test('counts the 23-hour day', () => {
    expect(calculateStreak(['2027-03-27', '2027-03-28', '2027-03-29'], '2027-03-29').current).toBe(
      3,
    );
  });

  test('resets at 00:30 after two missed days that lasted 47 hours', () => {
    const today = toDateKey(new Date('2027-03-29T00:30:00'));

    expect(calculateStreak(['2027-03-26'], today).current).toBe(0);
  });
});

test.each(TIME_ZONES)('in %s, counts the completed days since two missed days', (timeZone) => {
  setTimeZone(timeZone);
  const dayFlags = fc.array(fc.constantFrom('x', 'x', 'x', '-'), { minLength: 40, maxLength: 40 });

  fc.assert(
    fc.property(fc.constantFrom('2027-03-01', '2027-08-28'), dayFlags, (start, flags) => {
      const dates = listDates(start, flags.length);
      const completedDates = dates.filter((_, index) => flags[index] === 'x');
      // Today is not missed until midnight, so its "-" is dropped.
      const runs = flags.join('').replace(/-$/, '').split('--');
      const runLengths = runs.map((run) => run.replaceAll('-', '').length);

      expect(calculateStreak(completedDates, dates.at(-1))).toEqual({
        current: runLengths.at(-1),
        longest: Math.max(...runLengths),
      });
    }),
    { seed: 1 },
  );
});
