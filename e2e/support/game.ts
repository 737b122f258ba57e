import { START_TIME_MS } from '@tests/support/stored-data';

import { LONG_TEAM_NAME } from './long-names';

const LONG_FIRST_NAMES = [
  'Maximiliana',
  'Bartholomew',
  'Christopher',
  'Constantine',
  'Alexandrina',
];

/** The layout limits at once: 7 pairs, 30-character names and a 240:00 clock. */
export const LARGE_GAME_OPTIONS = {
  teamName: LONG_TEAM_NAME,
  onFieldCount: 11,
  lengthSec: 14_400,
  players: Array.from({ length: 18 }, (_, index) => ({
    id: `player-${index}`,
    name: `${LONG_FIRST_NAMES[index % LONG_FIRST_NAMES.length]} Featherstonehaughs`,
    number: 10 + index * 5,
    nonRotating: false,
    position: index < 11 ? 'field' : 'bench',
  })),
};

export function launchWithGame(app, game, path) {
  return app.launch({ storedData: { activeGame: { game } }, path });
}

/** Opens a game that has a keeper and has followed its plan, unless options say otherwise. */
export function launchGame(app, createGame, options = {}) {
  const game = createGame({ hasKeeper: true, followsPlan: true, nowMs: START_TIME_MS, ...options });
  return launchWithGame(app, game);
}

export async function chooseMenuItem(app, name) {
  await app.pressButton('Game menu');
  await app.pressButton(name);
}
