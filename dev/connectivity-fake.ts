import type { ConnectivityService } from '@/services';

type ConnectivityFake = ConnectivityService & { setOnline(isOnline: boolean): void };

/** Starts online. */
export function createConnectivityFake(): ConnectivityFake {
  let isOnline = true;
  return {
    isOnline: async () => isOnline,
    setOnline(nextIsOnline) {
      isOnline = nextIsOnline;
    },
  };
}
