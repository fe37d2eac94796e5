import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Dimensions } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '@/app/App';
import { TAP_GUARD_MS } from '@/components/ui/TapGuard';
import { seedStorage } from '@/dev/seedStorage';
import type { TypedData } from '@/domain/syncRecord';
import { createAppStore } from '@/store/createAppStore';

import { createTestServices, type TestServices } from './createTestServices';

interface RenderOptions {
  services?: TestServices;
  /** Stored before launch. */
  records?: TypedData[];
  /** Leaves storage as it is; an empty one opens on Onboarding. */
  isOnboarded?: boolean;
  isPremium?: boolean;
  /** The phone's own font scale. */
  fontScale?: number;
  /** On by default, because Jest renders every frame of an animation. */
  reduceMotion?: boolean;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  // The preset's mocks record every call, which keeps each rendered tree in memory.
  jest.clearAllMocks();
});

/** Runs the timers due within `durationMs`, and the promises and renders that follow from them. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the whole app, through the real navigator and store. */
export async function renderApp({
  services = createTestServices(),
  records = [],
  isOnboarded = true,
  isPremium = false,
  fontScale = 1,
  reduceMotion = true,
}: RenderOptions = {}) {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } });
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(reduceMotion);
  if (isOnboarded) await seedStorage(services.storage, records);
  if (isPremium) await services.billing.purchase('yearly');
  const store = createAppStore(services);
  render(
    <SafeAreaProvider>
      <App store={store} services={services} />
    </SafeAreaProvider>,
  );
  await advanceTime();
  return { services, store };
}

/** Closes the app and opens it again on the same phone. */
export function restartApp(services: TestServices) {
  screen.unmount();
  return renderApp({ services, isOnboarded: false });
}

/** Taps a control, then waits out the double-tap guard. */
export async function pressElement(control: Parameters<typeof fireEvent.press>[0]) {
  await act(async () => fireEvent.press(control));
  await advanceTime(TAP_GUARD_MS);
}

export function press(name: string | RegExp, role = 'button') {
  return pressElement(screen.getByRole(role, { name }));
}

export async function enterText(label: string, text: string) {
  await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
  await advanceTime();
}
