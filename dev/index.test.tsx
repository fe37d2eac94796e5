import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { DevSettings, NativeModules } from 'react-native';

import { renderEntryPoint } from '@/testing/renderEntryPoint';

import { DEV_SETTINGS_KEY, parseDevSettings } from './devSettings';

// The preset's mock lacks the two methods that NativeEventEmitter checks for.
Object.assign(NativeModules.DevSettings, { addListener: jest.fn(), removeListeners: jest.fn() });
const addMenuItem = jest.spyOn(DevSettings, 'addMenuItem').mockImplementation();

async function launchApp() {
  await renderEntryPoint('@/dev/index');
  await screen.findByRole('button', { name: 'Continue' });
}

it('opens on Onboarding with no dev control', async () => {
  await launchApp();

  expect(screen.queryByText(/dev panel/i)).not.toBeOnTheScreen();
});

it('stores a choice made in the panel, opened from the developer menu', async () => {
  await launchApp();
  act(() => void addMenuItem.mock.lastCall?.[1]());

  const section = within(screen.getByLabelText('Storage writes'));
  fireEvent.press(section.getByRole('radio', { name: 'Fail' }));

  const storage = jest.requireMock('@react-native-async-storage/async-storage');
  expect(parseDevSettings(await storage.getItem(DEV_SETTINGS_KEY)).shouldFailWrites).toBe(true);
});
