import { recordCompletion, recordSkip, skipOverdueRotations } from './rotation-records';
import { getRotationNumber, ON_TIME_TOLERANCE_SEC } from './rotations';
import { getCurrentSec } from '../clock/clock';
import { recalculatePlan, recalculatePlanAfter } from '../plan/recalculation';
import type { Game, Rotation } from '../schema';
import { pushUndoEntry } from '../undo/undo-stack';

/** Returns whether completing rotation at atSec invalidates the times of the later rows. */
export function isOffSchedule(game: Game, rotation: Rotation, atSec: number): boolean {
  // A plan that was calculated while the row was overdue assumes that it happened at that time.
  const assumedSec = Math.max(rotation.dueSec, game.targets.calculatedAtSec);
  const deviationSec = Math.max(Math.abs(atSec - rotation.dueSec), Math.abs(atSec - assumedSec));
  return deviationSec > ON_TIME_TOLERANCE_SEC;
}

/** Completes the first planned row at atSec, as one undoable action. */
export function applyCompletion(
  game: Game,
  rotation: Rotation,
  atSec: number,
  nowMs: number,
): Game {
  let next = recordCompletion(game, rotation, atSec);
  if (isOffSchedule(game, rotation, atSec)) {
    // If this row happens only now, the overdue rows after it cannot have happened.
    next = recalculatePlan(atSec === getCurrentSec(game) ? skipOverdueRotations(next) : next);
  }
  const rotationNumber = getRotationNumber(game, rotation);
  return pushUndoEntry(game, next, { type: 'complete', rotationNumber }, nowMs);
}

/** Skips the first planned row and the overdue rows that depend on it, as one undoable action. */
export function applySkip(game: Game, rotation: Rotation, nowMs: number): Game {
  const skipped = skipOverdueRotations(recordSkip(game, rotation));
  // Planning from the current time would bring back a row that is skipped ahead of its time.
  const next =
    rotation.dueSec > getCurrentSec(game)
      ? recalculatePlanAfter(skipped, [], rotation.dueSec)
      : recalculatePlan(skipped);
  const rotationNumber = getRotationNumber(game, rotation);
  return pushUndoEntry(game, next, { type: 'skip', rotationNumber }, nowMs);
}
