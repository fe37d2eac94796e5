import { renderAsync } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
// jest-expo lacks the Android native modules that this package requires on import.
jest.mock('expo-notifications', () => ({
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: () => null,
  setNotificationHandler: jest.fn(),
}));

/** Renders the component that `modulePath` registers, with only native modules mocked. */
export function renderEntryPoint(modulePath: string) {
  jest.requireActual(modulePath);
  const [Root] = jest.mocked(registerRootComponent).mock.lastCall!;
  return renderAsync(<Root />);
}
