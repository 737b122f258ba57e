import { useMemo } from 'react';

import { useTeamHistory } from './history-store';
import { calculateSeason, type Season } from './season';

/** Returns undefined while loading. An unreadable history is empty, so it never blocks a game. */
export function useSeason(teamId: string): Season | undefined {
  const history = useTeamHistory(teamId);
  return useMemo(() => {
    if (history.status === 'loading') return undefined;
    return calculateSeason(history.status === 'loaded' ? history.games : []);
  }, [history]);
}
