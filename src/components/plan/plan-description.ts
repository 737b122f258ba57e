import {
  getBreakTimesSec,
  getLineup,
  getPlanBalance,
  getPlanOutline,
  getPlayerStats,
  hasManualRotations,
  type Game,
  type GamePlayer,
  type PlanBalance,
  type PlayerGameStat,
} from '@/game-state';
import { formatCount, formatDuration } from '@/lib';
import { MAX_EVEN_SPREAD_SEC } from '@/rotation';

import type { Tone } from '../ui';

/**
 * identical: all rotating players get the same time, to the second.
 * even: their times are within MAX_EVEN_SPREAD_SEC.
 * proportional: their times differ only because of an absence or uncounted time in goal.
 */
export type Fairness =
  'noBench' | 'identical' | 'even' | 'proportional' | 'bestPossible' | 'uneven';

const TONE_BY_FAIRNESS: Record<Fairness, Tone> = {
  noBench: 'neutral',
  identical: 'success',
  even: 'success',
  proportional: 'success',
  bestPossible: 'info',
  uneven: 'warning',
};

export type PlanDescription = {
  fairness: Fairness;
  tone: Tone;
  balance: PlanBalance;
  /** The players whose times are compared. */
  stats: PlayerGameStat[];
  /** The range of their projected times. */
  minSec: number;
  maxSec: number;
  /** For example "3 subs every 5:00". */
  scheduleText: string;
  /** Introduces the range, for example "Everyone plays". */
  rangeLabel: string;
  /** For example "Everyone plays 25:00". */
  resultText: string;
  rotationCount: number;
};

/** Returns the non-rotating players on the bench, who get no time. */
export function getReservePlayers(game: Game): GamePlayer[] {
  return getLineup(game).bench.filter((player) => player.nonRotating);
}

function hasNoBench(game: Game): boolean {
  const { benchCount, rotationCount } = getPlanOutline(game);
  return benchCount === 0 && rotationCount === 0;
}

function getFairness(game: Game, balance: PlanBalance, rangeSec: number): Fairness {
  if (!balance.isEven) {
    return balance.isBestPossible && !hasManualRotations(game) ? 'bestPossible' : 'uneven';
  }
  if (rangeSec > MAX_EVEN_SPREAD_SEC) return 'proportional';
  if (hasNoBench(game)) return 'noBench';
  return rangeSec === 0 ? 'identical' : 'even';
}

function formatSchedule(game: Game): string {
  const { rotationCount, intervalSec, subsPerRotation } = getPlanOutline(game);
  if (hasNoBench(game)) return 'No bench players';
  if (rotationCount === 0) return 'No rotations';

  const rotationsText = formatCount(rotationCount, 'rotation');
  if (subsPerRotation === undefined) return rotationsText;

  const subsText = formatCount(subsPerRotation, 'sub');
  const dueTimesSec = game.rotations.flatMap((row) => (row.status === 'skipped' ? [] : row.dueSec));
  if (dueTimesSec.join() === getBreakTimesSec(game).join()) {
    return `${subsText} at ${rotationCount === 1 ? 'half time' : 'each break'}`;
  }
  if (intervalSec === undefined || rotationCount === 1) return `${rotationsText} of ${subsText}`;
  return `${subsText} every ${formatDuration(intervalSec)}`;
}

function formatShare(playerCount: number, projectedSec: number): string {
  return `${formatCount(playerCount, 'plays', 'play')} ${formatDuration(projectedSec)}`;
}

function getRangeLabel(game: Game, rangeSec: number): string {
  if (getReservePlayers(game).length > 0) return 'Rotating players get';
  if (rangeSec > 0) return 'Players get';
  const hasPlayerOut = getLineup(game).unavailable.some((player) => player.outReason);
  return hasPlayerOut ? 'Remaining players get' : 'Everyone plays';
}

type ProjectedRange = Pick<PlanDescription, 'stats' | 'minSec' | 'maxSec' | 'rangeLabel'>;

function getProjectedRange(game: Game, nowMs: number): ProjectedRange {
  const stats = getPlayerStats(game, nowMs).filter((stat) => stat.isCompared);
  const projectedTimesSec = stats.map((stat) => stat.projectedSec);
  const maxSec = Math.max(0, ...projectedTimesSec);
  const minSec = Math.min(maxSec, ...projectedTimesSec);
  return { stats, minSec, maxSec, rangeLabel: getRangeLabel(game, maxSec - minSec) };
}

function formatResult({ stats, minSec, maxSec, rangeLabel }: ProjectedRange): string {
  if (minSec === maxSec) return `${rangeLabel} ${formatDuration(maxSec)}`;

  const minCount = stats.filter((stat) => stat.projectedSec === minSec).length;
  const maxCount = stats.filter((stat) => stat.projectedSec === maxSec).length;
  const hasTwoShares = minCount + maxCount === stats.length;
  if (hasTwoShares && maxSec - minSec > MAX_EVEN_SPREAD_SEC) {
    return `${formatShare(maxCount, maxSec)} and ${formatShare(minCount, minSec)}`;
  }
  return `${rangeLabel} ${formatDuration(minSec)} to ${formatDuration(maxSec)}`;
}

/** Describes how the game ends if the plan is followed. nowMs matters only to a running clock. */
export function describePlan(game: Game, nowMs = 0): PlanDescription {
  const balance = getPlanBalance(game, nowMs);
  const range = getProjectedRange(game, nowMs);
  const fairness = getFairness(game, balance, range.maxSec - range.minSec);

  return {
    ...range,
    fairness,
    tone: TONE_BY_FAIRNESS[fairness],
    balance,
    scheduleText: formatSchedule(game),
    resultText: formatResult(range),
    rotationCount: getPlanOutline(game).rotationCount,
  };
}
