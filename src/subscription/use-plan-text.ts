import { useState } from 'react';

import { useEntitlementStore } from './entitlement-store';
import { TEXT_BY_PERIOD } from './paywall-text';
import { getBillingPeriod } from './products';

const DATE_FORMAT: Intl.DateTimeFormatOptions = { day: 'numeric', month: 'short', year: 'numeric' };

/** A cached expiresAt lies in the past when the device has been offline since a renewal. */
function formatPaidUntil(expiresAt: string | null, nowMs: number): string | undefined {
  if (expiresAt === null || Date.parse(expiresAt) <= nowMs) return undefined;
  return `Paid until ${new Date(expiresAt).toLocaleDateString(undefined, DATE_FORMAT)}`;
}

/** Describes the active subscription. */
export function usePlanText(): { planName: string; paidUntil: string | undefined } {
  const { productId, expiresAt } = useEntitlementStore();
  const [mountedAtMs] = useState(Date.now);
  const period = getBillingPeriod(productId);
  return {
    planName: period ? `${TEXT_BY_PERIOD[period].name} plan` : 'Pro plan',
    paidUntil: formatPaidUntil(expiresAt, mountedAtMs),
  };
}
