import type { GameSummary, PlayerSummary } from '@/game-state';
import { formatDeviation, formatDuration } from '@/lib';

import { joinParagraphs } from '../share';
import { formatGameDate } from './game-date';
import {
  getDeviationSec,
  getSummaryHeadline,
  getSummaryNotes,
  getSummaryTitle,
} from './summary-description';

function getPlayerRemark(player: PlayerSummary): string | undefined {
  if (player.isKeeper) return 'keeper';
  if (player.outReason) return player.outReason;
  const deviationSec = getDeviationSec(player);
  return deviationSec === 0 ? undefined : formatDeviation(deviationSec);
}

function formatPlayerLine(player: PlayerSummary): string {
  const line = `• ${player.name} ${formatDuration(player.playedSec)}`;
  const remark = getPlayerRemark(player);
  return remark ? `${line} (${remark})` : line;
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
      ...summary.players.map(formatPlayerLine),
    ],
  ]);
}
