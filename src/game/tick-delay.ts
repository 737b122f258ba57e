import { type Game, getBreakEndMs, getElapsedSec, isFastForwarding } from '@/game-state';
import { MS_PER_SEC } from '@/lib';

/** Five renders per real second at ×10: fine enough to stop beside the official clock. */
const FAST_FORWARD_STEP_MS = 2000;

/** Returns the time until the clock or the break countdown changes, or undefined if neither runs. */
export function getTickDelayMs(game: Game, nowMs: number): number | undefined {
  if (game.state === 'running') {
    const stepMs = isFastForwarding(game) ? FAST_FORWARD_STEP_MS : MS_PER_SEC;
    const elapsedMs = Math.round(getElapsedSec(game, nowMs) * MS_PER_SEC);
    return Math.ceil((stepMs - (elapsedMs % stepMs)) / game.clockRate);
  }

  const breakEndMs = getBreakEndMs(game);
  if (breakEndMs === undefined || breakEndMs <= nowMs) return undefined;
  return (breakEndMs - nowMs) % MS_PER_SEC || MS_PER_SEC;
}
