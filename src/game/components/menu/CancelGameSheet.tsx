import type { ReactElement } from 'react';

import { ConfirmSheet } from '@/components/ui';
import { useAppNavigation } from '@/navigation';

import { clearActiveGame } from '../../game-store';
import type { GameController } from '../../use-game-controller';

type Props = { controller: GameController };

export function CancelGameSheet({ controller }: Props): ReactElement {
  const navigation = useAppNavigation();

  function cancelGame(): void {
    clearActiveGame();
    navigation.popToTop();
  }

  return (
    <ConfirmSheet
      title="Cancel this game?"
      message="It hasn’t started, so only its plan is removed."
      confirmLabel="Cancel game"
      cancelLabel="Keep the game"
      onConfirm={cancelGame}
      onClose={controller.closeSheet}
    />
  );
}
