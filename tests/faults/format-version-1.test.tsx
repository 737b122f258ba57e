import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { useAlertHintStore } from '@/alert';
import { useGameStore } from '@/game';
import { usePreferences } from '@/preferences';
import { useDraftStore } from '@/setup';
import { useEntitlementStore } from '@/subscription';
import { useTeamStore } from '@/team';
import { launchApp, pressButton, pressControl } from '@tests/support/app-driver';
import { createFakeServices } from '@tests/support/fake-services';
import { getClock, getPlayerTile } from '@tests/support/game-driver';

// Every key as format version 1 stores it. Do not regenerate this file: add a migration instead.
import fixture from './fixtures/format-version-1.json';

beforeEach(async () => {
  jest.setSystemTime(Date.parse('2027-01-09T10:00:00Z'));
  await AsyncStorage.multiSet(
    Object.entries(fixture).map(([key, envelope]) => [key, JSON.stringify(envelope)]),
  );
  const services = createFakeServices();
  services.billing.setMode('unreachable');
  await launchApp({ services });
});

test.each([
  ['activeGame', useGameStore],
  ['alertHint', useAlertHintStore],
  ['entitlement', useEntitlementStore],
  ['gameDrafts', useDraftStore],
  ['settings', usePreferences],
  ['teams', useTeamStore],
])('loads every field of %s', (key, store) => {
  expect(store.getState()).toMatchObject(fixture[key].data);
});

test('continues the clock of the game in progress', () => {
  expect(getClock()).toHaveTextContent('11:00');
});

test('derives played time from the stored lineup events', () => {
  expect(getPlayerTile('Ava')).toHaveAccessibleName(/played 9:00/);
});

test('opens the saved game with its played time', async () => {
  await pressButton('Back');
  await pressButton('Open Harbour Hawks');
  await pressControl('tab', 'History');

  await pressButton(/Even game/);

  expect(screen.getByLabelText(/^Kai, /)).toHaveTextContent(/12:40/);
});
