import { z } from 'zod';

import { createPersistedStore } from '@/storage';
import {
  checkEditTeam,
  getIsPro,
  useIsPro,
  type LimitContext,
  type LimitResult,
} from '@/subscription';

import { INITIAL_DEMO_TEAM } from './demo-team';
import { teamSchema, type Team } from './team';

/** teams holds the demo team and the user's teams, in order of creation. */
export const useTeamStore = createPersistedStore(
  { key: 'teams', label: 'your teams', schema: z.object({ teams: z.array(teamSchema) }) },
  { teams: [INITIAL_DEMO_TEAM] },
);

export function findTeam(teamId: string): Team | undefined {
  return useTeamStore.getState().teams.find((team) => team.id === teamId);
}

/** Returns undefined without a teamId, or once the team is deleted. */
export function useTeam(teamId: string | undefined): Team | undefined {
  return useTeamStore(({ teams }) => teams.find((team) => team.id === teamId));
}

export function getLimitContext(): LimitContext {
  return { isPro: getIsPro(), teams: useTeamStore.getState().teams };
}

/** For rendering. An action calls getLimitContext, because it may run again after a purchase. */
export function useLimitContext(): LimitContext {
  const isPro = useIsPro();
  const teams = useTeamStore((state) => state.teams);
  return { isPro, teams };
}

/** Every change to an existing team passes through here, so a read-only team cannot change. */
export function updateTeam(teamId: string, getChanges: (team: Team) => Partial<Team>): LimitResult {
  const team = findTeam(teamId);
  if (!team) return undefined;

  const limit = checkEditTeam(getLimitContext(), team);
  if (limit) return limit;

  const updatedTeam = { ...team, ...getChanges(team) };
  useTeamStore.setState(({ teams }) => ({
    teams: teams.map((otherTeam) => (otherTeam === team ? updatedTeam : otherTeam)),
  }));
  return undefined;
}
