import { skipRotation } from '@/game-state';
import { createPausedGame, createReadyGame, NOW_MS } from '@tests/support/game-builders';

import { formatPlanShareText } from '../plan-share-text';

const SMALL_GAME = { playerCount: 3, onFieldCount: 3, hasKeeper: true, lengthSec: 1800 };

function getLines(game) {
  return formatPlanShareText(game, NOW_MS).split('\n');
}

test('lists the result, the starting lineup, each pair and the break', () => {
  expect(getLines(createReadyGame(SMALL_GAME))).toEqual([
    'Harbour Hawks · Rotation plan',
    'Everyone plays 20:00. 1 sub every 10:00.',
    '',
    'Starting: Ava, Noah',
    'In goal: Sam',
    'Bench: Mia',
    '',
    '10:00',
    '• Mia on for Ava',
    '',
    'Half time',
    '',
    '20:00',
    '• Ava on for Noah',
  ]);
});

test('gives the period and the time left when the clock counts down', () => {
  expect(getLines(createReadyGame({ ...SMALL_GAME, countDown: true }))).toContain('1st half 5:00');
});

test('includes a planned keeper change', () => {
  const game = createReadyGame({ hasKeeper: true, plannedKeeperId: 'ava' });

  expect(getLines(game)).toContain('• Ava in goal for Sam');
});

test('marks a skipped rotation', () => {
  const game = skipRotation(createPausedGame({ elapsedSec: 300 }), NOW_MS);

  expect(getLines(game)).toContain('5:00 (skipped)');
});
