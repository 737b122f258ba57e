import {
  fitField,
  insertPlayer,
  isRotating,
  listAvailablePlayers,
  mapPlayers,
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
