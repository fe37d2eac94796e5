import { adventures } from '@/catalogue';
import type { Effort } from '@/domain/adventure';
import { createOfferedPick } from '@/domain/dailyPick';
import type { DailyPick } from '@/domain/records';
import { selectAdventure } from '@/domain/selectAdventure';

import type { SliceContext } from './createSliceContext';
import { selectCanOffer, selectIsTodayDone, selectTodayAdventure } from './selectors';

/**
 * Returns an unsaved pick with a new offer for today, or `null` if no adventure is eligible.
 * `effort` defaults to today's, then to the user's default.
 */
export function createNextOffer(
  { get, services }: SliceContext,
  now: Date,
  effort?: Effort,
): DailyPick | null {
  const { dailyPicks, hiddenAdventureIds, history, isPremium, settings, today } = get();
  const previous = dailyPicks.get(today);
  const adventure = selectAdventure({
    adventures,
    today,
    effort: effort ?? previous?.effort ?? settings.defaultEffort,
    isPremium,
    filters: settings,
    hiddenAdventureIds,
    history,
    dailyPicks,
    random: services.random,
  });
  return adventure && createOfferedPick({ date: today, previous, adventure, now });
}

/** After the user tightens a filter or hides an adventure, replaces even a pick that they chose. */
export async function replaceExcludedChoice(context: SliceContext, now: Date): Promise<void> {
  const state = context.get();
  const adventure = selectTodayAdventure(state);
  if (!adventure || selectIsTodayDone(state) || selectCanOffer(state, adventure)) return;
  const pick = createNextOffer(context, now);
  if (pick) await context.saveRecords([{ type: 'dailyPick', data: pick }]);
}
