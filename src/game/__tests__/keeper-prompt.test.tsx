import { screen } from '@testing-library/react-native';

import { advanceTime, pressButton } from '@tests/support/app-driver';
import { createHalfTimeGame, createRunningGame } from '@tests/support/game-builders';
import { chooseMenuItem, launchGame } from '@tests/support/game-driver';

test('stays closed on the bench display after it was dismissed on Game', async () => {
  await launchGame(createHalfTimeGame, { hasKeeper: true });
  await pressButton('Close');

  await chooseMenuItem('Bench display');

  expect(screen.queryByText('Swap the keeper?')).not.toBeOnTheScreen();
});

test('stays closed on Game after it was dismissed on the bench display', async () => {
  await launchGame(createRunningGame, { elapsedSec: 1198, hasKeeper: true, followsPlan: true });
  await chooseMenuItem('Bench display');
  await advanceTime(3);
  await pressButton('Close');

  await pressButton('Close bench display');

  expect(screen.queryByText('Swap the keeper?')).not.toBeOnTheScreen();
});
