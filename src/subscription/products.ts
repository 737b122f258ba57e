import type { Product } from '@/services';

/** The same ids are registered in App Store Connect and the Play Console. */
export const PRODUCT_IDS = {
  annual: 'app.evenbench.pro.annual',
  monthly: 'app.evenbench.pro.monthly',
};

export type BillingPeriod = keyof typeof PRODUCT_IDS;

export type Offer = { period: BillingPeriod; product: Product; savingPercent?: number };

const MONTHS_PER_YEAR = 12;

export function getBillingPeriod(productId: string | null): BillingPeriod | undefined {
  if (productId === PRODUCT_IDS.annual) return 'annual';
  if (productId === PRODUCT_IDS.monthly) return 'monthly';
  return undefined;
}

export function isProProduct(productId: string): boolean {
  return getBillingPeriod(productId) !== undefined;
}

/** Rounds down, so that the Paywall never overstates the saving. */
function getSavingPercent(annual: Product, monthly: Product): number | undefined {
  const monthlyTotalMicros = monthly.priceMicros * MONTHS_PER_YEAR;
  const savingMicros = monthlyTotalMicros - annual.priceMicros;
  const savingPercent = Math.floor((savingMicros * 100) / monthlyTotalMicros);
  return savingPercent > 0 ? savingPercent : undefined;
}

/** Returns the annual offer first. A product that the store did not return has no offer. */
export function buildOffers(products: readonly Product[]): Offer[] {
  const annual = products.find(({ id }) => id === PRODUCT_IDS.annual);
  const monthly = products.find(({ id }) => id === PRODUCT_IDS.monthly);

  const offers: Offer[] = [];
  if (annual) {
    const savingPercent = monthly && getSavingPercent(annual, monthly);
    offers.push({ period: 'annual', product: annual, savingPercent });
  }
  if (monthly) offers.push({ period: 'monthly', product: monthly });
  return offers;
}
