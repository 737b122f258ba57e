import { PRO_ENTITLEMENT } from '@tests/support/subscription-builders';
import { createSecondTeam, createStoredTeams, createTeam } from '@tests/support/team-builders';

import { test } from '../support/fixtures';
import { LONG_NAMES, LONG_TEAM_NAME } from '../support/long-names';

const CHAT_TEXT =
  'Team for Saturday:\n• Ava 4\n• Ruby #3\n• Theo (6)\n• Priya (GK)\n• Omar 7\n• Jack 140\n• Nina 17\nThanks, Jo';

async function openTeam(app, team, storedData = {}) {
  await app.launch({ storedData: { ...createStoredTeams([team]), ...storedData } });
  await app.pressButton(`Open ${team.name}`);
}

test('new team @layout', async ({ app }) => {
  await app.launch();
  await app.pressButton('Create your first team');
  await app.pressButton('Create team');
  await app.captureScreen('team-new-invalid', 'Enter a team name.');
  await app.enterText('Team name', 'Harbour Hawks');
  await app.pressControl('radio', 'Soccer');
  await app.captureScreen('team-new', 'Formats for');
  await app.pressButton('Create team');
  await app.captureScreen('team-no-players', 'Who’s in the squad?');
  await app.pressButton('Add player');
  await app.enterText('Name', 'Ava');
  await app.enterText('Number', '4');
  await app.captureScreen('team-add-player', 'New player');
  await app.pressButton('Add to squad');
  await app.captureScreen('team-player-added', 'Ava added');
  await app.enterText('Name', 'Ava');
  await app.enterText('Number', '140');
  await app.captureScreen('team-player-invalid', 'Use 0–99.');
  await app.pressButton('Close');
  await app.captureScreen('team-discard', 'Discard this player?');
});

test('squad and its sheets', async ({ app }) => {
  await openTeam(app, createTeam({ hasKeeper: true }), { entitlement: PRO_ENTITLEMENT });
  await app.captureScreen('team-players', 'Stays on');
  await app.pressButton('Sam, number 1, stays on');
  await app.captureScreen('team-edit-player', 'Edit player');
  await app.pressButton('Delete');
  await app.captureScreen('team-delete-player', 'Delete Sam?');
  await app.pressButton('Delete player');
  await app.pressButton('Edit team');
  await app.captureScreen('team-edit', 'Team name');
  await app.pressControl('radio', 'Other');
  await app.captureScreen('team-edit-own-sport', 'Sport name');
});

test('below the free limit', async ({ app }) => {
  await openTeam(app, createTeam({ playerCount: 4 }));
  await app.captureScreen('team-free', '4 of 6 free players');
});

test('free limit reached', async ({ app }) => {
  await openTeam(app, createTeam({ playerCount: 6 }));
  await app.captureScreen('team-free-limit', '6 of 6 free players');
});

test('over the free limit with long names @layout', async ({ app }) => {
  const team = createTeam({ name: LONG_TEAM_NAME, names: LONG_NAMES });
  team.players[0].nonRotating = true;
  await openTeam(app, team);
  await app.captureScreen('team-over-limit', 'All 18 stay in your squad.');
});

test('read-only team', async ({ app }) => {
  await app.launch({ storedData: createStoredTeams([createTeam(), createSecondTeam()]) });
  await app.pressButton('Open Tuesday Social');
  await app.captureScreen('team-read-only', 'This team is read-only');
});

test('demo team @layout', async ({ app }) => {
  await app.launch({ storedData: createStoredTeams() });
  await app.pressButton('Open Demo team');
  await app.captureScreen('team-demo', 'Squad size');
});

test('paste a list @layout', async ({ app }) => {
  await openTeam(app, createTeam({ playerCount: 2 }));
  await app.pressButton('Paste a list');
  await app.captureScreen('paste-empty', 'Your team chat');
  await app.enterText('Players', CHAT_TEXT);
  await app.captureScreen('paste-filled', 'Your team chat');
  await app.pressButton('Check the list');
  await app.captureScreen('paste-preview', 'Already in the squad');
  await app.pressButton('Edit list');
  await app.enterText('Players', 'Ruby\tChen\t3\nTheo\tWalker\t6\nPriya\tNair\t21');
  await app.pressButton('Check the list');
  await app.captureScreen('paste-ambiguous', '3 lines with several names');
  await app.pressControl('radio', 'First and last name');
  await app.captureScreen('paste-resolved', 'Ruby Chen');
  await app.pressButton('Edit list');
  await app.enterText('Players', 'See you all on Saturday!');
  await app.pressButton('Check the list');
  await app.captureScreen('paste-no-players', 'No players found');
});
