import type { GameSummary } from '@/game-state';

export type SavedGameIds = Pick<GameSummary, 'id' | 'teamId'>;

/** A team's games are found by this prefix, so there is no index to keep consistent. */
export function getTeamKeyPrefix(teamId: string): string {
  return `savedGame:${teamId}:`;
}

export function getSavedGameKey({ id, teamId }: SavedGameIds): string {
  return `${getTeamKeyPrefix(teamId)}${id}`;
}
