import { completeRotation, markPlayerAvailable, markPlayerOut } from '@/game-state';
import { createPlayer, createRunningGame, NOW_MS } from '@tests/support/game-builders';

import { formatGameChange } from '../change-text';

function injureAva(game) {
  return markPlayerOut(game, { playerId: 'ava', reason: 'injured' }, NOW_MS);
}

test('counts the players of a rotation with several pairs', () => {
  const game = createRunningGame({ elapsedSec: 300 });

  expect(formatGameChange(game, completeRotation(game, NOW_MS))).toBe(
    '3 on, 3 off. Next subs at 10:00.',
  );
});

test('gives the next due time in the direction of the clock', () => {
  const game = createRunningGame({ elapsedSec: 600, followsPlan: true, countDown: true });

  expect(formatGameChange(game, completeRotation(game, NOW_MS))).toContain(
    'Next subs at 1st half 5:00.',
  );
});

test('says that the team is playing short', () => {
  const game = createRunningGame({ elapsedSec: 60, playerCount: 5 });

  expect(formatGameChange(game, injureAva(game))).toBe('You’re playing short.');
});

test('names a player who goes on with nobody off', () => {
  const game = injureAva(createRunningGame({ elapsedSec: 60, playerCount: 5 }));

  expect(formatGameChange(game, markPlayerAvailable(game, 'ava', NOW_MS))).toContain(
    'Ava goes on.',
  );
});

test('adds the shirt number to duplicate names', () => {
  const players = [
    createPlayer('Ava', { position: 'field' }),
    createPlayer('Ava', { id: 'ava-2', number: 9 }),
  ];
  const game = createRunningGame({ elapsedSec: 60, players, onFieldCount: 1 });

  expect(formatGameChange(game, injureAva(game))).toContain('Ava #9 on for Ava #4.');
});
