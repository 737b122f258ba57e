import type { RotationEditError } from './plan-edit';
import { formatGameTime } from '../clock/clock-display';
import { getPlayer } from '../lineup/lineup';
import type { Game } from '../schema';

/** Returns the reason for a refused edit, in the coach's words and the clock's direction. */
export function formatEditError(game: Game, error: RotationEditError): string {
  switch (error.type) {
    case 'notPlanned':
      return 'This rotation is no longer in the plan.';
    case 'catchUpNeeded':
      return 'Catch up on the overdue rotations first.';
    case 'timeOutOfRange': {
      const firstTime = formatGameTime(game, error.minSec);
      return `Choose a time between ${firstTime} and ${formatGameTime(game, error.maxSec)}.`;
    }
    case 'timeOutOfOrder':
      return `Choose a time after the rotation at ${formatGameTime(game, error.minSec - 1)}.`;
    case 'emptyRotation':
      return 'Choose who comes off and who goes on.';
    case 'unequalSides':
      return `You have ${error.offCount} coming off and ${error.onCount} going on. Make them match.`;
    case 'duplicatePlayer':
      return `${getPlayer(game, error.playerId).name} is in this rotation twice.`;
    case 'notOnField':
      return `${getPlayer(game, error.playerId).name} isn’t a rotating field player at that time.`;
    case 'notOnBench':
      return `${getPlayer(game, error.playerId).name} isn’t waiting on the bench at that time.`;
  }
}
