import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { AppServices } from '@/services/AppServices';
import type { AppState } from '@/store/AppState';
import type { AppStore } from '@/store/createAppStore';

export interface AppContextValue {
  store: AppStore;
  services: AppServices;
}

export const AppContext = createContext<AppContextValue | null>(null);

export function useAppContext(): AppContextValue {
  const value = useContext(AppContext);
  if (!value) throw new Error('AppContext has no provider');
  return value;
}

export function useAppStore<Selected>(selector: (state: AppState) => Selected): Selected {
  return useStore(useAppContext().store, selector);
}

export function useServices(): AppServices {
  return useAppContext().services;
}
