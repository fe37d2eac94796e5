import { useDeferredValue } from 'react';

import type { History } from '@/domain/history';

import { useAppStore } from './useAppStore';

/** The history, for views that can update just after a save's first frame. */
export function useDeferredHistory(): History {
  return useDeferredValue(useAppStore((state) => state.history));
}
