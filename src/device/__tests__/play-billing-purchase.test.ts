import { createPlayBilling } from '../play-billing';
import {
  ANNUAL_ID,
  createPlayModuleFake,
  MONTHLY_ID,
  PAID_PURCHASE,
  PENDING_PURCHASE,
} from './play-module-fake';

function purchaseAnnualPlan(play) {
  return createPlayBilling(play).purchase(ANNUAL_ID);
}

test('launches the flow with the base plan’s offer token', async () => {
  const play = createPlayModuleFake();

  await purchaseAnnualPlan(play);

  expect(play.launchBillingFlow.mock.calls).toEqual([[ANNUAL_ID, 'base-plan-token']]);
});

test('reports the entitlement of a paid purchase', async () => {
  expect(await purchaseAnnualPlan(createPlayModuleFake())).toEqual({
    type: 'purchased',
    entitlement: { pro: true, productId: ANNUAL_ID, expiresAt: null },
  });
});

test('acknowledges a paid purchase', async () => {
  const play = createPlayModuleFake();

  await purchaseAnnualPlan(play);

  expect(play.acknowledgePurchase.mock.calls).toEqual([['purchase-token']]);
});

test('reports a pending purchase', async () => {
  const flowUpdate = { responseCode: 0, purchases: [PENDING_PURCHASE] };

  expect(await purchaseAnnualPlan(createPlayModuleFake({ flowUpdate }))).toEqual({
    type: 'pending',
  });
});

test.each([
  ['USER_CANCELED', 'cancelled', 1],
  ['BILLING_UNAVAILABLE', 'refused', 3],
  ['ITEM_UNAVAILABLE', 'refused', 4],
  ['ERROR', 'refused', 6],
])('maps %s to %s', async (_codeName, expectedType, responseCode) => {
  const play = createPlayModuleFake({ flowUpdate: { responseCode, purchases: [] } });

  expect(await purchaseAnnualPlan(play)).toEqual({ type: expectedType });
});

test.each([
  ['SERVICE_DISCONNECTED', -1],
  ['SERVICE_UNAVAILABLE', 2],
  ['NETWORK_ERROR', 12],
  ['OK without a purchase', 0],
])('rejects on %s', async (_codeName, responseCode) => {
  const play = createPlayModuleFake({ flowUpdate: { responseCode, purchases: [] } });

  await expect(purchaseAnnualPlan(play)).rejects.toThrow(`responseCode ${responseCode}`);
});

test('grants the existing subscription on ITEM_ALREADY_OWNED', async () => {
  const play = createPlayModuleFake({ flowUpdate: { responseCode: 7, purchases: [] } });
  play.queryPurchases.mockResolvedValueOnce([]).mockResolvedValueOnce([PAID_PURCHASE]);

  expect(await purchaseAnnualPlan(play)).toMatchObject({ type: 'purchased' });
});

test('reports a refusal on ITEM_ALREADY_OWNED when the subscription is on hold', async () => {
  const play = createPlayModuleFake({ flowUpdate: { responseCode: 7, purchases: [] } });

  expect(await purchaseAnnualPlan(play)).toEqual({ type: 'refused' });
});

test('uses the launch’s response code when the sheet does not open', async () => {
  const play = createPlayModuleFake();
  play.launchBillingFlow.mockResolvedValue(3);

  expect(await purchaseAnnualPlan(play)).toEqual({ type: 'refused' });
});

test.each([
  ['purchased', PAID_PURCHASE],
  ['pending', PENDING_PURCHASE],
])('does not sell a second plan when the other is %s', async (expectedType, purchase) => {
  const play = createPlayModuleFake({ purchases: [{ ...purchase, productIds: [MONTHLY_ID] }] });

  const result = await purchaseAnnualPlan(play);

  expect(result.type).toBe(expectedType);
  expect(play.launchBillingFlow).not.toHaveBeenCalled();
});

test('rejects for a product without a base plan', async () => {
  const billing = createPlayBilling(createPlayModuleFake());

  await expect(billing.purchase(MONTHLY_ID)).rejects.toThrow('no base plan');
});

test('removes its listener after the flow', async () => {
  const play = createPlayModuleFake();

  await purchaseAnnualPlan(play);

  expect(play.listeners.size).toBe(0);
});

test('removes its listener when the launch fails', async () => {
  const play = createPlayModuleFake();
  play.launchBillingFlow.mockRejectedValue(new Error('MissingActivity'));

  await expect(purchaseAnnualPlan(play)).rejects.toThrow('MissingActivity');

  expect(play.listeners.size).toBe(0);
});
