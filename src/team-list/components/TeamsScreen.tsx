import type { ReactElement } from 'react';

import { useTeamStore } from '@/team';

import { TeamListView } from './TeamListView';
import { WelcomeView } from './WelcomeView';

export function TeamsScreen(): ReactElement {
  const teams = useTeamStore((state) => state.teams);
  const userTeams = teams.filter((team) => !team.isDemo);
  return userTeams.length === 0 ? <WelcomeView /> : <TeamListView teams={userTeams} />;
}
