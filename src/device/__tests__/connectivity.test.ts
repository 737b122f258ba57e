import { getNetworkStateAsync } from 'expo-network';

import { createConnectivityService } from '../connectivity';

jest.mock('expo-network', () => ({ getNetworkStateAsync: jest.fn() }));

test.each([
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: false }, false],
  [{}, false],
])('isOnline maps the network state %j to %s', async (networkState, expectedIsOnline) => {
  getNetworkStateAsync.mockResolvedValue(networkState);

  expect(await createConnectivityService().isOnline()).toBe(expectedIsOnline);
});
