import { useCallback, useEffect, useState } from 'react';

import { useServices, type BillingService } from '@/services';

import { buildOffers, type Offer } from './products';
import { useStoreRequest, type RequestStatus } from './use-store-request';

type OffersResult = { type: 'loaded'; offers: Offer[] } | { type: 'unavailable' };

export type OffersStatus = RequestStatus<OffersResult>;

async function fetchOffers(billing: BillingService): Promise<OffersResult> {
  const offers = buildOffers(await billing.getProducts());
  return offers.length > 0 ? { type: 'loaded', offers } : { type: 'unavailable' };
}

export function useOffers(): { offersStatus: OffersStatus; loadOffers: () => void } {
  const { billing } = useServices();
  const sendRequest = useStoreRequest();
  const [offersStatus, setOffersStatus] = useState<OffersStatus>({ type: 'waiting' });

  const loadOffers = useCallback(() => {
    void sendRequest<OffersResult>(() => fetchOffers(billing), setOffersStatus);
  }, [billing, sendRequest]);

  useEffect(loadOffers, [loadOffers]);

  return { offersStatus, loadOffers };
}
