import { screen } from '@testing-library/react-native';

import { advanceTime, pressButton, suspendApp } from '@tests/support/app-driver';
import { createRunningGame } from '@tests/support/game-builders';
import {
  chooseMenuItem,
  choosePlayerAction,
  getPlayerNames,
  getPlayerTile,
  getToast,
  launchGame,
} from '@tests/support/game-driver';

const QUESTION = 'Did these subs happen?';

describe('after three rotations pass while the phone is locked', () => {
  beforeEach(async () => {
    await launchGame(createRunningGame);
    await suspendApp(960);
  });

  test('"All happened on time" leaves the plan unchanged', async () => {
    await pressButton('All happened on time');

    expect(screen.getByText('Rotation 4 of 7 · Half time')).toBeOnTheScreen();
  });

  test('"Up to here" records the earlier rotations and skips the rest', async () => {
    await pressButton('Up to here, 5:00');

    expect(getToast()).toHaveTextContent(/1 rotation done on time, 2 skipped/);
    expect(getPlayerTile('Ava')).toHaveAccessibleName(/on the bench, played 5:00/);
  });

  test('"None happened" credits the starting lineup', async () => {
    await pressButton('None happened');

    expect(getPlayerTile('Ava')).toHaveAccessibleName(/on the field, played 16:00/);
  });

  test('a dismissed question stays closed', async () => {
    await pressButton('Close');

    await advanceTime(2);

    expect(screen.queryByText(QUESTION)).not.toBeOnTheScreen();
  });

  test('the main action reopens a dismissed question', async () => {
    await pressButton('Close');

    await pressButton('Catch up');

    expect(screen.getByText(QUESTION)).toBeOnTheScreen();
  });

  test('undoing the answer asks again', async () => {
    await pressButton('None happened');

    await pressButton('Undo');

    expect(screen.getByText(QUESTION)).toBeOnTheScreen();
  });
});

describe('with one overdue rotation', () => {
  beforeEach(() => launchGame(createRunningGame, { elapsedSec: 420 }));

  test('nothing is asked unprompted', () => {
    expect(screen.queryByText(QUESTION)).not.toBeOnTheScreen();
  });

  test('an injury is applied after the answer', async () => {
    await choosePlayerAction('Kai', 'Injured');

    await pressButton('It happened on time');

    expect(getPlayerTile('Kai')).toHaveAccessibleName('Kai, injured, played 2:00');
  });

  test('closing the question abandons the injury', async () => {
    await choosePlayerAction('Kai', 'Injured');

    await pressButton('Close');

    expect(getPlayerNames('on the bench')).toEqual(['Kai', 'Isla', 'Finn']);
  });

  test('an unplanned sub is chosen from the lineup after the answer', async () => {
    await choosePlayerAction('Leo', 'Sub off now');

    await pressButton('It happened on time');

    expect(screen.getByRole('button', { name: 'Ava, Played 5:00' })).toBeOnTheScreen();
  });

  test('an unplanned sub is dropped when the answer has already moved the player', async () => {
    await choosePlayerAction('Ava', 'Sub off now');

    await pressButton('It happened on time');

    expect(screen.queryByText(/^Who .* for Ava/)).not.toBeOnTheScreen();
  });

  test('the warning for the following rotation opens the question', async () => {
    await suspendApp(155);

    expect(screen.getByText(QUESTION)).toBeOnTheScreen();
  });

  test('ending the game counts the answer in the summary', async () => {
    await chooseMenuItem('End game');
    await pressButton('It happened on time');

    await pressButton('End game');

    expect(screen.getByLabelText(/^Kai, played 2:00/)).toBeOnTheScreen();
  });
});
