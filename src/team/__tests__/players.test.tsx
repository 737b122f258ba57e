import { fireEvent, screen } from '@testing-library/react-native';

import {
  enterText,
  launchApp,
  pressButton,
  pressControl,
  relaunchApp,
  setSwitch,
} from '@tests/support/app-driver';
import { createPausedGame } from '@tests/support/game-builders';
import { getActiveGame } from '@tests/support/game-driver';
import { createStoredHistory, createSummary } from '@tests/support/history-builders';
import { PRO_ENTITLEMENT } from '@tests/support/subscription-builders';
import { createStoredTeams } from '@tests/support/team-builders';
import { launchToTeam } from '@tests/support/team-driver';

async function openNewPlayerSheet(teamOptions = { playerCount: 2 }) {
  await launchToTeam(teamOptions);
  await pressButton('Add player');
}

async function addPlayer(name, number = '') {
  await enterText('Name', name);
  await enterText('Number', number);
  await pressButton('Add to squad');
}

async function openDeletionOfAva() {
  await pressButton('Ava, number 4');
  await pressButton('Delete');
}

describe('adding players', () => {
  test('the sheet stays open for the next player', async () => {
    await openNewPlayerSheet();
    await addPlayer('Priya', '21');
    await addPlayer('Omar');
    await pressButton('Done');

    expect(screen.getByRole('button', { name: 'Priya, number 21' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Omar' })).toBeOnTheScreen();
  });

  test('the return key adds the player', async () => {
    await openNewPlayerSheet();
    await enterText('Name', 'Priya');
    fireEvent(screen.getByLabelText('Name'), 'submitEditing');
    await pressButton('Done');

    expect(screen.getByText('Soccer · 3 players')).toBeOnTheScreen();
  });

  test('a double tap adds one player', async () => {
    await openNewPlayerSheet();
    await addPlayer('Priya');
    await pressButton('Add to squad');

    expect(screen.getByText('Priya added · 3 of 6 free players')).toBeOnTheScreen();
  });

  test('an added player is stored at once', async () => {
    await openNewPlayerSheet();
    await addPlayer('Priya');

    await relaunchApp();

    expect(screen.getByText('Soccer · 3 players')).toBeOnTheScreen();
  });

  test('the sheet closes at the free limit', async () => {
    await openNewPlayerSheet({ playerCount: 5 });
    await addPlayer('Priya');

    expect(screen.queryByRole('heading', { name: 'New player' })).toBeNull();
    expect(screen.getByText('6 of 6 free players')).toBeOnTheScreen();
  });

  test('an invalid number is kept beside its error', async () => {
    await openNewPlayerSheet();
    await addPlayer('Priya', '100');

    expect(screen.getByRole('alert', { name: 'Use 0–99.' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Number')).toHaveDisplayValue('100');
  });

  test('a typed name survives a cancelled close', async () => {
    await openNewPlayerSheet();
    await enterText('Name', 'Priya');
    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Priya');
  });

  test('a duplicate number is flagged while it is typed', async () => {
    await openNewPlayerSheet();
    await enterText('Number', '7');

    expect(screen.getByText('Same number as Noah')).toBeOnTheScreen();
  });

  test('a duplicate name is allowed and marked on both rows', async () => {
    await openNewPlayerSheet();
    await addPlayer('ava');
    await pressButton('Done');

    expect(screen.getAllByText('Same name as another player')).toHaveLength(2);
  });
});

describe('editing a player', () => {
  test('Save applies the form', async () => {
    await launchToTeam();
    await pressButton('Ava, number 4');
    await enterText('Name', 'Eva');
    await enterText('Number', '0');
    await setSwitch('Stays on', true);
    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Eva, number 0, stays on' })).toBeOnTheScreen();
  });

  test('a confirmed deletion removes the row', async () => {
    await launchToTeam();
    await openDeletionOfAva();
    await pressButton('Delete player');

    expect(screen.getByText('Soccer · 7 players')).toBeOnTheScreen();
    expect(screen.queryByText('Ava')).toBeNull();
  });

  test('a cancelled deletion returns to the form', async () => {
    await launchToTeam();
    await openDeletionOfAva();
    await pressButton('Cancel');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ava');
  });

  test('a deletion from a squad over the free limit warns that it needs Pro to reverse', async () => {
    await launchToTeam({ playerCount: 7 });
    await openDeletionOfAva();

    expect(screen.getByText(/adding them again would need Pro/)).toBeOnTheScreen();
  });

  test('a deletion leaves a saved game unchanged', async () => {
    await launchToTeam({}, createStoredHistory([createSummary()]));
    await openDeletionOfAva();
    await pressButton('Delete player');

    await pressControl('tab', 'History');
    await pressButton(/^Even game, 8 players/);

    expect(screen.getByLabelText('Ava, played 25:00, on target')).toBeOnTheScreen();
  });

  test('a deletion leaves the game in progress unchanged', async () => {
    const game = createPausedGame({ elapsedSec: 60 });
    await launchApp({ storedData: { ...createStoredTeams(), activeGame: { game } } });
    await pressButton('Back');
    await pressButton('Open Harbour Hawks');
    await openDeletionOfAva();
    await pressButton('Delete player');

    expect(getActiveGame()).toEqual(game);
  });
});

describe('the free limit', () => {
  test('is stated before it is reached', async () => {
    await launchToTeam({ playerCount: 4 });

    expect(screen.getByText('4 of 6 free players')).toBeOnTheScreen();
  });

  test('is explained to a squad that is over it', async () => {
    await launchToTeam({ playerCount: 8 });

    expect(screen.getByText(/All 8 stay in your squad/)).toBeOnTheScreen();
  });

  test('is not mentioned with Pro', async () => {
    await launchToTeam({ playerCount: 4 }, { entitlement: PRO_ENTITLEMENT });

    expect(screen.queryByText(/free/)).toBeNull();
  });
});
