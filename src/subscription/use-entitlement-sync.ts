import { useEffect } from 'react';
import { AppState } from 'react-native';

import { showToast } from '@/components/ui';
import { useServices } from '@/services';

import { refreshEntitlement } from './entitlement-actions';
import { useEntitlementStore } from './entitlement-store';
import { getIsPaywallOpen } from './paywall-presence';
import { STORE_MESSAGES } from './store-messages';

/** Confirms an unlock that the Paywall cannot show, such as a parent's approval hours later. */
function subscribeToUnlock(): () => void {
  return useEntitlementStore.subscribe((entitlement, previousEntitlement) => {
    const isUnlock = entitlement.pro && !previousEntitlement.pro;
    if (isUnlock && !getIsPaywallOpen()) showToast(STORE_MESSAGES.unlocked);
  });
}

/** Refreshes the entitlement at launch, on return to the foreground and on a transaction update. */
export function useEntitlementSync(): void {
  const services = useServices();

  useEffect(() => subscribeToUnlock(), []);

  useEffect(() => {
    const startRefresh = (): void => void refreshEntitlement(services);

    const removeTransactionListener = services.billing.addTransactionListener(startRefresh);
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') startRefresh();
    });
    startRefresh();

    return () => {
      removeTransactionListener();
      appStateSubscription.remove();
    };
  }, [services]);
}
