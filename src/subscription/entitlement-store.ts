import { z } from 'zod';

import type { StoreEntitlement } from '@/services';
import { createPersistedStore } from '@/storage';

export const NO_ENTITLEMENT: StoreEntitlement = { pro: false, productId: null, expiresAt: null };

const entitlementSchema = z.object({
  pro: z.boolean(),
  productId: z.string().nullable(),
  expiresAt: z.iso.datetime().nullable(),
  /** null until the store has answered once. */
  lastCheckedAt: z.iso.datetime().nullable(),
});

export const useEntitlementStore = createPersistedStore(
  { key: 'entitlement', label: 'your subscription status', schema: entitlementSchema },
  { ...NO_ENTITLEMENT, lastCheckedAt: null },
);

/** Ignores expiresAt: a renewal or a grace period is known only to the store. */
export function getIsPro(): boolean {
  return useEntitlementStore.getState().pro;
}

export function useIsPro(): boolean {
  return useEntitlementStore((entitlement) => entitlement.pro);
}
