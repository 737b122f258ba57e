import type { KeepAwakeService } from '@/services';

type KeepAwakeFake = KeepAwakeService & { isEnabled(): boolean };

export function createKeepAwakeFake(): KeepAwakeFake {
  let isEnabled = false;
  return {
    isEnabled: () => isEnabled,
    async setKeepAwake(nextIsEnabled) {
      isEnabled = nextIsEnabled;
    },
  };
}
