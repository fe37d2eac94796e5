import { createContext, type RefObject, useContext, useEffect, useRef } from 'react';
import type { View } from 'react-native';

/** Scrolls the enclosing `Screen` just far enough to show `view`. */
export const ScrollIntoViewContext = createContext<((view: View | null) => void) | null>(null);

/** Returns a ref for a view that is scrolled into sight whenever `trigger` becomes a new truthy value. */
export function useScrollIntoView(trigger: unknown): RefObject<View | null> {
  const scrollIntoView = useContext(ScrollIntoViewContext);
  const ref = useRef<View>(null);

  useEffect(() => {
    if (trigger) scrollIntoView?.(ref.current);
  }, [scrollIntoView, trigger]);

  return ref;
}
