import {
  type Game,
  getBreakLabelAt,
  getNextRotation,
  getRotationNumber,
  getWholeElapsedSec,
  type NextRotation,
} from '@/game-state';

/** About the time that a swap takes. */
const AUTO_COMPLETED_DISPLAY_SEC = 20;

export type DisplayedRotation = NextRotation & { isAutoCompleted: boolean };

function getAutoCompletedRotation(game: Game, nowMs: number): DisplayedRotation | undefined {
  if (!game.autoComplete || game.state !== 'running') return undefined;

  const rotation = game.rotations.filter(({ status }) => status !== 'planned').pop();
  if (!rotation || rotation.doneAtSec !== rotation.dueSec) return undefined;

  const dueInSec = rotation.dueSec - getWholeElapsedSec(game, nowMs);
  const wasShownInBreak = getBreakLabelAt(game, rotation.dueSec) !== undefined;
  if (wasShownInBreak || dueInSec <= -AUTO_COMPLETED_DISPLAY_SEC) return undefined;
  return {
    rotation,
    phase: 'due',
    dueInSec,
    rotationNumber: getRotationNumber(game, rotation),
    rotationCount: game.rotations.length,
    isAutoCompleted: true,
  };
}

/**
 * Returns the next rotation, or one that was just ticked off automatically: that happens at its due
 * time, which is when the players need to read it.
 */
export function getDisplayedRotation(game: Game, nowMs: number): DisplayedRotation | undefined {
  const nextRotation = getNextRotation(game, nowMs);
  const next = nextRotation && { ...nextRotation, isAutoCompleted: false };
  if (next && next.phase !== 'upcoming') return next;
  return getAutoCompletedRotation(game, nowMs) ?? next;
}
