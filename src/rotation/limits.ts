import type { PlanInput } from './types';

/** A plan whose spread exceeds this is flagged as uneven. */
export const MAX_EVEN_SPREAD_SEC = 60;

export const MIN_CUSTOM_PERIOD_SEC = 30;

/** The shortest time from an automatic rotation to another rotation, elapsedSec or lengthSec. */
export const MIN_INTERVAL_SEC = 60;

/** A player who comes off sooner than this has gone on and straight off again. */
export const SHORT_STINT_SEC = 120;

export function getMaxSubsPerRotation(fieldCount: number, benchCount: number): number {
  return Math.max(0, Math.min(fieldCount, benchCount));
}

export function getFieldCount(input: PlanInput): number {
  return input.players.filter((player) => player.position === 'field').length;
}
