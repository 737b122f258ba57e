import { create } from 'zustand';

import type { ConnectivityService, PurchaseResult, Services, StoreEntitlement } from '@/services';

import { useEntitlementStore } from './entitlement-store';
import { STORE_TIMEOUT_MS } from './use-store-request';

type StoreServices = Pick<Services, 'billing' | 'connectivity'>;

export type RestoreResult = { type: 'restored' | 'nothingToRestore' | 'cancelled' | 'unavailable' };

/**
 * Orders the store's answers, which can arrive in any order. A query is numbered when it is sent
 * and a purchase or restore when it succeeds, so no overlapping query can overwrite either.
 */
const useAnswerSequence = create(() => ({ lastIssued: 0, lastApplied: 0 }));

function issueSequenceNumber(): number {
  useAnswerSequence.setState(({ lastIssued }) => ({ lastIssued: lastIssued + 1 }));
  return useAnswerSequence.getState().lastIssued;
}

function applyEntitlement(entitlement: StoreEntitlement, sequenceNumber: number): void {
  if (sequenceNumber < useAnswerSequence.getState().lastApplied) return;
  useAnswerSequence.setState({ lastApplied: sequenceNumber });
  useEntitlementStore.setState({ ...entitlement, lastCheckedAt: new Date().toISOString() });
}

/**
 * Returns a function that resolves to whether the device was online both at this call and at its
 * own. Offline, both stores answer from a cache that can omit an active subscription.
 */
function startConnectivityCheck(connectivity: ConnectivityService): () => Promise<boolean> {
  const checkIsOnline = (): Promise<boolean> => connectivity.isOnline().catch(() => false);
  const wasOnline = checkIsOnline();
  return async () => (await wasOnline) && checkIsOnline();
}

/** Grants Pro on any positive answer. Ends it only on a timely negative answer while online. */
export async function refreshEntitlement({ billing, connectivity }: StoreServices): Promise<void> {
  const sequenceNumber = issueSequenceNumber();
  const deadlineMs = Date.now() + STORE_TIMEOUT_MS;
  const checkStayedOnline = startConnectivityCheck(connectivity);

  // An unavailable store leaves the cached entitlement as it is.
  const entitlement = await billing.getEntitlement().catch(() => undefined);
  if (!entitlement) return;

  const isDefinite = entitlement.pro || (Date.now() <= deadlineMs && (await checkStayedOnline()));
  if (isDefinite) applyEntitlement(entitlement, sequenceNumber);
}

/** Grants Pro whenever the purchase completes, also after the Paywall has closed. */
export async function purchaseProduct(
  { billing }: StoreServices,
  productId: string,
): Promise<PurchaseResult> {
  const result = await billing.purchase(productId);
  if (result.type === 'purchased') applyEntitlement(result.entitlement, issueSequenceNumber());
  return result;
}

export async function restorePurchases({
  billing,
  connectivity,
}: StoreServices): Promise<RestoreResult> {
  const sequenceNumber = issueSequenceNumber();
  const checkStayedOnline = startConnectivityCheck(connectivity);

  const entitlement = await billing.restore();
  if (entitlement !== 'cancelled' && entitlement.pro) {
    applyEntitlement(entitlement, issueSequenceNumber());
    return { type: 'restored' };
  }

  // Checked first, because StoreKit reports a restore without a network as cancelled.
  if (!(await checkStayedOnline())) return { type: 'unavailable' };
  if (entitlement === 'cancelled') return { type: 'cancelled' };

  applyEntitlement(entitlement, sequenceNumber);
  return { type: 'nothingToRestore' };
}
