import { screen } from '@testing-library/react-native';

import { pressButton } from '@tests/support/app-driver';
import {
  createFinishedGame,
  createHalfTimeGame,
  createRunningGame,
} from '@tests/support/game-builders';
import { getPlayerNames } from '@tests/support/game-driver';
import { TEAM_WITH_KEEPER } from '@tests/support/setup-builders';
import { launchToLineup } from '@tests/support/setup-driver';
import { createTeam } from '@tests/support/team-builders';
import { launchWithTeams } from '@tests/support/team-driver';

function launchBasketballGame(createGame) {
  const game = createGame({ hasKeeper: true, nowMs: Date.now() });
  return launchWithTeams([createTeam({ sport: 'Basketball' })], { activeGame: { game } });
}

async function launchToPlan(sport) {
  const services = await launchToLineup({ ...TEAM_WITH_KEEPER, sport });
  await pressButton('Build plan');
  return services;
}

test.each([
  ['Soccer', 'In goal'],
  ['Basketball', 'Stays on'],
])('in %s, Plan lists a non-rotating player under "%s"', async (sport, expectedHeading) => {
  await launchToPlan(sport);

  expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
});

describe('in a sport without a keeper', () => {
  test('the shared plan says who stays on', async () => {
    const { share } = await launchToPlan('Basketball');

    await pressButton('Share plan');

    expect(share.shareText).toHaveBeenCalledWith(expect.stringContaining('Stays on: Sam'));
  });

  test('the tile of a non-rotating player says "stays on"', async () => {
    await launchBasketballGame(createRunningGame);

    expect(getPlayerNames('stays on')).toEqual(['Sam']);
  });

  test('half time asks "Change who stays on?"', async () => {
    await launchBasketballGame(createHalfTimeGame);

    expect(screen.getByRole('heading', { name: 'Change who stays on?' })).toBeOnTheScreen();
  });

  test('Summary lists a non-rotating player under "Stays on"', async () => {
    await launchBasketballGame(createFinishedGame);

    expect(screen.getByRole('heading', { name: 'Stays on' })).toBeOnTheScreen();
  });

  test('Summary keeps that heading after the game is saved', async () => {
    await launchBasketballGame(createFinishedGame);

    await pressButton('Save to history');

    expect(screen.getByRole('heading', { name: 'Stays on' })).toBeOnTheScreen();
  });

  test('the shared summary says who stayed on', async () => {
    const { share } = await launchBasketballGame(createFinishedGame);

    await pressButton('Share summary');

    expect(share.shareText).toHaveBeenCalledWith(expect.stringContaining('Sam 40:00 (stayed on)'));
  });
});
