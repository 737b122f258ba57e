import type { DragMove } from './drag-gesture';
import { insertPlayer, movePlayer, type StartingLineup } from '../lineup/lineup';

type DragPreview = {
  liftedId?: string;
  /** The rows as they are drawn, with room for the lifted row. */
  displayedLineup: StartingLineup;
  /** The lineup that releasing the row would produce. */
  resultingLineup: StartingLineup;
};

export function getDragPreview(lineup: StartingLineup, move: DragMove | undefined): DragPreview {
  const player = move && lineup[move.source.position][move.source.index];
  if (!player) return { displayedLineup: lineup, resultingLineup: lineup };
  return {
    liftedId: player.id,
    displayedLineup: insertPlayer(lineup, player, move.target),
    resultingLineup: movePlayer(lineup, player, move.target),
  };
}
