import type { PlanError, PlannedRotation } from '@/rotation';

import { findPlanError } from './plan-input';
import { recalculatePlan, recalculatePlanAfter } from './recalculation';
import { getCurrentSec, syncClock } from '../clock/clock';
import { getGameLengthSec } from '../clock/periods';
import { resolveGame, runTransition } from '../resolve';
import { includesPlayer, replaceRotation } from '../rotations/rotation-records';
import {
  getPlannedRotations,
  getRotationNumber,
  hasManualRotations,
  isRotationOverdue,
} from '../rotations/rotations';
import type { Game, Rotation } from '../schema';
import { pushUndoEntry } from '../undo/undo-stack';

export type RotationEdit = PlannedRotation & { id: string };

export type RotationEditError = PlanError | { type: 'notPlanned' } | { type: 'catchUpNeeded' };

type RotationEditResult = { ok: true; game: Game } | { ok: false; error: RotationEditError };

type PlayerReplacement = { playerId: string; replacementId: string };

function findEditError(
  game: Game,
  earlierRotations: readonly Rotation[],
  original: Rotation,
  edited: Rotation,
): RotationEditError | undefined {
  const wouldDiscardOverdueRow = game.rotations.some(
    (row) => row.dueSec > original.dueSec && isRotationOverdue(game, row),
  );
  if (wouldDiscardOverdueRow) return { type: 'catchUpNeeded' };

  const minSec = Math.max(1, getCurrentSec(game));
  const maxSec = getGameLengthSec(game) - 1;
  const isInRange = edited.dueSec >= minSec && edited.dueSec <= maxSec;
  // An overdue row may keep its time while its players change.
  if (!isInRange && edited.dueSec !== original.dueSec) {
    return { type: 'timeOutOfRange', rotationIndex: earlierRotations.length, minSec, maxSec };
  }
  return findPlanError(game, [...earlierRotations, edited]);
}

/**
 * Changes the planned row edit.id and marks it manual. Earlier rows are kept and later rows are
 * recalculated. The function is pure, so its result also serves as a preview.
 */
export function editRotation(game: Game, edit: RotationEdit, nowMs: number): RotationEditResult {
  const current = syncClock(resolveGame(game, nowMs), nowMs);
  const plannedRotations = getPlannedRotations(current);
  const original = plannedRotations.find(({ id }) => id === edit.id);
  if (!original) return { ok: false, error: { type: 'notPlanned' } };

  const { offIds, onIds } = edit;
  const edited = { ...original, dueSec: Math.round(edit.dueSec), offIds, onIds, manual: true };
  const earlierRotations = plannedRotations.filter(({ dueSec }) => dueSec < original.dueSec);
  const error = findEditError(current, earlierRotations, original, edited);
  if (error) return { ok: false, error };

  const recalculated = recalculatePlanAfter(
    replaceRotation(current, edited),
    [...earlierRotations, edited],
    Math.max(edited.dueSec, getCurrentSec(current)),
  );
  const rotationNumber = getRotationNumber(current, original);
  const next = pushUndoEntry(current, recalculated, { type: 'edit', rotationNumber }, nowMs);
  return { ok: true, game: resolveGame(next, nowMs) };
}

/**
 * Names replacementId instead of playerId in the next rotation. If replacementId is already in
 * another pair, the two exchange partners.
 */
export function replaceRotationPlayer(
  game: Game,
  { playerId, replacementId }: PlayerReplacement,
  nowMs: number,
): Game {
  function replaceInSide(ids: string[]): string[] {
    if (!ids.includes(playerId)) return ids;
    return ids.map((id) => {
      if (id === playerId) return replacementId;
      return id === replacementId ? playerId : id;
    });
  }

  return runTransition(game, nowMs, (current) => {
    const [rotation] = getPlannedRotations(current);
    if (!rotation || !includesPlayer(rotation, playerId) || playerId === replacementId) {
      return current;
    }

    const offIds = replaceInSide(rotation.offIds);
    const onIds = replaceInSide(rotation.onIds);
    const result = editRotation(current, { ...rotation, offIds, onIds }, nowMs);
    return result.ok ? result.game : current;
  });
}

/** "Reset to automatic": discards the edits of the planned rows. */
export function resetPlan(game: Game, nowMs: number): Game {
  return runTransition(game, nowMs, (current) => {
    if (!hasManualRotations(current)) return current;

    const rotations = current.rotations.map((rotation) =>
      rotation.status === 'planned' ? { ...rotation, manual: false } : rotation,
    );
    const recalculated = recalculatePlan({ ...current, rotations });
    return pushUndoEntry(current, recalculated, { type: 'reset' }, nowMs);
  });
}
