import { buildBasePlan } from './base-schedule';
import type { PlanContext } from '../context';
import { projectSpreadSec } from '../projection';
import { STEP_SEC } from '../spacing';
import type { KeeperChange, PlannedRotation } from '../types';

/** Returns variants of change that make the queue give either keeper one period more or less. */
function createBiasedChanges(change: KeeperChange, periodSec: number): KeeperChange[] {
  const biasesSec = [0, -periodSec, periodSec];
  return biasesSec.flatMap((incomingBiasSec) =>
    biasesSec.map((outgoingBiasSec) => ({
      ...change,
      incomingCreditSec: change.incomingCreditSec + incomingBiasSec,
      outgoingPlayedSec: change.outgoingPlayedSec + outgoingBiasSec,
    })),
  );
}

/**
 * The queue rule gives the best split of whole periods when everyone is in the pool throughout.
 * Two keepers are not, so their period counts are varied too.
 */
export function buildBreaksOnlyPlan(context: PlanContext): PlannedRotation[] {
  let bestPlan = buildBasePlan(context) ?? [];
  if (!context.keeperChange) return bestPlan;

  const periodSec = context.lengthSec / (context.breakTimesSec.length + 1);
  let bestSpreadSec = projectSpreadSec(context, bestPlan);
  for (const keeperChange of createBiasedChanges(context.keeperChange, periodSec)) {
    const plan = buildBasePlan({ ...context, keeperChange }) ?? bestPlan;
    const spreadSec = projectSpreadSec(context, plan);
    if (spreadSec < bestSpreadSec - STEP_SEC) {
      bestPlan = plan;
      bestSpreadSec = spreadSec;
    }
  }
  return bestPlan;
}
