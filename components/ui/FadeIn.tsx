import { type ReactElement, type ReactNode, useLayoutEffect, useRef, useState } from 'react';
import { Animated } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

interface Props {
  /** The content fades in whenever this changes. */
  contentKey: string | number;
  children: ReactNode;
}

export function FadeIn({ contentKey, children }: Props): ReactElement {
  const { reduceMotion } = useTheme();
  const [opacity] = useState(() => new Animated.Value(1));
  const shownKey = useRef(contentKey);

  useLayoutEffect(() => {
    const hasChanged = shownKey.current !== contentKey;
    shownKey.current = contentKey;
    if (!hasChanged || reduceMotion) return;
    opacity.setValue(0);
    Animated.timing(opacity, { toValue: 1, duration: 280, useNativeDriver: true }).start();
  }, [contentKey, opacity, reduceMotion]);

  return <Animated.View style={{ opacity }}>{children}</Animated.View>;
}
