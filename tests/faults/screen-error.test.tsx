import { screen } from '@testing-library/react-native';

import { pressButton, suspendApp } from '@tests/support/app-driver';
import { createRunningGame } from '@tests/support/game-builders';
import { chooseMenuItem, getClock, launchGame } from '@tests/support/game-driver';

jest.mock('@/game/components/GamePlanScreen', () => ({
  GamePlanScreen() {
    throw new Error('Simulated render error');
  },
}));

describe('when a screen throws during a game', () => {
  beforeEach(async () => {
    await launchGame(createRunningGame, { elapsedSec: 120 });
    // React logs every error that a boundary catches.
    console.error.mockImplementation(() => {});
    await chooseMenuItem('View plan');
  });

  test('the error screen is shown', () => {
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  });

  test('"Back to the game" opens a clock that has kept running', async () => {
    await suspendApp(30);

    await pressButton('Back to the game');

    expect(getClock()).toHaveTextContent('2:30');
  });

  test('a confirmed discard opens Teams without the game', async () => {
    await pressButton(/Discard the game/);

    await pressButton('Discard game');

    expect(screen.getByText('Create your first team')).toBeOnTheScreen();
  });
});
