import { findAppStoreModule, findPlayModule } from '../../../modules/store-billing';
import { createBillingService } from '../billing';
import { createPlayModuleFake, PAID_PURCHASE } from './play-module-fake';

jest.mock('../../../modules/store-billing', () => ({
  ...jest.requireActual('../../../modules/store-billing'),
  findAppStoreModule: jest.fn(() => null),
  findPlayModule: jest.fn(() => null),
}));

test('uses the App Store module when the build includes it', async () => {
  const showManageSubscriptions = jest.fn();
  findAppStoreModule.mockReturnValueOnce({ showManageSubscriptions });

  await createBillingService().manageSubscription(null);

  expect(showManageSubscriptions).toHaveBeenCalledTimes(1);
});

test('uses the Play module when the build includes it', async () => {
  findPlayModule.mockReturnValueOnce(createPlayModuleFake({ purchases: [PAID_PURCHASE] }));

  expect(await createBillingService().getEntitlement()).toMatchObject({ pro: true });
});

describe('without a native module', () => {
  test.each(['getProducts', 'purchase', 'restore', 'getEntitlement', 'manageSubscription'])(
    '%s reports the store as unavailable',
    async (methodName) => {
      await expect(createBillingService()[methodName]()).rejects.toThrow('store-billing');
    },
  );

  test('a transaction listener can be added and removed', () => {
    const removeListener = createBillingService().addTransactionListener(jest.fn());

    expect(removeListener).not.toThrow();
  });
});
