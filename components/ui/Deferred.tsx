import { type ReactNode, useDeferredValue } from 'react';

/** Mounts content that is not needed in a screen's first frame just after that frame. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}
