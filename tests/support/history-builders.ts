import {
  endGame,
  getEpochMs,
  getGameSummary,
  getPeriodEndSec,
  markPlayerAvailable,
  markPlayerOut,
  resolveGame,
  startClock,
  type Game,
  type GameSummary,
} from '@/game-state';
import { packGame } from '@/history/saved-game-format';
import { getSavedGameKey } from '@/history/saved-game-key';

import {
  createFinishedGame,
  createRunningGame,
  getMsAfter,
  NOW_MS,
  type PlayedGameOptions,
  SEC_PER_WEEK,
} from './game-builders';

/** 10 players, 7 on court, 4×10, breaks only: eight play 30:00 and two play 20:00. */
export const NETBALL_OPTIONS = {
  playerCount: 10,
  onFieldCount: 7,
  breaks: 'quarters',
  planMode: 'breaksOnly',
} as const;

type SummaryOptions = PlayedGameOptions & { weeksAgo?: number };

/** Defaults to an even game of 8 players that ended at NOW_MS. weeksAgo also varies the id. */
export function createSummary({ weeksAgo = 0, ...options }: SummaryOptions = {}): GameSummary {
  const nowMs = getMsAfter(-weeksAgo * SEC_PER_WEEK);
  return getGameSummary(createFinishedGame({ id: `week-${weeksAgo}`, nowMs, ...options }));
}

/** Plays a running game to the end with every remaining rotation on time. */
export function finishGame(runningGame: Game): Game {
  let game = { ...runningGame, autoComplete: true };
  let periodEndMs;
  while (game.state === 'running') {
    periodEndMs = getEpochMs(game, getPeriodEndSec(game, game.periodIndex));
    game = startClock(resolveGame(game, periodEndMs), periodEndMs);
  }
  return endGame(game, periodEndMs);
}

/** At 11:00 and running: the first player was injured at 9:00, and one more has just arrived. */
export function createDisruptedGame(options: PlayedGameOptions = {}): Game {
  const injuryMs = getMsAfter(-120);
  const game = createRunningGame({
    elapsedSec: 540,
    autoComplete: true,
    unavailableCount: 1,
    nowMs: injuryMs,
    ...options,
  });
  const latePlayer = game.players.find(({ position }) => position === 'unavailable');
  const injury = { playerId: game.players[0].id, reason: 'injured' } as const;
  return markPlayerAvailable(markPlayerOut(game, injury, injuryMs), latePlayer.id, NOW_MS);
}

/** Returns the storedData entries of the saved games. */
export function createStoredHistory(games: readonly GameSummary[]) {
  return Object.fromEntries(games.map((game) => [getSavedGameKey(game), packGame(game)]));
}
