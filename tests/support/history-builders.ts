import { getGameSummary, type GameSummary } from '@/game-state';
import { packGame } from '@/history/saved-game-format';
import { getSavedGameKey } from '@/history/saved-game-key';

import { createFinishedGame, NOW_MS, type PlayedGameOptions } from './game-builders';

const MS_PER_WEEK = 7 * 24 * 60 * 60 * 1000;

type SummaryOptions = PlayedGameOptions & { weeksAgo?: number };

/** Defaults to an even game of 8 players that ended at NOW_MS. weeksAgo also varies the id. */
export function createSummary({ weeksAgo = 0, ...options }: SummaryOptions = {}): GameSummary {
  const nowMs = NOW_MS - weeksAgo * MS_PER_WEEK;
  return getGameSummary(createFinishedGame({ id: `week-${weeksAgo}`, nowMs, ...options }));
}

/** Returns the storedData entries of the saved games. */
export function createStoredHistory(games: readonly GameSummary[]) {
  return Object.fromEntries(games.map((game) => [getSavedGameKey(game), packGame(game)]));
}
