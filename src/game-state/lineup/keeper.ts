import { appendKeeperSwap, type KeeperSwap } from './events';
import {
  createLineupPlayer,
  getKeeperId,
  getStatuses,
  isAvailable,
  type LineupPlayer,
} from './lineup';
import { type LineupChange, runLineupAction } from './lineup-action';
import {
  getPendingKeeperSwap,
  hasPendingKeeperSwap,
  recordPlannedKeeperSwap,
} from './planned-keeper';
import { getPlayerTimes } from './played-time';
import { getCurrentSec, getRemainingSec, getWholeElapsedSec } from '../clock/clock';
import { isHalfTime } from '../clock/periods';
import { recalculatePlan } from '../plan/recalculation';
import { runTransition } from '../resolve';
import { isRotationOverdue } from '../rotations/rotations';
import type { Game, PlayerStatus } from '../schema';
import { pushUndoEntry } from '../undo/undo-stack';

type KeeperCandidate = {
  player: LineupPlayer;
  /** The total at full time if the player goes in goal now. */
  finalSec: number;
};

function canGoInGoal(status: PlayerStatus | undefined): boolean {
  return status !== undefined && status !== 'goal' && isAvailable(status);
}

/** Returns everyone who can go in goal, least-played first. */
export function getKeeperCandidates(game: Game, nowMs: number): KeeperCandidate[] {
  const currentSec = getWholeElapsedSec(game, nowMs);
  const remainingSec = getRemainingSec(game, nowMs);

  const times = getPlayerTimes(game, currentSec).filter(({ status }) => canGoInGoal(status));
  times.sort((a, b) => a.playedSec - b.playedSec);
  return times.map(({ player, status, playedSec }) => ({
    player: createLineupPlayer(player, status),
    finalSec: playedSec + remainingSec,
  }));
}

/** Returns whether the half-time sheet is due. It waits until overdue rows are caught up. */
export function isKeeperChoiceDue(game: Game): boolean {
  if (!isHalfTime(game) || game.isKeeperChosen || getKeeperId(game) === undefined) return false;

  const hasCandidate = [...getStatuses(game).values()].some(canGoInGoal);
  return hasCandidate && !game.rotations.some((rotation) => isRotationOverdue(game, rotation));
}

/** A change of keeper during half time answers the half-time question. */
export function recordKeeperChoice(game: Game): Game {
  return isHalfTime(game) ? { ...game, isKeeperChosen: true } : game;
}

export function createKeeperSwapChange(game: Game, swap: KeeperSwap): LineupChange | undefined {
  const statuses = getStatuses(game);
  if (statuses.get(swap.outgoingId) !== 'goal') return undefined;
  if (!canGoInGoal(statuses.get(swap.incomingId))) return undefined;
  return {
    game: recordKeeperChoice(appendKeeperSwap(game, swap, getCurrentSec(game))),
    action: { type: 'keeperSwap', playerId: swap.incomingId },
  };
}

/** Puts incomingId in goal for this game. outgoingId joins the rotation in their position. */
export function swapKeeper(game: Game, swap: KeeperSwap, nowMs: number): Game {
  return runTransition(game, nowMs, (current) => {
    const pending = isKeeperChoiceDue(current) ? getPendingKeeperSwap(current) : undefined;
    if (pending?.incomingId !== swap.incomingId || pending.outgoingId !== swap.outgoingId) {
      return runLineupAction(current, nowMs, (prepared) => createKeeperSwapChange(prepared, swap));
    }

    // The plan already assumes this swap.
    const swapped = recordPlannedKeeperSwap(current, pending);
    return pushUndoEntry(
      current,
      swapped,
      { type: 'keeperSwap', playerId: swap.incomingId },
      nowMs,
    );
  });
}

/** Answers the half-time sheet with no swap. A planned swap is cancelled. */
export function keepKeeper(game: Game, nowMs: number): Game {
  return runTransition(game, nowMs, (current) => {
    if (!isHalfTime(current) || current.isKeeperChosen) return current;

    const answered = recordKeeperChoice(current);
    return hasPendingKeeperSwap(current) ? recalculatePlan(answered) : answered;
  });
}
