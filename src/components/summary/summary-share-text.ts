import type { GameSummary, PlayerSummary } from '@/game-state';
import { formatDeviation, formatDuration, getTotalSec } from '@/lib';

import { joinParagraphs } from '../share';
import { formatGameDate } from './game-date';
import {
  getDeviationSec,
  getSummaryHeadline,
  getSummaryNotes,
  getSummaryTitle,
  isReserve,
} from './summary-description';

function getPlayerRemarks(player: PlayerSummary, teamTargetSec: number): string[] {
  if (isReserve(player)) return [];
  if (player.isKeeper) return ['keeper'];
  if (player.outReason) return [player.outReason];

  const remarks: string[] = [];
  const deviationSec = getDeviationSec(player);
  const goalSec = getTotalSec(player.stints.filter((stint) => stint.inGoal));
  if (deviationSec !== 0) remarks.push(formatDeviation(deviationSec));
  if (player.targetSec !== teamTargetSec) {
    remarks.push(`target ${formatDuration(player.targetSec)}`);
  }
  if (goalSec > 0) remarks.push(`${formatDuration(goalSec)} in goal`);
  return remarks;
}

function formatPlayerLine(player: PlayerSummary, teamTargetSec: number): string {
  const line = `• ${player.name} ${formatDuration(player.playedSec)}`;
  const remarks = getPlayerRemarks(player, teamTargetSec);
  return remarks.length > 0 ? `${line} (${remarks.join(', ')})` : line;
}

export function formatSummaryShareText(summary: GameSummary): string {
  return joinParagraphs([
    [
      `${summary.teamName} · ${formatGameDate(summary, 'date')}`,
      `${getSummaryTitle(summary)}. ${getSummaryHeadline(summary)}.`,
      ...getSummaryNotes(summary),
    ],
    [
      `Minutes played (target ${formatDuration(summary.targetSec)})`,
      ...summary.players.map((player) => formatPlayerLine(player, summary.targetSec)),
    ],
  ]);
}
