import { alignWithBreaks } from './break-alignment';
import { createCandidateSchedules, getIntervalCounts } from './candidates';
import type { PlanContext } from '../context';
import { getCostSec, getRotationCostSec } from './cost';
import { retimeSchedule } from './retiming';
import { createBaseSchedule } from '../modes/base-schedule';
import { getRotations, type Schedule } from '../simulation/schedule';
import type { PlannedRotation } from '../types';

const SCREENING_SWEEP_COUNT = 3;
const REFINED_PLAN_COUNT = 3;

/** Returns roughly retimed candidates, lowest cost first. */
function screenCandidates(context: PlanContext): Schedule[] {
  // Many periods give the same schedule. Keying by cost keeps duplicates from being refined.
  const schedulesByCost = new Map<number, Schedule>();

  function addSchedule(schedule: Schedule): void {
    retimeSchedule(context, schedule, SCREENING_SWEEP_COUNT);
    const costSec = getCostSec(context, schedule);
    if (!schedulesByCost.has(costSec)) schedulesByCost.set(costSec, schedule);
  }

  // This candidate always passes alignWithBreaks, so the search always has a result.
  const baseSchedule = createBaseSchedule(context);
  if (baseSchedule) addSchedule(baseSchedule);

  for (const intervalCount of getIntervalCounts(context)) {
    const rotationsCostSec = getRotationCostSec(context) * (intervalCount - 1);
    if (rotationsCostSec >= Math.min(...schedulesByCost.keys())) break;
    createCandidateSchedules(context, intervalCount).forEach(addSchedule);
  }
  return [...schedulesByCost].sort(([a], [b]) => a - b).map(([, schedule]) => schedule);
}

/** Screens a range of periods cheaply, refines the best few and returns the lowest cost. */
export function searchPlan(context: PlanContext): PlannedRotation[] {
  const refinedPlans: { plan: PlannedRotation[]; costSec: number }[] = [];
  for (const schedule of screenCandidates(context)) {
    if (!alignWithBreaks(context, schedule, 0)) continue;
    refinedPlans.push({ plan: getRotations(schedule), costSec: getCostSec(context, schedule) });
    if (refinedPlans.length === REFINED_PLAN_COUNT) break;
  }
  return refinedPlans.sort((a, b) => a.costSec - b.costSec)[0]?.plan ?? [];
}
