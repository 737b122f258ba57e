import { z } from 'zod';

import { addAvailablePlayer } from './attendance';
import {
  fitField,
  listPlayers,
  POSITIONS,
  type DraftPlayer,
  type Position,
  type StartingLineup,
} from './lineup';

const lineupEntrySchema = z.object({
  playerId: z.string(),
  position: z.enum(POSITIONS),
  /** Present only if it differs from the roster, so that a later roster edit still applies. */
  nonRotating: z.boolean().optional(),
});

export const savedLineupSchema = z.object({
  /** In lineup order. */
  entries: z.array(lineupEntrySchema),
  onFieldCount: z.int(),
  plannedKeeperId: z.string().optional(),
});

export type SavedLineup = z.infer<typeof savedLineupSchema>;

export function serializeLineup(
  lineup: StartingLineup,
  roster: readonly DraftPlayer[],
): SavedLineup {
  const rosterFlags = new Map(roster.map((player) => [player.id, player.nonRotating]));
  const entries = listPlayers(lineup).map(({ id, position, nonRotating }) => ({
    playerId: id,
    position,
    nonRotating: nonRotating === rosterFlags.get(id) ? undefined : nonRotating,
  }));
  return { entries, onFieldCount: lineup.onFieldCount, plannedKeeperId: lineup.plannedKeeperId };
}

/**
 * Applies saved to the current roster and onFieldCount. A vacancy that the user left on the field
 * is kept until either of them changes.
 */
export function restoreLineup(
  saved: SavedLineup,
  roster: readonly DraftPlayer[],
  onFieldCount: number,
): StartingLineup {
  const unassignedPlayers = new Map(roster.map((player) => [player.id, player]));
  const lists: Record<Position, DraftPlayer[]> = { field: [], bench: [], unavailable: [] };
  for (const { playerId, position, nonRotating } of saved.entries) {
    const player = unassignedPlayers.get(playerId);
    if (!player) continue;
    lists[position].push({ ...player, nonRotating: nonRotating ?? player.nonRotating });
    unassignedPlayers.delete(playerId);
  }

  let lineup: StartingLineup = { ...lists, onFieldCount, plannedKeeperId: saved.plannedKeeperId };
  const isRosterUnchanged = unassignedPlayers.size === 0 && roster.length === saved.entries.length;
  if (isRosterUnchanged && onFieldCount === saved.onFieldCount) return lineup;

  for (const player of unassignedPlayers.values()) lineup = addAvailablePlayer(lineup, player);
  return fitField(lineup);
}
