import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { DEFAULT_GAME_CONFIG } from '@/game-state';
import { launchApp, pressButton, relaunchApp } from '@tests/support/app-driver';
import {
  createFinishedGame,
  createPausedGame,
  createReadyGame,
} from '@tests/support/game-builders';
import { createStoredHistory, createSummary } from '@tests/support/history-builders';
import { PRO_ENTITLEMENT } from '@tests/support/subscription-builders';
import { createDemoTeam, createSecondTeam, createTeam } from '@tests/support/team-builders';
import { launchWithTeams } from '@tests/support/team-driver';

function launchWithTwoTeams(storedData) {
  return launchWithTeams([createTeam(), createSecondTeam()], storedData);
}

async function openTeamsDuringGame(game = createPausedGame({ elapsedSec: 60 })) {
  await launchWithTwoTeams({ activeGame: { game } });
  await pressButton('Back');
}

async function openDeletion(teamName) {
  await pressButton('Edit');
  await pressButton(`Delete ${teamName}`);
}

function queryButton(name) {
  return screen.queryByRole('button', { name });
}

describe('without a team', () => {
  test('the free limit is stated', async () => {
    await launchApp();

    expect(screen.getByText('Free for one team of up to 6 players. No account.')).toBeOnTheScreen();
  });

  test('Try the demo opens Game setup', async () => {
    await launchApp();
    await pressButton('Try the demo');

    expect(screen.getByRole('heading', { name: 'Game setup' })).toBeOnTheScreen();
  });

  test('the demo card appears once the demo has been set up', async () => {
    await launchWithTeams([createDemoTeam({ config: DEFAULT_GAME_CONFIG })]);

    expect(queryButton('Open Demo team')).toBeOnTheScreen();
  });
});

describe('a team card', () => {
  test('opens Game setup for a first game', async () => {
    await launchWithTwoTeams();
    await pressButton('Play Harbour Hawks');

    expect(screen.getByRole('heading', { name: 'Game setup' })).toBeOnTheScreen();
  });

  test('opens Lineup when the setup is remembered', async () => {
    await launchWithTeams([createTeam({ config: DEFAULT_GAME_CONFIG })]);
    await pressButton('Play Harbour Hawks');

    expect(screen.getByRole('heading', { name: 'Lineup' })).toBeOnTheScreen();
  });

  test('keeps a remembered setup one step back', async () => {
    await launchWithTeams([createTeam({ config: DEFAULT_GAME_CONFIG })]);
    await pressButton('Play Harbour Hawks');
    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Game setup' })).toBeOnTheScreen();
  });

  test('has no Play button without players', async () => {
    await launchWithTeams([createTeam({ playerCount: 0 })]);

    expect(screen.getByText('Soccer · No players yet')).toBeOnTheScreen();
    expect(queryButton('Play Harbour Hawks')).toBeNull();
  });

  test('says that its squad is over the free size', async () => {
    await launchWithTeams([createTeam({ playerCount: 7 })]);

    expect(screen.getByText('Free games take up to 6 players')).toBeOnTheScreen();
  });

  test('says that it is read-only', async () => {
    await launchWithTwoTeams();

    expect(screen.getByText('Read-only without Pro')).toBeOnTheScreen();
    expect(queryButton('Play Tuesday Social')).toBeNull();
  });

  test.each([
    ['Ready', createReadyGame],
    ['Live', createPausedGame],
    ['Finished', createFinishedGame],
  ])('shows %s in place of Play', async (label, createGame) => {
    await openTeamsDuringGame(createGame());

    expect(screen.getByRole('button', { name: label })).toHaveAccessibleName('Open Harbour Hawks');
    expect(queryButton('Play Harbour Hawks')).toBeNull();
  });
});

test('the first frame renders 4 of 50 team cards', async () => {
  const teams = Array.from({ length: 50 }, (_, index) => createTeam({ id: `team-${index}` }));
  await launchWithTeams(teams, { entitlement: PRO_ENTITLEMENT });

  expect(screen.getAllByText('Harbour Hawks')).toHaveLength(4);
});

describe('the demo card', () => {
  beforeEach(async () => {
    await launchWithTwoTeams();
    await pressButton('Hide the demo team');
  });

  test('stays hidden after a relaunch', async () => {
    await relaunchApp();

    expect(queryButton('Open Demo team')).toBeNull();
  });

  test('returns on Undo', async () => {
    await pressButton('Undo');

    expect(queryButton('Open Demo team')).toBeOnTheScreen();
  });
});

describe('deleting a team from its editor', () => {
  test('returns to a list without the team', async () => {
    await launchWithTeams([createTeam()]);
    await pressButton('Open Harbour Hawks');
    await pressButton('Edit team');
    await pressButton('Delete');
    await pressButton('Delete team');

    expect(queryButton('Create your first team')).toBeOnTheScreen();
  });

  test('works for a read-only team', async () => {
    await launchWithTwoTeams();
    await pressButton('Open Tuesday Social');
    await pressButton('Delete Tuesday Social');
    await pressButton('Delete team');

    expect(queryButton('Open Harbour Hawks')).toBeOnTheScreen();
    expect(queryButton('Open Tuesday Social')).toBeNull();
  });
});

describe('deleting a team', () => {
  test('Cancel keeps the team', async () => {
    await launchWithTwoTeams();
    await openDeletion('Harbour Hawks');
    await pressButton('Cancel');

    expect(queryButton('Open Harbour Hawks')).toBeOnTheScreen();
  });

  test('removes a read-only team', async () => {
    await launchWithTwoTeams();
    await openDeletion('Tuesday Social');
    await pressButton('Delete team');

    expect(queryButton('Open Harbour Hawks')).toBeOnTheScreen();
    expect(queryButton('Open Tuesday Social')).toBeNull();
  });

  test('removes its saved games', async () => {
    const storedHistory = createStoredHistory([createSummary()]);
    const [savedGameKey] = Object.keys(storedHistory);
    await launchWithTeams([createTeam()], storedHistory);
    await openDeletion('Harbour Hawks');
    await pressButton('Delete team');

    expect(await AsyncStorage.getItem(savedGameKey)).toBeNull();
  });

  test('ends its game in progress', async () => {
    await openTeamsDuringGame();
    await openDeletion('Harbour Hawks');
    await pressButton('End game and delete team');

    expect(queryButton('Add team')).toBeOnTheScreen();
    expect(queryButton('Back to the game')).toBeNull();
  });

  test('leaves another team’s game in progress', async () => {
    await openTeamsDuringGame();
    await openDeletion('Tuesday Social');
    await pressButton('Delete team');

    expect(queryButton('Back to the game')).toBeOnTheScreen();
  });
});
