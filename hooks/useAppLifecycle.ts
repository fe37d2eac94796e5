import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { startAppStore } from '@/store/startAppStore';

import type { AppContextValue } from './useAppStore';

/** Starts the store, and keeps it current on each minute and on return to the foreground. */
export function useAppLifecycle({ store, services }: AppContextValue): void {
  useEffect(() => startAppStore(store, services), [store, services]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') void store.getState().resume();
    });
    return () => subscription.remove();
  }, [store]);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function tickClock(): void {
      const now = store.getState().refreshClock();
      timer = setTimeout(tickClock, millisecondsInMinute - (now.getTime() % millisecondsInMinute));
    }
    tickClock();
    return () => clearTimeout(timer);
  }, [store]);
}
