import { showToast } from '@/components/ui';
import type { BillingService, Product, PurchaseResult, StoreEntitlement } from '@/services';
import { NO_ENTITLEMENT, PRODUCT_IDS, useEntitlementStore } from '@/subscription';

export const BILLING_MODE_DESCRIPTIONS = {
  succeed: 'purchase and restore succeed',
  cancel: 'the user cancels',
  fail: 'the store refuses',
  delay: 'every call takes 15 s',
  pending: 'approval after 30 s',
  unreachable: 'every call rejects',
  subscribed: 'the account has Pro',
  expired: 'Pro has ended',
};

export type BillingMode = keyof typeof BILLING_MODE_DESCRIPTIONS;

export type BillingFake = BillingService & {
  /** Also emits a transaction update, so that the app reads the account again. */
  setMode(mode: BillingMode): void;
};

const RESPONSE_DELAY_MS = 15_000;
const APPROVAL_DELAY_MS = 30_000;

const SAMPLE_PRODUCTS: Product[] = [
  { id: PRODUCT_IDS.monthly, displayPrice: '$2.99', priceMicros: 2_990_000 },
  { id: PRODUCT_IDS.annual, displayPrice: '$14.99', priceMicros: 14_990_000 },
];

function createSubscription(productId: string): StoreEntitlement {
  const expiryDate = new Date();
  const monthCount = productId === PRODUCT_IDS.annual ? 12 : 1;
  expiryDate.setMonth(expiryDate.getMonth() + monthCount);
  return { pro: true, productId, expiresAt: expiryDate.toISOString() };
}

function readCachedEntitlement(): StoreEntitlement {
  const { pro, productId, expiresAt } = useEntitlementStore.getState();
  return { pro, productId, expiresAt };
}

function showManagementNotice(): void {
  showToast({
    title: 'Simulated store',
    message: 'A release build opens the store’s subscription page here.',
    tone: 'info',
  });
}

/** A store with one account, held in memory. */
export function createBillingFake(initialMode: BillingMode = 'succeed'): BillingFake {
  const listeners = new Set<() => void>();
  let mode = initialMode;
  let accountEntitlement: StoreEntitlement | undefined;

  function getAccountEntitlement(): StoreEntitlement {
    // A real account outlives the process. Starting from the app's cache keeps Pro across reloads.
    accountEntitlement ??= readCachedEntitlement();
    return accountEntitlement;
  }

  function startSubscription(productId: string): StoreEntitlement {
    accountEntitlement = createSubscription(productId);
    return accountEntitlement;
  }

  function emitTransactionUpdate(): void {
    listeners.forEach((listener) => listener());
  }

  function setMode(nextMode: BillingMode): void {
    mode = nextMode;
    if (mode === 'subscribed') startSubscription(PRODUCT_IDS.annual);
    if (mode === 'expired') accountEntitlement = NO_ENTITLEMENT;
    emitTransactionUpdate();
  }

  function purchaseProduct(productId: string): PurchaseResult {
    if (mode === 'cancel') return { type: 'cancelled' };
    if (mode === 'fail') return { type: 'refused' };
    if (mode !== 'pending') return { type: 'purchased', entitlement: startSubscription(productId) };

    setTimeout(() => {
      startSubscription(productId);
      emitTransactionUpdate();
    }, APPROVAL_DELAY_MS);
    return { type: 'pending' };
  }

  function restoreSubscription(): StoreEntitlement | 'cancelled' {
    if (mode === 'cancel') return 'cancelled';

    const entitlement = getAccountEntitlement();
    const hasPreset = mode === 'succeed' || mode === 'delay';
    return hasPreset && !entitlement.pro ? startSubscription(PRODUCT_IDS.annual) : entitlement;
  }

  async function sendResponse<Response>(createResponse: () => Response): Promise<Response> {
    if (mode === 'unreachable') throw new Error('Billing fake: mode is "unreachable"');
    if (mode === 'delay') await new Promise((resolve) => setTimeout(resolve, RESPONSE_DELAY_MS));
    return createResponse();
  }

  setMode(initialMode);
  return {
    setMode,
    getProducts: () => sendResponse(() => SAMPLE_PRODUCTS),
    purchase: (productId) => sendResponse(() => purchaseProduct(productId)),
    restore: () => sendResponse(restoreSubscription),
    getEntitlement: () => sendResponse(getAccountEntitlement),
    manageSubscription: () => sendResponse(showManagementNotice),
    addTransactionListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
