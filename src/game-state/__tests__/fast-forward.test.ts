import {
  createFullTimeGame,
  createHalfTimeGame,
  createPausedGame,
  createReadyGame,
  createRunningGame,
  getMsAfter,
  NOW_MS,
} from '@tests/support/game-builders';

import {
  completeRotation,
  endGame,
  endPeriod,
  endRehearsal,
  type Game,
  getElapsedSec,
  getNextResolveMs,
  getNextRotation,
  hasKickedOff,
  isRehearsal,
  pauseClock,
  resolveGame,
  startClock,
  startFastForward,
  stopFastForward,
} from '..';
import { markInjured } from './test-utils';

describe('fast-forward', () => {
  const game = startFastForward(createPausedGame({ elapsedSec: 100 }), NOW_MS);

  test('runs ten times as fast', () => {
    expect(getElapsedSec(game, getMsAfter(3))).toBe(130);
  });

  test('pauses at the next due rotation', () => {
    expect(resolveGame(game, getMsAfter(60))).toMatchObject({ state: 'paused', elapsedSec: 300 });
  });

  test('reports its stop as the next change', () => {
    expect(getNextResolveMs(game)).toBe(getMsAfter(20));
  });

  test('goes on to the following rotation when started at a due one', () => {
    const restarted = startFastForward(game, getMsAfter(60));

    expect(getElapsedSec(restarted, getMsAfter(600))).toBe(600);
  });

  test('stops in the break at the end of the period', () => {
    const result = startFastForward(createPausedGame({ playerCount: 5 }), NOW_MS);

    expect(resolveGame(result, getMsAfter(600))).toMatchObject({
      state: 'break',
      elapsedSec: 1200,
    });
  });

  test('pauses on stopFastForward', () => {
    expect(stopFastForward(game, getMsAfter(3))).toMatchObject({
      state: 'paused',
      elapsedSec: 130,
    });
  });

  test('returns to normal speed on startClock', () => {
    expect(getElapsedSec(startClock(game, getMsAfter(3)), getMsAfter(5))).toBe(132);
  });

  test.each([
    ['running', createRunningGame()],
    ['in a break', createHalfTimeGame()],
    ['at full time', createFullTimeGame()],
  ])('does not start while the game is %s', (_, otherGame) => {
    expect(startFastForward(otherGame, NOW_MS)).toBe(otherGame);
  });

  test('leaves a clock at normal speed running on stopFastForward', () => {
    const running = createRunningGame();

    expect(stopFastForward(running, NOW_MS)).toBe(running);
  });
});

describe('a rehearsal', () => {
  function rehearseTo12Minutes(readyGame: Game) {
    let game = startFastForward(readyGame, NOW_MS);
    for (const nowMs of [getMsAfter(30), getMsAfter(60)]) {
      game = startFastForward(completeRotation(game, nowMs), nowMs);
    }
    return pauseClock(game, getMsAfter(72));
  }

  test('is what fast-forward starts before kick-off', () => {
    const game = rehearseTo12Minutes(createReadyGame());

    expect([isRehearsal(game), hasKickedOff(game), game.elapsedSec]).toEqual([true, false, 720]);
  });

  test('has real warnings', () => {
    const game = startFastForward(createReadyGame(), NOW_MS);

    expect(getNextRotation(game, getMsAfter(27))?.phase).toBe('warning');
  });

  test('leaves no trace after kick-off', () => {
    const readyGame = createReadyGame();

    const game = startClock(rehearseTo12Minutes(readyGame), getMsAfter(80));

    expect(game).toEqual(startClock(readyGame, getMsAfter(80)));
  });

  test('restores the kick-off state after an injury and a shortened period', () => {
    const readyGame = createReadyGame();
    const nowMs = getMsAfter(80);
    const game = endPeriod(markInjured(rehearseTo12Minutes(readyGame), 'ava', nowMs), nowMs);

    expect(endRehearsal(game, nowMs)).toEqual(readyGame);
  });

  test('continues into the second half from the break', () => {
    const firstHalf = startFastForward(createReadyGame({ playerCount: 5 }), NOW_MS);

    const game = startFastForward(firstHalf, getMsAfter(130));

    expect(getElapsedSec(game, getMsAfter(131))).toBe(1210);
  });

  test('cannot be finished as a game', () => {
    const game = rehearseTo12Minutes(createReadyGame());

    expect(endGame(game, getMsAfter(80))).toBe(game);
  });
});
