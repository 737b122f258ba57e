import { screen } from '@testing-library/react-native';

import { createRunningGame } from '@tests/support/game-builders';
import {
  chooseMenuItem,
  choosePlayerAction,
  getPlayerNames,
  launchGame,
} from '@tests/support/game-driver';

describe('acceptance check 7: injury', () => {
  beforeEach(async () => {
    await launchGame(createRunningGame, { elapsedSec: 420, followsPlan: true });
    await choosePlayerAction('Leo', 'Injured');
  });

  test('sends a bench player on', () => {
    expect(getPlayerNames('on the field')).toEqual(['Ava', 'Zoe', 'Kai', 'Isla', 'Finn']);
  });

  test('excludes the injured player from the remaining rotations', async () => {
    await chooseMenuItem('View plan');

    expect(screen.getAllByLabelText(/^Rotation \d+ at [\d:]+.*Zoe/)).not.toHaveLength(0);
    expect(screen.queryAllByLabelText(/^Rotation \d+ at [\d:]+.*Leo/)).toHaveLength(0);
  });

  test('gives the seven remaining players the same new target', async () => {
    await chooseMenuItem('View plan');

    expect(screen.getAllByLabelText(/, target 27:34/)).toHaveLength(7);
  });
});
