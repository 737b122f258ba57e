import { getGameSummary } from '@/game-state';
import { createDisruptedGame, createSummary, finishGame } from '@tests/support/history-builders';

import { calculateSeason } from '../season';
import { createSeasonTable } from '../season-table';
import { getRunningDeviationsSec } from '../season-trend';

/** Ava plays all 4:00 against a target of 2:00, and Noah does not get on. */
function createUnevenGame(options = {}) {
  return createSummary({ names: ['Ava', 'Noah'], onFieldCount: 1, elapsedSec: 240, ...options });
}

function getTotals(games, playerId) {
  return calculateSeason(games).totalsByPlayerId.get(playerId);
}

describe('calculateSeason', () => {
  test('adds up games, played time and deviation', () => {
    const games = [createUnevenGame(), createUnevenGame(), createSummary()];

    expect(getTotals(games, 'ava')).toMatchObject({
      gameCount: 3,
      playedSec: 1980,
      deviationSec: 240,
    });
  });

  test('an absence adds neither a game nor a deviation', () => {
    const games = [createSummary({ playerCount: 7, unavailableCount: 1 }), createSummary()];

    expect(getTotals(games, 'finn')).toMatchObject({ gameCount: 1, deviationSec: 0 });
  });

  test('an injury adds the played time but no deviation', () => {
    const games = [getGameSummary(finishGame(createDisruptedGame()))];

    expect(getTotals(games, 'ava')).toMatchObject({ playedSec: 300, deviationSec: 0 });
  });

  test('a late arrival does not count as a start on the bench', () => {
    const games = [getGameSummary(finishGame(createDisruptedGame()))];

    expect(getTotals(games, 'ruby').startStreak).toBe(0);
  });

  test('a whole game in goal adds no deviation', () => {
    const games = [createSummary({ hasKeeper: true })];

    expect(getTotals(games, 'sam')).toMatchObject({ playedSec: 2400, deviationSec: 0 });
  });
});

describe('getRunningDeviationsSec', () => {
  test('is constant across a missed game', () => {
    const missedGame = createUnevenGame({ names: ['Mia', 'Leo'] });
    const games = [createUnevenGame(), missedGame, createUnevenGame()];

    expect(getRunningDeviationsSec(getTotals(games, 'noah'), games)).toEqual([0, -120, -120, -240]);
  });

  test('starts from the total of the games before recentGames', () => {
    const games = [createUnevenGame(), createUnevenGame(), createUnevenGame()];

    expect(getRunningDeviationsSec(getTotals(games, 'ava'), games.slice(0, 1))).toEqual([240, 360]);
  });
});

describe('createSeasonTable', () => {
  const AVA = { id: 'ava', name: 'Ava', active: true };
  const NOAH = { id: 'noah', name: 'Noah', active: true };

  function createTable(roster) {
    return createSeasonTable(calculateSeason([createUnevenGame()]), roster);
  }

  test('lists the player furthest behind first and a player without games last', () => {
    const { squad } = createTable([{ id: 'mia', name: 'Mia', active: true }, AVA, NOAH]);

    expect(squad.map(({ player }) => player.name)).toEqual(['Noah', 'Ava', 'Mia']);
  });

  test('uses the current name of a renamed player', () => {
    const { squad } = createTable([{ ...AVA, name: 'Avery' }, NOAH]);

    expect(squad[1]).toMatchObject({ player: { name: 'Avery' }, playedSec: 240 });
  });

  test.each([
    ['is inactive', [{ ...AVA, active: false }, NOAH]],
    ['is missing from the roster', [NOAH]],
  ])('keeps the totals of a player who %s', (_, roster) => {
    expect(createTable(roster).formerPlayers).toMatchObject([
      { player: { name: 'Ava' }, playedSec: 240 },
    ]);
  });
});
