import { type Game, getLineupBeforeRotation, type LineupPlayer, type Rotation } from '@/game-state';

/** Returns who could take the part that playerId has in rotation. */
export function getReplacementCandidates(
  game: Game,
  rotation: Rotation,
  playerId: string,
): LineupPlayer[] {
  const { field, bench } = getLineupBeforeRotation(game, rotation.id);
  const players = rotation.offIds.includes(playerId) ? field : bench;
  return players.filter(({ id, nonRotating }) => id !== playerId && !nonRotating);
}
