import {
  type KeeperChange,
  type PlanError,
  type PlanInput,
  type PlanMode,
  type PlanPlayer,
  validateRotations,
} from '@/rotation';

import { getCurrentSec } from '../clock/clock';
import { getBreakTimesSec, getGameLengthSec } from '../clock/periods';
import type { GameConfig } from '../config';
import { isRotating } from '../lineup/lineup';
import { getPendingKeeperSwap } from '../lineup/planned-keeper';
import {
  getFieldRatio,
  getPlanningSec,
  getPlayerTimes,
  type PlayerTime,
} from '../lineup/played-time';
import { getClosedRotations } from '../rotations/rotations';
import type { Game, Rotation } from '../schema';

/**
 * How long the planner may not reverse a sub. It is under MIN_INTERVAL_SEC, so that a tick-off that
 * is a few seconds late does not keep its players out of the next rotation.
 */
const SUB_LOCK_SEC = 45;

function getPlanMode({ planMode, periodSec, subsPerRotation }: GameConfig): PlanMode {
  return planMode === 'custom'
    ? { type: planMode, periodSec, subsPerRotation }
    : { type: planMode };
}

/** The lock ends early at a break, which is a rest, unless that break's row is already closed. */
function getLockEndSec(game: Game, { previousStatus, statusSinceSec }: PlayerTime): number {
  if (!isRotating(previousStatus)) return 0;

  const closedDueTimesSec = getClosedRotations(game).map(({ dueSec }) => dueSec);
  const laterBreakTimesSec = getBreakTimesSec(game).filter(
    (breakTimeSec) => breakTimeSec > statusSinceSec && !closedDueTimesSec.includes(breakTimeSec),
  );
  return Math.min(statusSinceSec + SUB_LOCK_SEC, ...laterBreakTimesSec);
}

function getPlanPlayers(game: Game, times: readonly PlayerTime[]): PlanPlayer[] {
  const players: PlanPlayer[] = [];
  for (const time of times) {
    if (!isRotating(time.status)) continue;
    players.push({
      id: time.player.id,
      position: time.status,
      playedSec: getPlanningSec(time),
      positionSinceSec: time.statusSinceSec,
      lockedUntilSec: getLockEndSec(game, time),
      tieBreakRank: time.player.tieBreakRank,
    });
  }
  return players;
}

function getKeeperChange(
  game: Game,
  times: readonly PlayerTime[],
  startSec: number,
): KeeperChange | undefined {
  const swap = getPendingKeeperSwap(game);
  const outgoingTime = times.find(({ player }) => player.id === swap?.outgoingId);
  if (!swap || !outgoingTime) return undefined;

  const goalTimeWeight = game.config.countsGoalTime ? 1 : getFieldRatio(times);
  return {
    ...swap,
    outgoingTieBreakRank: outgoingTime.player.tieBreakRank,
    outgoingPlayedSec: getPlanningSec(outgoingTime) + (swap.atSec - startSec) * goalTimeWeight,
    incomingCreditSec: (getGameLengthSec(game) - swap.atSec) * goalTimeWeight,
  };
}

/** Keeps custom mode from repeating a row that was ticked off or skipped ahead of its time. */
function getLastDueSec(game: Game, startSec: number): number | undefined {
  const dueSec = getClosedRotations(game).pop()?.dueSec;
  // A row more than one period ahead was closed before the clock was set back.
  return dueSec !== undefined && dueSec <= startSec + game.config.periodSec ? dueSec : undefined;
}

/** Returns the planner's input for the time after startSec, given the lineup after game.events. */
export function createPlanInput(game: Game, startSec: number): PlanInput {
  const lengthSec = getGameLengthSec(game);
  const times = getPlayerTimes(game, startSec);
  // A period that was ended at its start makes two breaks coincide.
  const breakTimesSec = [...new Set(getBreakTimesSec(game))];
  return {
    lengthSec,
    elapsedSec: startSec,
    breakTimesSec: breakTimesSec.filter((timeSec) => ![0, startSec, lengthSec].includes(timeSec)),
    warnLeadSec: game.config.warnLeadSec,
    mode: getPlanMode(game.config),
    players: getPlanPlayers(game, times),
    keeperChange: getKeeperChange(game, times, startSec),
    lastDueSec: getLastDueSec(game, startSec),
  };
}

/** Validates rotations, in order, from the current lineup. Overdue rows are acceptable. */
export function findPlanError(game: Game, rotations: readonly Rotation[]): PlanError | undefined {
  if (rotations.length === 0) return undefined;
  const input = createPlanInput(game, getCurrentSec(game));
  return validateRotations({ ...input, elapsedSec: 0 }, rotations);
}
