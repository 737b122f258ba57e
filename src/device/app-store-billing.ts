import type { BillingService, Product, PurchaseResult, StoreEntitlement } from '@/services';
import { isProProduct, NO_ENTITLEMENT, PRODUCT_IDS } from '@/subscription';

import type { AppStoreModule, AppStoreTransaction } from '../../modules/store-billing';

const MICROS_PER_UNIT = 1_000_000;

/** Throws for an unverified transaction, which proves neither a subscription nor its end. */
function toEntitlement({
  id,
  productId,
  isVerified,
  expirationMs,
}: AppStoreTransaction): StoreEntitlement {
  if (!isVerified) throw new Error(`Transaction ${id} failed StoreKit verification`);
  const expiresAt = expirationMs === undefined ? null : new Date(expirationMs).toISOString();
  return { pro: true, productId, expiresAt };
}

async function finishVerifiedTransactions(appStore: AppStoreModule): Promise<void> {
  try {
    for (const transaction of await appStore.getUnfinishedTransactions()) {
      if (transaction.isVerified) await appStore.finishTransaction(transaction.id);
    }
  } catch {
    // The transaction stays unfinished, so the next entitlement query finishes it.
  }
}

async function getProducts(appStore: AppStoreModule): Promise<Product[]> {
  const products = await appStore.getProducts(Object.values(PRODUCT_IDS));
  return products.map(({ id, displayPrice, price }) => ({
    id,
    displayPrice,
    priceMicros: Math.round(price * MICROS_PER_UNIT),
  }));
}

/** Ignores the expiration date, which has already passed during a billing grace period. */
async function readCachedEntitlement(appStore: AppStoreModule): Promise<StoreEntitlement> {
  const transactions = await appStore.getCurrentEntitlements();
  void finishVerifiedTransactions(appStore);

  const proTransactions = transactions.filter(({ productId }) => isProProduct(productId));
  const transaction = proTransactions.find(({ isVerified }) => isVerified) ?? proTransactions[0];
  return transaction ? toEntitlement(transaction) : NO_ENTITLEMENT;
}

/**
 * iOS reports a network without internet access as online, and there StoreKit's cache can lack a
 * renewal. An empty cache therefore counts only if the App Store answers a product request.
 */
async function getEntitlement(appStore: AppStoreModule): Promise<StoreEntitlement> {
  const entitlement = await readCachedEntitlement(appStore);
  if (entitlement.pro) return entitlement;

  const products = await getProducts(appStore);
  if (products.length === 0) throw new Error('The App Store returned no products');
  return entitlement;
}

async function purchaseProduct(
  appStore: AppStoreModule,
  productId: string,
): Promise<PurchaseResult> {
  const response = await appStore.purchase(productId);
  switch (response.outcome) {
    case 'success':
      void finishVerifiedTransactions(appStore);
      return { type: 'purchased', entitlement: toEntitlement(response.transaction) };
    case 'pending':
      return { type: 'pending' };
    case 'userCancelled':
      return { type: 'cancelled' };
    case 'otherError':
      return { type: 'refused' };
    case 'networkError':
      throw new Error(`Purchase of ${productId} failed with a network error`);
  }
}

async function restorePurchases(appStore: AppStoreModule): Promise<StoreEntitlement | 'cancelled'> {
  const syncOutcome = await appStore.sync();
  // StoreKit's cache can hold the subscription even when the sync fails.
  const entitlement = await readCachedEntitlement(appStore);
  if (entitlement.pro || syncOutcome === 'success') return entitlement;
  if (syncOutcome === 'userCancelled') return 'cancelled';
  throw new Error(`AppStore.sync failed with outcome ${syncOutcome}`);
}

export function createAppStoreBilling(appStore: AppStoreModule): BillingService {
  return {
    getProducts: () => getProducts(appStore),
    purchase: (productId) => purchaseProduct(appStore, productId),
    restore: () => restorePurchases(appStore),
    getEntitlement: () => getEntitlement(appStore),
    manageSubscription: () => appStore.showManageSubscriptions(),
    addTransactionListener(listener) {
      const subscription = appStore.addListener('onTransactionUpdate', listener);
      return () => subscription.remove();
    },
  };
}
