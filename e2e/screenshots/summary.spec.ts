import { createFinishedGame } from '@tests/support/game-builders';
import { createDisruptedGame, finishGame, NETBALL_OPTIONS } from '@tests/support/history-builders';

import { test } from '../support/fixtures';
import { launchWithGame } from '../support/game';
import { LONG_NAMES } from '../support/long-names';

test('summary of an even game, discarded or saved', async ({ app }) => {
  await launchWithGame(app, createFinishedGame({ hasKeeper: true }));
  await app.captureScreen('summary-even', 'Everyone got a fair go');

  await app.pressButton('Discard');
  await app.captureScreen('summary-discard', 'Discard this game?');

  await app.pressButton('Cancel');
  await app.pressButton('Save to history');
  await app.captureScreen('summary-saved', 'Saved to history');
});

test('summary of an uneven game', async ({ app }) => {
  await launchWithGame(app, createFinishedGame(NETBALL_OPTIONS));
  await app.captureScreen('summary-uneven', 'got less time');
});

test('summary with an injury and a late arrival', async ({ app }) => {
  await launchWithGame(app, finishGame(createDisruptedGame()));
  await app.captureScreen('summary-injury-late-arrival', 'Ava got injured');
});

test('summary with two keepers', async ({ app }) => {
  await launchWithGame(app, createFinishedGame({ hasKeeper: true, plannedKeeperId: 'ava' }));
  await app.captureScreen('summary-two-keepers', 'In goal');
});

test('summary of a game that ended early', async ({ app }) => {
  await launchWithGame(app, createFinishedGame({ elapsedSec: 1630, hasKeeper: true }));
  await app.captureScreen('summary-ended-early', 'Ended early');
});

test('summary of a large squad @layout', async ({ app }) => {
  const game = createDisruptedGame({ names: LONG_NAMES, onFieldCount: 11, lengthSec: 14_400 });
  await launchWithGame(app, finishGame(game));
  await app.captureScreen('summary-large-squad', 'Minutes played');
});
