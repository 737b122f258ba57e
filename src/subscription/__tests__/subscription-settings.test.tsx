import { screen } from '@testing-library/react-native';

import { advanceTime, pressButton } from '@tests/support/app-driver';
import { PRO_ENTITLEMENT } from '@tests/support/subscription-builders';
import {
  launchWithBillingMode,
  setBillingMode,
  subscribeOnPaywall,
} from '@tests/support/subscription-driver';

async function launchToSettings({ mode = 'succeed', entitlement } = {}) {
  const services = await launchWithBillingMode(mode, {
    storedData: entitlement && { entitlement },
  });
  await pressButton('Settings');
  return services;
}

describe('the subscription card', () => {
  test('states the free plan’s limit', async () => {
    await launchToSettings();

    expect(screen.getByText('One team of 6 players')).toBeVisible();
  });

  test('shows the plan that was bought through Get Pro', async () => {
    await launchToSettings();
    await pressButton('Get Pro');

    await subscribeOnPaywall();

    expect(screen.getByText('Annual plan')).toBeVisible();
    expect(screen.getByText('Active')).toBeVisible();
  });

  test('shows the end of the paid period', async () => {
    await launchToSettings({ entitlement: PRO_ENTITLEMENT });

    expect(screen.getByText(/^Paid until .*2027/)).toBeVisible();
  });

  test.each([null, '2026-12-01T00:00:00.000Z'])(
    'shows no date for expiresAt %s',
    async (expiresAt) => {
      await launchToSettings({ entitlement: { ...PRO_ENTITLEMENT, expiresAt } });

      expect(screen.queryByText(/^Paid until/)).toBeNull();
    },
  );
});

describe('Manage subscription', () => {
  test('opens the store’s page for the active product', async () => {
    const { billing } = await launchToSettings({ entitlement: PRO_ENTITLEMENT });
    const manageSubscription = jest.spyOn(billing, 'manageSubscription');

    await pressButton('Manage subscription');

    expect(manageSubscription).toHaveBeenCalledWith('app.evenbench.pro.annual');
  });

  test('says when the store is unavailable', async () => {
    await launchToSettings({ mode: 'unreachable' });

    await pressButton('Manage subscription');

    expect(screen.getByText('Can’t reach the store')).toBeOnTheScreen();
  });
});

describe('Restore purchases', () => {
  test.each([
    ['succeed', 'Evenbench Pro is active'],
    ['expired', 'Nothing to restore'],
    ['unreachable', 'Can’t reach the store'],
    ['delay', 'Restoring…'],
  ])('in mode %s shows "%s"', async (mode, expectedText) => {
    await launchToSettings({ mode });

    await pressButton('Restore purchases');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('ignores a tap while it waits', async () => {
    const { billing } = await launchToSettings({ mode: 'delay' });
    const restore = jest.spyOn(billing, 'restore');

    await pressButton('Restore purchases');
    await pressButton('Restoring…');

    expect(restore).toHaveBeenCalledTimes(1);
  });

  test('can be retried after the 10 s timeout', async () => {
    const { billing } = await launchToSettings({ mode: 'delay' });
    await pressButton('Restore purchases');
    await advanceTime(10);
    await setBillingMode(billing, 'succeed');

    await pressButton('Retry');

    expect(screen.getByText('Active')).toBeVisible();
  });
});
