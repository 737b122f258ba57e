import { createPlayer } from '@tests/support/game-builders';

import { shortenName } from '../short-name';

function getShortName(name, otherName) {
  const player = createPlayer(name);
  return shortenName(player, [player, createPlayer(otherName)]).name;
}

test('shortens a name to its unique first name', () => {
  expect(getShortName('Ava Thompson', 'Leo Thompson')).toBe('Ava');
});

test('keeps the full name when a teammate has the same first name', () => {
  expect(getShortName('Ava T', 'Ava B')).toBe('Ava T');
});

test('keeps a name that starts with an initial', () => {
  expect(getShortName('A. Thompson', 'Leo')).toBe('A. Thompson');
});
