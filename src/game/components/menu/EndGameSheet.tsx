import type { ReactElement } from 'react';

import { ConfirmSheet, hideToast } from '@/components/ui';
import { endGame, getRemainingSec, isPlayOver } from '@/game-state';
import { formatDuration } from '@/lib';
import { useAppNavigation } from '@/navigation';

import { updateGame } from '../../game-store';
import type { GameController } from '../../use-game-controller';

type Props = { controller: GameController };

export function EndGameSheet({ controller }: Props): ReactElement {
  const { game, nowMs, closeSheet, runAfterCatchUp } = controller;
  const navigation = useAppNavigation();
  const isFullTime = isPlayOver(game);
  const remainingSec = getRemainingSec(game, nowMs);
  const message = isFullTime
    ? 'The minutes become final, and the summary opens.'
    : `There’s still ${formatDuration(remainingSec)} to play. The summary will cover the time played so far, and the game can’t be restarted.`;

  function finishGame(): void {
    hideToast();
    updateGame(endGame);
    navigation.replace('Summary');
  }

  return (
    <ConfirmSheet
      title="End the game?"
      message={message}
      confirmLabel="End game"
      confirmVariant={isFullTime ? 'primary' : 'danger'}
      cancelLabel={isFullTime ? 'Not yet' : 'Keep playing'}
      // A rotation can fall due while this sheet is open.
      onConfirm={() => runAfterCatchUp(finishGame)}
      onClose={closeSheet}
    />
  );
}
