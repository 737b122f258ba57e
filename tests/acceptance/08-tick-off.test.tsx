import { screen } from '@testing-library/react-native';

import { advanceTime, pressButton } from '@tests/support/app-driver';
import { createRunningGame } from '@tests/support/game-builders';
import { chooseMenuItem, getPlayerNames, launchGame } from '@tests/support/game-driver';

describe('acceptance check 8: tick-off', () => {
  beforeEach(async () => {
    await launchGame(createRunningGame, { elapsedSec: 298 });
    await advanceTime(2);
    await pressButton('Subs done');
  });

  test('swaps field and bench as planned', () => {
    expect(getPlayerNames('on the field')).toEqual(['Leo', 'Zoe', 'Kai', 'Isla', 'Finn']);
    expect(getPlayerNames('on the bench')).toEqual(['Ava', 'Noah', 'Mia']);
  });

  test('shows the rotation as done', async () => {
    await chooseMenuItem('View plan');

    expect(screen.getByLabelText(/^Rotation 1 at 5:00, done:/)).toBeOnTheScreen();
  });
});
