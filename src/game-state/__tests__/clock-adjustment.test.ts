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
  adjustClock,
  endPeriod,
  formatClock,
  getElapsedSec,
  getPlanBalance,
  getSubsMovedByClock,
  hasKickedOff,
  setClock,
  substitutePlayer,
} from '..';
import { getDoneTimesSec, getStat } from './test-utils';

describe('adjustClock', () => {
  test('moves the time of field players only', () => {
    const game = createPausedGame({ elapsedSec: 400, followsPlan: true });

    const result = adjustClock(adjustClock(game, -10, NOW_MS), -10, NOW_MS);

    expect([getStat(result, 'leo').playedSec, getStat(result, 'ava').playedSec]).toEqual([
      380, 300,
    ]);
  });

  test('keeps a running clock running', () => {
    const game = adjustClock(createRunningGame({ elapsedSec: 100 }), 10, NOW_MS);

    expect(getElapsedSec(game, getMsAfter(5))).toBe(115);
  });

  test('leaves the plan unchanged', () => {
    const game = createPausedGame({ elapsedSec: 100 });

    expect(adjustClock(game, -10, NOW_MS).rotations).toEqual(game.rotations);
  });

  test('stops at 0:00', () => {
    expect(adjustClock(createPausedGame({ elapsedSec: 4 }), -10, NOW_MS).elapsedSec).toBe(0);
  });

  test('stops at the start of the second half', () => {
    const game = adjustClock(createPausedGame({ elapsedSec: 1204 }), -10, NOW_MS);

    expect(game).toMatchObject({ elapsedSec: 1200, periodIndex: 1, state: 'paused' });
  });

  test('enters the break instead of passing the end of the period', () => {
    const game = adjustClock(createRunningGame({ elapsedSec: 1195 }), 10, NOW_MS);

    expect(game).toMatchObject({ elapsedSec: 1200, state: 'break', breakStartMs: NOW_MS });
  });

  test('reopens the period, paused, when rewinding from a break', () => {
    const game = adjustClock(createHalfTimeGame(), -10, NOW_MS);

    expect(game).toMatchObject({ elapsedSec: 1190, periodIndex: 0, state: 'paused' });
  });

  test('reopens the last period when rewinding from full time', () => {
    const game = adjustClock(createFullTimeGame(), -10, NOW_MS);

    expect(game).toMatchObject({ elapsedSec: 2390, state: 'paused' });
  });

  test('restores the length of a reopened period that was ended early', () => {
    const game = endPeriod(createRunningGame({ elapsedSec: 200 }), NOW_MS);

    expect(adjustClock(game, -10, NOW_MS).periodEndTimesSec).toEqual([1200, 2400]);
  });

  test('does not move forwards in a break', () => {
    const game = createHalfTimeGame();

    expect(adjustClock(game, 10, NOW_MS)).toBe(game);
  });

  describe('rewinding 20 s at 10:05, after a sub at 10:00', () => {
    const options = { planMode: 'custom', periodSec: 600, followsPlan: true } as const;
    const game = adjustClock(createPausedGame({ ...options, elapsedSec: 605 }), -20, NOW_MS);

    test('keeps the sub, at 9:45', () => {
      expect(getDoneTimesSec(game)).toEqual([585]);
    });

    test('leaves the incoming player on the field with 0:00', () => {
      expect(getStat(game, 'kai')).toMatchObject({ playedSec: 0, player: { position: 'field' } });
    });
  });
});

describe('setClock', () => {
  test('kicks off a game whose clock was never started', () => {
    const game = setClock(createReadyGame(), 180, NOW_MS);

    expect([hasKickedOff(game), formatClock(game, getMsAfter(5))]).toEqual([true, '3:05']);
  });

  test('credits the field players with the time before the clock was started', () => {
    expect(getStat(setClock(createReadyGame(), 180, NOW_MS), 'ava').playedSec).toBe(180);
  });

  test('starts the next period when set forwards from a break', () => {
    const game = setClock(createHalfTimeGame(), 1380, NOW_MS);

    expect(game).toMatchObject({ state: 'running', periodIndex: 1, elapsedSec: 1380 });
  });

  test('keeps a paused clock paused', () => {
    const game = setClock(createPausedGame({ elapsedSec: 100 }), 200, NOW_MS);

    expect(game).toMatchObject({ state: 'paused', elapsedSec: 200 });
  });

  test('returns to an earlier period', () => {
    expect(setClock(createPausedGame({ elapsedSec: 1860 }), 780, NOW_MS).periodIndex).toBe(0);
  });

  test.each([-1, 2401, NaN])('ignores a gameSec of %d', (gameSec) => {
    const game = createPausedGame({ elapsedSec: 100 });

    expect(setClock(game, gameSec, NOW_MS)).toBe(game);
  });

  test('evens the game out again after moving a sub by more than 60 s', () => {
    const game = setClock(createPausedGame({ elapsedSec: 400, followsPlan: true }), 120, NOW_MS);

    expect(getPlanBalance(game, NOW_MS).isEven).toBe(true);
  });
});

describe('getSubsMovedByClock', () => {
  const game = createPausedGame({ elapsedSec: 700, followsPlan: true });

  test('lists the rows done after gameSec', () => {
    expect(getSubsMovedByClock(game, 599)?.rotations).toMatchObject([{ doneAtSec: 600 }]);
  });

  test('returns undefined at the time of the last sub', () => {
    expect(getSubsMovedByClock(game, 600)).toBeUndefined();
  });

  test('lists the players of an unplanned sub', () => {
    const paused = createPausedGame({ elapsedSec: 100 });
    const result = substitutePlayer(paused, { offId: 'ava', onId: 'kai' }, NOW_MS);

    expect(getSubsMovedByClock(result, 50)?.players).toMatchObject([{ id: 'ava' }, { id: 'kai' }]);
  });
});
