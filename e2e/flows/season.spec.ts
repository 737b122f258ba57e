import { createFinishedGame, SEC_PER_WEEK } from '@tests/support/game-builders';
import { NETBALL_OPTIONS } from '@tests/support/history-builders';
import { createReturningCoachData } from '@tests/support/setup-builders';

import { expect, test } from '../support/fixtures';
import { openLineup } from '../support/lineup';

test.use({ contextOptions: { reducedMotion: 'no-preference' } });

test('the players who got less in a saved game get more in the next one', async ({ app, page }) => {
  const { playerCount, ...config } = NETBALL_OPTIONS;
  const storedData = { activeGame: { game: createFinishedGame(NETBALL_OPTIONS) } };
  await app.launch({ storedData: createReturningCoachData({ playerCount, config, storedData }) });
  await app.expectText('Finn and Ruby got less time');

  await app.pressButton('Save to history');
  await app.pressButton('Done');
  await app.pressButton('Play Harbour Hawks');
  await app.pressButton('Build plan');

  await expect(page.getByLabel(/^(Finn|Ruby), projected 30:00/)).toHaveCount(2);
});

test('a plan edited a week ahead survives the renaming of a player', async ({ app, page }) => {
  await openLineup(app);
  await app.pressButton('Build plan');
  await app.pressButton(/^Rotation 1 at/);
  await app.pressButton('Ava off, change player');
  await app.pressButton(/^Zoe, Played/);
  await app.pressButton('Save rotation');

  await app.advanceTime(SEC_PER_WEEK);
  await page.reload();
  await app.pressButton('Open Harbour Hawks');
  await app.pressButton(/Zoe/);
  await app.enterText('Name', 'Zoë');
  await app.pressButton(/^Save/);
  await app.pressButton('Back');
  await app.pressButton('Play Harbour Hawks');
  await app.pressButton('Build plan');

  await expect(page.getByLabel(/^Rotation 1 at 5:00, edited: Kai on for Zoë/)).toBeVisible();
});
