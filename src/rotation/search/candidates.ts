import type { PlanContext } from '../context';
import { MIN_INTERVAL_SEC, SHORT_STINT_SEC } from '../limits';
import { createMovableSlotSource, getMaxIntervalSec } from '../simulation/movable-slots';
import type { Schedule } from '../simulation/schedule';
import { simulateSchedule } from '../simulation/simulation';

/** How many intervals a plan may add to the pace of one interval per player per game. */
const EXTRA_INTERVAL_COUNT = 4;

/** More steps cost time in proportion and gain under 1 s of spread on average. */
const MAX_STEP_COUNT = 12;
const MIN_STEP = 1 / 3;

/**
 * earlyStart has its first rotation as soon as allowed. longStints gives up some evenness to
 * avoid stints under SHORT_STINT_SEC.
 */
const VARIANTS = ['plain', 'earlyStart', 'longStints'] as const;

/** Returns the divisors of the remaining time to try as a period, ascending. Not all are whole. */
export function getIntervalCounts(context: PlanContext): number[] {
  const { elapsedSec, equalPeriodSec, lengthSec, mode, players } = context;
  const remainingSec = lengthSec - elapsedSec;
  const maxCount = Math.min(
    Math.ceil((remainingSec * players.length) / lengthSec) + EXTRA_INTERVAL_COUNT,
    Math.ceil(remainingSec / MIN_INTERVAL_SEC),
  );
  // Equal mode starts at about twice its period, so that nobody gets a much longer wait than usual.
  const equalCount = Math.min(remainingSec / equalPeriodSec, maxCount);
  const minCount = mode.type === 'equal' ? Math.max(1, Math.floor(equalCount / 2)) : 1;

  const step = Math.max(MIN_STEP, (maxCount - minCount) / MAX_STEP_COUNT);
  const counts: number[] = [];
  for (let count = minCount; count <= maxCount; count += step) counts.push(count);
  return counts;
}

function simulateVariant(
  context: PlanContext,
  periodSec: number,
  variant: (typeof VARIANTS)[number],
): Schedule | undefined {
  const avoidsShortStints = variant === 'longStints';
  const source = createMovableSlotSource(context, (slot, lineup) => {
    if (variant === 'earlyStart' && slot.type === 'start') return 0;
    const intervalSec = Math.min(periodSec, getMaxIntervalSec(slot, lineup));
    const isRemainderShort = context.lengthSec - slot.dueSec - intervalSec < SHORT_STINT_SEC;
    return avoidsShortStints && isRemainderShort ? Infinity : intervalSec;
  });
  return simulateSchedule({ ...context, avoidsShortStints }, source);
}

/**
 * Returns schedules that rotate after 1 / intervalCount of the remaining time, or sooner where a
 * player's target requires it.
 */
export function createCandidateSchedules(context: PlanContext, intervalCount: number): Schedule[] {
  const periodSec = (context.lengthSec - context.elapsedSec) / intervalCount;
  return VARIANTS.flatMap((variant) => simulateVariant(context, periodSec, variant) ?? []);
}
