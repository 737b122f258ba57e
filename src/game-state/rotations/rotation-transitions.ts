import { applyCompletion, applySkip, isOffSchedule } from './completion';
import { FAST_FORWARD_RATE, getCurrentSec, syncClock } from '../clock/clock';
import { recalculatePlan } from '../plan/recalculation';
import { runTransition } from '../resolve';
import { getOnTimeSec, recordCompletion, skipOverdueRotations } from './rotation-records';
import { getOverdueRotations, getPlannedRotations, isRotationLate } from './rotations';
import type { Game, Rotation, UndoEntry } from '../schema';
import { getUndoableEntry, revertEntry } from '../undo/undo';
import { pushUndoEntry } from '../undo/undo-stack';

const MIN_REPEAT_INTERVAL_MS = 800;

/** Returns the row that a tap applies to. The second tap of a double tap applies to none. */
function getTappedRotation(
  game: Game,
  actionType: 'complete' | 'skip',
  nowMs: number,
): Rotation | undefined {
  const isDoubleTap = game.undoStack.some(
    ({ action, atMs, atSec }) =>
      action.type === actionType &&
      Math.abs(nowMs - atMs) < MIN_REPEAT_INTERVAL_MS &&
      Math.abs(getCurrentSec(game) - atSec) < FAST_FORWARD_RATE,
  );
  return isDoubleTap || game.state === 'ready' ? undefined : getPlannedRotations(game)[0];
}

/** Ticks off the next rotation at the current time, whether that is early, on time or late. */
export function completeRotation(game: Game, nowMs: number): Game {
  return runTransition(game, nowMs, (current) => {
    const rotation = getTappedRotation(current, 'complete', nowMs);
    return rotation ? applyCompletion(current, rotation, getCurrentSec(current), nowMs) : current;
  });
}

/** Ticks off the next rotation as having happened at its due time. */
export function completeRotationOnTime(game: Game, nowMs: number): Game {
  return runTransition(game, nowMs, (current) => {
    const rotation = getTappedRotation(current, 'complete', nowMs);
    if (!rotation) return current;
    return applyCompletion(current, rotation, getOnTimeSec(current, rotation), nowMs);
  });
}

function getLateCompletionEntry(game: Game): UndoEntry | undefined {
  const entry = getUndoableEntry(game);
  if (entry?.action.type !== 'complete') return undefined;

  const rotation = game.rotations[entry.closedRotationCount];
  return rotation && isRotationLate(rotation) ? entry : undefined;
}

/** Returns whether the latest action is a late tick-off that backdateRotation can correct. */
export function canBackdateRotation(game: Game, nowMs: number): boolean {
  return getLateCompletionEntry(syncClock(game, nowMs)) !== undefined;
}

/** "It happened on time" after a late tick-off: moves it to its due time and restores the plan. */
export function backdateRotation(game: Game, nowMs: number): Game {
  return runTransition(game, nowMs, (current) => {
    const entry = getLateCompletionEntry(current);
    if (!entry) return current;

    const reverted = revertEntry(current, entry);
    const rotation = reverted.rotations[entry.closedRotationCount];
    if (rotation?.status !== 'planned') return current;
    return applyCompletion(reverted, rotation, getOnTimeSec(reverted, rotation), nowMs);
  });
}

export function skipRotation(game: Game, nowMs: number): Game {
  return runTransition(game, nowMs, (current) => {
    const rotation = getTappedRotation(current, 'skip', nowMs);
    return rotation ? applySkip(current, rotation, nowMs) : current;
  });
}

/** Records the first doneCount overdue rows at their due times and skips the other overdue rows. */
export function catchUpRotations(game: Game, doneCount: number, nowMs: number): Game {
  return runTransition(game, nowMs, (current) => {
    const overdueRotations = getOverdueRotations(current, nowMs);
    if (overdueRotations.length === 0) return current;

    let next = current;
    let needsRecalculation = doneCount < overdueRotations.length;
    for (const rotation of overdueRotations.slice(0, doneCount)) {
      const atSec = getOnTimeSec(next, rotation);
      needsRecalculation ||= isOffSchedule(next, rotation, atSec);
      next = recordCompletion(next, rotation, atSec);
    }
    next = skipOverdueRotations(next);
    if (needsRecalculation) next = recalculatePlan(next);
    return pushUndoEntry(current, next, { type: 'catchUp' }, nowMs);
  });
}

/** Sets "Tick off automatically". Turning it on completes overdue rows at their due times. */
export function setAutoComplete(game: Game, autoComplete: boolean, nowMs: number): Game {
  return runTransition(game, nowMs, (current) =>
    current.autoComplete === autoComplete ? current : { ...current, autoComplete },
  );
}
