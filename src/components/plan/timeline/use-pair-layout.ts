import type { Game } from '@/game-state';

import { estimateMaxNameWidth } from '../../player-names';
import { useContentDimensions } from '../../use-content-dimensions';

/** The screen margins, the row's padding, its gaps and its chevron. */
const ROW_INSET = 102;
export const TIME_COLUMN_WIDTH = 64;
const SIDE_LABEL_WIDTH = 40;
const NAME_FONT_SIZE = 15;
const NAME_GAP = 8;

export type PairLayout = 'columns' | 'lines' | 'table';

export function getMaxPairCount({ rotations }: Game): number {
  return Math.max(0, ...rotations.map(({ offIds }) => offIds.length));
}

/** Returns the most compact layout that shows the names of every rotation without truncation. */
export function usePairLayout(game: Game): PairLayout {
  const { width, fontScale } = useContentDimensions();
  const playerIds = new Set(game.rotations.flatMap(({ offIds, onIds }) => [...offIds, ...onIds]));
  const players = game.players.filter(({ id }) => playerIds.has(id));
  const maxPairCount = getMaxPairCount(game);

  const nameWidth = estimateMaxNameWidth(players, NAME_FONT_SIZE * fontScale) + NAME_GAP;
  const pairsWidth = width - ROW_INSET - TIME_COLUMN_WIDTH * fontScale;
  if (SIDE_LABEL_WIDTH * fontScale + maxPairCount * nameWidth <= pairsWidth) return 'columns';
  return 2 * nameWidth <= pairsWidth ? 'lines' : 'table';
}
