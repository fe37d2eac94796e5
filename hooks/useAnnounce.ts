import { createContext, useContext, useEffect, useRef } from 'react';

export const AnnounceContext = createContext<(message: string) => void>(() => {});

/** Returns a stable function that has the screen reader speak a message. */
export function useAnnounce(): (message: string) => void {
  return useContext(AnnounceContext);
}

/** Announces `message` when it appears and whenever it changes. */
export function useAnnounceMessage(message: string | null | undefined): void {
  const announce = useAnnounce();
  useEffect(() => {
    if (message) announce(message);
  }, [announce, message]);
}

/** Announces `message` whenever it changes, but not at first. */
export function useAnnounceChange(message: string): void {
  const announce = useAnnounce();
  const previousMessage = useRef(message);
  useEffect(() => {
    if (message !== previousMessage.current) announce(message);
    previousMessage.current = message;
  }, [announce, message]);
}
