/** The stored entitlement of a subscriber: `storedData: { entitlement: PRO_ENTITLEMENT }`. */
export const PRO_ENTITLEMENT = {
  pro: true,
  productId: 'app.evenbench.pro.annual',
  expiresAt: '2027-09-01T12:00:00.000Z',
  lastCheckedAt: '2027-01-08T00:00:00.000Z',
};

/** BillingService answers. */
export const ACTIVE_ANSWER = { pro: true, productId: 'app.evenbench.pro.monthly', expiresAt: null };
export const INACTIVE_ANSWER = { pro: false, productId: null, expiresAt: null };
