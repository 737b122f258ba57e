import { DEFAULT_GAME_CONFIG } from '@/game-state';
import { createDemoTeam, createTeam } from '@tests/support/team-builders';

import { getTeamConfig } from '../team-config';

test('returns the remembered setup', () => {
  const team = createTeam({ config: { ...DEFAULT_GAME_CONFIG, lengthSec: 900 } });

  expect(getTeamConfig(team).lengthSec).toBe(900);
});

test('proposes the largest format that leaves a bench', () => {
  const team = createTeam({ sport: 'Soccer', playerCount: 9 });

  expect(getTeamConfig(team)).toMatchObject({ onFieldCount: 7, lengthSec: 3000 });
});

test('proposes the first format for a squad that is too small for any', () => {
  const team = createTeam({ sport: 'Netball', playerCount: 6 });

  expect(getTeamConfig(team)).toMatchObject({ breaks: 'quarters', lengthSec: 1920 });
});

test('proposes the default setup for a sport without presets', () => {
  expect(getTeamConfig(createTeam({ sport: 'Ultimate' }))).toEqual(DEFAULT_GAME_CONFIG);
});

test('starts the demo with 5 on the field for two halves of 20 minutes', () => {
  expect(getTeamConfig(createDemoTeam())).toMatchObject({
    onFieldCount: 5,
    lengthSec: 2400,
    breaks: 'half',
  });
});
