import { createAppStoreBilling } from '../app-store-billing';

const ANNUAL_ID = 'app.evenbench.pro.annual';

function createTransaction(overrides) {
  const expirationMs = Date.parse('2028-01-09T00:00:00.000Z');
  return { id: '1', productId: ANNUAL_ID, isVerified: true, expirationMs, ...overrides };
}

function createBilling({
  products = [{ id: ANNUAL_ID, displayPrice: '$14.99', price: 14.99 }],
  entitlements = [],
  unfinished = [],
  purchaseResponse,
  syncOutcome = 'success',
} = {}) {
  const subscription = { remove: jest.fn() };
  const appStore = {
    getProducts: jest.fn(async () => products),
    purchase: jest.fn(async () => purchaseResponse),
    getCurrentEntitlements: jest.fn(async () => entitlements),
    getUnfinishedTransactions: jest.fn(async () => unfinished),
    finishTransaction: jest.fn(async () => {}),
    sync: jest.fn(async () => syncOutcome),
    showManageSubscriptions: jest.fn(async () => {}),
    addListener: jest.fn(() => subscription),
  };
  return { billing: createAppStoreBilling(appStore), appStore, subscription };
}

describe('getProducts', () => {
  test('requests both product ids', async () => {
    const { billing, appStore } = createBilling();

    await billing.getProducts();

    expect(appStore.getProducts).toHaveBeenCalledWith([ANNUAL_ID, 'app.evenbench.pro.monthly']);
  });

  test('keeps the localized price and converts the amount to whole micros', async () => {
    const product = { id: ANNUAL_ID, displayPrice: '16,99 €', price: 16.990000000000002 };
    const { billing } = createBilling({ products: [product] });

    expect(await billing.getProducts()).toEqual([
      { id: ANNUAL_ID, displayPrice: '16,99 €', priceMicros: 16_990_000 },
    ]);
  });
});

describe('getEntitlement', () => {
  test('reports a verified subscription', async () => {
    const { billing } = createBilling({ entitlements: [createTransaction()] });

    expect(await billing.getEntitlement()).toEqual({
      pro: true,
      productId: ANNUAL_ID,
      expiresAt: '2028-01-09T00:00:00.000Z',
    });
  });

  test.each([
    ['no transaction', [], false],
    ['an unknown product', [createTransaction({ productId: 'other' })], false],
    ['a subscription in its grace period', [createTransaction({ expirationMs: 1000 })], true],
    [
      'a verified transaction after an unverified one',
      [createTransaction({ isVerified: false }), createTransaction()],
      true,
    ],
  ])('decides pro for %s', async (_description, entitlements, expectedPro) => {
    const { billing } = createBilling({ entitlements });

    expect(await billing.getEntitlement()).toMatchObject({ pro: expectedPro });
  });

  test('rejects an empty cache when the product request fails', async () => {
    const { billing, appStore } = createBilling();
    appStore.getProducts.mockRejectedValue(new Error('network error'));

    await expect(billing.getEntitlement()).rejects.toThrow('network error');
  });

  test('rejects an empty cache when the App Store returns no products', async () => {
    const { billing } = createBilling({ products: [] });

    await expect(billing.getEntitlement()).rejects.toThrow('returned no products');
  });

  test('reports a cached subscription without a product request', async () => {
    const { billing, appStore } = createBilling({ entitlements: [createTransaction()] });

    await billing.getEntitlement();

    expect(appStore.getProducts).not.toHaveBeenCalled();
  });

  test('rejects when the only subscription is unverified', async () => {
    const { billing } = createBilling({ entitlements: [createTransaction({ isVerified: false })] });

    await expect(billing.getEntitlement()).rejects.toThrow('failed StoreKit verification');
  });

  test('finishes only the verified unfinished transactions', async () => {
    const unfinished = [
      createTransaction({ id: '7', isVerified: false }),
      createTransaction({ id: '8' }),
    ];
    const { billing, appStore } = createBilling({ unfinished });

    await billing.getEntitlement();
    await jest.advanceTimersByTimeAsync(0);

    expect(appStore.finishTransaction.mock.calls).toEqual([['8']]);
  });

  test('reports Pro although finishing fails', async () => {
    const transactions = [createTransaction()];
    const { billing, appStore } = createBilling({
      entitlements: transactions,
      unfinished: transactions,
    });
    appStore.finishTransaction.mockRejectedValue(new Error('finish failed'));

    expect(await billing.getEntitlement()).toMatchObject({ pro: true });
  });

  test('does not sync, which would show the sign-in prompt', async () => {
    const { billing, appStore } = createBilling();

    await billing.getEntitlement();

    expect(appStore.sync).not.toHaveBeenCalled();
  });
});

describe('purchase', () => {
  const purchaseResponse = { outcome: 'success', transaction: createTransaction() };

  test('reports the entitlement of a verified transaction', async () => {
    const { billing } = createBilling({ purchaseResponse });

    expect(await billing.purchase(ANNUAL_ID)).toMatchObject({
      type: 'purchased',
      entitlement: { pro: true, productId: ANNUAL_ID },
    });
  });

  test('finishes the transaction', async () => {
    const { billing, appStore } = createBilling({
      purchaseResponse,
      unfinished: [createTransaction()],
    });

    await billing.purchase(ANNUAL_ID);
    await jest.advanceTimersByTimeAsync(0);

    expect(appStore.finishTransaction).toHaveBeenCalledWith('1');
  });

  test('rejects an unverified transaction', async () => {
    const transaction = createTransaction({ isVerified: false });
    const { billing } = createBilling({ purchaseResponse: { outcome: 'success', transaction } });

    await expect(billing.purchase(ANNUAL_ID)).rejects.toThrow('failed StoreKit verification');
  });

  test.each([
    ['pending', 'pending'],
    ['userCancelled', 'cancelled'],
    ['otherError', 'refused'],
  ])('maps the outcome %s to %s', async (outcome, expectedType) => {
    const { billing } = createBilling({ purchaseResponse: { outcome } });

    expect(await billing.purchase(ANNUAL_ID)).toEqual({ type: expectedType });
  });

  test('rejects on a network error', async () => {
    const { billing } = createBilling({ purchaseResponse: { outcome: 'networkError' } });

    await expect(billing.purchase(ANNUAL_ID)).rejects.toThrow('network error');
  });
});

describe('restore', () => {
  test('reports a subscription that the sync has fetched', async () => {
    const { billing, appStore } = createBilling();
    appStore.sync.mockImplementation(async () => {
      appStore.getCurrentEntitlements.mockResolvedValue([createTransaction()]);
      return 'success';
    });

    expect(await billing.restore()).toMatchObject({ pro: true });
  });

  test('reports no subscription after a successful sync', async () => {
    expect(await createBilling().billing.restore()).toMatchObject({ pro: false });
  });

  test('reports a cancelled sign-in', async () => {
    const { billing } = createBilling({ syncOutcome: 'userCancelled' });

    expect(await billing.restore()).toBe('cancelled');
  });

  test('reports a cached subscription although the sync fails', async () => {
    const { billing } = createBilling({
      syncOutcome: 'networkError',
      entitlements: [createTransaction()],
    });

    expect(await billing.restore()).toMatchObject({ pro: true });
  });

  test('rejects when the sync fails and the cache is empty', async () => {
    const { billing } = createBilling({ syncOutcome: 'networkError' });

    await expect(billing.restore()).rejects.toThrow('AppStore.sync failed');
  });
});

test('manageSubscription shows the App Store’s sheet', async () => {
  const { billing, appStore } = createBilling();

  await billing.manageSubscription(ANNUAL_ID);

  expect(appStore.showManageSubscriptions).toHaveBeenCalledTimes(1);
});

test('addTransactionListener subscribes to onTransactionUpdate until it is removed', () => {
  const { billing, appStore, subscription } = createBilling();
  const listener = jest.fn();

  const removeListener = billing.addTransactionListener(listener);
  removeListener();

  expect(appStore.addListener).toHaveBeenCalledWith('onTransactionUpdate', listener);
  expect(subscription.remove).toHaveBeenCalledTimes(1);
});
