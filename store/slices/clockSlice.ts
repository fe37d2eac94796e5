import { type DateKey, toDateKey } from '@/domain/dates';
import { isPremiumActive } from '@/domain/entitlement';

import type { SliceContext } from '../createSliceContext';

/** The state that changes with time alone. */
export interface ClockSlice {
  today: DateKey;
  hour: number;
  isPremium: boolean;
  /** Recomputes this slice, and returns the time that it used. */
  refreshClock: () => Date;
}

export function createClockSlice({ get, services, set }: SliceContext): ClockSlice {
  const launchTime = services.getNow();
  return {
    today: toDateKey(launchTime),
    hour: launchTime.getHours(),
    isPremium: false,

    refreshClock() {
      const now = services.getNow();
      set({
        today: toDateKey(now),
        hour: now.getHours(),
        isPremium: isPremiumActive(get().entitlement, now),
      });
      return now;
    },
  };
}
