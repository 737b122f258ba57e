import { createLineupPlayer, isAvailable, isOnField, type LineupPlayer } from './lineup';
import { isComparedPlayer } from './planned-keeper';
import { getPlayerTimes, type PlayerTime, type Stint } from './played-time';
import { getCurrentSec, syncClock } from '../clock/clock';
import { getGameLengthSec } from '../clock/periods';
import { projectFinalTimes } from '../plan/projection';
import type { Game } from '../schema';

type PlayerChange = { direction: 'on' | 'off'; atSec: number };

/** All times are whole seconds of real playing time, without planning credit. */
export type PlayerGameStat = {
  player: LineupPlayer;
  playedSec: number;
  /** The length of the current stint on the field, wait on the bench or absence. */
  positionSec: number;
  targetSec: number;
  /** The total at full time if the plan is followed. */
  projectedSec: number;
  /** Undefined if the player stays where they are. atSec is the current time if it is overdue. */
  nextChange?: PlayerChange;
  /** Up to the current time. */
  stints: Stint[];
  /** From the current time. */
  projectedStints: Stint[];
  /** False for those outside the fairness figures: unavailable, a reserve or finishing in goal. */
  isCompared: boolean;
};

/** Returns the target of a player outside the fairness figures, for their available time only. */
export function getIndividualTargetSec(finalTime: PlayerTime): number {
  return isAvailable(finalTime.status) ? finalTime.playedSec : Math.round(finalTime.shareSec);
}

function getStintsAfter(stints: readonly Stint[], startSec: number): Stint[] {
  return stints
    .filter(({ endSec }) => endSec > startSec)
    .map((stint) => ({ ...stint, startSec: Math.max(stint.startSec, startSec) }));
}

function getNextChange(
  game: Game,
  time: PlayerTime,
  projectedStints: readonly Stint[],
): PlayerChange | undefined {
  if (!isOnField(time.status)) {
    const [nextStint] = projectedStints;
    return nextStint && { direction: 'on', atSec: nextStint.startSec };
  }

  // A move into or out of goal starts a new stint without leaving the field.
  let offSec = getCurrentSec(game);
  for (const { startSec, endSec } of projectedStints) {
    if (startSec === offSec) offSec = endSec;
  }
  return offSec < getGameLengthSec(game) ? { direction: 'off', atSec: offSec } : undefined;
}

/** Returns the figures of every player of the game, unavailable ones included, in lineup order. */
export function getPlayerStats(game: Game, nowMs: number): PlayerGameStat[] {
  const current = syncClock(game, nowMs);
  const currentSec = getCurrentSec(current);
  const finalTimes = projectFinalTimes(current);

  return getPlayerTimes(current, currentSec).map((time, index) => {
    const finalTime = finalTimes[index] ?? time;
    const projectedStints = getStintsAfter(finalTime.stints, currentSec);
    return {
      player: createLineupPlayer(time.player, time.status),
      playedSec: time.playedSec,
      positionSec: currentSec - time.statusSinceSec,
      targetSec: game.targets.secByPlayerId[time.player.id] ?? getIndividualTargetSec(finalTime),
      projectedSec: finalTime.playedSec,
      nextChange: getNextChange(current, time, projectedStints),
      stints: time.stints,
      projectedStints,
      isCompared: isComparedPlayer(game, finalTime),
    };
  });
}
