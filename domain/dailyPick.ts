import type { Adventure } from './adventure';
import type { DateKey } from './dates';
import { type DailyPick, getNextUpdatedAt, MAX_OFFERED_ID_COUNT } from './records';

export interface PickChange {
  date: DateKey;
  previous: DailyPick | undefined;
  adventure: Adventure;
  now: Date;
}

/**
 * Returns the pick for an adventure that the user chose. It is left out of `offeredAdventureIds`,
 * which is how every phone knows to keep it although a filter would exclude it.
 */
export function createChosenPick({ date, previous, adventure, now }: PickChange): DailyPick {
  return {
    date,
    adventureId: adventure.id,
    effort: adventure.effort,
    swapCount: previous?.swapCount ?? 0,
    status: 'offered',
    offeredAdventureIds: previous?.offeredAdventureIds.filter((id) => id !== adventure.id) ?? [],
    updatedAt: getNextUpdatedAt(now, previous?.updatedAt),
  };
}

/** Returns the pick for an adventure that the app selected. */
export function createOfferedPick(change: PickChange): DailyPick {
  const pick = createChosenPick(change);
  const offeredAdventureIds = [...pick.offeredAdventureIds, pick.adventureId];
  return { ...pick, offeredAdventureIds: offeredAdventureIds.slice(-MAX_OFFERED_ID_COUNT) };
}

/** Returns the pick for the date's first completion, whose adventure replaces any other offer. */
export function createCompletedPick(change: PickChange): DailyPick {
  const wasOffered = change.previous?.offeredAdventureIds.includes(change.adventure.id);
  const pick = wasOffered ? createOfferedPick(change) : createChosenPick(change);
  return { ...pick, status: 'completed' };
}

export function isChosenByUser(pick: DailyPick): boolean {
  return !pick.offeredAdventureIds.includes(pick.adventureId);
}
