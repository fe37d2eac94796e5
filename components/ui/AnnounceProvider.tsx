import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';

import { AnnounceContext } from '@/hooks/useAnnounce';

/** The live region is emptied afterwards, so that it is not a stop and a message can repeat. */
const LIVE_REGION_MS = 3000;

function announceOnIos(message: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
}

/** iOS has no live regions, and Android 16 deprecates announcements, so each has its own way. */
export function AnnounceProvider({ children }: { children: ReactNode }): ReactElement {
  const [message, setMessage] = useState<string>();

  useEffect(() => {
    if (!message) return;
    const timer = setTimeout(() => setMessage(undefined), LIVE_REGION_MS);
    return () => clearTimeout(timer);
  }, [message]);

  return (
    <AnnounceContext value={Platform.OS === 'ios' ? announceOnIos : setMessage}>
      {children}
      <View
        testID="live-region"
        role="status"
        aria-live="polite"
        aria-label={message}
        style={styles.liveRegion}
      />
    </AnnounceContext>
  );
}

const styles = StyleSheet.create({
  liveRegion: {
    position: 'absolute',
    left: 0,
    bottom: 0,
    width: 1,
    height: 1,
    pointerEvents: 'none',
  },
});
