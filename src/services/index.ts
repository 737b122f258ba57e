export type { AlertContent, AlertPermission, AlertScheduler } from './alert-scheduler';
export type { AudioService, CueType } from './audio-service';
export type { BillingService, Product, PurchaseResult, StoreEntitlement } from './billing-service';
export type { ConnectivityService } from './connectivity-service';
export type { HapticsService, HapticType } from './haptics-service';
export type { KeepAwakeService } from './keep-awake-service';
export { ServicesContext, useServices, type Services } from './services-context';
export type { ShareService } from './share-service';
export type { VibrationService } from './vibration-service';
