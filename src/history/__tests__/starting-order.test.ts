import { createEmptyTotals } from '../season';
import { getStartingReason, proposeStartingOrder } from '../starting-order';

const PLAYERS = [{ id: 'ava' }, { id: 'noah' }, { id: 'mia' }];

/** By default every player is on target and started the latest game on the field. */
function createSeason(overridesByPlayerId = {}) {
  const entries = PLAYERS.map((player) => [
    player.id,
    { ...createEmptyTotals(player), startStreak: 1, ...overridesByPlayerId[player.id] },
  ]);
  return { gameCount: 1, totalsByPlayerId: new Map(entries) };
}

function getStartingIds(season) {
  return proposeStartingOrder(PLAYERS, season).map(({ id }) => id);
}

function getRanks(season) {
  const players = proposeStartingOrder(PLAYERS, season);
  return Object.fromEntries(players.map(({ id, tieBreakRank }) => [id, tieBreakRank]));
}

test('keeps the roster order, with equal ranks, before the first game', () => {
  const season = { gameCount: 0, totalsByPlayerId: new Map() };

  expect(proposeStartingOrder(PLAYERS, season)).toEqual([
    { id: 'ava', tieBreakRank: 0 },
    { id: 'noah', tieBreakRank: 0 },
    { id: 'mia', tieBreakRank: 0 },
  ]);
});

test('starts the player who is furthest behind', () => {
  const season = createSeason({ noah: { deviationSec: -61 }, mia: { deviationSec: -300 } });

  expect(getStartingIds(season)).toEqual(['mia', 'noah', 'ava']);
});

test('starts a player who was on the bench last time, even if they are ahead', () => {
  const season = createSeason({ mia: { deviationSec: 300, startStreak: -1 } });

  expect(getStartingIds(season)).toEqual(['mia', 'ava', 'noah']);
});

test('benches the player with the longest run of starts when deviations are a few seconds', () => {
  const season = createSeason({ ava: { deviationSec: -20, startStreak: 3 } });

  expect(getStartingIds(season)).toEqual(['noah', 'mia', 'ava']);
});

test('ranks a bench start before a deficit of a few seconds', () => {
  const season = createSeason({
    noah: { deviationSec: -20 },
    mia: { deviationSec: 20, startStreak: -1 },
  });

  expect(getRanks(season)).toEqual({ mia: 0, noah: 1, ava: 2 });
});

test('ranks a deficit of minutes before a bench start', () => {
  const season = createSeason({ noah: { deviationSec: -120 }, mia: { startStreak: -1 } });

  expect(getRanks(season)).toEqual({ noah: 0, mia: 1, ava: 2 });
});

test.each([
  [{ deviationSec: -240 }, '4:00 behind this season'],
  [{ startStreak: -1 }, 'On the bench last time'],
  [{ deviationSec: -60 }, undefined],
])('the starting reason for %j is %j', (totals, expectedReason) => {
  expect(getStartingReason(createSeason({ ava: totals }), 'ava')).toBe(expectedReason);
});
