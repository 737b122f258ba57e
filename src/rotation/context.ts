import { getFieldCount, getMaxSubsPerRotation, MIN_INTERVAL_SEC } from './limits';
import { getFixedTimesSec, getUsableBreakTimesSec } from './spacing';
import { getLevelSec, getTargetsSec } from './targets';
import type { PlanInput } from './types';

/** The input and the values derived from it, computed once for all candidate plans. */
export type PlanContext = PlanInput & {
  maxPairCount: number;
  /** The longest period at which the queue rule splits a whole game evenly. */
  equalPeriodSec: number;
  levelSec: number;
  /** The targets that are still reachable once the first rotation has had its notice. */
  targetsSec: ReadonlyMap<string, number>;
  usableBreakTimesSec: readonly number[];
  /** The usable breaks at which every candidate plan has a slot. */
  pinnedBreakTimesSec: readonly number[];
  /** Raises the queue priority of a field player whose stint is under SHORT_STINT_SEC. */
  avoidsShortStints?: boolean;
};

function getGcd(a: number, b: number): number {
  return b === 0 ? a : getGcd(b, a % b);
}

/** Returns input at the earliest time at which the lineup can change. */
function advanceToFirstChange(input: PlanInput, breakTimesSec: readonly number[]): PlanInput {
  const changeSec = Math.min(
    input.elapsedSec + MIN_INTERVAL_SEC,
    input.keeperChange?.atSec ?? input.lengthSec,
    ...breakTimesSec,
    ...getFixedTimesSec(input),
  );
  const players = input.players.map((player) => {
    const addedSec = player.position === 'field' ? changeSec - input.elapsedSec : 0;
    return { ...player, playedSec: player.playedSec + addedSec };
  });
  return { ...input, elapsedSec: changeSec, players };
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
    targetsSec: getTargetsSec(advanceToFirstChange(input, usableBreakTimesSec)),
    usableBreakTimesSec,
    pinnedBreakTimesSec: usableBreakTimesSec.filter((sec) => sec === input.keeperChange?.atSec),
  };
}
