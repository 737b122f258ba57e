import { createEmptyTotals, type Season, type SeasonTotals } from './season';

export type RosterPlayer = SeasonTotals['player'] & { active: boolean };

/** Each list starts with the player who is furthest behind. */
type SeasonTable = { squad: SeasonTotals[]; formerPlayers: SeasonTotals[] };

function compareTotals(a: SeasonTotals, b: SeasonTotals): number {
  return Number(b.gameCount > 0) - Number(a.gameCount > 0) || a.deviationSec - b.deviationSec;
}

/** Joins the season's totals with the roster's current names and numbers. */
export function createSeasonTable(season: Season, roster: readonly RosterPlayer[]): SeasonTable {
  const squad = roster
    .filter((player) => player.active)
    .map((player) => {
      const totals = season.totalsByPlayerId.get(player.id) ?? createEmptyTotals(player);
      return { ...totals, player };
    });

  const formerPlayers: SeasonTotals[] = [];
  for (const totals of season.totalsByPlayerId.values()) {
    const player = roster.find(({ id }) => id === totals.player.id);
    if (!player?.active) formerPlayers.push({ ...totals, player: player ?? totals.player });
  }

  return { squad: squad.sort(compareTotals), formerPlayers: formerPlayers.sort(compareTotals) };
}
