import type { ReactElement } from 'react';

import { TouchBlocker } from '@/components/ui';

import type { GameController } from '../use-game-controller';

type Props = { controller: GameController };

/**
 * Covers its parent briefly whenever an action replaces the controls, so that the second tap of a
 * double tap cannot reach the control that has appeared under the finger. Render it last.
 */
export function DoubleTapGuard({ controller: { game, sheet } }: Props): ReactElement {
  const lastActionMs = game.undoStack.at(-1)?.atMs;
  const controlsKey = [
    game.state,
    game.clockRate,
    game.undoStack.length,
    lastActionMs,
    sheet?.type,
  ];
  return <TouchBlocker key={controlsKey.join()} />;
}
