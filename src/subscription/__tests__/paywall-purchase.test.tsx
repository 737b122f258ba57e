import { act, fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, flushEffects, pressButton, pressControl } from '@tests/support/app-driver';
import { ACTIVE_ANSWER } from '@tests/support/subscription-builders';
import {
  closePaywallWithSystemBack,
  openTeamLimitPaywall,
  pressSubscribe,
  queryPaywall,
  setBillingMode,
  subscribeOnPaywall,
} from '@tests/support/subscription-driver';

import { getIsPro, useEntitlementStore } from '../entitlement-store';
import { deferNextCall } from './defer-next-call';

const PURCHASED = { type: 'purchased', entitlement: ACTIVE_ANSWER };

function queryNewTeamForm() {
  return screen.queryByLabelText('Team name');
}

/** Opens the Paywall, subscribes, and returns the function that delivers the store's result. */
async function startSlowPurchase() {
  const { billing } = await openTeamLimitPaywall();
  const resolvePurchase = deferNextCall(billing, 'purchase');
  await pressSubscribe();
  return async (result) => {
    resolvePurchase(result);
    await flushEffects();
  };
}

/** Both taps arrive before React renders again. */
async function doubleTapButton(name) {
  const button = screen.getByRole('button', { name });
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await flushEffects();
}

describe('a purchase', () => {
  test('buys the selected plan', async () => {
    await openTeamLimitPaywall();
    await pressControl('radio', /^Monthly/);

    await pressSubscribe();

    expect(useEntitlementStore.getState().productId).toBe('app.evenbench.pro.monthly');
  });

  test('continues the action that opened the Paywall', async () => {
    await openTeamLimitPaywall();

    await subscribeOnPaywall();

    expect(queryNewTeamForm()).toBeVisible();
  });

  test('continues the action when the success screen is left with the system’s back', async () => {
    await openTeamLimitPaywall();
    await pressSubscribe();

    await closePaywallWithSystemBack();

    expect(queryNewTeamForm()).toBeVisible();
  });

  test('continues the action only once', async () => {
    await openTeamLimitPaywall();
    await subscribeOnPaywall();

    await pressButton('Back');

    expect(queryNewTeamForm()).toBeNull();
  });

  test('starts once on a double tap', async () => {
    const { billing } = await openTeamLimitPaywall();
    const purchase = jest.spyOn(billing, 'purchase');

    await doubleTapButton(/^Subscribe for/);

    expect(purchase).toHaveBeenCalledTimes(1);
  });

  test('disables the other store actions while it waits', async () => {
    await startSlowPurchase();

    expect(screen.getByRole('radio', { name: /^Monthly/ })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Restore purchases' })).toBeDisabled();
  });

  test('can be retried when the store was unreachable', async () => {
    const { billing } = await openTeamLimitPaywall();
    await setBillingMode(billing, 'unreachable');
    await pressSubscribe();
    await setBillingMode(billing, 'succeed');

    await pressButton('Retry');

    expect(screen.getByText('Welcome to Pro')).toBeVisible();
  });

  test.each(['cancel', 'fail'])('in mode %s closes the Paywall with no change', async (mode) => {
    await openTeamLimitPaywall(mode);

    await pressSubscribe();

    expect(screen.getByRole('button', { name: 'Add team' })).toBeVisible();
    expect(getIsPro()).toBe(false);
  });

  test('says that the store refused it', async () => {
    await openTeamLimitPaywall('fail');

    await pressSubscribe();

    expect(screen.getByText('The store refused the purchase')).toBeOnTheScreen();
  });
});

describe('a purchase that outlasts the 10 s timeout', () => {
  let deliverResult;

  beforeEach(async () => {
    deliverResult = await startSlowPurchase();
    await advanceTime(10);
  });

  test('can be retried', async () => {
    await pressButton('Retry');

    expect(screen.getByText('Welcome to Pro')).toBeVisible();
  });

  test('still unlocks Pro', async () => {
    await deliverResult(PURCHASED);

    expect(screen.getByText('Welcome to Pro')).toBeVisible();
  });

  test('still closes the Paywall when it is cancelled', async () => {
    await deliverResult({ type: 'cancelled' });

    expect(queryPaywall()).toBeNull();
  });

  test('does not close a screen that was opened meanwhile', async () => {
    await pressButton('Terms');

    await deliverResult({ type: 'cancelled' });

    expect(screen.getByRole('heading', { name: 'Terms of use' })).toBeVisible();
  });
});

describe.each([
  ['the Close button', () => pressButton('Close')],
  ['the system’s back', closePaywallWithSystemBack],
])('a purchase that completes after %s closed the Paywall', (_control, closePaywall) => {
  beforeEach(async () => {
    const deliverResult = await startSlowPurchase();
    await closePaywall();
    await deliverResult(PURCHASED);
  });

  test('unlocks Pro with a confirmation toast', () => {
    expect(getIsPro()).toBe(true);
    expect(screen.getByText('Evenbench Pro is active')).toBeOnTheScreen();
  });

  test('does not run the abandoned action, even when its screen regains focus', async () => {
    await pressButton('Settings');
    await pressButton('Back');

    expect(queryNewTeamForm()).toBeNull();
  });
});

describe('a purchase that needs approval', () => {
  beforeEach(async () => {
    await openTeamLimitPaywall('pending');
    await pressSubscribe();
  });

  test('grants nothing while it waits', () => {
    expect(screen.getByText('Waiting for approval')).toBeVisible();
    expect(getIsPro()).toBe(false);
  });

  test('shows success when it is approved while the Paywall is open', async () => {
    await advanceTime(30);

    expect(screen.getByText('Welcome to Pro')).toBeVisible();
  });

  test('unlocks Pro when it is approved after the Paywall has closed', async () => {
    await pressButton('Close');

    await advanceTime(30);

    expect(getIsPro()).toBe(true);
  });
});
