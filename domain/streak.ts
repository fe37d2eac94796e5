import { type DateKey, toDayNumber } from './dates';

export interface Streak {
  current: number;
  longest: number;
}

/** Dates two days apart have one missed day between them, which is bridged. */
const MAX_GAP_DAY_COUNT = 2;

/** Counts the completed dates in the latest and the longest run. `dates` must be ascending. */
export function calculateStreak(dates: readonly DateKey[], today: DateKey): Streak {
  const todayNumber = toDayNumber(today);
  let runLength = 0;
  let longest = 0;
  let previousDayNumber = -Infinity;

  for (const date of dates) {
    const dayNumber = toDayNumber(date);
    // After westward travel, a completion can be dated one day ahead.
    if (dayNumber > todayNumber + 1) break;
    runLength = dayNumber - previousDayNumber <= MAX_GAP_DAY_COUNT ? runLength + 1 : 1;
    longest = Math.max(longest, runLength);
    previousDayNumber = dayNumber;
  }
  const isRunCurrent = todayNumber - previousDayNumber <= MAX_GAP_DAY_COUNT;
  return { current: isRunCurrent ? runLength : 0, longest };
}
