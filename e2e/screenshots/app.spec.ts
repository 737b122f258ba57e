import { createRunningGame } from '@tests/support/game-builders';
import { START_TIME_MS } from '@tests/support/stored-data';

import { test } from '../support/fixtures';
import { launchWithGame } from '../support/game';

const game = createRunningGame({ elapsedSec: 140, nowMs: START_TIME_MS });

test('splash', async ({ app, page }) => {
  await page.addInitScript(() => {
    Storage.prototype.getItem = () => new Promise(() => {});
  });
  await page.goto('/');
  await page.getByTestId('splash').waitFor();
  await app.captureScreen('app-splash');
});

test('unreadable data', async ({ app }) => {
  await app.launch({ storedTexts: { teams: '{"version":1,"da', settings: '{"version":2}' } });
  await app.captureScreen('app-unreadable-data', 'Couldn’t open your teams');
});

test('failed save', async ({ app, page }) => {
  await launchWithGame(app, game);
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('Simulated write failure');
    };
  });
  await app.pressButton('Pause');
  await app.captureScreen('app-failed-save', 'Couldn’t save');
});

test('unexpected error', async ({ app }) => {
  const rotations = game.rotations.map((row) => ({ ...row, onIds: ['unknown-player'] }));
  await launchWithGame(app, { ...game, rotations });
  await app.captureScreen('app-unexpected-error', 'Something went wrong');
});
