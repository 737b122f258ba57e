import type { ReactElement } from 'react';

import { formatGameDate } from '@/components/summary';
import { ConfirmSheet, showToast } from '@/components/ui';
import type { GameSummary } from '@/game-state';

import { deleteSavedGame } from '../history-store';

type Props = { game: GameSummary; onClose: () => void; onDeleted?: () => void };

export function DeleteGameSheet({ game, onClose, onDeleted }: Props): ReactElement {
  function deleteGame(): void {
    deleteSavedGame(game);
    onClose();
    onDeleted?.();
    showToast({ title: 'Game deleted' });
  }

  return (
    <ConfirmSheet
      title="Delete this game?"
      message={`The minutes from ${formatGameDate(game, 'date')} will no longer count towards the season. You can’t undo this.`}
      confirmLabel="Delete game"
      onConfirm={deleteGame}
      onClose={onClose}
    />
  );
}
