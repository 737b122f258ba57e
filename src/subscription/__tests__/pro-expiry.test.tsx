import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { advanceTime, enterText, launchApp, pressButton } from '@tests/support/app-driver';
import { createFinishedGame, createRunningGame } from '@tests/support/game-builders';
import { getClock, getPlayerNames } from '@tests/support/game-driver';
import { PRO_ENTITLEMENT } from '@tests/support/subscription-builders';
import {
  queryPaywall,
  setBillingMode,
  subscribeOnPaywall,
} from '@tests/support/subscription-driver';
import { createSecondTeam, createStoredTeams, createTeam } from '@tests/support/team-builders';

/** Launches with Pro and two teams of 8 players, then lets the subscription expire. */
async function launchAndExpirePro(storedData) {
  const storedTeams = createStoredTeams([createTeam(), createSecondTeam()]);
  const { billing } = await launchApp({
    storedData: { entitlement: PRO_ENTITLEMENT, ...storedTeams, ...storedData },
  });
  jest.clearAllMocks();
  await setBillingMode(billing, 'expired');
  return billing;
}

test('the end of Pro changes no stored value except the entitlement', async () => {
  await launchAndExpirePro();

  expect(AsyncStorage.setItem.mock.calls.map(([key]) => key)).toEqual(['entitlement']);
  expect(AsyncStorage.removeItem).not.toHaveBeenCalled();
});

describe('the oldest team', () => {
  beforeEach(async () => {
    await launchAndExpirePro();
    await pressButton('Open Harbour Hawks');
  });

  test('keeps all its players', () => {
    expect(screen.getByText('Soccer · 8 players')).toBeVisible();
  });

  test('stays editable', async () => {
    await pressButton('Edit team');
    await enterText('Team name', 'Harbour Eagles');
    await pressButton(/^Save/);

    expect(screen.getByRole('heading', { name: 'Harbour Eagles' })).toBeVisible();
  });

  test('cannot add another player', async () => {
    await pressButton('Add player');

    expect(queryPaywall()).toBeVisible();
  });
});

describe('a newer team', () => {
  test('cannot be played', async () => {
    await launchAndExpirePro();

    expect(screen.queryByRole('button', { name: 'Play Tuesday Social' })).toBeNull();
  });

  test('can be viewed but not edited', async () => {
    await launchAndExpirePro();

    await pressButton('Open Tuesday Social');

    expect(screen.getByText('Finn')).toBeVisible();
    expect(screen.queryByRole('button', { name: /Finn|Add player/ })).toBeNull();
  });

  test('can be deleted', async () => {
    await launchAndExpirePro();

    await pressButton(/^Edit/);
    await pressButton('Delete Tuesday Social');
    await pressButton('Delete team');

    expect(screen.queryByRole('button', { name: 'Open Tuesday Social' })).toBeNull();
  });

  test('opens the Paywall with its own headline', async () => {
    await launchAndExpirePro();

    await pressButton('Unlock Tuesday Social');

    expect(screen.getByRole('heading', { name: 'Unlock this team' })).toBeVisible();
  });

  test('is unlocked by a new purchase', async () => {
    await launchAndExpirePro();
    await pressButton('Unlock Tuesday Social');

    await subscribeOnPaywall();

    expect(screen.getByRole('button', { name: 'Play Tuesday Social' })).toBeVisible();
  });

  test('is unlocked by a renewal in the store', async () => {
    const billing = await launchAndExpirePro();

    await setBillingMode(billing, 'subscribed');

    expect(screen.getByRole('button', { name: 'Play Tuesday Social' })).toBeVisible();
  });
});

describe('a game of a team that has become read-only', () => {
  async function expireProDuringGame(createGame) {
    const game = createGame({ teamId: 'team-2', elapsedSec: 298, nowMs: Date.now() });
    await launchAndExpirePro({ activeGame: { game } });
  }

  test('keeps its clock running', async () => {
    await expireProDuringGame(createRunningGame);

    await advanceTime(2);

    expect(getClock()).toHaveTextContent('5:00');
  });

  test('still rotates all 8 players', async () => {
    await expireProDuringGame(createRunningGame);
    await advanceTime(2);

    await pressButton('Subs done');

    expect(getPlayerNames('on the field')).toEqual(['Leo', 'Zoe', 'Kai', 'Isla', 'Finn']);
  });

  test('can be saved to history', async () => {
    await expireProDuringGame(createFinishedGame);

    await pressButton('Save to history');

    expect(screen.getByText('Saved to history')).toBeVisible();
  });
});
