import { openBrowserAsync, type WebBrowserResult } from 'expo-web-browser';
import { Linking, Platform } from 'react-native';

import { createBrowserService } from './createBrowserService';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

const HOW_TO_URL = 'https://example.com/how-to';

it.each(['opened', 'cancel', 'locked'])('treats the result %s as success', async (type) => {
  jest.mocked(openBrowserAsync).mockResolvedValue({ type } as WebBrowserResult);

  await expect(createBrowserService().openUrl(HOW_TO_URL)).resolves.toBeUndefined();
  expect(openBrowserAsync).toHaveBeenLastCalledWith(HOW_TO_URL);
});

it('rejects when the phone has no browser', async () => {
  jest.mocked(openBrowserAsync).mockRejectedValue(new Error('No matching activity'));

  await expect(createBrowserService().openUrl(HOW_TO_URL)).rejects.toThrow('No matching activity');
});

it('opens the subscriptions page of the platform’s store', async () => {
  await createBrowserService().openSubscriptionManagement();

  expect(Linking.openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: 'https://apps.apple.com/account/subscriptions',
      android: 'https://play.google.com/store/account/subscriptions',
    }),
  );
});
