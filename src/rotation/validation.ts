import { assertPlanInput } from './assert-input';
import { applyLineupEvent, getLineupEvents, getPositions } from './lineup-events';
import type { PlanError, PlanInput, PlannedRotation, Position } from './types';

export function isDueSecInRange(input: PlanInput, dueSec: number): boolean {
  return dueSec > 0 && dueSec >= input.elapsedSec && dueSec < input.lengthSec;
}

function findTimeError(
  input: PlanInput,
  dueSec: number,
  previousDueSec: number | undefined,
  rotationIndex: number,
): PlanError | undefined {
  const minSec = Math.max(1, Math.ceil(input.elapsedSec));
  const maxSec = Math.ceil(input.lengthSec) - 1;
  if (!isDueSecInRange(input, dueSec)) {
    return { type: 'timeOutOfRange', rotationIndex, minSec, maxSec };
  }
  if (previousDueSec !== undefined && dueSec <= previousDueSec) {
    return { type: 'timeOutOfOrder', rotationIndex, minSec: previousDueSec + 1, maxSec };
  }
  return undefined;
}

function findPlayerError(
  positions: Map<string, Position>,
  { offIds, onIds }: PlannedRotation,
  rotationIndex: number,
): PlanError | undefined {
  if (offIds.length !== onIds.length) {
    return { type: 'unequalSides', rotationIndex, offCount: offIds.length, onCount: onIds.length };
  }
  if (offIds.length === 0) return { type: 'emptyRotation', rotationIndex };

  const ids = [...offIds, ...onIds];
  for (const [index, playerId] of ids.entries()) {
    if (ids.indexOf(playerId) < index) return { type: 'duplicatePlayer', rotationIndex, playerId };
  }
  for (const playerId of offIds) {
    if (positions.get(playerId) !== 'field') return { type: 'notOnField', rotationIndex, playerId };
  }
  for (const playerId of onIds) {
    if (positions.get(playerId) !== 'bench') return { type: 'notOnBench', rotationIndex, playerId };
  }
  return undefined;
}

/** Returns the first error. MIN_INTERVAL_SEC is not checked: it binds automatic rows only. */
export function validateRotations(
  input: PlanInput,
  rotations: readonly PlannedRotation[],
): PlanError | undefined {
  assertPlanInput(input);
  const positions = getPositions(input);
  for (const event of getLineupEvents(input, rotations)) {
    if (event.type === 'rotation') {
      const { rotation, rotationIndex } = event;
      const previousDueSec = rotations[rotationIndex - 1]?.dueSec;
      const error =
        findTimeError(input, rotation.dueSec, previousDueSec, rotationIndex) ??
        findPlayerError(positions, rotation, rotationIndex);
      if (error) return error;
    }
    applyLineupEvent(positions, event);
  }
  return undefined;
}
