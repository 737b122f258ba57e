import * as fc from 'fast-check';

import { endGame, getGameSummary, hasKickedOff } from '@/game-state';
import { createId } from '@/lib';
import {
  gameScenarioArbitrary,
  PROPERTY_PARAMETERS,
  runScenario,
} from '@tests/support/game-arbitraries';
import { createPlayers } from '@tests/support/game-builders';
import { createDisruptedGame, createSummary, finishGame } from '@tests/support/history-builders';
import { readAllStoredTexts } from '@tests/support/storage-faults';

import { packGame, savedGameSchema } from '../saved-game-format';
import { readTeamGames, writeGame } from '../saved-game-storage';

/** 16 players with 30-character names in a 70-minute game with an injury and a late arrival. */
function createLargeSummary({ nameCharacter = 'x', onFieldCount = 9, ...planOptions }) {
  const players = createPlayers({ playerCount: 15, unavailableCount: 1, onFieldCount }).map(
    (player) => ({ ...player, id: createId(), name: nameCharacter.repeat(30), number: 99 }),
  );
  const ids = { id: createId(), teamId: createId(), teamName: nameCharacter.repeat(40) };
  const config = { onFieldCount, lengthSec: 4200, breaks: 'quarters', ...planOptions };
  return getGameSummary(finishGame(createDisruptedGame({ ...ids, ...config, players })));
}

test.each([
  ['an even game', () => createSummary()],
  ['a keeper', () => createSummary({ hasKeeper: true })],
  ['two keepers', () => createSummary({ hasKeeper: true, plannedKeeperId: 'ava' })],
  ['an injury and a late arrival', () => getGameSummary(finishGame(createDisruptedGame()))],
  ['players without minutes', () => createSummary({ elapsedSec: 90 })],
  [
    'names in any script without numbers',
    () => createSummary({ names: ['芽衣', 'Zoë "Z"', 'ليلى'] }),
  ],
])('a stored game with %s is read back unchanged', async (_, createGame) => {
  const game = createGame();

  await writeGame(game);

  expect(await readTeamGames('team-1')).toEqual({ games: [game], unreadableCount: 0 });
});

test('packing loses nothing after any sequence of actions', () => {
  const property = fc.property(gameScenarioArbitrary, (scenario) => {
    const lastStep = runScenario(scenario).at(-1);
    fc.pre(lastStep !== undefined && hasKickedOff(lastStep.game));
    const summary = getGameSummary(endGame(lastStep.game, lastStep.nowMs));

    expect(savedGameSchema.parse(packGame(summary))).toEqual(summary);
  });

  fc.assert(property, PROPERTY_PARAMETERS);
});

test('keeps shirt number 0', async () => {
  const players = createPlayers().map((player) => ({ ...player, number: 0 }));
  await writeGame(createSummary({ players }));

  const { games } = await readTeamGames('team-1');

  expect(games[0].players[0].number).toBe(0);
});

test.each([
  { onFieldCount: 7 },
  { onFieldCount: 11, nameCharacter: '芽' },
  { planMode: 'custom', subsPerRotation: 7, periodSec: 30 },
  { planMode: 'custom', subsPerRotation: 7, periodSec: 120, nameCharacter: '芽' },
])('stores 16 players in 3 KB with %j', async (options) => {
  await writeGame(createLargeSummary(options));

  const [storedText] = Object.values(await readAllStoredTexts());

  expect(Buffer.byteLength(storedText)).toBeLessThanOrEqual(3000);
});
