import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { KeepAwakeService } from '@/services';

const TAG = 'game';

export function createKeepAwakeService(): KeepAwakeService {
  return {
    setKeepAwake(isEnabled) {
      return isEnabled ? activateKeepAwakeAsync(TAG) : deactivateKeepAwake(TAG);
    },
  };
}
