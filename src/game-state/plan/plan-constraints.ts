import { type FixedRotation, MIN_INTERVAL_SEC } from '@/rotation';

import { findPlanError } from './plan-input';
import { getCurrentSec } from '../clock/clock';
import {
  getClosedRotations,
  getManualRotations,
  getPlannedRotations,
  getRotationPhase,
  isRotationLate,
  ON_TIME_TOLERANCE_SEC,
} from '../rotations/rotations';
import type { Game, Rotation } from '../schema';

/** Returns whether a recalculation has to keep the time of rotation, the first planned row. */
function isDueTimeFixed(game: Game, rotation: Rotation): boolean {
  // After a late tick-off, keeping the time would ask for two rotations within seconds.
  const followsLateTickOff = game.rotations
    .filter(isRotationLate)
    .some(({ doneAtSec = 0 }) => rotation.dueSec - doneAtSec < MIN_INTERVAL_SEC);
  if (followsLateTickOff) return false;

  // Custom mode cannot postpone a row to give notice: it would lose the row for a whole period.
  const isImminent = rotation.dueSec - getCurrentSec(game) < MIN_INTERVAL_SEC;
  if (game.config.planMode === 'custom' && isImminent) return true;
  return getRotationPhase(game, rotation) !== 'upcoming';
}

export function getFixedRotations(game: Game): FixedRotation[] {
  const manualRotations = getManualRotations(game);
  const [next] = getPlannedRotations(game);
  if (!next || !isDueTimeFixed(game, next)) return manualRotations;
  if (next.manual && !findPlanError(game, [next])) return manualRotations;
  return [{ dueSec: next.dueSec }, ...manualRotations.filter((row) => row !== next)];
}

function isClosedAtBreak({ dueSec, doneAtSec = dueSec }: Rotation, breakTimeSec: number): boolean {
  const isOnTime = Math.abs(doneAtSec - dueSec) <= ON_TIME_TOLERANCE_SEC;
  return doneAtSec === breakTimeSec || (dueSec === breakTimeSec && isOnTime);
}

/**
 * A break takes one rotation. In breaksOnly mode a done row may be followed by another, because a
 * player who arrives after it would otherwise wait a whole period.
 */
export function canRotateAtBreak(game: Game, breakTimeSec: number): boolean {
  const rotations = getClosedRotations(game).filter((row) => isClosedAtBreak(row, breakTimeSec));
  if (game.config.planMode !== 'breaksOnly') return rotations.length === 0;
  return rotations.every(({ status }) => status === 'done');
}
