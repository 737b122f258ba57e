import type { Services } from '@/services';

import { createAlertScheduler } from './alert-scheduler';
import { createAudioService } from './audio';
import { createBillingService } from './billing';
import { createConnectivityService } from './connectivity';
import { createHapticsService } from './haptics';
import { createKeepAwakeService } from './keep-awake';
import { createScreenReaderService } from './screen-reader';
import { createShareService } from './share';
import { createVibrationService } from './vibration';

export function createDeviceServices(): Services {
  return {
    alertScheduler: createAlertScheduler(),
    audio: createAudioService(),
    billing: createBillingService(),
    connectivity: createConnectivityService(),
    haptics: createHapticsService(),
    keepAwake: createKeepAwakeService(),
    screenReader: createScreenReaderService(),
    share: createShareService(),
    vibration: createVibrationService(),
  };
}
