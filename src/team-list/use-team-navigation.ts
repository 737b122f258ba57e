import { useRoute } from '@react-navigation/native';

import { useAppNavigation } from '@/navigation';
import { useLimitGuard } from '@/subscription';
import { checkNewTeam, checkTeamAccess, type Team } from '@/team';

type TeamNavigation = {
  openNewTeam: () => void;
  openTeam: (team: Team) => void;
  openNextGame: (team: Team) => void;
  unlockTeam: (team: Team) => void;
};

export function useTeamNavigation(): TeamNavigation {
  const navigation = useAppNavigation();
  const { key: teamsRouteKey } = useRoute();
  const runGuarded = useLimitGuard();

  function openNewTeam(): void {
    runGuarded(checkNewTeam, () => navigation.navigate('NewTeam'));
  }

  function openTeam(team: Team): void {
    navigation.navigate('Team', { teamId: team.id });
  }

  /** A remembered setup is skipped, but stays one step back in the stack. */
  function openNextGame(team: Team): void {
    if (!navigation.isFocused()) return;

    const params = { teamId: team.id };
    if (!team.config) {
      navigation.navigate('GameSetup', params);
      return;
    }
    navigation.reset({
      index: 2,
      routes: [
        { name: 'Teams', key: teamsRouteKey },
        { name: 'GameSetup', params },
        { name: 'Lineup', params },
      ],
    });
  }

  function unlockTeam(team: Team): void {
    runGuarded(() => checkTeamAccess(team.id));
  }

  return { openNewTeam, openTeam, openNextGame, unlockTeam };
}
