import { clamp } from '../lib';
import { assertPlanInput } from './assert-input';
import { getFieldCount } from './limits';
import type { PlanInput } from './types';

/** The player finishes between baseSec and baseSec + availableSec. */
type PlayerRange = { id: string; baseSec: number; availableSec: number };

function getPlayerRanges(input: PlanInput): PlayerRange[] {
  const { elapsedSec, keeperChange, lengthSec } = input;
  const ranges = input.players.map(({ id, playedSec }) => {
    if (id !== keeperChange?.incomingId) {
      return { id, baseSec: playedSec, availableSec: lengthSec - elapsedSec };
    }
    const baseSec = playedSec + keeperChange.incomingCreditSec;
    return { id, baseSec, availableSec: keeperChange.atSec - elapsedSec };
  });
  if (keeperChange) {
    const { atSec, outgoingId, outgoingPlayedSec } = keeperChange;
    ranges.push({ id: outgoingId, baseSec: outgoingPlayedSec, availableSec: lengthSec - atSec });
  }
  return ranges;
}

/** Returns the final playedSec that all unclamped players have in common. */
export function getLevelSec(input: PlanInput): number {
  // As the level rises, a player takes time from their lower bound until their upper bound.
  const bounds = getPlayerRanges(input).flatMap(({ availableSec, baseSec }) => [
    { boundSec: baseSec, countChange: 1 },
    { boundSec: baseSec + availableSec, countChange: -1 },
  ]);
  bounds.sort((a, b) => a.boundSec - b.boundSec);

  let unassignedSec = getFieldCount(input) * (input.lengthSec - input.elapsedSec);
  let levelSec = 0;
  let unclampedCount = 0;
  for (const { boundSec, countChange } of bounds) {
    const neededSec = (boundSec - levelSec) * unclampedCount;
    if (neededSec > unassignedSec) return levelSec + unassignedSec / unclampedCount;
    unassignedSec -= neededSec;
    levelSec = boundSec;
    unclampedCount += countChange;
  }
  return levelSec;
}

/**
 * Returns the most even final playedSec that unlimited substitutions could reach (water-filling).
 * A player who is above the common level, or unable to reach it, is clamped.
 */
export function getTargetsSec(input: PlanInput): Map<string, number> {
  assertPlanInput(input);
  const levelSec = getLevelSec(input);
  return new Map(
    getPlayerRanges(input).map(({ availableSec, baseSec, id }) => [
      id,
      clamp(levelSec, baseSec, baseSec + availableSec),
    ]),
  );
}
