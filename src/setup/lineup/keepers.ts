import type { GameConfig } from '@/game-state';
import { MAX_EVEN_SPREAD_SEC } from '@/rotation';

import {
  fitField,
  insertPlayer,
  isRotating,
  listAvailablePlayers,
  mapPlayers,
  moveToPosition,
  type DraftPlayer,
  type StartingLineup,
} from './lineup';

/** The keeper is the first non-rotating player on the field, as in the game. */
export function getKeeper(lineup: StartingLineup): DraftPlayer | undefined {
  return lineup.field.find((player) => player.nonRotating);
}

/** Returns the second-half keeper, provided that they can take over from another keeper. */
export function getPlannedKeeper(lineup: StartingLineup): DraftPlayer | undefined {
  if (!getKeeper(lineup)) return undefined;
  return listAvailablePlayers(lineup).find(
    (player) => player.id === lineup.plannedKeeperId && isRotating(player),
  );
}

export function setNonRotating(
  lineup: StartingLineup,
  playerId: string,
  nonRotating: boolean,
): StartingLineup {
  return mapPlayers(lineup, (player) =>
    player.id === playerId ? { ...player, nonRotating } : player,
  );
}

/** The previous keeper joins the rotation, as does a non-rotating player who is off the field. */
export function clearKeeper(lineup: StartingLineup): StartingLineup {
  const keeper = getKeeper(lineup);
  return mapPlayers(lineup, (player) => {
    const keepsFlag = player !== keeper && lineup.field.includes(player);
    return keepsFlag ? player : { ...player, nonRotating: false };
  });
}

export function setKeeper(lineup: StartingLineup, player: DraftPlayer): StartingLineup {
  const keeper = { ...player, nonRotating: true };
  const result = insertPlayer(clearKeeper(lineup), keeper, { position: 'field', index: 0 });
  const plannedKeeperId = lineup.plannedKeeperId === player.id ? undefined : lineup.plannedKeeperId;
  return fitField({ ...result, plannedKeeperId });
}

/** The second-half keeper rotates in the first half, whatever their flag on the roster. */
export function setPlannedKeeper(lineup: StartingLineup, player: DraftPlayer): StartingLineup {
  return { ...setNonRotating(lineup, player.id, false), plannedKeeperId: player.id };
}

export function clearPlannedKeeper(lineup: StartingLineup): StartingLineup {
  return { ...lineup, plannedKeeperId: undefined };
}

/** Returns each player's equal share of the game if the two keepers share the goal. */
function getEqualShareSec(lineup: StartingLineup, lengthSec: number): number {
  const slotCount = lineup.field.filter(isRotating).length + 1;
  const playerCount = listAvailablePlayers(lineup).filter(isRotating).length + 1;
  return (lengthSec * slotCount) / playerCount;
}

/**
 * Returns the second-half keeper if they start on the field although their half in goal is a
 * full share. The plan would have to take them off after a minute.
 */
export function findKeeperToBench(
  lineup: StartingLineup,
  { lengthSec, countsGoalTime }: GameConfig,
): DraftPlayer | undefined {
  const plannedKeeper = getPlannedKeeper(lineup);
  if (!plannedKeeper || !countsGoalTime || !lineup.field.includes(plannedKeeper)) return undefined;

  const outfieldSec = getEqualShareSec(lineup, lengthSec) - lengthSec / 2;
  return outfieldSec < MAX_EVEN_SPREAD_SEC ? plannedKeeper : undefined;
}

/** Moves the result of findKeeperToBench, if any, to the end of the bench and fills the field. */
export function benchPlannedKeeper(lineup: StartingLineup, config: GameConfig): StartingLineup {
  const plannedKeeper = findKeeperToBench(lineup, config);
  return plannedKeeper ? fitField(moveToPosition(lineup, plannedKeeper, 'bench')) : lineup;
}
