import {
  type Game,
  getBreakLabelAt,
  getClockReading,
  getLineup,
  getPeriodLabel,
  getRotationPairs,
  hasPeriodInTime,
} from '@/game-state';
import { formatDuration } from '@/lib';

import { formatPair } from '../player-names';
import { joinParagraphs } from '../share';
import { getBalanceNotice } from './balance-notice';
import { formatPeriods } from './period-text';
import { describePlan, type PlanDescription } from './plan-description';
import { KEEPER_TEXT, type KeeperText } from '../keeper-text';
import { getRemainingTimeline, type TimelineItem } from './timeline/timeline';

function formatTitle({ teamName, state, config }: Game, description: PlanDescription): string[] {
  if (state !== 'ready') return [`${teamName} · Rest of the game`];
  return [`${teamName} · Rotation plan`, `${formatPeriods(config)}. ${description.scheduleText}.`];
}

function formatHeading(game: Game, description: PlanDescription): string[] {
  const lines = [...formatTitle(game, description), `${description.resultText}.`];
  const notice = getBalanceNotice(game, description);
  return notice ? [...lines, `${notice.title}: ${notice.message}`] : lines;
}

function formatLineup(game: Game, { positionLabel }: KeeperText): string[] {
  const { field, bench, unavailable } = getLineup(game);
  const fieldLabel = game.state === 'ready' ? 'Starting' : 'On now';
  const playersByLabel = {
    [fieldLabel]: field.filter((player) => !player.nonRotating),
    [positionLabel]: field.filter((player) => player.nonRotating),
    Bench: bench,
    Out: unavailable.filter((player) => player.outReason),
  };
  return Object.entries(playersByLabel)
    .filter(([, players]) => players.length > 0)
    .map(([label, players]) => `${label}: ${players.map(({ name }) => name).join(', ')}`);
}

/** A reader cannot see the clock's direction, so a count-down time says "left". */
function formatTimeHeading(game: Game, gameSec: number): string {
  const breakLabel = getBreakLabelAt(game, gameSec);
  if (breakLabel) return breakLabel;

  const { periodIndex, clockSec } = getClockReading(game, gameSec);
  if (!game.config.countDown) return formatDuration(clockSec);

  const remainingText = `${formatDuration(clockSec)} left`;
  if (!hasPeriodInTime(game.config)) return remainingText;
  return `${getPeriodLabel(game.config, periodIndex)}, ${remainingText}`;
}

function formatChanges(game: Game, item: TimelineItem): string[] {
  if (item.type === 'rotation') return getRotationPairs(game, item.rotation).map(formatPair);
  if (!item.keeperChange) return [];
  return [`${item.keeperChange.incomingName} in goal for ${item.keeperChange.outgoingName}`];
}

/** A keeper swap and a rotation at the same time share one paragraph. */
function formatTimeline(game: Game): string[][] {
  const linesBySec = new Map<number, string[]>();
  for (const item of getRemainingTimeline(game)) {
    const lines = linesBySec.get(item.atSec) ?? [formatTimeHeading(game, item.atSec)];
    const changeLines = formatChanges(game, item).map((change) => `• ${change}`);
    linesBySec.set(item.atSec, [...lines, ...changeLines]);
  }
  return [...linesBySec.values()];
}

function formatProjectedMinutes({ stats, minSec, maxSec }: PlanDescription): string[] {
  if (minSec === maxSec) return [];
  const playerLines = stats.map(
    ({ player, projectedSec }) => `• ${player.name} ${formatDuration(projectedSec)}`,
  );
  return ['Projected minutes', ...playerLines];
}

export function formatPlanShareText(game: Game, nowMs: number, keeperText = KEEPER_TEXT): string {
  const description = describePlan(game, nowMs);
  return joinParagraphs([
    formatHeading(game, description),
    formatLineup(game, keeperText),
    ...formatTimeline(game),
    formatProjectedMinutes(description),
  ]);
}
