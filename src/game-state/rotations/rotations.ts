import { getCurrentSec, syncClock } from '../clock/clock';
import { getPeriodEndSec, isPeriodOver } from '../clock/periods';
import { getPlayer } from '../lineup/lineup';
import type { Game, GamePlayer, Rotation } from '../schema';

/** A tick-off further than this from dueSec causes a recalculation, and a late one is marked. */
export const ON_TIME_TOLERANCE_SEC = 60;

/** How long after dueSec the phase stays 'due', which is about the time that a swap takes. */
const DUE_PHASE_SEC = 15;

export type RotationPhase = 'upcoming' | 'warning' | 'due' | 'overdue';

export type RotationPair = { off: GamePlayer; on: GamePlayer };

export type NextRotation = {
  rotation: Rotation;
  phase: RotationPhase;
  /** Whole seconds until dueSec; negative after it. */
  dueInSec: number;
  /** "Rotation {rotationNumber} of {rotationCount}". */
  rotationNumber: number;
  rotationCount: number;
};

export function getPlannedRotations(game: Game): Rotation[] {
  return game.rotations.filter(({ status }) => status === 'planned');
}

export function getClosedRotations(game: Game): Rotation[] {
  return game.rotations.filter(({ status }) => status !== 'planned');
}

export function getManualRotations(game: Game): Rotation[] {
  return getPlannedRotations(game).filter(({ manual }) => manual);
}

export function hasManualRotations(game: Game): boolean {
  return getManualRotations(game).length > 0;
}

export function getRotationNumber(game: Game, rotation: Rotation): number {
  return game.rotations.findIndex(({ id }) => id === rotation.id) + 1;
}

export function getRotationPairs(game: Game, { offIds, onIds }: Rotation): RotationPair[] {
  return offIds.flatMap((offId, index) => {
    const onId = onIds[index];
    return onId === undefined ? [] : [{ off: getPlayer(game, offId), on: getPlayer(game, onId) }];
  });
}

export function isRotationLate({ dueSec, doneAtSec }: Rotation): boolean {
  return doneAtSec !== undefined && doneAtSec - dueSec > ON_TIME_TOLERANCE_SEC;
}

export function isRotationOverdue(game: Game, { status, dueSec }: Rotation): boolean {
  return status === 'planned' && dueSec < getCurrentSec(game);
}

export function getRotationPhase(game: Game, { dueSec }: Rotation): RotationPhase {
  const dueInSec = dueSec - getCurrentSec(game);
  if (dueInSec < -DUE_PHASE_SEC) return 'overdue';
  if (dueInSec <= 0) return 'due';

  const hasPeriodStarted =
    game.state !== 'ready' && dueSec <= getPeriodEndSec(game, game.periodIndex);
  return hasPeriodStarted && dueInSec <= game.config.warnLeadSec ? 'warning' : 'upcoming';
}

/** Returns the first planned row, or undefined if none is left. */
export function getNextRotation(game: Game, nowMs: number): NextRotation | undefined {
  const [rotation] = getPlannedRotations(game);
  if (!rotation) return undefined;

  const current = syncClock(game, nowMs);
  return {
    rotation,
    phase: getRotationPhase(current, rotation),
    dueInSec: rotation.dueSec - getCurrentSec(current),
    rotationNumber: getRotationNumber(game, rotation),
    rotationCount: game.rotations.length,
  };
}

/** Returns the planned rows whose dueSec has passed. A row at the current break has not. */
export function getOverdueRotations(game: Game, nowMs: number): Rotation[] {
  const current = syncClock(game, nowMs);
  return game.rotations.filter((rotation) => isRotationOverdue(current, rotation));
}

/**
 * Returns whether to ask, unprompted, which overdue rows happened. Before another lineup action or
 * the end of the game, ask whenever getOverdueRotations is not empty.
 */
export function isCatchUpNeeded(game: Game, nowMs: number): boolean {
  const current = syncClock(game, nowMs);
  const [first, second] = getPlannedRotations(current);
  if (!first || !isRotationOverdue(current, first)) return false;
  if (isPeriodOver(current)) return true;
  if (!second) return false;

  // Once the second row's warning has named other players, a tick-off would be ambiguous.
  const isFirstLate = getCurrentSec(current) - first.dueSec > ON_TIME_TOLERANCE_SEC;
  const isSecondAnnounced = getRotationPhase(current, second) !== 'upcoming';
  return isRotationOverdue(current, second) || (isFirstLate && isSecondAnnounced);
}
