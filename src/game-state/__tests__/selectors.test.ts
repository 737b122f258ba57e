import {
  createPausedGame,
  createReadyGame,
  createRunningGame,
  NOW_MS,
} from '@tests/support/game-builders';

import {
  catchUpRotations,
  completeRotation,
  getGameChange,
  getPlanBalance,
  getPlanOutline,
  getRotationPairs,
} from '..';
import { applyEdit, getRotation, getStat, markInjured, putInGoal } from './test-utils';

describe('getPlayerStats', () => {
  const game = createRunningGame({ elapsedSec: 400, followsPlan: true, hasKeeper: true });

  test('gives the current stint and the next time off for a field player', () => {
    expect(getStat(game, 'leo')).toMatchObject({
      positionSec: 400,
      nextChange: { direction: 'off', atSec: 600 },
    });
  });

  test('gives the current wait and the next time on for a bench player', () => {
    expect(getStat(game, 'ava')).toMatchObject({
      positionSec: 100,
      nextChange: { direction: 'on', atSec: 600 },
    });
  });

  test('gives the projection beside the target', () => {
    expect(getStat(game, 'ava')).toMatchObject({
      playedSec: 300,
      targetSec: 1500,
      projectedSec: 1500,
    });
  });

  test('splits the current stint into a past and a projected part', () => {
    const { stints, projectedStints } = getStat(game, 'leo');

    expect([stints[0], projectedStints[0]]).toMatchObject([
      { startSec: 0, endSec: 400 },
      { startSec: 400, endSec: 600 },
    ]);
  });

  test('keeps the keeper on for the whole game, outside the fairness figures', () => {
    expect(getStat(game, 'sam')).toMatchObject({
      projectedSec: 2400,
      nextChange: undefined,
      isCompared: false,
    });
  });

  test('projects an overdue row as happening now', () => {
    expect(getStat(createRunningGame({ elapsedSec: 400 }), 'ava').projectedSec).toBe(1600);
  });

  test('clamps the target of a player who can no longer reach the others', () => {
    const result = catchUpRotations(createRunningGame({ elapsedSec: 1900 }), 0, NOW_MS);

    expect(getStat(result, 'kai').targetSec).toBe(500);
  });
});

describe('getPlanBalance', () => {
  test('reports an equal plan as even', () => {
    expect(getPlanBalance(createReadyGame(), NOW_MS)).toMatchObject({
      spreadSec: 0,
      isEven: true,
      shortPlayers: [],
    });
  });

  describe('for 10 players, 7 on court, 4×10 and breaks only', () => {
    const game = createReadyGame({
      playerCount: 10,
      onFieldCount: 7,
      breaks: 'quarters',
      planMode: 'breaksOnly',
    });

    test('names the two who play 10:00 less', () => {
      expect(getPlanBalance(game, NOW_MS).shortPlayers).toMatchObject([
        { projectedSec: 1200, shortSec: 600 },
        { projectedSec: 1200, shortSec: 600 },
      ]);
    });

    test('presents the split as the best possible', () => {
      expect(getPlanBalance(game, NOW_MS)).toMatchObject({ isEven: false, isBestPossible: true });
    });
  });

  describe('for a 60 s game in which the bench never plays', () => {
    const balance = getPlanBalance(createReadyGame({ lengthSec: 60, breaks: 'none' }), NOW_MS);

    test('reports the plan as uneven', () => {
      expect(balance.isEven).toBe(false);
    });

    test('names the bench players', () => {
      expect(balance.shortPlayers.map(({ player }) => player.id)).toEqual(['kai', 'isla', 'finn']);
    });
  });

  test('does not present an uneven custom plan as the best possible', () => {
    const game = createReadyGame({ planMode: 'custom', periodSec: 900 });

    expect(getPlanBalance(game, NOW_MS)).toMatchObject({ isEven: false, isBestPossible: false });
  });
});

describe('getPlanOutline', () => {
  test('has no interval when the rows are unevenly spaced', () => {
    const game = applyEdit(createReadyGame(), 1, { dueSec: 400 });

    expect(getPlanOutline(game).intervalSec).toBeUndefined();
  });

  test('has no subs per rotation when the rows differ in size', () => {
    const game = applyEdit(createReadyGame(), 1, { offIds: ['leo'], onIds: ['ava'] });

    expect(getPlanOutline(game).subsPerRotation).toBeUndefined();
  });
});

describe('getRotationPairs', () => {
  test('pairs each outgoing player with the incoming one at the same index', () => {
    const game = createReadyGame();

    const pairs = getRotationPairs(game, getRotation(game, 0));

    expect(pairs.map(({ off, on }) => `${on.name} for ${off.name}`)).toEqual([
      'Kai for Ava',
      'Isla for Noah',
      'Finn for Mia',
    ]);
  });
});

describe('getGameChange', () => {
  const game = createPausedGame({ elapsedSec: 100, hasKeeper: true });

  test('names the replacement and the new target after an injury', () => {
    expect(getGameChange(game, markInjured(game, 'ava'))).toMatchObject({
      offPlayers: [{ id: 'ava' }],
      onPlayers: [{ id: 'kai' }],
      newTargetSec: 1700,
    });
  });

  test('gives the next due time and no new target after a tick-off on time', () => {
    const dueGame = createPausedGame({ elapsedSec: 300 });

    expect(getGameChange(dueGame, completeRotation(dueGame, NOW_MS))).toMatchObject({
      nextDueSec: 600,
      newTargetSec: undefined,
    });
  });

  test('names a new keeper who was already on the field', () => {
    expect(getGameChange(game, putInGoal(game, 'ava'))).toMatchObject({
      newKeeper: { id: 'ava' },
      onPlayers: [],
    });
  });

  test('reports playing short', () => {
    const fullGame = createPausedGame({ playerCount: 5 });

    expect(getGameChange(fullGame, markInjured(fullGame, 'ava')).isPlayingShort).toBe(true);
  });
});
