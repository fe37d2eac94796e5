import { addEventListener, configure } from '@react-native-community/netinfo';

import type { ConnectivityService } from './ConnectivityService';

export function createConnectivityService(): ConnectivityService {
  // The default probe contacts Google every minute on iOS, and a guest's phone must make no
  // request. `configure` detaches listeners, so it has to precede every subscription.
  configure({ reachabilityShouldRun: () => false });

  return {
    // Without the probe `isInternetReachable` is always false on iOS. Unknown counts as online.
    subscribe: (listener) => addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
