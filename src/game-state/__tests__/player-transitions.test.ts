import {
  createFullTimeGame,
  createPausedGame,
  createPlayer,
  createPlayers,
  createRunningGame,
  getMsAfter,
  NOW_MS,
} from '@tests/support/game-builders';

import {
  getKeeperId,
  getLineup,
  getMissingPlayerCount,
  getPlanBalance,
  getPlanOutline,
  getPlayerStats,
  getTeamTargetSec,
  markPlayerAvailable,
  markPlayerOut,
  resolveGame,
  startClock,
  substitutePlayer,
} from '..';
import {
  getBenchIds,
  getFieldIds,
  getPlannedDueTimesSec,
  getPlannedPlayerIds,
  getRotation,
  getStat,
  markInjured,
} from './test-utils';

describe('markPlayerOut', () => {
  test('sends on the bench player with the least time', () => {
    const paused = createPausedGame({ elapsedSec: 100 });
    const game = substitutePlayer(paused, { offId: 'ava', onId: 'kai' }, NOW_MS);

    expect(getBenchIds(markInjured(game, 'leo'))).toEqual(['ava', 'finn']);
  });

  test('leaves the field unchanged for a bench player', () => {
    const game = markInjured(createPausedGame({ elapsedSec: 100 }), 'kai');

    expect(getFieldIds(game)).toEqual(['ava', 'noah', 'mia', 'leo', 'zoe']);
  });

  test('lists the player as unavailable, with the reason', () => {
    const game = markPlayerOut(createPausedGame(), { playerId: 'ava', reason: 'left' }, NOW_MS);

    expect(getLineup(game).unavailable).toMatchObject([{ id: 'ava', outReason: 'left' }]);
  });

  test('removes the player from the remaining rotations', () => {
    const game = markInjured(createPausedGame({ elapsedSec: 100 }), 'ava');

    expect(getPlannedPlayerIds(game)).not.toContain('ava');
  });

  test('gives the other seven a target of 27:09 when a player with 10:00 is injured at 10:00', () => {
    const game = markInjured(createPausedGame({ elapsedSec: 600, followsPlan: true }), 'leo');

    const otherStats = getPlayerStats(game, NOW_MS).filter(({ player }) => player.id !== 'leo');

    expect(otherStats.map(({ targetSec }) => targetSec)).toEqual(Array(7).fill(1629));
  });

  test('plays short with an empty bench', () => {
    expect(getMissingPlayerCount(markInjured(createPausedGame({ playerCount: 5 }), 'ava'))).toBe(1);
  });

  test('sends on a non-rotating bench player rather than playing short', () => {
    const options = { playerCount: 5, hasKeeper: true };
    const players = [...createPlayers(options), createPlayer('Max', { nonRotating: true })];

    const game = markInjured(createPausedGame({ ...options, players }), 'ava');

    expect(getStat(game, 'max').player).toMatchObject({ position: 'field', nonRotating: false });
  });

  test('does not apply to a player who is already out', () => {
    const game = markInjured(createPausedGame(), 'ava');

    expect(markInjured(game, 'ava')).toBe(game);
  });

  test('does not apply at full time', () => {
    const game = createFullTimeGame();

    expect(markInjured(game, 'ava')).toBe(game);
  });
});

describe('an injury to an incoming player at 4:50, after the warning for 5:00', () => {
  const announcedGame = createRunningGame({ elapsedSec: 290 });
  const game = markInjured(announcedGame, 'kai');

  test('keeps the rotation at 5:00', () => {
    expect(getRotation(game, 0).dueSec).toBe(300);
  });

  test('keeps the id of the rotation', () => {
    expect(getRotation(game, 0).id).toBe(getRotation(announcedGame, 0).id);
  });

  test('names only players who are still on the bench', () => {
    expect(['isla', 'finn']).toEqual(expect.arrayContaining(getRotation(game, 0).onIds));
  });
});

describe('an injury before the warning', () => {
  test('puts the next rotation at least 60 s away', () => {
    const game = markInjured(createRunningGame({ elapsedSec: 260 }), 'ava');

    expect(getPlannedDueTimesSec(game)[0]).toBeGreaterThanOrEqual(320);
  });

  test('keeps the period and clamps the subs in custom mode', () => {
    const options = { planMode: 'custom', periodSec: 600, subsPerRotation: 3 } as const;

    const game = markInjured(createRunningGame({ ...options, elapsedSec: 100 }), 'ava');

    expect(getPlanOutline(game)).toMatchObject({ intervalSec: 600, subsPerRotation: 2 });
  });
});

describe('a late arrival at 4:00', () => {
  const paused = createPausedGame({ elapsedSec: 240, unavailableCount: 1 });
  const game = markPlayerAvailable(paused, 'ruby', NOW_MS);

  test('joins the bench', () => {
    expect(getBenchIds(game)).toEqual(['kai', 'isla', 'finn', 'ruby']);
  });

  test('has real minutes of 0:00 against an equal share of the 36 minutes left', () => {
    expect(getStat(game, 'ruby')).toMatchObject({ playedSec: 0, targetSec: 1200 });
  });

  test('lowers the target of the others', () => {
    expect(getStat(game, 'ava').targetSec).toBe(1350);
  });

  test('does not make the plan uneven', () => {
    expect(getPlanBalance(game, NOW_MS).isEven).toBe(true);
  });
});

describe('markPlayerAvailable', () => {
  test('sends a returning player on with nobody off when playing short', () => {
    const short = markInjured(createPausedGame({ playerCount: 5 }), 'ava');

    const game = markPlayerAvailable(short, 'ava', NOW_MS);

    expect(getFieldIds(game)).toEqual(['ava', 'noah', 'mia', 'leo', 'zoe']);
  });

  test('reduces the target of a returning player by the average that the others played', () => {
    const injured = markInjured(createRunningGame({ elapsedSec: 60 }), 'ava');

    const game = markPlayerAvailable(injured, 'ava', getMsAfter(56));

    expect(getTeamTargetSec(game) - getStat(game, 'ava', getMsAfter(56)).targetSec).toBe(40);
  });

  test('keeps a non-rotating late arrival out of the plan', () => {
    const lateKeeper = createPlayer('Max', { nonRotating: true, position: 'unavailable' });
    const paused = createPausedGame({ players: [...createPlayers(), lateKeeper] });

    expect(getPlannedPlayerIds(markPlayerAvailable(paused, 'max', NOW_MS))).not.toContain('max');
  });

  test('does not apply to a player who is available', () => {
    const game = createPausedGame();

    expect(markPlayerAvailable(game, 'kai', NOW_MS)).toBe(game);
  });
});

describe('substitutePlayer', () => {
  const SUBSTITUTION = { offId: 'ava', onId: 'kai' };

  test('credits 0:10 after 10 s of play and 10 s of pause', () => {
    const game = substitutePlayer(
      createPausedGame({ elapsedSec: 10 }),
      SUBSTITUTION,
      getMsAfter(10),
    );

    expect(getStat(game, 'ava').playedSec).toBe(10);
  });

  test('splits a half into 5:00 and 15:00 when made during a pause at 5:00', () => {
    const paused = substitutePlayer(createPausedGame({ elapsedSec: 300 }), SUBSTITUTION, NOW_MS);

    const game = resolveGame(startClock(paused, getMsAfter(30)), getMsAfter(930));

    expect([getStat(game, 'ava').playedSec, getStat(game, 'kai').playedSec]).toEqual([300, 900]);
  });

  test('evens the game out again', () => {
    const game = substitutePlayer(createPausedGame({ elapsedSec: 100 }), SUBSTITUTION, NOW_MS);

    expect(getPlanBalance(game, NOW_MS).isEven).toBe(true);
  });

  test('puts a non-rotating bench player in an empty goal', () => {
    const players = [...createPlayers(), createPlayer('Max', { nonRotating: true })];

    const game = substitutePlayer(
      createPausedGame({ players }),
      { offId: 'ava', onId: 'max' },
      NOW_MS,
    );

    expect(getKeeperId(game)).toBe('max');
  });

  test('does not apply to two field players', () => {
    const game = createPausedGame();

    expect(substitutePlayer(game, { offId: 'ava', onId: 'noah' }, NOW_MS)).toBe(game);
  });
});
