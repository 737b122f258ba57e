import { appendEvents } from './events';
import { createKeeperSwapChange, getKeeperCandidates, recordKeeperChoice } from './keeper';
import { getKeeperId, getMissingPlayerCount, getPlayer, getStatuses, isAvailable } from './lineup';
import { runLineupAction } from './lineup-action';
import { getPendingKeeperSwap } from './planned-keeper';
import { getPlanningSec, getPlayerTimes, type PlayerTime } from './played-time';
import { getCurrentSec } from '../clock/clock';
import { getGameLengthSec } from '../clock/periods';
import type { Game, OutReason, PlayerStatus } from '../schema';

export type PlayerExit = {
  playerId: string;
  reason: OutReason;
  /** Who goes in goal if playerId is a keeper. Defaults to the first of getKeeperCandidates. */
  newKeeperId?: string;
};

type Substitution = { offId: string; onId: string };

function setStatus(game: Game, playerId: string, status: PlayerStatus): Game {
  return appendEvents(game, [{ atSec: getCurrentSec(game), playerId, status }]);
}

/** A non-rotating player goes in goal if it is empty. Anyone else joins the rotation. */
function sendPlayerOn(game: Game, playerId: string): Game {
  const goesInGoal = getPlayer(game, playerId).nonRotating && getKeeperId(game) === undefined;
  return setStatus(game, playerId, goesInGoal ? 'goal' : 'field');
}

/** Includes the half that the planned second-half keeper has yet to play in goal, if it counts. */
function getCommittedSec(game: Game, time: PlayerTime): number {
  const swap = game.config.countsGoalTime ? getPendingKeeperSwap(game) : undefined;
  const goalSec = swap?.incomingId === time.player.id ? getGameLengthSec(game) - swap.atSec : 0;
  return getPlanningSec(time) + goalSec;
}

/** Sends on the bench player with the least time. A reserve goes on only if there is none. */
function sendReplacementOn(game: Game): Game {
  const times = getPlayerTimes(game, getCurrentSec(game));
  const benchTimes = times.filter(({ status }) => status === 'bench');
  benchTimes.sort(
    (a, b) =>
      getCommittedSec(game, a) - getCommittedSec(game, b) || a.statusSinceSec - b.statusSinceSec,
  );

  const replacement = benchTimes[0] ?? times.find(({ status }) => status === 'reserve');
  return replacement ? sendPlayerOn(game, replacement.player.id) : game;
}

function replaceKeeper(game: Game, newKeeperId: string | undefined, nowMs: number): Game {
  const candidates = getKeeperCandidates(game, nowMs).map(({ player }) => player);
  const newKeeper = candidates.find(({ id }) => id === newKeeperId) ?? candidates[0];
  if (!newKeeper) return game;

  const withKeeper = recordKeeperChoice(setStatus(game, newKeeper.id, 'goal'));
  return newKeeper.position === 'field' ? sendReplacementOn(withKeeper) : withKeeper;
}

/** Marks a player as injured or left. On the field they are replaced at once, if possible. */
export function markPlayerOut(game: Game, exit: PlayerExit, nowMs: number): Game {
  const { playerId, reason, newKeeperId } = exit;
  return runLineupAction(game, nowMs, (current) => {
    const status = getStatuses(current).get(playerId);
    if (status === undefined || !isAvailable(status)) return undefined;

    let next = setStatus(current, playerId, reason);
    if (status === 'field') next = sendReplacementOn(next);
    if (status === 'goal') next = replaceKeeper(next, newKeeperId, nowMs);
    return { game: next, action: { type: reason, playerId } };
  });
}

/**
 * Adds a player who arrives late or returns. They go on if the team is playing short, and
 * otherwise to the bench. A non-rotating player who arrives waits there outside the plan.
 */
export function markPlayerAvailable(game: Game, playerId: string, nowMs: number): Game {
  return runLineupAction(game, nowMs, (current) => {
    const status = getStatuses(current).get(playerId);
    if (status === undefined || isAvailable(status)) return undefined;

    const isArrival = status === 'absent';
    const isReserve = isArrival && getPlayer(current, playerId).nonRotating;
    const next =
      getMissingPlayerCount(current) > 0
        ? sendPlayerOn(current, playerId)
        : setStatus(current, playerId, isReserve ? 'reserve' : 'bench');
    return { game: next, action: { type: isArrival ? 'arrival' : 'return', playerId } };
  });
}

/** Swaps a field player and a bench player now. If offId is a keeper, onId goes in goal. */
export function substitutePlayer(game: Game, { offId, onId }: Substitution, nowMs: number): Game {
  return runLineupAction(game, nowMs, (current) => {
    const statuses = getStatuses(current);
    const offStatus = statuses.get(offId);
    const onStatus = statuses.get(onId);
    if (offStatus === 'goal') {
      return createKeeperSwapChange(current, { outgoingId: offId, incomingId: onId });
    }
    if (offStatus !== 'field' || (onStatus !== 'bench' && onStatus !== 'reserve')) return undefined;

    const next = sendPlayerOn(setStatus(current, offId, 'bench'), onId);
    return { game: next, action: { type: 'substitution', offId, onId } };
  });
}
