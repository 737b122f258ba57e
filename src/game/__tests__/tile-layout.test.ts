import { createPlayers } from '@tests/support/game-builders';

import { getTileLayout } from '../components/player/tile-layout';

const PHONE = { contentWidth: 350, sizeClass: 'regular', fontScale: 1 };
const TABLET = { contentWidth: 600, sizeClass: 'large', fontScale: 1 };

test.each([
  ['short names on a phone', {}, PHONE, 'regular', 3],
  ['a long name on a phone', { names: ['Christopher'] }, PHONE, 'regular', 2],
  ['8 players on a tablet', {}, TABLET, 'large', 2],
  ['15 players on a tablet', { playerCount: 15 }, TABLET, 'large', 3],
  ['16 players on a tablet', { playerCount: 16 }, TABLET, 'regular', 4],
])('selects the tile layout for %s', (_, options, layoutMetrics, size, columnCount) => {
  expect(getTileLayout(createPlayers(options), 2400, layoutMetrics)).toEqual({ size, columnCount });
});
