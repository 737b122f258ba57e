import { getFieldCount, getMaxSubsPerRotation } from './limits';
import { getUsableBreakTimesSec } from './spacing';
import { getLevelSec, getTargetSecs } from './targets';
import type { PlanInput } from './types';

/** The input and the values derived from it, computed once for all candidate plans. */
export type PlanContext = PlanInput & {
  maxPairCount: number;
  /** The longest period at which the queue rule splits a whole game evenly. */
  equalPeriodSec: number;
  levelSec: number;
  targetSecs: ReadonlyMap<string, number>;
  usableBreakTimesSec: readonly number[];
  /** The usable breaks at which every candidate plan has a slot. */
  pinnedBreakTimesSec: readonly number[];
  /** Makes the queue reluctant to end a stint that is under SHORT_STINT_SEC. */
  avoidsShortStints?: boolean;
};

function getGcd(a: number, b: number): number {
  return b === 0 ? a : getGcd(b, a % b);
}

export function createPlanContext(input: PlanInput): PlanContext {
  const fieldCount = getFieldCount(input);
  const playerCount = input.players.length;
  const maxPairCount = getMaxSubsPerRotation(fieldCount, playerCount - fieldCount);
  const usableBreakTimesSec = getUsableBreakTimesSec(input);
  return {
    ...input,
    maxPairCount,
    equalPeriodSec: (input.lengthSec * getGcd(playerCount, maxPairCount)) / playerCount,
    levelSec: getLevelSec(input),
    targetSecs: getTargetSecs(input),
    usableBreakTimesSec,
    pinnedBreakTimesSec: usableBreakTimesSec.filter((sec) => sec === input.keeperChange?.atSec),
  };
}
