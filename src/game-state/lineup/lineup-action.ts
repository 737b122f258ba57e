import { isPlayOver } from '../clock/periods';
import { recalculatePlan } from '../plan/recalculation';
import { runTransition } from '../resolve';
import { skipOverdueRotations } from '../rotations/rotation-records';
import type { Game, LineupAction } from '../schema';
import { pushUndoEntry } from '../undo/undo-stack';

export type LineupChange = { game: Game; action: LineupAction };

/**
 * Runs an unplanned lineup change and recalculates, as one undoable action. createChange returns
 * undefined if it does not apply. Rows that are still overdue count as not having happened.
 */
export function runLineupAction(
  game: Game,
  nowMs: number,
  createChange: (current: Game) => LineupChange | undefined,
): Game {
  return runTransition(game, nowMs, (current) => {
    if (isPlayOver(current)) return current;

    const change = createChange(skipOverdueRotations(current));
    if (!change) return current;
    return pushUndoEntry(current, recalculatePlan(change.game), change.action, nowMs);
  });
}
