import { useState } from 'react';

import { showToast } from '@/components/ui';
import { useServices, type PurchaseResult } from '@/services';

import { purchaseProduct, restorePurchases, type RestoreResult } from './entitlement-actions';
import type { Offer } from './products';
import { STORE_MESSAGES, type StoreMessage } from './store-messages';
import { useStoreRequest, type RequestStatus } from './use-store-request';

/** The Paywall's latest purchase or restore. */
type CheckoutState =
  | { operation: 'none'; status: 'idle' }
  | { operation: 'purchase'; status: RequestStatus<PurchaseResult>['type'] }
  | { operation: 'restore'; status: RequestStatus<RestoreResult>['type'] };

export type Checkout = CheckoutState & {
  notice: StoreMessage | undefined;
  startPurchase: () => void;
  startRestore: () => void;
  /** Defined only after a timeout or an unavailable store. */
  retryOperation: (() => void) | undefined;
};

function getNotice({ operation, status }: CheckoutState): StoreMessage | undefined {
  switch (status) {
    case 'timedOut':
      return operation === 'purchase' ? STORE_MESSAGES.purchaseTimedOut : STORE_MESSAGES.timedOut;
    case 'unavailable':
    case 'pending':
    case 'nothingToRestore':
      return STORE_MESSAGES[status];
    default:
      return undefined;
  }
}

/** onAbort is called when the user cancels a purchase or the store refuses it. */
export function useCheckout(offer: Offer | undefined, onAbort: () => void): Checkout {
  const services = useServices();
  const sendRequest = useStoreRequest();
  const [state, setState] = useState<CheckoutState>({ operation: 'none', status: 'idle' });

  function startPurchase(): void {
    if (!offer) return;
    void sendRequest(
      () => purchaseProduct(services, offer.product.id),
      ({ type }) => {
        setState({ operation: 'purchase', status: type });
        if (type === 'cancelled' || type === 'refused') onAbort();
        if (type === 'refused') showToast(STORE_MESSAGES.refused);
      },
    );
  }

  function startRestore(): void {
    void sendRequest(
      () => restorePurchases(services),
      ({ type }) => setState({ operation: 'restore', status: type }),
    );
  }

  const hasFailed = state.status === 'timedOut' || state.status === 'unavailable';
  const repeatOperation = state.operation === 'restore' ? startRestore : startPurchase;
  return {
    ...state,
    notice: getNotice(state),
    startPurchase,
    startRestore,
    retryOperation: hasFailed ? repeatOperation : undefined,
  };
}
