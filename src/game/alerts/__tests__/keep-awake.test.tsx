import { openSettingsFromGame } from '@tests/support/alert-driver';
import { advanceTime, launchApp, setSwitch } from '@tests/support/app-driver';
import {
  createHalfTimeGame,
  createPausedGame,
  createReadyGame,
  createRunningGame,
} from '@tests/support/game-builders';
import { launchGame } from '@tests/support/game-driver';

test('keep-awake is off without a game', async () => {
  const { keepAwake } = await launchApp();

  expect(keepAwake.isEnabled()).toBe(false);
});

test.each([
  [false, 'before kick-off', createReadyGame],
  [true, 'while the clock runs', createRunningGame],
  [true, 'while the clock is paused', createPausedGame],
  [true, 'in a break', createHalfTimeGame],
])('keep-awake is %s %s', async (expected, _, createGame) => {
  const { keepAwake } = await launchGame(createGame);

  expect(keepAwake.isEnabled()).toBe(expected);
});

test('full time releases keep-awake', async () => {
  const { keepAwake } = await launchGame(createRunningGame, {
    elapsedSec: 2399,
    followsPlan: true,
  });

  await advanceTime(1);

  expect(keepAwake.isEnabled()).toBe(false);
});

test('switching the setting off releases keep-awake during a game', async () => {
  const { keepAwake } = await launchGame(createRunningGame);
  await openSettingsFromGame();

  await setSwitch('Keep screen awake', false);

  expect(keepAwake.isEnabled()).toBe(false);
});
