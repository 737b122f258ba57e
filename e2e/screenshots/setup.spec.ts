import { createFinishedGame, createRunningGame } from '@tests/support/game-builders';
import { createStoredHistory, createSummary } from '@tests/support/history-builders';
import { createReturningCoachData, TEAM_WITH_KEEPER } from '@tests/support/setup-builders';
import { START_TIME_MS } from '@tests/support/stored-data';

import { test } from '../support/fixtures';
import { dragOverRow, openLineup } from '../support/lineup';
import { LONG_NAMES } from '../support/long-names';

const LARGE_TEAM = {
  names: LONG_NAMES.slice(0, 17),
  hasKeeper: true,
  config: { onFieldCount: 11, lengthSec: 4200 },
};

async function openSetup(app, options) {
  await openLineup(app, options);
  await app.pressButton(/^Change setup/);
}

async function scrollToText(page, text) {
  await page
    .getByText(text, { exact: true })
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

async function waitForPreviews(page) {
  await page.clock.runFor(500);
}

test('game setup for the demo', async ({ app, page }) => {
  await app.launch();
  await app.pressButton('Try the demo');
  await waitForPreviews(page);
  await app.captureScreen('setup-demo', '3 subs every 5:00');

  await app.pressButton('Total length, 40:00');
  await app.enterText('Total length, minutes', '300');
  await app.captureScreen('setup-invalid-value', 'Enter a time from');
});

test('game setup in each plan mode', async ({ app, page }) => {
  await openSetup(app);
  await waitForPreviews(page);
  await app.captureScreen('setup-equal', '3 subs every 5:00');

  await app.pressControl('radio', /^Fewest rotations/);
  await scrollToText(page, 'Warning');
  await app.captureScreen('setup-fewest-rotations', 'Everyone plays 25:00');

  await app.pressControl('radio', /^Custom/);
  await scrollToText(page, 'Warning');
  await app.captureScreen('setup-custom', 'Subs at a time');

  await app.pressButton('Subs at a time, 1');
  await app.enterText('Subs at a time, number', '5');
  await app.pressButton('Done');
  await waitForPreviews(page);
  await app.captureScreen('setup-custom-invalid', 'You have 3 on the bench');
});

test('game setup for breaks only', async ({ app, page }) => {
  const config = { onFieldCount: 7, breaks: 'quarters', planMode: 'breaksOnly' };
  await openSetup(app, { sport: 'Netball', playerCount: 10, config });
  await waitForPreviews(page);
  await app.captureScreen('setup-breaks-only', 'at each break');

  await app.pressControl('radio', 'None');
  await waitForPreviews(page);
  await app.captureScreen('setup-breaks-only-without-breaks', 'This game has no breaks');
});

test('lineup and its sheets', async ({ app, page }) => {
  await openLineup(app, TEAM_WITH_KEEPER);
  await app.captureScreen('lineup-default', 'Stays on');

  await app.pressButton('Ava, Field');
  await app.captureScreen('lineup-player-sheet', 'Swap with');
  await app.pressButton('Move to bench');
  await app.captureScreen('lineup-field-not-full', 'The field isn’t full');

  await app.pressButton(/^Attendance/);
  await app.pressControl('checkbox', 'Mia');
  await app.captureScreen('lineup-attendance', 'Away');
  await app.pressButton('Done');

  await app.pressButton(/^Second-half keeper/);
  await app.captureScreen('lineup-second-half-keeper', 'both keepers');
  await app.pressButton('Finn');
  await scrollToText(page, 'Time in goal counts');
  await app.captureScreen('lineup-unavailable', '2nd half');
});

test('lineup while dragging', async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await openLineup(app, TEAM_WITH_KEEPER);
  await dragOverRow(page, 'kai', 'mia');
  await page.clock.runFor(300);
  await app.captureScreen('lineup-dragging', 'To bench');
});

test('lineup with the keeper on the bench', async ({ app }) => {
  await openLineup(app, TEAM_WITH_KEEPER);
  await app.pressButton(/^Sam, Field/);
  await app.pressButton('Move to bench');
  await app.pressButton('Fill it');
  await app.captureScreen('lineup-keeper-on-bench', 'Sam isn’t in the plan');
});

test('lineup with a second-half keeper whose half in goal is a full share', async ({ app }) => {
  await openLineup(app, { playerCount: 9, hasKeeper: true });
  await app.pressButton(/^Second-half keeper/);
  await app.pressButton('Ava');
  await app.captureScreen('lineup-keeper-benched', 'Ava starts on the bench');

  await app.pressButton(/^Ava, Bench/);
  await app.pressButton(/^Move to field/);
  await app.advanceTime(10);
  await app.captureScreen('lineup-keeper-full-share', 'Start Ava on the bench?');
});

const LINEUP_STATES = [
  ['no-rotating-player', { hasKeeper: true, config: { onFieldCount: 1 } }, 'Nobody on the field'],
  ['playing-short', { playerCount: 4 }, '1 player short'],
  ['too-many-players', { playerCount: 62 }, 'up to 60 players'],
  ['season-order', { storedData: createStoredHistory([createSummary()]) }, 'bench starts'],
];

for (const [stateName, options, expectedText] of LINEUP_STATES) {
  test(`lineup: ${stateName}`, async ({ app }) => {
    await openLineup(app, options);
    await app.captureScreen(`lineup-${stateName}`, expectedText);
  });
}

const ACTIVE_GAME_STATES = [
  ['game-in-progress', createRunningGame({ nowMs: START_TIME_MS }), 'still going'],
  ['unsaved-summary', createFinishedGame(), 'isn’t saved'],
];

for (const [stateName, game, expectedText] of ACTIVE_GAME_STATES) {
  test(`plan: ${stateName}`, async ({ app }) => {
    await app.launch({ storedData: { ...createReturningCoachData(), activeGame: { game } } });
    await app.pressButton('Back');
    await app.pressButton('Open Harbour Hawks');
    await app.pressButton('Set up a game');
    await app.pressButton('Choose lineup');
    await app.pressButton('Build plan');
    await app.pressButton('Start game');
    await app.captureScreen(`plan-${stateName}`, expectedText);
  });
}

test('game setup and lineup of a large team @layout', async ({ app, page }) => {
  await openLineup(app, LARGE_TEAM);
  await app.captureScreen('lineup-large-team', 'Stays on');
  await app.pressButton(/^Attendance/);
  await app.captureScreen('lineup-attendance-large-team', 'Who’s here today?');
  await app.pressButton('Done');

  await app.pressButton(/^Change setup/);
  await waitForPreviews(page);
  await app.captureScreen('setup-large-team', 'Total length');
  await scrollToText(page, 'Warning');
  await app.captureScreen('setup-large-team-rotations', 'Warning');
});
