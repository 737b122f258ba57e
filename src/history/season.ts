import { getDeviationSec, type GameSummary, type PlayerSummary } from '@/game-state';
import { MAX_EVEN_SPREAD_SEC } from '@/rotation';

/** Tick-offs that are a few seconds early or late add up to deviations of this size. */
export const DEVIATION_TOLERANCE_SEC = MAX_EVEN_SPREAD_SEC;

export type Standing = 'behind' | 'onTarget' | 'ahead';

export type SeasonTotals = {
  /** As in the player's latest game. */
  player: Pick<PlayerSummary, 'id' | 'name' | 'number'>;
  gameCount: number;
  playedSec: number;
  /** Played time minus target, summed over the season. Negative if the player is behind. */
  deviationSec: number;
  /** The number of consecutive latest games started on the field (> 0) or on the bench (< 0). */
  startStreak: number;
  benchStartCount: number;
};

export type Season = {
  gameCount: number;
  totalsByPlayerId: ReadonlyMap<string, SeasonTotals>;
};

export function getStanding(deviationSec: number): Standing {
  if (Math.abs(deviationSec) <= DEVIATION_TOLERANCE_SEC) return 'onTarget';
  return deviationSec < 0 ? 'behind' : 'ahead';
}

/** A player who was injured or left had no chance to reach the target, so nothing carries over. */
export function getCarriedDeviationSec(player: PlayerSummary): number {
  return player.outReason ? 0 : getDeviationSec(player);
}

function hasStartedOnBench(player: PlayerSummary): boolean {
  return !player.arrivedLate && player.stints[0]?.startSec !== 0;
}

function extendStartStreak(startStreak: number, player: PlayerSummary): number {
  if (player.arrivedLate) return startStreak;
  return hasStartedOnBench(player) ? Math.min(startStreak, 0) - 1 : Math.max(startStreak, 0) + 1;
}

export function createEmptyTotals(player: SeasonTotals['player']): SeasonTotals {
  return {
    player,
    gameCount: 0,
    playedSec: 0,
    deviationSec: 0,
    startStreak: 0,
    benchStartCount: 0,
  };
}

/** games must be ordered newest first. */
export function calculateSeason(games: readonly GameSummary[]): Season {
  const totalsByPlayerId = new Map<string, SeasonTotals>();
  for (const game of [...games].reverse()) {
    for (const player of game.players) {
      const totals = totalsByPlayerId.get(player.id) ?? createEmptyTotals(player);
      totalsByPlayerId.set(player.id, {
        player,
        gameCount: totals.gameCount + 1,
        playedSec: totals.playedSec + player.playedSec,
        deviationSec: totals.deviationSec + getCarriedDeviationSec(player),
        startStreak: extendStartStreak(totals.startStreak, player),
        benchStartCount: totals.benchStartCount + (hasStartedOnBench(player) ? 1 : 0),
      });
    }
  }
  return { gameCount: games.length, totalsByPlayerId };
}
