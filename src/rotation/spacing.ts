import { MIN_INTERVAL_SEC } from './limits';
import type { PlanInput } from './types';

/** The planner chooses due times in multiples of this. */
export const STEP_SEC = 5;

export function roundToStep(timeSec: number): number {
  return Math.round(timeSec / STEP_SEC) * STEP_SEC;
}

export function floorToStep(timeSec: number): number {
  return Math.floor(timeSec / STEP_SEC) * STEP_SEC;
}

export function ceilToStep(timeSec: number): number {
  return Math.ceil(timeSec / STEP_SEC) * STEP_SEC;
}

export function getFixedTimesSec(input: PlanInput): number[] {
  return (input.fixedRotations ?? []).map((rotation) => rotation.dueSec);
}

/** Rounds up, so that a rotation at a fractional break is an integer and never precedes it. */
export function getBreakDueTimesSec(input: PlanInput): number[] {
  return input.breakTimesSec.map(Math.ceil).sort((a, b) => a - b);
}

/**
 * Returns the timesSec that are at least gapSec from kick-off, lengthSec, every fixed rotation and
 * each other. Of two that are too close, the one listed first stays.
 */
export function filterSpacedTimesSec(
  input: PlanInput,
  timesSec: readonly number[],
  gapSec: number,
): number[] {
  const occupiedTimesSec = [0, input.lengthSec, ...getFixedTimesSec(input)];
  const spacedTimesSec: number[] = [];
  for (const timeSec of timesSec) {
    if (occupiedTimesSec.some((otherSec) => Math.abs(otherSec - timeSec) < gapSec)) continue;
    occupiedTimesSec.push(timeSec);
    spacedTimesSec.push(timeSec);
  }
  return spacedTimesSec;
}

/** Returns the remaining breaks at which the spacing rules allow an automatic rotation. */
export function getUsableBreakTimesSec(input: PlanInput): number[] {
  const timesSec = getBreakDueTimesSec(input).filter((timeSec) => timeSec >= input.elapsedSec);
  return filterSpacedTimesSec(input, timesSec, MIN_INTERVAL_SEC);
}
