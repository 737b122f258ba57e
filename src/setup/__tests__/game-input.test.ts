import { DEFAULT_GAME_CONFIG } from '@/game-state';
import { createTeam } from '@tests/support/team-builders';

import { createGameInput, getInputKey } from '../game-input';
import { AVA, createLineup, KAI } from './lineup-builders';

function getKeyForField(field) {
  return getInputKey(createGameInput(createTeam(), DEFAULT_GAME_CONFIG, createLineup({ field })));
}

test('getInputKey ignores the order of the properties of a player', () => {
  expect(getKeyForField([{ ...AVA, number: 4 }])).toBe(getKeyForField([{ number: 4, ...AVA }]));
});

test('getInputKey depends on the lineup order', () => {
  expect(getKeyForField([AVA, KAI])).not.toBe(getKeyForField([KAI, AVA]));
});
