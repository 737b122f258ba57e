import { DEFAULT_GAME_CONFIG } from '@/game-state';
import { createFinishedGame, createRunningGame } from '@tests/support/game-builders';
import { START_TIME_MS } from '@tests/support/stored-data';
import { PRO_ENTITLEMENT } from '@tests/support/subscription-builders';
import {
  createDemoTeam,
  createSecondTeam,
  createStoredTeams,
  createTeam,
} from '@tests/support/team-builders';

import { test } from '../support/fixtures';
import { LONG_TEAM_NAME } from '../support/long-names';

const TWO_TEAMS = createStoredTeams([createTeam({ hasKeeper: true }), createSecondTeam()]);
const LIVE_GAME_OPTIONS = { elapsedSec: 740, followsPlan: true, nowMs: START_TIME_MS };

test('first launch @layout', async ({ app }) => {
  await app.launch();
  await app.captureScreen('teams-first-launch', 'Create your first team');
});

test('after the demo', async ({ app }) => {
  await app.launch({
    storedData: createStoredTeams([createDemoTeam({ config: DEFAULT_GAME_CONFIG })]),
  });
  await app.captureScreen('teams-after-demo', 'Demo team');
});

test('teams and the hidden demo', async ({ app }) => {
  await app.launch({ storedData: { ...TWO_TEAMS, entitlement: PRO_ENTITLEMENT } });
  await app.captureScreen('teams-list', 'Tuesday Social');
  await app.pressButton('Hide the demo team');
  await app.captureScreen('teams-demo-hidden', 'Demo team hidden');
});

test('read-only team and deletion', async ({ app }) => {
  await app.launch({ storedData: TWO_TEAMS });
  await app.captureScreen('teams-read-only', 'Read-only without Pro');
  await app.pressButton('Edit');
  await app.captureScreen('teams-editing', 'Done');
  await app.pressButton('Delete Tuesday Social');
  await app.captureScreen('teams-delete', 'Delete Tuesday Social?');
});

test('game in progress', async ({ app }) => {
  const activeGame = { game: createRunningGame(LIVE_GAME_OPTIONS) };
  await app.launch({ storedData: { ...TWO_TEAMS, entitlement: PRO_ENTITLEMENT, activeGame } });
  await app.pressButton('Back');
  await app.captureScreen('teams-live', 'Back to the game');
  await app.pressButton('Edit');
  await app.pressButton('Delete Harbour Hawks');
  await app.captureScreen('teams-delete-live', 'End game and delete team');
});

test('unsaved summary', async ({ app }) => {
  const activeGame = { game: createFinishedGame({ nowMs: START_TIME_MS }) };
  await app.launch({ storedData: { ...TWO_TEAMS, entitlement: PRO_ENTITLEMENT, activeGame } });
  await app.pressButton('Back');
  await app.captureScreen('teams-unsaved-summary', 'Open the summary');
});

test('demo game in progress', async ({ app }) => {
  const game = createRunningGame({ ...LIVE_GAME_OPTIONS, teamId: 'demo', teamName: 'Demo team' });
  const storedTeams = createStoredTeams([createDemoTeam({ config: DEFAULT_GAME_CONFIG })]);
  await app.launch({ storedData: { ...storedTeams, activeGame: { game } } });
  await app.pressButton('Back');
  await app.captureScreen('teams-demo-live', 'Back to the game');
});

test('long team names @layout', async ({ app }) => {
  const teams = [
    createTeam({ name: LONG_TEAM_NAME, sport: 'Australian rules', playerCount: 18 }),
    createSecondTeam({ name: 'Northern Beaches Touch Football Veterans', playerCount: 0 }),
  ];
  await app.launch({ storedData: createStoredTeams(teams) });
  await app.captureScreen('teams-long-names', LONG_TEAM_NAME);
});
