import { getLastUndoEntry } from './undo-stack';
import { getCurrentSec, syncClock } from '../clock/clock';
import { hasSamePeriods, remapRotations } from '../clock/period-length';
import { isSecondHalf } from '../clock/periods';
import { getPlayer } from '../lineup/lineup';
import { hasPendingKeeperSwap } from '../lineup/planned-keeper';
import { recalculatePlan } from '../plan/recalculation';
import { getAutoDueRotation, runTransition } from '../resolve';
import { applySkip } from '../rotations/completion';
import { getPlannedRotations, ON_TIME_TOLERANCE_SEC } from '../rotations/rotations';
import type { Game, LineupAction, UndoEntry } from '../schema';

/** Returns the latest entry, unless it is a tick-off and another row has fallen due since. */
export function getUndoableEntry(game: Game): UndoEntry | undefined {
  const entry = getLastUndoEntry(game);
  if (entry?.action.type !== 'complete' && entry?.action.type !== 'catchUp') return entry;

  const hasExpired = getPlannedRotations(game).some(
    ({ dueSec }) => dueSec > entry.atSec && dueSec <= getCurrentSec(game),
  );
  return hasExpired ? undefined : entry;
}

/** Reverts entry, which must be the latest one. The clock is not changed. */
export function revertEntry(game: Game, entry: UndoEntry): Game {
  // Reopening the question in the second half would apply the planned swap again at once.
  const isKeeperKept = entry.action.type === 'keeperSwap' && isSecondHalf(game);
  const reopensKeeperChoice = entry.didChooseKeeper && !isKeeperKept;

  const reverted: Game = {
    ...game,
    events: game.events.slice(0, entry.eventCount),
    rotations: [
      ...game.rotations.slice(0, entry.closedRotationCount),
      ...remapRotations(entry.plannedRotations, entry, game),
    ],
    targets: entry.targets,
    isKeeperChosen: game.isKeeperChosen && !reopensKeeperChoice,
    undoStack: game.undoStack.slice(0, -1),
  };

  const isPlanOutdated =
    entry.atSec - getCurrentSec(game) > ON_TIME_TOLERANCE_SEC ||
    !hasSamePeriods(entry, game) ||
    entry.hadPendingKeeperSwap !== hasPendingKeeperSwap(reverted);
  return isPlanOutdated ? recalculatePlan(reverted) : reverted;
}

/**
 * Reverts the latest lineup action. With automatic tick-off, an undone rotation that is already
 * due is skipped, because it would otherwise be completed again at once.
 */
export function undoLastAction(game: Game, nowMs: number): Game {
  return runTransition(game, nowMs, (current) => {
    const entry = getUndoableEntry(current);
    if (!entry) return current;

    const reverted = revertEntry(current, entry);
    const dueRotation = entry.action.type === 'complete' ? getAutoDueRotation(reverted) : undefined;
    return dueRotation ? applySkip(reverted, dueRotation, nowMs) : reverted;
  });
}

function describeAction(game: Game, action: LineupAction): string {
  switch (action.type) {
    case 'complete':
      return `rotation ${action.rotationNumber}`;
    case 'skip':
      return `skipping rotation ${action.rotationNumber}`;
    case 'edit':
      return `the change to rotation ${action.rotationNumber}`;
    case 'catchUp':
      return 'the catch-up';
    case 'reset':
      return 'the plan reset';
    case 'injured':
      return `${getPlayer(game, action.playerId).name}’s injury`;
    case 'left':
      return `${getPlayer(game, action.playerId).name} leaving`;
    case 'arrival':
      return `${getPlayer(game, action.playerId).name}’s arrival`;
    case 'return':
      return `${getPlayer(game, action.playerId).name}’s return`;
    case 'keeperSwap':
      return `${getPlayer(game, action.playerId).name} going in goal`;
    case 'substitution':
      return `${getPlayer(game, action.onId).name} on for ${getPlayer(game, action.offId).name}`;
  }
}

/** Returns the words that follow "Undo", such as "Ava’s injury", or undefined if it is disabled. */
export function getUndoDescription(game: Game, nowMs: number): string | undefined {
  const entry = getUndoableEntry(syncClock(game, nowMs));
  return entry && describeAction(game, entry.action);
}
