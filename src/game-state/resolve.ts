import {
  closePeriod,
  getCurrentSec,
  getEpochMs,
  getStopSec,
  stopClock,
  syncClock,
} from './clock/clock';
import { getPeriodEndSec } from './clock/periods';
import { getPendingKeeperSwap, settleKeeperChoice } from './lineup/planned-keeper';
import { applyCompletion } from './rotations/completion';
import { getOnTimeSec } from './rotations/rotation-records';
import { getPlannedRotations } from './rotations/rotations';
import type { Game, Rotation } from './schema';
import { pushUndoEntry } from './undo/undo-stack';

/** A nowMs up to this far before runningSince is a stale reading, not a changed system time. */
const STALE_TIME_TOLERANCE_MS = 2000;

function resolveClock(game: Game, nowMs: number): Game {
  const stopSec = getStopSec(game);
  const stopMs = getEpochMs(game, stopSec);
  if (game.runningSince === undefined || stopMs === undefined) return game;

  // Unless runningSince is reset, elapsed time stays constant until nowMs exceeds it again.
  if (nowMs < game.runningSince - STALE_TIME_TOLERANCE_MS) return syncClock(game, nowMs);
  if (nowMs < stopMs) return game;

  const atStop = { ...game, elapsedSec: stopSec };
  const isPeriodEnd = stopSec === getPeriodEndSec(game, game.periodIndex);
  return isPeriodEnd ? closePeriod(atStop, stopMs) : stopClock(atStop, 'paused');
}

/**
 * Returns the row that automatic tick-off has to complete. A row at a break stays on screen until
 * the next period starts, which is the same game time.
 */
export function getAutoDueRotation(game: Game): Rotation | undefined {
  if (!game.autoComplete) return undefined;
  const lastDueSec = game.state === 'break' ? getCurrentSec(game) - 1 : getCurrentSec(game);
  return getPlannedRotations(game).find(({ dueSec }) => dueSec <= lastDueSec);
}

function resolveKeeperChoice(game: Game, nowMs: number): Game {
  const settled = settleKeeperChoice(game);
  const swap = settled === game ? undefined : getPendingKeeperSwap(game);
  if (!swap) return settled;
  return pushUndoEntry(game, settled, { type: 'keeperSwap', playerId: swap.incomingId }, nowMs);
}

function resolveLineup(game: Game, nowMs: number): Game {
  let current = resolveKeeperChoice(game, nowMs);
  let rotation = getAutoDueRotation(current);
  while (rotation) {
    const completed = applyCompletion(current, rotation, getOnTimeSec(current, rotation), nowMs);
    current = resolveKeeperChoice(completed, nowMs);
    rotation = getAutoDueRotation(current);
  }
  return current;
}

/** Applies update to the synchronized game. Returns game itself if update changes nothing. */
function updateAt(game: Game, nowMs: number, update: (current: Game) => Game): Game {
  const current = syncClock(game, nowMs);
  const updated = update(current);
  return updated === current ? game : updated;
}

/**
 * Applies what time alone has caused by nowMs: the end of a period, the end of a fast-forward and
 * automatic tick-offs. Returns the same reference if there is nothing to apply.
 */
export function resolveGame(game: Game, nowMs: number): Game {
  return updateAt(resolveClock(game, nowMs), nowMs, (current) => resolveLineup(current, nowMs));
}

/** Returns when resolveGame next changes a resolved game, or undefined if the clock is stopped. */
export function getNextResolveMs(game: Game): number | undefined {
  const [rotation] = game.autoComplete ? getPlannedRotations(game) : [];
  return getEpochMs(game, Math.min(getStopSec(game), rotation?.dueSec ?? Infinity));
}

/**
 * Runs transition on the resolved, synchronized game and resolves its result. A transition that
 * does not apply returns its argument.
 */
export function runTransition(
  game: Game,
  nowMs: number,
  transition: (current: Game) => Game,
): Game {
  return resolveGame(updateAt(resolveGame(game, nowMs), nowMs, transition), nowMs);
}
