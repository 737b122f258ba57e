import {
  fitField,
  getDefaultSlot,
  insertPlayer,
  listAvailablePlayers,
  moveToPosition,
  type DraftPlayer,
  type StartingLineup,
} from './lineup';

/** A non-rotating player heads the field, and any other player joins the end of the bench. */
export function addAvailablePlayer(lineup: StartingLineup, player: DraftPlayer): StartingLineup {
  const target = getDefaultSlot(player, player.nonRotating ? 'field' : 'bench');
  return fitField(insertPlayer(lineup, player, target));
}

/** Makes exactly the players of absentIds unavailable, and fills the field. */
export function applyAttendance(
  lineup: StartingLineup,
  absentIds: readonly string[],
): StartingLineup {
  let result = lineup;
  for (const player of listAvailablePlayers(lineup)) {
    if (absentIds.includes(player.id)) result = moveToPosition(result, player, 'unavailable');
  }
  for (const player of lineup.unavailable) {
    if (!absentIds.includes(player.id)) result = addAvailablePlayer(result, player);
  }
  return fitField(result);
}
