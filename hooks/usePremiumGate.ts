import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { useAppNavigation } from './useAppNavigation';
import { useAppContext } from './useAppStore';

/**
 * Returns a function that runs `action` for a subscriber. For anyone else it opens the Paywall, and
 * runs `action` on their return if they subscribed.
 */
export function usePremiumGate(): (action: () => void) => void {
  const { store } = useAppContext();
  const navigation = useAppNavigation();
  const deferredAction = useRef<(() => void) | null>(null);

  useFocusEffect(
    useCallback(() => {
      const action = deferredAction.current;
      deferredAction.current = null;
      if (store.getState().isPremium) action?.();
    }, [store]),
  );

  return (action) => {
    if (store.getState().isPremium) return action();
    deferredAction.current = action;
    navigation.navigate('Paywall');
  };
}
