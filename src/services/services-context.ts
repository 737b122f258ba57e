import { createContext, useContext } from 'react';

import type { AlertScheduler } from './alert-scheduler';
import type { AudioService } from './audio-service';
import type { BillingService } from './billing-service';
import type { ConnectivityService } from './connectivity-service';
import type { HapticsService } from './haptics-service';
import type { KeepAwakeService } from './keep-awake-service';
import type { ScreenReaderService } from './screen-reader-service';
import type { ShareService } from './share-service';
import type { VibrationService } from './vibration-service';

export type Services = {
  alertScheduler: AlertScheduler;
  audio: AudioService;
  billing: BillingService;
  connectivity: ConnectivityService;
  haptics: HapticsService;
  keepAwake: KeepAwakeService;
  screenReader: ScreenReaderService;
  share: ShareService;
  vibration: VibrationService;
};

export const ServicesContext = createContext<Services | undefined>(undefined);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices must be called inside ServicesContext');
  return services;
}
