import { screen } from '@testing-library/react-native';

import { advanceTime, pressButton } from '@tests/support/app-driver';
import { createRunningGame } from '@tests/support/game-builders';
import { chooseMenuItem, getPlayerNames, launchGame } from '@tests/support/game-driver';

function queryPlannedRows(playerName) {
  return screen.queryAllByRole('button', { name: new RegExp(`^Rotation .*${playerName}`) });
}

describe('acceptance check 11: keeper swap', () => {
  beforeEach(async () => {
    await launchGame(createRunningGame, { hasKeeper: true, elapsedSec: 1198, followsPlan: true });
    await advanceTime(2);
    await pressButton(/^Ava, Ends on/);
    await pressButton('Put Ava in goal');
  });

  test('puts the outfield player in goal', () => {
    expect(getPlayerNames('in goal')).toEqual(['Ava']);
  });

  test('excludes the new keeper from the second-half rotations', async () => {
    await chooseMenuItem('View plan');

    expect(queryPlannedRows('Ava')).toHaveLength(0);
  });

  test('adds the former keeper to the second-half rotations', async () => {
    await chooseMenuItem('View plan');

    expect(queryPlannedRows('Sam')).not.toHaveLength(0);
  });
});
