import { getMissingPlayerCount, getStatuses, isOnField } from './lineup/lineup';
import { getTeamTargetSec } from './plan/targets';
import { getPlannedRotations } from './rotations/rotations';
import type { Game, GamePlayer, PlayerStatus } from './schema';

export type GameChange = {
  onPlayers: GamePlayer[];
  offPlayers: GamePlayer[];
  newKeeper?: GamePlayer;
  /** Undefined if the team's target is unchanged. */
  newTargetSec?: number;
  /** The dueSec of the next rotation, or undefined if none is left. */
  nextDueSec?: number;
  isPlayingShort: boolean;
};

/** Returns the players whose status matches in target but not in source. */
function getNewMatches(
  source: Game,
  target: Game,
  isMatch: (status: PlayerStatus) => boolean,
): GamePlayer[] {
  const sourceStatuses = getStatuses(source);
  const targetStatuses = getStatuses(target);
  return target.players.filter(
    ({ id }) =>
      isMatch(targetStatuses.get(id) ?? 'absent') && !isMatch(sourceStatuses.get(id) ?? 'absent'),
  );
}

/** Compares the games before and after a transition, for the message that follows it. */
export function getGameChange(before: Game, after: Game): GameChange {
  const targetSec = getTeamTargetSec(after);
  return {
    onPlayers: getNewMatches(before, after, isOnField),
    offPlayers: getNewMatches(after, before, isOnField),
    newKeeper: getNewMatches(before, after, (status) => status === 'goal')[0],
    newTargetSec: targetSec === getTeamTargetSec(before) ? undefined : targetSec,
    nextDueSec: getPlannedRotations(after)[0]?.dueSec,
    isPlayingShort: getMissingPlayerCount(after) > 0,
  };
}
