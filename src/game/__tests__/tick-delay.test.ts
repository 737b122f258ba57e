import { startFastForward } from '@/game-state';
import {
  createHalfTimeGame,
  createPausedGame,
  createRunningGame,
  getMsAfter,
  NOW_MS,
} from '@tests/support/game-builders';

import { getTickDelayMs } from '../tick-delay';

test('aligns a tick with the next second of the game clock', () => {
  const game = createRunningGame({ elapsedSec: 10.25 });

  expect(getTickDelayMs(game, NOW_MS)).toBe(750);
});

test('waits a whole second on a second boundary', () => {
  expect(getTickDelayMs(createRunningGame({ elapsedSec: 10 }), NOW_MS)).toBe(1000);
});

test('ticks every 200 ms during a fast-forward', () => {
  const game = startFastForward(createPausedGame({ elapsedSec: 10 }), NOW_MS);

  expect(getTickDelayMs(game, NOW_MS)).toBe(200);
});

test('does not tick while paused', () => {
  expect(getTickDelayMs(createPausedGame({ elapsedSec: 10 }), NOW_MS)).toBeUndefined();
});

test('aligns a tick with the next second of the break countdown', () => {
  expect(getTickDelayMs(createHalfTimeGame(), getMsAfter(0.4))).toBe(600);
});

test('does not tick once the break has run out', () => {
  expect(getTickDelayMs(createHalfTimeGame({ breakSec: 60 }), getMsAfter(60))).toBeUndefined();
});
