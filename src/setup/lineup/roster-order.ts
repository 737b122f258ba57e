import {
  listAvailablePlayers,
  proposeLineup,
  type DraftPlayer,
  type StartingLineup,
} from './lineup';

/** Proposes the field and the bench again in the order of roster. Attendance and keepers stay. */
export function applyRosterOrder(
  lineup: StartingLineup,
  roster: readonly DraftPlayer[],
): StartingLineup {
  const orderedIds = roster.map(({ id }) => id);
  const orderedPlayers = listAvailablePlayers(lineup).sort(
    (a, b) => orderedIds.indexOf(a.id) - orderedIds.indexOf(b.id),
  );
  const { field, bench } = proposeLineup(orderedPlayers, lineup.onFieldCount);
  return { ...lineup, field, bench };
}
