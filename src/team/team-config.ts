import { DEFAULT_GAME_CONFIG, type GameConfig } from '@/game-state';

import { getSport, type GameFormat } from './sports';
import { getActivePlayers, type Team } from './team';

/** Returns the first of the largest formats that leave the squad a bench, or else the smallest. */
function proposeFormat(team: Team): GameFormat | undefined {
  const { formats } = getSport(team.sport);
  const squadSize = getActivePlayers(team).length;
  const largestFormat = formats.findLast((format) => format.onFieldCount < squadSize);
  return (
    formats.find((format) => format.onFieldCount === largestFormat?.onFieldCount) ?? formats[0]
  );
}

/** Returns the remembered setup, or a first one that suits the sport and the squad. */
export function getTeamConfig(team: Team): GameConfig {
  if (team.config) return team.config;
  return team.isDemo ? DEFAULT_GAME_CONFIG : { ...DEFAULT_GAME_CONFIG, ...proposeFormat(team) };
}
