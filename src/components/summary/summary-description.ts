import type { GameSummary, PlayerSummary } from '@/game-state';
import { formatCount, formatDuration, formatList } from '@/lib';
import { MAX_EVEN_SPREAD_SEC } from '@/rotation';

import { TARGET_TOLERANCE_SEC } from '../stint-chart';

/** Several names that are longer than this together are replaced by their count. */
const MAX_NAME_LIST_LENGTH = 24;

export function getDeviationSec(player: PlayerSummary): number {
  return player.playedSec - player.targetSec;
}

function getComparedPlayers(summary: GameSummary): PlayerSummary[] {
  return summary.players.filter((player) => !player.isKeeper && !player.outReason);
}

/** In a game of a minute or less, the spread alone would count this as even. */
function hasMissedGame(player: PlayerSummary): boolean {
  return player.playedSec === 0 && player.targetSec > 0;
}

export function isEvenGame(summary: GameSummary): boolean {
  return (
    summary.spreadSec <= MAX_EVEN_SPREAD_SEC && !getComparedPlayers(summary).some(hasMissedGame)
  );
}

function formatSubject(players: readonly PlayerSummary[]): string {
  const nameList = formatList(players.map(({ name }) => name));
  const isTooLong = players.length > 1 && nameList.length > MAX_NAME_LIST_LENGTH;
  return isTooLong ? formatCount(players.length, 'player') : nameList;
}

export function getSummaryTitle(summary: GameSummary): string {
  return summary.endedEarly ? 'Ended early' : 'Full time';
}

export function getSummaryHeadline(summary: GameSummary): string {
  if (summary.lengthSec === 0) return 'No time was played';
  if (isEvenGame(summary)) {
    const hasPlayerOut = summary.players.some((player) => player.outReason);
    return hasPlayerOut ? 'A fair go for all who finished' : 'Everyone got a fair go';
  }

  const players = getComparedPlayers(summary);
  const shortPlayers = players.filter(
    (player) => getDeviationSec(player) < -TARGET_TOLERANCE_SEC || hasMissedGame(player),
  );
  if (shortPlayers.length > 0) return `${formatSubject(shortPlayers)} got less time`;

  const overPlayers = players.filter((player) => getDeviationSec(player) > TARGET_TOLERANCE_SEC);
  return `${formatSubject(overPlayers)} got extra time`;
}

/** Returns the sentences that explain why the targets differ from those before kick-off. */
export function getSummaryNotes(summary: GameSummary): string[] {
  const playersByEvent = {
    'arrived late': summary.players.filter((player) => player.arrivedLate),
    'got injured': summary.players.filter((player) => player.outReason === 'injured'),
    'left early': summary.players.filter((player) => player.outReason === 'left'),
  };

  const notes: string[] = [];
  for (const [event, players] of Object.entries(playersByEvent)) {
    if (players.length > 0) notes.push(`${formatSubject(players)} ${event}.`);
  }
  if (summary.endedEarly && summary.lengthSec > 0) {
    notes.push(`Targets cover the ${formatDuration(summary.lengthSec)} played.`);
  }
  return notes;
}
