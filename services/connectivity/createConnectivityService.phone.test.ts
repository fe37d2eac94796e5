import { addEventListener, configure, type NetInfoState } from '@react-native-community/netinfo';

import { createConnectivityService } from './createConnectivityService';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

beforeEach(() => jest.resetAllMocks());

it('turns the reachability probe off before any subscription', () => {
  createConnectivityService();

  expect(jest.mocked(configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
});

it.each([
  [true, true],
  [null, true],
  [false, false],
])('reports isConnected %s as isOnline %s, ignoring reachability', (isConnected, expected) => {
  const listener = jest.fn();
  createConnectivityService().subscribe(listener);

  const state = { isConnected, isInternetReachable: false } as NetInfoState;
  jest.mocked(addEventListener).mock.lastCall?.[0](state);

  expect(listener.mock.calls).toEqual([[expected]]);
});

it('returns the unsubscriber', () => {
  const unsubscribe = jest.fn();
  jest.mocked(addEventListener).mockReturnValue(unsubscribe);

  expect(createConnectivityService().subscribe(jest.fn())).toBe(unsubscribe);
});
