import { useWindowDimensions } from 'react-native';

import type { Game } from '@/game-state';

import { estimateMaxNameWidth } from '../player-names';

const MAX_CONTENT_WIDTH = 640;
/** The screen margins, the row's padding, its gaps and its chevron. */
const ROW_INSET = 102;
/** The time column and the OFF and ON labels, which grow with the text size. */
const ROW_LABELS_WIDTH = 104;
const NAME_FONT_SIZE = 15;
const NAME_GAP = 8;

export type PairLayout = 'columns' | 'table';

/** Returns 'columns' if the names of every rotation fit side by side without truncation. */
export function usePairLayout(game: Game): PairLayout {
  const { width, fontScale } = useWindowDimensions();
  const playerIds = new Set(game.rotations.flatMap(({ offIds, onIds }) => [...offIds, ...onIds]));
  const players = game.players.filter(({ id }) => playerIds.has(id));
  const maxPairCount = Math.max(0, ...game.rotations.map(({ offIds }) => offIds.length));

  const columnWidth = estimateMaxNameWidth(players, NAME_FONT_SIZE * fontScale) + NAME_GAP;
  const requiredWidth = ROW_INSET + ROW_LABELS_WIDTH * fontScale + maxPairCount * columnWidth;
  return requiredWidth <= Math.min(width, MAX_CONTENT_WIDTH) ? 'columns' : 'table';
}
