import {
  createHalfTimeGame,
  createPausedGame,
  createRunningGame,
  getMsAfter,
  NOW_MS,
  type PlayedGameOptions,
} from '@tests/support/game-builders';

import {
  getKeeperCandidates,
  getKeeperId,
  getMissingPlayerCount,
  getTeamTargetSec,
  isKeeperChoiceDue,
  keepKeeper,
  markPlayerOut,
  resolveGame,
  substitutePlayer,
  undoLastAction,
} from '..';
import {
  getFieldIds,
  getPlannedPlayerIds,
  getRotation,
  getStat,
  markInjured,
  putInGoal,
} from './test-utils';

const HAS_KEEPER = { hasKeeper: true };

describe('isKeeperChoiceDue', () => {
  test.each(['half', 'quarters'] as const)('is true at half time with breaks %s', (breaks) => {
    expect(isKeeperChoiceDue(createHalfTimeGame({ ...HAS_KEEPER, breaks }))).toBe(true);
  });

  test.each([
    ['after Q1', createHalfTimeGame({ ...HAS_KEEPER, breaks: 'quarters', elapsedSec: 600 })],
    ['without a keeper', createHalfTimeGame()],
    ['while rows are overdue', createHalfTimeGame({ ...HAS_KEEPER, followsPlan: false })],
    ['after keeping the keeper', keepKeeper(createHalfTimeGame(HAS_KEEPER), NOW_MS)],
    ['after a swap', putInGoal(createHalfTimeGame(HAS_KEEPER), 'ava')],
  ])('is false %s', (_, game) => {
    expect(isKeeperChoiceDue(game)).toBe(false);
  });

  test('is true again after the swap is undone', () => {
    const game = putInGoal(createHalfTimeGame(HAS_KEEPER), 'ava');

    expect(isKeeperChoiceDue(undoLastAction(game, NOW_MS))).toBe(true);
  });

  test('is true at half time despite a swap in the first half', () => {
    const game = putInGoal(createRunningGame({ ...HAS_KEEPER, autoComplete: true }), 'ava');

    expect(isKeeperChoiceDue(resolveGame(game, getMsAfter(1200)))).toBe(true);
  });
});

describe('getKeeperCandidates', () => {
  test('lists the least-played first, with the total that each would finish on', () => {
    const candidates = getKeeperCandidates(createHalfTimeGame(HAS_KEEPER), NOW_MS);

    expect(candidates.map(({ finalSec }) => finalSec)).toEqual([
      1800, 1800, 1800, 1800, 2100, 2100, 2100, 2100,
    ]);
  });

  test('omits the keeper and unavailable players', () => {
    const game = createPausedGame({ ...HAS_KEEPER, playerCount: 2, unavailableCount: 1 });

    expect(getKeeperCandidates(game, NOW_MS).map(({ player }) => player.id)).toEqual([
      'ava',
      'noah',
    ]);
  });
});

describe('swapKeeper', () => {
  test('makes the incoming player the keeper', () => {
    expect(getKeeperId(putInGoal(createHalfTimeGame(HAS_KEEPER), 'ava'))).toBe('ava');
  });

  test.each([
    ['field', 'ava'],
    ['bench', 'kai'],
  ])('gives the outgoing keeper the position of a %s player', (position, incomingId) => {
    const game = putInGoal(createPausedGame(HAS_KEEPER), incomingId);

    expect(getStat(game, 'sam').player).toMatchObject({ position, nonRotating: false });
  });

  test('recalculates without a new keeper who was in the half-time rotation', () => {
    const game = createHalfTimeGame(HAS_KEEPER);
    const [incomingId = ''] = getRotation(game, 3).onIds;

    expect(getPlannedPlayerIds(putInGoal(game, incomingId))).not.toContain(incomingId);
  });

  test('counts the time in goal as played', () => {
    const game = putInGoal(createHalfTimeGame(HAS_KEEPER), 'ava');

    expect(getStat(game, 'sam').targetSec).toBe(getTeamTargetSec(game));
  });

  test('gives the outgoing keeper an equal share of the second half if time in goal does not count', () => {
    const options = {
      ...HAS_KEEPER,
      countsGoalTime: false,
      playerCount: 10,
      planMode: 'custom',
      periodSec: 600,
      subsPerRotation: 5,
    } as const;

    const game = putInGoal(createHalfTimeGame(options), 'ava');

    expect(getStat(game, 'sam').targetSec).toBe(1800);
  });

  test('leaves the flags of the roster snapshot unchanged', () => {
    const game = createHalfTimeGame(HAS_KEEPER);

    expect(putInGoal(game, 'ava').players).toEqual(game.players);
  });

  test('is what an unplanned sub of the keeper does', () => {
    const game = substitutePlayer(
      createPausedGame(HAS_KEEPER),
      { offId: 'sam', onId: 'kai' },
      NOW_MS,
    );

    expect(getKeeperId(game)).toBe('kai');
  });

  test('does not apply to an injured player', () => {
    const game = markInjured(createPausedGame(HAS_KEEPER), 'ava');

    expect(putInGoal(game, 'ava')).toBe(game);
  });
});

describe('an injured keeper', () => {
  function injureKeeper(options: PlayedGameOptions, newKeeperId?: string) {
    const game = createPausedGame({ ...HAS_KEEPER, elapsedSec: 100, ...options });
    return markPlayerOut(game, { playerId: 'sam', reason: 'injured', newKeeperId }, NOW_MS);
  }

  test('is replaced by the chosen player', () => {
    expect(getKeeperId(injureKeeper({}, 'finn'))).toBe('finn');
  });

  test('is replaced by the least-played player by default', () => {
    expect(getKeeperId(injureKeeper({}))).toBe('kai');
  });

  test('brings on a bench player when a field player goes in goal', () => {
    expect(getFieldIds(injureKeeper({}, 'ava'))).toEqual([
      'noah',
      'mia',
      'leo',
      'zoe',
      'kai',
      'ava',
    ]);
  });

  test('leaves the team short, but with a keeper, when the bench is empty', () => {
    const game = injureKeeper({ playerCount: 5 }, 'ava');

    expect([getKeeperId(game), getMissingPlayerCount(game)]).toEqual(['ava', 1]);
  });
});
