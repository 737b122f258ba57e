import { createRunningGame } from '@tests/support/game-builders';
import { START_TIME_MS } from '@tests/support/stored-data';

import { expect, test } from '../support/fixtures';
import { launchWithGame } from '../support/game';

test('a time-zone change does not move the game clock', async ({ app, page }) => {
  const game = createRunningGame({ elapsedSec: 120, nowMs: START_TIME_MS });
  await launchWithGame(app, game);

  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setTimezoneOverride', { timezoneId: 'Asia/Kathmandu' });
  await app.advanceTime(30);

  expect(await page.evaluate(() => new Date().getTimezoneOffset())).toBe(-345);
  await expect(page.getByLabel('Game clock 2:30')).toBeVisible();
});
