import type { ReactElement } from 'react';

import { ConfirmSheet, showToast } from '@/components/ui';
import { checkAddPlayers, useLimitGuard } from '@/subscription';

import { deletePlayer } from '../../player-actions';
import { getActivePlayers, type Player, type Team } from '../../team';
import { useLimitContext } from '../../team-store';

const DELETION_MESSAGE = 'Saved games and season totals keep their minutes.';
const LIMIT_MESSAGE = 'Your squad is over the free size, so adding them again would need Pro.';

type Props = { team: Team; player: Player; onDeleted: () => void; onClose: () => void };

export function DeletePlayerSheet({ team, player, onDeleted, onClose }: Props): ReactElement {
  const runGuarded = useLimitGuard();
  const isOverLimit =
    checkAddPlayers(useLimitContext(), team, getActivePlayers(team).length) === 'playerLimit';

  function confirmDeletion(): void {
    runGuarded(
      () => deletePlayer(team.id, player.id),
      () => {
        onDeleted();
        showToast({ title: `${player.name} deleted` });
      },
    );
  }

  return (
    <ConfirmSheet
      title={`Delete ${player.name}?`}
      message={isOverLimit ? `${DELETION_MESSAGE} ${LIMIT_MESSAGE}` : DELETION_MESSAGE}
      confirmLabel="Delete player"
      onConfirm={confirmDeletion}
      onClose={onClose}
    />
  );
}
