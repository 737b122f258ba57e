import { screen } from '@testing-library/react-native';

import { advanceTime, pressButton, pressControl } from '@tests/support/app-driver';
import { createFakeServices } from '@tests/support/fake-services';
import {
  openTeamLimitPaywall,
  queryPaywall,
  setBillingMode,
} from '@tests/support/subscription-driver';

const ANNUAL = { id: 'app.evenbench.pro.annual', displayPrice: '¥3,600', priceMicros: 3600e6 };
const MONTHLY = { id: 'app.evenbench.pro.monthly', displayPrice: '¥400', priceMicros: 400e6 };

async function openPaywallWithProducts(products) {
  const services = createFakeServices();
  jest.spyOn(services.billing, 'getProducts').mockResolvedValue(products);
  await openTeamLimitPaywall('succeed', services);
}

describe('offers', () => {
  test('show the store’s prices and their saving, with the annual plan selected', async () => {
    await openPaywallWithProducts([MONTHLY, ANNUAL]);

    expect(screen.getByRole('radio', { name: 'Annual, ¥3,600 a year, Save 25%' })).toBeChecked();
    expect(screen.getByRole('radio', { name: 'Monthly, ¥400 a month' })).not.toBeChecked();
  });

  test('put the selected price on the button', async () => {
    await openPaywallWithProducts([MONTHLY, ANNUAL]);

    await pressControl('radio', /^Monthly/);

    expect(screen.getByRole('button', { name: 'Subscribe for ¥400 a month' })).toBeEnabled();
  });

  test('fall back to the only product that the store returns', async () => {
    await openPaywallWithProducts([MONTHLY]);

    expect(screen.getByRole('button', { name: 'Subscribe for ¥400 a month' })).toBeEnabled();
  });

  test('come with the renewal terms', async () => {
    await openTeamLimitPaywall();

    expect(
      screen.getByText(/^Renews automatically until you cancel in the App Store/),
    ).toBeVisible();
  });
});

describe('a slow store', () => {
  test('is still awaited after 9 s', async () => {
    await openTeamLimitPaywall('delay');

    await advanceTime(9);

    expect(screen.getByRole('button', { name: 'Getting prices…' })).toBeBusy();
  });

  test('times out after 10 s with a retry', async () => {
    await openTeamLimitPaywall('delay');

    await advanceTime(10);

    expect(screen.getByText('The store is taking too long')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Try again' })).toBeEnabled();
  });

  test('shows the offers when they arrive after the timeout', async () => {
    await openTeamLimitPaywall('delay');

    await advanceTime(15);

    expect(screen.getAllByRole('radio')).toHaveLength(2);
  });
});

describe('an unavailable store', () => {
  test('is reported when the request fails', async () => {
    await openTeamLimitPaywall('unreachable');

    expect(screen.getByText('Can’t reach the store')).toBeVisible();
  });

  test('is reported when it returns no products', async () => {
    await openPaywallWithProducts([]);

    expect(screen.getByText('Can’t reach the store')).toBeVisible();
  });

  test('shows the offers after a successful retry', async () => {
    const { billing } = await openTeamLimitPaywall('unreachable');
    await setBillingMode(billing, 'succeed');

    await pressButton('Try again');

    expect(screen.getAllByRole('radio')).toHaveLength(2);
  });

  test.each([
    ['Terms', 'Terms of use'],
    ['Privacy', 'Privacy policy'],
  ])('does not prevent opening %s', async (linkLabel, expectedHeading) => {
    await openTeamLimitPaywall('unreachable');

    await pressButton(linkLabel);

    expect(screen.getByRole('heading', { name: expectedHeading })).toBeVisible();
  });
});

describe('Restore purchases', () => {
  test('continues the action that opened the Paywall', async () => {
    await openTeamLimitPaywall();

    await pressButton('Restore purchases');
    await pressButton('Continue');

    expect(screen.getByLabelText('Team name')).toBeVisible();
  });

  test('says when the account has no subscription', async () => {
    await openTeamLimitPaywall('expired');

    await pressButton('Restore purchases');

    expect(screen.getByText('Nothing to restore')).toBeVisible();
  });

  test('returns to the offers when the sign-in is cancelled', async () => {
    await openTeamLimitPaywall('cancel');

    await pressButton('Restore purchases');

    expect(queryPaywall()).toBeVisible();
    expect(screen.queryByText('Nothing to restore')).toBeNull();
  });

  test('can be retried after the 10 s timeout', async () => {
    const { billing } = await openTeamLimitPaywall();
    const restore = jest.spyOn(billing, 'restore').mockReturnValue(new Promise(() => {}));
    await pressButton('Restore purchases');
    await advanceTime(10);

    await pressButton('Retry');

    expect(restore).toHaveBeenCalledTimes(2);
  });
});
