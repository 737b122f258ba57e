import { getSpreadSec } from '@/rotation';
import { createPlayers } from '@tests/support/game-builders';
import { createSummary, NETBALL_OPTIONS } from '@tests/support/history-builders';

import { calculateSeason } from '../season';
import { proposeStartingOrder } from '../starting-order';

const EQUAL_OPTIONS = { playerCount: 8, onFieldCount: 5 };

/** Plays gameCount games from the proposed lineups. Returns all games, newest first. */
function playSeason(options, gameCount, earlierGames = []) {
  const games = [...earlierGames];
  for (let gameIndex = 0; gameIndex < gameCount; gameIndex += 1) {
    const players = proposeStartingOrder(createPlayers(options), calculateSeason(games)).map(
      (player, index) => ({
        ...player,
        position: index < options.onFieldCount ? 'field' : 'bench',
      }),
    );
    games.unshift(createSummary({ ...options, players }));
  }
  return games;
}

/** Returns the largest spread that the season had after any of its games. */
function getMaxSeasonSpreadSec(games) {
  const spreadsSec = games.map((_, index) => {
    const totals = [...calculateSeason(games.slice(index)).totalsByPlayerId.values()];
    return getSpreadSec(totals.map(({ playedSec }) => playedSec));
  });
  return Math.max(...spreadsSec);
}

function countBenchStarts(games, playerId) {
  const entries = games.flatMap((game) => game.players.filter(({ id }) => id === playerId));
  return entries.filter(({ stints }) => stints[0].startSec > 0).length;
}

test('10 players, 7 on court, 4×10, breaks only: ten games stay within one quarter', () => {
  expect(getMaxSeasonSpreadSec(playSeason(NETBALL_OPTIONS, 10))).toBe(600);
});

test.each([
  { playerCount: 8, onFieldCount: 7, breaks: 'quarters', periodSec: 600 },
  { playerCount: 9, onFieldCount: 7, breaks: 'quarters', periodSec: 600 },
  { playerCount: 11, onFieldCount: 7, breaks: 'quarters', periodSec: 600 },
  { playerCount: 12, onFieldCount: 5, breaks: 'quarters', periodSec: 600 },
  { playerCount: 10, onFieldCount: 7, breaks: 'half', periodSec: 1200 },
])(
  '$playerCount players, $onFieldCount on, subs at $breaks only: the season stays within one period',
  ({ periodSec, ...format }) => {
    const games = playSeason({ ...format, planMode: 'breaksOnly' }, 15);

    expect(getMaxSeasonSpreadSec(games)).toBe(periodSec);
  },
);

test('an equal game stays equal after an uneven one', () => {
  const unevenGame = createSummary({ elapsedSec: 290 });

  const [nextGame] = playSeason(EQUAL_OPTIONS, 1, [unevenGame]);

  expect(nextGame.spreadSec).toBe(0);
});

test('8 players share the bench starts of 8 equal games evenly', () => {
  const games = playSeason(EQUAL_OPTIONS, 8);

  const benchStartCounts = createPlayers().map(({ id }) => countBenchStarts(games, id));

  expect(benchStartCounts).toEqual([3, 3, 3, 3, 3, 3, 3, 3]);
});
