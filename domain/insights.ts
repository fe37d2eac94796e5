import { type Kind, KINDS } from './adventure';
import { countDaysBetween, type DateKey, listDates, shiftDate } from './dates';
import type { History } from './history';
import type { Completion } from './records';

export const WEEKLY_MOVEMENT_MINUTES = 150;
export const RUNWAY_WINDOW_DAY_COUNT = 28;
/** The median in Lally et al. (2010), whose range was 18 to 254. */
export const HABIT_DAY_COUNT = 66;
const MIN_MOOD_COUNT_PER_KIND = 3;
const MIN_COMPARED_KIND_COUNT = 2;

export interface Movement {
  minutes: number;
  percentage: number;
}

export interface Runway {
  activeDayCount: number;
  /** `null` when there is no active day to project from. */
  remainingDayCount: number | null;
}

export interface KindMood {
  kind: Kind;
  positiveCount: number;
  moodCount: number;
}

export function calculateMovement(weekCompletions: readonly Completion[]): Movement {
  const minutes = weekCompletions
    .filter(({ kind }) => kind === 'physical')
    .reduce((sum, completion) => sum + completion.minutes, 0);
  const percentage = Math.min(100, Math.floor((minutes * 100) / WEEKLY_MOVEMENT_MINUTES));
  return { minutes, percentage };
}

export function calculateRunway(history: History, streakLength: number, today: DateKey): Runway {
  const windowStart = shiftDate(today, 1 - RUNWAY_WINDOW_DAY_COUNT);
  const activeDayCount = listDates(windowStart, RUNWAY_WINDOW_DAY_COUNT).filter((date) =>
    history.completionsByDate.has(date),
  ).length;
  const [firstDate] = history.dates;
  if (activeDayCount === 0 || !firstDate) return { activeDayCount, remainingDayCount: null };

  const windowDayCount = Math.min(RUNWAY_WINDOW_DAY_COUNT, countDaysBetween(firstDate, today) + 1);
  const remainingActiveDayCount = Math.max(0, HABIT_DAY_COUNT - streakLength);
  return {
    activeDayCount,
    remainingDayCount: Math.ceil((remainingActiveDayCount * windowDayCount) / activeDayCount),
  };
}

/** Ranks kinds by their share of great and good moods; empty until there is enough to compare. */
export function rankKindsByMood(completions: readonly Completion[]): KindMood[] {
  const kindMoods = KINDS.map((kind) => {
    const rated = completions.filter((completion) => completion.kind === kind && completion.mood);
    const positive = rated.filter(({ mood }) => mood === 'great' || mood === 'good');
    return { kind, positiveCount: positive.length, moodCount: rated.length };
  }).filter(({ moodCount }) => moodCount >= MIN_MOOD_COUNT_PER_KIND);
  if (kindMoods.length < MIN_COMPARED_KIND_COUNT) return [];
  return kindMoods.sort((a, b) => b.positiveCount / b.moodCount - a.positiveCount / a.moodCount);
}
