export const ANNUAL_ID = 'app.evenbench.pro.annual';
export const MONTHLY_ID = 'app.evenbench.pro.monthly';

const BASE_PLAN = {
  productId: ANNUAL_ID,
  isBasePlan: true,
  offerToken: 'base-plan-token',
  formattedPrice: '₹999.00',
  priceAmountMicros: 999_000_000,
};
const TRIAL_OFFER = { ...BASE_PLAN, isBasePlan: false, offerToken: 'trial-token' };

export const PAID_PURCHASE = {
  productIds: [ANNUAL_ID],
  purchaseToken: 'purchase-token',
  purchaseState: 1,
  isAcknowledged: false,
};
export const PENDING_PURCHASE = { ...PAID_PURCHASE, purchaseState: 2 };

/** Sells the annual product only. Its purchase sheet closes with flowUpdate. */
export function createPlayModuleFake({
  purchases = [],
  flowUpdate = { responseCode: 0, purchases: [PAID_PURCHASE] },
} = {}) {
  const listeners = new Set();

  function emitUpdate(update) {
    listeners.forEach((listener) => listener(update));
  }

  return {
    listeners,
    emitUpdate,
    queryOffers: async (productIds) =>
      productIds.includes(ANNUAL_ID) ? [TRIAL_OFFER, BASE_PLAN] : [],
    queryPurchases: jest.fn(async () => purchases),
    acknowledgePurchase: jest.fn(async () => {}),
    launchBillingFlow: jest.fn(async () => {
      emitUpdate(flowUpdate);
      return 0;
    }),
    addListener(eventName, listener) {
      if (eventName === 'onPurchasesUpdated') listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };
}
