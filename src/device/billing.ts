import type { BillingService } from '@/services';

import { createAppStoreBilling } from './app-store-billing';
import { createPlayBilling } from './play-billing';
import { findAppStoreModule, findPlayModule } from '../../modules/store-billing';

function rejectAsUnavailable(): Promise<never> {
  return Promise.reject(new Error('This build does not include the store-billing native module'));
}

/** Used where local native modules are absent, as in Expo Go. */
const UNAVAILABLE_BILLING: BillingService = {
  getProducts: rejectAsUnavailable,
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  getEntitlement: rejectAsUnavailable,
  manageSubscription: rejectAsUnavailable,
  addTransactionListener: () => () => {},
};

export function createBillingService(): BillingService {
  const appStore = findAppStoreModule();
  if (appStore) return createAppStoreBilling(appStore);

  const play = findPlayModule();
  return play ? createPlayBilling(play) : UNAVAILABLE_BILLING;
}
