import type { PlanContext } from '../context';
import { MAX_EVEN_SPREAD_SEC, SHORT_STINT_SEC } from '../limits';
import { getSpreadSec } from '../projection';
import { getImbalanceSec, type Schedule } from '../simulation/schedule';

/** Costs are in seconds of imbalance: a rotation must gain at least this much to be planned. */
const ROTATION_COST_SEC = 20;
const FEWEST_ROTATIONS_COST_SEC = 45;
const SHORT_STINT_COST_SEC = 20;
const UNEVEN_PLAN_COST_SEC = 120;

/** Includes the stints that full time cuts short. */
function countShortStints(context: PlanContext, schedule: Schedule): number {
  const startSecById = new Map(
    context.players.map((player) => [player.id, player.positionSinceSec]),
  );
  let shortStintCount = 0;
  for (const { startSec, pairs } of schedule.intervals) {
    for (const { off, on } of pairs) {
      if (startSec - (startSecById.get(off.id) ?? 0) < SHORT_STINT_SEC) shortStintCount++;
      if (context.lengthSec - startSec < SHORT_STINT_SEC) shortStintCount++;
      startSecById.set(on.id, startSec);
    }
  }
  return shortStintCount;
}

/** Uses the spread that the coach sees, which exceeds the imbalance when targets are clamped. */
function isScheduleEven({ players }: Schedule): boolean {
  const spreadSec = getSpreadSec(players.map(({ playedSec }) => playedSec));
  return Math.round(spreadSec) <= MAX_EVEN_SPREAD_SEC;
}

export function getRotationCostSec({ mode }: PlanContext): number {
  return mode.type === 'fewestRotations' ? FEWEST_ROTATIONS_COST_SEC : ROTATION_COST_SEC;
}

export function getCostSec(context: PlanContext, schedule: Schedule): number {
  const imbalanceSec = getImbalanceSec(schedule);
  const rotationCount = schedule.intervals.filter(({ pairs }) => pairs.length > 0).length;

  // The quadratic term lets an imbalance that a coach would notice outweigh several rotations.
  const imbalanceCostSec = imbalanceSec + imbalanceSec ** 2 / MAX_EVEN_SPREAD_SEC;
  const unevenCostSec = isScheduleEven(schedule) ? 0 : UNEVEN_PLAN_COST_SEC;
  const rotationsCostSec = getRotationCostSec(context) * rotationCount;
  const stintsCostSec = SHORT_STINT_COST_SEC * countShortStints(context, schedule);
  return imbalanceCostSec + unevenCostSec + rotationsCostSec + stintsCostSec;
}
