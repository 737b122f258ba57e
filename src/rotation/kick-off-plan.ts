import { alignWithBreaks } from './break-alignment';
import type { PlanContext } from './context';
import { MAX_EVEN_SPREAD_SEC, MIN_INTERVAL_SEC } from './limits';
import { createMovableSlotSource, getMaxIntervalSec, type IntervalRule } from './movable-slots';
import { projectSpreadSec } from './projection';
import { roundSchedule } from './retiming';
import { getRotations } from './schedule';
import { searchPlan } from './search';
import { simulateSchedule } from './simulation';
import type { PlannedRotation } from './types';

/** Rounding alone usually costs 5 or 10 s, which is not worth giving up regular due times for. */
const ROUNDING_TOLERANCE_SEC = 12;

function isPlanEven(context: PlanContext, plan: readonly PlannedRotation[]): boolean {
  return projectSpreadSec(context, plan) <= MAX_EVEN_SPREAD_SEC;
}

function removeBreaks(context: PlanContext): PlanContext {
  return { ...context, usableBreakTimesSec: [] };
}

/** Returns the plan of an exact rule, or undefined if spacing or breaks make it uneven. */
function buildExactPlan(context: PlanContext, rule: IntervalRule): PlannedRotation[] | undefined {
  // Players are selected on the exact times, on which ties are real and the queue cycles regularly.
  const schedule = simulateSchedule(context, createMovableSlotSource(removeBreaks(context), rule));
  if (!schedule) return undefined;
  roundSchedule(schedule);
  if (!alignWithBreaks(context, schedule, ROUNDING_TOLERANCE_SEC)) return undefined;
  const plan = getRotations(schedule);
  return isPlanEven(context, plan) ? plan : undefined;
}

function buildEqualPlan(context: PlanContext): PlannedRotation[] {
  const { equalPeriodSec, usableBreakTimesSec, warnLeadSec } = context;
  const exactPlan = buildExactPlan(context, () => equalPeriodSec);
  if (exactPlan) return exactPlan;

  // Retiming could not compensate for the moves to breaks. Keep the moves and vary the rest.
  const pinnedBreakTimesSec = usableBreakTimesSec.filter((breakSec) => {
    const nearestDueSec = Math.round(breakSec / equalPeriodSec) * equalPeriodSec;
    return Math.abs(nearestDueSec - breakSec) <= warnLeadSec;
  });
  return searchPlan({ ...context, pinnedBreakTimesSec });
}

function buildFewestRotationsPlan(context: PlanContext): PlannedRotation[] {
  const alignedPlan = buildExactPlan(context, getMaxIntervalSec);
  if (alignedPlan) return alignedPlan;

  // This mode promises an even split and a rotation count. Both outrank a move to a break.
  const searchedPlan = searchPlan(context);
  const unalignedPlan = buildExactPlan(removeBreaks(context), getMaxIntervalSec) ?? searchedPlan;
  const isSearchAsGood =
    isPlanEven(context, searchedPlan) && searchedPlan.length <= unalignedPlan.length;
  return isSearchAsGood ? searchedPlan : unalignedPlan;
}

/** Plans a whole game in equal or fewestRotations mode, with no fixed rows and no keeper change. */
export function buildKickOffPlan(context: PlanContext): PlannedRotation[] {
  // equalPeriodSec is also the shortest interval of the exact fewestRotations plan.
  if (context.equalPeriodSec < MIN_INTERVAL_SEC) return searchPlan(context);
  return context.mode.type === 'equal'
    ? buildEqualPlan(context)
    : buildFewestRotationsPlan(context);
}
