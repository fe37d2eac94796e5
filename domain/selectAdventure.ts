import {
  type Adventure,
  type Effort,
  isAvailable,
  isSuitable,
  type SuitabilityFilters,
} from './adventure';
import { type DateKey, listDates, shiftDate } from './dates';
import {
  countByKind,
  type History,
  listCompletions,
  listKinds,
  listWeekCompletions,
} from './history';
import type { DailyPick } from './records';

const COMPLETED_WINDOW_DAY_COUNT = 14;
const OFFERED_WINDOW_DAY_COUNT = 28;
const ENJOYED_SAMPLE_SIZE = 3;
const ENJOYED_WEIGHT = 2;

/** Returns a number in [0, 1). */
export type RandomSource = () => number;

export interface SelectionInput {
  adventures: readonly Adventure[];
  today: DateKey;
  effort: Effort;
  isPremium: boolean;
  filters: SuitabilityFilters;
  hiddenAdventureIds: ReadonlySet<string>;
  history: History;
  dailyPicks: ReadonlyMap<DateKey, DailyPick>;
  random: RandomSource;
}

/** Returns the dates from `dayCount` days ago to `today`, oldest first. */
function listRecentDates(today: DateKey, dayCount: number): DateKey[] {
  return listDates(shiftDate(today, -dayCount), dayCount + 1);
}

function listEligible(input: SelectionInput): Adventure[] {
  const currentAdventureId = input.dailyPicks.get(input.today)?.adventureId;
  return input.adventures.filter(
    (adventure) =>
      adventure.effort === input.effort &&
      isAvailable(adventure, input.isPremium) &&
      isSuitable(adventure, input.filters) &&
      !input.hiddenAdventureIds.has(adventure.id) &&
      adventure.id !== currentAdventureId,
  );
}

function dropUnlessEmpty(candidates: Adventure[], droppedIds: readonly string[]): Adventure[] {
  const remaining = candidates.filter(({ id }) => !droppedIds.includes(id));
  return remaining.length > 0 ? remaining : candidates;
}

function chooseAtRandom<Item>(items: readonly Item[], random: RandomSource): Item | undefined {
  return items[Math.floor(random() * items.length)];
}

function keepLeastUsedKind(
  candidates: Adventure[],
  offeredTodayIds: readonly string[],
  { adventures, effort, history, today, random }: SelectionInput,
): Adventure[] {
  const earlierOffers = adventures.filter(
    (adventure) => adventure.effort === effort && offeredTodayIds.includes(adventure.id),
  );
  const counts = countByKind([...listWeekCompletions(history, today), ...earlierOffers]);
  const kinds = listKinds(candidates);
  const lowestCount = Math.min(...kinds.map((kind) => counts[kind]));
  const chosenKind = chooseAtRandom(
    kinds.filter((kind) => counts[kind] === lowestCount),
    random,
  );
  return candidates.filter(({ kind }) => kind === chosenKind);
}

function keepLeastRecentlyOffered(
  candidates: Adventure[],
  { dailyPicks, today }: SelectionInput,
): Adventure[] {
  const offeredIds = listRecentDates(today, OFFERED_WINDOW_DAY_COUNT).flatMap(
    (date) => dailyPicks.get(date)?.offeredAdventureIds ?? [],
  );
  const unseen = candidates.filter(({ id }) => !offeredIds.includes(id));
  if (unseen.length > 0) return unseen;
  return [...candidates]
    .sort((first, second) => offeredIds.lastIndexOf(first.id) - offeredIds.lastIndexOf(second.id))
    .slice(0, Math.ceil(candidates.length / 2));
}

/** Only the latest few count: over a long history every tag would have been enjoyed. */
function listEnjoyedTags({ adventures, history }: SelectionInput): string[] {
  const enjoyedIds = history.completions
    .filter(({ enjoyed }) => enjoyed)
    .slice(-ENJOYED_SAMPLE_SIZE)
    .map(({ adventureId }) => adventureId);
  return adventures.filter(({ id }) => enjoyedIds.includes(id)).flatMap(({ tags }) => tags);
}

function repeatByWeight(candidates: Adventure[], enjoyedTags: readonly string[]): Adventure[] {
  return candidates.flatMap((adventure) => {
    const weight = adventure.tags.some((tag) => enjoyedTags.includes(tag)) ? ENJOYED_WEIGHT : 1;
    return Array<Adventure>(weight).fill(adventure);
  });
}

/** Selects the next offer for `today`, or `null` if no adventure is eligible. */
export function selectAdventure(input: SelectionInput): Adventure | null {
  const { dailyPicks, history, isPremium, random, today } = input;
  const offeredTodayIds = dailyPicks.get(today)?.offeredAdventureIds ?? [];
  const recentlyCompletedIds = listCompletions(
    history,
    listRecentDates(today, COMPLETED_WINDOW_DAY_COUNT),
  ).map(({ adventureId }) => adventureId);

  let candidates = listEligible(input);
  candidates = dropUnlessEmpty(candidates, recentlyCompletedIds);
  candidates = dropUnlessEmpty(candidates, offeredTodayIds);
  candidates = keepLeastUsedKind(candidates, offeredTodayIds, input);
  candidates = keepLeastRecentlyOffered(candidates, input);
  if (isPremium) candidates = repeatByWeight(candidates, listEnjoyedTags(input));
  return chooseAtRandom(candidates, random) ?? null;
}
