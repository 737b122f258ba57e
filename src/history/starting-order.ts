import { DEVIATION_TOLERANCE_SEC, getStanding, type Season } from './season';
import { formatSeasonDeviation } from './season-text';

type Priority = {
  startedOnBench: boolean;
  startStreak: number;
  benchStartCount: number;
  /** 0 unless the player is behind by more than the tolerance. */
  deficitSec: number;
  /** The lowest value gets the longer share. */
  shareScoreSec: number;
};

function getPriority(season: Season, playerId: string): Priority {
  const totals = season.totalsByPlayerId.get(playerId);
  const { deviationSec = 0, startStreak = 0, benchStartCount = 0 } = totals ?? {};
  const startedOnBench = startStreak < 0;
  return {
    startedOnBench,
    startStreak,
    benchStartCount,
    deficitSec: getStanding(deviationSec) === 'behind' ? -deviationSec : 0,
    shareScoreSec: startedOnBench ? deviationSec - DEVIATION_TOLERANCE_SEC : deviationSec,
  };
}

/**
 * A bench start comes before a deficit. An equal game never changes a deviation, so ordering by
 * deviation alone would put the same players on the bench every week.
 */
function compareStartPriority(a: Priority, b: Priority): number {
  return (
    Number(b.startedOnBench) - Number(a.startedOnBench) ||
    b.deficitSec - a.deficitSec ||
    a.startStreak - b.startStreak ||
    b.benchStartCount - a.benchStartCount
  );
}

/**
 * Returns players with those who should start first; ties keep their order. tieBreakRank tells the
 * planner who gets the longer share of a game that cannot be split evenly.
 */
export function proposeStartingOrder<Player extends { id: string }>(
  players: readonly Player[],
  season: Season,
): (Player & { tieBreakRank: number })[] {
  const candidates = players.map((player) => ({ player, ...getPriority(season, player.id) }));
  return candidates.sort(compareStartPriority).map(({ player, shareScoreSec }) => ({
    ...player,
    tieBreakRank: candidates.filter((other) => other.shareScoreSec < shareScoreSec).length,
  }));
}

/** Returns why proposeStartingOrder favours the player, in the coach's words. */
export function getStartingReason(season: Season, playerId: string): string | undefined {
  const { deficitSec, startedOnBench } = getPriority(season, playerId);
  if (deficitSec > 0) return `${formatSeasonDeviation(-deficitSec)} this season`;
  return startedOnBench ? 'On the bench last time' : undefined;
}
