import type { Game, GameConfig, GameInput } from '@/game-state';
import type { Team } from '@/team';

import { getPlannedKeeper } from './lineup/keepers';
import { listPlayers, type StartingLineup } from './lineup/lineup';

/** "Start game" replaces it with a unique id. */
const DRAFT_GAME_ID = 'draft';

export function createGameInput(team: Team, config: GameConfig, lineup: StartingLineup): GameInput {
  return {
    id: DRAFT_GAME_ID,
    teamId: team.id,
    teamName: team.name,
    config,
    players: listPlayers(lineup),
    plannedKeeperId: getPlannedKeeper(lineup)?.id,
  };
}

/** Identifies the parts of input that an edited plan depends on. */
export function getPlanKey({ config, players, plannedKeeperId }: GameInput): string {
  const { lengthSec, breaks, onFieldCount, planMode, countsGoalTime } = config;
  return JSON.stringify({
    config: { lengthSec, breaks, onFieldCount, planMode, countsGoalTime },
    customPlan: planMode === 'custom' ? [config.periodSec, config.subsPerRotation] : undefined,
    players: players.map(({ id, position, nonRotating }) => [id, position, nonRotating]),
    plannedKeeperId,
  });
}

/** Gives game the names, shirt numbers and clock settings of input, which has the same plan key. */
export function mergeGameInput(game: Game, { teamName, config, players }: GameInput): Game {
  return { ...game, teamName, config, players: [...players] };
}
