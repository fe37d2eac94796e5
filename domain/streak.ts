import { countDaysBetween, type DateKey, shiftDate } from './dates';

export interface Streak {
  current: number;
  longest: number;
}

/** Dates two days apart have one missed day between them, which is bridged. */
const MAX_GAP_DAY_COUNT = 2;

/** Counts the completed dates in the latest and the longest run. `dates` must be ascending. */
export function calculateStreak(dates: readonly DateKey[], today: DateKey): Streak {
  // After westward travel, a completion can be dated one day ahead.
  const tomorrow = shiftDate(today, 1);
  let runLength = 0;
  let longest = 0;
  let previousDate: DateKey | null = null;
  const continuesRun = (date: DateKey): boolean =>
    previousDate !== null && countDaysBetween(previousDate, date) <= MAX_GAP_DAY_COUNT;

  for (const date of dates) {
    if (date > tomorrow) break;
    runLength = continuesRun(date) ? runLength + 1 : 1;
    longest = Math.max(longest, runLength);
    previousDate = date;
  }
  return { current: continuesRun(today) ? runLength : 0, longest };
}
