import { findAdventure } from '@/catalogue';
import { type Adventure, isAvailable, isSuitable } from '@/domain/adventure';
import { isChosenByUser } from '@/domain/dailyPick';

import type { AppState } from './AppState';

export function selectIsTodayDone({ history, today }: AppState): boolean {
  return history.completionsByDate.has(today);
}

/** Whether the user's filters and hidden list allow `adventure` to be offered. */
export function selectCanOffer(state: AppState, adventure: Adventure): boolean {
  return isSuitable(adventure, state.settings) && !state.hiddenAdventureIds.has(adventure.id);
}

/** Returns the adventure on today's card, or `null` if it is unknown or may no longer be offered. */
export function selectTodayAdventure(state: AppState): Adventure | null {
  const pick = state.dailyPicks.get(state.today);
  const adventure = pick && findAdventure(pick.adventureId);
  if (!adventure) return null;
  return isChosenByUser(pick) || selectCanOffer(state, adventure) ? adventure : null;
}

export function selectNeedsPick(state: AppState): boolean {
  return (
    state.deviceSettings.disclaimerAccepted &&
    !selectIsTodayDone(state) &&
    selectTodayAdventure(state) === null
  );
}

/** A pack adventure needs premium, except that today's pick stays open after premium lapses. */
export function selectIsAdventureLocked(state: AppState, adventure: Adventure): boolean {
  const isTodayPick = state.dailyPicks.get(state.today)?.adventureId === adventure.id;
  return !isAvailable(adventure, state.isPremium) && !isTodayPick;
}

/** Returns the adventure that "Back to the last one" would restore, if any. */
export function selectSwappedAdventure(state: AppState): Adventure | null {
  const { lastSwap, today } = state;
  if (lastSwap?.date !== today) return null;
  const canRestore =
    lastSwap.from.id !== state.dailyPicks.get(today)?.adventureId &&
    (lastSwap.wasChosenByUser || isSuitable(lastSwap.from, state.settings)) &&
    !state.hiddenAdventureIds.has(lastSwap.from.id) &&
    !selectIsAdventureLocked(state, lastSwap.from);
  return canRestore ? lastSwap.from : null;
}
