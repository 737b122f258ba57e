import { DEFAULT_GAME_CONFIG } from '@/game-state';

import { PRO_ENTITLEMENT } from './subscription-builders';
import { createStoredTeams, createTeam } from './team-builders';

/** Options for createReturningCoachData: Sam in goal and 5 rotating players on the field. */
export const TEAM_WITH_KEEPER = { hasKeeper: true, config: { onFieldCount: 6 } };

/** Returns the storedData of a Pro user whose team remembers config, so that Play opens Lineup. */
export function createReturningCoachData({ config = {}, storedData = {}, ...teamOptions } = {}) {
  const team = createTeam({ ...teamOptions, config: { ...DEFAULT_GAME_CONFIG, ...config } });
  return { ...createStoredTeams([team]), entitlement: PRO_ENTITLEMENT, ...storedData };
}
