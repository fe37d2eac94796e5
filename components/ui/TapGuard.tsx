import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useState,
} from 'react';

export const TAP_GUARD_MS = 500;

interface TapGuard {
  isActive: () => boolean;
  activate: () => void;
  release: () => void;
}

function createTapGuard(): TapGuard {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function release(): void {
    clearTimeout(timer);
    timer = undefined;
  }
  return {
    release,
    isActive: () => timer !== undefined,
    activate() {
      timer = setTimeout(release, TAP_GUARD_MS);
    },
  };
}

const TapGuardContext = createContext(createTapGuard());

/**
 * One guard covers every control, because an unintended second tap lands on whatever the next
 * screen shows in the same position.
 */
export function TapGuardProvider({ children }: { children: ReactNode }): ReactElement {
  const [guard] = useState(createTapGuard);
  useEffect(() => guard.release, [guard]);
  return <TapGuardContext value={guard}>{children}</TapGuardContext>;
}

export function useTapGuard(): TapGuard {
  return useContext(TapGuardContext);
}
