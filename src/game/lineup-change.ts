import { showToast, type ToastContent } from '@/components/ui';
import {
  backdateRotation,
  canBackdateRotation,
  type Game,
  getUndoDescription,
  undoLastAction,
} from '@/game-state';

import { type GameTransition, setActiveGame } from './game-store';
import { formatGameChange } from './text/change-text';
import { readLiveGame } from './use-live-game';

type AppliedChange = { after: Game; nowMs: number; message: string | undefined };

/** Returns undefined if there is no active game or transition does not apply to it. */
function applyTransition(transition: GameTransition): AppliedChange | undefined {
  const liveGame = readLiveGame();
  if (!liveGame) return undefined;

  const { game: before, nowMs } = liveGame;
  const after = transition(before, nowMs);
  if (after === before) return undefined;

  setActiveGame(after);
  return { after, nowMs, message: formatGameChange(before, after, nowMs) };
}

/**
 * Reverts the action that description names. An automatic tick-off can follow between the render
 * of an Undo button and its press, and must not be reverted instead.
 */
export function undoLineupChange(description: string): void {
  const change = applyTransition((game, nowMs) =>
    getUndoDescription(game, nowMs) === description ? undoLastAction(game, nowMs) : game,
  );
  if (!change) {
    showToast({ title: `It’s too late to undo ${description}`, tone: 'warning' });
    return;
  }
  showToast({ title: `Undid ${description}`, message: change.message, tone: 'info' });
}

/** Moves the latest tick-off, which was late, to its due time. */
export function backdateTickOff(): void {
  applyLineupChange(backdateRotation, 'Recorded as on time');
}

function getToastAction({ after, nowMs }: AppliedChange): ToastContent['action'] {
  if (canBackdateRotation(after, nowMs)) {
    return { label: 'It happened on time', onPress: backdateTickOff };
  }

  const description = getUndoDescription(after, nowMs);
  if (description === undefined) return undefined;
  return { label: 'Undo', onPress: () => undoLineupChange(description) };
}

/** Applies an undoable transition and reports its effects in a toast. Returns whether it applied. */
export function applyLineupChange(transition: GameTransition, title: string): boolean {
  const change = applyTransition(transition);
  if (!change) return false;

  showToast({ title, message: change.message, action: getToastAction(change) });
  return true;
}

/** Like applyLineupChange, for a transition that adds no undo entry. */
export function applyChangeWithoutUndo(transition: GameTransition, title: string): void {
  const change = applyTransition(transition);
  if (change) showToast({ title, message: change.message });
}
