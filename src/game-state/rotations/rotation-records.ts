import { clamp } from '@/lib';

import { getPlannedRotations, isRotationOverdue } from './rotations';
import { getCurrentSec } from '../clock/clock';
import { isSecondHalf } from '../clock/periods';
import { appendEvents, createRotationEvents, getLastEventSec } from '../lineup/events';
import {
  getPendingKeeperSwap,
  recordPlannedKeeperSwap,
  settleKeeperChoice,
} from '../lineup/planned-keeper';
import type { Game, Rotation } from '../schema';

export function includesPlayer({ offIds, onIds }: Rotation, playerId: string): boolean {
  return offIds.includes(playerId) || onIds.includes(playerId);
}

export function replaceRotation(game: Game, replacement: Rotation): Game {
  const rotations = game.rotations.map((row) => (row.id === replacement.id ? replacement : row));
  return { ...game, rotations };
}

/** Records the planned keeper swap if it has to precede a completion of rotation at atSec. */
function recordPrecedingKeeperSwap(game: Game, rotation: Rotation, atSec: number): Game {
  const swap = getPendingKeeperSwap(game);
  if (!swap) return game;

  const isSwapDue = isSecondHalf(game) && atSec >= swap.atSec;
  const isSwapBlocked = getPlannedRotations(game).some((row) =>
    includesPlayer(row, swap.incomingId),
  );
  const isSwapImplied = includesPlayer(rotation, swap.outgoingId);
  return isSwapImplied || (isSwapDue && !isSwapBlocked)
    ? recordPlannedKeeperSwap(game, swap)
    : game;
}

/** Marks rotation, which must be the first planned row, as done at atSec and swaps its players. */
export function recordCompletion(game: Game, rotation: Rotation, atSec: number): Game {
  const withKeeper = recordPrecedingKeeperSwap(game, rotation, atSec);
  const withEvents = appendEvents(withKeeper, createRotationEvents(rotation, atSec));
  return replaceRotation(withEvents, { ...rotation, status: 'done', doneAtSec: atSec });
}

/** Returns the time closest to dueSec at which rotation can be recorded. */
export function getOnTimeSec(game: Game, rotation: Rotation): number {
  return clamp(rotation.dueSec, getLastEventSec(game), getCurrentSec(game));
}

export function recordSkip(game: Game, rotation: Rotation): Game {
  return replaceRotation(game, { ...rotation, status: 'skipped' });
}

/** Also records a planned keeper swap that was waiting for the overdue rows. */
export function skipOverdueRotations(game: Game): Game {
  const overdueRotations = game.rotations.filter((row) => isRotationOverdue(game, row));
  return settleKeeperChoice(overdueRotations.reduce(recordSkip, game));
}
