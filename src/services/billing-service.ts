export type Product = {
  id: string;
  /** Formatted by the store, in the currency and locale of the user's account. */
  displayPrice: string;
  /** The price in millionths of the currency unit. */
  priceMicros: number;
};

export type StoreEntitlement = {
  pro: boolean;
  productId: string | null;
  /** ISO datetime. Google Play does not report one. */
  expiresAt: string | null;
};

export type PurchaseResult =
  | { type: 'purchased'; entitlement: StoreEntitlement }
  /** Awaits a parent's approval or a delayed payment. A transaction update follows. */
  | { type: 'pending' }
  | { type: 'cancelled' }
  | { type: 'refused' };

/** Every promise rejects when the store is unavailable. No call has a timeout of its own. */
export type BillingService = {
  getProducts(): Promise<Product[]>;
  purchase(productId: string): Promise<PurchaseResult>;
  /** May show the store's sign-in prompt, which the user can cancel. */
  restore(): Promise<StoreEntitlement | 'cancelled'>;
  /** Shows no prompt. Offline, the store's cache can report `pro: false` for a subscriber. */
  getEntitlement(): Promise<StoreEntitlement>;
  /** Reports an approval, renewal or refund. Returns a function that removes the listener. */
  addTransactionListener(listener: () => void): () => void;
  /** Opens the store's page for changing or cancelling the subscription. */
  manageSubscription(productId: string | null): Promise<void>;
};
