import {
  createHalfTimeGame,
  createPausedGame,
  createReadyGame,
  createRunningGame,
  getMsAfter,
  NOW_MS,
} from '@tests/support/game-builders';

import {
  endPeriod,
  formatClock,
  type Game,
  gameSchema,
  getBreakRemainingSec,
  getElapsedSec,
  getEpochMs,
  getNextResolveMs,
  getOverdueRotations,
  getTeamTargetSec,
  pauseClock,
  resolveGame,
  setClock,
  startClock,
} from '..';
import { getPlannedDueTimesSec, getStat } from './test-utils';

function reloadGame(game: Game) {
  return gameSchema.parse(JSON.parse(JSON.stringify(game)));
}

describe('running and pausing', () => {
  test('records the time of kick-off', () => {
    expect(startClock(createReadyGame(), NOW_MS).startedAt).toBe('2027-01-09T10:00:00.000Z');
  });

  test('shows 15:00, running, when killed at 12:00 and reopened 3 min later', () => {
    const game = resolveGame(reloadGame(createRunningGame({ elapsedSec: 720 })), getMsAfter(180));

    expect([formatClock(game, getMsAfter(180)), game.state]).toEqual(['15:00', 'running']);
  });

  test('shows 12:00 when killed while paused at 12:00 and reopened 3 min later', () => {
    const game = reloadGame(createPausedGame({ elapsedSec: 720 }));

    expect(formatClock(game, getMsAfter(180))).toBe('12:00');
  });

  test('keeps the fraction of a second across a pause', () => {
    const paused = pauseClock(createRunningGame(), getMsAfter(10.4));

    const resumed = startClock(paused, getMsAfter(60));

    expect(getElapsedSec(resumed, getMsAfter(60.7))).toBe(11.1);
  });

  test('returns the same game when a running clock is started', () => {
    const game = createRunningGame({ elapsedSec: 60 });

    expect(startClock(game, NOW_MS)).toBe(game);
  });
});

describe('the end of a period', () => {
  test('resolves to the same game until the period ends', () => {
    const game = createRunningGame();

    expect(resolveGame(game, getMsAfter(1199.999))).toBe(game);
  });

  test('is the next change that time causes', () => {
    expect(getNextResolveMs(createRunningGame({ elapsedSec: 1000 }))).toBe(getMsAfter(200));
  });

  test('is not pending while the clock is paused', () => {
    expect(getNextResolveMs(createPausedGame({ elapsedSec: 1000 }))).toBeUndefined();
  });

  describe('when locked at 24:00 of a 25-minute half for 10 min', () => {
    const locked = createRunningGame({ lengthSec: 3000, breakSec: 600, elapsedSec: 1440 });
    const game = resolveGame(locked, getMsAfter(600));

    test('is in the break at 25:00', () => {
      expect(game).toMatchObject({ state: 'break', elapsedSec: 1500 });
    });

    test('counts the break from the real end of the half', () => {
      expect(getBreakRemainingSec(game, getMsAfter(600))).toBe(60);
    });

    test('starts the second half normally', () => {
      expect(formatClock(startClock(game, getMsAfter(600)), getMsAfter(605))).toBe('25:05');
    });
  });

  test('waits for the user after the break has run out', () => {
    const game = resolveGame(createHalfTimeGame(), getMsAfter(900));

    expect([game.state, getBreakRemainingSec(game, getMsAfter(900))]).toEqual(['break', 0]);
  });

  test('is full time after the last period', () => {
    const game = resolveGame(createRunningGame({ elapsedSec: 2399 }), getMsAfter(30));

    expect(game).toMatchObject({ state: 'fullTime', elapsedSec: 2400 });
  });

  test('falls on a whole second when the length does not divide', () => {
    const game = createReadyGame({ lengthSec: 601, breaks: 'quarters' });

    expect(game.periodEndTimesSec).toEqual([150, 301, 451, 601]);
  });
});

describe('ending a period early', () => {
  const game = endPeriod(createRunningGame({ elapsedSec: 300 }), NOW_MS);

  test('credits only the five minutes that were played', () => {
    expect(getStat(game, 'ava').playedSec).toBe(300);
  });

  test('keeps the second half at 20:00', () => {
    expect(getNextResolveMs(startClock(game, NOW_MS))).toBe(getMsAfter(1200));
  });

  test('shares the shorter game equally', () => {
    expect(getTeamTargetSec(game)).toBe(938);
  });

  test('keeps an overdue row for the catch-up question', () => {
    const result = endPeriod(createRunningGame({ elapsedSec: 400 }), NOW_MS);

    expect(getOverdueRotations(result, NOW_MS)).toMatchObject([{ dueSec: 300 }]);
  });

  test('is full time with no rotation left in the last period', () => {
    const result = endPeriod(createRunningGame({ elapsedSec: 1600, followsPlan: true }), NOW_MS);

    expect([result.state, getPlannedDueTimesSec(result)]).toEqual(['fullTime', []]);
  });
});

describe('when the system time is set back by an hour', () => {
  const game = startClock(createPausedGame({ elapsedSec: 600 }), NOW_MS);

  test('does not fall below the saved elapsedSec', () => {
    expect(getElapsedSec(game, getMsAfter(-3600))).toBe(600);
  });

  test('runs on from the saved elapsedSec', () => {
    const resolved = resolveGame(game, getMsAfter(-3600));

    expect(getElapsedSec(resolved, getMsAfter(-3590))).toBe(610);
  });

  test('runs on from the time given to setClock', () => {
    const corrected = setClock(game, 700, getMsAfter(-3600));

    expect(getElapsedSec(corrected, getMsAfter(-3590))).toBe(710);
  });

  test('never shows more than the length of the break', () => {
    expect(getBreakRemainingSec(createHalfTimeGame(), getMsAfter(-3600))).toBe(300);
  });
});

describe('getEpochMs', () => {
  test('returns when the running clock reaches gameSec', () => {
    expect(getEpochMs(createRunningGame({ elapsedSec: 100 }), 270)).toBe(getMsAfter(170));
  });

  test('returns undefined for a gameSec in a later period', () => {
    expect(getEpochMs(createRunningGame(), 1201)).toBeUndefined();
  });

  test('returns undefined while paused', () => {
    expect(getEpochMs(createPausedGame(), 270)).toBeUndefined();
  });
});
