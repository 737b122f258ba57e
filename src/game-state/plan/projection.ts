import { getCurrentSec } from '../clock/clock';
import { getGameLengthSec } from '../clock/periods';
import { appendEvents, appendKeeperSwap, createRotationEvents } from '../lineup/events';
import { getLineup, type Lineup } from '../lineup/lineup';
import { getPendingKeeperSwap } from '../lineup/planned-keeper';
import { getPlayerTimes, type PlayerTime } from '../lineup/played-time';
import { getPlannedRotations } from '../rotations/rotations';
import type { Game, Rotation } from '../schema';

function appendRotations(game: Game, rotations: readonly Rotation[]): Game {
  const events = rotations.flatMap((rotation) =>
    createRotationEvents(rotation, Math.max(rotation.dueSec, getCurrentSec(game))),
  );
  return appendEvents(game, events);
}

/**
 * Returns a game, never stored, whose events also cover rotations and a planned keeper swap up to
 * endSec. Whatever is overdue is assumed to happen at once.
 */
export function projectGame(game: Game, rotations: readonly Rotation[], endSec: number): Game {
  const swap = getPendingKeeperSwap(game);
  if (!swap || swap.atSec > endSec) return appendRotations(game, rotations);

  const firstHalfRotations = rotations.filter(({ dueSec }) => dueSec < swap.atSec);
  const secondHalfRotations = rotations.filter(({ dueSec }) => dueSec >= swap.atSec);
  const beforeSwap = appendRotations(game, firstHalfRotations);
  const afterSwap = appendKeeperSwap(beforeSwap, swap, Math.max(swap.atSec, getCurrentSec(game)));
  return appendRotations({ ...afterSwap, isKeeperChosen: true }, secondHalfRotations);
}

/** Returns the totals at full time if the plan is followed. */
export function projectFinalTimes(game: Game): PlayerTime[] {
  const lengthSec = getGameLengthSec(game);
  return getPlayerTimes(projectGame(game, getPlannedRotations(game), lengthSec), lengthSec);
}

/** Returns the lineup just before a planned row, or the current lineup for any other id. */
export function getLineupBeforeRotation(game: Game, rotationId: string): Lineup {
  const plannedRotations = getPlannedRotations(game);
  const rotation = plannedRotations.find(({ id }) => id === rotationId);
  if (!rotation) return getLineup(game);

  const earlierRotations = plannedRotations.filter(({ dueSec }) => dueSec < rotation.dueSec);
  return getLineup(projectGame(game, earlierRotations, rotation.dueSec));
}
