import { getDeviationSec, type GameSummary, type PlayerSummary } from '@/game-state';
import { formatDeviation, formatDuration, getTotalSec } from '@/lib';

import { joinParagraphs } from '../share';
import { formatGameDate } from './game-date';
import {
  getSummaryHeadline,
  getSummaryNotes,
  getSummaryTitle,
  isReserve,
} from './summary-description';
import { KEEPER_TEXT, type KeeperText } from '../keeper-text';

function getPlayerRemarks(
  player: PlayerSummary,
  teamTargetSec: number,
  keeperText: KeeperText,
): string[] {
  if (isReserve(player)) return [];
  if (player.isKeeper) return [keeperText.summaryRemark];
  if (player.outReason) return [player.outReason];

  const remarks: string[] = [];
  const deviationSec = getDeviationSec(player);
  const goalSec = getTotalSec(player.stints.filter((stint) => stint.inGoal));
  if (deviationSec !== 0) remarks.push(formatDeviation(deviationSec));
  if (player.targetSec !== teamTargetSec) {
    remarks.push(`target ${formatDuration(player.targetSec)}`);
  }
  if (goalSec > 0) remarks.push(`${formatDuration(goalSec)} ${keeperText.positionPhrase}`);
  return remarks;
}

function formatPlayerLine(
  player: PlayerSummary,
  teamTargetSec: number,
  keeperText: KeeperText,
): string {
  const line = `• ${player.name} ${formatDuration(player.playedSec)}`;
  const remarks = getPlayerRemarks(player, teamTargetSec, keeperText);
  return remarks.length > 0 ? `${line} (${remarks.join(', ')})` : line;
}

export function formatSummaryShareText(summary: GameSummary, keeperText = KEEPER_TEXT): string {
  return joinParagraphs([
    [
      `${summary.teamName} · ${formatGameDate(summary, 'date')}`,
      `${getSummaryTitle(summary)}. ${getSummaryHeadline(summary)}.`,
      ...getSummaryNotes(summary),
    ],
    [
      `Minutes played (target ${formatDuration(summary.targetSec)})`,
      ...summary.players.map((player) => formatPlayerLine(player, summary.targetSec, keeperText)),
    ],
  ]);
}
