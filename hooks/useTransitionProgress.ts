import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';

import { useTheme } from './useTheme';

/** Lets the screen that caused the change slide away first. */
const START_DELAY_MS = 350;

/** Returns a value that is 1 while `isActive`, and animates up from 0 when it turns true. */
export function useTransitionProgress(isActive: boolean, duration: number): Animated.Value {
  const { reduceMotion } = useTheme();
  const [progress] = useState(() => new Animated.Value(isActive ? 1 : 0));
  const [hasBeenInactive, setHasBeenInactive] = useState(!isActive);
  if (!isActive && !hasBeenInactive) setHasBeenInactive(true);

  useEffect(() => {
    if (!isActive || reduceMotion || !hasBeenInactive) {
      progress.setValue(isActive ? 1 : 0);
      return;
    }
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration,
      delay: START_DELAY_MS,
      easing: Easing.out(Easing.cubic),
      // The native driver cannot animate SVG properties.
      useNativeDriver: false,
    });
    animation.start();
    return () => animation.stop();
  }, [duration, hasBeenInactive, isActive, progress, reduceMotion]);

  return progress;
}
