import { clamp } from '@/lib';

import { appendKeeperSwap, getLastEventSec, type KeeperSwap } from './events';
import { getKeeperId, getStatuses, isRotating } from './lineup';
import type { PlayerTime } from './played-time';
import { getCurrentSec } from '../clock/clock';
import { getHalfTimeIndex, getPeriodEndSec, isSecondHalf } from '../clock/periods';
import { getPlannedRotations, ON_TIME_TOLERANCE_SEC } from '../rotations/rotations';
import type { Game } from '../schema';

type PendingKeeperSwap = KeeperSwap & { atSec: number };

function getHalfTimeSec(game: Game): number {
  return getPeriodEndSec(game, getHalfTimeIndex(game.config) ?? 0);
}

/** Returns the half-time swap that the planned rotations assume, while it is still possible. */
export function getPendingKeeperSwap(game: Game): PendingKeeperSwap | undefined {
  const incomingId = game.plannedKeeperId;
  if (incomingId === undefined || game.isKeeperChosen) return undefined;

  const outgoingId = getKeeperId(game);
  if (outgoingId === undefined || !isRotating(getStatuses(game).get(incomingId))) return undefined;
  return { atSec: getHalfTimeSec(game), outgoingId, incomingId };
}

export function hasPendingKeeperSwap(game: Game): boolean {
  return getPendingKeeperSwap(game) !== undefined;
}

/** Records swap as close to half time as the clock and the earlier events allow. */
export function recordPlannedKeeperSwap(game: Game, swap: PendingKeeperSwap): Game {
  const atSec = clamp(swap.atSec, getLastEventSec(game), getCurrentSec(game));
  return { ...appendKeeperSwap(game, swap, atSec), isKeeperChosen: true };
}

/**
 * Settles the keeper question as planned once the second half is under way without an answer. It
 * waits for overdue first-half rows, because they decide which position the new keeper leaves.
 */
export function settleKeeperChoice(game: Game): Game {
  if (game.isKeeperChosen || !isSecondHalf(game)) return game;

  const halfTimeSec = getHalfTimeSec(game);
  if (getPlannedRotations(game).some(({ dueSec }) => dueSec < halfTimeSec)) return game;

  const swap = getPendingKeeperSwap(game);
  return swap ? recordPlannedKeeperSwap(game, swap) : { ...game, isKeeperChosen: true };
}

/** Returns whether a player who ends the game with finalTime counts in the fairness figures. */
export function isComparedPlayer(game: Game, finalTime: PlayerTime): boolean {
  const { player, status, statusSinceSec } = finalTime;
  if (status !== 'goal' || player.id !== game.plannedKeeperId) return isRotating(status);
  return Math.abs(statusSinceSec - getHalfTimeSec(game)) <= ON_TIME_TOLERANCE_SEC;
}
