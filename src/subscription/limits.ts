import type { PaywallTrigger } from '@/navigation';

const FREE_TEAM_LIMIT = 1;
export const FREE_PLAYER_LIMIT = 6;

type LimitedTeam = { id: string; isDemo: boolean; createdAt: string };

export type LimitContext = { isPro: boolean; teams: readonly LimitedTeam[] };

/** The limit that blocks an action, or undefined when the action is allowed. */
export type LimitResult = PaywallTrigger | undefined;

type TeamAccess = 'unlimited' | 'limited' | 'readOnly';

function getUserTeamsOldestFirst(teams: readonly LimitedTeam[]): LimitedTeam[] {
  const userTeams = teams.filter((team) => !team.isDemo);
  return userTeams.sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt));
}

function getTeamAccess({ isPro, teams }: LimitContext, team: LimitedTeam): TeamAccess {
  if (isPro || team.isDemo) return 'unlimited';

  const freeTeams = getUserTeamsOldestFirst(teams).slice(0, FREE_TEAM_LIMIT);
  return freeTeams.some(({ id }) => id === team.id) ? 'limited' : 'readOnly';
}

export function checkAddTeam({ isPro, teams }: LimitContext): LimitResult {
  const isAtLimit = getUserTeamsOldestFirst(teams).length >= FREE_TEAM_LIMIT;
  return isAtLimit && !isPro ? 'teamLimit' : undefined;
}

/** Applies to every change of a team except its deletion, and to setting up a game. */
export function checkEditTeam(context: LimitContext, team: LimitedTeam): LimitResult {
  return getTeamAccess(context, team) === 'readOnly' ? 'readOnlyTeam' : undefined;
}

function exceedsPlayerLimit(
  context: LimitContext,
  team: LimitedTeam,
  playerCount: number,
): boolean {
  return getTeamAccess(context, team) === 'limited' && playerCount > FREE_PLAYER_LIMIT;
}

/** resultingPlayerCount is the number of active players after the addition. */
export function checkAddPlayers(
  context: LimitContext,
  team: LimitedTeam,
  resultingPlayerCount: number,
): LimitResult {
  if (exceedsPlayerLimit(context, team, resultingPlayerCount)) return 'playerLimit';
  return checkEditTeam(context, team);
}

/** Applies to a new game only. A started game is never checked. */
export function checkPlanGame(
  context: LimitContext,
  team: LimitedTeam,
  availablePlayerCount: number,
): LimitResult {
  if (exceedsPlayerLimit(context, team, availablePlayerCount)) return 'gameSizeLimit';
  return checkEditTeam(context, team);
}
