import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { flushEffects, launchApp, pressAndroidBackButton, pressButton } from './app-driver';
import { createFakeServices } from './fake-services';
import { createStoredTeams, createTeam } from './team-builders';

export function queryPaywall() {
  return screen.queryByRole('heading', { name: 'Evenbench Pro' });
}

export async function launchWithBillingMode(
  mode,
  { storedData, services = createFakeServices() } = {},
) {
  services.billing.setMode(mode);
  return launchApp({ storedData, services });
}

/** Changes the fake store while the app runs, which the app sees as a transaction update. */
export async function setBillingMode(billing, mode) {
  act(() => billing.setMode(mode));
  await flushEffects();
}

/** Opens the Paywall by adding a second team on the free tier, and returns the services. */
export async function openTeamLimitPaywall(mode = 'succeed', services = createFakeServices()) {
  const storedData = createStoredTeams([createTeam({ playerCount: 6 })]);
  await launchWithBillingMode(mode, { storedData, services });
  await pressButton('Add team');
  return services;
}

/** Sends the native event of Android's back button or of a completed iOS back swipe. */
export async function closePaywallWithSystemBack() {
  if (Platform.OS === 'android') return pressAndroidBackButton();

  fireEvent(queryPaywall(), 'dismissed', { nativeEvent: { dismissCount: 1 } });
  await flushEffects();
}

export async function pressSubscribe() {
  await pressButton(/^Subscribe for/);
}

/** Buys the preselected plan on the open Paywall and returns to the screen that opened it. */
export async function subscribeOnPaywall() {
  await pressSubscribe();
  await pressButton('Continue');
}
