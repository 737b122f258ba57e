import { createPlayer, createPlayers, createReadyGame } from '@tests/support/game-builders';

import { DEFAULT_GAME_CONFIG, gameConfigSchema, getPlanOutline, getPlayer } from '..';
import { getPlannedPlayerIds } from './test-utils';

describe('createGame', () => {
  test('plans 8 players with 5 on the field for 2×20 as 3 subs every 5:00', () => {
    expect(getPlanOutline(createReadyGame())).toEqual({
      fieldCount: 5,
      benchCount: 3,
      rotationCount: 7,
      intervalSec: 300,
      subsPerRotation: 3,
    });
  });

  test('returns the same game, ids included, for the same input', () => {
    expect(createReadyGame()).toEqual(createReadyGame());
  });

  test('has no rotations without bench players', () => {
    expect(createReadyGame({ playerCount: 5 }).rotations).toEqual([]);
  });

  test('has no rotations without a rotating field player', () => {
    expect(createReadyGame({ hasKeeper: true, onFieldCount: 1 }).rotations).toEqual([]);
  });

  test('passes the period and subs of custom mode to the planner', () => {
    const game = createReadyGame({ planMode: 'custom', periodSec: 600, subsPerRotation: 2 });

    expect(getPlanOutline(game)).toMatchObject({ intervalSec: 600, subsPerRotation: 2 });
  });

  test.each(['field', 'bench'] as const)(
    'leaves a non-rotating %s player out of the plan',
    (position) => {
      const players = [...createPlayers(), createPlayer('Max', { nonRotating: true, position })];

      expect(getPlannedPlayerIds(createReadyGame({ players }))).not.toContain('max');
    },
  );

  test('leaves an unavailable player out of the plan', () => {
    expect(getPlannedPlayerIds(createReadyGame({ unavailableCount: 1 }))).not.toContain('ruby');
  });

  test('keeps a player who is later deleted from the roster', () => {
    const roster = createPlayers();
    const game = createReadyGame({ players: roster });

    roster.shift();

    expect(getPlayer(game, 'ava').name).toBe('Ava');
  });

  test.each([
    ['there is no half time', { hasKeeper: true, breaks: 'none' }],
    ['nobody starts in goal', { hasKeeper: false }],
    ['they are unavailable', { hasKeeper: true, playerCount: 7, unavailableCount: 1 }],
  ] as const)('ignores the second-half keeper if %s', (_, options) => {
    expect(
      createReadyGame({ ...options, plannedKeeperId: 'finn' }).plannedKeeperId,
    ).toBeUndefined();
  });
});

describe('gameConfigSchema', () => {
  test.each([
    ['lengthSec', 59],
    ['lengthSec', 14_401],
    ['lengthSec', 60.5],
    ['breakSec', 3601],
    ['onFieldCount', 0],
    ['onFieldCount', 31],
    ['periodSec', 29],
    ['subsPerRotation', 0],
    ['warnLeadSec', 121],
  ])('rejects %s of %d', (field, value) => {
    const result = gameConfigSchema.safeParse({ ...DEFAULT_GAME_CONFIG, [field]: value });

    expect(result.error?.issues[0]?.path).toEqual([field]);
  });
});
