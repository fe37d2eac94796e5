import type { Adventure, Effort } from '@/domain/adventure';
import {
  createChosenPick,
  createOfferedPick,
  isChosenByUser,
  type PickChange,
} from '@/domain/dailyPick';
import { type DateKey, parseDateKey } from '@/domain/dates';
import type { DailyPick } from '@/domain/records';

import type { SliceContext } from '../createSliceContext';
import { createNextOffer } from '../offers';
import {
  selectIsAdventureLocked,
  selectIsTodayDone,
  selectNeedsPick,
  selectSwappedAdventure,
  selectTodayAdventure,
} from '../selectors';

export type PickResult = 'changed' | 'unchanged' | 'noneEligible';

export interface PickSlice {
  /** Why Today has no card, if it has none. */
  pickFailure: 'noneEligible' | 'writeFailed' | null;
  lastSwap: {
    date: DateKey;
    from: Adventure;
    wasChosenByUser: boolean;
  } | null;
  /** Offers an adventure if today lacks a valid one. Never rejects: a failure sets `pickFailure`. */
  ensureTodayPick: () => Promise<void>;
  swapAdventure: () => Promise<PickResult>;
  undoSwap: () => Promise<PickResult>;
  changeEffort: (effort: Effort) => Promise<PickResult>;
  /** "Do this today". */
  chooseAdventure: (adventure: Adventure) => Promise<PickResult>;
}

export function createPickSlice(context: SliceContext): PickSlice {
  const { get, runExclusive, saveRecords, set } = context;

  async function savePick(
    pick: DailyPick | null,
    lastSwap: PickSlice['lastSwap'] = null,
  ): Promise<PickResult> {
    if (!pick) return 'noneEligible';
    await saveRecords([{ type: 'dailyPick', data: pick }]);
    set({ pickFailure: null, lastSwap });
    return 'changed';
  }

  /** Runs `change` unless today is already completed. */
  function changePick(change: (now: Date) => Promise<PickResult>): Promise<PickResult> {
    return runExclusive(async () => {
      const now = get().refreshClock();
      return selectIsTodayDone(get()) ? 'unchanged' : change(now);
    });
  }

  function createPickChange(adventure: Adventure, now: Date): PickChange {
    const { dailyPicks, today } = get();
    return { date: today, previous: dailyPicks.get(today), adventure, now };
  }

  return {
    pickFailure: null,
    lastSwap: null,

    async ensureTodayPick() {
      try {
        const result = await changePick(async () => {
          if (!selectNeedsPick(get())) return 'unchanged';
          // Dated at the start of the day, so that it never overrides a choice on another phone.
          return savePick(createNextOffer(context, parseDateKey(get().today)));
        });
        set({ pickFailure: result === 'noneEligible' ? result : null });
      } catch {
        set({ pickFailure: 'writeFailed' });
      }
    },

    swapAdventure: () =>
      changePick(async (now) => {
        const from = selectTodayAdventure(get());
        const previous = get().dailyPicks.get(get().today);
        const wasChosenByUser = previous !== undefined && isChosenByUser(previous);
        const pick = createNextOffer(context, now);
        if (!pick) return 'noneEligible';
        const lastSwap = from && { date: pick.date, from, wasChosenByUser };
        return savePick({ ...pick, swapCount: pick.swapCount + 1 }, lastSwap);
      }),

    undoSwap: () =>
      changePick(async (now) => {
        const adventure = selectSwappedAdventure(get());
        if (!adventure) return 'unchanged';
        const createPick = get().lastSwap?.wasChosenByUser ? createChosenPick : createOfferedPick;
        return savePick(createPick(createPickChange(adventure, now)));
      }),

    changeEffort: (effort) =>
      changePick(async (now) => {
        if (selectTodayAdventure(get())?.effort === effort) return 'unchanged';
        return savePick(createNextOffer(context, now, effort));
      }),

    chooseAdventure: (adventure) =>
      changePick(async (now) => {
        if (selectIsAdventureLocked(get(), adventure)) return 'unchanged';
        return savePick(createChosenPick(createPickChange(adventure, now)));
      }),
  };
}
