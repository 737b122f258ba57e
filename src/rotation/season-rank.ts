import { sum } from '../lib';
import { createPlanContext } from './context';
import { MAX_EVEN_SPREAD_SEC } from './limits';
import { getSpreadSec, projectPlayedSec, projectSpreadSec } from './projection';
import { STEP_SEC } from './spacing';
import type { PlanInput, PlannedRotation } from './types';

function getRanks({ keeperChange, players }: PlanInput): { id: string; rank: number }[] {
  const ranks = players.map(({ id, tieBreakRank = 0 }) => ({ id, rank: tieBreakRank }));
  if (keeperChange) {
    ranks.push({ id: keeperChange.outgoingId, rank: keeperChange.outgoingTieBreakRank ?? 0 });
  }
  return ranks;
}

export function removeRanks(input: PlanInput): PlanInput {
  const { keeperChange, players } = input;
  return {
    ...input,
    players: players.map((player) => ({ ...player, tieBreakRank: 0 })),
    keeperChange: keeperChange && { ...keeperChange, outgoingTieBreakRank: 0 },
  };
}

/** Ranks matter only where plan leaves some players clearly shorter of their target than others. */
export function shouldApplyRanks(input: PlanInput, plan: readonly PlannedRotation[]): boolean {
  if (getRanks(input).every(({ rank }) => rank === 0)) return false;
  const playedTimesSec = projectPlayedSec(input, plan);
  const deviationsSec = [...createPlanContext(input).targetsSec].map(
    ([id, targetSec]) => (playedTimesSec.get(id) ?? 0) - targetSec,
  );
  return Math.round(getSpreadSec(deviationsSec)) > MAX_EVEN_SPREAD_SEC;
}

/** Returns the sum of rank × playedSec, which decreases as low ranks get more time. */
function getRankWeightedSec(input: PlanInput, plan: readonly PlannedRotation[]): number {
  const playedTimesSec = projectPlayedSec(input, plan);
  return sum(getRanks(input).map(({ id, rank }) => rank * Math.round(playedTimesSec.get(id) ?? 0)));
}

/** Returns whether rankedPlan favours the low ranks without widening the spread of plan. */
export function isRankedPlanBetter(
  input: PlanInput,
  rankedPlan: readonly PlannedRotation[],
  plan: readonly PlannedRotation[],
): boolean {
  // rankedPlan is empty if its tie order makes a fixed rotation impossible.
  if (rankedPlan.length === 0) return false;

  // Periods may differ by a rounded second, which must not decide who gets the longer share.
  const isAsEven = projectSpreadSec(input, rankedPlan) < projectSpreadSec(input, plan) + STEP_SEC;
  return isAsEven && getRankWeightedSec(input, rankedPlan) <= getRankWeightedSec(input, plan);
}
