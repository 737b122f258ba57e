import { getTargetsSec } from '@/rotation';

import { createPlanInput } from './plan-input';
import { projectFinalTimes, projectGame } from './projection';
import { getCurrentSec } from '../clock/clock';
import { getGameLengthSec } from '../clock/periods';
import type { Game, Targets } from '../schema';

function getMedian(values: readonly number[]): number {
  const sortedValues = [...values].sort((a, b) => a - b);
  return sortedValues[Math.floor(sortedValues.length / 2)] ?? 0;
}

export function calculateTargets(game: Game): Targets {
  const calculatedAtSec = getCurrentSec(game);
  if (getGameLengthSec(game) === 0) return { calculatedAtSec, teamSec: 0, secByPlayerId: {} };

  const projected = projectGame(game, [], calculatedAtSec);
  const planningTargetsSec = getTargetsSec(createPlanInput(projected, calculatedAtSec));

  const secByPlayerId: Targets['secByPlayerId'] = {};
  for (const { player, creditSec } of projectFinalTimes(game)) {
    const planningTargetSec = planningTargetsSec.get(player.id);
    if (planningTargetSec === undefined) continue;
    secByPlayerId[player.id] = Math.max(0, Math.round(planningTargetSec - creditSec));
  }

  // Clamped targets lie at either end, so the median is the level that the other players share.
  const teamSec = Math.round(getMedian([...planningTargetsSec.values()]));
  return { calculatedAtSec, teamSec, secByPlayerId };
}

/** Returns the target of a rotating player who is available for the whole game. */
export function getTeamTargetSec(game: Game): number {
  return game.targets.teamSec;
}
