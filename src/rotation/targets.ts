import { clamp, sum } from '../lib';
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

function getShareSec(range: PlayerRange, levelSec: number): number {
  return clamp(levelSec - range.baseSec, 0, range.availableSec);
}

/** Returns the final playedSec that all unclamped players have in common. */
export function getLevelSec(input: PlanInput): number {
  const ranges = getPlayerRanges(input);
  const fieldSec = getFieldCount(input) * (input.lengthSec - input.elapsedSec);

  // The sum of the shares is linear between two consecutive bounds.
  const boundsSec = ranges.flatMap((range) => [range.baseSec, range.baseSec + range.availableSec]);
  boundsSec.sort((a, b) => a - b);

  let previous = { levelSec: 0, sharedSec: 0 };
  for (const levelSec of boundsSec) {
    const sharedSec = sum(ranges.map((range) => getShareSec(range, levelSec)));
    if (sharedSec > fieldSec) {
      const slope = (sharedSec - previous.sharedSec) / (levelSec - previous.levelSec);
      return previous.levelSec + (fieldSec - previous.sharedSec) / slope;
    }
    previous = { levelSec, sharedSec };
  }
  return previous.levelSec;
}

/**
 * Returns the most even final playedSec that unlimited substitutions could reach (water-filling).
 * A player who is above the common level, or unable to reach it, is clamped.
 */
export function getTargetSecs(input: PlanInput): Map<string, number> {
  assertPlanInput(input);
  const ranges = getPlayerRanges(input);
  const levelSec = getLevelSec(input);
  return new Map(ranges.map((range) => [range.id, range.baseSec + getShareSec(range, levelSec)]));
}
