import { estimateMaxNameWidth } from '@/components/player-names';
import type { GamePlayer } from '@/game-state';
import { clamp, formatDuration } from '@/lib';

import type { LayoutMetrics } from '../../layout-metrics';

const NAME_FONT_SIZE = 13;
const TIME_CHARACTER_WIDTH = 9;
/** The shirt, the paddings and the gap between tiles. */
const TILE_INSET = 58;
const LARGE_TILE_SCALE = 1.55;
/** More players would not fit on a tablet as large tiles. */
const MAX_LARGE_TILE_COUNT = 15;
/** Large tiles use the fewest columns that need no more rows than this. */
const LARGE_TILE_ROW_COUNT = 5;

export type TileSize = 'regular' | 'large';

type TileLayout = { size: TileSize; columnCount: number };

export function getTileLayout(
  players: readonly GamePlayer[],
  lengthSec: number,
  { contentWidth, fontScale, sizeClass }: LayoutMetrics,
): TileLayout {
  const nameWidth = estimateMaxNameWidth(players, NAME_FONT_SIZE);
  const timeWidth = formatDuration(lengthSec).length * TIME_CHARACTER_WIDTH;
  const tilesPerRow = contentWidth / (TILE_INSET + Math.max(nameWidth, timeWidth) * fontScale);
  if (sizeClass !== 'large' || players.length > MAX_LARGE_TILE_COUNT) {
    return { size: 'regular', columnCount: clamp(Math.floor(tilesPerRow), 2, 4) };
  }

  const maxColumnCount = Math.floor(tilesPerRow / LARGE_TILE_SCALE);
  const neededColumnCount = Math.ceil(players.length / LARGE_TILE_ROW_COUNT);
  return { size: 'large', columnCount: Math.max(2, Math.min(neededColumnCount, maxColumnCount)) };
}
