import { shallow } from 'zustand/vanilla/shallow';

import type { AppState } from '../AppState';
import type { AppStore } from '../createAppStore';

/** Long enough for several swaps in a row to share one request. */
const SYNC_DEBOUNCE_MS = 2_000;

function selectRecordIndexes(state: AppState): unknown[] {
  const { dailyPicks, hiddenAdventureIds, history, milestones, settings } = state;
  return [dailyPicks, hiddenAdventureIds, history, milestones, settings];
}

/** Syncs on reconnect and shortly after a change. Returns a function that stops every sync. */
export function startSyncTriggers(store: AppStore): () => void {
  let debounceTimer: ReturnType<typeof setTimeout> | undefined;

  function syncPendingRecords(): void {
    const state = store.getState();
    if (state.isOnline && state.pendingRecordCount > 0) void state.syncRecords();
  }

  const unsubscribe = store.subscribe((state, previous) => {
    if (!state.user) return;
    if (state.isOnline && !previous.isOnline) void state.syncRecords();
    if (!shallow(selectRecordIndexes(state), selectRecordIndexes(previous))) {
      clearTimeout(debounceTimer);
      debounceTimer = setTimeout(syncPendingRecords, SYNC_DEBOUNCE_MS);
    }
  });

  return () => {
    unsubscribe();
    clearTimeout(debounceTimer);
    store.getState().abortSync();
  };
}
