import { createSeededRandom } from '@/dev/createSeededRandom';
import type { Adventure } from '@/domain/adventure';
import { createOfferedPick } from '@/domain/dailyPick';
import { listDates, parseDateKey } from '@/domain/dates';
import { buildHistory } from '@/domain/history';
import type { Completion, DailyPick } from '@/domain/records';
import { selectAdventure, type SelectionInput } from '@/domain/selectAdventure';

import { createCompletion } from './createCompletion';

export interface SimulationOptions extends Pick<SelectionInput, 'adventures' | 'effort'> {
  seed: number;
  filters?: SelectionInput['filters'];
  hiddenAdventureIds?: ReadonlySet<string>;
  isPremium?: boolean;
  /** The chance that the user opens the app on a day, and then completes its last offer. */
  activeProbability?: number;
  /** The chance of swapping each offer: 1/3 gives 0.5 swaps a day. */
  swapProbability?: number;
}

export interface SimulatedOffer {
  /** Days since the first Monday of the simulation. */
  dayIndex: number;
  adventure: Adventure;
  isCompleted: boolean;
}

/** Returns every offer of 52 weeks of use, in order. */
export function simulateYear({
  seed,
  activeProbability = 1,
  swapProbability = 0,
  ...selectionOptions
}: SimulationOptions): SimulatedOffer[] {
  const random = createSeededRandom(seed);
  const dailyPicks = new Map<string, DailyPick>();
  const completions: Completion[] = [];
  const offers: SimulatedOffer[] = [];

  listDates('2027-01-04', 364).forEach((date, dayIndex) => {
    if (random() >= activeProbability) return;
    const history = buildHistory(completions);
    let isCompleted = false;
    while (!isCompleted) {
      const adventure = selectAdventure({
        filters: { seatedOnly: false, atHomeOnly: false },
        hiddenAdventureIds: new Set(),
        isPremium: false,
        ...selectionOptions,
        today: date,
        history,
        dailyPicks,
        random,
      });
      if (!adventure) throw new Error(`selectAdventure returned null on ${date}`);
      const previous = dailyPicks.get(date);
      const now = parseDateKey(date);
      dailyPicks.set(date, createOfferedPick({ date, previous, adventure, now }));
      isCompleted = random() >= swapProbability;
      offers.push({ dayIndex, adventure, isCompleted });
      if (isCompleted) {
        const { id: adventureId, kind } = adventure;
        completions.push(createCompletion(date, { adventureId, kind, enjoyed: random() < 0.5 }));
      }
    }
  });
  return offers;
}

/** Returns, for each of the 52 weeks, how many kinds were completed from Monday to Thursday. */
export function countKindsByThursday(offers: readonly SimulatedOffer[]): number[] {
  const weekKinds = Array.from({ length: 52 }, () => new Set<string>());
  for (const { dayIndex, adventure, isCompleted } of offers) {
    if (isCompleted && dayIndex % 7 < 4) weekKinds[Math.floor(dayIndex / 7)]?.add(adventure.kind);
  }
  return weekKinds.map((kinds) => kinds.size);
}
