import { getDeviationSec, type GameSummary, type PlayerSummary } from '@/game-state';
import { formatCount, formatDuration, formatList } from '@/lib';
import { MAX_EVEN_SPREAD_SEC } from '@/rotation';

import { TARGET_TOLERANCE_SEC } from '../stint-chart';

/** Several names that are longer than this together are replaced by their count. */
const MAX_NAME_LIST_LENGTH = 24;

function getComparedPlayers(summary: GameSummary): PlayerSummary[] {
  return summary.players.filter((player) => !player.isKeeper && !player.outReason);
}

/** In a game of a minute or less, the spread alone would count this as even. */
function hasNoPlayingTime(player: PlayerSummary): boolean {
  return player.playedSec === 0 && player.targetSec > 0;
}

export function isEvenGame(summary: GameSummary): boolean {
  return (
    summary.spreadSec <= MAX_EVEN_SPREAD_SEC && !getComparedPlayers(summary).some(hasNoPlayingTime)
  );
}

/** A non-rotating player who never left the bench. */
export function isReserve(player: PlayerSummary): boolean {
  return player.isKeeper && player.playedSec === 0;
}

/** Returns undefined if players is empty or their names are too long to list. */
function formatNames(players: readonly PlayerSummary[]): string | undefined {
  const nameList = formatList(players.map(({ name }) => name));
  const isTooLong = players.length > 1 && nameList.length > MAX_NAME_LIST_LENGTH;
  return players.length === 0 || isTooLong ? undefined : nameList;
}

function formatSubject(players: readonly PlayerSummary[]): string {
  return formatNames(players) ?? formatCount(players.length, 'player');
}

export function getSummaryTitle(summary: GameSummary): string {
  return summary.endedEarly ? 'Ended early' : 'Full time';
}

function getEvenHeadline({ players }: GameSummary): string {
  if (players.some(isReserve)) return 'A fair go for all who rotated';
  if (players.some((player) => player.outReason)) return 'A fair go for all who finished';
  return 'Everyone got a fair go';
}

function getUnevenHeadline(summary: GameSummary): string {
  const players = getComparedPlayers(summary);
  const playersBelowTarget = players.filter(
    (player) => getDeviationSec(player) < -TARGET_TOLERANCE_SEC || hasNoPlayingTime(player),
  );
  const playersAboveTarget = players.filter(
    (player) => getDeviationSec(player) > TARGET_TOLERANCE_SEC,
  );
  const canNameOnlyAboveTarget =
    !formatNames(playersBelowTarget) && formatNames(playersAboveTarget);
  if (playersBelowTarget.length === 0 || canNameOnlyAboveTarget) {
    return `${formatSubject(playersAboveTarget)} got extra time`;
  }
  return `${formatSubject(playersBelowTarget)} got less time`;
}

export function getSummaryHeadline(summary: GameSummary): string {
  if (summary.lengthSec === 0) return 'No time was played';
  return isEvenGame(summary) ? getEvenHeadline(summary) : getUnevenHeadline(summary);
}

/** Returns the sentences that explain why some players have another target, or none. */
export function getSummaryNotes(summary: GameSummary): string[] {
  if (summary.lengthSec === 0) return [];

  const playersByEvent = {
    'arrived late': summary.players.filter((player) => player.arrivedLate),
    'got injured': summary.players.filter((player) => player.outReason === 'injured'),
    'left early': summary.players.filter((player) => player.outReason === 'left'),
    'stayed on the bench': summary.players.filter(isReserve),
  };

  const notes: string[] = [];
  for (const [event, players] of Object.entries(playersByEvent)) {
    if (players.length > 0) notes.push(`${formatSubject(players)} ${event}.`);
  }
  if (summary.endedEarly) {
    notes.push(`Targets cover the ${formatDuration(summary.lengthSec)} played.`);
  }
  return notes;
}
