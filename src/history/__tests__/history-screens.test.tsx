import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { listStoredKeys } from '@/storage';
import { flushEffects, pressButton, pressControl } from '@tests/support/app-driver';
import { createStoredHistory, createSummary } from '@tests/support/history-builders';
import { failStorage, restoreStorage } from '@tests/support/storage-faults';
import { launchToTeam } from '@tests/support/team-driver';

import { saveGame } from '../history-store';

const GAME_ROW_LABEL = /^(Even game|Uneven by)/;

/** Ended at 4:00, before the first rotation: Kai, Isla and Finn are 2:30 behind. */
function createUnevenGame(options = {}) {
  return createSummary({ elapsedSec: 240, weeksAgo: 1, ...options });
}

async function launchToTab(tabName, games) {
  await launchToTeam({}, createStoredHistory(games));
  await pressControl('tab', tabName);
}

function getGameResults() {
  const rows = screen.queryAllByLabelText(GAME_ROW_LABEL);
  return rows.map((row) => row.props.accessibilityLabel.split(',')[0]);
}

test('no saved game is read until a screen needs it', async () => {
  await launchToTeam({}, createStoredHistory([createSummary()]));

  expect(AsyncStorage.getItem).not.toHaveBeenCalledWith(expect.stringMatching(/^savedGame:/));
});

describe('History tab', () => {
  test('shows a loading state while the games are read', async () => {
    await launchToTeam({}, createStoredHistory([createSummary()]));

    fireEvent.press(screen.getByRole('tab', { name: 'History' }));

    expect(screen.getByRole('progressbar', { name: 'Loading saved games' })).toBeVisible();
    await flushEffects();
  });

  test('says how to fill an empty history', async () => {
    await launchToTab('History', []);

    expect(screen.getByText('No saved games yet')).toBeVisible();
  });

  test('lists the newest game first', async () => {
    await launchToTab('History', [createUnevenGame(), createSummary()]);

    expect(getGameResults()).toEqual(['Even game', 'Uneven by 4:00']);
  });

  test('shows a game that is saved after the list was loaded', async () => {
    await launchToTab('History', [createUnevenGame()]);

    await act(() => saveGame(createSummary()));

    expect(getGameResults()).toEqual(['Even game', 'Uneven by 4:00']);
  });

  test('renders only the first of 1,000 games', async () => {
    const game = createSummary();
    const games = Array.from({ length: 1000 }, (_, index) => ({ ...game, id: `game-${index}` }));

    await launchToTab('History', games);

    expect(getGameResults()).toHaveLength(9);
  });

  test('opens a game’s summary', async () => {
    await launchToTab('History', [createUnevenGame()]);

    await pressButton(GAME_ROW_LABEL);

    expect(screen.getByLabelText('Kai, played 0:00, 2:30 under target')).toBeVisible();
  });

  test('keeps a game whose deletion is cancelled', async () => {
    await launchToTab('History', [createSummary()]);

    await pressButton(/^Delete the game of/);
    await pressButton('Cancel');

    expect(getGameResults()).toEqual(['Even game']);
  });

  test('removes a deleted game from storage', async () => {
    await launchToTab('History', [createSummary()]);

    await pressButton(/^Delete the game of/);
    await pressButton('Delete game');

    expect(await listStoredKeys('savedGame:')).toEqual([]);
  });

  test('returns to the remaining games after deleting an open one', async () => {
    await launchToTab('History', [createSummary(), createUnevenGame()]);
    await pressButton(/^Uneven by/);

    await pressButton('Delete from history');
    await pressButton('Delete game');

    expect(getGameResults()).toEqual(['Even game']);
  });

  test('shows an error after a failed read', async () => {
    failStorage('getItem', 'savedGame:');

    await launchToTab('History', [createSummary()]);

    expect(screen.getByText('Couldn’t open your games')).toBeVisible();
  });

  test('"Try again" recovers from a failed read', async () => {
    failStorage('getItem', 'savedGame:');
    await launchToTab('History', [createSummary()]);
    restoreStorage();

    await pressButton('Try again');

    expect(getGameResults()).toEqual(['Even game']);
  });

  test('one unreadable game does not hide the others', async () => {
    failStorage('getItem', 'savedGame:team-1:week-1');

    await launchToTab('History', [createSummary(), createUnevenGame()]);

    expect(screen.getByText('Couldn’t open 1 game')).toBeVisible();
    expect(getGameResults()).toEqual(['Even game']);
  });
});

describe('Season tab', () => {
  test('says how to start a season', async () => {
    await launchToTab('Season', []);

    expect(screen.getByText('Your season starts here')).toBeVisible();
  });

  test('shows each player’s games, minutes and deviation', async () => {
    await launchToTab('Season', [createSummary(), createUnevenGame()]);

    expect(screen.getByLabelText('Ava, 2 games, 29 min, 1:30 ahead')).toBeVisible();
  });

  test.each([
    ['Nobody is behind', createSummary],
    ['Kai is 2:30 behind', createUnevenGame],
  ])('the headline reads "%s"', async (name, createGame) => {
    await launchToTab('Season', [createGame()]);

    expect(screen.getByRole('heading', { name })).toBeVisible();
  });

  test('tapping a player shows their trend', async () => {
    await launchToTab('Season', [createUnevenGame()]);

    await pressButton(/^Ava, 1 game/);

    expect(screen.getByRole('heading', { name: 'Ava is 1:30 ahead' })).toBeVisible();
  });
});
