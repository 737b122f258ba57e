import type { PlanContext } from '../context';
import { MAX_EVEN_SPREAD_SEC, MIN_INTERVAL_SEC } from '../limits';
import { projectSpreadSec } from '../projection';
import { alignWithBreaks } from '../search/break-alignment';
import { roundSchedule } from '../search/retiming';
import { searchPlan } from '../search/search';
import {
  createMovableSlotSource,
  getMaxIntervalSec,
  type IntervalRule,
} from '../simulation/movable-slots';
import { getRotations } from '../simulation/schedule';
import { simulateSchedule } from '../simulation/simulation';
import type { PlannedRotation } from '../types';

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

/** Keeps the interval count of periodSec, and divides the time between two boundsSec evenly. */
function createEvenRule(periodSec: number, boundsSec: readonly number[]): IntervalRule {
  return (slot) => {
    const startSec = Math.max(...boundsSec.filter((boundSec) => boundSec <= slot.dueSec));
    const endSec = Math.min(...boundsSec.filter((boundSec) => boundSec > slot.dueSec));
    const intervalCount = Math.round(endSec / periodSec) - Math.round(startSec / periodSec);
    return (endSec - startSec) / Math.max(1, intervalCount);
  };
}

function buildEqualPlan(context: PlanContext): PlannedRotation[] {
  const { equalPeriodSec, lengthSec, usableBreakTimesSec, warnLeadSec } = context;
  if (equalPeriodSec < MIN_INTERVAL_SEC) return searchPlan(context);
  const exactPlan = buildExactPlan(context, () => equalPeriodSec);
  if (exactPlan) return exactPlan;

  // Retiming alone could not compensate for the moves to breaks, so select players around them.
  const pinnedBreakTimesSec = usableBreakTimesSec.filter((breakTimeSec) => {
    const nearestDueSec = Math.round(breakTimeSec / equalPeriodSec) * equalPeriodSec;
    const isRotation = nearestDueSec > 0 && nearestDueSec <= lengthSec - MIN_INTERVAL_SEC;
    return isRotation && Math.abs(nearestDueSec - breakTimeSec) <= warnLeadSec;
  });
  const pinnedContext = { ...context, pinnedBreakTimesSec };
  const rule = createEvenRule(equalPeriodSec, [0, ...pinnedBreakTimesSec, lengthSec]);
  return buildExactPlan(pinnedContext, rule) ?? searchPlan(pinnedContext);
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
  return context.mode.type === 'equal'
    ? buildEqualPlan(context)
    : buildFewestRotationsPlan(context);
}
