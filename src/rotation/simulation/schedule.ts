import type { Pair, PoolPlayer } from './lineup';
import { getSpreadSec } from '../projection';
import type { PlannedRotation } from '../types';

/** A span of the game in which the lineup is constant. */
export type Interval = {
  startSec: number;
  endSec: number;
  /** Whether retiming may change startSec. */
  isMovable: boolean;
  /** The rotation at startSec. Empty for the first interval and for a keeper change alone. */
  readonly pairs: readonly Pair[];
  readonly bench: readonly PoolPlayer[];
};

/** A candidate plan. The playedSec of its players is their projected total. */
export type Schedule = { players: readonly PoolPlayer[]; intervals: readonly Interval[] };

/** Updates playedSec for addedSec more of interval, taken from an interval with the same pool. */
export function addBenchTime(interval: Interval, addedSec: number): void {
  for (const player of interval.bench) player.playedSec -= addedSec;
}

/** Moves the boundary between two adjacent intervals to timeSec. */
export function moveBoundary(earlier: Interval, later: Interval, timeSec: number): void {
  const shiftSec = timeSec - later.startSec;
  addBenchTime(earlier, shiftSec);
  addBenchTime(later, -shiftSec);
  earlier.endSec = timeSec;
  later.startSec = timeSec;
}

/** Returns the spread of the players' deviations from their targets, in whole seconds. */
export function getImbalanceSec(schedule: Schedule): number {
  const deviationsSec = schedule.players.map((player) => player.playedSec - player.targetSec);
  return Math.round(getSpreadSec(deviationsSec));
}

export function getRotations(schedule: Schedule): PlannedRotation[] {
  return schedule.intervals
    .filter((interval) => interval.pairs.length > 0)
    .map(({ startSec, pairs }) => ({
      dueSec: startSec,
      offIds: pairs.map((pair) => pair.off.id),
      onIds: pairs.map((pair) => pair.on.id),
    }));
}
