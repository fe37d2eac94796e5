import { useDeferredValue } from 'react';

import type { History } from '@/domain/history';

import { useAppStore } from './useAppStore';

/** The history, for tabs that are hidden during a save: they update after Today is on screen. */
export function useDeferredHistory(): History {
  return useDeferredValue(useAppStore((state) => state.history));
}
