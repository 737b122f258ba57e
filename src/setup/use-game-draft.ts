import { useMemo } from 'react';

import type { GameConfig } from '@/game-state';
import { proposeStartingOrder, useSeason, type Season } from '@/history';
import { useLimitGuard } from '@/subscription';
import { getActivePlayers, getTeamConfig, saveTeamConfig, useTeam, type Team } from '@/team';

import { updateDraft, useStoredDraft } from './draft-store';
import { clearPlannedKeeper } from './lineup/keepers';
import { proposeLineup, type DraftPlayer, type StartingLineup } from './lineup/lineup';
import { restoreLineup, serializeLineup, type SavedLineup } from './lineup/saved-lineup';

/** A team's next game, as Game setup, Lineup and Plan share it. */
export type GameDraft = {
  team: Team;
  season: Season;
  /** The active players, in the starting order that the season proposes. */
  roster: readonly DraftPlayer[];
  config: GameConfig;
  lineup: StartingLineup;
  updateConfig: (changes: Partial<GameConfig>) => void;
  setLineup: (lineup: StartingLineup) => void;
};

function resolveLineup(
  savedLineup: SavedLineup | undefined,
  roster: readonly DraftPlayer[],
  { onFieldCount, breaks }: GameConfig,
): StartingLineup {
  if (!savedLineup) return proposeLineup(roster, onFieldCount);
  const lineup = restoreLineup(savedLineup, roster, onFieldCount);
  return breaks === 'none' ? clearPlannedKeeper(lineup) : lineup;
}

/** Returns undefined while the season loads and after the team is deleted. */
export function useGameDraft(teamId: string): GameDraft | undefined {
  const team = useTeam(teamId);
  const season = useSeason(teamId);
  const savedLineup = useStoredDraft(teamId, (draft) => draft?.lineup);
  const runGuarded = useLimitGuard();

  return useMemo(() => {
    if (!team || !season) return undefined;
    const config = getTeamConfig(team);
    const roster = proposeStartingOrder(getActivePlayers(team), season);
    return {
      team,
      season,
      roster,
      config,
      lineup: resolveLineup(savedLineup, roster, config),
      updateConfig: (changes) =>
        runGuarded(() => saveTeamConfig(team.id, { ...config, ...changes })),
      setLineup: (lineup) => updateDraft(team.id, { lineup: serializeLineup(lineup, roster) }),
    };
  }, [runGuarded, savedLineup, season, team]);
}
