import { getNetworkStateAsync } from 'expo-network';

import type { ConnectivityService } from '@/services';

export function createConnectivityService(): ConnectivityService {
  return {
    async isOnline() {
      const { isConnected, isInternetReachable } = await getNetworkStateAsync();
      return isConnected === true && isInternetReachable === true;
    },
  };
}
