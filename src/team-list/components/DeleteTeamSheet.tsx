import type { ReactElement } from 'react';

import { ConfirmSheet, showToast } from '@/components/ui';
import { clearActiveGame } from '@/game';
import { deleteTeam, type Team } from '@/team';

import { useGameStatus, type GameStatus } from '../use-game-status';

const WARNING_BY_GAME_STATUS: Record<GameStatus, string> = {
  ready: 'The game you’ve set up will be cancelled.',
  live: 'This team is playing now. The game will end and won’t be saved.',
  unsaved: 'The game that just finished won’t be saved.',
};

const DELETION_MESSAGE =
  'The team’s players, saved games and season totals will be deleted. You can’t undo this.';

type Props = { team: Team; onDeleted: () => void; onClose: () => void };

export function DeleteTeamSheet({ team, onDeleted, onClose }: Props): ReactElement {
  const gameStatus = useGameStatus(team.id);

  function confirmDeletion(): void {
    if (gameStatus) clearActiveGame();
    deleteTeam(team.id);
    onDeleted();
    showToast({ title: `${team.name} deleted` });
  }

  return (
    <ConfirmSheet
      title={`Delete ${team.name}?`}
      message={
        gameStatus
          ? `${WARNING_BY_GAME_STATUS[gameStatus]}\n\n${DELETION_MESSAGE}`
          : DELETION_MESSAGE
      }
      confirmLabel={gameStatus === 'live' ? 'End game and delete team' : 'Delete team'}
      onConfirm={confirmDeletion}
      onClose={onClose}
    />
  );
}
