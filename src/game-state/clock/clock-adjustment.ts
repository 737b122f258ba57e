import { clamp } from '@/lib';

import { closePeriod, getCurrentSec, isFastForwarding, runClock, stopClock } from './clock';
import { recordKickOff } from './clock-transitions';
import { hasSamePeriods, setPeriodEnd } from './period-length';
import {
  getGameLengthSec,
  getPeriodEndSec,
  getPeriodIndexAt,
  getPeriodStartSec,
  getScheduledLengthSec,
  isPeriodInProgress,
  isPeriodOver,
  isSecondHalf,
} from './periods';
import { hasPendingKeeperSwap } from '../lineup/planned-keeper';
import { recalculatePlan } from '../plan/recalculation';
import { runTransition } from '../resolve';
import { ON_TIME_TOLERANCE_SEC } from '../rotations/rotations';
import type { Game, GamePlayer, Rotation } from '../schema';

/** The step of the −10 s and +10 s buttons. */
export const CLOCK_STEP_SEC = 10;

type MovedSubs = {
  /** The done rows that would move. */
  rotations: Rotation[];
  /** Everyone whose lineup change would move, unplanned changes included. */
  players: GamePlayer[];
};

function isDoneAfter({ doneAtSec }: Rotation, gameSec: number): boolean {
  return doneAtSec !== undefined && doneAtSec > gameSec;
}

/** Returns what setClock(gameSec) would move back, or undefined if it needs no confirmation. */
export function getSubsMovedByClock(game: Game, gameSec: number): MovedSubs | undefined {
  const movedEvents = game.events.filter(({ atSec }) => atSec > gameSec);
  if (movedEvents.length === 0) return undefined;
  return {
    rotations: game.rotations.filter((rotation) => isDoneAfter(rotation, gameSec)),
    players: game.players.filter(({ id }) => movedEvents.some(({ playerId }) => playerId === id)),
  };
}

/** Moves the lineup changes that lie after the current time back to it. */
function clampEvents(game: Game): Game {
  const currentSec = getCurrentSec(game);
  return {
    ...game,
    events: game.events.map((event) => ({ ...event, atSec: Math.min(event.atSec, currentSec) })),
    rotations: game.rotations.map((rotation) =>
      isDoneAfter(rotation, currentSec) ? { ...rotation, doneAtSec: currentSec } : rotation,
    ),
  };
}

function isPlanOutdated(before: Game, after: Game): boolean {
  const currentSec = getCurrentSec(after);
  const movedRotations = before.rotations.filter((rotation) => isDoneAfter(rotation, currentSec));
  const lastAssumedSec = Math.max(
    before.targets.calculatedAtSec,
    ...movedRotations.map(({ dueSec }) => dueSec),
  );
  return (
    lastAssumedSec - currentSec > ON_TIME_TOLERANCE_SEC ||
    !hasSamePeriods(before, after) ||
    hasPendingKeeperSwap(before) !== hasPendingKeeperSwap(after)
  );
}

function moveClock(game: Game, periodIndex: number, elapsedSec: number, nowMs: number): Game {
  // A period that was ended early gets its scheduled length back when it is reopened.
  const endSec =
    getPeriodStartSec(game, periodIndex) + getScheduledLengthSec(game.config, periodIndex);
  let moved = clampEvents(setPeriodEnd({ ...game, periodIndex, elapsedSec }, endSec));
  if (isSecondHalf(game) && !isSecondHalf(moved)) moved = { ...moved, isKeeperChosen: false };

  const keepsRunning = game.state === 'running' && !isFastForwarding(game);
  const startsPeriod = game.state === 'break' && periodIndex > game.periodIndex;
  if (elapsedSec === endSec) moved = closePeriod(moved, nowMs);
  else if (keepsRunning || startsPeriod) moved = runClock(moved, 1, nowMs);
  else moved = stopClock(moved, 'paused');

  return isPlanOutdated(game, moved) ? recalculatePlan(moved) : moved;
}

/** Returns false before kick-off, and for a positive deltaSec in a break or at full time. */
export function canAdjustClock(game: Game, deltaSec: number): boolean {
  return isPeriodInProgress(game) || (isPeriodOver(game) && deltaSec < 0);
}

/** Moves the clock by deltaSec of game time, within the period. A closed period reopens, paused. */
export function adjustClock(game: Game, deltaSec: number, nowMs: number): Game {
  return runTransition(game, nowMs, (current) => {
    if (!canAdjustClock(current, deltaSec)) return current;

    const { periodIndex } = current;
    const startSec = getPeriodStartSec(current, periodIndex);
    const endSec = getPeriodEndSec(current, periodIndex);
    const elapsedSec = clamp(current.elapsedSec + deltaSec, startSec, endSec);
    return moveClock(current, periodIndex, elapsedSec, nowMs);
  });
}

/**
 * Sets the clock to gameSec, in any period. Before kick-off, or forwards from a break, the clock
 * also starts, because play is already under way.
 */
export function setClock(game: Game, gameSec: number, nowMs: number): Game {
  return runTransition(game, nowMs, (current) => {
    const isInGame = gameSec >= 0 && gameSec <= getGameLengthSec(current);
    if (!isInGame || gameSec === current.elapsedSec || current.state === 'finished') return current;

    const isPeriodStart = gameSec === getPeriodStartSec(current, current.periodIndex);
    const periodIndex = isPeriodStart ? current.periodIndex : getPeriodIndexAt(current, gameSec);
    const started = current.state === 'ready' ? recordKickOff(current, nowMs) : current;
    return moveClock(started, periodIndex, gameSec, nowMs);
  });
}
