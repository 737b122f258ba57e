import {
  createFullTimeGame,
  createHalfTimeGame,
  createPausedGame,
  createPlayer,
  createReadyGame,
  createRunningGame,
} from '@tests/support/game-builders';

import { test } from '../support/fixtures';
import { chooseMenuItem, LARGE_GAME_OPTIONS, launchGame } from '../support/game';

const FULL_NAMES = [
  'Charlotte Wilson',
  'Charlotte Brown',
  'Ben Okafor',
  'Isabella Rossi',
  'Mary Jane',
  'Jack Nguyen',
  'Christopher Lee',
  'Mia Papadopoulos',
  'Harrison Ford-Smith',
];

test('before kick-off and rehearsal', async ({ app }) => {
  await launchGame(app, createReadyGame);
  await app.captureScreen('game-ready', 'Ready to start');
  await chooseMenuItem(app, 'Cancel game');
  await app.captureScreen('game-cancel', 'Cancel this game?');
  await app.pressButton('Keep the game');
  await app.pressButton('Rehearse ×10');
  await app.advanceTime(12);
  await app.captureScreen('game-rehearsal', '2:00');
  await app.advanceTime(20);
  await app.captureScreen('game-rehearsal-stopped', 'End rehearsal');
});

test('a rotation from running to overdue', async ({ app }) => {
  await launchGame(app, createRunningGame, { elapsedSec: 740 });
  await app.captureScreen('game-running', '12:20');
  await app.advanceTime(136);
  await app.captureScreen('game-warning', 'Prepare subs');
  await app.advanceTime(26);
  await app.captureScreen('game-due', 'Make the subs');
  await app.advanceTime(78);
  await app.captureScreen('game-overdue', 'Subs overdue');
  await app.pressButton('Subs done');
  await app.captureScreen('game-late-tick-off', 'It happened on time');
});

test('paused and fast-forward @layout', async ({ app }) => {
  await launchGame(app, createPausedGame, { elapsedSec: 740, unavailableCount: 1 });
  await app.captureScreen('game-paused', 'Resume');
  await app.pressButton('Fast-forward ×10');
  await app.advanceTime(4);
  await app.captureScreen('game-fast-forward', '13:00');
});

test('half time @layout', async ({ app }) => {
  await launchGame(app, createHalfTimeGame);
  await app.advanceTime(48);
  await app.pressButton(/^Ava, Ends on/);
  await app.captureScreen('game-keeper-sheet', 'Put Ava in goal');
  await app.pressButton('Close');
  await app.captureScreen('game-break-subs', 'Half-time subs');
  await app.pressButton('Subs done');
  await app.advanceTime(10);
  await app.captureScreen('game-break', '2nd half is next');
});

test('player sheets', async ({ app }) => {
  await launchGame(app, createRunningGame, { elapsedSec: 740, unavailableCount: 1 });
  await app.pressButton(/^Ava,/);
  await app.captureScreen('game-player-sheet', 'This stint');
  await app.pressButton('Sub off now');
  await app.captureScreen('game-unplanned-sub', 'Who goes on for Ava?');
  await app.pressButton('Close');
  await app.pressButton(/^Sam,/);
  await app.pressButton('Injured');
  await app.captureScreen('game-injured-keeper', 'Who goes in goal?');
  await app.pressButton(/^Ava, Ends on/);
  await app.captureScreen('game-after-injury', 'Sam is injured');
  await app.advanceTime(10);
  await app.pressButton(/^Ruby,/);
  await app.captureScreen('game-late-arrival', 'Ruby has arrived');
  await app.pressButton('Close');
  await app.captureScreen('game-not-playing', 'Not here');
  await chooseMenuItem(app, 'Late or returning player');
  await app.captureScreen('game-arrival-sheet', 'Who’s ready to play?');
});

test('menu sheets @layout', async ({ app }) => {
  await launchGame(app, createRunningGame, {
    elapsedSec: 940,
    breaks: 'quarters',
    countDown: true,
  });
  await app.pressButton('Game menu');
  await app.captureScreen('game-menu', 'View plan');
  await app.pressButton('Change the next subs');
  await app.captureScreen('game-change-subs', 'Skip this rotation');
  await app.pressButton('Close');
  await chooseMenuItem(app, 'End period now');
  await app.captureScreen('game-end-period', 'End Q2 now?');
  await app.pressButton('Close');
  await chooseMenuItem(app, 'End game');
  await app.captureScreen('game-end-game', 'End the game?');
  await app.pressButton('Close');
  await chooseMenuItem(app, 'Set clock');
  await app.enterText('Clock, minutes', '8');
  await app.captureScreen('game-set-clock', 'Set the clock');
  await app.pressButton('Set clock');
  await app.captureScreen('game-set-clock-confirmation', 'Move the subs back too?');
});

test('catch-up', async ({ app }) => {
  await launchGame(app, createRunningGame, { elapsedSec: 960, followsPlan: false });
  await app.captureScreen('game-catch-up', 'Did these subs happen?');
});

test('no bench and playing short', async ({ app }) => {
  await launchGame(app, createRunningGame, { elapsedSec: 740, playerCount: 5 });
  await app.captureScreen('game-no-bench', 'No bench players');
  await app.pressButton(/^Mia,/);
  await app.pressButton('Injured');
  await app.captureScreen('game-playing-short', 'Playing short');
});

test('no more rotations', async ({ app }) => {
  await launchGame(app, createRunningGame, { elapsedSec: 2210 });
  await app.captureScreen('game-no-more-rotations', 'No more subs');
  await chooseMenuItem(app, 'Bench display');
  await app.captureScreen('bench-display-no-more-rotations', 'Tick off automatically');
});

test('full time', async ({ app }) => {
  await launchGame(app, createFullTimeGame);
  await app.captureScreen('game-full-time', 'End game');
});

test('bench display @layout', async ({ app }) => {
  await launchGame(app, createRunningGame, { elapsedSec: 740 });
  await chooseMenuItem(app, 'Bench display');
  await app.captureScreen('bench-display-running', 'Tick off automatically');
  await app.advanceTime(136);
  await app.captureScreen('bench-display-warning', 'Prepare subs');
  await app.pressControl('switch', 'Tick off automatically');
  await app.advanceTime(28);
  await app.captureScreen('bench-display-automatic', 'Ticked off for you');
});

test('bench display with one overdue pair', async ({ app }) => {
  await launchGame(app, createRunningGame, { elapsedSec: 440, playerCount: 6, followsPlan: false });
  await chooseMenuItem(app, 'Bench display');
  await app.captureScreen('bench-display-overdue', 'Tick off automatically');
});

test('full names @layout', async ({ app }) => {
  const players = FULL_NAMES.map((name, index) =>
    createPlayer(name, { number: index + 7, position: index < 6 ? 'field' : 'bench' }),
  );
  await launchGame(app, createRunningGame, { elapsedSec: 140, players });
  await app.captureScreen('game-full-names', 'Charlotte W');
  await chooseMenuItem(app, 'Bench display');
  await app.captureScreen('bench-display-full-names', 'Tick off automatically');
});

test('seven pairs, long names and a four-hour clock @layout', async ({ app }) => {
  await launchGame(app, createRunningGame, { ...LARGE_GAME_OPTIONS, elapsedSec: 13_580 });
  await app.captureScreen('game-large-squad', '226:20');
  await app.advanceTime(100);
  await app.captureScreen('game-large-squad-overdue', 'It happened on time');
  await chooseMenuItem(app, 'Bench display');
  await app.captureScreen('bench-display-large-squad', 'Tick off automatically');
});
