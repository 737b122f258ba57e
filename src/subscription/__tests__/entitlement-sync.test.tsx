import { screen } from '@testing-library/react-native';

import { launchApp, relaunchApp, suspendApp } from '@tests/support/app-driver';
import { createFakeServices } from '@tests/support/fake-services';
import { INACTIVE_ANSWER, PRO_ENTITLEMENT } from '@tests/support/subscription-builders';
import {
  launchWithBillingMode,
  openTeamLimitPaywall,
  pressSubscribe,
  setBillingMode,
} from '@tests/support/subscription-driver';

import { getIsPro } from '../entitlement-store';

const storedData = { entitlement: PRO_ENTITLEMENT };

test('shows the first screen before the store has answered', async () => {
  await launchWithBillingMode('delay');

  expect(screen.getByRole('button', { name: 'Create your first team' })).toBeVisible();
});

test('finds the account’s subscription at launch', async () => {
  await launchWithBillingMode('subscribed');

  expect(getIsPro()).toBe(true);
});

test('ends an expired subscription at launch', async () => {
  await launchWithBillingMode('expired', { storedData });

  expect(getIsPro()).toBe(false);
});

test('refreshes on return to the foreground', async () => {
  const { billing } = await launchApp({ storedData });
  jest.spyOn(billing, 'getEntitlement').mockResolvedValue(INACTIVE_ANSWER);

  await suspendApp(60);

  expect(getIsPro()).toBe(false);
});

test('refreshes on a transaction update', async () => {
  const { billing } = await launchApp({ storedData });

  await setBillingMode(billing, 'expired');

  expect(getIsPro()).toBe(false);
});

test.each([
  ['the last check is older than 7 days', { lastCheckedAt: '2026-11-01T00:00:00.000Z' }],
  ['expiresAt has passed', { expiresAt: '2026-12-01T00:00:00.000Z' }],
])('keeps Pro when the store is unreachable and %s', async (_condition, overrides) => {
  const entitlement = { ...PRO_ENTITLEMENT, ...overrides };

  await launchWithBillingMode('unreachable', { storedData: { entitlement } });

  expect(getIsPro()).toBe(true);
});

test('keeps a purchase after the process is killed and relaunched without the store', async () => {
  await openTeamLimitPaywall();
  await pressSubscribe();
  const services = createFakeServices();
  services.billing.setMode('unreachable');

  await relaunchApp({ services });

  expect(getIsPro()).toBe(true);
});
