import { createId } from '@/lib';
import { checkAddPlayers, type LimitResult } from '@/subscription';

import { playerDetailsSchema, type PlayerDetails } from './input-rules';
import { getActivePlayers, type Player } from './team';
import { assertUserTeam } from './team-actions';
import { findTeam, getLimitContext, updateTeam } from './team-store';

/** Returns the limit that blocks addedCount more active players in the team. */
export function checkNewPlayers(teamId: string, addedCount: number): LimitResult {
  const team = findTeam(teamId);
  if (!team) return undefined;
  return checkAddPlayers(getLimitContext(), team, getActivePlayers(team).length + addedCount);
}

/** Adds every player of detailsList, or none of them. */
export function addPlayers(teamId: string, detailsList: readonly PlayerDetails[]): LimitResult {
  assertUserTeam(teamId);
  const limit = checkNewPlayers(teamId, detailsList.length);
  if (limit) return limit;

  const newPlayers = detailsList.map((details) => ({
    id: createId(),
    ...playerDetailsSchema.parse(details),
    active: true,
  }));
  return updateTeam(teamId, ({ players }) => ({ players: [...players, ...newPlayers] }));
}

function patchPlayer(teamId: string, playerId: string, changes: Partial<Player>): LimitResult {
  assertUserTeam(teamId);
  return updateTeam(teamId, ({ players }) => ({
    players: players.map((player) => (player.id === playerId ? { ...player, ...changes } : player)),
  }));
}

export function updatePlayer(
  teamId: string,
  playerId: string,
  details: PlayerDetails,
): LimitResult {
  // number is named so that an absent value clears the stored one.
  const { name, number, nonRotating } = playerDetailsSchema.parse(details);
  return patchPlayer(teamId, playerId, { name, number, nonRotating });
}

export function deletePlayer(teamId: string, playerId: string): LimitResult {
  return patchPlayer(teamId, playerId, { active: false });
}
