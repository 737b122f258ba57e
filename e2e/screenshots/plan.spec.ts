import { pauseClock } from '@/game-state';
import {
  createPausedGame,
  createPlayer,
  createPlayers,
  createReadyGame,
  NOW_MS,
} from '@tests/support/game-builders';
import { createDisruptedGame } from '@tests/support/history-builders';
import { createGameWithClosedRotations } from '@tests/support/plan-builders';

import { test } from '../support/fixtures';
import { chooseMenuItem, launchWithGame } from '../support/game';
import { openLineup } from '../support/lineup';
import { LONG_NAMES } from '../support/long-names';

async function openPlan(app, options) {
  await openLineup(app, options);
  await app.pressButton('Build plan');
}

async function openGamePlan(app, game) {
  await launchWithGame(app, game);
  await chooseMenuItem(app, 'View plan');
}

async function scrollToChart(page) {
  await page.getByText('Projected minutes').evaluate((element) => element.scrollIntoView());
}

test('an equal plan and its row editor', async ({ app, page }) => {
  await openPlan(app, { hasKeeper: true, config: { onFieldCount: 6 } });
  await app.captureScreen('plan-equal', 'Tap to edit');

  await app.pressButton(/^Rotation 7 at/);
  await app.pressButton('Increase Time');
  await app.captureScreen('plan-row-editor', 'Save rotation');

  await page
    .getByRole('button', { name: /off, change player$/ })
    .first()
    .click();
  await app.captureScreen('plan-player-picker', 'Who comes off?');
  await app.pressButton('Close');

  await app.pressButton('Time, 35:15');
  await app.enterText('Time, minutes', '12');
  await app.captureScreen('plan-invalid-edit', 'Choose a time after');

  await app.pressButton('Close');
  await app.captureScreen('plan-discard-edit', 'Discard your changes?');
  await app.pressButton('Keep editing');

  await app.enterText('Time, minutes', '37');
  await app.pressButton('Save rotation');
  await app.captureScreen('plan-imbalance', 'Uneven by');

  await scrollToChart(page);
  await app.captureScreen('plan-imbalance-chart', 'In goal');
});

test('a breaks-only plan with a clock that counts down', async ({ app }) => {
  const config = { onFieldCount: 7, breaks: 'quarters', planMode: 'breaksOnly', countDown: true };
  await openPlan(app, { playerCount: 10, config });
  await app.captureScreen('plan-breaks-only', 'Fairest split');
});

test('a plan with quarters and a clock that counts down', async ({ app }) => {
  await openPlan(app, { playerCount: 7, config: { breaks: 'quarters', countDown: true } });
  await app.captureScreen('plan-count-down', 'Tap to edit');

  await app.pressButton(/^Rotation 2 at/);
  await app.captureScreen('plan-count-down-editor', 'Time left');
});

test('a plan without bench players', async ({ app }) => {
  await openPlan(app, { playerCount: 5, hasKeeper: true, config: { onFieldCount: 6 } });
  await app.captureScreen('plan-no-bench', 'No bench players');
});

test('a plan with a non-rotating player on the bench', async ({ app, page }) => {
  const players = [
    ...createPlayers({ hasKeeper: true }),
    createPlayer('Gus', { nonRotating: true }),
  ];
  await openGamePlan(app, createReadyGame({ players, onFieldCount: 6 }));
  await app.captureScreen('plan-reserve', 'Gus isn’t in the plan');

  await scrollToChart(page);
  await app.captureScreen('plan-reserve-chart', 'Not rotating');
});

test('a plan with a keeper for each half', async ({ app }) => {
  await openGamePlan(app, createReadyGame({ hasKeeper: true, plannedKeeperId: 'ava' }));
  await app.captureScreen('plan-keeper-change', 'Ava goes in goal');
});

test('a plan with done, late and skipped rows', async ({ app }) => {
  await openGamePlan(app, createGameWithClosedRotations());
  await app.captureScreen('plan-mid-game', 'Skipped');
});

test('a plan late in the game, with an overdue row and longer names', async ({ app }) => {
  const names = [
    'Charlotte',
    'Oliver',
    'Amelia',
    'Mateo',
    'Harriet',
    'Tommy B',
    'Priya',
    'Lachlan',
  ];
  const game = createPausedGame({ names, elapsedSec: 1700, followsPlan: true });
  await openGamePlan(app, { ...game, elapsedSec: 1830 });
  await app.captureScreen('plan-overdue', 'Show 3 earlier');
});

test('a plan after an injury and a late arrival', async ({ app, page }) => {
  await openGamePlan(app, pauseClock(createDisruptedGame({ hasKeeper: true }), NOW_MS));
  await app.captureScreen('plan-injury-late-arrival', 'Players get');

  await scrollToChart(page);
  await app.captureScreen('plan-injury-late-arrival-chart', 'Still to play');
});

test('a plan with 7 pairs of long names @layout', async ({ app }) => {
  await openPlan(app, { names: LONG_NAMES, config: { onFieldCount: 11, lengthSec: 14_340 } });
  await app.captureScreen('plan-large-squad', 'Tap to edit');

  await app.pressButton(/^Rotation 1 at/);
  await app.captureScreen('plan-large-squad-editor', 'Save rotation');
  await app.pressButton('Close');

  await app.pressControl('tab', 'Minutes');
  await app.captureScreen('plan-large-squad-minutes', 'Projected minutes');
});
