import type { PlanContext } from '../context';
import { MIN_INTERVAL_SEC } from '../limits';
import { refineSchedule } from './retiming';
import { getImbalanceSec, moveBoundary, type Schedule } from '../simulation/schedule';

/** Moves the nearest movable rotation within warnLeadSec to breakTimeSec. Returns whether one moved. */
function moveRotationToBreak(
  schedule: Schedule,
  breakTimeSec: number,
  warnLeadSec: number,
): boolean {
  const { intervals } = schedule;
  const index = intervals.findIndex((interval) => interval.endSec > breakTimeSec);
  const current = intervals[index];
  if (!current) return false;
  const isBreakOccupied = index > 0 && !current.isMovable && current.startSec === breakTimeSec;
  if (isBreakOccupied) return false;

  const distanceBeforeSec = current.isMovable ? breakTimeSec - current.startSec : Infinity;
  const distanceAfterSec = intervals[index + 1]?.isMovable
    ? current.endSec - breakTimeSec
    : Infinity;
  if (Math.min(distanceBeforeSec, distanceAfterSec) > warnLeadSec) return false;

  const movedIndex = distanceBeforeSec <= distanceAfterSec ? index : index + 1;
  const [earlier, later] = intervals.slice(movedIndex - 1);
  if (!earlier || !later) return false;
  moveBoundary(earlier, later, breakTimeSec);
  later.isMovable = false;
  return true;
}

function moveRotationsToBreaks(context: PlanContext, schedule: Schedule): boolean {
  let hasMoved = false;
  for (const breakTimeSec of context.usableBreakTimesSec) {
    if (moveRotationToBreak(schedule, breakTimeSec, context.warnLeadSec)) hasMoved = true;
  }
  return hasMoved;
}

function hasValidSpacing({ intervals }: Schedule): boolean {
  return intervals.every((interval, index) => {
    const hasMovableBoundary = interval.isMovable || intervals[index + 1]?.isMovable;
    return !hasMovableBoundary || interval.endSec - interval.startSec >= MIN_INTERVAL_SEC;
  });
}

/**
 * Moves rotations to nearby breaks and retimes the others if the imbalance exceeds toleranceSec.
 * Mutates schedule. Returns false if the moves leave too little room for the other rotations.
 */
export function alignWithBreaks(
  context: PlanContext,
  schedule: Schedule,
  toleranceSec: number,
): boolean {
  moveRotationsToBreaks(context, schedule);
  // Retiming can bring another rotation near a break. Each break takes one, so the loop ends.
  do {
    if (getImbalanceSec(schedule) > toleranceSec) refineSchedule(context, schedule);
  } while (moveRotationsToBreaks(context, schedule));
  return hasValidSpacing(schedule);
}
