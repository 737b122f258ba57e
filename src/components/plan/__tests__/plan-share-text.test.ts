import { createReadyGame, NOW_MS } from '@tests/support/game-builders';
import { createDisruptedGame } from '@tests/support/history-builders';

import { formatPlanShareText } from '../plan-share-text';

const SMALL_GAME = { playerCount: 3, onFieldCount: 3, hasKeeper: true, lengthSec: 1800 };

function getLines(game) {
  return formatPlanShareText(game, NOW_MS).split('\n');
}

test('lists the result, the starting lineup, each pair and the break', () => {
  expect(getLines(createReadyGame(SMALL_GAME))).toEqual([
    'Harbour Hawks · Rotation plan',
    '2 halves of 15:00. 1 sub every 10:00.',
    'Everyone plays 20:00.',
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
  expect(getLines(createReadyGame({ ...SMALL_GAME, countDown: true }))).toContain(
    '1st half, 5:00 left',
  );
});

test('lists a keeper swap and a rotation at half time under one heading', () => {
  const options = { playerCount: 3, onFieldCount: 2, hasKeeper: true, plannedKeeperId: 'mia' };

  expect(getLines(createReadyGame(options)).slice(-4)).toEqual([
    '',
    'Half time',
    '• Mia in goal for Sam',
    '• Noah on for Ava',
  ]);
});

test('lists each player’s minutes if they differ', () => {
  const game = createReadyGame({ ...SMALL_GAME, planMode: 'breaksOnly' });

  expect(getLines(game).slice(-4)).toEqual([
    'Projected minutes',
    '• Ava 15:00',
    '• Noah 30:00',
    '• Mia 15:00',
  ]);
});

describe('during a game', () => {
  test('omits a rotation that is done', () => {
    expect(getLines(createDisruptedGame())).not.toContain('5:00');
  });

  test('lists an injured player as out', () => {
    expect(getLines(createDisruptedGame())).toContain('Out: Ava');
  });
});
