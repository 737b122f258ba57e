import { MIN_INTERVAL_SEC } from '../limits';
import { filterSpacedTimesSec, getBreakDueTimesSec, getFixedTimesSec } from '../spacing';
import type { PlanInput } from '../types';

/** Of two equally near multiples of periodSec, the earlier one counts as the nearest. */
function isNearestGridTime(gridSec: number, timeSec: number, periodSec: number): boolean {
  return timeSec > gridSec - periodSec / 2 && timeSec <= gridSec + periodSec / 2;
}

/** Returns the multiples of periodSec that no other row has replaced, moved to nearby breaks. */
function getGridTimesSec(input: PlanInput, periodSec: number): number[] {
  const breakTimesSec = getBreakDueTimesSec(input);
  const fixedTimesSec = getFixedTimesSec(input);
  const timesSec: number[] = [];
  for (let gridSec = periodSec; gridSec < input.lengthSec; gridSec += periodSec) {
    if (gridSec - periodSec / 2 < (input.lastDueSec ?? 0)) continue;
    if (fixedTimesSec.some((fixedSec) => isNearestGridTime(gridSec, fixedSec, periodSec))) continue;
    const breakTimeSec = breakTimesSec.find(
      (timeSec) =>
        Math.abs(timeSec - gridSec) <= input.warnLeadSec &&
        isNearestGridTime(gridSec, timeSec, periodSec),
    );
    timesSec.push(breakTimeSec ?? Math.round(gridSec));
  }
  return timesSec;
}

/** Returns the remaining due times of custom mode, in no particular order. */
export function getCustomTimesSec(input: PlanInput, periodSec: number): number[] {
  const gapSec = Math.min(MIN_INTERVAL_SEC, Math.floor(periodSec));
  const breakTimesSec = getBreakDueTimesSec(input);
  const timesSec = getGridTimesSec(input, periodSec).filter((sec) => sec >= input.elapsedSec);

  // A rotation at a break needs no notice, and wins over a neighbour that is too close to it.
  const atBreakTimesSec = timesSec.filter((sec) => breakTimesSec.includes(sec));
  const withNoticeTimesSec = timesSec.filter((sec) => sec - input.elapsedSec >= gapSec);
  return filterSpacedTimesSec(input, [...atBreakTimesSec, ...withNoticeTimesSec], gapSec);
}
