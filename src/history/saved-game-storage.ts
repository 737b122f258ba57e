import { z } from 'zod';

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

/** Touches are handled between batches, while a long history is being validated. */
const READ_BATCH_SIZE = 50;

/** Followed by the id of a deleted team, until all of its games are removed. */
const TOMBSTONE_KEY_PREFIX = 'deletedTeam:';

export type TeamGames = { games: readonly GameSummary[]; unreadableCount: number };

function getTombstoneKey(teamId: string): string {
  return `${TOMBSTONE_KEY_PREFIX}${teamId}`;
}

function createStoredValue(key: string): StoredValue<GameSummary> {
  return { key, label: 'a saved game', schema: savedGameSchema };
}

/** Storage refuses to write a key that has not been read. */
async function overwriteValue(storedValue: StoredValue<unknown>, value: unknown): Promise<boolean> {
  await readStoredValues([storedValue]);
  return writeStoredValue(storedValue, value);
}

/** Rejects if the keys cannot be listed. */
export async function readTeamGames(teamId: string): Promise<TeamGames> {
  const keys = await listStoredKeys(getTeamKeyPrefix(teamId));
  const games: GameSummary[] = [];
  for (let index = 0; index < keys.length; index += READ_BATCH_SIZE) {
    const batchKeys = keys.slice(index, index + READ_BATCH_SIZE);
    games.push(...(await readStoredValues(batchKeys.map(createStoredValue))));
  }
  return { games, unreadableCount: keys.length - games.length };
}

/** Resolves to whether the game is stored. A repeated call overwrites the same key. */
export function writeGame(game: GameSummary): Promise<boolean> {
  return overwriteValue(createStoredValue(getSavedGameKey(game)), packGame(game));
}

export async function removeGame(game: SavedGameIds): Promise<void> {
  await removeStoredKey(getSavedGameKey(game));
}

/** The tombstone is removed last, so that purgeDeletedTeams can resume after any failure. */
async function purgeTeam(teamId: string): Promise<void> {
  const gameKeys = await listStoredKeys(getTeamKeyPrefix(teamId)).catch(() => undefined);
  if (!gameKeys) return;

  for (const key of [...gameKeys, getTombstoneKey(teamId)]) {
    const isRemoved = await removeStoredKey(key);
    if (!isRemoved) return;
  }
}

export async function removeTeamGames(teamId: string): Promise<void> {
  const key = getTombstoneKey(teamId);
  await overwriteValue({ key, label: 'a deleted team', schema: z.literal(true) }, true);
  await purgeTeam(teamId);
}

/** Completes each removeTeamGames that failed or was interrupted. */
export async function purgeDeletedTeams(): Promise<void> {
  const tombstoneKeys = await listStoredKeys(TOMBSTONE_KEY_PREFIX).catch(() => []);
  for (const key of tombstoneKeys) await purgeTeam(key.slice(TOMBSTONE_KEY_PREFIX.length));
}
