import { screen } from '@testing-library/react-native';

import { advanceTime, pressButton } from '@tests/support/app-driver';
import {
  createFullTimeGame,
  createReadyGame,
  createRunningGame,
} from '@tests/support/game-builders';
import { chooseMenuItem, getClock, launchGame } from '@tests/support/game-driver';

describe('ending a game', () => {
  test('opens the summary at full time', async () => {
    await launchGame(createFullTimeGame);
    await pressButton('End game');

    await pressButton('End game');

    expect(screen.getByLabelText(/^Ava, played 25:00/)).toBeOnTheScreen();
  });

  test('warns of the time that is left', async () => {
    await launchGame(createRunningGame, { elapsedSec: 120 });

    await chooseMenuItem('End game');

    expect(screen.getByText(/There’s still 38:00 to play/)).toBeOnTheScreen();
  });

  test('leaves the clock running when it is declined', async () => {
    await launchGame(createRunningGame, { elapsedSec: 120 });
    await chooseMenuItem('End game');

    await pressButton('Keep playing');
    await advanceTime(2);

    expect(getClock()).toHaveTextContent('2:02');
  });

  test('cancels a game that has not started', async () => {
    await launchGame(createReadyGame);
    await chooseMenuItem('Cancel game');

    await pressButton('Cancel game');

    expect(screen.getByRole('button', { name: 'Settings' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Back to the game' })).not.toBeOnTheScreen();
  });
});

test('"Open game" from the plan keeps a rehearsal running', async () => {
  await launchGame(createReadyGame);
  await pressButton('Rehearse ×10');
  await chooseMenuItem('View plan');
  await advanceTime(27);

  await pressButton('Open game');

  expect(getClock()).toHaveTextContent('4:30');
});

describe('the live game card', () => {
  test('counts down to the next subs', async () => {
    await launchGame(createRunningGame, { elapsedSec: 138 });
    await pressButton('Back');

    await advanceTime(2);

    expect(screen.getByText('Next subs in 2:40')).toBeOnTheScreen();
  });

  test('returns to the game', async () => {
    await launchGame(createRunningGame, { elapsedSec: 140 });
    await pressButton('Back');

    await pressButton('Back to the game');

    expect(getClock()).toHaveTextContent('2:20');
  });

  test('returns to an unsaved summary', async () => {
    await launchGame(createFullTimeGame);
    await pressButton('End game');
    await pressButton('End game');
    await pressButton('Back');

    await pressButton('Open the summary');

    expect(screen.getByRole('button', { name: 'Save to history' })).toBeOnTheScreen();
  });
});
