import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getUndoDescription } from '@/game-state';

import type { GameController } from '../use-game-controller';

const DOUBLE_TAP_WINDOW_MS = 400;

function TouchBlocker(): ReactElement | null {
  const [isBlocking, setIsBlocking] = useState(true);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_WINDOW_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  if (!isBlocking) return null;
  return <View collapsable={false} style={StyleSheet.absoluteFill} />;
}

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
