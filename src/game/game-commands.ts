/** The commands that more than one control issues. */
import { formatPlayerName } from '@/alert';
import {
  type ClockReading,
  completeRotationOnTime,
  isCatchUpNeeded,
  type LineupPlayer,
  markPlayerAvailable,
  markPlayerOut,
  type NextRotation,
  type PlayerExit,
  setClock,
  skipRotation,
  swapKeeper,
} from '@/game-state';
import { formatDuration } from '@/lib';

import { applyChangeWithoutUndo } from './lineup-change';
import { formatArrivalTitle, formatExitTitle } from './text/player-text';
import type { GameController } from './use-game-controller';

export function openRotationSheet(controller: GameController, { rotation }: NextRotation): void {
  const { game, nowMs, openSheet } = controller;
  if (isCatchUpNeeded(game, nowMs)) openSheet({ type: 'catchUp' });
  else openSheet({ type: 'rotation', rotationId: rotation.id });
}

export function recordRotationOnTime(controller: GameController, next: NextRotation): void {
  controller.applyChange(completeRotationOnTime, `Rotation ${next.rotationNumber} done on time`);
}

export function skipNextRotation(controller: GameController, next: NextRotation): void {
  controller.applyChange(skipRotation, `Rotation ${next.rotationNumber} skipped`);
}

export function changeKeeper(
  controller: GameController,
  outgoingId: string,
  incomingId: string,
): void {
  controller.applyChangeAfterCatchUp(
    (game, nowMs) => swapKeeper(game, { outgoingId, incomingId }, nowMs),
    'Keeper swapped',
  );
}

export function recordExit(controller: GameController, exit: PlayerExit): void {
  const name = formatPlayerName(controller.game, exit.playerId);
  controller.applyChangeAfterCatchUp(
    (game, nowMs) => markPlayerOut(game, exit, nowMs),
    formatExitTitle(name, exit.reason),
  );
}

export function recordArrival(controller: GameController, { id, outReason }: LineupPlayer): void {
  controller.applyChangeAfterCatchUp(
    (game, nowMs) => markPlayerAvailable(game, id, nowMs),
    formatArrivalTitle(formatPlayerName(controller.game, id), outReason),
  );
}

export function setGameClock(
  controller: GameController,
  reading: ClockReading,
  gameSec: number,
): void {
  controller.closeSheet();
  applyChangeWithoutUndo(
    (game, nowMs) => setClock(game, gameSec, nowMs),
    `Clock set to ${formatDuration(reading.clockSec)}`,
  );
}

export function requestEndGame({ runAfterCatchUp, openSheet }: GameController): void {
  runAfterCatchUp(() => openSheet({ type: 'endGame' }));
}
