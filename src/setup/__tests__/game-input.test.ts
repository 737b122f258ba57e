import { DEFAULT_GAME_CONFIG } from '@/game-state';
import { createTeam } from '@tests/support/team-builders';

import { createGameInput, getPlanKey } from '../game-input';
import { AVA, createLineup, KAI } from './lineup-builders';

function createPlanKey({ field = [AVA, KAI], config = {} } = {}) {
  const gameConfig = { ...DEFAULT_GAME_CONFIG, ...config };
  return getPlanKey(createGameInput(createTeam(), gameConfig, createLineup({ field })));
}

test.each([
  ['a name and a shirt number', { field: [{ ...AVA, name: 'Eva', number: 4 }, KAI] }],
  ['the clock settings', { config: { countDown: true, breakSec: 60, warnLeadSec: 45 } }],
  ['periodSec outside custom mode', { config: { periodSec: 120 } }],
])('getPlanKey ignores %s', (_, changes) => {
  expect(createPlanKey(changes)).toBe(createPlanKey());
});

test.each([
  ['the lineup order', { field: [KAI, AVA] }],
  ['nonRotating', { field: [{ ...AVA, nonRotating: true }, KAI] }],
  ['lengthSec', { config: { lengthSec: 3000 } }],
])('getPlanKey depends on %s', (_, changes) => {
  expect(createPlanKey(changes)).not.toBe(createPlanKey());
});
