import { useMemo } from 'react';

import { calculateStreak, type Streak } from '@/domain/streak';

import { useAppStore } from './useAppStore';

export function useStreak(): Streak {
  const dates = useAppStore((state) => state.history.dates);
  const today = useAppStore((state) => state.today);
  return useMemo(() => calculateStreak(dates, today), [dates, today]);
}
