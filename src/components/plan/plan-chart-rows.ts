import { getTeamTargetSec, type Game, type PlayerGameStat } from '@/game-state';
import { formatDuration } from '@/lib';

import {
  BADGE_BY_OUT_REASON,
  createChartStint,
  createDeviationBadge,
  type ChartRow,
} from '../stint-chart';

function createProjectedRow(game: Game, stat: PlayerGameStat, showsDeviation: boolean): ChartRow {
  const { player, projectedSec, targetSec } = stat;
  const isProjected = game.state !== 'ready';
  const targetText = formatDuration(targetSec);
  return {
    id: player.id,
    name: player.name,
    note: targetSec === getTeamTargetSec(game) ? undefined : `Own target ${targetText}`,
    stints: [
      ...stat.stints.map(createChartStint),
      ...stat.projectedStints.map((stint) => ({ ...createChartStint(stint), isProjected })),
    ],
    totalSec: projectedSec,
    badge: showsDeviation ? createDeviationBadge(projectedSec - targetSec) : undefined,
    accessibilityLabel: `${player.name}, projected ${formatDuration(projectedSec)}, target ${targetText}`,
  };
}

/** Returns the rotating players, followed by those who are injured or have left. */
export function createPlanChartRows(game: Game, stats: readonly PlayerGameStat[]): ChartRow[] {
  const comparedStats = stats.filter((stat) => stat.isCompared);
  const showsDeviation = comparedStats.some((stat) => stat.projectedSec !== stat.targetSec);
  const rows = comparedStats.map((stat) => createProjectedRow(game, stat, showsDeviation));

  for (const { player, playedSec, stints } of stats) {
    if (!player.outReason) continue;
    rows.push({
      id: player.id,
      name: player.name,
      stints: stints.map(createChartStint),
      totalSec: playedSec,
      badge: BADGE_BY_OUT_REASON[player.outReason],
      accessibilityLabel: `${player.name}, played ${formatDuration(playedSec)}, ${player.outReason}`,
    });
  }
  return rows;
}
