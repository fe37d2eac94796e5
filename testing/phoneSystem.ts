import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  AccessibilityInfo,
  AppState,
  type AppStateStatus,
  DeviceEventEmitter,
  Platform,
} from 'react-native';

import type { TestServices } from './createTestServices';
import { advanceTime } from './renderApp';

const appStateListeners = new Set<(status: AppStateStatus) => void>();
const announceOnIos = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions);

beforeEach(() => {
  jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

export async function setAppState(status: AppStateStatus) {
  await act(async () => [...appStateListeners].forEach((listener) => listener(status)));
  await advanceTime();
}

/** Sends the app to the background, and returns to it at the local `time`. */
export async function resumeAt(services: TestServices, time: string) {
  await setAppState('background');
  services.setNow(time);
  await setAppState('active');
}

/** Keeps the app in the foreground until its clock has ticked at the local `time`. */
export async function advanceClockTo(services: TestServices, time: string) {
  services.setNow(time);
  await advanceTime(60_000);
}

/** Presses Android Back, or swipes back on iOS. */
export async function triggerSystemBack() {
  await act(async () => {
    if (Platform.OS === 'android') return DeviceEventEmitter.emit('hardwareBackPress');
    const topScreen = screen.root.findAll(({ type }) => String(type) === 'RNSScreen').at(-1)!;
    const eventName = topScreen.props.preventNativeDismiss ? 'nativeDismissCancelled' : 'dismissed';
    fireEvent(topScreen, eventName, { nativeEvent: { dismissCount: 1 } });
  });
  await advanceTime();
}

/** Returns what the screen reader was last asked to speak, in this platform's way. */
export function getLastAnnouncement(): string | undefined {
  if (Platform.OS === 'ios') return announceOnIos.mock.lastCall?.[0];
  const liveRegion = screen.getByTestId('live-region');
  return liveRegion.props['aria-live'] === 'polite' ? liveRegion.props['aria-label'] : undefined;
}
