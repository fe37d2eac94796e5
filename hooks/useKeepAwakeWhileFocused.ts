import { useFocusEffect } from '@react-navigation/native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useCallback, useId } from 'react';

/** `useKeepAwake` would last until unmount, and the navigator keeps covered screens mounted. */
export function useKeepAwakeWhileFocused(isEnabled = true): void {
  const tag = useId();

  useFocusEffect(
    useCallback(() => {
      if (!isEnabled) return;
      // If either call rejects, the screen only dims as usual.
      activateKeepAwakeAsync(tag).catch(() => {});
      return () => void deactivateKeepAwake(tag).catch(() => {});
    }, [isEnabled, tag]),
  );
}
