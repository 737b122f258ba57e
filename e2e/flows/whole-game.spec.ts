import { SEC_PER_MINUTE } from '@/lib';

import { expect, test } from '../support/fixtures';

const PLAYER_NAMES = ['Ava', 'Noah', 'Mia', 'Leo', 'Zoe', 'Kai'];
const HALF_TIME_SEC = 1200;
const FULL_TIME_SEC = 2400;

/** Returns the first m:ss in the accessible name of locator, in seconds. */
async function readDurationSec(locator) {
  const [, minutes, seconds] = (await locator.getAttribute('aria-label')).match(/(\d+):(\d\d)/);
  return Number(minutes) * SEC_PER_MINUTE + Number(seconds);
}

async function enterNewTeam(app) {
  await app.pressButton('Create your first team');
  await app.enterText('Team name', 'Harbour Hawks');
  await app.pressControl('radio', 'Futsal');
  await app.pressButton('Create team');
  await app.pressButton('Add player');
  for (const name of PLAYER_NAMES) {
    await app.enterText('Name', name);
    await app.pressButton('Add to squad');
  }
}

async function startFourASideGame(app) {
  await app.pressButton('Set up a game');
  await app.pressButton('Decrease On the field');
  await app.pressButton('Choose lineup');
  await app.pressButton('Build plan');
  await app.pressButton('Start game');
  await app.pressButton('Start');
}

async function runClockTo(app, page, gameSec) {
  const clock = page.getByRole('timer');
  await app.advanceTime(gameSec - (await readDurationSec(clock)));
  await expect.poll(() => readDurationSec(clock)).toBe(gameSec);
}

async function readNextDueSec(page) {
  const clockSec = await readDurationSec(page.getByRole('timer'));
  const card = page.getByRole('button', { name: /^(Next|Prepare) subs,/ });
  return (await card.isVisible()) ? clockSec + (await readDurationSec(card)) : Infinity;
}

/** Plays until endSec and ticks off each rotation at its due time. */
async function followPlanUntil(app, page, endSec) {
  let dueSec = await readNextDueSec(page);
  while (dueSec <= endSec) {
    await runClockTo(app, page, dueSec);
    await app.pressButton('Subs done');
    dueSec = await readNextDueSec(page);
  }
  await runClockTo(app, page, endSec);
}

test('a new coach plays a whole game, with an injury and a reload', async ({ app, page }) => {
  await app.launch();
  await enterNewTeam(app);
  await startFourASideGame(app);

  await followPlanUntil(app, page, 300);
  await app.pressButton(/^Mia, on the field/);
  await app.pressButton('Injured');
  await app.expectText('Zoe on for Mia. New target 31:00.');

  await page.reload();
  await expect(page.getByRole('timer')).toHaveText('5:00');
  await expect(page.getByLabel('Mia, injured, played 5:00')).toBeVisible();

  await followPlanUntil(app, page, HALF_TIME_SEC);
  await app.pressButton('Start 2nd half');
  await followPlanUntil(app, page, FULL_TIME_SEC);
  await app.pressButton('End game');
  await app.expectText('End the game?');
  await app.pressButton('End game');

  await expect(page.getByLabel(/^Mia, played 5:00/)).toBeVisible();
  await expect(page.getByLabel(/, played \d+:\d\d, on target/)).toHaveCount(5);

  await app.pressButton('Save to history');
  await app.pressButton('Done');
  await page.reload();
  await app.pressButton('Open Harbour Hawks');
  await app.pressControl('tab', 'History');
  await app.pressButton(/^Even game, 6 players/);
  await expect(page.getByLabel(/^Mia, played 5:00/)).toBeVisible();
});
