import type { GameSummary } from '@/game-state';
import { SEC_PER_MINUTE } from '@/lib';

import { getCarriedDeviationSec, type SeasonTotals } from './season';

/** Keeps a deviation of a few seconds from filling a chart. */
const MIN_SCALE_SEC = 3 * SEC_PER_MINUTE;

/** Returns the deviation at the edge of a chart that contains deviationsSec, in whole minutes. */
export function getDeviationScaleSec(deviationsSec: readonly number[]): number {
  const maxSec = Math.max(MIN_SCALE_SEC, ...deviationsSec.map(Math.abs));
  return Math.ceil(maxSec / SEC_PER_MINUTE) * SEC_PER_MINUTE;
}

/**
 * Returns the player's season deviation before the oldest of recentGames and after each of them.
 * recentGames are the latest games of the season, newest first.
 */
export function getRunningDeviationsSec(
  totals: SeasonTotals,
  recentGames: readonly GameSummary[],
): number[] {
  let deviationSec = totals.deviationSec;
  const deviationsSec = [deviationSec];
  for (const game of recentGames) {
    const player = game.players.find(({ id }) => id === totals.player.id);
    if (player) deviationSec -= getCarriedDeviationSec(player);
    deviationsSec.unshift(deviationSec);
  }
  return deviationsSec;
}
