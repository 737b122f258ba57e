import { Linking } from 'react-native';

import type { BillingService, Product, PurchaseResult, StoreEntitlement } from '@/services';
import { isProProduct, NO_ENTITLEMENT, PRODUCT_IDS } from '@/subscription';

import {
  PLAY_PURCHASE_STATES,
  PLAY_RESPONSE_CODES,
  type PlayModule,
  type PlayOffer,
  type PlayPurchase,
  type PlayPurchasesUpdate,
} from '../../modules/store-billing';

const APPLICATION_ID = 'app.evenbench';
const SUBSCRIPTIONS_URL = 'https://play.google.com/store/account/subscriptions';

/** The Paywall states one recurring price, so a trial or discount offer is never used. */
async function queryBasePlans(play: PlayModule, productIds: string[]): Promise<PlayOffer[]> {
  const offers = await play.queryOffers(productIds);
  return offers.filter((offer) => offer.isBasePlan);
}

async function getProducts(play: PlayModule): Promise<Product[]> {
  const basePlans = await queryBasePlans(play, Object.values(PRODUCT_IDS));
  return basePlans.map((basePlan) => ({
    id: basePlan.productId,
    displayPrice: basePlan.formattedPrice,
    priceMicros: basePlan.priceAmountMicros,
  }));
}

/** Play refunds a purchase that stays unacknowledged for three days. */
async function acknowledgePurchase(play: PlayModule, purchase: PlayPurchase): Promise<void> {
  try {
    if (!purchase.isAcknowledged) await play.acknowledgePurchase(purchase.purchaseToken);
  } catch {
    // isAcknowledged stays false, so the next entitlement query repeats the call.
  }
}

/** Acknowledges the paid Pro purchases. Returns undefined when none is paid or pending. */
function processPurchases(play: PlayModule, purchases: PlayPurchase[]): PurchaseResult | undefined {
  const proPurchases = purchases.filter(({ productIds }) => productIds.some(isProProduct));
  const paidPurchases = proPurchases.filter(
    ({ purchaseState }) => purchaseState === PLAY_PURCHASE_STATES.purchased,
  );
  for (const purchase of paidPurchases) void acknowledgePurchase(play, purchase);

  const productId = paidPurchases[0]?.productIds.find(isProProduct);
  if (productId)
    return { type: 'purchased', entitlement: { pro: true, productId, expiresAt: null } };

  const isPending = proPurchases.some(
    ({ purchaseState }) => purchaseState === PLAY_PURCHASE_STATES.pending,
  );
  return isPending ? { type: 'pending' } : undefined;
}

async function findExistingPurchase(play: PlayModule): Promise<PurchaseResult | undefined> {
  return processPurchases(play, await play.queryPurchases());
}

async function getEntitlement(play: PlayModule): Promise<StoreEntitlement> {
  const result = await findExistingPurchase(play);
  return result?.type === 'purchased' ? result.entitlement : NO_ENTITLEMENT;
}

/** Shows Play's purchase sheet and resolves when it closes. */
function runBillingFlow(play: PlayModule, offer: PlayOffer): Promise<PlayPurchasesUpdate> {
  let subscription: { remove(): void };
  const update = new Promise<PlayPurchasesUpdate>((resolve, reject) => {
    subscription = play.addListener('onPurchasesUpdated', resolve);
    play.launchBillingFlow(offer.productId, offer.offerToken).then((responseCode) => {
      if (responseCode !== PLAY_RESPONSE_CODES.ok) resolve({ responseCode, purchases: [] });
    }, reject);
  });
  return update.finally(() => subscription.remove());
}

async function purchaseProduct(play: PlayModule, productId: string): Promise<PurchaseResult> {
  // Play treats the two products as unrelated, and would charge one account for both.
  const existingPurchase = await findExistingPurchase(play);
  if (existingPurchase) return existingPurchase;

  const [basePlan] = await queryBasePlans(play, [productId]);
  if (!basePlan) throw new Error(`Play has no base plan for productId ${productId}`);

  const { responseCode, purchases } = await runBillingFlow(play, basePlan);
  const newPurchase = processPurchases(play, purchases);
  if (newPurchase) return newPurchase;

  switch (responseCode) {
    case PLAY_RESPONSE_CODES.userCanceled:
      return { type: 'cancelled' };
    case PLAY_RESPONSE_CODES.billingUnavailable:
    case PLAY_RESPONSE_CODES.itemUnavailable:
    case PLAY_RESPONSE_CODES.error:
      return { type: 'refused' };
    case PLAY_RESPONSE_CODES.itemAlreadyOwned:
      // An owned subscription that the query omits is paused or on hold for a failed payment.
      return (await findExistingPurchase(play)) ?? { type: 'refused' };
    default:
      throw new Error(`Purchase of ${productId} failed with responseCode ${responseCode}`);
  }
}

async function openSubscriptionPage(productId: string | null): Promise<void> {
  const query = productId === null ? '' : `?sku=${productId}&package=${APPLICATION_ID}`;
  await Linking.openURL(`${SUBSCRIPTIONS_URL}${query}`);
}

export function createPlayBilling(play: PlayModule): BillingService {
  return {
    getProducts: () => getProducts(play),
    purchase: (productId) => purchaseProduct(play, productId),
    // Play has no separate restore: a query covers the signed-in account on any device.
    restore: () => getEntitlement(play),
    getEntitlement: () => getEntitlement(play),
    manageSubscription: openSubscriptionPage,
    addTransactionListener(listener) {
      const subscription = play.addListener('onPurchasesUpdated', listener);
      return () => subscription.remove();
    },
  };
}
