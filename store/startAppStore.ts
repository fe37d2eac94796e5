import { shallow } from 'zustand/vanilla/shallow';

import type { AppServices } from '@/services/AppServices';

import type { AppState } from './AppState';
import type { AppStore } from './createAppStore';
import { selectIsTodayDone, selectNeedsPick } from './selectors';
import { startSyncTriggers } from './sync/startSyncTriggers';

/** Runs `effect` whenever the loaded store's `selectInputs` change. Returns the unsubscriber. */
function watchState(
  store: AppStore,
  selectInputs: (state: AppState) => unknown[],
  effect: (state: AppState) => unknown,
): () => void {
  return store.subscribe((state, previous) => {
    if (previous.loadStatus !== 'ready') return;
    if (!shallow(selectInputs(state), selectInputs(previous))) effect(state);
  });
}

/** Loads the store and keeps what depends on its state current. Returns a function that stops it. */
export function startAppStore(store: AppStore, services: AppServices): () => void {
  const unsubscribers = [
    services.connectivity.subscribe((isOnline) => store.setState({ isOnline })),
    services.auth.subscribe(store.getState().setUser),
    startSyncTriggers(store),
    watchState(
      store,
      (state) => [
        selectNeedsPick(state),
        state.today,
        state.settings,
        state.hiddenAdventureIds,
        state.isPremium,
      ],
      (state) => state.ensureTodayPick(),
    ),
    watchState(
      store,
      (state) => [
        state.deviceSettings.reminderOn,
        state.settings.reminderHour,
        selectIsTodayDone(state),
      ],
      (state) => state.refreshReminder(),
    ),
  ];
  void store.getState().load();
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
