import { act, fireEvent, screen } from '@testing-library/react-native';

import { clearActiveGame, useGameStore } from '@/game';
import { deleteTeam } from '@/team';
import { deletePlayer } from '@/team/player-actions';
import {
  flushEffects,
  launchApp,
  pressButton,
  pressControl,
  relaunchApp,
} from '@tests/support/app-driver';
import {
  createFinishedGame,
  createPausedGame,
  createReadyGame,
  SEC_PER_WEEK,
} from '@tests/support/game-builders';
import { getActiveGame } from '@tests/support/game-driver';
import { createReturningCoachData } from '@tests/support/setup-builders';
import { dragPlayer, getLineupNames, launchToLineup } from '@tests/support/setup-driver';

import { useDraftStore } from '../draft-store';

async function pressButtons(...names) {
  for (const name of names) await pressButton(name);
}

describe('a manual edit', () => {
  beforeEach(async () => {
    await launchToLineup();
    await pressButtons('Build plan', /^Rotation 1 at 5:00/, 'Increase Time', 'Save rotation');
  });

  test('is kept after going back without changing anything', async () => {
    await pressButtons('Back', 'Back', 'Choose lineup', 'Build plan');

    expect(screen.getByLabelText(/^Rotation 1 at 5:15/)).toBeOnTheScreen();
  });

  test('is kept after a relaunch', async () => {
    await relaunchApp();
    await pressButtons('Play Harbour Hawks', 'Build plan');

    expect(screen.getByLabelText(/^Rotation 1 at 5:15/)).toBeOnTheScreen();
  });

  test('is kept when the clock direction changes', async () => {
    await pressButtons('Back', 'Back');
    await pressControl('radio', 'Count down');
    await pressButtons('Choose lineup', 'Build plan');

    expect(screen.getByLabelText(/^Rotation 1 at 1st half 14:45/)).toBeOnTheScreen();
  });

  test('is dropped with a notice when the lineup changes', async () => {
    await pressButton('Back');
    await dragPlayer('kai', -190);
    await pressButton('Build plan');

    expect(screen.getByLabelText(/^Rotation 1 at 5:00/)).toBeOnTheScreen();
    expect(screen.getByText('Plan rebuilt without your edits')).toBeOnTheScreen();
  });

  test('is discarded by Reset to automatic', async () => {
    await pressButtons('Reset to automatic', 'Reset plan');

    expect(screen.getByLabelText(/^Rotation 1 at 5:00/)).toBeOnTheScreen();
  });

  test('is part of the started game', async () => {
    await pressButton('Start game');

    expect(getActiveGame().rotations[0]).toMatchObject({ dueSec: 315, manual: true });
  });
});

describe('an absence', () => {
  beforeEach(async () => {
    await launchToLineup();
    await dragPlayer('finn', 90);
  });

  test('survives a relaunch', async () => {
    await relaunchApp();
    await pressButton('Play Harbour Hawks');

    expect(getLineupNames('Unavailable')).toEqual(['Finn']);
  });

  test('is kept a week later, with a prompt to check it', async () => {
    await relaunchApp({ afterSec: SEC_PER_WEEK });
    await pressButton('Play Harbour Hawks');

    expect(screen.getByText('Is Finn still away?')).toBeOnTheScreen();
  });

  test('survives a change of the roster', async () => {
    await act(async () => deletePlayer('team-1', 'ava'));

    expect(getLineupNames('Bench')).toEqual(['Isla']);
  });

  test('survives a game that is discarded before kick-off', async () => {
    await pressButtons('Build plan', 'Start game', 'Back');
    act(clearActiveGame);
    await pressButton('Play Harbour Hawks');

    expect(getLineupNames('Unavailable')).toEqual(['Finn']);
  });

  test('is deleted with the team', async () => {
    await pressButtons('Back', 'Back');

    await act(async () => deleteTeam('team-1'));

    expect(useDraftStore.getState().drafts).toEqual([]);
  });

  test('is forgotten after kick-off', async () => {
    await pressButtons('Build plan', 'Start game', 'Start');
    await act(async () => clearActiveGame());
    await relaunchApp();
    await pressButton('Play Harbour Hawks');

    expect(getLineupNames('Bench')).toEqual(['Kai', 'Isla', 'Finn']);
  });
});

test('a double tap on Start game creates one game', async () => {
  await launchToLineup();
  await pressButton('Build plan');
  const button = screen.getByRole('button', { name: 'Start game' });
  const gameListener = jest.fn();
  const unsubscribe = useGameStore.subscribe(gameListener);

  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await flushEffects();
  unsubscribe();

  expect(gameListener).toHaveBeenCalledTimes(1);
});

describe('Start game with an active game', () => {
  async function startSecondGame(createActiveGame) {
    const storedData = { activeGame: { game: createActiveGame({ id: 'first-game' }) } };
    await launchApp({ storedData: createReturningCoachData({ storedData }) });
    await pressButtons('Back', 'Open Demo team', 'Set up a game');
    await pressButtons('Choose lineup', 'Build plan', 'Start game');
  }

  test.each([
    ['Replace the waiting game?', createReadyGame],
    ['A game is still going', createPausedGame],
    ['Your last game isn’t saved', createFinishedGame],
  ])('shows "%s" and replaces nothing', async (expectedTitle, createActiveGame) => {
    await startSecondGame(createActiveGame);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(getActiveGame().id).toBe('first-game');
  });

  test('leads to the unsaved summary', async () => {
    await startSecondGame(createFinishedGame);

    await pressButton('Open the summary');

    expect(screen.getByRole('button', { name: 'Save to history' })).toBeOnTheScreen();
  });

  test('replaces it after a confirmation', async () => {
    await startSecondGame(createPausedGame);

    await pressButton('Discard it and start this one');

    expect(getActiveGame()).toMatchObject({ teamId: 'demo', state: 'ready' });
  });
});
