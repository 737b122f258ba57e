import { useEffect } from 'react';
import { create } from 'zustand';

import type { GameSummary } from '@/game-state';

import type { SavedGameIds } from './saved-game-key';
import {
  purgeDeletedTeams,
  readTeamGames,
  removeGame,
  removeTeamGames,
  writeGame,
  type TeamGames,
} from './saved-game-storage';

/** Loaded games are ordered newest first. */
type TeamHistory =
  { status: 'loading' } | { status: 'failed' } | ({ status: 'loaded' } & TeamGames);

const LOADING_HISTORY: TeamHistory = { status: 'loading' };

/** Caches, by team id, the histories that a screen has requested. */
const useHistoryStore = create<Partial<Record<string, TeamHistory>>>()(() => ({}));

function getCachedHistory(teamId: string): TeamHistory | undefined {
  return useHistoryStore.getState()[teamId];
}

function setCachedHistory(teamId: string, history: TeamHistory | undefined): void {
  useHistoryStore.setState({ [teamId]: history });
}

function sortNewestFirst(games: readonly GameSummary[]): GameSummary[] {
  return [...games].sort((a, b) => Date.parse(b.startedAt) - Date.parse(a.startedAt));
}

async function readTeamHistory(teamId: string): Promise<TeamHistory> {
  try {
    const { games, unreadableCount } = await readTeamGames(teamId);
    if (games.length === 0 && unreadableCount > 0) return { status: 'failed' };
    return { status: 'loaded', games: sortNewestFirst(games), unreadableCount };
  } catch {
    return { status: 'failed' };
  }
}

export async function loadTeamHistory(teamId: string): Promise<void> {
  const pendingHistory: TeamHistory = { status: 'loading' };
  setCachedHistory(teamId, pendingHistory);
  const history = await readTeamHistory(teamId);
  // A save or a deletion during the read replaces pendingHistory and makes the result stale.
  if (getCachedHistory(teamId) === pendingHistory) setCachedHistory(teamId, history);
}

/** Replaces the cached game with replacement, or invalidates a history that is not loaded. */
function replaceCachedGame({ id, teamId }: SavedGameIds, replacement?: GameSummary): void {
  const history = getCachedHistory(teamId);
  if (history?.status !== 'loaded') {
    setCachedHistory(teamId, undefined);
    return;
  }

  const games = history.games.filter((game) => game.id !== id);
  if (replacement) games.push(replacement);
  setCachedHistory(teamId, { ...history, games: sortNewestFirst(games) });
}

/** Resolves to whether the game is stored. Saving a game twice keeps one copy. */
export async function saveGame(game: GameSummary): Promise<boolean> {
  const isStored = await writeGame(game);
  void purgeDeletedTeams();
  if (isStored) replaceCachedGame(game, game);
  return isStored;
}

/** Also cancels the retry of a failed saveGame. Storage retries a failed removal. */
export function deleteSavedGame(game: SavedGameIds): void {
  void removeGame(game);
  replaceCachedGame(game);
}

export async function deleteTeamHistory(teamId: string): Promise<void> {
  await removeTeamGames(teamId);
  setCachedHistory(teamId, undefined);
}

export function findLoadedGame({ id, teamId }: SavedGameIds): GameSummary | undefined {
  const history = getCachedHistory(teamId);
  return history?.status === 'loaded' ? history.games.find((game) => game.id === id) : undefined;
}

/** Returns the team's saved games, which are read from storage on first use. */
export function useTeamHistory(teamId: string): TeamHistory {
  const history = useHistoryStore((histories) => histories[teamId]);

  useEffect(() => {
    // Another screen's effect may have started the read since this render.
    if (!history && !getCachedHistory(teamId)) void loadTeamHistory(teamId);
  }, [history, teamId]);

  return history ?? LOADING_HISTORY;
}
