import { memo, type ReactElement } from 'react';

import { EmptyState } from '@/components/ui';

import { useTeamHistory } from '../history-store';
import type { RosterPlayer } from '../season-table';
import { StateContainer, UnloadedState } from './HistoryStates';
import { SeasonList } from './SeasonList';

type Props = {
  teamId: string;
  /** The whole roster, including deleted players. */
  players: readonly RosterPlayer[];
};

export const SeasonTab = memo(function SeasonTab({ teamId, players }: Props): ReactElement {
  const history = useTeamHistory(teamId);
  if (history.status === 'loaded' && history.games.length > 0) {
    return <SeasonList {...history} teamId={teamId} players={players} />;
  }

  return (
    <StateContainer>
      {history.status === 'loaded' ? (
        <EmptyState
          icon="stats-chart"
          title="Your season starts here"
          message="Save a game to see who is ahead or behind. Evenbench then uses it to suggest who starts."
        />
      ) : (
        <UnloadedState teamId={teamId} status={history.status} />
      )}
    </StateContainer>
  );
});
