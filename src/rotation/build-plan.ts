import { assertPlanInput } from './assert-input';
import { createBaseSchedule } from './base-schedule';
import { createPlanContext } from './context';
import { continueKickOffPlan } from './continuation';
import { selectFixedRotations } from './fixed-rotations';
import { getFieldCount } from './limits';
import { getRotations } from './schedule';
import { searchPlan } from './search';
import { isRankedPlanBetter, removeRanks, shouldApplyRanks } from './season-rank';
import type { PlanInput, PlannedRotation } from './types';

function buildModePlan(input: PlanInput): PlannedRotation[] {
  const context = createPlanContext(input);
  if (input.mode.type === 'equal' || input.mode.type === 'fewestRotations') {
    return continueKickOffPlan(context) ?? searchPlan(context);
  }
  const schedule = createBaseSchedule(context);
  return schedule ? getRotations(schedule) : [];
}

/**
 * Plans the rotations from elapsedSec to lengthSec, in time order. Deterministic. Returns [] if the
 * field or the bench is empty, and throws a RangeError for input outside the contract.
 */
export function buildRotationPlan(input: PlanInput): PlannedRotation[] {
  assertPlanInput(input);
  const fieldCount = getFieldCount(input);
  if (fieldCount === 0 || fieldCount === input.players.length) return [];

  const playableInput = { ...input, fixedRotations: selectFixedRotations(removeRanks(input)) };
  const plan = buildModePlan(removeRanks(playableInput));
  if (!shouldApplyRanks(playableInput, plan)) return plan;
  const rankedPlan = buildModePlan(playableInput);
  return isRankedPlanBetter(input, rankedPlan, plan) ? rankedPlan : plan;
}
