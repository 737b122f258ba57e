import { assertPlanInput } from './assert-input';
import { createPlanContext } from './context';
import { selectFixedRotations } from './fixed-rotations';
import { getFieldCount } from './limits';
import { buildBasePlan } from './modes/base-schedule';
import { buildBreaksOnlyPlan } from './modes/breaks-only-plan';
import { continueKickOffPlan } from './modes/continuation';
import { searchPlan } from './search/search';
import { isRankedPlanBetter, removeRanks, shouldApplyRanks } from './season-rank';
import type { PlanInput, PlannedRotation } from './types';

function buildModePlan(input: PlanInput): PlannedRotation[] {
  const context = createPlanContext(input);
  switch (input.mode.type) {
    case 'equal':
    case 'fewestRotations':
      return continueKickOffPlan(context) ?? searchPlan(context);
    case 'breaksOnly':
      return buildBreaksOnlyPlan(context);
    case 'custom':
      return buildBasePlan(context) ?? [];
  }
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
