import { createFakeServices } from '@tests/support/fake-services';
import {
  ACTIVE_ANSWER,
  INACTIVE_ANSWER,
  PRO_ENTITLEMENT,
} from '@tests/support/subscription-builders';

import { purchaseProduct, refreshEntitlement, restorePurchases } from '../entitlement-actions';
import { getIsPro, useEntitlementStore } from '../entitlement-store';
import { deferNextCall } from './defer-next-call';

function createServices({ mode = 'succeed', isOnline = true, cachedEntitlement = {} } = {}) {
  useEntitlementStore.setState(cachedEntitlement);
  const services = createFakeServices();
  services.billing.setMode(mode);
  services.connectivity.setOnline(isOnline);
  return services;
}

function createSubscriberServices(options) {
  return createServices({ cachedEntitlement: PRO_ENTITLEMENT, ...options });
}

/** Starts a refresh and returns the function that completes it with the store's answer. */
function startSlowRefresh(services) {
  const resolveQuery = deferNextCall(services.billing, 'getEntitlement');
  const refresh = refreshEntitlement(services);
  return async (answer) => {
    resolveQuery(answer);
    await refresh;
  };
}

describe('refreshEntitlement', () => {
  test('records the time of a definite answer', async () => {
    jest.setSystemTime(Date.parse('2027-02-03T04:05:06.000Z'));

    await refreshEntitlement(createServices());

    expect(useEntitlementStore.getState().lastCheckedAt).toBe('2027-02-03T04:05:06.000Z');
  });

  test('grants Pro on a positive answer while offline', async () => {
    await refreshEntitlement(createServices({ mode: 'subscribed', isOnline: false }));

    expect(getIsPro()).toBe(true);
  });

  test('grants Pro on a positive answer that arrives after the timeout', async () => {
    const completeRefresh = startSlowRefresh(createServices());

    jest.advanceTimersByTime(60_000);
    await completeRefresh(ACTIVE_ANSWER);

    expect(getIsPro()).toBe(true);
  });

  test('ends Pro on a negative answer while online', async () => {
    await refreshEntitlement(createSubscriberServices({ mode: 'expired' }));

    expect(getIsPro()).toBe(false);
  });

  test('keeps the cache unchanged when the store is unreachable', async () => {
    await refreshEntitlement(createSubscriberServices({ mode: 'unreachable' }));

    expect(useEntitlementStore.getState()).toEqual(PRO_ENTITLEMENT);
  });

  test.each([
    ['throughout the query', false, false],
    ['when the query starts', false, true],
    ['when the answer arrives', true, false],
  ])('keeps Pro on a negative answer if offline %s', async (_when, wasOnline, isOnline) => {
    const services = createSubscriberServices({ isOnline: wasOnline });
    const completeRefresh = startSlowRefresh(services);

    services.connectivity.setOnline(isOnline);
    await completeRefresh(INACTIVE_ANSWER);

    expect(getIsPro()).toBe(true);
  });

  test('keeps Pro on a negative answer when the connectivity check fails', async () => {
    const services = createSubscriberServices({ mode: 'expired' });
    jest.spyOn(services.connectivity, 'isOnline').mockRejectedValue(new Error('No network state'));

    await refreshEntitlement(services);

    expect(getIsPro()).toBe(true);
  });

  test('keeps Pro on a negative answer that arrives after the timeout', async () => {
    const completeRefresh = startSlowRefresh(createSubscriberServices());

    jest.advanceTimersByTime(10_001);
    await completeRefresh(INACTIVE_ANSWER);

    expect(getIsPro()).toBe(true);
  });
});

describe('a stale answer', () => {
  test('does not overwrite a newer purchase', async () => {
    const services = createServices();
    const completeRefresh = startSlowRefresh(services);

    await purchaseProduct(services, 'app.evenbench.pro.annual');
    await completeRefresh(INACTIVE_ANSWER);

    expect(getIsPro()).toBe(true);
  });

  test('does not overwrite a purchase that was in progress when the query started', async () => {
    const services = createServices();
    const resolvePurchase = deferNextCall(services.billing, 'purchase');
    const purchase = purchaseProduct(services, 'app.evenbench.pro.monthly');
    const completeRefresh = startSlowRefresh(services);

    resolvePurchase({ type: 'purchased', entitlement: ACTIVE_ANSWER });
    await purchase;
    await completeRefresh(INACTIVE_ANSWER);

    expect(getIsPro()).toBe(true);
  });

  test('does not overwrite a newer restore', async () => {
    const services = createServices();
    const completeRefresh = startSlowRefresh(services);

    await restorePurchases(services);
    await completeRefresh(INACTIVE_ANSWER);

    expect(getIsPro()).toBe(true);
  });

  test('does not grant Pro after a newer query has ended it', async () => {
    const services = createSubscriberServices({ mode: 'expired' });
    const completeRefresh = startSlowRefresh(services);

    await refreshEntitlement(services);
    await completeRefresh(ACTIVE_ANSWER);

    expect(getIsPro()).toBe(false);
  });

  test('from a slow restore does not overwrite a newer purchase', async () => {
    const services = createServices();
    const resolveRestore = deferNextCall(services.billing, 'restore');
    const restore = restorePurchases(services);

    await purchaseProduct(services, 'app.evenbench.pro.annual');
    resolveRestore(INACTIVE_ANSWER);
    await restore;

    expect(getIsPro()).toBe(true);
  });
});

describe('restorePurchases', () => {
  test('ends Pro when the store finds nothing while online', async () => {
    await restorePurchases(createSubscriberServices({ mode: 'expired' }));

    expect(getIsPro()).toBe(false);
  });

  test('keeps Pro when the store finds nothing while offline', async () => {
    await restorePurchases(createSubscriberServices({ mode: 'expired', isOnline: false }));

    expect(getIsPro()).toBe(true);
  });

  test.each([
    { mode: 'succeed', isOnline: false, expectedType: 'restored' },
    { mode: 'expired', isOnline: true, expectedType: 'nothingToRestore' },
    { mode: 'expired', isOnline: false, expectedType: 'unavailable' },
    { mode: 'cancel', isOnline: true, expectedType: 'cancelled' },
    { mode: 'cancel', isOnline: false, expectedType: 'unavailable' },
  ])('reports $expectedType in mode $mode with isOnline $isOnline', async (testCase) => {
    const result = await restorePurchases(createServices(testCase));

    expect(result.type).toBe(testCase.expectedType);
  });
});
