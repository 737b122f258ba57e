import { getRotationPairs, type Game } from '@/game-state';

import { joinParagraphs } from '../share';
import { getBalanceNotice } from './balance-notice';
import { describePlan } from './plan-description';
import { formatDueTime } from './rotation-text';
import { formatPair } from '../player-names';
import { createTimeline, type TimelineItem } from './timeline';

function formatHeading(game: Game, nowMs: number): string[] {
  const description = describePlan(game, nowMs);
  const notice = getBalanceNotice(game, description);
  const lines = [
    `${game.teamName} · Rotation plan`,
    `${description.resultText}. ${description.scheduleText}.`,
  ];
  return notice ? [...lines, notice.message] : lines;
}

function formatStartingLineup({ players }: Game): string[] {
  const fieldPlayers = players.filter(({ position }) => position === 'field');
  const playersByLabel = {
    Starting: fieldPlayers.filter((player) => !player.nonRotating),
    'In goal': fieldPlayers.filter((player) => player.nonRotating),
    Bench: players.filter(({ position }) => position === 'bench'),
  };
  return Object.entries(playersByLabel)
    .filter(([, group]) => group.length > 0)
    .map(([label, group]) => `${label}: ${group.map(({ name }) => name).join(', ')}`);
}

function formatTimelineItem(game: Game, item: TimelineItem): string[] {
  if (item.type === 'break') {
    if (!item.keeperChange) return [item.label];
    const { incomingName, outgoingName } = item.keeperChange;
    return [`${item.label} keeper swap`, `• ${incomingName} in goal for ${outgoingName}`];
  }

  const { dueSec, status } = item.rotation;
  const statusText = status === 'planned' ? '' : ` (${status})`;
  const pairLines = getRotationPairs(game, item.rotation).map((pair) => `• ${formatPair(pair)}`);
  return [`${formatDueTime(game, dueSec)}${statusText}`, ...pairLines];
}

export function formatPlanShareText(game: Game, nowMs: number): string {
  return joinParagraphs([
    formatHeading(game, nowMs),
    formatStartingLineup(game),
    ...createTimeline(game).map((item) => formatTimelineItem(game, item)),
  ]);
}
