import {
  createHalfTimeGame,
  createPausedGame,
  createReadyGame,
  createRunningGame,
  getMsAfter,
  NOW_MS,
} from '@tests/support/game-builders';

import {
  backdateRotation,
  canBackdateRotation,
  completeRotation,
  completeRotationOnTime,
  getNextRotation,
  getPlanBalance,
  getPlannedRotations,
  isRotationLate,
  skipRotation,
} from '..';
import {
  getBenchIds,
  getDoneTimesSec,
  getPlannedDueTimesSec,
  getRotation,
  getSkippedDueTimesSec,
  getStat,
} from './test-utils';

describe('getNextRotation', () => {
  test.each([
    [269, 'upcoming'],
    [270, 'warning'],
    [299, 'warning'],
    [300, 'due'],
    [315, 'due'],
    [316, 'overdue'],
  ])('at %d s, a row due at 300 s is %s', (elapsedSec, expected) => {
    expect(getNextRotation(createRunningGame({ elapsedSec }), NOW_MS)?.phase).toBe(expected);
  });

  test('is rotation 3 of 7, due in 2:40, at 12:20', () => {
    const game = createRunningGame({ elapsedSec: 740, followsPlan: true });

    expect(getNextRotation(game, NOW_MS)).toMatchObject({
      rotationNumber: 3,
      rotationCount: 7,
      dueInSec: 160,
    });
  });

  test('stays due throughout the break for a row at half time', () => {
    expect(getNextRotation(createHalfTimeGame(), getMsAfter(240))?.phase).toBe('due');
  });

  test('gives no warning before kick-off', () => {
    const game = createReadyGame({ planMode: 'custom', periodSec: 60, warnLeadSec: 120 });

    expect(getNextRotation(game, NOW_MS)?.phase).toBe('upcoming');
  });

  test('returns undefined after the last rotation', () => {
    const game = createRunningGame({ elapsedSec: 2200, followsPlan: true });

    expect(getNextRotation(game, NOW_MS)).toBeUndefined();
  });
});

describe('completeRotation', () => {
  test('swaps field and bench as planned', () => {
    const game = completeRotation(createRunningGame({ elapsedSec: 300 }), NOW_MS);

    expect(getBenchIds(game)).toEqual(['ava', 'noah', 'mia']);
  });

  test('records the row as done at the current second', () => {
    const game = completeRotation(createRunningGame({ elapsedSec: 310.8 }), NOW_MS);

    expect(getRotation(game, 0)).toMatchObject({ status: 'done', doneAtSec: 310 });
  });

  test.each([
    [60, false],
    [61, true],
  ])('%d s after dueSec, the late mark is %s', (delaySec, expected) => {
    const game = completeRotation(createPausedGame({ elapsedSec: 300 + delaySec }), NOW_MS);

    expect(isRotationLate(getRotation(game, 0))).toBe(expected);
  });

  test.each([240, 360])(
    'leaves the later rows unchanged at %d s, 60 s from dueSec',
    (elapsedSec) => {
      const game = createPausedGame({ elapsedSec });

      expect(getPlannedRotations(completeRotation(game, NOW_MS))).toEqual(game.rotations.slice(1));
    },
  );

  test.each([120, 480])('evens the game out again at %d s, 3 min from dueSec', (elapsedSec) => {
    const game = completeRotation(createPausedGame({ elapsedSec }), NOW_MS);

    expect(getPlanBalance(game, NOW_MS).isEven).toBe(true);
  });

  test('asks for no further rotation within 60 s of a very late one', () => {
    const game = completeRotation(createPausedGame({ elapsedSec: 590 }), NOW_MS);

    expect(getPlannedDueTimesSec(game)[0]).toBeGreaterThanOrEqual(650);
  });

  test('does not repeat a custom row that is ticked off 3 min early', () => {
    const game = createPausedGame({ planMode: 'custom', periodSec: 600, elapsedSec: 420 });

    expect(getPlannedDueTimesSec(completeRotation(game, NOW_MS))).toEqual([1200, 1800]);
  });

  test('applies one rotation for two taps 200 ms apart', () => {
    const game = completeRotation(createRunningGame({ elapsedSec: 300 }), NOW_MS);

    expect(getDoneTimesSec(completeRotation(game, getMsAfter(0.2)))).toEqual([300]);
  });

  test('applies two rotations for two taps 2 s apart', () => {
    const game = completeRotation(createRunningGame({ elapsedSec: 300 }), NOW_MS);

    expect(getDoneTimesSec(completeRotation(game, getMsAfter(2)))).toEqual([300, 302]);
  });

  test('does not apply before kick-off', () => {
    const game = createReadyGame();

    expect(completeRotation(game, NOW_MS)).toBe(game);
  });
});

describe('"It happened on time"', () => {
  const overdueGame = createPausedGame({ elapsedSec: 480 });

  test('records an overdue row at its due time', () => {
    expect(getDoneTimesSec(completeRotationOnTime(overdueGame, NOW_MS))).toEqual([300]);
  });

  test('never records a row in the future', () => {
    const game = completeRotationOnTime(createPausedGame({ elapsedSec: 280 }), NOW_MS);

    expect(getDoneTimesSec(game)).toEqual([280]);
  });

  test('moves a late tick-off back to its due time', () => {
    const game = backdateRotation(completeRotation(overdueGame, NOW_MS), getMsAfter(3));

    expect(getStat(game, 'ava').playedSec).toBe(300);
  });

  test('restores the plan that a late tick-off replaced', () => {
    const game = backdateRotation(completeRotation(overdueGame, NOW_MS), getMsAfter(3));

    expect(getPlannedRotations(game)).toEqual(overdueGame.rotations.slice(1));
  });

  test.each([
    [360, false],
    [361, true],
  ])('after a tick-off at %d s, the offer is %s', (elapsedSec, expected) => {
    const game = completeRotation(createPausedGame({ elapsedSec }), NOW_MS);

    expect(canBackdateRotation(game, NOW_MS)).toBe(expected);
  });
});

describe('skipRotation', () => {
  const game = skipRotation(createRunningGame({ elapsedSec: 300 }), NOW_MS);

  test('keeps the row, marked as skipped', () => {
    expect(getSkippedDueTimesSec(game)).toEqual([300]);
  });

  test('leaves the lineup unchanged', () => {
    expect(getBenchIds(game)).toEqual(['kai', 'isla', 'finn']);
  });

  test('evens the game out again', () => {
    expect(getPlanBalance(game, NOW_MS).isEven).toBe(true);
  });

  test('skips one row for two taps 200 ms apart', () => {
    expect(getSkippedDueTimesSec(skipRotation(game, getMsAfter(0.2)))).toEqual([300]);
  });

  test('plans nothing until after a row that is skipped ahead of its time', () => {
    const result = skipRotation(createRunningGame({ elapsedSec: 60 }), NOW_MS);

    expect(getPlannedDueTimesSec(result)[0]).toBeGreaterThanOrEqual(360);
  });

  test('does not bring back a skipped half-time row', () => {
    expect(getPlannedDueTimesSec(skipRotation(createHalfTimeGame(), NOW_MS))).not.toContain(1200);
  });
});
