import type { ReactElement } from 'react';

import { useKeeperText } from '@/components/keeper-text';
import { Notice } from '@/components/ui';
import {
  getPendingKeeperSwap,
  getPlayer,
  isKeeperChoiceDue,
  isPlayOver,
  isRehearsal,
  setAutoComplete,
} from '@/game-state';

import { updateGame } from '../game-store';
import type { GameController } from '../use-game-controller';

type Props = { controller: GameController };

/** Notices that sit below the next rotation, so that they never push it off a small screen. */
export function GameNotices({ controller: { game, sheet, openSheet } }: Props): ReactElement {
  const { secondHalfTitle } = useKeeperText();
  const plannedSwap = getPendingKeeperSwap(game);
  const plannedKeeper = plannedSwap && getPlayer(game, plannedSwap.incomingId);

  function disableAutoComplete(): void {
    updateGame((current, nowMs) => setAutoComplete(current, false, nowMs));
  }

  return (
    <>
      {isRehearsal(game) && (
        <Notice
          tone="warning"
          icon="play-forward"
          title="This is a rehearsal"
          message="×10 stops at each rotation. Nothing counts."
        />
      )}
      {isKeeperChoiceDue(game) && sheet?.type !== 'halfTimeKeeper' && (
        <Notice
          icon="hand-left"
          title={secondHalfTitle}
          message={plannedKeeper ? `${plannedKeeper.name} goes in goal.` : 'No swap chosen.'}
          action={{ label: 'Choose', onPress: () => openSheet({ type: 'halfTimeKeeper' }) }}
        />
      )}
      {game.autoComplete && !isPlayOver(game) && (
        <Notice
          icon="checkmark-done"
          title="Ticking off automatically"
          action={{ label: 'Turn off', onPress: disableAutoComplete }}
        />
      )}
    </>
  );
}
