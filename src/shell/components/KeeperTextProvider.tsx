import { useState, type ReactElement, type ReactNode } from 'react';

import { KEEPER_TEXT, KeeperTextContext, LOCKED_PLAYER_TEXT } from '@/components/keeper-text';
import { useGameStore } from '@/game';
import type { RootStackParamList } from '@/navigation';
import { getSport, useTeam } from '@/team';

type Props = { params: RootStackParamList[keyof RootStackParamList]; children: ReactNode };

/** Selects the keeper text by the sport of params.teamId, or else of the active game's team. */
export function KeeperTextProvider({ params, children }: Props): ReactElement {
  // Read once, because the summary stays on screen after saving has cleared the active game.
  const [activeTeamId] = useState(() => useGameStore.getState().game?.teamId);
  const teamId = params && 'teamId' in params ? params.teamId : activeTeamId;
  const sport = useTeam(teamId)?.sport;
  const hasKeeper = sport === undefined || getSport(sport).hasKeeper;

  return (
    <KeeperTextContext value={hasKeeper ? KEEPER_TEXT : LOCKED_PLAYER_TEXT}>
      {children}
    </KeeperTextContext>
  );
}
