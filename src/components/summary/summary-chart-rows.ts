import { getDeviationSec, type GameSummary, type PlayerSummary } from '@/game-state';
import { formatDuration } from '@/lib';

import {
  BADGE_BY_OUT_REASON,
  createChartStint,
  createDeviationBadge,
  type ChartRow,
} from '../stint-chart';

function describeDeviation(deviationSec: number): string {
  if (deviationSec === 0) return 'on target';
  return `${formatDuration(deviationSec)} ${deviationSec < 0 ? 'under' : 'over'} target`;
}

function getTargetNote(player: PlayerSummary, teamTargetSec: number): string | undefined {
  if (player.outReason) return undefined;

  const targetText = formatDuration(player.targetSec);
  if (player.arrivedLate) return `Arrived late · target ${targetText}`;
  return player.targetSec === teamTargetSec ? undefined : `Own target ${targetText}`;
}

function createChartRow(player: PlayerSummary, teamTargetSec: number): ChartRow {
  const { id, name, playedSec, outReason } = player;
  const deviationSec = getDeviationSec(player);
  const note = getTargetNote(player, teamTargetSec);
  const resultText = outReason ?? describeDeviation(deviationSec);
  const label = `${name}, played ${formatDuration(playedSec)}, ${resultText}`;
  return {
    id,
    name,
    note,
    stints: player.stints.map(createChartStint),
    totalSec: playedSec,
    badge: outReason ? BADGE_BY_OUT_REASON[outReason] : createDeviationBadge(deviationSec),
    accessibilityLabel: note ? `${label}. ${note}` : label,
  };
}

export function createSummaryChartRows(summary: GameSummary): ChartRow[] {
  return summary.players
    .filter((player) => !player.isKeeper)
    .map((player) => createChartRow(player, summary.targetSec));
}
