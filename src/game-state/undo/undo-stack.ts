import { getCurrentSec } from '../clock/clock';
import { hasPendingKeeperSwap } from '../lineup/planned-keeper';
import { getClosedRotations, getPlannedRotations } from '../rotations/rotations';
import type { Game, LineupAction, UndoEntry } from '../schema';

/** Each entry holds a copy of the plan, so the depth bounds the size of the stored game. */
const MAX_UNDO_DEPTH = 5;

export function getLastUndoEntry(game: Game): UndoEntry | undefined {
  return game.undoStack[game.undoStack.length - 1];
}

/** Returns after, with an entry that reverts it to before. */
export function pushUndoEntry(
  before: Game,
  after: Game,
  action: LineupAction,
  nowMs: number,
): Game {
  const entry: UndoEntry = {
    action,
    atSec: getCurrentSec(before),
    atMs: nowMs,
    eventCount: before.events.length,
    closedRotationCount: getClosedRotations(before).length,
    plannedRotations: getPlannedRotations(before),
    targets: before.targets,
    periodEndTimesSec: before.periodEndTimesSec,
    hadPendingKeeperSwap: hasPendingKeeperSwap(before),
    didChooseKeeper: after.isKeeperChosen && !before.isKeeperChosen,
  };
  return { ...after, undoStack: [...before.undoStack, entry].slice(-MAX_UNDO_DEPTH) };
}
