import { Linking } from 'react-native';

import appConfig from '../../../app.config';
import { createPlayBilling } from '../play-billing';
import {
  ANNUAL_ID,
  createPlayModuleFake,
  PAID_PURCHASE,
  PENDING_PURCHASE,
} from './play-module-fake';

test('getProducts returns the localized price of the base plan only', async () => {
  const billing = createPlayBilling(createPlayModuleFake());

  expect(await billing.getProducts()).toEqual([
    { id: ANNUAL_ID, displayPrice: '₹999.00', priceMicros: 999_000_000 },
  ]);
});

describe.each(['getEntitlement', 'restore'])('%s', (methodName) => {
  function queryEntitlement(play) {
    return createPlayBilling(play)[methodName]();
  }

  test('reports a paid subscription without an expiry', async () => {
    const play = createPlayModuleFake({ purchases: [PAID_PURCHASE] });

    expect(await queryEntitlement(play)).toEqual({
      pro: true,
      productId: ANNUAL_ID,
      expiresAt: null,
    });
  });

  test.each([
    ['no purchase', []],
    ['a pending purchase', [PENDING_PURCHASE]],
    ['an unknown product', [{ ...PAID_PURCHASE, productIds: ['other'] }]],
  ])('grants nothing for %s', async (_description, purchases) => {
    expect(await queryEntitlement(createPlayModuleFake({ purchases }))).toMatchObject({
      pro: false,
    });
  });

  test('acknowledges a purchase that was paid while the app was closed', async () => {
    const play = createPlayModuleFake({ purchases: [PAID_PURCHASE] });

    await queryEntitlement(play);

    expect(play.acknowledgePurchase.mock.calls).toEqual([['purchase-token']]);
  });

  test.each([
    ['a pending purchase', PENDING_PURCHASE],
    ['an acknowledged purchase', { ...PAID_PURCHASE, isAcknowledged: true }],
  ])('does not acknowledge %s', async (_description, purchase) => {
    const play = createPlayModuleFake({ purchases: [purchase] });

    await queryEntitlement(play);

    expect(play.acknowledgePurchase).not.toHaveBeenCalled();
  });

  test('reports Pro although the acknowledgement fails', async () => {
    const play = createPlayModuleFake({ purchases: [PAID_PURCHASE] });
    play.acknowledgePurchase.mockRejectedValue(new Error('responseCode 12'));

    expect(await queryEntitlement(play)).toMatchObject({ pro: true });
  });

  test('rejects when the query fails', async () => {
    const play = createPlayModuleFake();
    play.queryPurchases.mockRejectedValue(new Error('responseCode 2'));

    await expect(queryEntitlement(play)).rejects.toThrow('responseCode 2');
  });
});

test.each([
  [ANNUAL_ID, `?sku=app.evenbench.pro.annual&package=${appConfig.android.package}`],
  [null, ''],
])('manageSubscription opens Play’s page for productId %s', async (productId, expectedQuery) => {
  await createPlayBilling(createPlayModuleFake()).manageSubscription(productId);

  expect(Linking.openURL).toHaveBeenCalledWith(
    `https://play.google.com/store/account/subscriptions${expectedQuery}`,
  );
});

test('addTransactionListener reports updates until it is removed', () => {
  const play = createPlayModuleFake();
  const listener = jest.fn();
  const removeListener = createPlayBilling(play).addTransactionListener(listener);

  play.emitUpdate({ responseCode: 0, purchases: [PAID_PURCHASE] });
  removeListener();
  play.emitUpdate({ responseCode: 0, purchases: [PAID_PURCHASE] });

  expect(listener).toHaveBeenCalledTimes(1);
});
