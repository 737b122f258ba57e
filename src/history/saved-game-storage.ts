import type { GameSummary } from '@/game-state';
import {
  listStoredKeys,
  readStoredValues,
  removeStoredKey,
  writeStoredValue,
  type StoredValue,
} from '@/storage';

import { packGame, savedGameSchema } from './saved-game-format';
import { getSavedGameKey, getTeamKeyPrefix, type SavedGameIds } from './saved-game-key';

export type TeamGames = { games: readonly GameSummary[]; unreadableCount: number };

function createStoredValue(key: string): StoredValue<GameSummary> {
  return { key, label: 'a saved game', schema: savedGameSchema };
}

/** Rejects if the keys cannot be listed. */
export async function readTeamGames(teamId: string): Promise<TeamGames> {
  const keys = await listStoredKeys(getTeamKeyPrefix(teamId));
  const games = await readStoredValues(keys.map(createStoredValue));
  return { games, unreadableCount: keys.length - games.length };
}

/** Resolves to whether the game is stored. A repeated call overwrites the same key. */
export async function writeGame(game: GameSummary): Promise<boolean> {
  const storedValue = createStoredValue(getSavedGameKey(game));
  // Storage refuses to write a key that has not been read.
  await readStoredValues([storedValue]);
  return writeStoredValue<unknown>(storedValue, packGame(game));
}

export async function removeGame(game: SavedGameIds): Promise<void> {
  await removeStoredKey(getSavedGameKey(game));
}

/** Rejects if the keys cannot be listed. */
export async function removeTeamGames(teamId: string): Promise<void> {
  const keys = await listStoredKeys(getTeamKeyPrefix(teamId));
  for (const key of keys) await removeStoredKey(key);
}
