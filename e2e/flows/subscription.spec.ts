import { createStoredTeams, createTeam } from '@tests/support/team-builders';

import { test } from '../support/fixtures';

test('a coach subscribes to add a seventh player and still has Pro after a relaunch', async ({
  app,
  page,
}) => {
  await app.launch({ storedData: createStoredTeams([createTeam({ playerCount: 6 })]) });
  await app.pressButton('Open Harbour Hawks');
  await app.pressButton('Add player');

  await app.pressControl('radio', 'Monthly, $2.99 a month');
  await app.pressButton('Subscribe for $2.99 a month');
  await app.pressButton('Continue');
  await app.enterText('Name', 'Isla');
  await app.pressButton('Add to squad');

  await page.reload();
  await app.expectText('Soccer · 7 players');
  await app.pressButton('Settings');
  await app.expectText('Monthly plan');
});
