import { set } from 'date-fns/set';

import { adventures } from '@/catalogue';
import { type Adventure, KINDS } from '@/domain/adventure';
import { type DateKey, listDates, parseDateKey, shiftDate } from '@/domain/dates';
import { buildHistory } from '@/domain/history';
import { listEarnedMilestones } from '@/domain/milestones';
import {
  type Completion,
  type DailyPick,
  type Milestone,
  MILESTONE_TYPES,
  type MilestoneType,
  type Mood,
  MOODS,
} from '@/domain/records';
import type { RandomSource } from '@/domain/selectAdventure';
import { calculateStreak } from '@/domain/streak';
import type { TypedData } from '@/domain/syncRecord';

import { createSeededRandom } from './createSeededRandom';

export interface SampleHistoryOptions {
  dayCount: number;
  today: DateKey;
  seed: number;
}

const DAY_OFF_PROBABILITY = 0.15;
const EXTRA_PROBABILITY = 0.08;
const MAX_SWAP_COUNT = 2;

/** A repeated value is chosen more often. */
const MOOD_CHOICES: (Mood | null)[] = [...MOODS, 'great', 'great', 'good', 'good', 'good', null];
const ENJOYED_CHOICES = [true, true, true, false, null];
const NOTES = [
  'Better than I expected. I’ll do it again.',
  'Slow to start, then I lost track of time.',
  'Told a neighbour about it over some tea.',
  'It brought back a summer I had forgotten.',
  'Harder than it looked, but I finished it.',
  'Just the thing for a grey, wet afternoon.',
  'Did it after breakfast with the radio on.',
  'Made me laugh out loud, all on my own 😄',
  'I’d like to try this one at the café next.',
  'Took a short rest halfway. Glad I went on.',
  'A small thing, and it lifted the whole day.',
  'Not quite my sort of thing, but good to try.',
];

const coreAdventures = adventures.filter((adventure) => adventure.packId === null);

function chooseItem<Item>(items: readonly Item[], random: RandomSource): Item {
  return items[Math.floor(random() * items.length)] as Item;
}

function generateUuid(random: RandomSource): string {
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
    Math.floor(random() * 16).toString(16),
  );
}

function createTimestamp(date: DateKey, hours: number, random: RandomSource): string {
  return set(parseDateKey(date), { hours, minutes: Math.floor(random() * 60) }).toISOString();
}

function createCompletion(
  date: DateKey,
  hours: number,
  adventure: Adventure,
  random: RandomSource,
): Completion {
  const createdAt = createTimestamp(date, hours, random);
  return {
    id: generateUuid(random),
    date,
    adventureId: adventure.id,
    kind: adventure.kind,
    minutes: adventure.minutes + chooseItem([0, 0, 5, 10], random),
    mood: chooseItem(MOOD_CHOICES, random),
    note: chooseItem(NOTES, random),
    enjoyed: chooseItem(ENJOYED_CHOICES, random),
    createdAt,
    updatedAt: createdAt,
    deleted: false,
  };
}

function createDay(
  date: DateKey,
  adventure: Adventure,
  isDayOff: boolean,
  random: RandomSource,
): { pick: DailyPick; completions: Completion[] } {
  const sameEffort = coreAdventures.filter(({ effort }) => effort === adventure.effort);
  const drawCount = Math.floor(random() * (MAX_SWAP_COUNT + 1));
  const swappedIds = new Set(
    Array.from({ length: drawCount }, () => chooseItem(sameEffort, random).id),
  );
  swappedIds.delete(adventure.id);

  const completions = isDayOff ? [] : [createCompletion(date, 10, adventure, random)];
  if (!isDayOff && random() < EXTRA_PROBABILITY) {
    completions.push(createCompletion(date, 16, chooseItem(coreAdventures, random), random));
  }
  const pick: DailyPick = {
    date,
    adventureId: adventure.id,
    effort: adventure.effort,
    swapCount: swappedIds.size,
    status: isDayOff ? 'offered' : 'completed',
    offeredAdventureIds: [...swappedIds, adventure.id],
    updatedAt: completions[0]?.createdAt ?? createTimestamp(date, 9, random),
  };
  return { pick, completions };
}

function listMilestones(completions: readonly Completion[]): Milestone[] {
  const milestones = new Map<MilestoneType, Milestone>();
  for (const [index, { date, createdAt }] of completions.entries()) {
    // The replay is quadratic, so it stops as soon as nothing is left to earn.
    if (milestones.size === MILESTONE_TYPES.length) break;
    const history = buildHistory(completions.slice(0, index + 1));
    const { longest } = calculateStreak(history.dates, date);
    for (const type of listEarnedMilestones(history, longest)) {
      if (!milestones.has(type)) milestones.set(type, { id: type, type, reachedAt: createdAt });
    }
  }
  return [...milestones.values()];
}

/**
 * Returns valid records for the `dayCount` days before `today`, the same for the same `seed`.
 * Yesterday is always completed, so the history has a current streak.
 */
export function createSampleHistory({ dayCount, today, seed }: SampleHistoryOptions): TypedData[] {
  const random = createSeededRandom(seed);
  const days = listDates(shiftDate(today, -dayCount), dayCount).map((date, index) => {
    // The kinds rotate, which balances each week as the app's own picks do.
    const candidates = coreAdventures.filter(({ kind }) => kind === KINDS[index % KINDS.length]);
    const isDayOff = index < dayCount - 1 && random() < DAY_OFF_PROBABILITY;
    return createDay(date, chooseItem(candidates, random), isDayOff, random);
  });
  const completions = days.flatMap((day) => day.completions);
  return [
    ...days.map(({ pick }): TypedData => ({ type: 'dailyPick', data: pick })),
    ...completions.map((data): TypedData => ({ type: 'completion', data })),
    ...listMilestones(completions).map((data): TypedData => ({ type: 'milestone', data })),
  ];
}
