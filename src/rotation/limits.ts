/** A plan whose spread exceeds this is flagged as uneven. */
export const MAX_EVEN_SPREAD_SEC = 60;

export const MIN_CUSTOM_PERIOD_SEC = 30;

/** The shortest time from an automatic rotation to another rotation, elapsedSec or lengthSec. */
export const MIN_INTERVAL_SEC = 60;

export function getMaxSubsPerRotation(fieldCount: number, benchCount: number): number {
  return Math.max(0, Math.min(fieldCount, benchCount));
}
