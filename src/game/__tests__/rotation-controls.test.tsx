import { screen } from '@testing-library/react-native';

import { advanceTime, pressButton, suspendApp } from '@tests/support/app-driver';
import { createPausedGame, createRunningGame } from '@tests/support/game-builders';
import {
  chooseMenuItem,
  getPlayerNames,
  getPlayerTile,
  getToast,
  launchGame,
} from '@tests/support/game-driver';

describe('the next rotation', () => {
  test.each([
    [269, /^Next subs, 0:31/],
    [270, /^Prepare subs, 0:30/],
    [300, /^Make the subs, Now/],
    [380, /^Subs overdue, \+1:20/],
  ])('at %i s matches %s', async (elapsedSec, expectedLabel) => {
    await launchGame(createRunningGame, { elapsedSec });

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  test('names its pairs', async () => {
    await launchGame(createRunningGame);

    expect(
      screen.getByLabelText(/Kai on for Ava. Isla on for Noah. Finn on for Mia.$/),
    ).toBeOnTheScreen();
  });

  test('is replaced by "No more subs" after the last rotation', async () => {
    await launchGame(createRunningGame, { elapsedSec: 2200, followsPlan: true });

    expect(screen.getByText('No more subs')).toBeOnTheScreen();
  });

  test('is replaced by "No bench players" without a bench', async () => {
    await launchGame(createRunningGame, { playerCount: 5 });

    expect(screen.getByText('No bench players')).toBeOnTheScreen();
  });
});

describe('tick-off', () => {
  test('applies one rotation for two taps 200 ms apart', async () => {
    await launchGame(createRunningGame, { elapsedSec: 300 });

    await pressButton('Subs done');
    await advanceTime(0.2);
    await pressButton('Subs done');

    expect(screen.getByText('Rotation 2 of 7 · at 10:00')).toBeOnTheScreen();
  });

  test('plays haptic feedback', async () => {
    const { haptics } = await launchGame(createRunningGame, { elapsedSec: 300 });

    await pressButton('Subs done');

    expect(haptics.playFeedback.mock.calls).toEqual([['success']]);
  });

  test('works while paused', async () => {
    await launchGame(createPausedGame, { elapsedSec: 290 });

    await pressButton('Subs done');

    expect(getPlayerTile('Ava')).toHaveAccessibleName(/on the bench, played 4:50/);
  });

  test('states the delay of a late one', async () => {
    await launchGame(createRunningGame, { elapsedSec: 390 });

    await pressButton('Subs done');

    expect(getToast()).toHaveTextContent(/Done 1:30 late/);
  });

  test('offers to move a late one to its due time', async () => {
    await launchGame(createRunningGame, { elapsedSec: 390 });
    await pressButton('Subs done');

    await pressButton('It happened on time');

    expect(getPlayerTile('Ava')).toHaveAccessibleName(/on the bench, played 5:00/);
  });

  test('moves a late one to its due time from the menu', async () => {
    await launchGame(createRunningGame, { elapsedSec: 390 });
    await pressButton('Subs done');

    await chooseMenuItem('The last subs were on time');

    expect(getPlayerTile('Ava')).toHaveAccessibleName(/on the bench, played 5:00/);
  });

  test('records an overdue rotation at its due time from the card', async () => {
    await launchGame(createRunningGame, { elapsedSec: 390 });

    await pressButton('It happened on time');

    expect(getPlayerTile('Kai')).toHaveAccessibleName(/on the field, played 1:30/);
  });
});

describe('undo of a tick-off', () => {
  beforeEach(async () => {
    await launchGame(createRunningGame, { elapsedSec: 300 });
    await pressButton('Subs done');
  });

  test('works from the toast', async () => {
    await pressButton('Undo');

    expect(getPlayerNames('on the bench')).toEqual(['Kai', 'Isla', 'Finn']);
  });

  test('credits the outgoing player with the time since', async () => {
    await suspendApp(120);

    await pressButton('Undo rotation 1');

    expect(getPlayerTile('Ava')).toHaveAccessibleName(/on the field, played 7:00/);
  });

  test('works from the menu while paused', async () => {
    await pressButton('Pause');

    await chooseMenuItem('Undo rotation 1');

    expect(getPlayerNames('on the bench')).toEqual(['Kai', 'Isla', 'Finn']);
  });

  test('is disabled once the next rotation is due', async () => {
    await suspendApp(300);

    expect(screen.getByRole('button', { name: 'Nothing to undo' })).toBeDisabled();
  });
});

describe('changing the next rotation', () => {
  beforeEach(async () => {
    await launchGame(createRunningGame, { elapsedSec: 200 });
    await pressButton(/^Next subs/);
  });

  test('names a different player for one pair', async () => {
    await pressButton('Change Ava, coming off');

    await pressButton(/^Leo, Played/);

    expect(screen.getByLabelText(/at 5:00. Kai on for Leo. Isla on for Noah/)).toBeOnTheScreen();
  });

  test('exchanges partners when the chosen player is in another pair', async () => {
    await pressButton('Change Kai, going on');

    await pressButton(/^Isla, Played/);

    expect(screen.getByLabelText(/Isla on for Ava. Kai on for Noah/)).toBeOnTheScreen();
  });

  test('skips it without changing the lineup', async () => {
    await pressButton('Skip this rotation');

    expect(getToast()).toHaveTextContent(/Rotation 1 skipped/);
    expect(getPlayerNames('on the bench')).toEqual(['Kai', 'Isla', 'Finn']);
  });

  test('is replaced by the catch-up question when rotations pass meanwhile', async () => {
    await suspendApp(500);

    expect(screen.getByText('Did these subs happen?')).toBeOnTheScreen();
  });
});
