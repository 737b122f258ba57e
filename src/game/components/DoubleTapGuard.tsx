import type { ReactElement } from 'react';

import { TouchBlocker } from '@/components/ui';
import { getUndoDescription } from '@/game-state';

import type { GameController } from '../use-game-controller';

type Props = { controller: GameController };

/**
 * Covers the screen for a moment whenever its controls change meaning, so that the second tap of a
 * double tap cannot reach the control that has appeared under the finger. Render it last.
 */
export function DoubleTapGuard({ controller: { game, nowMs, sheet } }: Props): ReactElement {
  const controlsKey = [
    game.state,
    game.clockRate,
    game.undoStack.length,
    getUndoDescription(game, nowMs),
    sheet?.type,
  ].join();
  return <TouchBlocker key={controlsKey} />;
}
