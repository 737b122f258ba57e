import {
  createHalfTimeGame,
  createPausedGame,
  createReadyGame,
  createRunningGame,
} from '@tests/support/game-builders';

import { expect, test } from '../support/fixtures';
import { chooseMenuItem, LARGE_GAME_OPTIONS, launchGame } from '../support/game';

/** Taps twice, 150 ms apart, near the right edge of a button, where another control then appears. */
async function doubleTapButton(page, name) {
  const button = page.getByRole('button', { name, exact: true });
  await button.click({ trial: true });
  await button.evaluate(async (element) => {
    const { right, top, height } = element.getBoundingClientRect();
    const tap = () => document.elementFromPoint(right - 20, top + height / 2).click();
    tap();
    await new Promise((resolve) => setTimeout(resolve, 150));
    tap();
  });
}

test.describe('a double tap', () => {
  test('on Start does not tick off the first rotation', async ({ app, page }) => {
    await launchGame(app, createReadyGame);

    await doubleTapButton(page, 'Start');

    await app.expectText('Rotation 1 of 7');
  });

  test('on Pause does not resume', async ({ app, page }) => {
    await launchGame(app, createRunningGame);

    await doubleTapButton(page, 'Pause');

    await app.expectText('1st half · Paused');
  });

  test('on Resume does not tick off a rotation', async ({ app, page }) => {
    await launchGame(app, createPausedGame);

    await doubleTapButton(page, 'Resume');

    await app.expectText('Rotation 1 of 7');
  });

  test('on the half-time tick-off does not start the second half', async ({ app, page }) => {
    await launchGame(app, createHalfTimeGame, { hasKeeper: false });

    await doubleTapButton(page, 'Subs done');

    await app.expectText('2nd half is next');
  });

  test('on Undo reverts one action', async ({ app, page }) => {
    await launchGame(app, createRunningGame, { elapsedSec: 300 });
    await app.pressButton('Subs done');
    await app.pressButton(/^Leo,/);
    await app.pressButton('Injured');

    await doubleTapButton(page, 'Undo Leo’s injury');

    await expect(page.getByRole('button', { name: 'Undo rotation 1' })).toBeVisible();
  });

  test('on −10s rewinds twice', async ({ app, page }) => {
    await launchGame(app, createPausedGame, { elapsedSec: 60 });

    await doubleTapButton(page, 'Rewind 10 seconds');

    await expect(page.getByRole('timer')).toHaveText('0:40');
  });

  test('on −10s in a break rewinds twice', async ({ app, page }) => {
    await launchGame(app, createHalfTimeGame, { hasKeeper: false });

    await doubleTapButton(page, 'Rewind 10 seconds');

    await expect(page.getByRole('timer')).toHaveText('19:40');
  });
});

test('the bench display does not truncate a name with wide letters', async ({ app, page }) => {
  const names = ['Emma', 'Ava', 'Leo', 'Kai'];
  await launchGame(app, createRunningGame, { names, onFieldCount: 3 });

  await chooseMenuItem(app, 'Bench display');

  const name = page.getByText('Emma').filter({ visible: true });
  await expect.poll(() => name.evaluate((text) => text.scrollWidth - text.clientWidth)).toBe(0);
});

test.describe('on a 360×640 phone with 7 pairs', () => {
  test.use({ viewport: { width: 360, height: 640 }, safeAreaInsets: { top: 24, bottom: 0 } });

  test('the clock, an overdue rotation and its actions need no scrolling', async ({
    app,
    page,
  }) => {
    await launchGame(app, createRunningGame, { ...LARGE_GAME_OPTIONS, elapsedSec: 13_580 });

    await app.advanceTime(100);

    for (const name of [/^Game clock/, /^Subs overdue/, 'It happened on time', 'Subs done']) {
      await expect(page.getByLabel(name)).toBeInViewport({ ratio: 1 });
    }
  });

  test('a warning scrolls the rotation back into view', async ({ app, page }) => {
    await launchGame(app, createRunningGame, { ...LARGE_GAME_OPTIONS, elapsedSec: 760 });
    await page
      .getByLabel(/on the bench/)
      .last()
      .scrollIntoViewIfNeeded();

    await app.advanceTime(10);

    await expect(page.getByLabel(/^Prepare subs/)).toBeInViewport({ ratio: 1 });
  });
});
