import type { GameConfig, GameInput } from '@/game-state';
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

/** The planner is deterministic, so inputs with the same key have the same plan. */
export function getInputKey(input: GameInput): string {
  // The order of a player's properties can change when the roster is stored and read again.
  const players = input.players.map((player) => JSON.stringify(player, Object.keys(player).sort()));
  return JSON.stringify({ ...input, players });
}
