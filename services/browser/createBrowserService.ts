import { openBrowserAsync } from 'expo-web-browser';
import { Linking, Platform } from 'react-native';

import type { BrowserService } from './BrowserService';

const SUBSCRIPTIONS_URL =
  Platform.OS === 'ios'
    ? 'https://apps.apple.com/account/subscriptions'
    : 'https://play.google.com/store/account/subscriptions';

export function createBrowserService(): BrowserService {
  return {
    async openUrl(url) {
      // Every result type is normal, `cancel` and `locked` included; a failure rejects.
      await openBrowserAsync(url);
    },

    async openSubscriptionManagement() {
      // `Linking` hands the address to the store's app, where the user is already signed in.
      await Linking.openURL(SUBSCRIPTIONS_URL);
    },
  };
}
