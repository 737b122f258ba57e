import { hideToast, type IconName } from '@/components/ui';
import {
  completeRotation,
  endRehearsal,
  getPeriodLabel,
  getUndoDescription,
  hasKickedOff,
  isRotationLate,
  pauseClock,
  startClock,
  startFastForward,
} from '@/game-state';
import { formatDuration } from '@/lib';
import { useHapticFeedback } from '@/preferences';

import { type DisplayedRotation, getDisplayedRotation } from './displayed-rotation';
import { requestEndGame } from './game-commands';
import type { GameActionId } from './game-controls';
import { type GameTransition, updateGame } from './game-store';
import { undoLineupChange } from './lineup-change';
import type { GameController } from './use-game-controller';

export type GameAction = {
  label: string;
  icon: IconName;
  onPress: () => void;
  accessibilityLabel?: string;
  disabled?: boolean;
};

function formatCompletionTitle(displayed: DisplayedRotation): string {
  const { rotation, rotationNumber, phase, dueInSec } = displayed;
  const title = `Rotation ${rotationNumber} done`;
  const isLate = isRotationLate({ ...rotation, doneAtSec: rotation.dueSec - dueInSec });
  // Shorter, because this toast shares its width with "It happened on time".
  if (isLate) return `Done ${formatDuration(dueInSec)} late`;
  return phase === 'upcoming' ? `${title} ${formatDuration(dueInSec)} early` : title;
}

/** Returns the actions that the Game footer, its menu and the bench display share. */
export function useGameActions(controller: GameController): Record<GameActionId, GameAction> {
  const { game, nowMs, openSheet, applyChange } = controller;
  const playFeedback = useHapticFeedback();
  const displayed = getDisplayedRotation(game, nowMs);
  const undoDescription = getUndoDescription(game, nowMs);
  const nextPeriodLabel = getPeriodLabel(game.config, game.periodIndex + 1);

  function createClockAction(
    label: string,
    icon: IconName,
    transition: GameTransition,
  ): GameAction {
    function updateClock(): void {
      // Kick-off and both ends of a rehearsal discard the action that a toast offers to undo.
      if (!hasKickedOff(game)) hideToast();
      updateGame(transition);
      playFeedback('impact');
    }
    return { label, icon, onPress: updateClock };
  }

  function tickOffRotation(): void {
    if (displayed) applyChange(completeRotation, formatCompletionTitle(displayed));
  }

  function undoAction(): void {
    if (undoDescription === undefined) return;
    undoLineupChange(undoDescription);
    playFeedback('impact');
  }

  return {
    start: createClockAction('Start', 'play', startClock),
    pause: createClockAction('Pause', 'pause', pauseClock),
    resume: createClockAction('Resume', 'play', startClock),
    normalSpeed: createClockAction('Normal speed', 'play', startClock),
    startPeriod: createClockAction(`Start ${nextPeriodLabel}`, 'play', startClock),
    rehearse: createClockAction('Rehearse ×10', 'play-forward', startFastForward),
    fastForward: {
      ...createClockAction('×10', 'play-forward', startFastForward),
      accessibilityLabel: 'Fast-forward ×10',
    },
    endRehearsal: createClockAction('End rehearsal', 'stop', endRehearsal),
    complete: {
      label: displayed?.isAutoCompleted ? 'Ticked off for you' : 'Subs done',
      icon: 'checkmark-circle',
      disabled: displayed?.isAutoCompleted,
      onPress: tickOffRotation,
    },
    catchUp: { label: 'Catch up', icon: 'time', onPress: () => openSheet({ type: 'catchUp' }) },
    undo: {
      label: undoDescription === undefined ? 'Nothing to undo' : `Undo ${undoDescription}`,
      icon: 'arrow-undo',
      disabled: undoDescription === undefined,
      onPress: undoAction,
    },
    endGame: { label: 'End game', icon: 'flag', onPress: () => requestEndGame(controller) },
  };
}
