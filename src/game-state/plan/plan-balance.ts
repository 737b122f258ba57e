import { sum } from '@/lib';
import { getSpreadSec, MAX_EVEN_SPREAD_SEC } from '@/rotation';

import { projectFinalTimes } from './projection';
import { syncClock } from '../clock/clock';
import { getStatuses } from '../lineup/lineup';
import { isComparedPlayer } from '../lineup/planned-keeper';
import { getPlanningSec, type PlayerTime } from '../lineup/played-time';
import { hasManualRotations } from '../rotations/rotations';
import type { Game, GamePlayer } from '../schema';

/** Due times are rounded to 5 s, so equal intervals can differ by that much. */
const INTERVAL_TOLERANCE_SEC = 5;

type ShortPlayer = {
  player: GamePlayer;
  projectedSec: number;
  /** How much less the player gets than whoever gets the most. */
  shortSec: number;
};

export type PlanBalance = {
  /** The projected spread. A late arrival who gets an equal share adds nothing to it. */
  spreadSec: number;
  isEven: boolean;
  /** True if the rules of the plan mode, or the time that is left, allow no fairer split. */
  isBestPossible: boolean;
  /** Largest shortSec first. Empty if isEven. */
  shortPlayers: ShortPlayer[];
};

type PlanOutline = {
  /** Rotating players only: F and B. */
  fieldCount: number;
  benchCount: number;
  /** Skipped rows are not counted. */
  rotationCount: number;
  /** Undefined unless the rotations are evenly spaced from kick-off. */
  intervalSec?: number;
  /** Undefined unless every rotation has the same number of pairs. */
  subsPerRotation?: number;
};

/** In a very short game, the spread alone would count this as even. */
function hasNoPlayingTime({ playedSec, shareSec }: PlayerTime): boolean {
  return playedSec === 0 && Math.round(shareSec) > 0;
}

function getShortPlayers(finalTimes: readonly PlayerTime[]): ShortPlayer[] {
  const planningTimesSec = finalTimes.map(getPlanningSec);
  const maxSec = Math.max(...planningTimesSec);
  const meanSec = sum(planningTimesSec) / planningTimesSec.length;

  const shortPlayers: ShortPlayer[] = [];
  for (const time of finalTimes) {
    const shortSec = Math.round(maxSec - getPlanningSec(time));
    const isFarBehind = shortSec > MAX_EVEN_SPREAD_SEC && getPlanningSec(time) < meanSec;
    if (isFarBehind || hasNoPlayingTime(time)) {
      shortPlayers.push({ player: time.player, projectedSec: time.playedSec, shortSec });
    }
  }
  return shortPlayers.sort((a, b) => b.shortSec - a.shortSec);
}

/** Returns the spread that unlimited substitutions could reach at the latest calculation. */
function getSpreadBoundSec(game: Game, finalTimes: readonly PlayerTime[]): number {
  const planningTargetsSec = finalTimes.map(
    ({ player, playedSec, creditSec }) =>
      (game.targets.secByPlayerId[player.id] ?? playedSec) + creditSec,
  );
  return getSpreadSec(planningTargetsSec);
}

/** Returns how fair the game ends if the plan is followed from nowMs. */
export function getPlanBalance(game: Game, nowMs: number): PlanBalance {
  const finalTimes = projectFinalTimes(syncClock(game, nowMs)).filter((time) =>
    isComparedPlayer(game, time),
  );
  const spreadSec = Math.round(getSpreadSec(finalTimes.map(getPlanningSec)));
  const isNearBound = spreadSec - getSpreadBoundSec(game, finalTimes) <= MAX_EVEN_SPREAD_SEC;
  const isLimitedToBreaks = game.config.planMode === 'breaksOnly' && !hasManualRotations(game);
  return {
    spreadSec,
    isEven: spreadSec <= MAX_EVEN_SPREAD_SEC && !finalTimes.some(hasNoPlayingTime),
    isBestPossible: isNearBound || isLimitedToBreaks,
    shortPlayers: getShortPlayers(finalTimes),
  };
}

/** Returns the figures for a headline such as "3 subs every 5:00". */
export function getPlanOutline(game: Game): PlanOutline {
  const statuses = [...getStatuses(game).values()];
  const rotations = game.rotations.filter(({ status }) => status !== 'skipped');
  const pairCounts = rotations.map(({ offIds }) => offIds.length);
  const intervalsSec = rotations.map(
    ({ dueSec }, index) => dueSec - (rotations[index - 1]?.dueSec ?? 0),
  );
  const isRegular = rotations.length > 0 && getSpreadSec(intervalsSec) <= INTERVAL_TOLERANCE_SEC;
  return {
    fieldCount: statuses.filter((status) => status === 'field').length,
    benchCount: statuses.filter((status) => status === 'bench').length,
    rotationCount: rotations.length,
    intervalSec: isRegular ? Math.round(sum(intervalsSec) / rotations.length) : undefined,
    subsPerRotation: new Set(pairCounts).size === 1 ? pairCounts[0] : undefined,
  };
}
