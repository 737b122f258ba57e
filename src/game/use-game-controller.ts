import { useState } from 'react';

import { showToast } from '@/components/ui';
import { getOverdueRotations } from '@/game-state';
import { useHapticFeedback } from '@/preferences';

import { type GameSheet, isSheetApplicable } from './game-sheet';
import type { GameTransition } from './game-store';
import { applyLineupChange } from './lineup-change';
import { useGamePrompt } from './use-game-prompt';
import { type LiveGame, readLiveGame } from './use-live-game';

/** The live game of a screen, with its open sheet and the ways to change both. */
export type GameController = LiveGame & {
  sheet: GameSheet | undefined;
  openSheet: (sheet: GameSheet) => void;
  closeSheet: () => void;
  /** Closes the sheet, applies transition and reports it under title. Returns whether it applied. */
  applyChange: (transition: GameTransition, title: string) => boolean;
  /** Runs action at once, or after the catch-up question if a rotation is overdue. */
  runAfterCatchUp: (action: () => void) => void;
  /** applyChange for a transition that would otherwise count overdue rotations as skipped. */
  applyChangeAfterCatchUp: (transition: GameTransition, title: string) => void;
};

export function useGameController({ game, nowMs }: LiveGame): GameController {
  const playFeedback = useHapticFeedback();
  const [requestedSheet, setRequestedSheet] = useState<GameSheet>();
  const { promptSheet, dismissPrompt } = useGamePrompt({ game, nowMs });

  if (requestedSheet && !isSheetApplicable(requestedSheet, game, nowMs)) {
    setRequestedSheet(undefined);
  }
  const sheet = requestedSheet ?? promptSheet;

  function closeSheet(): void {
    dismissPrompt(sheet);
    setRequestedSheet(undefined);
  }

  function applyChange(transition: GameTransition, title: string): boolean {
    setRequestedSheet(undefined);
    const isApplied = applyLineupChange(transition, title);
    if (isApplied) playFeedback('success');
    return isApplied;
  }

  function runAfterCatchUp(action: () => void): void {
    // A continuation runs before the next render, so the rendered game can be outdated.
    const current = readLiveGame();
    if (current && getOverdueRotations(current.game, current.nowMs).length > 0) {
      setRequestedSheet({ type: 'catchUp', onAnswered: action });
    } else {
      action();
    }
  }

  function applyChangeAfterCatchUp(transition: GameTransition, title: string): void {
    runAfterCatchUp(() => {
      if (applyChange(transition, title)) return;
      const message = 'The lineup has moved on. Check it and try again.';
      showToast({ title: 'That change wasn’t made', message, tone: 'warning' });
    });
  }

  return {
    game,
    nowMs,
    sheet,
    openSheet: setRequestedSheet,
    closeSheet,
    applyChange,
    runAfterCatchUp,
    applyChangeAfterCatchUp,
  };
}
