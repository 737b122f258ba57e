import {
  createFullTimeGame,
  createHalfTimeGame,
  createRunningGame,
  getMsAfter,
  NOW_MS,
} from '@tests/support/game-builders';

import {
  catchUpRotations,
  completeRotation,
  getNextResolveMs,
  getOverdueRotations,
  getPlanBalance,
  getPlannedRotations,
  isCatchUpNeeded,
  resolveGame,
  setAutoComplete,
  startClock,
} from '..';
import { getDoneTimesSec, getSkippedDueTimesSec, getStat, markInjured } from './test-utils';

describe('overdue rows', () => {
  test('leave the actual lineup accruing time', () => {
    expect(getStat(createRunningGame({ elapsedSec: 420 }), 'ava').playedSec).toBe(420);
  });

  test('do not need the catch-up question before the warning of the next row', () => {
    expect(isCatchUpNeeded(createRunningGame({ elapsedSec: 569 }), NOW_MS)).toBe(false);
  });

  test('need the catch-up question from the warning of the next row', () => {
    expect(isCatchUpNeeded(createRunningGame({ elapsedSec: 570 }), NOW_MS)).toBe(true);
  });

  test('do not need the catch-up question within 60 s, even after the next warning', () => {
    const options = { planMode: 'custom', periodSec: 120, warnLeadSec: 120 } as const;

    expect(isCatchUpNeeded(createRunningGame({ ...options, elapsedSec: 180 }), NOW_MS)).toBe(false);
  });

  test('need the catch-up question when there are two, even within 60 s', () => {
    const game = createRunningGame({ planMode: 'custom', periodSec: 30, elapsedSec: 61 });

    expect(isCatchUpNeeded(game, NOW_MS)).toBe(true);
  });

  test('need the catch-up question in a break even if there is only one', () => {
    const game = createRunningGame({ elapsedSec: 800, followsPlan: true });

    expect(isCatchUpNeeded(resolveGame(game, getMsAfter(400)), getMsAfter(400))).toBe(true);
  });

  test('do not include the row of the current break', () => {
    expect(getOverdueRotations(createHalfTimeGame(), getMsAfter(240))).toEqual([]);
  });

  test('stay in the plan as skipped when another lineup action comes first', () => {
    const game = markInjured(createRunningGame({ elapsedSec: 420 }), 'leo');

    expect(getSkippedDueTimesSec(game)).toEqual([300]);
  });
});

describe('catchUpRotations, when locked from kick-off to 16:00', () => {
  const game = createRunningGame({ elapsedSec: 960 });

  test('records all three rows at their due times', () => {
    expect(getDoneTimesSec(catchUpRotations(game, 3, NOW_MS))).toEqual([300, 600, 900]);
  });

  test('leaves the plan unchanged if all happened', () => {
    expect(getPlannedRotations(catchUpRotations(game, 3, NOW_MS))).toEqual(game.rotations.slice(3));
  });

  test('skips the rows after the last one that happened', () => {
    const result = catchUpRotations(game, 1, NOW_MS);

    expect([getDoneTimesSec(result), getSkippedDueTimesSec(result)]).toEqual([[300], [600, 900]]);
  });

  test('skips every row if none happened', () => {
    expect(getSkippedDueTimesSec(catchUpRotations(game, 0, NOW_MS))).toEqual([300, 600, 900]);
  });

  test('evens the game out again if one did not happen', () => {
    expect(getPlanBalance(catchUpRotations(game, 2, NOW_MS), NOW_MS).isEven).toBe(true);
  });
});

describe('catchUpRotations', () => {
  test('still applies at full time', () => {
    const game = catchUpRotations(createFullTimeGame({ followsPlan: false }), 7, NOW_MS);

    expect(getStat(game, 'ava').playedSec).toBe(1500);
  });

  test('does not apply without an overdue row', () => {
    const game = createRunningGame({ elapsedSec: 100 });

    expect(catchUpRotations(game, 1, NOW_MS)).toBe(game);
  });
});

describe('automatic tick-off', () => {
  const game = createRunningGame({ autoComplete: true });

  test('changes nothing before the due time', () => {
    expect(resolveGame(game, getMsAfter(299.999))).toBe(game);
  });

  test('reports the due time as the next change', () => {
    expect(getNextResolveMs(game)).toBe(getMsAfter(300));
  });

  test('completes each row at its due time across a long absence', () => {
    expect(getDoneTimesSec(resolveGame(game, getMsAfter(3600)))).toEqual([300, 600, 900]);
  });

  test('completes the half-time row when the second half starts', () => {
    expect(getDoneTimesSec(startClock(game, getMsAfter(3600)))).toEqual([300, 600, 900, 1200]);
  });

  test('completes the overdue rows when it is turned on', () => {
    const result = setAutoComplete(createRunningGame({ elapsedSec: 700 }), true, NOW_MS);

    expect(getDoneTimesSec(result)).toEqual([300, 600]);
  });

  test('keeps the rows that were due before it is turned off', () => {
    const result = setAutoComplete(game, false, getMsAfter(400));

    expect(getDoneTimesSec(resolveGame(result, getMsAfter(700)))).toEqual([300]);
  });

  test('ignores a tap that lands just after it', () => {
    expect(getDoneTimesSec(completeRotation(game, getMsAfter(300.3)))).toEqual([300]);
  });
});
