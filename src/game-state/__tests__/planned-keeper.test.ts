import {
  createFinishedGame,
  createFullTimeGame,
  createHalfTimeGame,
  createPausedGame,
  createPlayer,
  createPlayers,
  createReadyGame,
  createRunningGame,
  getMsAfter,
  NOW_MS,
} from '@tests/support/game-builders';

import {
  catchUpRotations,
  completeRotation,
  type Game,
  getPendingKeeperSwap,
  getKeeperId,
  getOverdueRotations,
  getPlayerStats,
  keepKeeper,
  markPlayerAvailable,
  startClock,
  undoLastAction,
} from '..';
import { applyEdit, getPlannedPlayerIds, getStat, markInjured, putInGoal } from './test-utils';

/** 10 players, 7 on the field, 2×25: Sam is in goal first, then Ava. */
const TWO_KEEPERS = {
  hasKeeper: true,
  playerCount: 9,
  onFieldCount: 7,
  lengthSec: 3000,
  plannedKeeperId: 'ava',
};

function getGoalStints(game: Game, playerId: string, nowMs = NOW_MS) {
  const { stints, projectedStints } = getStat(game, playerId, nowMs);
  return [...stints, ...projectedStints].filter(({ inGoal }) => inGoal);
}

describe('before kick-off', () => {
  const game = createReadyGame(TWO_KEEPERS);

  test('all ten have a target of 35:00', () => {
    expect(getPlayerStats(game, NOW_MS).map(({ targetSec }) => targetSec)).toEqual(
      Array(10).fill(2100),
    );
  });

  test('the projections, keepers included, are within 60 s', () => {
    const projectedTimesSec = getPlayerStats(game, NOW_MS).map(({ projectedSec }) => projectedSec);

    expect(Math.max(...projectedTimesSec) - Math.min(...projectedTimesSec)).toBeLessThanOrEqual(60);
  });

  test('each keeper has one half in goal', () => {
    expect([getGoalStints(game, 'sam'), getGoalStints(game, 'ava')]).toMatchObject([
      [{ startSec: 0, endSec: 1500 }],
      [{ startSec: 1500, endSec: 3000 }],
    ]);
  });

  test('each keeper gets an equal share of the other half if time in goal does not count', () => {
    const result = createReadyGame({ ...TWO_KEEPERS, countsGoalTime: false });

    expect(['sam', 'ava', 'noah'].map((id) => getStat(result, id).targetSec)).toEqual([
      2500, 2500, 2000,
    ]);
  });

  test('a second-half keeper who is non-rotating in the roster rotates in the first half', () => {
    const players = [...createPlayers(TWO_KEEPERS), createPlayer('Max', { nonRotating: true })];

    const result = createReadyGame({ ...TWO_KEEPERS, players, plannedKeeperId: 'max' });

    expect(getPlannedPlayerIds(result)).toContain('max');
  });
});

describe('at half time', () => {
  const game = createHalfTimeGame(TWO_KEEPERS);

  test('the pending swap names the planned keeper', () => {
    expect(getPendingKeeperSwap(game)).toEqual({
      atSec: 1500,
      outgoingId: 'sam',
      incomingId: 'ava',
    });
  });

  test('confirming the swap leaves the plan unchanged', () => {
    expect(putInGoal(game, 'ava').rotations).toEqual(game.rotations);
  });

  test('choosing someone else returns the planned keeper to the rotation', () => {
    const result = startClock(putInGoal(game, 'noah'), NOW_MS);

    expect([getKeeperId(result), getPlannedPlayerIds(result).includes('ava')]).toEqual([
      'noah',
      true,
    ]);
  });

  test('keeping the keeper removes them from the second-half rotations', () => {
    const result = startClock(keepKeeper(game, NOW_MS), NOW_MS);

    expect([getKeeperId(result), getPlannedPlayerIds(result).includes('sam')]).toEqual([
      'sam',
      false,
    ]);
  });

  test('starting the second half without an answer makes the planned swap', () => {
    expect(getKeeperId(startClock(game, NOW_MS))).toBe('ava');
  });

  test('undoing that swap in the second half keeps the first keeper in goal', () => {
    const result = undoLastAction(startClock(game, NOW_MS), getMsAfter(20));

    expect(getGoalStints(result, 'ava', getMsAfter(20))).toEqual([]);
  });

  test('ticking off a row that names the outgoing keeper makes the planned swap first', () => {
    const halfTime = createHalfTimeGame({ ...TWO_KEEPERS, planMode: 'breaksOnly' });
    const edited = applyEdit(halfTime, 0, { offIds: ['sam'], onIds: ['finn'] });

    expect(getKeeperId(completeRotation(edited, NOW_MS))).toBe('ava');
  });
});

describe('during the game', () => {
  test('an injury to the planned keeper leaves the first keeper in goal throughout', () => {
    const game = markInjured(createPausedGame(TWO_KEEPERS), 'ava');

    expect(getGoalStints(game, 'sam')).toMatchObject([{ startSec: 0, endSec: 3000 }]);
  });

  test('a planned keeper who returns before half time goes in goal as planned', () => {
    const game = markPlayerAvailable(
      markInjured(createPausedGame(TWO_KEEPERS), 'ava'),
      'ava',
      NOW_MS,
    );

    expect(getGoalStints(game, 'ava')).toMatchObject([{ startSec: 1500, endSec: 3000 }]);
  });

  test('a planned keeper who returns in the second half joins the rotation', () => {
    const secondHalf = startClock(markInjured(createHalfTimeGame(TWO_KEEPERS), 'ava'), NOW_MS);

    expect(getKeeperId(markPlayerAvailable(secondHalf, 'ava', NOW_MS))).toBe('sam');
  });

  test('a catch-up in the second half records the swap at half time', () => {
    const locked = createRunningGame({ ...TWO_KEEPERS, elapsedSec: 2000 });

    const game = catchUpRotations(locked, getOverdueRotations(locked, NOW_MS).length, NOW_MS);

    expect(getGoalStints(game, 'sam')).toMatchObject([{ startSec: 0, endSec: 1500 }]);
  });

  test('ending the game with nothing ticked off records the swap at half time', () => {
    const game = createFinishedGame({ ...TWO_KEEPERS, followsPlan: false });

    expect(getGoalStints(game, 'ava')).toMatchObject([{ startSec: 1500, endSec: 3000 }]);
  });

  test('automatic tick-off ends on the minutes projected before kick-off', () => {
    const readyStats = getPlayerStats(createReadyGame(TWO_KEEPERS), NOW_MS);

    const finalStats = getPlayerStats(
      createFullTimeGame({ ...TWO_KEEPERS, autoComplete: true }),
      NOW_MS,
    );

    expect(finalStats.map(({ playedSec }) => playedSec)).toEqual(
      readyStats.map(({ projectedSec }) => projectedSec),
    );
  });
});

test('an injury does not send on a planned keeper whose half in goal is a full share', () => {
  const options = { ...TWO_KEEPERS, onFieldCount: 5, plannedKeeperId: 'zoe', elapsedSec: 300 };

  const game = markInjured(createPausedGame(options), 'ava');

  expect(getStat(game, 'zoe').player.position).toBe('bench');
});
