import { createReadyGame, createRunningGame } from '@tests/support/game-builders';
import { START_TIME_MS } from '@tests/support/stored-data';

import { expect, test } from '../support/fixtures';
import { launchWithGame } from '../support/game';

test('settings @layout', async ({ app, page }) => {
  await app.launch({ path: '/?notifications=denied' });
  await app.pressButton('Settings');
  await app.captureScreen('settings-notifications-denied', 'Lock-screen warnings');

  await page.getByRole('button', { name: 'Privacy' }).scrollIntoViewIfNeeded();
  await app.captureScreen('settings-footer', /Version \d/);
});

test('settings with sound off', async ({ app }) => {
  await app.launch();
  await app.pressButton('Settings');
  await app.pressControl('switch', 'Sound');
  await app.pressButton('Test the warning');
  await app.captureScreen('settings-sound-off', 'Sound is off');
});

test('notification permission', async ({ app }) => {
  await launchWithGame(app, createReadyGame(), '/?notifications=requestable');
  await app.captureScreen('game-notification-explanation', 'Allow notifications');

  await app.pressButton('Start');
  await app.captureScreen('game-notification-prompt', 'Allow notifications');
});

test('notification hint @layout', async ({ app, page }) => {
  const game = createRunningGame({ elapsedSec: 12, nowMs: START_TIME_MS });
  await launchWithGame(app, game, '/?notifications=denied');
  await app.captureScreen('game-notification-hint', 'Notifications are off');

  await expect(page.getByTestId('rotation-card-upcoming')).toBeInViewport({ ratio: 1 });
});

test('warning on another screen', async ({ app }) => {
  const game = createRunningGame({ elapsedSec: 265, nowMs: START_TIME_MS });
  await launchWithGame(app, game);
  await app.pressButton('Back');
  await app.pressButton('Settings');
  await app.advanceTime(5);
  await app.captureScreen('settings-warning-toast', 'Open game');
});
