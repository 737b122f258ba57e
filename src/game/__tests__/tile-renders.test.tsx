import { advanceTime, pressButton } from '@tests/support/app-driver';
import { createRunningGame } from '@tests/support/game-builders';
import { launchGame } from '@tests/support/game-driver';

import { formatPlayerPosition } from '../text/player-text';

// A tile calls formatPlayerPosition once per render.
jest.mock('../text/player-text', () => {
  const playerText = jest.requireActual('../text/player-text');
  return { ...playerText, formatPlayerPosition: jest.fn(playerText.formatPlayerPosition) };
});

function getRenderedTileNames() {
  return formatPlayerPosition.mock.calls.map(([player]) => player.name);
}

beforeEach(async () => {
  await launchGame(createRunningGame);
  formatPlayerPosition.mockClear();
});

test('a tick renders only the tiles of the players on the field', async () => {
  await advanceTime(1);

  expect(getRenderedTileNames()).toEqual(['Ava', 'Noah', 'Mia', 'Leo', 'Zoe']);
});

test('opening a sheet renders no tile', async () => {
  await pressButton('Game menu');

  expect(getRenderedTileNames()).toEqual([]);
});
