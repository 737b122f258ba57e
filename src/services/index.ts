export type { HapticsService, HapticType } from './haptics-service';
export { ServicesContext, useServices, type Services } from './services-context';
export type { ShareService } from './share-service';
export type * from './billing-service';
export type * from './connectivity-service';
export type * from './alert-scheduler';
export type * from './audio-service';
export type * from './vibration-service';
export type * from './keep-awake-service';
